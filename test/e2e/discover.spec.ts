import type { Page } from '@playwright/test';
import { apiUrl, button, drag, fillTown, swipesBy, topCard } from './support/deck';
import { expect, kmNorthOf, server, test } from './support/fixtures';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('acceptance 6: a like that is returned makes a match, which both members see', async ({
  people,
  openAs,
}) => {
  const malcolm = await people.createMember({ firstName: 'Malcolm', gender: 'man' });
  const imani = await people.createMember({ firstName: 'Imani' });
  const [his, hers] = await Promise.all([openAs(malcolm), openAs(imani)]);

  await button(his, 'Open Imani’s profile').click();
  await expect(his.getByText('Spelman College')).toBeVisible();
  await button(his, 'Like').click();
  await expect(button(his, '24 likes left')).toBeVisible();
  await his.getByRole('tab', { name: 'Matches' }).click();
  await expect(heading(his, 'No matches yet')).toBeVisible();

  await test.step('a card that is let go springs back, and a tap turns its photo', async () => {
    await expect(topCard(hers)).toHaveText(/^Malcolm/);
    await drag(hers, 150, 0);
    await expect(hers.getByRole('img', { name: 'Malcolm, photo 1 of 2' })).toBeVisible();
    await button(hers, 'Next photo').click();
    await expect(hers.getByRole('img', { name: 'Malcolm, photo 2 of 2' })).toBeVisible();
  });

  await test.step('offline, a swipe is blocked', async () => {
    await hers.context().setOffline(true);
    await expect(hers.getByText('You’re offline.', { exact: true })).toBeVisible();
    await hers.keyboard.press('ArrowRight');
    await expect(hers.getByText('Likes and passes need a connection.')).toBeVisible();
    await hers.context().setOffline(false);
    await expect(hers.getByText('You’re offline.', { exact: true })).toBeHidden();
  });

  await test.step('with the server out of reach, the card comes back', async () => {
    await hers.route(apiUrl, (route) => route.abort());
    await hers.keyboard.press('ArrowRight');
    await expect(hers.getByText('We can’t reach Akoma right now.')).toBeVisible();
    await expect(topCard(hers)).toHaveText(/^Malcolm/);
    await expect(heading(hers, 'It’s a match')).toBeHidden();
    expect(await swipesBy(imani)).toEqual([]);
    await hers.unroute(apiUrl);
  });

  await button(hers, 'Like').click();
  await expect(hers.getByText('You and Malcolm chose each other.')).toBeVisible();
  await expect(his.getByRole('link', { name: 'Imani, new match' })).toBeVisible();
  await button(hers, 'Say hello').click();
  await expect(hers.getByRole('textbox', { name: 'Message Malcolm' })).toBeVisible();
});

test('acceptance 4: after 25 likes, a swipe right opens the paywall and stores nothing', async ({
  people,
  town,
  openAs,
}) => {
  // Whichever is hours away from its midnight, when the likes would come back.
  const timeZone = new Date().getUTCHours() < 12 ? 'Africa/Accra' : 'America/New_York';
  const [imani, men] = await Promise.all([people.createMember({ timeZone }), fillTown(town, 26)]);
  for (const man of men.slice(2)) await people.swipe(imani, man, 'like');
  const page = await openAs(imani);
  await expect(button(page, '1 like left')).toBeVisible();
  await button(page, 'Like').click();
  await expect(button(page, 'No likes left')).toBeVisible();

  const name = await topCard(page).innerText();
  await drag(page, 180);
  await expect(heading(page, 'You’re out of likes')).toBeVisible();
  await button(page, 'Close').click();
  await expect(topCard(page)).toHaveText(name);
  await expect(topCard(page)).toBeInViewport({ ratio: 1 });
  expect(await swipesBy(imani)).toHaveLength(25);

  await test.step('rewind and another city lead there too', async () => {
    await button(page, 'Rewind').click();
    await expect(heading(page, 'Rewind a swipe')).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Filters').click();
    await page.getByRole('button', { name: /^Browse another city/ }).click();
    await expect(heading(page, 'Explore another city')).toBeVisible();
    await page.goBack();
  });

  await test.step('once she has joined Deluxe, the like goes through', async () => {
    await button(page, 'Like').click();
    await page.getByRole('button', { name: /^Join Deluxe/ }).click();
    await button(page, 'Subscribe').click();
    await expect(heading(page, 'No new members nearby')).toBeVisible();
    await expect.poll(() => swipesBy(imani)).toHaveLength(26);
  });
});

test('acceptance 7: rewind brings a passed card back and marks the swipe undone', async ({
  people,
  town,
  openAs,
}) => {
  const imani = await people.createMember({ tier: 'deluxe' });
  const caleb = await people.createMember({ firstName: 'Caleb', gender: 'man' });
  await people.createMember({ firstName: 'Andre', gender: 'man', home: kmNorthOf(town, 70) });
  const page = await openAs(imani);
  await expect(topCard(page)).toHaveText(/^Caleb/);
  await drag(page, -180);
  await expect(heading(page, 'No new members nearby')).toBeVisible();

  await button(page, 'Rewind').click();
  await expect(topCard(page)).toHaveText(/^Caleb/);
  await expect(topCard(page)).toBeInViewport({ ratio: 1 });
  expect(await swipesBy(imani)).toMatchObject([{ toId: caleb.id, action: 'pass', undone: true }]);

  await test.step('wider filters deal a new card, whose expired photo URL is renewed', async () => {
    await page.route(apiUrl, async (route) => {
      if (route.request().postDataJSON()?.data.name !== 'discover.page') return route.fallback();
      const response = await route.fetch();
      const json = await response.json();
      for (const photo of json.result.reply.cards.flatMap(({ photos }) => photos)) {
        photo.url = await server.providers.media!.signView(photo.key, Date.now() - 1000);
      }
      await route.fulfill({ response, json });
    });
    await page.keyboard.press('ArrowLeft');
    await button(page, 'Widen filters').click();
    const photo = page.getByRole('img', { name: 'Andre, photo 1 of 2' });
    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    await page.unrouteAll({ behavior: 'wait' });
  });

  await test.step('she visits another city, and comes home', async () => {
    await button(page, 'Filters').click();
    await page.getByRole('button', { name: /^Browse another city/ }).click();
    await page.getByRole('searchbox').fill('honolulu');
    await page.getByRole('button', { name: 'Honolulu Hawaii', exact: true }).click();
    await expect(page.getByText('Members see “Visiting Honolulu” on your card')).toBeVisible();
    await button(page, 'Show members').click();
    await expect(heading(page, 'No new members nearby')).toBeVisible();
    await button(page, 'Filters').click();
    await button(page, `Back to ${town.city}`).click();
    await button(page, 'Show members').click();
    await expect(topCard(page)).toHaveText(/^Andre/);
  });
});
