import type { Outgoing } from '@/domain/chat/outgoing';
import { createStoredAccountStore } from './accountStore';

/** Every chat's waiting messages, in the order in which they were written. */
export const useOutbox = createStoredAccountStore<{ items: Outgoing[] }>('outbox', { items: [] });

export const findOutgoing = (test: (item: Outgoing) => boolean) =>
  useOutbox.getState().items.filter(test);

export function addOutgoing(item: Outgoing): void {
  useOutbox.setState(({ items }) => ({ items: [...items, item] }));
}

export function changeOutgoing(id: string, change: Partial<Outgoing>): void {
  useOutbox.setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? { ...item, ...change } : item)),
  }));
}

export function removeOutgoing(id: string): void {
  useOutbox.setState({ items: findOutgoing((item) => item.id !== id) });
}
