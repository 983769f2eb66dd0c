import { Share } from 'react-native';

/** Opens the phone's share sheet. */
export async function shareText(message: string): Promise<{ copied: boolean }> {
  await Share.share({ message });
  return { copied: false };
}
