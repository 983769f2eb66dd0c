import { feature } from '../core/feature';

export const safety = feature({ operations: {} });
