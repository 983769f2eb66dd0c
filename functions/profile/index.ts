import { feature } from '../core/feature';

export const profile = feature({ operations: {} });
