import { inventMember, seededRandom, storeCrowd } from './crowd';
import { peopleOn } from './people';
import { createTestServer } from './server';

/** A server of its own with free members who could all meet each other. */
export async function community(size: number) {
  const server = createTestServer();
  const people = peopleOn(server);
  const random = seededRandom(size);
  const crowd = Array.from({ length: size }, () =>
    inventMember(random, { gender: 'woman', interestedIn: ['woman'] }),
  );
  await storeCrowd(server, crowd);
  const members = crowd.map(({ user }) => ({ id: user.id, call: people.callAs(user.id) }));
  const stored = async (name: string) =>
    (await server.db.collection(name).get()).docs.map((doc) => doc.data());
  return { server, members, stored, ...people };
}
