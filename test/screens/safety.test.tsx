import { fireEvent, screen } from '@testing-library/react-native';
import { ReportsScreen } from '@/screens/console/ReportsScreen';
import { BlockedScreen } from '@/screens/settings/BlockedScreen';
import { HiddenWordsScreen } from '@/screens/settings/HiddenWordsScreen';
import { PastMatchesScreen } from '@/screens/settings/PastMatchesScreen';
import { RequestComposer } from '@/components/requests/RequestComposer';
import { RequestList } from '@/components/requests/RequestList';
import { refuse } from '@/domain/errors';
import { DAY } from '@/domain/time';
import { callsTo, setReplies } from './support/api';
import { read } from './support/firestore';
import { advance, renderScreen, setDocuments, setOnline } from './support/renderScreen';
import { MY_ID, NOW, sampleCard } from './support/samples';

const rex = sampleCard('Rex', { id: '00000000-0000-4000-8000-000000000001' });

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advance();
}

test('a direct message that fails keeps its text, and is sent again under the same id', async () => {
  await renderScreen(
    <RequestComposer to={{ card: rex, prompt: 'kindness' }} onClose={jest.fn()} />,
    {
      tier: 'vip',
      user: { incognito: true },
      replies: { 'requests.send': () => refuse('unreachable') },
    },
  );
  screen.getByText(/this also counts as a like/);
  await press('Send');
  screen.getByText('Write a message first.');

  fireEvent.changeText(screen.getByLabelText('Your message'), 'Good evening');
  await press('Send');
  await screen.findByText('We can’t reach Akoma right now. Please try again.');
  setReplies({ 'requests.send': { matchId: null } });
  await press('Send');
  const [first, second] = callsTo('requests.send');
  expect(first).toMatchObject({ toId: rex.id, text: 'Good evening', prompt: 'kindness' });
  expect(second).toEqual(first);
});

test('a report of a request outlasts the request, and blocks its sender', async () => {
  await renderScreen(<RequestList />, {
    documents: { directMessages: [{ fromId: rex.id, text: 'Send me money', quote: null }] },
    replies: {
      'members.cards': [{ ...rex, matched: false, approachable: true }],
      'safety.report': () => undefined,
      'safety.block': () => undefined,
    },
  });
  await press('More options for Rex');
  await press(/^Report/);
  await setDocuments({ directMessages: [] });
  await press('Send report');
  await screen.findByText('Choose what happened.');
  await press(/^Fake profile/, 'radio');
  await press('Send report');
  expect(callsTo('safety.report')).toMatchObject([{ targetId: rex.id, reason: 'fake' }]);
  expect(callsTo('safety.block')).toEqual([{ memberId: rex.id }]);
});

test('the blocked list asks before it unblocks', async () => {
  await renderScreen(BlockedScreen, {
    replies: {
      'safety.blocked': { items: [{ id: rex.id, firstName: 'Rex', blockedAt: NOW }], next: null },
    },
  });
  await press('Unblock Rex');
  setReplies({ 'safety.unblock': () => undefined, 'safety.blocked': { items: [], next: null } });
  fireEvent.press(await screen.findByLabelText('Unblock'));
  await screen.findByText('You haven’t blocked anyone');
});

test('an unsent report of a past match is there when its sheet is opened again', async () => {
  const match = { id: rex.id, firstName: 'Rex', matchedAt: NOW, expiresAt: NOW + 3 * DAY };
  await renderScreen(PastMatchesScreen, {
    replies: { 'safety.pastMatches': { items: [match], next: null } },
  });
  await screen.findByText(/3 days left to report/);
  await press('Report Rex');
  fireEvent.changeText(screen.getByLabelText('Tell us more (optional)'), 'He followed me.');
  await press('Close');
  await advance(1000);
  await press('Report Rex');
  screen.getByDisplayValue('He followed me.');
});

test('a hidden word that could not be saved stays in the field', async () => {
  await renderScreen(HiddenWordsScreen);
  fireEvent.changeText(await screen.findByLabelText('Add a word, phrase or emoji'), 'crypto');
  await setOnline(false);
  await press('Add');
  screen.getByDisplayValue('crypto');
  await setOnline(true);
  await press('Add');
  expect(read(`preferences/${MY_ID}`)).toEqual({ hiddenWords: ['crypto'] });
  await press('Remove crypto');
  await screen.findByText('Nothing is hidden');
});

test('a moderator takes a reported post down', async () => {
  const post = { id: 'post', title: 'Easy money', body: 'Write to me.', nameless: true };
  const report = {
    id: 'report',
    reason: 'fake',
    reporterName: 'Zora',
    createdAt: NOW,
    evidence: { profile: rex, messages: [], post },
  };
  const row = { id: rex.id, firstName: 'Rex', reason: 'fake', openedAt: NOW, openReports: 1 };
  await renderScreen(ReportsScreen, {
    route: 'console/reports',
    url: `/console/reports?id=${rex.id}`,
    user: { role: 'moderator' },
    replies: {
      'reports.queue': { items: [row], next: null },
      'reports.case': { standing: 'member', reports: [report], photos: [] },
      'reports.decide': () => undefined,
      'moderation.history': [],
    },
  });
  await press('Take down');
  await press(/^Easy money/, 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Your note'), 'No selling.');
  await press('Take it down');
  expect(callsTo('reports.decide')).toMatchObject([
    { reportIds: ['report'], outcome: 'takeDown', takeDown: ['post'], note: 'No selling.' },
  ]);
});
