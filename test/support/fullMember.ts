import { randomUUID } from 'node:crypto';
import { afterOrder } from '@/dev/billing/ledger';
import { provider as billing } from '@/dev/billing/server';
import { sign } from '@/dev/billing/signing';
import type { ExportRecord } from '@/domain/account/export';
import { chunks } from '@/domain/lists';
import { pairId, strangers } from '@/domain/pair/pair';
import { swipeOf } from '@/domain/pair/records';
import { reducePair } from '@/domain/pair/reducer';
import { SECOND } from '@/domain/time';
import { messages } from '@/functions/chat/matches';
import type { InputOf } from '@/functions/features';
import { runDueJobs } from '@/functions/jobs/runner';
import { pairs, swipeRef } from '@/functions/pairs/collections';
import { changeRole } from '@/functions/staff/roles';
import { seededRandom } from './crowd';
import { replyTo, startThread } from './lounge';
import { peopleOn, type Person } from './people';
import { block, report, writeTo } from './safety';
import { HOUSTON, SAMPLE_FORM } from './samples';
import { createTestServer } from './server';
import { sendSelfie, vouch } from './trust';

/** Her name, and a part of everything that she writes. */
export const HERS = 'Oyelaran';
/** A part of everything that others write. */
export const THEIRS = 'marigold';

export type FullMember = Awaited<ReturnType<typeof createFullMember>>;

/** A member who has used every feature, on a server of her own. A new feature adds its use here. */
export async function createFullMember() {
  const server = createTestServer({ billing });
  const people = peopleOn(server);
  const named = (firstName: string, tier?: 'vip') => people.createMember({ firstName, tier });
  const tick = () => (server.clock.now += SECOND);

  // Joining: sent back once, then accepted.
  const her = await people.createApplicant({
    firstName: HERS,
    about: `${SAMPLE_FORM.about} ${HERS}`,
    prompts: SAMPLE_FORM.prompts.map(({ q }) => ({ q, a: `${HERS} answers` })),
  });
  await server.auth.createUser({ uid: her.id });
  await her.call('intentions.save', { goal: 'marriage', rootsWords: `${HERS} descends` });
  await people.decide(her, 'changes_requested', 'Tell us more.');
  tick();
  await her.call('application.submit', { profile: her.profile, acceptsTerms: true });
  await server.db.doc(`drafts/${her.id}`).set({ job: `${HERS} drafts` });
  await her.call('vouching.redeem', { typed: '2222-2222' }).catch(() => 'mistyped');
  await vouch(await named('Ifeoma'), her, `${THEIRS} is what I call her`);
  await people.decide(her, 'accepted');

  // Her plan, profile and settings.
  const order = { productId: 'vip_1m', accountToken: her.id, starts: 'now' } as const;
  await her.call('billing.claim', {
    receipt: await sign('receipt', afterOrder(null, order, tick())),
  });
  await her.call('notifications.register', { token: `${HERS}-phone` });
  await server.db.doc(`preferences/${her.id}`).set({ hiddenWords: [`${HERS} hides`] });
  const photos = {
    inReview: await people.upload(her),
    sent: await people.upload(her, 'chat'),
    unsent: await people.upload(her, 'chat'),
    selfie: (await sendSelfie(people, her)).key,
  };
  await her.call('profile.edit', { photoKeys: [...her.profile.photoKeys, photos.inReview] });
  await her.call('discover.visit', { cityId: HOUSTON.cityId });

  // Discover, direct messages and chat.
  const others = {
    match: await named('Thandiwe', 'vip'),
    admirer: await named('Makena'),
    decliner: await named('Folasade'),
    pest: await named('Chiamaka'),
    blocker: await named('Nkechi'),
  };
  const { match, admirer, decliner, pest, blocker } = others;
  const rewound = randomUUID();
  await people.swipe(her, admirer, 'pass', rewound);
  await her.call('discover.rewind', { id: rewound });
  await people.swipe(admirer, her, 'like');
  await writeTo(admirer, her, { text: THEIRS, prompt: 'kindness' });
  await writeTo(her, decliner, { text: `${HERS} asks` });
  await decliner.call('requests.decline', { fromId: her.id });

  const say = (from: Person, matchId: string, text: string, key?: string) =>
    from.call('chat.send', {
      id: randomUUID(),
      matchId,
      text,
      photo: key ? { key, aspect: 1 } : undefined,
    });
  tick();
  const matchId = await people.match(her, match);
  await say(her, matchId, `${HERS} says`, photos.sent);
  await say(match, matchId, THEIRS, await people.upload(match, 'chat'));
  await server.db.doc(`channels/${matchId}/typing/${her.id}`).set({ until: server.now() });

  // Safety, from both sides.
  await report(her, pest, { text: `${HERS} reports` });
  await block(her, pest);
  tick();
  await say(her, await people.match(her, blocker), `${HERS} regrets`);
  await report(blocker, her, { text: THEIRS });
  await block(blocker, her);

  // The Lounge, named and nameless.
  const [hers, theirs] = [
    await startThread(her, `${HERS} posts`),
    await startThread(match, THEIRS),
  ];
  await replyTo(match, hers, THEIRS);
  await her.call('lounge.appreciate', { postId: theirs, on: true });
  await her.call('incognito.set', { on: true });
  await replyTo(her, theirs, `${HERS} whispers`);
  await her.call('lounge.mute', { postId: theirs });

  // Hiding and pause.
  await her.call('hiding.add', { phones: [admirer.phone, '+17135550188'] });
  await her.call('pause.setOnLapse', { on: true });
  await her.call('pause.set', { on: true });

  // The committee's work.
  await changeRole(server, her.id, { role: 'reviewer' });
  const applicant = await people.createApplicant({ firstName: 'Adaeze' });
  const applicationId = (await applicant.read()).user.applicationId!;
  await vouch(her, applicant, `${HERS} vouches for her friend`);
  await her.call('review.open', { applicationId });
  await her.call('review.decide', { applicationId, version: 1, decision: 'accepted', note: '' });
  const adPhoto = await people.upload(her, 'ad');
  const words = { sponsor: 'Auburn Books', headline: 'Read', body: 'Books', url: 'example.com' };
  const dates = { startsOn: '2027-01-01', endsOn: '2027-12-31' };
  await her.call('ads.save', { id: randomUUID(), ...words, ...dates, photoKey: adPhoto });

  await runDueJobs(server);
  return { server, people, her, others, matchId, photos: { ...photos, ad: adPhoto } };
}

