import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { reportError } from '../crashReports';
import { JPEG_QUALITY, storedSize, type LocalPhoto } from './localPhoto';

/** The picker's copy in the cache directory has the original EXIF, and would outlive a sign-out. */
async function deletePickerCopy(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

/** Decoding turns the picture upright, and encoding it again leaves its EXIF behind. */
export async function encodeJpeg(uri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const resized = await context.resize(storedSize(upright)).renderAsync();
  const photo = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const bitmap of [context, upright, resized]) bitmap.release();
  await deletePickerCopy(uri).catch(reportError);
  return photo;
}
