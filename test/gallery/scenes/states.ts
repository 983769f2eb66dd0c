import {
  createLapsedIncognitoMember,
  createMemberWithRefusedSelfie,
  loner,
  longApplicant,
  longMember,
  warned,
} from '../extras';
import type { Scene } from '../scene';
import {
  choosePhoto,
  fail,
  fill,
  offline,
  press,
  replyTo,
  see,
  showTypingIndicator,
  stall,
} from '../steps';

// prettier-ignore
export const STATES: Scene[] = [
  [loner, replyTo('likes.count', { count: 0, more: false }), '/discover', 'discover-empty',
    press(/^Likes/), 'likes-empty', press(/^Matches/), 'matches-empty',
    press(/^Requests/), 'requests-empty', '/settings/blocked', 'blocked-empty', '/settings/hidden-words', 'words-empty'],
  ['Imani', replyTo('lounge.threads', { items: [], next: null }), '/lounge', 'lounge-empty'],
  ['Imani', stall('discover.page'), stall('likes.list'), stall('lounge.threads'), stall('members.cards'),
    '/discover', 'discover-loading', press(/^Likes/), 'likes-loading', press(/^Matches/), 'matches-loading',
    press(/^Lounge/), 'lounge-loading', '/member/:Xavier', 'member-loading'],
  ['Imani', fail('discover.page'), fail('lounge.threads'), '/discover', 'discover-error', press(/^Lounge/), 'lounge-error'],
  ['Julian', '/discover', see('Atlanta'), ...offline, 'discover-offline', press(/^Likes/), 'likes-offline'],
  ['Imani', '/chat/:Marcus', see('grandmother'), ...offline, fill('Message', 'She sounds like mine.'), press('Send'), 'chat-offline'],
  ['Imani', fail('chat.send', 'forbidden'), '/chat/:Kofi', fill('Message', 'How is the harvest?'), press('Send'), see('Not sent'), 'message-failed'],
  ['Imani', fail('media.startUpload'), '/edit/photos', press('Add a photo'),
    choosePhoto('Choose from your photos', 'woman-01-b'), see('Tap to retry'), 'upload-failed'],
  ['Imani', '/chat/:Marcus', see('grandmother'), showTypingIndicator('Marcus', 'Imani'), 'typing'],
  [createMemberWithRefusedSelfie, '/selfie', see('We couldn’t see your face'), 'selfie-refused'],
  [createLapsedIncognitoMember, '/discover', see('Incognito is off'), 'incognito-lapsed'],
  [warned, '/discover', see('A warning'), 'warning'],
  ['Zora', '/chat/:Julian', 'chat-gone', '/member/:Vince', 'member-gone'],
  ['Imani', replyTo('lounge.threads', { items: [{ id: 'torn' }], next: null }), '/lounge', /TypeError/, see('ran into a problem'), 'crash'],
  [null, '/not-found', 'not-found'],
];

// prettier-ignore
export const LONG_NAMES: Scene[] = [
  [longApplicant, '/waitlist', 'status'],
  [longMember, '/profile', 'profile', press(/^Likes/), 'likes', press(/^Matches/), 'matches', press(/^Requests/), 'requests',
    press('Messages'), press(/My friends call me/), 'chat',
    '/discover', 'discover', press(/^Open .* profile/), 'member', press('Like'), see('Say hello'), 'match'],
];

export const WIDE: Scene[] = [
  [null, '/welcome', 'welcome'],
  ['Zora', '/discover', 'discover', press('Filters'), 'filters'],
];
