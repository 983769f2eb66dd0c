import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, storedSize, type LocalPhoto } from './localPhoto';

/** Decoding turns the picture upright, and encoding it again leaves its EXIF behind. */
export async function encodeJpeg(uri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const resized = await context.resize(storedSize(upright)).renderAsync();
  const photo = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const bitmap of [context, upright, resized]) bitmap.release();
  return photo;
}
