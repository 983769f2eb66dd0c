import { randomUUID } from 'node:crypto';

import { DAY } from '@/domain/time';

import { act } from '../acting';
import type { MemberName, Name } from '../cast';

const invite = (member: MemberName, forName: Name, words: string) =>
  act(member, 'vouching.invite', { id: randomUUID(), forName, words }, 2 * DAY);

async function vouch(member: MemberName, applicant: Name, words: string) {
  const { code } = await invite(member, applicant, words);
  await act(applicant, 'vouching.redeem', { typed: code });
}

export async function vouchForFriends() {
  await vouch(
    'Malcolm',
    'Darius',
    'We have been friends for nine years. When my father was ill, Darius drove him to every appointment I could not make, and never mentioned it.',
  );
  await vouch(
    'Imani',
    'Folake',
    'Folake undersells herself on paper. She is the friend who remembers the hard anniversaries and turns up with dinner.',
  );
  await vouch(
    'Sage',
    'Remy',
    'We volunteer together. Remy listens better than anyone I know, and is ready for something real.',
  );
  // Left unused, so that it can be copied as Imani and entered as Simone.
  await invite(
    'Imani',
    'Simone',
    'My neighbor for four years. She is honest, funny and good to everyone on our street.',
  );
}
