import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import { canLoadLibrary, loadLibrary } from './library';

export type PushPermission = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export async function readPermission(): Promise<PushPermission> {
  if (!canLoadLibrary()) return 'unavailable';
  const { granted, canAskAgain } = await (await loadLibrary()).getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function askPermission(): Promise<void> {
  const library = await loadLibrary();
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await library.setNotificationChannelAsync('default', {
      name: t('common.appName'),
      importance: library.AndroidImportance.HIGH,
    });
  }
  await library.requestPermissionsAsync();
}

/** Null where an app cannot open the settings. */
export const openPermissionSettings: (() => Promise<void>) | null = openSettings;
