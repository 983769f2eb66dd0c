import { env } from '@/dev/guard';

import { requestJson } from './request';

export const serverCredential = () => `Bearer ${env('AKOMA_SECRET')}`;

export function askHubAsServer<Reply>(path: string, body?: object) {
  return requestJson<Reply>(`${env('AKOMA_HUB_URL')}${path}`, body, {
    headers: { Authorization: serverCredential() },
  });
}
