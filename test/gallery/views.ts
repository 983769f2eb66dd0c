import { fromRoot } from '@/scripts/lib/paths';

export const GALLERY = fromRoot('.akoma/screens');

/** A scene is played at the first size, and photographed at each. */
export const SIZES = {
  phone: [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
  ],
  desk: [{ width: 1280, height: 800 }],
} as const;

export type Device = keyof typeof SIZES;
