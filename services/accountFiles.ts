import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const folder = () => new Directory(Paths.document, 'account');
const fileOf = (name: string) => new File(folder(), name);

/** Copies a file to where it outlives a restart, until it is dropped or its account signs out. */
export async function keepFile(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  new File(uri).copy(fileOf(name));
}

/** Looked up each time, because iOS moves an app's folder when the app is updated. */
export async function keptFileUri(name: string): Promise<string | null> {
  return fileOf(name).exists ? fileOf(name).uri : null;
}

export async function dropFile(name: string): Promise<void> {
  if (fileOf(name).exists) fileOf(name).delete();
}

export async function dropAllFiles(): Promise<void> {
  if (folder().exists) folder().delete();
  await Image.clearDiskCache();
}
