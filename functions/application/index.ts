import { feature } from '../core/feature';
import { personalData } from './personalData';
import { submit } from './submit';

export const application = feature({ operations: { 'application.submit': submit }, personalData });
