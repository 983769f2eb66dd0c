import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { DiscoverScreen } from '@/screens/member/DiscoverScreen';
import { PastRequestsScreen } from '@/screens/settings/PastRequestsScreen';
import { PeopleIKnowScreen } from '@/screens/settings/PeopleIKnowScreen';
import { ShareDateSheet } from '@/components/shareDate/ShareDateSheet';
import { refuse } from '@/domain/errors';
import { DAY } from '@/domain/time';
import { callsTo, setReplies } from './support/api';
import { advance, renderScreen } from './support/renderScreen';
import { NOW, sampleCard } from './support/samples';

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advance();
}

test('Discover is paused by a lapse that the server has yet to settle, and deals nothing', async () => {
  await renderScreen(DiscoverScreen, {
    user: { incognito: true, pauseOnLapse: true },
    replies: { 'pause.set': () => undefined },
  });
  await press('End my pause');
  expect([callsTo('pause.set'), callsTo('discover.page')]).toEqual([[{ on: false }], []]);
});

test('numbers stay in the field until they are saved, and then only what could not be read', async () => {
  const typed = 'Mom (404) 555-0123, 555-01';
  await renderScreen(PeopleIKnowScreen, {
    user: { hiddenNumbers: ['mom', 'other'] },
    replies: { 'hiding.add': () => refuse('unreachable'), 'hiding.remove': () => undefined },
  });
  const field = screen.getByLabelText('Phone numbers');
  fireEvent.changeText(field, typed);
  await press('Hide me from them');
  await screen.findByText('We can’t reach Akoma right now. Please try again.');
  expect(field).toHaveDisplayValue(typed);

  setReplies({ 'hiding.add': { keys: ['mom'] } });
  await press('Hide me from them');
  await screen.findByText(/^We couldn’t read “555-01”/);
  expect(field).toHaveDisplayValue('555-01');
  screen.getByText(/^1 number was added on another device/);
  await press('Remove the number that ends in 0123');
  await press('Remove');
  expect(callsTo('hiding.remove')).toEqual([{ keys: ['mom'] }]);
});

test('a date goes to the phone’s share sheet once it has a place and a time', async () => {
  // The share sheet stays open, and ours must already be out of its way.
  const share = jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));
  const onClose = jest.fn();
  const card = sampleCard('Julian', { age: 34, job: 'Architect', city: 'Atlanta' });
  await renderScreen(<ShareDateSheet visible card={card} onClose={onClose} />);
  fireEvent.changeText(screen.getByLabelText('Where'), ' Paschal’s & Co ');
  await press('Send to a friend');
  screen.getByText('Say when you’re meeting.');
  fireEvent.changeText(screen.getByLabelText('When'), 'Friday at 7');
  await press('Send to a friend');
  const plan = 'Who: Julian, 34 · Architect · Atlanta\nWhere: Paschal’s & Co\nWhen: Friday at 7';
  expect(share.mock.calls).toEqual([[{ message: expect.stringContaining(plan) }]]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a past request is reported by its seal', async () => {
  const items = [{ id: 'seal', firstName: 'Rex', sentAt: NOW, expiresAt: NOW + 3 * DAY }];
  await renderScreen(PastRequestsScreen, {
    replies: {
      'safety.pastRequests': { items, next: null },
      'safety.reportPastRequest': () => undefined,
    },
  });
  await screen.findByText(/3 days left to report/);
  await press('Report Rex');
  await press(/^Harassment/, 'radio');
  await press('Send report');
  expect(callsTo('safety.reportPastRequest')).toMatchObject([
    { seal: 'seal', reason: 'harassment' },
  ]);
});
