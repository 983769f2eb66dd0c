import { localServer } from '@/dev/hub/server';
import { DAY, HOUR } from '@/domain/time';
import { readMember } from '@/functions/members/save';

import { act, idOf } from '../acting';
import { MEMBERS, type MemberName } from '../cast';
import { uploadPortrait } from '../portraits';

async function replaceLastPhoto(name: MemberName, ago: number) {
  const { key, target } = await act(name, 'media.startUpload', { purpose: 'profile' });
  await uploadPortrait(target, `${MEMBERS[name].face}-c`);
  const member = await readMember(localServer, await idOf(name));
  await act(name, 'profile.edit', { photoKeys: member?.profile?.photoKeys.with(-1, key) }, ago);
}

/** Leaves a few changes waiting for the committee. */
export async function editProfiles() {
  await replaceLastPhoto('Terrence', DAY);
  await act('Terrence', 'profile.edit', { firstName: 'Terry' }, DAY);
  await replaceLastPhoto('Claudette', 7 * HOUR);
  await replaceLastPhoto('Imani', 2 * HOUR);
}
