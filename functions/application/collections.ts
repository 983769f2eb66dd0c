import type { Application } from '@/domain/review/application';
import { collection } from '../core/firestore';

export const applications = collection<Application>('applications');
