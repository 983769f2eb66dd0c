import { fireEvent, screen } from '@testing-library/react-native';
import { LoungeScreen } from '@/screens/lounge/LoungeScreen';
import { ThreadScreen } from '@/screens/lounge/ThreadScreen';
import { NewThreadScreen } from '@/screens/lounge/NewThreadScreen';
import { ConsoleLoungeScreen } from '@/screens/console/ConsoleLoungeScreen';
import { refuse } from '@/domain/errors';
import type { PostView } from '@/domain/lounge/post';
import { MINUTE } from '@/domain/time';
import { callsTo, setReplies } from './support/api';
import { advance, renderScreen, setDocuments } from './support/renderScreen';
import { MY_ID, NOW, sampleEntitlement } from './support/samples';

const samplePost = (changes?: Partial<PostView>): PostView => ({
  id: 'money',
  parentId: null,
  topic: 'love',
  title: 'When do you bring up money?',
  body: 'Third date felt early.',
  author: { id: 'adaeze', firstName: 'Adaeze', photo: { key: 'photo' } },
  createdAt: NOW - 12 * MINUTE,
  lastActivityAt: NOW - 5 * MINUTE,
  replyCount: 1,
  appreciations: 0,
  ...{ edited: false, pinned: false, locked: false, mine: false, isNew: false },
  ...{ appreciated: false, following: false, nameReturns: false },
  ...changes,
});
const pageOf = (...items: PostView[]) => ({ items, next: null });
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('the Lounge recovers from an error, stays live, and closes when VIP runs out', async () => {
  await renderScreen(LoungeScreen, {
    documents: { [`entitlements/${MY_ID}`]: sampleEntitlement('vip', { expiresAt: NOW + MINUTE }) },
    replies: { 'lounge.threads': () => refuse('forbidden') },
  });
  await screen.findByText('Your account can’t do that.');
  setReplies({ 'lounge.threads': pageOf() });
  press('Retry');
  await screen.findByText('The room is quiet');

  setReplies({ 'lounge.threads': pageOf(samplePost({ author: 'nameless', isNew: true })) });
  await setDocuments({ 'revisions/lounge': { count: 1 } });
  for (const text of ['Incognito member', 'Last reply 5 min ago', 'New', '1 reply'])
    await screen.findByText(text);

  await advance(MINUTE);
  expect(screen.queryByText('Incognito member')).toBeNull();
});

test('a page that blocks have emptied leads on to the next', async () => {
  await renderScreen(LoungeScreen, {
    tier: 'vip',
    replies: {
      'lounge.threads': ({ after }) =>
        after ? pageOf(samplePost()) : { items: [], next: [1, 'a'] },
    },
  });
  await screen.findByText('When do you bring up money?');
});

test('a member without VIP asks for no post', async () => {
  await renderScreen(ThreadScreen, { tier: 'deluxe', route: 'lounge/[id]', url: '/lounge/money' });
  await screen.findByText('Step into the Lounge');
  expect(callsTo('lounge.thread')).toEqual([]);
});

test('a thread takes back a refused appreciation, and says when it has gone', async () => {
  await renderScreen(ThreadScreen, {
    tier: 'vip',
    route: 'lounge/[id]',
    url: '/lounge/money',
    replies: {
      'lounge.thread': { ...pageOf(), thread: samplePost({ locked: true }) },
      'lounge.appreciate': () => refuse('offline'),
    },
  });
  await screen.findByText('The committee has closed this thread to new replies.');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Appreciate' }));
  await screen.findByText('You’re offline. Check your connection and try again.');
  expect(await screen.findByRole('checkbox', { name: 'Appreciate' })).not.toBeChecked();

  setReplies({ 'lounge.thread': () => refuse('postUnavailable') });
  await setDocuments({ 'revisions/lounge': { count: 1 } });
  await screen.findByText('This thread isn’t available');
});

test('a new thread that fails is sent again under the same id', async () => {
  await renderScreen(NewThreadScreen, {
    tier: 'vip',
    user: { incognito: true },
    route: 'lounge/new',
    url: '/lounge/new?topic=faith',
    replies: { 'lounge.start': () => refuse('unreachable') },
  });
  await screen.findByText('You’re incognito. This post will read “Incognito member” for good.');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Pews');
  fireEvent.changeText(screen.getByLabelText('Your post'), 'Does it work?');
  press('Post');
  await screen.findByText('We can’t reach Akoma right now. Please try again.');
  press('Post');
  await advance(0);
  const [first] = callsTo('lounge.start');
  expect(first).toEqual({
    id: expect.any(String),
    topic: 'faith',
    title: 'Pews',
    body: 'Does it work?',
  });
  expect(callsTo('lounge.start')).toEqual([first, first]);
});

test('a moderator may take a post down, but not pin it', async () => {
  await renderScreen(ConsoleLoungeScreen, {
    user: { role: 'moderator' },
    route: 'console/lounge',
    url: '/console/lounge?id=money',
    replies: { 'lounge.oversee': ({ threadId }) => (threadId ? pageOf() : pageOf(samplePost())) },
  });
  await screen.findByRole('button', { name: 'Take down Adaeze’s post' });
  expect(screen.queryByRole('button', { name: 'Pin' })).toBeNull();
});
