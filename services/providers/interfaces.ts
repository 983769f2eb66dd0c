import type { PhotoPurpose } from '@/domain/photos';
import type { PushEvent } from '@/domain/push';

/** A JPEG on the device that is already upright, resized and free of EXIF. */
export interface PhotoFile {
  uri: string;
  purpose: PhotoPurpose;
}

export interface MediaStore {
  /** Resolves to the photo's key once it is stored. `onProgress` gets a share from 0 to 1. */
  upload(file: PhotoFile, onProgress?: (share: number) => void): Promise<string>;
  /** Rejects when the signed-in person may not see the photo. */
  urlFor(key: string): Promise<string>;
}

export interface Push {
  /** Resolves to this device's token. */
  register(): Promise<string>;
  /** `opened` is true when the person tapped the system's notification. Returns an unsubscribe. */
  onMessage(listener: (event: PushEvent, opened: boolean) => void): () => void;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface AppleSheet {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the person closes the sheet. */
  authorize(nonce: string): Promise<AppleCredential | null>;
}
