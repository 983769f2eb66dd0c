import { localServer } from '@/dev/hub/server';
import { HOUR } from '@/domain/time';
import { readMember } from '@/functions/members/save';

import { act, idOf } from '../acting';
import { namesOf, PEOPLE } from '../cast';
import { uploadPortrait } from '../portraits';

type Sender = keyof typeof PEOPLE;

const VERIFIED: Sender[] = [
  'Imani',
  'Malcolm',
  'Julian',
  'Andre',
  'Kofi',
  'Elijah',
  'Camille',
  'Maya',
  'Selam',
  'Ari',
  'Monique',
  'Emeka',
  'Darius',
];
const HOURS_WAITING = { Isaiah: 21, Brielle: 9, Nia: 5 };

async function sendSelfie(name: Sender, ago: number) {
  await act(name, 'selfie.start', {}, ago);
  const { key, target } = await act(name, 'media.startUpload', { purpose: 'selfie' });
  await uploadPortrait(target, `${PEOPLE[name].face}-b`);
  await act(name, 'selfie.send', { key }, ago);
  return key;
}

export async function checkSelfies() {
  for (const [index, name] of VERIFIED.entries()) {
    const ago = (VERIFIED.length - index) * 17 * HOUR;
    const [userId, key] = [await idOf(name), await sendSelfie(name, ago)];
    const photoKeys = (await readMember(localServer, userId))?.profile?.photoKeys ?? [];
    await act('Walter', 'selfie.approve', { userId, key, photoKeys }, ago - 3 * HOUR);
  }
  for (const name of namesOf(HOURS_WAITING)) await sendSelfie(name, HOURS_WAITING[name] * HOUR);
}
