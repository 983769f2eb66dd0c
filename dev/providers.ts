import type { Settings } from '@/domain/settings';

/** The folder of each local provider that `npm start` and `npm test` build with. */
export const DEV_PROVIDERS: Settings['providers'] = {
  apple: 'dev/apple',
  billing: 'dev/billing',
  media: 'dev/media/disk',
  overlay: 'dev/drawer',
  push: 'dev/push',
  sms: 'dev/sms',
};
