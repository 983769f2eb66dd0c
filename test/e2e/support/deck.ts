import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import { uploadPortrait } from '@/dev/community/portraits';
import { localServer } from '@/dev/hub/server';
import { settings } from '@/dev/hub/settings';
import type { Place } from '@/domain/geo';
import { PHOTO_LIMITS } from '@/domain/photos';
import { HOUR } from '@/domain/time';
import { readQuery } from '@/functions/core/firestore';
import { swipes } from '@/functions/pairs/collections';
import { inventMember, seededRandom, storeCrowd } from '@/test/support/crowd';
import type { Account } from './device';

export const { apiUrl } = settings;

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** The name and age on the top card. */
export const topCard = (page: Page) => page.getByRole('heading', { level: 2, name: /, \d+$/ });

/** Drags the top card sideways through each of these offsets, and lets go at the last. */
export async function drag(page: Page, ...offsets: number[]) {
  const [x, y] = [195, 300];
  await page.mouse.move(x, y);
  await page.mouse.down();
  for (const offset of offsets) await page.mouse.move(x + offset, y, { steps: 12 });
  await page.mouse.up();
}

export const swipesBy = ({ id }: Account) =>
  readQuery(swipes(localServer).where('fromId', '==', id));

/** Fills a town that has no men yet with men who can be swiped, far quicker than by applying. */
export async function fillTown(town: Place, size: number) {
  const random = seededRandom(randomInt(2 ** 31));
  const limits = { maxBytes: PHOTO_LIMITS.storedBytes, expiresAt: Date.now() + HOUR };
  const crowd = await Promise.all(
    Array.from({ length: size }, async (_, index) => {
      const key = random.id();
      const target = await localServer.providers.media!.signUpload(key, limits);
      await uploadPortrait(target, `man-1${index % 10}-a`);
      return inventMember(random, {
        around: town,
        spread: 0.05,
        firstName: `Kofi ${index + 1}`,
        gender: 'man',
        interestedIn: ['woman'],
        photoKeys: [key],
      });
    }),
  );
  await storeCrowd(localServer, crowd);
  return crowd.map(({ user }) => user);
}
