import { expect, test } from 'vitest';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { NO_INTENTIONS } from '@/domain/intentions/intentions';
import { INTERESTS } from '@/domain/intentions/interests';
import { peopleOn } from '../support/people';
import { ATLANTA } from '../support/samples';
import { createTestServer } from '../support/server';

test('an applicant’s answers reach the reviewer, keep their place, and outlast a resubmission', async () => {
  const server = createTestServer();
  const { createApplicant, createStaff, decide } = peopleOn(server);
  const [first, reviewer] = [await createApplicant(), await createStaff()];
  server.clock.now += 1000;
  const second = await createApplicant();
  server.clock.now += 1000;

  await first.call('intentions.save', {
    goal: 'marriage',
    faith: 'muslim',
    rootsWords: ' Gullah \n Geechee ',
  });
  await first.call('intentions.save', { faith: null, interests: ['jazz', 'jazz'] });
  await first.call('intentions.save', { faith: null, interests: ['jazz'] });
  const intentions = {
    ...NO_INTENTIONS,
    goal: 'marriage',
    rootsWords: 'Gullah Geechee',
    interests: ['jazz'],
  };
  expect((await reviewer.call('review.queue', { after: null })).items).toMatchObject([
    { userId: first.id, version: 3, content: { intentions } },
    { userId: second.id, version: 1, content: { intentions: NO_INTENTIONS } },
  ]);

  await decide(first, 'changes_requested', 'Tell us more.');
  await first.call('intentions.save', { heightCm: 170 });
  expect((await first.read()).user.status).toBe('changes_requested');
  await first.call('application.submit', { profile: first.profile, acceptsTerms: true });
  expect((await first.read()).profile?.intentions).toEqual({ ...intentions, heightCm: 170 });
});

test('a ninth interest is refused, and so is anyone with no open profile', async () => {
  const { createAccount, createApplicant, decide } = peopleOn(createTestServer());
  const applicant = await createApplicant();
  await expect(
    applicant.call('intentions.save', { interests: INTERESTS.slice(0, 9) }),
  ).rejects.toThrow('You can choose 8 interests.');
  await decide(applicant, 'rejected', 'Not this time.');
  for (const person of [applicant, await createAccount()]) {
    await expect(person.call('intentions.save', { goal: 'marriage' })).rejects.toMatchObject({
      code: 'forbidden',
    });
  }
});

test('the deck is ranked by what is shared and by distance, and never by roots or height', async () => {
  const { createMember } = peopleOn(createTestServer());
  async function member(firstName, degreesNorth, education, answers) {
    const home = { ...ATLANTA, lat: ATLANTA.lat + degreesNorth };
    const person = await createMember({ firstName, education, home });
    await person.call('intentions.save', answers);
    return person;
  }
  const unscored = { roots: ['caribbean'], rootsWords: 'Trini', heightCm: 170, faith: 'other' };
  const viewer = await member('Imani', 0, 'howard', {
    ...unscored,
    goal: 'marriage',
    interests: ['jazz', 'golf'],
  });
  await member('Alike', 0.04, 'Fisk', unscored);
  await member('Near', 0.03, 'Fisk', {});
  await member('Suited', 0.2, 'B.A., Howard University', {
    goal: 'marriage',
    interests: ['books', 'jazz'],
  });

  const { cards } = await viewer.call('discover.page', { filters: DEFAULT_FILTERS });
  expect(cards.map(({ firstName }) => firstName)).toEqual(['Suited', 'Near', 'Alike']);
  expect(cards[0].shared).toEqual({
    goal: 'marriage',
    children: null,
    faith: null,
    schools: ['Howard'],
    interests: ['jazz'],
  });
});
