import { INTROS } from '@/domain/member/user';
import { DAY, HOUR } from '@/domain/time';

import { act, decide, idOf } from '../acting';
import { fillInApplication, submit } from '../apply';
import { MEMBERS, namesOf } from '../cast';

/** One joins each day, the last of them ten days ago. */
export async function admitMembers() {
  const names = namesOf(MEMBERS);
  const applicants = await Promise.all(
    names.map(async (name, index) => {
      const ago = (names.length - index + 10) * DAY;
      return { name, ago, form: await fillInApplication(name, ago) };
    }),
  );
  // In turn, because the emulator is slow to settle transactions that share a roster.
  for (const [index, { name, ago, form }] of applicants.entries()) {
    const reviewer = index % 3 ? 'Ruth' : 'Walter';
    const waited = (4 + (index % 20)) * HOUR;
    await submit(name, form, ago);
    await decide(reviewer, await idOf(name), { decision: 'accepted' }, ago - waited);
  }
  for (const intro of INTROS) {
    await Promise.all(names.map((name) => act(name, 'members.finishIntro', { intro })));
  }
}
