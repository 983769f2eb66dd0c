import settings from '@settings';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { fileText, type ExportRecord } from '@/domain/account/export';
import { chunks } from '@/domain/lists';
import type { SignedPhoto } from '@/domain/photos';
import { t } from '@/i18n';
import { call, type InputOf, type ReplyOf } from '../api';
import { createArchiveFile } from './archiveFile';

const ARCHIVE_NAME = 'akoma-my-data.zip';
const PHOTOS_AT_ONCE = 4;

export type Archive = Awaited<ReturnType<typeof buildArchive>>;

async function download({ url }: SignedPhoto, signal: AbortSignal) {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`The media store answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Gathers the signed-in person's export into one zip file. `signal` stops that, and erases the file. */
export async function buildArchive(onProgress: (share: number) => void, signal: AbortSignal) {
  const file = createArchiveFile(ARCHIVE_NAME);
  signal.addEventListener('abort', file.discard);
  let bytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (!signal.aborted) file.append(chunk);
    bytes += chunk.length;
  });
  function add(entry: ZipDeflate | ZipPassThrough, content: Uint8Array) {
    zip.add(entry);
    entry.push(content, true);
  }

  const records = new Map<string, ExportRecord[]>();
  const photoKeys = new Set<string>();
  let missingPhotos = 0;
  async function addPhoto(photo: SignedPhoto) {
    if (photoKeys.has(photo.key)) return;
    photoKeys.add(photo.key);
    const content = await download(photo, signal).catch(() => null);
    if (content) add(new ZipPassThrough(`photos/${photo.key}.jpg`), content);
    else missingPhotos += 1;
  }

  let from: InputOf<'account.export'>['from'] = null;
  do {
    const reply: ReplyOf<'account.export'> = await call('account.export', { from });
    for (const { file: name, items } of reply.pages) {
      if (items.length > 0) records.set(name, (records.get(name) ?? []).concat(items));
    }
    // Fetched now, because their addresses expire.
    for (const some of chunks(reply.photos, PHOTOS_AT_ONCE)) await Promise.all(some.map(addPhoto));
    onProgress(reply.progress);
    from = reply.next;
  } while (from && !signal.aborted);

  add(new ZipDeflate('README.txt'), strToU8(t('account.export.readMe', settings.operator)));
  for (const [name, items] of records)
    add(new ZipDeflate(`${name}.json`), strToU8(fileText(items)));
  zip.end();
  return { save: file.save, bytes, photos: photoKeys.size - missingPhotos, missingPhotos };
}
