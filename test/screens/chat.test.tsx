import { act, fireEvent, screen } from 'expo-router/testing-library';
import { MatchesScreen } from '@/screens/member/MatchesScreen';
import { ChatScreen } from '@/screens/member/ChatScreen';
import { ChatUpkeep } from '@/components/chat/ChatUpkeep';
import { PushListener } from '@/components/notifications/PushListener';
import { refuse } from '@/domain/errors';
import { MINUTE, SECOND } from '@/domain/time';
import { accountStorage, handStorageTo } from '@/services/accountStorage';
import { useOutbox } from '@/store/outbox';
import { sampleMessage } from '../support/chatSamples';
import { callsTo, setReplies } from './support/api';
import { provider as media } from './support/providers/media';
import { advance, renderScreen, setDocuments } from './support/renderScreen';
import { MY_ID, NOW, sampleCard } from './support/samples';

let mockReceivePush;
jest.mock('@provider/push/app', () => ({
  provider: {
    register: async () => 'token',
    onMessage: (listener) => void (mockReceivePush = listener),
  },
}));
jest.mock('@/services/notifications/permission', () => ({ readPermission: async () => 'granted' }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/services/accountFiles', () => ({
  keptFileUri: async (name) => `file:///account/${name}`,
  dropFile: async () => {},
}));

/** As the first release wrote it. Every later one must send this, so never edit it. */
const FIRST_OUTBOX = `{"version":1,"state":{"items":[
  {"id":"a","matchId":"imani_julian","text":"","quote":null,"photo":{"key":null,"aspect":0.75},"queuedAt":1,"seq":null,"failure":null},
  {"id":"b","matchId":"imani_julian","text":"Where?","quote":{"q":"home","a":"Here."},"photo":null,"queuedAt":2,"seq":null,"failure":null}
]}}`;

const greeting = sampleMessage(1, { text: 'Thursday?', sentAt: NOW - MINUTE });
const matchWith = (id, lastMessage) => ({
  id: `${MY_ID}_${id}`,
  userA: MY_ID,
  userB: id,
  createdAt: NOW,
  lastActivityAt: NOW,
  lastMessage,
  unread: { [MY_ID]: lastMessage ? 1 : 0 },
});

async function open(route: 'matches' | 'chat/[id]', messages = [greeting]) {
  const match = matchWith('julian', messages.at(-1) ?? null);
  let seq = messages.length;
  const view = await renderScreen(
    <>
      {route === 'matches' ? <MatchesScreen /> : <ChatScreen />}
      <ChatUpkeep />
      <PushListener />
    </>,
    {
      route,
      url: `/${route.replace('[id]', match.id)}`,
      documents: {
        matches: [match, matchWith('désiré', greeting)],
        'matches/imani_julian': match,
        'channels/imani_julian/messages': messages,
      },
      replies: {
        'members.cards': [sampleCard('Julian'), sampleCard('Désiré')],
        'chat.send': () => ({ seq: ++seq }),
        'chat.read': undefined,
        'notifications.register': undefined,
      },
    },
  );
  await advance(SECOND);
  await advance(SECOND);
  return view;
}

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance(SECOND);
}

async function say(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message Julian'), text);
  await press('Send');
}

const textsSent = () => callsTo('chat.send').map(({ text }) => text);

async function storeFirstOutbox() {
  await handStorageTo(MY_ID);
  await accountStorage(MY_ID).setItem('outbox', FIRST_OUTBOX);
}

test('Matches finds a name without its accents, and opens the chat', async () => {
  const view = await open('matches');
  await press('Search by name');
  fireEvent.changeText(screen.getByLabelText('Search by name'), ' DESI');
  expect(screen.queryByText('Julian')).toBeNull();
  fireEvent.press(screen.getByRole('link', { name: /^Désiré, 1 unread, Thursday\?/ }));
  expect(view.getPathname()).toBe('/chat/imani_désiré');
});

test('a starter quotes its prompt, and never replaces one’s own words', async () => {
  await open('chat/[id]', []);
  fireEvent.changeText(screen.getByLabelText('Message Julian'), 'Which street?');
  await press(/What set you on that path/);
  await press('Send');
  expect(callsTo('chat.send')).toMatchObject([{ text: 'Which street?', prompt: 'buildingToward' }]);
});

test('messages wait behind the one that cannot get through, and keep their ids', async () => {
  await open('chat/[id]');
  setReplies({ 'chat.send': () => refuse('unreachable') });
  await say('One');
  await say('Two');
  await advance(2 * MINUTE);
  expect(new Set(textsSent())).toEqual(new Set(['One']));
  expect(screen.getByText('Sending')).toBeOnTheScreen();

  setReplies({ 'chat.send': { seq: 2 } });
  await advance(15 * SECOND);
  expect(textsSent().slice(-2)).toEqual(['One', 'Two']);
  expect(new Set(callsTo('chat.send').map(({ id }) => id)).size).toBe(2);
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('a refused message says why, and can be tried again', async () => {
  await open('chat/[id]');
  setReplies({ 'chat.send': () => refuse('tooFast', { limit: 5000 }) });
  await say('One');
  setReplies({ 'chat.send': { seq: 2 } });
  await press(/^Not sent. You can do that 5,000 times an hour/);
  await press('Try again');
  expect(textsSent()).toEqual(['One', 'One']);
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('an outbox stored by the first release is sent in order', async () => {
  await storeFirstOutbox();
  await open('matches');
  expect(media.upload.mock.calls).toEqual([[{ uri: 'file:///account/a.jpg', purpose: 'chat' }]]);
  expect(callsTo('chat.send')).toMatchObject([
    { id: 'a', photo: { key: expect.any(String), aspect: 0.75 } },
    { id: 'b', text: 'Where?', prompt: 'home' },
  ]);
});

test('a photo that will not upload gives way to the next message', async () => {
  for (let tries = 0; tries < 5; tries++) media.upload.mockRejectedValueOnce(new Error('Full'));
  await storeFirstOutbox();
  await open('chat/[id]');
  await advance(15 * SECOND);
  expect(screen.getByText('Not sent. The photo didn’t upload.')).toBeOnTheScreen();
  expect(textsSent()).toEqual(['Where?']);
});

test('a chat that ends is erased, with what waited in it', async () => {
  await open('chat/[id]');
  setReplies({ 'chat.send': () => refuse('unreachable') });
  await say('One');
  await setDocuments({ 'matches/imani_julian': null, matches: [] });
  await advance(SECOND);
  expect(screen.getByText('This chat isn’t available')).toBeOnTheScreen();
  expect(screen.getByText(/wasn’t sent, because that chat has ended/)).toBeOnTheScreen();
  expect(useOutbox.getState().items).toEqual([]);
  await advance(15 * SECOND);
});

test('a tapped push opens its chat, and the open chat shows none', async () => {
  const view = await open('chat/[id]');
  const push = { kind: 'message', title: 'Julian', body: 'Sent you a message.' };
  act(() => mockReceivePush({ ...push, path: '/chat/imani_julian' }, false));
  await advance(SECOND);
  expect(screen.queryByText(push.body)).toBeNull();
  act(() => mockReceivePush({ ...push, path: '/chat/imani_kofi' }, true));
  await advance(SECOND);
  expect(view.getPathname()).toBe('/chat/imani_kofi');
});
