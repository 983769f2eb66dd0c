import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from './share';

/** A browser that has no share sheet, or refuses to open it, copies the text. */
export async function shareText(text: string): Promise<Sharing> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    if (await setStringAsync(text)) return 'copied';
    throw error;
  }
}
