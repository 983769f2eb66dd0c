import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { drafts } from '@/functions/application/collections';
import { randomPhone } from '../support/people';
import { SAMPLE_FORM } from '../support/samples';
import { codeSentTo, expect, portraitPath, pushesTo, server, test } from './support/fixtures';
import { addPhotos } from './support/photos';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const expectHeading = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name })).toBeVisible();
const expectAlert = (page: Page, hasText: string) =>
  expect(page.getByRole('alert').filter({ hasText })).toBeVisible();

/** As a phone stores a portrait: large, lying on its side, and tagged with where it was taken. */
async function sidewaysPhoto() {
  const buffer = await sharp(portraitPath('woman-05-a'))
    .rotate(270)
    .resize(2400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 45/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}

test('a new phone number applies, through a reload, and reaches Status', async ({
  page,
  people,
}) => {
  const phone = randomPhone();
  const next = async (heading: string) => {
    await button(page, 'Continue').click();
    await expectHeading(page, heading);
  };

  await page.goto('/discover');
  await button(page, 'Continue with phone').click();
  await field(page, 'Phone number').fill('555');
  await button(page, 'Send code').click();
  await expectAlert(page, 'That doesn’t look like a phone number.');
  await field(page, 'Phone number').fill(`(404) ${phone.slice(5, 8)}.${phone.slice(8)}`);
  await button(page, 'Send code').click();
  await expectHeading(page, 'Enter your code');
  const code = await codeSentTo(phone);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expectAlert(page, 'You have 4 more tries.');
  await field(page, 'Code').fill(`${code} is your Akoma code.`);

  await expectHeading(page, 'What should we call you?');
  await button(page, 'Continue').click();
  await expectAlert(page, 'Enter your first name.');
  await field(page, 'First name').fill(' Adjoa ');
  await next('When were you born?');
  await field(page, 'Month').focus();
  await page.keyboard.type('2/292020');
  await button(page, 'Continue').click();
  await expectAlert(page, 'You must be 18 or older');
  await field(page, 'Year').fill('1996');
  await next('How do you identify?');
  await page.getByRole('radio', { name: 'Woman' }).click();
  await next('Who would you like to meet?');
  await page.getByRole('checkbox', { name: 'Men', exact: true }).click();
  await next('Where is home?');
  await button(page, 'Search for a city').click();
  await page.getByRole('searchbox').fill('SAO paulo');
  await page
    .getByRole('button', { name: /^São Paulo\s*Brazil/ })
    .first()
    .click();
  await next('What do you do?');
  await field(page, 'Job title').fill('Structural engineer');

  await page.goto('/');
  await expect(field(page, 'Job title')).toHaveValue('Structural engineer');
  await next('Where did you learn?');
  await field(page, 'Education').fill('Howard University');
  await next('Tell us about you');
  await page.goBack();
  await expect(field(page, 'Education')).toHaveValue('Howard University');
  await next('Tell us about you');
  await field(page, 'About').fill(SAMPLE_FORM.about);
  await next('Answer three prompts');
  for (const prompt of ['My ideal Sunday', 'I recharge by', 'I’m ready for']) {
    await button(page, 'Choose a prompt').first().click();
    await button(page, prompt).click();
    await field(page, prompt).fill('A long walk and a longer lunch.');
  }
  await next('Let us see you');
  const applicant = await people.createAccount(phone);
  await expect
    .poll(async () => (await drafts(server).doc(applicant.id).get()).data())
    .toMatchObject({ step: 9, job: 'Structural engineer' });

  await addPhotos(page, await sidewaysPhoto());
  await expect(button(page, 'Photo 1, Main')).toBeVisible();
  await addPhotos(page, portraitPath('woman-05-b'));
  await button(page, 'Photo 2').dragTo(button(page, 'Photo 1, Main'));
  await button(page, 'Preview').click();
  await expectHeading(page, 'Adjoa, ');
  await button(page, 'Close').click();
  await button(page, 'Submit').click();
  await expectHeading(page, 'You’re on the list, Adjoa');

  const { profile } = await applicant.read();
  expect(profile).toMatchObject({
    birthdate: '1996-02-29',
    city: 'São Paulo',
    interestedIn: ['man'],
  });
  const [, moved] = await applicant.call('media.urls', { keys: profile!.photoKeys });
  const stored = await sharp(await (await fetch(moved!.url)).arrayBuffer()).metadata();
  expect([stored.format, stored.width, stored.height, stored.exif]).toEqual([
    'jpeg',
    1200,
    1600,
    undefined,
  ]);
});

test('acceptance 1: an application with one photo is blocked, and says why', async ({
  people,
  openAs,
}) => {
  const person = await people.createAccount();
  await drafts(server)
    .doc(person.id)
    .set({ ...SAMPLE_FORM, education: '', step: 9 });
  const page = await openAs(person, { path: '/waitlist' });

  await addPhotos(page, portraitPath('woman-01-a'));
  await expect(button(page, 'Photo 1, Main')).toBeVisible();
  await button(page, 'Submit').click();
  await expectAlert(page, 'Add at least 2 photos');
  expect((await person.read()).user.status).toBe('draft');

  await page.route('**/media/**', (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.fallback(),
  );
  await addPhotos(page, portraitPath('woman-01-b'));
  const retry = page.getByRole('button', { name: 'Not uploaded' });
  await expect(retry).toBeVisible();
  await button(page, 'Submit').click();
  await expectAlert(page, 'A photo isn’t uploaded.');
  await page.unroute('**/media/**');
  await retry.click();
  await expect(button(page, 'Photo 2')).toBeVisible();

  await button(page, 'Submit').click();
  await expectHeading(page, 'Where did you learn?');
});

test('Apple signs in to a new draft, which finds its city by permission', async ({ openAs }) => {
  const page = await openAs(null, {
    path: '/console',
    permissions: ['geolocation'],
    geolocation: { latitude: 5.5712, longitude: -0.2043 },
  });
  await button(page, 'Sign in with Apple').click();
  await field(page, 'Another Apple ID').fill(`${randomUUID()}@example.com`);
  await button(page, 'Use this Apple ID').click();
  await expectHeading(page, 'What should we call you?');

  await page.goto('/application/city');
  await button(page, 'Use my location').click();
  await expect(page.getByText('Accra')).toBeVisible();
});

test('Status follows the committee live, from a note to the welcome', async ({
  people,
  openAs,
}) => {
  const applicant = await people.createApplicant();
  const page = await openAs(applicant, { path: '/matches' });
  await expectHeading(page, 'You’re on the list, Imani');

  await button(page, 'Edit my application').click();
  await page.getByRole('button', { name: 'Education' }).click();
  await field(page, 'Education').fill('Meharry Medical College');
  await button(page, 'Done').click();
  await button(page, 'Submit changes').click();
  await expectHeading(page, 'You’re on the list, Imani');
  expect((await applicant.read()).profile?.education).toBe('Meharry Medical College');

  await people.decide(applicant, 'changes_requested', 'What kind of doctor are you?');
  await expect(page.getByText('What kind of doctor are you?')).toBeVisible();
  await button(page, 'Edit and resubmit').click();
  await page.getByRole('button', { name: 'Job title' }).click();
  await field(page, 'Job title').fill('Pediatric surgeon');
  await button(page, 'Done').click();
  await button(page, 'Resubmit').click();
  await expectHeading(page, 'You’re on the list, Imani');
  expect((await applicant.read()).profile?.job).toBe('Pediatric surgeon');

  await people.decide(applicant, 'accepted');
  await expectHeading(page, 'Welcome to Akoma, Imani');
  await button(page, 'Meet the members').click();
  await button(page, 'Skip').click();
  await expectHeading(page, 'Discover');
  await expect.poll(async () => (await applicant.read()).user.seenIntros).toContain('welcome');
  await expect.poll(async () => (await pushesTo(applicant)).length).toBe(2);
});

test('Closed gives the reason, guards every link, and signs out', async ({ people, openAs }) => {
  const applicant = await people.createApplicant();
  await people.decide(applicant, 'rejected', 'Your profile promotes a business.');
  const page = await openAs(applicant, { path: '/application/name' });
  await expect(page.getByText('Your profile promotes a business.')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Sign out', 'Delete account']);
  await button(page, 'Sign out').click();
  await page.getByLabel('Sign out of Akoma?').getByRole('button', { name: 'Sign out' }).click();
  await expectHeading(page, 'Black love');
});
