import { feature } from '../core/feature';

export const incognito = feature({ operations: {} });
