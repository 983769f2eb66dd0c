import { act, fireEvent, screen } from '@testing-library/react-native';
import { AdsScreen } from '@/screens/console/AdsScreen';
import { ApplicationsScreen } from '@/screens/console/ApplicationsScreen';
import { AuditLogScreen } from '@/screens/console/AuditLogScreen';
import { ConsoleHomeScreen } from '@/screens/console/ConsoleHomeScreen';
import { MembersScreen } from '@/screens/console/MembersScreen';
import { OverviewScreen } from '@/screens/console/OverviewScreen';
import { ConsoleMenu } from '@/components/console/ConsoleMenu';
import { CommitteeNotices } from '@/components/moderation/CommitteeNotices';
import { refuse } from '@/domain/errors';
import { sumOf } from '@/domain/review/totals';
import { DAY, HOUR } from '@/domain/time';
import { PAUSE_BEFORE_DECIDING } from '@/hooks/review/useDecision';
import { useHotkeys } from '@/hooks/ui/useHotkeys';
import { callsTo, setReplies } from './support/api';
import { advance, renderScreen, setDocuments } from './support/renderScreen';
import { NOW, sampleProfile } from './support/samples';

jest.mock('@/hooks/ui/useHotkeys');

const REVIEWER = { role: 'reviewer' } as const;
const page = <Item,>(...items: Item[]) => ({ items, next: null });

const applicant = (firstName: string, daysWaiting: number, changes = {}) => ({
  id: firstName,
  userId: firstName,
  submittedAt: NOW - daysWaiting * DAY,
  version: 1,
  content: sampleProfile({ firstName }),
  photos: [],
  previous: null,
  history: [],
  ...changes,
});
const [simone, darius] = [applicant('Simone', 3), applicant('Darius', 2)];

async function open(...scene: Parameters<typeof renderScreen>) {
  const view = await renderScreen(...scene);
  await advance(10);
  return view;
}

const openQueue = (url: string, items = [simone, darius]) =>
  open(ApplicationsScreen, {
    user: REVIEWER,
    url,
    replies: {
      'review.queue': page(...items),
      'review.find': null,
      'review.open': undefined,
      'review.colleagues': [],
      'review.decide': undefined,
    },
  });

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance(10);
}

test('presses that follow a decision without a pause do not decide the next person', async () => {
  await openQueue('/');
  await press(/Simone, 31/);
  await advance(PAUSE_BEFORE_DECIDING);
  await press('Accept');
  screen.getByRole('heading', { name: 'Darius, 31' });
  await press('Accept');
  for (let presses = 0; presses < 5; presses++) {
    await advance(PAUSE_BEFORE_DECIDING / 2);
    act(jest.mocked(useHotkeys).mock.lastCall![0].a!);
  }
  await advance(10);
  expect(callsTo('review.decide')).toEqual([
    { applicationId: 'Simone', version: 1, decision: 'accepted', note: '' },
  ]);
});

test('a note outlasts a failed send, a skip, and a colleague deciding first', async () => {
  await openQueue('/?id=Simone');
  setReplies({ 'review.decide': () => refuse('unreachable') });
  await advance(PAUSE_BEFORE_DECIDING);
  await press('Request changes');
  fireEvent.changeText(screen.getByLabelText('Your note'), 'Say more.');
  await press('Send note');
  screen.getByText('We can’t reach Akoma right now. Please try again.');
  await press('Close');
  await advance(PAUSE_BEFORE_DECIDING);
  await press('Skip');
  await press('Skip');
  await advance(PAUSE_BEFORE_DECIDING);
  await press('Request changes');

  setReplies({ 'review.queue': page(darius) });
  await setDocuments({ 'revisions/applications': { count: 1 } });
  await advance(10);
  screen.getByDisplayValue('Say more.');
  await press('Close');
  await advance(PAUSE_BEFORE_DECIDING);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  await press('Next');
  screen.getByRole('heading', { name: 'Darius, 31' });
});

