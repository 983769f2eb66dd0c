import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { Refusal } from '@/domain/errors';
import { pairId } from '@/domain/pair/pair';
import { runDueJobs } from '@/functions/jobs/runner';
import { seededRandom } from '../support/crowd';
import { OPERATIONS, validInputs } from '../support/inputs';
import { replyTo, startThread } from '../support/lounge';
import { ATLANTA } from '../support/samples';
import { dumpDatabase } from '../support/server';
import { sendSelfie, vouch } from '../support/trust';
import { createWorld, isAllowed } from './world';

const SEED = Number(process.env.AKOMA_SEED ?? 5);
const TOKEN = 'viewer';
const VOUCHED_WORDS = 'For the committee’s eyes only';

const block = (hidden, viewer) => hidden.call('safety.block', { memberId: viewer.id });

/** How each viewer comes to be shut out. */
const VIEWERS = {
  async 'a stranger'({ createMember, swipe }, hidden) {
    const viewer = await createMember({ tier: 'vip' });
    const id = randomUUID();
    await hidden.call('incognito.set', { on: true });
    await swipe(hidden, viewer, 'like', id);
    await hidden.call('discover.rewind', { id });
    return viewer;
  },
  async 'someone who passed on her earlier'({ createMember, swipe }, hidden) {
    const viewer = await createMember({ tier: 'deluxe' });
    await swipe(viewer, hidden, 'pass');
    await hidden.call('incognito.set', { on: true });
    return viewer;
  },
  async 'a blocked member'({ createMember, swipe }, hidden) {
    const viewer = await createMember({ tier: 'vip' });
    await swipe(hidden, viewer, 'like');
    await block(hidden, viewer);
    return viewer;
  },
  async 'someone she liked before she paused'({ createMember, swipe }, hidden) {
    const viewer = await createMember({ tier: 'vip' });
    await swipe(hidden, viewer, 'like');
    await hidden.call('pause.set', { on: true });
    return viewer;
  },
  async 'someone she knows'({ createMember, swipe }, hidden) {
    const phone = '+17135550188';
    await hidden.call('hiding.add', { phones: [phone] });
    const viewer = await createMember({ tier: 'vip', phone });
    await swipe(hidden, viewer, 'like');
    await hidden.call('requests.send', { id: randomUUID(), toId: viewer.id, text: 'Hello' });
    return viewer;
  },
  async 'an applicant'({ createApplicant }, hidden) {
    const viewer = await createApplicant();
    await vouch(hidden, viewer, VOUCHED_WORDS);
    return viewer;
  },
};

/** A member who has used the app, a friend of hers whom members may see, and someone who must not find her. */
async function createScene(role) {
  const world = await createWorld();
  onTestFinished(world.cleanup);
  const vip = (firstName, birthdate, lat, lng) =>
    world.createMember({ tier: 'vip', firstName, birthdate, home: { ...ATLANTA, lat, lng } });
  const hidden = await vip('Oyelaran', '1988-02-11', 33.81, -84.29);
  const friend = await vip('Thandiwe', '1991-09-23', 33.68, -84.47);
  await hidden.call('intentions.save', { goal: 'marriage', rootsWords: 'Gullah' });

  const matchId = await world.match(hidden, friend);
  const key = await world.upload(hidden, 'chat');
  await hidden.call('chat.send', { id: randomUUID(), matchId, photo: { key, aspect: 1 } });
  const threads = [await startThread(hidden, 'Signed'), await startThread(friend, 'Open')];
  await replyTo(hidden, threads[1], 'Signed too');
  await hidden.call('incognito.set', { on: true });
  threads.push(await startThread(hidden, 'Nameless'));
  await hidden.call('incognito.set', { on: false });

  const viewer = await VIEWERS[role](world, hidden);
  await viewer.call('notifications.register', { token: TOKEN });
  await attempt(viewer, 'lounge.follow', { postId: threads[1], on: true });
  await runDueJobs(world.server);

  const keys = [...hidden.profile.photoKeys, key];
  const selfie = (await sendSelfie(world, friend)).key;
  const privateFacts = await Promise.all(
    [hidden, friend].map(async ({ phone, read }) => {
      const { birthdate, homeLat, homeLng } = (await read()).profile;
      return [phone, birthdate, `:${homeLat},`, `:${homeLat}}`, `${homeLng}`];
    }),
  );
  return {
    ...world,
    viewer,
    hiddenId: hidden.id,
    secrets: [
      hidden.id,
      hidden.firstName,
      'Gullah',
      ...keys,
      selfie,
      VOUCHED_WORDS,
      ...privateFacts.flat(),
    ],
    targets: [hidden.id, keys[0], key, selfie, ...threads, matchId, pairId(hidden.id, viewer.id)],
    friendId: friend.id,
  };
}