/** Gives her `count` more swipes, and as many more messages to her match. */
export async function addHistory({ server, her, matchId }: FullMember, count: number) {
  const random = seededRandom(6);
  for (const some of chunks([...Array(count).keys()], 500)) {
    const batch = server.db.batch();
    for (const index of some) {
      const [id, otherId, now] = [random.id(), random.id(), server.now()];
      const pair = reducePair(strangers(her.id, otherId), { type: 'pass', id }, now);
      batch.set(pairs(server).doc(pairId(her.id, otherId)), {
        ...pair,
        userIds: [her.id, otherId],
      });
      batch.set(swipeRef(server, her.id, id), swipeOf(pair, 'pass')!);
      const message = { id, seq: index + 100, fromId: her.id, text: `${HERS} ${index}` };
      const rest = { photoKey: null, quote: null, sentAt: now, readAt: null };
      batch.set(messages(server, matchId).doc(id), { ...message, ...rest });
    }
    await batch.commit();
  }
}

/** Reads a whole export as the app does. */
export async function readExport(person: Person) {
  const files: Record<string, ExportRecord[]> = {};
  const photoKeys: string[] = [];
  let [from, calls]: [InputOf<'account.export'>['from'], number] = [null, 0];
  do {
    const { pages, photos, next } = await person.call('account.export', { from });
    for (const { file, items } of pages) files[file] = [...(files[file] ?? []), ...items];
    photoKeys.push(...photos.map(({ key }) => key));
    [from, calls] = [next, calls + 1];
  } while (from);
  return { files, photoKeys, calls };
}
