import { feature } from '../core/feature';
import { decide } from './decide';

export const review = feature({ operations: { 'review.decide': decide } });
