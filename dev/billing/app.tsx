import { presentSheet } from '@/dev/drawer/sheets';
import type { Billing, Unpaid } from '@/services/providers/billing';

import { PRICES } from './account';
import { askAsBuyer, storeAccountName } from './device';
import { ManageSheet } from './ManageSheet';
import { PurchaseSheet } from './PurchaseSheet';

const transactionOf = (receipt: string) => ({
  receipt,
  finish: () => askAsBuyer<void>('finish', {}),
});

export const provider: Billing = {
  getProducts: async () =>
    Object.entries(PRICES).map(([id, price]) => ({ id, price, currency: 'USD' })),

  async purchase(productId, terms) {
    const order = { productId, ...terms };
    const buyer = await storeAccountName();
    const agreed = await presentSheet<boolean>((finish) => (
      <PurchaseSheet order={order} buyer={buyer} onFinish={finish} />
    ));
    if (!agreed) return 'cancelled';
    const outcome = await askAsBuyer<{ receipt: string } | Unpaid>('order', order);
    return typeof outcome === 'string' ? outcome : transactionOf(outcome.receipt);
  },

  restore: () => askAsBuyer('receipts'),

  onEntitlementChange(listener) {
    let listening = true;
    void askAsBuyer<string[]>('receipts?unfinished=1').then(
      (receipts) => listening && receipts.map(transactionOf).forEach((open) => listener(open)),
      () => undefined,
    );
    return () => {
      listening = false;
    };
  },

  manage: () => presentSheet<void>((finish) => <ManageSheet close={finish} />),
};
