import type { FileChooser, Page } from '@playwright/test';

/** Adds files to the photo grid of the application or the profile. */
export async function addPhotos(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  await page.getByRole('button', { name: 'Add a photo' }).first().click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from your photos' }).click();
  await (await choosing).setFiles(files);
}
