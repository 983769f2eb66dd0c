import { provider as store } from '@provider/billing/app';
import { useEffect } from 'react';
import { deliver } from '@/services/purchases';
import { useConnection } from '@/store/connection';

/** Hands in what was paid while the app was closed or cut off. What fails is offered again by the store. */
export function useStoreTransactions(): void {
  const connected = useConnection(({ online, reachable }) => online && reachable);
  useEffect(() => {
    if (!connected) return;
    return store?.onEntitlementChange((transaction) => deliver(transaction).catch(() => undefined));
  }, [connected]);
}
