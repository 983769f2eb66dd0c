import { feature } from '../core/feature';

export const ads = feature({ operations: {} });
