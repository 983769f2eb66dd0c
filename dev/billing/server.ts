import '@/dev/guard';

import type { BillingServer } from '@/functions/providers/billing';

import { readSigned } from './signing';

export const provider: BillingServer = {
  verify: (receipt) => readSigned('receipt', receipt),
  async readEvent({ body }) {
    const plan = await readSigned('event', body);
    return plan && [plan];
  },
};
