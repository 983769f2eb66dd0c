import settings from '@settings';

import { requestJson } from './request';

export function askHub<Reply>(path: string, body?: object, signal?: AbortSignal) {
  return requestJson<Reply>(`${settings.providerOptions?.hubUrl}${path}`, body, { signal });
}
