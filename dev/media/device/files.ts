import { File, Paths } from 'expo-file-system';

const fileOf = (key: string) => new File(Paths.document, `${key.replace(/\W/g, '-')}.jpg`);

export async function keepFile(key: string, uri: string) {
  new File(uri).copy(fileOf(key));
}

export async function findFile(key: string) {
  const file = fileOf(key);
  return file.exists ? { address: file.uri, bytes: file.size } : null;
}
