import type { Page, Request } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { settings } from '@/dev/hub/settings';
import { messages } from '@/functions/chat/matches';
import { readQuery } from '@/functions/core/firestore';
import type { Person } from '@/test/support/people';

import { server } from './fixtures';
import type { peopleIn } from './people';

export async function createCouple(people: ReturnType<typeof peopleIn>) {
  const imani = await people.createMember({ firstName: 'Imani' });
  const julian = await people.createMember({ firstName: 'Julian', gender: 'man' });
  return { imani, julian };
}

export async function createChat(people: ReturnType<typeof peopleIn>) {
  const couple = await createCouple(people);
  const matchId = await people.match(couple.imani, couple.julian);
  return { ...couple, matchId, path: `/chat/${matchId}` };
}

export const sendAs = (person: Person, matchId: string, text: string, more = {}) =>
  person.call('chat.send', { id: randomUUID(), matchId, text, ...more });

export const storedMessages = (matchId: string) =>
  readQuery(messages(server, matchId).orderBy('seq'));

export const composerOf = (page: Page) => page.getByRole('textbox', { name: /^Message/ });

export const bubble = (page: Page, spoken: string) => page.getByLabel(spoken, { exact: true });

export async function say(page: Page, text: string) {
  await composerOf(page).fill(text);
  await page.keyboard.press('Enter');
}

export async function attach(page: Page, file: Parameters<Page['setInputFiles']>[1]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await chooser).setFiles(file);
}

/** The drawn bubbles from top to bottom. */
export const bubblesOn = (page: Page) =>
  page.getByLabel(/^(You|Imani|Julian): /).evaluateAll((all) =>
    all
      .map((element) => ({ spoken: element.ariaLabel!, top: element.getBoundingClientRect().top }))
      .sort((a, b) => a.top - b.top)
      .map(({ spoken }) => spoken),
  );

export const operationOf = (request: Request): string | undefined =>
  request.url() === settings.apiUrl ? request.postDataJSON()?.data.name : undefined;

/** The operations that the page calls from now on. */
export function recordCalls(page: Page) {
  const names: string[] = [];
  page.on('request', (request) => {
    const name = operationOf(request);
    if (name) names.push(name);
  });
  return names;
}

/** All that the app has stored on the device, as text. */
export const storedOn = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** Resolves to a way back online. */
export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  return () => page.context().setOffline(false);
}

/** A cold start with no network. A phone holds its app's code, so that alone still loads. */
export async function restartOffline(page: Page, path: string) {
  const app = new URL(page.url()).origin;
  let isCut = true;
  await page.goto('about:blank');
  await page.route(
    ({ origin }) => origin !== app,
    (route) => (isCut ? route.abort() : route.fallback()),
  );
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.context().setOffline(false);
  await page.goto(path);
  return async () => {
    isCut = false;
    await page.evaluate(() => {
      Reflect.deleteProperty(navigator, 'onLine');
      dispatchEvent(new Event('online'));
      Reflect.get(navigator, 'connection').dispatchEvent(new Event('change'));
    });
  };
}

/** Watches from inside the page, since a toast can come and go between two of the test's steps. */
export const tapToastWhenShown = (page: Page, text: string) =>
  page.evaluate((wanted) => {
    const observer = new MutationObserver(() => {
      const toast = document.querySelector<HTMLElement>('[role=status] button');
      if (!toast?.textContent?.includes(wanted)) return;
      observer.disconnect();
      toast.click();
    });
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  }, text);

export const setInFront = (page: Page, inFront: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    inFront ? 'visible' : 'hidden',
  );
