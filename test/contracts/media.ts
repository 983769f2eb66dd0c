import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { PHOTO_LIMITS, PHOTO_URL_LIFETIME, type UploadTarget } from '@/domain/photos';
import type { MediaServer } from '@/functions/providers/interfaces';

/** Does with a target what the provider's app half does. */
type Send = (target: UploadTarget, photo: Buffer) => Promise<Response>;

export const putBytes: Send = ({ url, headers }, photo) =>
  fetch(url, { method: 'PUT', headers, body: new Uint8Array(photo) });

const picture = (background: string) =>
  sharp({ create: { width: 8, height: 8, channels: 3, background } });
const jpeg = (color = 'gold') => picture(color).jpeg().toBuffer();
const soon = () => Date.now() + PHOTO_URL_LIFETIME;

function uploader(media: MediaServer, send: Send) {
  return async (
    photo: Buffer,
    options: { key?: string; maxBytes?: number; expiresAt?: number } = {},
  ) => {
    const { key = randomUUID(), maxBytes = PHOTO_LIMITS.storedBytes, expiresAt = soon() } = options;
    const { ok } = await send(await media.signUpload(key, { maxBytes, expiresAt }), photo);
    return { key, ok, exists: await media.exists(key) };
  };
}

const STORED = { ok: true, exists: true };
const REFUSED = { ok: false, exists: false };

export function mediaContract(media: MediaServer, send = putBytes) {
  const upload = uploader(media, send);

  test('has a photo only once it is uploaded', async () => {
    const key = randomUUID();
    const target = await media.signUpload(key, { maxBytes: 1000, expiresAt: soon() });
    expect(await media.exists(key)).toBe(false);
    await send(target, await jpeg());
    expect(await media.exists(key)).toBe(true);
  });

  test('takes one upload for a key, even of several at once', async () => {
    const [key, photo] = [randomUUID(), await jpeg()];
    const uploads = await Promise.all([1, 2, 3].map(() => upload(photo, { key })));
    expect(uploads.filter(({ ok }) => ok)).toHaveLength(1);
  });

  test('takes a photo at the size limit, and none above it', async () => {
    const photo = await jpeg();
    expect(await upload(photo, { maxBytes: photo.length })).toMatchObject(STORED);
    expect(await upload(photo, { maxBytes: photo.length - 1 })).toMatchObject(REFUSED);
  });

  test('refuses an upload whose target has expired', async () => {
    expect(await upload(await jpeg(), { expiresAt: Date.now() - 1 })).toMatchObject(REFUSED);
  });

  test('refuses a target that was signed for another key', async () => {
    const [key, other] = [randomUUID(), randomUUID()];
    const { url, headers } = await media.signUpload(key, { maxBytes: 1000, expiresAt: soon() });
    await send({ url: url.replace(key, other), headers }, await jpeg());
    expect(await media.exists(other)).toBe(false);
  });

  test('removes a photo, and succeeds when it is already gone', async () => {
    const { key } = await upload(await jpeg());
    await media.remove(key);
    await media.remove(key);
    expect(await media.exists(key)).toBe(false);
  });
}

/** What a store must also do for one person's photos to reach another. */
export function sharedMediaContract(media: MediaServer, send = putBytes) {
  const upload = uploader(media, send);
  const view = async (key: string, expiresAt = soon()) =>
    fetch(await media.signView(key, expiresAt));

  test('serves the first JPEG that was uploaded, byte for byte', async () => {
    const photo = await jpeg();
    const { key } = await upload(photo);
    await upload(await jpeg('plum'), { key });
    const response = await view(key);
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(photo);
  });

  test('refuses a file that is not a JPEG', async () => {
    expect(await upload(await picture('gold').png().toBuffer())).toMatchObject(REFUSED);
    expect(await upload(Buffer.alloc(0))).toMatchObject(REFUSED);
  });

  test('serves nothing at an address that has expired or was signed for another key', async () => {
    const [{ key }, other] = [await upload(await jpeg()), await upload(await jpeg())];
    const url = await media.signView(key, soon());
    expect((await fetch(url.replace(key, other.key))).ok).toBe(false);
    expect((await view(key, Date.now() - 1)).ok).toBe(false);
  });

  test('stops serving a photo when it is removed', async () => {
    const { key } = await upload(await jpeg());
    const url = await media.signView(key, soon());
    await media.remove(key);
    expect((await fetch(url)).ok).toBe(false);
  });
}
