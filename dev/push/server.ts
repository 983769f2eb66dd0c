import '@/dev/guard';

import { askHubAsServer } from '@/dev/hub/fromServer';
import type { PushServer } from '@/functions/providers/interfaces';

export const provider: PushServer = {
  send: (token, event) => askHubAsServer(`/push/${encodeURIComponent(token)}`, event),
};
