import { randomUUID } from 'node:crypto';
import type { peopleOn, Person } from './people';

type Uploader = Pick<ReturnType<typeof peopleOn>, 'upload'>;

/** Resolves to the input that approves it. */
export async function sendSelfie({ upload }: Uploader, person: Person) {
  await person.call('selfie.start', {});
  const key = await upload(person, 'selfie');
  await person.call('selfie.send', { key });
  return { userId: person.id, key, photoKeys: (await person.read()).profile!.photoKeys };
}

export const KIND_WORDS = 'A kind and steady friend of ten years.';

export const invite = (member: Person, words = KIND_WORDS, id: string = randomUUID()) =>
  member.call('vouching.invite', { id, forName: 'Simone', words });

export async function vouch(member: Person, applicant: Person, words?: string) {
  await applicant.call('vouching.redeem', { typed: (await invite(member, words)).code });
}
