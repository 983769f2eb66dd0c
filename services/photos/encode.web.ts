import { fixedColors } from '@/constants/theme';
import { refuse } from '@/domain/errors';
import { JPEG_QUALITY, storedSize, type LocalPhoto } from './localPhoto';

/** The browser's own scaler. The manipulator's runs in JavaScript, and would freeze the page. */
export async function encodeJpeg(uri: string): Promise<LocalPhoto> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = storedSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') ?? refuse('notAPhoto');
  // A JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = fixedColors.white;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}
