import { feature } from '../core/feature';

export const requests = feature({ operations: {} });
