import { writeContactSheets, writeReadmePicture } from '@/test/gallery/sheets';
import { GALLERY } from '@/test/gallery/views';
import { remove } from './lib/files';
import { withTemporaryStack } from './stack/temporary';
import { provideChromium } from './suite/chromium';
import { playwright } from './suite/runners';

export async function main(filters: string[]) {
  const AKOMA_CHROMIUM = await provideChromium(console.log);
  const args = ['--config=test/gallery', `--grep=${filters.join('|') || '.'}`];
  remove(GALLERY);
  const { failed } = await withTemporaryStack({ app: true, community: true }, ({ env }) =>
    playwright({ args, env: { ...env, AKOMA_CHROMIUM }, print: console.log }),
  );
  await writeContactSheets();
  if (failed === 0 && filters.length === 0) await writeReadmePicture();
  console.log(`The pictures are in ${GALLERY}.`);
  return failed > 0 ? 1 : 0;
}
