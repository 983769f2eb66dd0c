import { MINUTE } from './time';

export const PHOTO_LIMITS = {
  pickedBytes: 25 * 1024 * 1024,
  storedBytes: 5 * 1024 * 1024,
  storedPixels: 1600,
} as const;

export const PHOTO_URL_LIFETIME = 15 * MINUTE;
export const PHOTO_URLS_PER_CALL = 60;

export const PHOTO_PURPOSES = ['profile', 'chat', 'selfie', 'ad'] as const;
export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];

/** A photo to show. Without a URL, or once it has expired, the app asks for one by the key. */
export interface PhotoRef {
  key: string;
  url?: string;
}

export type SignedPhoto = Required<PhotoRef>;

/** Where, and with which headers, the app PUTs one JPEG. */
export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}
