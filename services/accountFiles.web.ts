const FOLDER = 'akoma.account';

export async function keepFile(name: string, uri: string): Promise<void> {
  const [folder, file] = await Promise.all([caches.open(FOLDER), fetch(uri)]);
  await folder.put(`/${name}`, file);
}

export async function keptFileUri(name: string): Promise<string | null> {
  const file = await caches.match(`/${name}`, { cacheName: FOLDER });
  return file ? URL.createObjectURL(await file.blob()) : null;
}

export async function dropFile(name: string): Promise<void> {
  await (await caches.open(FOLDER)).delete(`/${name}`);
}

export async function deleteAccountFiles(): Promise<void> {
  // A page that is not served over HTTPS has no such storage.
  if ('caches' in window) await caches.delete(FOLDER);
}
