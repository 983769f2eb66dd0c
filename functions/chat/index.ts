import { feature } from '../core/feature';

export const chat = feature({ operations: {} });
