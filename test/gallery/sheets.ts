import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { chunks } from '@/domain/lists';
import { fromRoot } from '@/scripts/lib/paths';

import { GALLERY, SIZES } from './views';

const GAP = 24;
const GROUND = '#D9D5E0';
const SHEET_WIDTH = 2700;
const SHEET_ROWS = 2;
const README_PICTURES = [
  'joining/welcome',
  'matching/discover',
  'matching/match',
  'talking/chat',
  'talking/lounge',
];

const inside = (folder: string) =>
  existsSync(folder)
    ? readdirSync(folder)
        .sort()
        .map((name) => path.join(folder, name))
    : [];

async function rounded(file: string) {
  const { width, height } = await sharp(file).metadata();
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${GAP}"/></svg>`;
  const input = await sharp(file)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
  return { input, width, height };
}

async function sideBySide(files: string[], columns: number) {
  const pictures = await Promise.all(files.map(rounded));
  const across = GAP + Math.max(...pictures.map(({ width }) => width));
  const down = GAP + Math.max(...pictures.map(({ height }) => height));
  const width = GAP + across * Math.min(columns, files.length);
  const height = GAP + down * Math.ceil(files.length / columns);
  return sharp({ create: { width, height, channels: 3, background: GROUND } }).composite(
    pictures.map(({ input }, index) => ({
      input,
      left: GAP + across * (index % columns),
      top: GAP + down * Math.floor(index / columns),
    })),
  );
}

/** Beside each chapter's folder of pictures, in each view. */
export async function writeContactSheets() {
  for (const view of inside(GALLERY)) {
    const columns = Math.floor(SHEET_WIDTH / (GAP + Number(view.split('-').at(-1))));
    for (const chapter of inside(view).filter((entry) => !entry.endsWith('.png'))) {
      for (const [index, files] of chunks(inside(chapter), columns * SHEET_ROWS).entries()) {
        const sheet = await sideBySide(files, columns);
        await sheet.toFile(`${chapter}-${index + 1}.png`);
      }
    }
  }
}

export async function writeReadmePicture() {
  const view = path.join(GALLERY, `light-${SIZES.phone[0].width}`);
  const files = README_PICTURES.flatMap((picture) =>
    inside(path.join(view, path.dirname(picture))).filter((file) =>
      file.replace(/\/\d+-(?=[^/]*$)/, '/').endsWith(`${picture}.png`),
    ),
  );
  const picture = await sideBySide(files, files.length);
  await picture.png({ palette: true, dither: 0.6 }).toFile(fromRoot('docs/akoma.png'));
}
