import { feature } from '../core/feature';

export const lounge = feature({ operations: {} });
