import { presentSheet } from '@/dev/drawer/sheets';
import { askHub } from '@/dev/hub/fromApp';
import type { AppleCredential, AppleSheet } from '@/services/providers/interfaces';

import { AppleIdSheet } from './AppleIdSheet';

export const provider: AppleSheet = {
  isAvailable: async () => true,
  async authorize(nonce) {
    const appleId = await presentSheet<string | null>((finish) => (
      <AppleIdSheet onFinish={finish} />
    ));
    return appleId ? askHub<AppleCredential>('/apple/authorize', { appleId, nonce }) : null;
  },
};
