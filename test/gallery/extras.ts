import { randomUUID } from 'node:crypto';

import { MEMBERS } from '@/dev/community/cast';
import { localServer } from '@/dev/hub/server';
import { CARDS_BETWEEN_ADS } from '@/domain/discover/deck';
import { sendAs } from '@/test/e2e/support/chat';
import { block, report, writeTo } from '@/test/support/safety';
import { SAMPLE_FORM } from '@/test/support/samples';
import { sendSelfie } from '@/test/support/trust';

import type { Extra } from './scene';

const LONG = {
  firstName: 'Oluwadamilarechukwuemekanwabuezeadebayos',
  job: 'Senior director of community partnerships and public health',
  education: 'North Carolina Agricultural and Technical State University',
};

const MALCOLM = {
  firstName: 'Malcolm',
  gender: 'man',
  face: MEMBERS.Malcolm.face,
  job: 'Architect',
} as const;

export const newcomer: Extra = (people) => people.createAccount();

/** Has filled in every step, and not yet submitted. */
export const drafter: Extra = async (people) => {
  const her = await people.createAccount();
  const photoKeys = [await people.upload(her), await people.upload(her)];
  await localServer.db.doc(`drafts/${her.id}`).set({ ...SAMPLE_FORM, photoKeys });
  return her;
};

export const applicant: Extra = (people) => people.createApplicant({ firstName: 'Adjoa' });

export const longApplicant: Extra = (people) => people.createApplicant(LONG);

export const loner: Extra = (people) => people.createMember();

export const vip: Extra = (people) => people.createMember({ tier: 'vip' });

export const createLapsedIncognitoMember: Extra = async (people) => {
  const member = await people.createMember({ tier: 'vip' });
  await member.call('incognito.set', { on: true });
  await people.grantPlan(member, 'vip', Date.now() - 1);
  return member;
};

export const createMemberWithRefusedSelfie: Extra = async (people) => {
  const member = await people.createMember();
  const { userId, key } = await sendSelfie(people, member);
  const reviewer = await people.createStaff();
  await reviewer.call('selfie.refuse', { userId, key, reason: 'We couldn’t see your face.' });
  return member;
};

export const justAccepted: Extra = async (people) => {
  const her = await people.createMember({ seenIntros: [] });
  await people.swipe(await people.createMember(MALCOLM), her, 'like');
  return her;
};

/** Has enough members nearby to reach an ad. */
export const browser: Extra = async (people) => {
  for (let count = 0; count <= CARDS_BETWEEN_ADS; count++) await people.createMember(MALCOLM);
  return people.createMember();
};

/** She, her match, her admirer, a request and the next card all have the longest name allowed. */
export const longMember: Extra = async (people) => {
  const her = await people.createMember({ ...LONG, tier: 'vip' });
  const another = () => people.createMember({ ...LONG, gender: 'man' });
  const match = await another();
  await sendAs(match, await people.match(her, match), `My friends call me ${LONG.firstName}.`);
  await people.swipe(await another(), her, 'like');
  await writeTo(await another(), her);
  return her;
};

/** Has blocked a match and declined a request. */
export const wary: Extra = async (people) => {
  const her = await people.createMember();
  const match = await people.createMember({ firstName: 'Rex', gender: 'man' });
  const writer = await people.createMember({ firstName: 'Cyrus', gender: 'man' });
  await sendAs(match, await people.match(her, match), 'Good evening');
  await block(her, match);
  await writeTo(writer, her);
  await her.call('requests.decline', { fromId: writer.id });
  return her;
};

export const warned: Extra = async (people) => {
  const [her, moderator] = [await people.createMember(), await people.createStaff('moderator')];
  await moderator.call('reports.decide', {
    id: randomUUID(),
    memberId: her.id,
    reportIds: [await report(await people.createMember(MALCOLM), her)],
    outcome: 'warn',
    note: 'When someone says no, or doesn’t answer, please let that be the answer.',
  });
  return her;
};

export const removed: Extra = async (people) => {
  const [her, moderator] = [await people.createMember(), await people.createStaff('moderator')];
  const note =
    'You used Akoma to sell something. It is only for people looking for a relationship.';
  await moderator.call('moderation.remove', { userId: her.id, note });
  return her;
};
