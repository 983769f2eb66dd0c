import type { Page } from '@playwright/test';
import { changeMember } from '@/functions/members/save';
import { button, topCard } from './support/deck';
import { expect, kmNorthOf, server, test } from './support/fixtures';

const chip = (page: Page, role: 'radio' | 'checkbox', name: string) =>
  page.getByRole(role, { name, exact: true });

test('an applicant follows the meter, and the reviewer sees what they added', async ({
  people,
  openAs,
}) => {
  const applicant = await people.createApplicant();
  const page = await openAs(applicant, { path: '/waitlist' });
  const meter = page.getByRole('progressbar', { name: 'Strengthen your application' });
  await expect(meter).toHaveAttribute('aria-valuenow', '50');

  await page.getByRole('button', { name: 'Say what you’re looking for' }).click();
  for (const name of ['Marriage', 'Want children', 'Muslim'])
    await chip(page, 'radio', name).click();
  await button(page, 'Clear “Faith”').click();
  await chip(page, 'checkbox', 'Caribbean').click();
  await page.getByRole('textbox', { name: 'In your own words' }).fill('  Trini ');
  await button(page, 'Add my height').click();
  await button(page, 'Use feet and miles').click();
  await page.getByRole('slider', { name: 'My height' }).press('ArrowRight');
  await expect(page.getByText('5 ft 8 in')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(meter).toHaveAttribute('aria-valuenow', '60');

  await page.getByRole('button', { name: 'Choose your interests' }).click();
  for (const name of ['Live jazz', 'Books', 'Hiking']) await chip(page, 'checkbox', name).click();
  await button(page, 'Save').click();
  await expect(meter).toHaveAttribute('aria-valuenow', '70');
  await page.getByRole('button', { name: 'Take a selfie check' }).click();
  await expect(page).toHaveURL(/\/selfie$/);

  const { applicationId } = (await applicant.read()).user;
  const desk = await openAs(await people.createStaff(), {
    path: `/console/applications?id=${applicationId}`,
  });
  for (const answer of ['Marriage', 'Want children', 'Caribbean · Trini', '173 cm', 'Live jazz']) {
    await expect(desk.getByText(answer, { exact: true })).toBeVisible();
  }
  await expect(desk.getByText('Muslim')).toBeHidden();
});

test('a new member takes the tour once, reads why a card came first, and filters the deck', async ({
  people,
  town,
  openAs,
}) => {
  const [viewer, suited] = [
    await people.createMember({ education: 'howard', seenIntros: [] }),
    await people.createMember({
      firstName: 'Nia',
      education: 'B.A., Howard University',
      home: kmNorthOf(town, 9),
    }),
  ];
  const near = await people.createMember({ firstName: 'Zora' });
  await viewer.call('intentions.save', { goal: 'marriage', interests: ['jazz'] });
  await suited.call('intentions.save', {
    goal: 'marriage',
    children: 'want',
    interests: ['books', 'jazz'],
  });
  await near.call('intentions.save', { goal: 'lifePartner', children: 'open' });
  await changeMember(server, suited.id, ({ user }) => ({
    user: { ...user, checkedPhotoKeys: suited.profile.photoKeys },
  }));

  const page = await openAs(viewer, { path: '/discover' });
  const tour = page.getByLabel('How Discover works');
  await expect(button(page, 'Meet the members')).toBeVisible();
  await expect(tour).toBeHidden();
  await button(page, 'Meet the members').click();
  for (const [name, next] of [
    ['One person at a time', 'Next'],
    ['See what you share', 'Next'],
    ['Say the first word', 'Start discovering'],
  ]) {
    await expect(tour.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });
    await button(page, next).click();
  }
  await expect(topCard(page)).toHaveText(/^Nia/);
  await expect(page.getByText('You both want marriage · Howard · Live jazz')).toBeVisible();
  await expect.poll(async () => (await viewer.read()).user.seenIntros).toEqual(['welcome', 'tour']);

  await page.getByRole('button', { name: /Nia.*profile/ }).click();
  await expect(page.getByText('Want children')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText(['Books', 'Live jazz']);
  await button(page, 'Back').click();

  await button(page, 'Filters').click();
  await chip(page, 'checkbox', 'A life partner').click();
  await chip(page, 'checkbox', 'Open to children').click();
  await button(page, 'Show members').click();
  await expect(topCard(page)).toHaveText(/^Zora/);
  await button(page, 'Filters').click();
  await page.getByRole('switch', { name: 'Verified only' }).click();
  await button(page, 'Show members').click();
  await expect(page.getByText(/with your other filters off/)).toBeVisible();
  await button(page, 'Widen filters').click();
  await expect(topCard(page)).toHaveText(/^Nia/);
});