const attempt = (viewer, name, input) =>
  viewer.call(name, input).then(
    (reply) => ({ reply }),
    (error) =>
      error instanceof Refusal ? { ...error, message: error.message } : Promise.reject(error),
  );

/** Inputs that point at each target in turn, or a few of any kind if the operation takes no target. */
function inputsFor(name, operation, targets, random) {
  // A field called `id` names the caller's own new record, which would only echo what they sent.
  const fields = { id: [random.id()], filters: [DEFAULT_FILTERS] };
  const aimed = targets.flatMap((target) =>
    validInputs(name, random, { ids: [target], fields }, 4)
      .filter((input) => JSON.stringify(input).includes(target))
      .slice(0, 2),
  );
  const bare = operation.input.safeParse({}).success ? [{}] : [];
  return [
    ...bare,
    ...(aimed.length > 0 ? aimed : validInputs(name, random, { ids: fields.id, fields }, 4)),
  ];
}

async function readableDocuments({ server, clientOf, viewer }) {
  const client = clientOf(viewer);
  const stored = Object.entries(await dumpDatabase(server));
  const allowed = await Promise.all(stored.map(([path]) => isAllowed(client.doc(path).get())));
  // The one collection whose rule for a list differs from its rule for a document.
  const listed = await client
    .collection('matches')
    .where('userIds', 'array-contains', viewer.id)
    .where('active', '==', true)
    .get()
    .then(
      ({ docs }) => docs.map((doc) => [doc.ref.path, doc.data()]),
      () => [],
    );
  return [...stored.filter((_, index) => allowed[index]), ...listed];
}

test.each(Object.keys(VIEWERS))(
  'no operation, document or push tells %s of a hidden member, or anyone’s phone, birthdate or coordinates',
  async (role) => {
    const random = seededRandom(SEED);
    const scene = await createScene(role);
    const leaks = [];
    const heard = [];
    function hear(source, answer) {
      const text = JSON.stringify(answer);
      heard.push(text);
      for (const secret of scene.secrets) if (text.includes(secret)) leaks.push({ source, secret });
    }
    async function readEverything() {
      for (const document of await readableDocuments(scene)) hear(document[0], document);
      hear(
        'pushes',
        scene.server.pushes.filter(({ token }) => token === TOKEN),
      );
    }

    async function callEach(operations, targets) {
      for (const [name, operation] of operations) {
        // A caller who is turned away before the input is read gets that answer to every input.
        const atTheDoor = await attempt(scene.viewer, name, null);
        hear(name, atTheDoor);
        if (atTheDoor.code !== 'invalidInput') continue;
        for (const input of inputsFor(name, operation, targets, random)) {
          const answer = await attempt(scene.viewer, name, input);
          hear(name, answer);
          const ofNobody = JSON.stringify(input).replaceAll(scene.hiddenId, random.id());
          if (ofNobody === JSON.stringify(input)) continue;
          const { code } = await attempt(scene.viewer, name, JSON.parse(ofNobody));
          if (code !== answer.code) leaks.push({ source: name, secret: 'that she exists' });
        }
      }
    }

    const repeatable = OPERATIONS.filter(([name]) => name !== 'account.delete');
    const final = OPERATIONS.filter((entry) => !repeatable.includes(entry));
    await readEverything();
    await callEach(repeatable, scene.targets);
    // The second round also reads whatever the first one left behind.
    await callEach(repeatable, [scene.friendId]);
    await runDueJobs(scene.server);
    await readEverything();
    await callEach(final, scene.targets);

    expect(leaks).toEqual([]);
    expect(heard.join()).toContain(scene.viewer.phone);
    expect(heard.join().includes('Thandiwe')).toBe(role !== 'an applicant');
  },
);
