import { localServer } from '@/dev/hub/server';
import { readMember } from '@/functions/members/save';

import { act, idOf } from '../acting';
import { PEOPLE } from '../cast';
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
const WAITING: Sender[] = ['Isaiah', 'Brielle', 'Nia'];

async function sendSelfie(name: Sender) {
  await act(name, 'selfie.start', {});
  const { key, target } = await act(name, 'media.startUpload', { purpose: 'selfie' });
  await uploadPortrait(target, `${PEOPLE[name].face}-b`);
  await act(name, 'selfie.send', { key });
  return key;
}

export async function checkSelfies() {
  for (const name of VERIFIED) {
    const [userId, key] = [await idOf(name), await sendSelfie(name)];
    const photoKeys = (await readMember(localServer, userId))?.profile?.photoKeys ?? [];
    await act('Walter', 'selfie.approve', { userId, key, photoKeys });
  }
  for (const name of WAITING) await sendSelfie(name);
}
