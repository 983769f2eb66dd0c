import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const getDocumentDirectory = () => new Directory(Paths.document, 'account');
/** For files that the OS may evict. It is deleted at sign-out. */
export const getCacheDirectory = () => new Directory(Paths.cache, 'account');
/** The output directory of expo-image-manipulator, which holds every picked photo. */
const getEncodedPhotoDirectory = () => new Directory(Paths.cache, 'ImageManipulator');
const fileOf = (name: string) => new File(getDocumentDirectory(), name);

/** Copies a file to where it outlives a restart, until it is dropped or its account signs out. */
export async function keepFile(name: string, uri: string): Promise<void> {
  getDocumentDirectory().create({ idempotent: true });
  new File(uri).copy(fileOf(name));
}

/** Looked up each time, because iOS moves an app's folder when the app is updated. */
export async function keptFileUri(name: string): Promise<string | null> {
  return fileOf(name).exists ? fileOf(name).uri : null;
}

export async function dropFile(name: string): Promise<void> {
  if (fileOf(name).exists) fileOf(name).delete();
}

export async function deleteAccountFiles(): Promise<void> {
  const directories = [getDocumentDirectory(), getCacheDirectory(), getEncodedPhotoDirectory()];
  for (const directory of directories) {
    if (directory.exists) directory.delete();
  }
  await Image.clearDiskCache();
}
