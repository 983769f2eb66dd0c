import { randomUUID } from 'node:crypto';
import { replyTo, startThread } from '../support/lounge';
import { expect, pushesTo, pushTokenOf, test } from './support/fixtures';

/** Every test shares the one Lounge. */
const uniquely = (title: string) => `${title} ${randomUUID().slice(0, 6)}`;
const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const post = (page, hasText) => page.getByRole('article').filter({ hasText });

test('acceptance 10: once VIP has expired, the Lounge shows the paywall and incognito is off', async ({
  people,
  openAs,
}) => {
  const vip = await people.createMember({ tier: 'vip' });
  const neighbor = await people.createMember();
  const cardsOfVip = () => neighbor.call('members.cards', { ids: [vip.id] });
  const title = uniquely('Before it ends');
  await vip.call('incognito.set', { on: true });
  await startThread(vip, title, 'faith');
  const page = await openAs(vip, { path: '/lounge?topic=faith' });
  await expect(post(page, title)).toContainText('Incognito member');
  expect(await cardsOfVip()).toEqual([]);

  await people.grantPlan(vip, 'vip', Date.now());
  await expect(page.getByRole('heading', { name: 'Incognito is off' })).toBeVisible();
  await button(page, 'Got it').click();
  const paywall = page.getByText('Step into the Lounge');
  await expect(paywall).toBeVisible();
  await expect(page.getByText(title)).toHaveCount(0);

  await expect.poll(async () => (await vip.read()).user.incognito).toBe(false);
  await page.reload();
  await expect(paywall).toBeVisible();
  await expect(page.getByText(title)).toHaveCount(0);
  await expect(vip.call('lounge.threads', {})).rejects.toMatchObject({ code: 'needsVip' });
  expect(await cardsOfVip()).toMatchObject([{ id: vip.id }]);
});

test('a member starts a thread, hears back live, and mutes, reports and blocks from it', async ({
  people,
  openAs,
}) => {
  const ada = await people.createMember({ tier: 'vip', firstName: 'Adaeze' });
  const xav = await people.createMember({ tier: 'vip', firstName: 'Xavier', gender: 'man' });
  await xav.call('notifications.register', { token: pushTokenOf(xav) });
  const page = await openAs(ada, { path: '/lounge' });
  const title = uniquely('When do you bring up money?');
  const choose = async (text, action) => {
    await post(page, text).getByRole('button', { name: 'Options' }).click();
    await page.getByRole('button', { name: action }).click();
  };

  await test.step('start a thread', async () => {
    await button(page, 'Start a thread').first().click();
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await page.getByRole('textbox', { name: 'Your post' }).fill('Third date felt <early>.');
    await button(page, 'Post').click();
    await expect(page.getByText('Choose a topic.')).toBeVisible();
    await page.getByRole('radio', { name: 'Wealth' }).click();
    await button(page, 'Post').click();
    await expect(page.getByRole('switch', { name: 'Following' })).toBeChecked();
  });
  const threadId = new URL(page.url()).pathname.split('/').at(-1);

  await test.step('a reply arrives, and leads to its author', async () => {
    await replyTo(xav, threadId, 'Habits first.');
    await post(page, 'Habits first.').getByRole('checkbox', { name: 'Appreciate' }).click();
    await expect(page.getByRole('checkbox', { name: 'Appreciate, 1 so far' })).toBeChecked();
    await page.getByRole('link', { name: 'Open Xavier’s profile' }).click();
    await expect(button(page, 'Like')).toBeVisible();
    await page.goBack();
  });

  await test.step('a draft survives a failed send and a reload', async () => {
    const field = page.getByRole('textbox', { name: 'Write a reply' });
    await field.fill('Thank you.');
    await page.context().setOffline(true);
    await button(page, 'Send reply').click();
    await expect(page.getByText('Check your connection and try again.')).toBeVisible();
    await page.context().setOffline(false);
    await page.reload();
    await expect(field).toHaveValue('Thank you.');
    await button(page, 'Send reply').click();
    await expect(field).toHaveValue('');
    await expect
      .poll(async () => (await pushesTo(xav)).filter(({ kind }) => kind === 'lounge'))
      .toMatchObject([{ body: 'Adaeze replied in a thread you follow.' }]);
  });

  await test.step('edit and delete', async () => {
    await choose('Thank you.', 'Edit post');
    await page.getByRole('textbox', { name: 'Your post' }).fill('Well said.');
    await button(page, 'Save').click();
    await expect(post(page, 'Well said.')).toContainText('Edited');
    await choose('Well said.', 'Delete post');
    await button(page, 'Delete').click();
    await expect(page.getByRole('heading', { name: '1 reply' })).toBeVisible();
  });

  await test.step('report and mute a nameless author, and block a named one', async () => {
    await xav.call('incognito.set', { on: true });
    await replyTo(xav, threadId, 'Buy my course.');
    await xav.call('incognito.set', { on: false });
    await expect(post(page, 'Buy my course.')).toContainText('Incognito member');
    await choose('Buy my course.', 'Report post');
    await page.getByRole('radio').last().click();
    await button(page, 'Send report').click();
    await choose('Buy my course.', 'Block this author');
    await button(page, 'Mute').click();
    await expect(post(page, 'Buy my course.')).toBeHidden();
    await choose('Habits first.', 'Block Xavier');
    await button(page, 'Block').click();
    await expect(post(page, 'Habits first.')).toBeHidden();
  });

  await test.step('undo the mute', async () => {
    await page.goto('/settings/blocked');
    await page.getByRole('button', { name: 'Unmute' }).click();
    await expect(page.getByText('Incognito member')).toBeHidden();
    expect((await ada.call('lounge.thread', { threadId })).items).toMatchObject([
      { body: 'Buy my course.', author: 'nameless' },
    ]);
  });
});

test('a reviewer pins and locks a thread, and takes down a reply', async ({ people, openAs }) => {
  const author = await people.createMember({ tier: 'vip' });
  const threadId = await startThread(author, uniquely('House rules'));
  await replyTo(author, threadId, 'Buy my course.');
  const page = await openAs(await people.createStaff(), {
    path: `/console/lounge?id=${threadId}`,
    viewport: { width: 1280, height: 800 },
  });
  await button(page, 'Pin').click();
  await button(page, 'Lock').click();
  await post(page, 'Buy my course.').getByRole('button', { name: 'Take down' }).click();
  await page.getByRole('checkbox', { name: 'Selling' }).click();
  await button(page, 'Take down').click();
  await expect
    .poll(() => author.call('lounge.thread', { threadId }))
    .toMatchObject({ thread: { pinned: true, locked: true }, items: [] });
  await button(page, 'Unpin').click();
  await expect(button(page, 'Pin')).toBeVisible();
});
