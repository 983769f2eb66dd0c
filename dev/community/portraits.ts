import { resolve } from 'node:path';
import sharp from 'sharp';

import type { UploadTarget } from '@/domain/photos';

/** Each face, such as `woman-01`, was drawn three times. */
export const picturesOf = (face: string) => ['a', 'b', 'c'].map((pose) => `${face}-${pose}`);

export const portraitPath = (picture: string) => resolve(`dev/community/portraits/${picture}.webp`);

export async function uploadPicture({ url, headers }: UploadTarget, file: string, blurred = false) {
  const jpeg = await sharp(file)
    .blur(blurred && 40)
    .jpeg({ quality: 85 })
    .toBuffer();
  const response = await fetch(url, { method: 'PUT', headers, body: new Uint8Array(jpeg) });
  if (!response.ok) throw new Error(await response.text());
}

export const uploadPortrait = (target: UploadTarget, picture: string, blurred?: boolean) =>
  uploadPicture(target, portraitPath(picture), blurred);
