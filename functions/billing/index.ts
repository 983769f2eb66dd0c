import { feature } from '../core/feature';

export const billing = feature({ operations: {} });
