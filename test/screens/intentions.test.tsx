import { fireEvent, screen } from 'expo-router/testing-library';
import { reasonsFor } from '@/components/intentions/wording';
import { StrengthMeter } from '@/components/strength/StrengthMeter';
import { Tour } from '@/components/tour/Tour';
import { refuse } from '@/domain/errors';
import { NO_INTENTIONS, type Intentions } from '@/domain/intentions/intentions';
import { INTERESTS } from '@/domain/intentions/interests';
import { IntentionsScreen } from '@/screens/profile/IntentionsScreen';
import { InterestsScreen } from '@/screens/profile/InterestsScreen';
import { callsTo } from './support/api';
import { advance, renderScreen, setDocuments } from './support/renderScreen';
import { MY_ID, NOW, sampleProfile, sampleUser } from './support/samples';

const answering = (answers: Partial<Intentions>) => ({
  [`profiles/${MY_ID}`]: sampleProfile({ intentions: { ...NO_INTENTIONS, ...answers } }),
});

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advance();
}

test('only what changed is sent, and a failed save loses nothing', async () => {
  await renderScreen(IntentionsScreen, {
    documents: answering({ faith: 'muslim', heightCm: 170 }),
    replies: { 'intentions.save': () => refuse('offline') },
  });
  await press('Marriage', 'radio');
  await press('Clear “Height”');
  fireEvent.changeText(screen.getByLabelText('In your own words'), 'a'.repeat(61));
  await screen.findByText('Keep it to 60 characters or fewer.');
  fireEvent.changeText(screen.getByLabelText('In your own words'), ' Trini ');
  await press('Save');
  await screen.findByText(/^You’re offline\. Check/);
  expect(callsTo('intentions.save')).toEqual([
    { goal: 'marriage', heightCm: null, rootsWords: 'Trini' },
  ]);
  expect(screen.getByDisplayValue(' Trini ')).toBeOnTheScreen();
});

test('a ninth interest is explained, and fits once another is taken off', async () => {
  await renderScreen(InterestsScreen, {
    documents: answering({ interests: INTERESTS.slice(0, 8) }),
    replies: { 'intentions.save': null },
  });
  fireEvent.press(await screen.findByText('Books'));
  await screen.findByText('You can choose 8 interests. Take one off to add another.');
  for (const name of ['Live jazz', 'Books', 'Save']) fireEvent.press(screen.getByText(name));
  await advance();
  expect(callsTo('intentions.save')).toEqual([{ interests: INTERESTS.slice(1, 9) }]);
});

test.each([
  ['accepted', '/edit/photos'],
  ['waitlisted', '/application/photos'],
] as const)(
  'the meter counts a selfie that waits, and leads someone %s to %s',
  async (status, path) => {
    const view = await renderScreen(StrengthMeter, {
      user: { status, selfieSentAt: NOW },
      documents: answering({ goal: 'marriage', interests: ['jazz', 'books', 'golf'] }),
    });
    expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 80 });
    await press(/Add more photos/);
    expect(view.getPathname()).toBe(path);
  },
);

test('the tour waits for the welcome, and can be skipped', async () => {
  await renderScreen(Tour, { user: { seenIntros: [] }, replies: { 'members.finishIntro': null } });
  expect(screen.queryByText('One person at a time')).toBeNull();
  await setDocuments({ [`users/${MY_ID}`]: sampleUser({ seenIntros: ['welcome'] }) });
  await press('Next');
  await screen.findByText('See what you share');
  await press('Skip');
  expect(callsTo('members.finishIntro')).toEqual([{ intro: 'tour' }]);
});

test('a reason never opens with a bare name', () => {
  const nothing = { goal: null, children: null, faith: null, schools: [], interests: [] };
  expect(reasonsFor(nothing)).toEqual([]);
  expect(reasonsFor({ ...nothing, schools: ['Fisk'], faith: 'muslim' })).toEqual([
    'You both went to Fisk',
    'Both Muslim',
  ]);
  expect(reasonsFor({ ...nothing, interests: ['jazz', 'golf'] })).toEqual([
    'In common: Live jazz',
    'Golf',
  ]);
});
