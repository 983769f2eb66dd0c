import { apiUrl, button, swipesBy } from './support/deck';
import { expect, test } from './support/fixtures';

test('acceptance 8: a free member sees 4 blurred cards, and the server names nobody', async ({
  people,
  openAs,
}) => {
  const imani = await people.createMember();
  const men = [];
  for (const firstName of ['Raymond', 'Malcolm', 'Desmond', 'Kwame', 'Tunde']) {
    men.push(await people.createMember({ firstName, gender: 'man' }));
  }
  const [raymond, ...admirers] = men;
  for (const admirer of admirers) await people.swipe(admirer, imani, 'like');
  await people.swipe(imani, raymond, 'pass');

  const page = await openAs(imani, { path: 'about:blank' });
  const replies: { name: string; reply: unknown }[] = [];
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await page.route(apiUrl, async (route) => {
    const response = await route.fetch();
    const { name } = route.request().postDataJSON().data;
    replies.push({ name, ...(await response.json()).result });
    await route.fulfill({ response });
  });
  await page.goto('/likes');

  const blurred = page.getByRole('button', { name: /^Hidden member/ });
  await expect(page.getByText('4 members like you')).toBeVisible();
  await expect(blurred).toHaveCount(4);
  await page.getByRole('tab', { name: 'Second Chance' }).click();
  await expect(page.getByText('1 member you passed on')).toBeVisible();
  await expect(blurred).toHaveCount(1);
  await page.unrouteAll({ behavior: 'wait' });

  // The screen may ask for a count more than once.
  const told = replies.filter(({ name }) => name.startsWith('likes.'));
  expect(new Set(told.map(({ reply }) => JSON.stringify(reply)))).toEqual(
    new Set(['{"count":4,"more":false}', '{"count":1,"more":false}']),
  );
  const traffic = JSON.stringify([requests, replies]) + (await page.content());
  const secrets = men.flatMap(({ id, profile }) => [id, profile.firstName, ...profile.photoKeys]);
  expect(secrets.filter((secret) => traffic.includes(secret))).toEqual([]);

  await test.step('with Deluxe, a pass becomes a like, and a like back makes a match', async () => {
    await button(page, 'Get a second chance').click();
    await page.getByRole('button', { name: /^Join Deluxe/ }).click();
    await button(page, 'Subscribe').click();
    await button(page, 'Like Raymond').click();
    await expect(page.getByText('You liked Raymond.')).toBeVisible();
    expect((await swipesBy(imani)).map(({ action }) => action).sort()).toEqual(['like', 'pass']);

    await page.getByRole('tab', { name: 'Likes You · 4' }).click();
    await button(page, 'Like Kwame').click();
    await expect(page.getByText('You and Kwame chose each other.')).toBeVisible();
    await button(page, 'Keep browsing').click();
    await expect(page.getByRole('tab', { name: 'Likes You · 3' })).toBeVisible();
  });
});
