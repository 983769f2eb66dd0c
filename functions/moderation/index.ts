import { feature } from '../core/feature';

export const moderation = feature({ operations: {} });
