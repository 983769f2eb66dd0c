import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getCacheDirectory } from '../accountFiles';

export const SAVE_LABEL = 'account.export.save';

/** Written as it is made, so that a thousand photos never sit in memory together. */
export function createArchiveFile(name: string) {
  const file = new File(getCacheDirectory(), name);
  file.create({ overwrite: true, intermediates: true });
  return {
    append: (bytes: Uint8Array) => file.write(bytes, { append: true }),
    save: () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
    discard() {
      if (file.exists) file.delete();
    },
  };
}
