import { provider } from '@provider/media/app';
import { refuse } from '@/domain/errors';
import type { MediaStore } from './interfaces';

export const mediaStore = (): MediaStore => provider ?? refuse('notConfigured');
