import type { Page } from '@playwright/test';

import { HOUR } from '@/domain/time';
import { matches } from '@/functions/chat/matches';
import { readQuery } from '@/functions/core/firestore';
import { inTurn } from '@/functions/core/turns';
import { devices } from '@/functions/notifications/notify';
import { changePair } from '@/functions/pairs/change';
import { storeMessages } from '@/test/support/chats';

import {
  bubble,
  bubblesOn,
  composerOf,
  createChat,
  goOffline,
  operationOf,
  recordCalls,
  sendAs,
  storedMessages,
  storedOn,
} from './support/chat';
import { expect, server, test } from './support/fixtures';

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

/**
 * Of each page's sends, every 19th never reaches the server, and every 13th loses its reply. Calls
 * take turns, because the emulator starts a process for each one that overlaps another.
 */
async function spoilSends(pages: Page[]) {
  for (const page of pages) {
    let sends = 0;
    await page.route('**/api', async (route) => {
      const isSend = operationOf(route.request()) === 'chat.send';
      const number = isSend ? ++sends : NaN;
      if (number % 19 === 0) return route.abort();
      const response = await inTurn(server, 'api', () => route.fetch());
      await (number % 13 === 0 ? route.abort() : route.fulfill({ response }));
    });
  }
}

/** What the page asks of Firestore from now on, each with the most documents that it can read. */
function recordTargets(page: Page) {
  const targets: { path: string; reads: number }[] = [];
  page.on('request', (request) => {
    if (!request.url().includes('/Listen/channel')) return;
    for (const [field, message] of new URLSearchParams(request.postData() ?? '')) {
      const { query, documents } =
        (field.endsWith('__data__') && JSON.parse(message).addTarget) || {};
      if (documents) targets.push({ path: documents.documents[0], reads: 1 });
      if (!query) continue;
      const { from, limit = Infinity } = query.structuredQuery;
      targets.push({ path: `${query.parent}/${from[0].collectionId}`, reads: limit });
    }
  });
  return targets;
}

test('200 messages through dropped connections, lost replies, a reload and a wrong clock arrive once, in one order @load', async ({
  people,
  openAs,
}) => {
  test.slow();
  const { imani, julian, matchId, path } = await createChat(people);
  const [hers, his] = await Promise.all([openAs(imani, { path }), openAs(julian, { path })]);
  await his.clock.setSystemTime(Date.now() - HOUR);
  await spoilSends([hers, his]);

  async function write(page: Page, from: number, to: number) {
    await composerOf(page).focus();
    for (const number of range(from, to)) {
      await page.keyboard.insertText(`${page === hers ? 'Hers' : 'His'} ${number}`);
      await page.keyboard.press('Enter');
    }
  }
  const bothWrite = (from: number, to: number) =>
    Promise.all([write(hers, from, to), write(his, from, to)]);

  await bothWrite(1, 30);
  const reconnectHers = await goOffline(hers);
  await bothWrite(31, 50);
  await reconnectHers();
  await bothWrite(51, 70);
  await his.reload();
  await bothWrite(71, 85);
  const reconnectHis = await goOffline(his);
  await bothWrite(86, 100);
  await reconnectHis();

  const latest = async () => (await matches(server).doc(matchId).get()).get('lastMessage.seq');
  await expect.poll(latest, { timeout: 0 }).toBeGreaterThanOrEqual(200);
  const stored = await storedMessages(matchId);
  for (const [page, { id }, word, other] of [
    [hers, imani, 'Hers', 'Julian'],
    [his, julian, 'His', 'Imani'],
  ] as const) {
    const written = stored.filter(({ fromId }) => fromId === id).map(({ text }) => text);
    expect(written).toEqual(range(1, 100).map((number) => `${word} ${number}`));

    // Tall enough to draw them all.
    await page.setViewportSize({ width: 390, height: 12_000 });
    const earlier = page.getByRole('button', { name: 'Show earlier messages' });
    await expect(async () => {
      if (await earlier.isVisible()) await earlier.dispatchEvent('click');
      expect(await bubblesOn(page)).toEqual(
        stored.map(({ fromId, text }) => `${fromId === id ? 'You' : other}: ${text}`),
      );
    }).toPass({ intervals: [200] });
    await expect(page.getByText('Sending', { exact: true })).toBeHidden();
    await page.unrouteAll({ behavior: 'wait' });
  }
  expect(await storedMessages(matchId)).toHaveLength(200);
});

