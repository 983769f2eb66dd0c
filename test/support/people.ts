import { randomInt, randomUUID } from 'node:crypto';
import type { PaidTier } from '@/domain/billing/entitlement';
import { isRefusal } from '@/domain/errors';
import type { Role } from '@/domain/member/user';
import type { SwipeAction } from '@/domain/pair/pair';
import type { PhotoPurpose, UploadTarget } from '@/domain/photos';
import type { ProfileForm } from '@/domain/profile/schema';
import type { Verdict } from '@/domain/review/application';
import { DAY } from '@/domain/time';
import { applications } from '@/functions/application/collections';
import type { Server } from '@/functions/core/server';
import type { InputOf, OperationName, ReplyOf } from '@/functions/features';
import { changeMember, readMember } from '@/functions/members/save';
import { dispatch } from '@/functions/router';
import { accountFor } from '@/functions/signIn/accounts';
import { setRole } from '@/functions/staff/roles';
import { SAMPLE_FORM } from './samples';

export const randomPhone = () =>
  `+1404${randomInt(2, 10)}${String(randomInt(1e6)).padStart(6, '0')}`;

type Details = Partial<ProfileForm> & { phone?: string; timeZone?: string };
export type Person = Awaited<ReturnType<ReturnType<typeof peopleOn>['createAccount']>>;

/**
 * Makes people through the server's own operations. `sendBytes` puts a picture at an upload
 * target, for a media store that wants real files.
 */
export function peopleOn(
  server: Server,
  sendBytes: (target: UploadTarget) => Promise<unknown> = async () => {},
) {
  /** Calls as that account, and retries when the server is busy, as the app does. */
  const callAs = (id: string | null) =>
    async function call<Name extends OperationName>(
      name: Name,
      input: InputOf<Name>,
    ): Promise<ReplyOf<Name>> {
      for (;;) {
        try {
          return await dispatch(server, id, name, input);
        } catch (error) {
          if (!isRefusal(error, 'busy')) throw error;
        }
      }
    };

  async function createAccount(phone = randomPhone()) {
    const id = await accountFor(server, { phone });
    return { id, phone, call: callAs(id), read: async () => (await readMember(server, id))! };
  }

  async function createStaff(role: Role = 'reviewer', name = 'Ruth') {
    const person = await createAccount();
    await setRole(server, { phone: person.phone, role, name });
    return person;
  }

  async function upload(person: Person, purpose: PhotoPurpose = 'profile') {
    const { key, target } = await person.call('media.startUpload', { purpose });
    await sendBytes(target);
    return key;
  }

  /** Waitlisted. By default a woman in Atlanta who is open to everyone. */
  async function createApplicant({
    phone,
    timeZone = 'America/New_York',
    ...details
  }: Details = {}) {
    const person = await createAccount(phone);
    await person.call('members.setTimeZone', { timeZone });
    const profile = {
      ...SAMPLE_FORM,
      photoKeys: [await upload(person), await upload(person)],
      ...details,
    };
    await person.call('application.submit', { profile, acceptsTerms: true });
    return { ...person, profile, firstName: profile.firstName };
  }

  let committee: Promise<Person> | undefined;

  async function decide(applicant: Person, decision: Verdict, note = '') {
    const applicationId = (await applicant.read()).user.applicationId!;
    const { version } = (await applications(server).doc(applicationId).get()).data()!;
    const reviewer = await (committee ??= createStaff());
    await reviewer.call('review.decide', { applicationId, version, decision, note });
  }

  async function grantPlan({ id }: Person, tier: PaidTier, expiresAt = server.now() + 30 * DAY) {
    const entitlement = { userId: id, tier, expiresAt, willRenew: true, productId: `${tier}_1m` };
    await changeMember(server, id, () => ({ entitlement }));
  }

  async function createMember({ tier, ...details }: Details & { tier?: PaidTier } = {}) {
    const member = await createApplicant(details);
    await decide(member, 'accepted');
    if (tier) await grantPlan(member, tier);
    return member;
  }

  const swipe = (
    from: Person,
    to: { id: string },
    action: SwipeAction,
    id: string = randomUUID(),
  ) => from.call('discover.swipe', { id, toId: to.id, action });

  /** Resolves to the match's id, which is also its channel's. */
  async function match(a: Person, b: Person) {
    await swipe(a, b, 'like');
    return (await swipe(b, a, 'like')).matchId!;
  }

  return {
    callAs,
    createAccount,
    createStaff,
    createApplicant,
    createMember,
    upload,
    decide,
    grantPlan,
    swipe,
    match,
  };
}