test('a resubmission shows the earlier note, what changed, and earlier accounts', async () => {
  const content = sampleProfile({ firstName: 'Folake', job: 'Doctor', photoKeys: ['photo-1'] });
  const previous = { note: 'What kind of doctor?', decidedAt: NOW - DAY, content };
  const history = [{ event: 'rejected', at: NOW - 90 * DAY }];
  await openQueue('/?id=Folake', [applicant('Folake', 1, { previous, history })]);
  for (const text of [
    'What kind of doctor?',
    'Doctor',
    'Pediatrician',
    '1 added',
    'Rejected on an earlier account',
  ])
    screen.getByText(text);
  expect(screen.queryByText('Education')).toBeNull();
});

test.each([
  ['reviewer', '/console/applications'],
  ['moderator', '/console/reports'],
] as const)('a %s lands on %s', async (role, path) => {
  const view = await open(ConsoleHomeScreen, { user: { role } });
  expect(view.getPathname()).toBe(path);
});

test('the menu’s counts are live', async () => {
  await open(ConsoleMenu, {
    user: REVIEWER,
    replies: { 'staff.counts': { applications: 12 } },
  });
  screen.getByRole('button', { name: 'Applications, 12 waiting' });
  setReplies({ 'staff.counts': { applications: 1000 } });
  await setDocuments({ 'revisions/applications': { count: 1 } });
  await screen.findByRole('button', { name: 'Applications, 999+ waiting' });
});

test('Members says why half a number finds nobody', async () => {
  await open(MembersScreen, { user: REVIEWER, replies: { 'moderation.search': page() } });
  fireEvent.changeText(screen.getByLabelText('First name or phone'), ' 404 555 ');
  await screen.findByText(/^Enter the whole number/);
  expect(callsTo('moderation.search').at(-1)).toEqual({ query: '404 555', after: null });
});

test('a link opens a member who is beyond the first page', async () => {
  const member = (id: string) => ({
    ...applicant(id, 0),
    status: 'accepted' as const,
    phoneEnding: '0123',
  });
  await open(MembersScreen, {
    user: REVIEWER,
    url: '/?id=Zora',
    replies: {
      'moderation.search': ({ query }) => page(member(query || 'Caleb')),
      'moderation.history': [],
    },
  });
  await screen.findByRole('heading', { name: 'Zora, 31' });
});

test('a sponsor card’s form marks what is missing, and sends nothing', async () => {
  await open(AdsScreen, { user: REVIEWER, replies: { 'ads.list': page() } });
  await press('Add the first');
  fireEvent.changeText(screen.getByLabelText('Sponsor'), 'Marigold Books');
  await press('Save');
  expect(screen.getAllByText('Fill this in to continue.')).toHaveLength(3);
  expect(callsTo('ads.save')).toEqual([]);
});

test('the overview works out the wait and the acceptance rate', async () => {
  const day = sumOf([{ submitted: 5, accepted: 3, rejected: 1, waited: 24 * HOUR }]);
  const overview = {
    days: [{ date: '2027-01-07', ...day }],
    oldestSubmittedAt: NOW - 3 * DAY,
    openReports: [],
  };
  await open(OverviewScreen, {
    user: REVIEWER,
    replies: { 'review.overview': overview, 'staff.counts': {} },
  });
  for (const text of ['6 hours', '75%', 'Longest: 3 days']) screen.getByText(text);
  screen.getByLabelText('Applications a day, Jan 7 to Jan 7. The highest was 5.');
});

test('the audit log offers Retry when it cannot load', async () => {
  await open(AuditLogScreen, {
    user: REVIEWER,
    replies: { 'staff.log': () => refuse('forbidden') },
  });
  const entry = {
    id: '1',
    at: NOW,
    actorId: 'ruth',
    actorName: 'Ruth',
    targetId: 'vince',
    targetName: 'Vince',
    note: null,
  };
  setReplies({ 'staff.log': page({ ...entry, action: 'member_removed' as const }) });
  await press('Retry');
  await screen.findByText('Removed · Vince');
});

test('a notice is marked read only by its button', async () => {
  const notices = [
    { id: 'warning', kind: 'warn' as const, note: 'Take no for an answer.' },
    { id: 'thanks', kind: 'reportHandled' as const, note: null },
  ];
  await open(CommitteeNotices, {
    user: { notices },
    replies: { 'moderation.readNotice': undefined },
  });
  screen.getByText('Take no for an answer.');
  await press('Close');
  screen.getByText('Your report was handled');
  await press('I understand');
  expect(callsTo('moderation.readNotice')).toEqual([{ id: 'thanks' }]);
});
