import { randomUUID } from 'node:crypto';

import { utcDate } from '@/domain/profile/age';
import { DAY } from '@/domain/time';

import { act } from '../acting';
import { uploadPicture } from '../portraits';

/** `days` are the first and last that a card shows, counted from today. */
const SPONSORS = [
  {
    sponsor: 'Kinfolk Coffee Roasters',
    picture: 'coffee',
    headline: 'The second cup is on us',
    body: 'Bring your first date to any of our three cafés, and stay as long as the talk is good.',
    days: [-40, -5],
  },
  {
    sponsor: 'Harmattan Travel',
    picture: 'coast',
    headline: 'Ten days on Ghana’s coast',
    body: 'Small groups, local guides and no early buses. Come alone or bring someone new.',
    days: [14, 74],
  },
  {
    sponsor: 'Marigold Books',
    picture: 'books',
    headline: 'Meet between the shelves',
    body: 'Readings every Thursday at seven, with wine, good chairs and something to talk about after.',
    days: [-12, 180],
  },
  {
    sponsor: 'The Indigo Room',
    picture: 'record',
    headline: 'Live jazz, and a table for two',
    body: 'A trio, a late kitchen and a room quiet enough to hear each other. Fridays and Saturdays.',
    days: [-3, 365],
  },
] as const;

const dateIn = (days: number) => utcDate(Date.now() + days * DAY);

export async function enterSponsors() {
  for (const [index, { picture, days, ...words }] of SPONSORS.entries()) {
    const { key, target } = await act('Ruth', 'media.startUpload', { purpose: 'ad' });
    await uploadPicture(target, `dev/community/sponsors/${picture}.svg`);
    const card = {
      ...words,
      id: randomUUID(),
      url: `https://example.com/${picture}`,
      photoKey: key,
      startsOn: dateIn(days[0]),
      endsOn: dateIn(days[1]),
    };
    await act('Ruth', 'ads.save', card, (42 - 13 * index) * DAY);
  }
}
