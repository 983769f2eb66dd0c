import moment from 'moment-timezone';

import { DAY } from '@/domain/time';
import { writeTo } from '@/test/support/safety';

import { expect, pushesTo, server, test } from './support/fixtures';

/** Where it is now around noon, so that no real midnight falls inside a test. */
const zoneAtNoon = () =>
  moment.tz
    .names()
    .find((zone) => /^(Etc\/GMT[+-][1-9]|UTC)/.test(zone) && moment.tz(zone).hour() === 12)!;

test('acceptance 5: a fourth direct message meets the paywall, and goes after local midnight', async ({
  people,
  openAs,
}) => {
  const timeZone = zoneAtNoon();
  const zora = await people.createMember({ firstName: 'Zora', timeZone });
  for (const firstName of ['Andre', 'Kofi', 'Tunde']) {
    await writeTo(zora, await people.createMember({ firstName, gender: 'man' }));
  }
  const malcolm = await people.createMember({ firstName: 'Malcolm', gender: 'man' });
  const fourth = server.db.doc(`directMessages/${zora.id}_${malcolm.id}`);

  const page = await openAs(zora, { path: '/discover', timezoneId: timeZone });
  const composer = page.getByRole('dialog', { name: 'Direct message' });
  await page.getByRole('button', { name: 'Send a direct message' }).click();
  await expect(composer).toContainText('None left today');
  await composer.getByRole('checkbox', { name: 'My ideal Sunday' }).click();
  await composer.getByRole('textbox').fill('Which record goes on first?');
  await composer.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('heading', { name: 'You’re out of direct messages' })).toBeVisible();
  await expect(composer).toBeHidden();
  expect((await fourth.get()).exists).toBe(false);

  await page.goBack();
  await expect(composer.getByRole('textbox')).toHaveValue('Which record goes on first?');

  // The running server's clock cannot be moved, so the day that it counted is moved back instead.
  const counter = server.db.doc(`dailyCounters/${zora.id}`);
  const lastMidnight = moment.tz(timeZone).startOf('day').valueOf();
  expect((await counter.get()).data()).toMatchObject({ dmsUsed: 3, resetsAt: lastMidnight + DAY });
  await counter.update({
    resetsAt: lastMidnight,
    localDate: moment.tz(lastMidnight - DAY, timeZone).format('YYYY-MM-DD'),
  });

  await expect(composer).toContainText('3 direct messages left today');
  await composer.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('No new members nearby')).toBeVisible();
  expect((await fourth.get()).data()).toMatchObject({
    status: 'pending',
    text: 'Which record goes on first?',
    quote: { q: 'idealSunday' },
  });
});

test('requests arrive live, and are hidden by a word, declined or accepted', async ({
  people,
  openAs,
}) => {
  const zora = await people.createMember({ firstName: 'Zora' });
  const page = await openAs(zora, { path: '/settings/hidden-words' });
  await page.getByRole('textbox').fill('Crypto, cash app');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Remove cash app' })).toBeVisible();
  const saved = server.db.doc(`preferences/${zora.id}`);
  await expect
    .poll(async () => (await saved.get()).get('hiddenWords'))
    .toEqual(['Crypto', 'cash app']);

  await page.goto('/matches?tab=requests');
  await expect(page.getByText('No requests right now')).toBeVisible();
  for (const [firstName, text] of [
    ['Vince', 'Ask me about CRÝPTO'],
    ['Andre', 'Hello there'],
    ['Malcolm', 'Which <b>record</b> goes on first?'],
  ]) {
    await writeTo(await people.createMember({ firstName, gender: 'man' }), zora, { text });
  }
  const requestFrom = (name: string) => page.getByRole('group', { name: `Request from ${name}` });
  await expect(page.getByText('Requests · 2', { exact: true })).toBeVisible();
  const pushedRequests = async () =>
    (await pushesTo(zora)).flatMap(({ kind, title }) => (kind === 'request' ? title : [])).sort();
  await expect.poll(pushedRequests).toEqual(['Andre', 'Malcolm']);
  await expect(requestFrom('Vince')).toBeHidden();
  await page.getByRole('button', { name: /^Hidden requests · 1/ }).click();
  await expect(requestFrom('Vince')).toContainText('CRÝPTO');

  await requestFrom('Andre').getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();
  await expect(requestFrom('Andre')).toBeHidden();

  await page.getByRole('button', { name: 'Open Malcolm’s profile' }).click();
  await expect(page.getByRole('heading', { name: /^Malcolm, / })).toBeVisible();
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Say hello' }).click();
  await expect(
    page.getByRole('button', { name: /^Malcolm: .*Which <b>record<\/b> goes on first\?/ }),
  ).toBeVisible();
});
