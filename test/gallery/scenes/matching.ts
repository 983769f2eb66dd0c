import { CARDS_BETWEEN_ADS } from '@/domain/discover/deck';

import { browser, justAccepted } from '../extras';
import type { Scene } from '../scene';
import { close, fill, press, see } from '../steps';

const passToTheAd = Array.from({ length: CARDS_BETWEEN_ADS }, () => press('Pass'));

// prettier-ignore
export const MATCHING: Scene[] = [
  [justAccepted, '/discover', see('You’re in'), 'accepted', press('Meet the members'),
    'tour-1', press('Next'), 'tour-2', press('Next'), 'tour-3', press('Start discovering'),
    press('Like'), see('Say hello'), 'match', press('Say hello'), see('You matched with'), 'first-chat'],
  ['Caleb', '/discover', 'discover', press('Filters'), 'filters', close, press('Send a direct message'), 'direct-message'],
  ['Julian', '/discover', press('Filters'), press(/^Browse another city/), fill('Search for a city', 'hou'), see('Houston'), 'another-city'],
  [browser, '/discover', ...passToTheAd, see('Remove ads'), 'ad'],
  ['Zora', '/member/:Malcolm', 'member', press(/^More options/), 'member-menu', press(/^Report/), 'report',
    close, press(/^More options/), press(/^Block/), 'block'],
  ['Zora', '/likes', 'likes-locked'],
  ['Julian', '/likes', 'likes', press(/^Second Chance/), 'second-chance'],
  ['Zora', '/paywall?reason=lounge', see('Join VIP'), 'paywall'],
  ['Zora', '/paywall?reason=likes', see('Join Deluxe'), 'out-of-likes'],
];
