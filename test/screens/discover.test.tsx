import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { DiscoverScreen } from '@/screens/member/DiscoverScreen';
import { LikesScreen } from '@/screens/member/LikesScreen';
import { MemberScreen } from '@/screens/member/MemberScreen';
import { AdFace } from '@/components/discover/AdFace';
import { MatchCelebration } from '@/components/discover/MatchCelebration';
import { refuse } from '@/domain/errors';
import { callsTo, setReplies } from './support/api';
import { advance, renderScreen } from './support/renderScreen';
import { sampleCard } from './support/samples';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const DELAY = 300;
const slowly = (answer) => async (input) => {
  await new Promise((resolve) => setTimeout(resolve, DELAY));
  return answer(input);
};

const cardsOf = (...names) => names.map((name) => sampleCard(name));
const topCard = () => screen.getByText(/, 31$/).props.children;

async function press(label, wait = 0) {
  fireEvent.press(screen.getByLabelText(label));
  await advance(wait);
}

async function renderDiscover(cards, { replies = {}, ...scene } = {}) {
  await renderScreen(
    <>
      <DiscoverScreen />
      <MatchCelebration />
    </>,
    {
      ...scene,
      replies: {
        'ads.current': [],
        'discover.swipe': slowly(() => ({ matchId: null })),
        'discover.page': slowly(({ heldIds }) => {
          const gone = [...heldIds, ...callsTo('discover.swipe').map(({ toId }) => toId)];
          const left = cards.filter(({ id }) => !gone.includes(id));
          return { cards: left.slice(0, 15), more: left.length > 15 };
        }),
        ...replies,
      },
    },
  );
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

test('the next card shows at once, and a match only once the server has made it', async () => {
  await renderDiscover(cardsOf('Malcolm', 'Kofi'), {
    replies: { 'discover.swipe': slowly(() => ({ matchId: 'imani_malcolm' })) },
  });
  await press('Like');
  expect(topCard()).toBe('Kofi, 31');
  expect(screen.queryByText('It’s a match')).toBeNull();
  await advance(DELAY);
  expect(screen.getByText('You and Malcolm chose each other.')).toBeTruthy();
});

test('swiping faster than the network never waits for a page, and sends each swipe once, in order', async () => {
  const cards = Array.from({ length: 34 }, (_, index) => sampleCard(`Member${index}`));
  await renderDiscover(cards, { tier: 'deluxe' });
  for (const { firstName } of cards) {
    expect(topCard()).toBe(`${firstName}, 31`);
    await press('Pass', DELAY / 3);
  }
  expect(callsTo('discover.swipe')).toHaveLength(12);
  await advance(cards.length * DELAY);
  expect(callsTo('discover.swipe').map(({ toId }) => toId)).toEqual(cards.map(({ id }) => id));
  expect(screen.queryAllByText(/, 31$/, { includeHiddenElements: true })).toEqual([]);
});

test('a failed swipe comes back with those behind it, and is tried again under its own id', async () => {
  await renderDiscover(cardsOf('Malcolm', 'Kofi', 'Andre'), {
    replies: { 'discover.swipe': slowly(() => refuse('unreachable')) },
  });
  await press('Like');
  await press('Pass', DELAY);
  expect(topCard()).toBe('Malcolm, 31');

  setReplies({ 'discover.swipe': { matchId: null } });
  await press('Like');
  expect(topCard()).toBe('Kofi, 31');
  const [first, ...later] = callsTo('discover.swipe');
  expect(later).toEqual([first]);
});

test.each([
  ['a sponsor’s', [{ sponsor: 'Sankofa Books', headline: 'Read', body: 'More' }], 'Sankofa Books'],
  ['Akoma’s own', [], 'Akoma'],
])('a free member meets %s ad after 8 cards, and it costs nothing', async (_, ads, sponsor) => {
  await renderDiscover(cardsOf(...'ABCDEFGHI'), { replies: { 'ads.current': ads } });
  for (let swipes = 0; swipes < 8; swipes++) await press('Pass', DELAY);
  expect(screen.getByText(`Ad from ${sponsor}`)).toBeTruthy();
  await press('Like', DELAY);
  expect(topCard()).toBe('I, 31');
  expect(callsTo('discover.swipe')).toHaveLength(8);
});

test('an ad leads to the paywall that removes them', async () => {
  const view = await renderScreen(<AdFace number={0} inert={false} />, {
    replies: { 'ads.current': [] },
  });
  fireEvent.press(screen.getByText('Remove ads'));
  expect(view.getSearchParams()).toMatchObject({ reason: 'ads' });
});

test('a deck that cannot be dealt offers Retry', async () => {
  await renderDiscover([], { replies: { 'discover.page': () => refuse('forbidden') } });
  setReplies({ 'discover.page': { cards: cardsOf('Malcolm'), more: false } });
  await press('Retry');
  expect(topCard()).toBe('Malcolm, 31');
});

test('Likes shows a free member “50+”, and leads to the paywall', async () => {
  const view = await renderScreen(LikesScreen, {
    replies: { 'likes.count': { count: 50, more: true } },
  });
  await screen.findByText('50+ members like you');
  await press('See who likes you');
  expect(view.getPathname()).toBe('/paywall');
  expect(callsTo('likes.list')).toEqual([]);
});

test('a member liked in Likes leaves the list at once, and returns if the like fails', async () => {
  await renderScreen(LikesScreen, {
    tier: 'deluxe',
    replies: {
      'likes.count': { count: 1, more: false },
      'likes.list': { items: cardsOf('Kofi'), next: null },
      'discover.swipe': slowly(() => refuse('unreachable')),
    },
  });
  await screen.findByText('Kofi, 31');
  await press('Like Kofi');
  expect(screen.getByText('No new likes yet')).toBeTruthy();
  await advance(DELAY);
  await screen.findByText('Kofi, 31');
});

test.each([
  ['who can be liked', { approachable: true }, '', ['Pass', 'Like', 'Send a direct message']],
  ['in Second Chance', {}, '?from=secondChance', ['Like']],
  ['who is a match', { matched: true }, '', ['Open chat']],
  ['who could not be met in Discover', {}, '', []],
])('the profile of a member %s offers what fits', async (_, standing, search, offered) => {
  await renderScreen(MemberScreen, {
    route: 'member/[id]',
    url: `/member/kofi${search}`,
    replies: { 'members.cards': [{ ...sampleCard('Kofi'), ...standing }] },
  });
  await screen.findByText('Spelman College');
  const actions = ['Pass', 'Like', 'Send a direct message', 'Open chat'];
  expect(actions.filter((label) => screen.queryByLabelText(label))).toEqual(offered);
});

test('the profile of a member who is hidden says only that they are not available', async () => {
  const replies = { 'members.cards': [] };
  await renderScreen(MemberScreen, { route: 'member/[id]', url: '/member/kofi', replies });
  await screen.findByText('This member isn’t available');
});
