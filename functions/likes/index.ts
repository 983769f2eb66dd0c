import { feature } from '../core/feature';

export const likes = feature({ operations: {} });
