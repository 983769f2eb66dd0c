import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
  type Request,
} from '@playwright/test';

import type { Place } from '@/domain/geo';
import { describeMissing, missingIndex } from '@/test/support/indexes';

import { storageOf, type Account } from './device';
import { peopleIn } from './people';
import { claimTown } from './towns';

export { expect };
export { portraitPath } from '@/dev/community/portraits';
export { localServer as server } from '@/dev/hub/server';
export { codeSentTo, textsTo } from '@/dev/sms/inbox';
export { pushesTo, pushTokenOf } from './device';
export { kmNorthOf } from './towns';

const NOT_LOOPBACK = /^https?:\/\/(?!(localhost|127\.0\.0\.1|\[::1\])[:/])/;

/** The queries that a request starts, if it is one of Firestore's listen channel. */
function queriesIn(request: Request) {
  if (!request.url().includes('/Listen/channel')) return [];
  return [...new URLSearchParams(request.postData() ?? '')]
    .filter(([field]) => field.endsWith('__data__'))
    .flatMap(([, message]) => JSON.parse(message).addTarget?.query?.structuredQuery ?? []);
}

interface Opening extends BrowserContextOptions {
  path?: string;
  /** Shows the dev drawer's handle. */
  drawer?: boolean;
}

interface Fixtures {
  town: Place;
  people: ReturnType<typeof peopleIn>;
  /** Opens the app in a browser context of its own, signed in as the person, or as nobody. */
  openAs(person: Account | null, opening?: Opening): Promise<Page>;
  /** Keeps a context on this machine, and fails the test on an uncaught error or an unindexed query. */
  supervise(context: BrowserContext): Promise<void>;
}

export const test = base.extend<Fixtures>({
  town: async ({}, provide) => provide(await claimTown()),

  people: ({ town }, provide) => provide(peopleIn(town)),

  supervise: async ({}, provide) => {
    const uncaught: Error[] = [];
    const queries: object[] = [];
    await provide(async (context) => {
      context.on('weberror', (failure) => uncaught.push(failure.error()));
      context.on('request', (request) => queries.push(...queriesIn(request)));
      await context.route(NOT_LOOPBACK, (route) => route.abort());
    });
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
    expect(queries.flatMap((query) => missingIndex(query) ?? []).map(describeMissing)).toEqual([]);
  },

  storageState: async ({}, provide) => provide(await storageOf(null)),

  context: async ({ context, supervise }, provide) => {
    await supervise(context);
    await provide(context);
  },

  openAs: async ({ browser, supervise }, provide) => {
    const opened: BrowserContext[] = [];
    await provide(async (person, { path = '/', drawer, ...options } = {}) => {
      const storageState = await storageOf(person, { drawer });
      const context = await browser.newContext({ storageState, ...options });
      opened.push(context);
      await supervise(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(opened.map((context) => context.close()));
  },
});
