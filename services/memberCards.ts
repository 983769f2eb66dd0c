import DataLoader from 'dataloader';
import { CARDS_PER_CALL } from '@/domain/member/card';
import { call, type ReplyOf } from './api';

/** A card, with how its member stands with the viewer. */
export type KnownCard = ReplyOf<'members.cards'>[number];

const loader = new DataLoader<string, KnownCard | null>(
  async (ids) => {
    const cards = await call('members.cards', { ids: [...ids] });
    return ids.map((id) => cards.find((card) => card.id === id) ?? null);
  },
  { cache: false, maxBatchSize: CARDS_PER_CALL, batchScheduleFn: (send) => setTimeout(send) },
);

/** Null for a member who is not available. Ids asked for together share one call. */
export const loadCard = (id: string) => loader.load(id);
