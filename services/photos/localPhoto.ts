import { PHOTO_LIMITS } from '@/domain/photos';

interface Size {
  width: number;
  height: number;
}

/** A JPEG on the device that is ready to upload. */
export interface LocalPhoto extends Size {
  uri: string;
}

export const JPEG_QUALITY = 0.85;

export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LIMITS.storedPixels / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
