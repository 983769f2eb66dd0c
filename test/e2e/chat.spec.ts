import {
  attach,
  bubble,
  bubblesOn,
  composerOf,
  createChat,
  createCouple,
  goOffline,
  operationOf,
  recordCalls,
  restartOffline,
  say,
  sendAs,
  setInFront,
  storedMessages,
  storedOn,
  tapToastWhenShown,
} from './support/chat';
import { expect, portraitPath, test } from './support/fixtures';

test('acceptance 6: a like that is returned makes a match, and both members can chat', async ({
  people,
  openAs,
}) => {
  const { imani, julian } = await createCouple(people);
  await people.swipe(imani, julian, 'like');
  const [hers, his] = await Promise.all([
    openAs(imani, { path: '/matches', permissions: ['clipboard-read', 'clipboard-write'] }),
    openAs(julian, { path: '/discover' }),
  ]);

  await test.step('the match is listed at once', async () => {
    await expect(hers.getByText('No matches yet')).toBeVisible();
    await expect(his.getByRole('heading', { name: /^Imani/ })).toBeVisible();
    await his.getByRole('button', { name: 'Like', exact: true }).click();
    await expect(hers.getByRole('link', { name: 'Julian, new match' })).toBeVisible();
    await his.getByRole('button', { name: 'Say hello' }).click();
  });

  await test.step('he starts from her prompt, and its push opens the chat', async () => {
    await his.getByRole('button', { name: /What set you on that path/ }).click();
    await expect(composerOf(his)).toHaveValue('I admire that. What set you on that path?');
    await tapToastWhenShown(hers, 'Sent you a message.');
    await his.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(hers.getByText('A clinic of my own.')).toBeVisible();
    await expect(his.getByText(/^Read /)).toBeVisible();
  });

  await test.step('her text is on screen before the server has it, and costs one call', async () => {
    const calls = recordCalls(hers);
    await hers.route('**/api', async (route) => {
      if (operationOf(route.request()) === 'chat.send') {
        await expect(bubble(hers, 'You: <b>My</b> street.')).toBeVisible();
        await expect(hers.getByText('Sending', { exact: true })).toBeVisible();
      }
      await route.continue();
    });
    await composerOf(hers).fill('<b>My</b> street.');
    await expect(his.getByLabel('Imani is typing')).toBeInViewport();
    await hers.keyboard.press('Enter');
    await expect(bubble(his, 'Imani: <b>My</b> street.')).toHaveText('<b>My</b> street.');
    await expect(hers.getByText(/^Read /)).toBeVisible();
    expect(calls).toEqual(['chat.send']);
  });

  await test.step('a message is not read while the app is behind another, and can be copied', async () => {
    await setInFront(hers, false);
    const calls = recordCalls(hers);
    await say(his, 'Thursday?');
    await bubble(hers, 'Julian: Thursday?').click();
    await hers.getByRole('button', { name: 'Copy' }).click();
    await expect(hers.getByText('Copied')).toBeVisible();
    expect(await hers.evaluate(() => navigator.clipboard.readText())).toBe('Thursday?');
    await expect(his.getByText('Sent', { exact: true })).toBeVisible();
    expect(calls).toEqual([]);
    await setInFront(hers, true);
    await expect(his.getByText('Sent', { exact: true })).toBeHidden();
  });

  await test.step('blank text, over-long text and a file that is no picture keep the draft', async () => {
    await say(hers, '   ');
    await expect(hers.getByRole('alert')).toHaveText('Write a message first.');
    const tooLong = 'a'.repeat(2001);
    await say(hers, tooLong);
    await expect(hers.getByRole('alert')).toHaveText('Keep it to 2,000 characters or fewer.');
    await attach(hers, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Notes') });
    await expect(hers.getByText('We can’t open that as a photo.')).toBeVisible();
    await hers.reload();
    await expect(composerOf(hers)).toHaveValue(tooLong);
  });

  await test.step('unmatching takes the chat off both devices', async () => {
    await expect.poll(() => storedOn(his)).toContain('Thursday?');
    await his.getByRole('button', { name: 'More options for Imani' }).click();
    await his.getByRole('button', { name: /^Unmatch/ }).click();
    await his.getByRole('button', { name: 'Unmatch', exact: true }).click();
    await expect(his.getByText('No matches yet')).toBeVisible();
    await expect(hers.getByText('This chat isn’t available')).toBeVisible();
    for (const page of [hers, his]) {
      await expect.poll(() => storedOn(page)).not.toMatch(/Thursday\?|I admire that|a{2001}/);
    }
  });
});

test('offline, a chat is read from the device, and its outbox survives a restart', async ({
  people,
  openAs,
}) => {
  const { imani, julian, matchId } = await createChat(people);
  const photo = { key: await people.upload(julian, 'chat'), aspect: 0.75 };
  await sendAs(julian, matchId, 'Found the place.', { photo });
  await sendAs(julian, matchId, 'Thursday?');
  const page = await openAs(imani, { path: '/matches' });
  const calls = recordCalls(page);

  await test.step('a first photo is not fetched until it is tapped', async () => {
    await expect(page.getByRole('tab', { name: 'Matches, 1 new' })).toBeVisible();
    await page.getByRole('link', { name: /^Julian, 2 unread/ }).click();
    await expect.poll(() => calls).toContain('chat.read');
    expect(calls).not.toContain('media.urls');
    await page.getByRole('button', { name: /Tap to see this photo/ }).click();
    await bubble(page, 'Julian: Photo').click();
    await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo' })).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();
    await expect.poll(() => storedOn(page)).toContain('Found the place.');
  });

  await goOffline(page);
  await say(page, 'Thursday works.');
  await attach(page, portraitPath('woman-01-b'));
  await expect(page.getByText('Photo ready to send')).toBeVisible();
  await say(page, '');
  await expect(bubble(page, 'You: Photo')).toBeVisible();
  await say(page, 'Come hungry.');

  const goOnline = await restartOffline(page, '/matches');
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await page.getByRole('link', { name: /^Julian, .*Sending: Come hungry/ }).click();
  const chat = [
    ...['Photo', 'Found the place.', 'Thursday?'].map((text) => `Julian: ${text}`),
    ...['Thursday works.', 'Photo', 'Come hungry.'].map((text) => `You: ${text}`),
  ];
  await expect.poll(() => bubblesOn(page)).toEqual(chat);
  await expect(bubble(page, 'You: Photo').locator('img')).toHaveJSProperty('naturalWidth', 900);

  await goOnline();
  await expect(page.getByText('Sending', { exact: true })).toBeHidden();
  await expect.poll(() => bubblesOn(page)).toEqual(chat);
  expect((await storedMessages(matchId)).slice(2)).toMatchObject([
    { text: 'Thursday works.' },
    { photoKey: expect.any(String) },
    { text: 'Come hungry.' },
  ]);

  await test.step('a message to someone who was removed meanwhile says why it was not sent', async () => {
    const reconnect = await goOffline(page);
    await say(page, 'Still there?');
    await page.getByRole('button', { name: 'Back' }).click();
    const moderator = await people.createStaff('moderator');
    await moderator.call('moderation.remove', { userId: julian.id, note: 'Harassment.' });
    await reconnect();
    await expect(page.getByText('wasn’t sent, because that chat has ended')).toBeVisible();
    await expect(page.getByText('No matches yet')).toBeVisible();
    await expect.poll(() => storedOn(page)).not.toMatch(/Julian|Found the place|Still there/);
  });
});
