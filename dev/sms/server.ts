import '@/dev/guard';

import { askHubAsServer } from '@/dev/hub/fromServer';
import type { Sms } from '@/functions/providers/interfaces';

export const provider: Sms = {
  async send(phone, text) {
    await askHubAsServer('/sms', { phone, text });
  },
};
