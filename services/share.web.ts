import { setStringAsync } from 'expo-clipboard';

/** A browser that has no share sheet, or refuses to open it, copies the text. */
export async function shareText(text: string): Promise<{ copied: boolean }> {
  try {
    await navigator.share({ text });
    return { copied: false };
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return { copied: false };
    if (await setStringAsync(text)) return { copied: true };
    throw error;
  }
}
