import type { Page } from '@playwright/test';

import type { Name } from '@/dev/community/cast';
import type { Account } from '@/test/e2e/support/device';
import type { peopleIn } from '@/test/e2e/support/people';

export type Step = (page: Page) => Promise<unknown>;

/** Makes someone in a town of their own, for a scene that would disturb the demo community. */
export type Extra = (people: ReturnType<typeof peopleIn>) => Promise<Account>;

/**
 * Who opens the app, then what happens. A string that starts with a slash loads that path, where
 * `:Julian` stands for his id or his chat's. Any other string takes a picture by that name. A
 * pattern excuses the messages that the scene causes in the browser's console.
 */
export type Scene = [who: Name | Extra | null, ...script: (string | RegExp | Step)[]];

const wordsOf = ([, ...script]: Scene) => script.filter((line) => typeof line === 'string');

export const isPath = (line: string) => line.startsWith('/');
export const pathsOf = (scene: Scene) => wordsOf(scene).filter(isPath);
export const picturesOf = (scene: Scene) => wordsOf(scene).filter((line) => !isPath(line));
