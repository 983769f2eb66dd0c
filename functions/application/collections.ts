import type { Draft } from '@/domain/application/draft';
import type { Application } from '@/domain/review/application';
import { collection } from '../core/firestore';

export const applications = collection<Application>('applications');
export const drafts = collection<Draft>('drafts');
