const openPhotos = () => caches.open('akoma-photos');
const pathOf = (key: string) => `/${encodeURIComponent(key)}`;

export async function keepFile(key: string, uri: string) {
  await (await openPhotos()).put(pathOf(key), await fetch(uri));
}

export async function findFile(key: string) {
  const stored = await (await openPhotos()).match(pathOf(key));
  const photo = await stored?.blob();
  return photo ? { address: URL.createObjectURL(photo), bytes: photo.size } : null;
}