test('20 conversations take two round trips, and search finds a name beyond the first page', async ({
  people,
  openAs,
}) => {
  const imani = await people.createMember();
  async function converseWith(firstName: string) {
    const { id } = await people.createMember({ firstName, seenIntros: [] });
    await changePair(server, id, imani.id, { type: 'like', id });
    await changePair(server, imani.id, id, { type: 'like', id });
    await storeMessages(server, [id, imani.id].sort().join('_'), 1, () => ({ fromId: id }));
  }
  await converseWith('Désiré');
  for (const letter of 'abcdefghijklmnopqrstuvwxy') await converseWith(`Kof${letter}`);

  const page = await openAs(imani, { path: 'about:blank' });
  const [calls, targets] = [recordCalls(page), recordTargets(page)];
  await page.goto('/matches');
  await expect(page.getByRole('link', { name: /^Kofy, 1 unread/ }).locator('img')).toBeVisible();
  // One trip for the two lists, which are asked for together, and one for all their cards.
  expect(targets.filter(({ path }) => /matches|channels/.test(path))).toMatchObject([
    { reads: 25 },
    { reads: 25 },
  ]);
  expect(calls.filter((name) => name !== 'notifications.register')).toEqual(['members.cards']);

  await page.getByRole('button', { name: 'Search by name' }).click();
  await page.getByRole('searchbox').fill(' DESIRE ');
  await expect(page.getByRole('link')).toHaveText([/^Désiré/]);
  await page.getByRole('searchbox').fill('Zed');
  await expect(page.getByText('Nobody by that name')).toBeVisible();

  await test.step('signing out wipes the device and frees its push token', async () => {
    const tokens = () => readQuery(devices(server).where('userId', '==', imani.id));
    await expect.poll(tokens).toHaveLength(1);
    await expect.poll(() => storedOn(page)).toContain('Message 1');
    await page.goto('/settings');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect.poll(() => storedOn(page)).not.toMatch(/Message 1|Kofy|akoma\.account/);
    await expect.poll(tokens).toEqual([]);
  });
});

test('a chat of 10,000 messages opens with at most 40 reads, and scrolls back with no jump', async ({
  people,
  openAs,
}) => {
  const { imani, julian, matchId } = await createChat(people);
  await storeMessages(server, matchId, 10_000, (seq) => ({
    fromId: seq % 5 < 2 ? julian.id : imani.id,
    ...(seq % 7 === 0 && { text: `Message ${seq}${' runs on a while'.repeat(seq % 11)}` }),
  }));
  const page = await openAs(imani, { path: '/matches' });
  const targets = recordTargets(page);
  await page.getByRole('link', { name: /^Julian, / }).click();
  await expect(bubble(page, 'Julian: Message 10000')).toBeInViewport({ ratio: 1 });
  const ofChat = () => targets.filter(({ path }) => path.includes(matchId));
  // The messages, the match and the typing sign.
  await expect.poll(() => ofChat().reduce((sum, { reads }) => sum + reads, 0)).toBe(27);

  const list = page.getByRole('region', { name: 'Messages with Julian' });
  const drifts = await list.evaluate(async (region) => {
    const scroller = [...region.querySelectorAll('div')].find(
      (element) => getComputedStyle(element).overflowY === 'auto',
    )!;
    const frame = () => new Promise(requestAnimationFrame);
    const bubbles = () => [...region.querySelectorAll('[aria-label*=": Message"]')];
    const topOf = (element?: Element) => element?.getBoundingClientRect().top ?? NaN;
    const found: number[] = [];
    while (!region.querySelector('[aria-label$="Message 9850"]')) {
      const anchor = bubbles().find((element) => topOf(element) > 100 && topOf(element) < 450)!;
      const room = scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop;
      const [spoken, step] = [anchor.ariaLabel, Math.min(240, room)];
      const expected = topOf(anchor) + step;
      scroller.scrollTop += step;
      for (let frames = 0; frames < 4; frames++) {
        await frame();
        found.push(topOf(bubbles().find(({ ariaLabel }) => ariaLabel === spoken)) - expected);
      }
    }
    return found;
  });
  expect(drifts.filter((drift) => !(Math.abs(drift) <= 1))).toEqual([]);

  await test.step('a message that comes meanwhile waits, unread, behind a pill', async () => {
    const calls = recordCalls(page);
    const held = bubble(page, 'Julian: Message 9900');
    await held.scrollIntoViewIfNeeded();
    const { y } = (await held.boundingBox())!;
    await sendAs(julian, matchId, 'Still reading?');
    const pill = page.getByRole('button', { name: '1 new message' });
    await pill.hover();
    expect(Math.abs((await held.boundingBox())!.y - y)).toBeLessThanOrEqual(1);
    expect(calls).toEqual([]);
    await pill.click();
    await expect(bubble(page, 'Julian: Still reading?')).toBeInViewport({ ratio: 1 });
    await expect.poll(() => calls).toEqual(['chat.read']);
  });
});
