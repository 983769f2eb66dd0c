import { Share } from 'react-native';

export type Sharing = 'shared' | 'copied' | 'cancelled';

/** Opens the phone's share sheet. Android does not say when it was dismissed. */
export async function shareText(message: string): Promise<Sharing> {
  const { action } = await Share.share({ message });
  return action === Share.sharedAction ? 'shared' : 'cancelled';
}
