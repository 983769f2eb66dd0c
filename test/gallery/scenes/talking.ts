import type { Scene } from '../scene';
import { choosePhoto, close, fill, press, see } from '../steps';

// prettier-ignore
export const TALKING: Scene[] = [
  ['Imani', '/matches', see('Julian'), 'matches', press(/^Requests/), see('Accept'), 'requests',
    '/chat/:Julian', fill('Message', 'Thursday works. Come hungry.'), press('Send'), 'chat',
    press('Julian: Photo'), 'photo', close,
    press(/^Julian: Thursday/), 'message-menu', close, choosePhoto('Add a photo', 'woman-01-b'), 'attachment'],
  ['Imani', '/chat/:Elijah', see('Tap to see'), 'covered-photo', press(/^More options/), 'chat-menu',
    press(/^Share a date/), 'share-a-date', close, press(/^More options/), press(/^Unmatch/), 'unmatch'],
  ['Imani', '/matches', press('Search by name'), fill('Search by name', 'zz'), 'search'],
  ['Imani', '/lounge', 'lounge'],
  ['Imani', '/lounge/:money', 'thread', press(/^Options for/), 'post-menu'],
  ['Imani', '/lounge/new', 'new-thread', press('Post'), 'new-thread-refused'],
  ['Zora', '/lounge', 'lounge-locked'],
];
