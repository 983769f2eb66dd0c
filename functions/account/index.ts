import { feature } from '../core/feature';

export const account = feature({ operations: {} });
