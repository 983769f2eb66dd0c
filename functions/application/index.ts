import { feature } from '../core/feature';
import { submit } from './submit';

export const application = feature({ operations: { 'application.submit': submit } });
