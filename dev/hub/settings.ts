import { readFileSync } from 'node:fs';

import { env } from '@/dev/guard';
import type { Settings } from '@/domain/settings';

/** The hub is not bundled, so it reads the file that a build would put behind `@settings`. */
export const settings: Settings = JSON.parse(readFileSync(env('AKOMA_SETTINGS'), 'utf8'));
