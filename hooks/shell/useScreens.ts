import * as screens from '@/screens';

export type Screens = typeof screens;

export interface Loaded {
  screens?: Screens;
  /** Present when they could not be fetched. */
  retry?: () => void;
}

/** A phone has every screen from the start. */
export const useScreens = (_needed: boolean): Loaded => ({ screens });
