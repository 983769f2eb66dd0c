import type { PushPermission } from './permission';

export async function readPermission(): Promise<PushPermission> {
  if (!('Notification' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function askPermission(): Promise<void> {
  await Notification.requestPermission();
}

export const openPermissionSettings = null;
