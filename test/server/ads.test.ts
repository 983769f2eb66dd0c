import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runDueJobs } from '@/functions/jobs/runner';
import { peopleOn } from '../support/people';
import { createTestServer } from '../support/server';

const server = createTestServer();
const people = peopleOn(server);
const ruth = await people.createStaff();

const save = (fields: object) =>
  ruth.call('ads.save', {
    id: randomUUID(),
    sponsor: 'Marigold Books',
    headline: 'Meet between the shelves',
    body: 'Readings every Thursday.',
    url: ' example.com/books ',
    photoKey: null,
    startsOn: '2030-01-01',
    endsOn: '2030-01-31',
    ...fields,
  });

test('a card shows from its first day through its last, where the member is', async () => {
  await save({ sponsor: 'Ends today', startsOn: '3/1/27', endsOn: 'March 3, 2027' });
  await save({ sponsor: 'Starts tomorrow', startsOn: 'mar 4th 2027', endsOn: '9 March 2027' });
  const seenIn = async (timeZone: string) =>
    (await people.createMember({ timeZone })).call('ads.current', {});

  expect(await seenIn('America/New_York')).toMatchObject([
    { sponsor: 'Ends today', url: 'https://example.com/books' },
  ]);
  expect(await seenIn('Asia/Tokyo')).toMatchObject([{ sponsor: 'Starts tomorrow' }]);
});

test.each([
  [{ endsOn: 'February 30, 2030' }, 'Enter a real date'],
  [{ endsOn: '2029-12-31' }, 'The last day can’t come before the first.'],
  [{ url: 'http://example.com' }, 'Enter a secure link'],
  [{ photoKey: '00000000-0000-4000-8000-000000000000' }, 'A photo didn’t finish uploading.'],
])('a card with %o is refused', (fields, reason) => expect(save(fields)).rejects.toThrow(reason));

test('a picture is erased when it is replaced, or its card is deleted', async () => {
  const [id, first, second] = [
    randomUUID(),
    await people.upload(ruth, 'ad'),
    await people.upload(ruth, 'ad'),
  ];
  const stored = () =>
    runDueJobs(server).then(() => [first, second].filter((key) => server.files.has(key)));
  await save({ id, photoKey: first });
  await save({ id, photoKey: second });
  expect(await stored()).toEqual([second]);
  await ruth.call('ads.delete', { id });
  expect(await stored()).toEqual([]);
});
