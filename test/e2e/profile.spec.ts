import { expect, portraitPath, test } from './support/fixtures';
import { addPhotos } from './support/photos';

test('a member’s new photo and name wait for the committee, and the rest does not', async ({
  people,
  openAs,
}) => {
  const [member, reviewer] = [
    await people.createMember({ face: 'woman-07' }),
    await people.createStaff(),
  ];
  const page = await openAs(member, { path: '/profile' });
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

  await press(/^Job title/);
  await page.getByRole('textbox').fill('Harbor pilot');
  await press('Back');
  await press('Keep editing');
  await press('Save');
  await expect(page.getByText(/^Harbor pilot · /)).toBeVisible();

  await press(/^First name/);
  await page.getByRole('textbox').fill('Queen');
  await press('Save');
  await expect(page.getByRole('button', { name: /^First name/ })).toHaveText(/Queen.*In review/);

  await press('Edit Photos');
  await addPhotos(page, portraitPath('woman-07-c'));
  await press('Photo 3');
  await press('Make it my main photo');
  await press('Save');
  await expect(page.getByRole('heading', { name: 'Profile', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1, In review' })).toBeVisible();
  await press('Preview');
  await expect(page.getByRole('img', { name: 'Imani, photo 1 of 2' })).toBeVisible();
  await press('Close');

  const desk = await openAs(reviewer, {
    path: `/console/changes?id=${member.id}`,
    viewport: { width: 1280, height: 800 },
  });
  const newName = desk.getByRole('group', { name: 'New name' });
  await expect(newName).toHaveText(/Imani.*Queen/);
  await newName.getByRole('button', { name: 'Refuse' }).click();
  await desk.getByRole('checkbox', { name: 'Not a first name' }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Refuse' }).click();
  await expect(desk.getByText('Queen')).toHaveCount(0);
  await desk.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByRole('button', { name: 'Photo 1, Main' })).toBeVisible();
  const reason = page.getByText('Please use the first name that you go by.');
  await expect(reason).toBeVisible();
  await press('Got it');
  await expect(reason).toBeHidden();
  await press('Preview');
  await expect(page.getByRole('img', { name: 'Imani, photo 1 of 3' })).toBeVisible();
});
