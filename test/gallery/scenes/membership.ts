import { loner, vip, wary } from '../extras';
import type { Scene } from '../scene';
import { close, fill, isOn, press, see } from '../steps';

// prettier-ignore
export const PROFILE: Scene[] = [
  ['Imani', '/profile', 'profile', press('Preview'), 'preview'],
  ['Imani', '/edit/photos', 'edit-photos', press(/^Photo 2/), 'photo-menu', close, press('Add a photo'), 'photo-source'],
  ['Imani', '/intentions', 'intentions'],
  ['Imani', '/interests', 'interests'],
  ['Imani', '/selfie', 'verified'],
  ['Imani', '/invitations', 'invitations'],
  ['Zora', '/invitations', 'no-invitations', press('Write an invitation'), 'new-invitation'],
];

// prettier-ignore
export const SETTINGS: Scene[] = [
  ['Imani', '/settings', 'settings', press(/^Appearance/), 'appearance'],
  ['Imani', '/settings/subscription', 'subscription'],
  ['Zora', '/settings/subscription', 'no-subscription'],
  ['Imani', '/settings/notifications', 'notifications'],
  ['Imani', '/settings/hidden-words', 'hidden-words'],
  [loner, '/settings/people-i-know', 'people-i-know', fill('Phone numbers', '(404) 555-0123, 713.555.0188'),
    press('Hide me from them'), see('Ends in'), 'hidden-numbers',
    '/settings', press(/^Pause my profile/), isOn(/^Pause my profile/), '/discover', 'paused'],
  [vip, '/settings', press(/^Incognito/), isOn(/^Incognito/), '/discover', press(/Incognito/), 'incognito'],
  [wary, '/settings/blocked', 'blocked', '/settings/past-matches', 'past-matches', '/settings/past-requests', 'past-requests'],
  ['Zora', '/export', 'export', press('Create my file'), see('Your file is ready'), 'export-ready'],
  ['Imani', '/delete-account', 'delete-with-plan'],
  [loner, '/delete-account', press('Delete my account'), 'delete-confirm', press('Delete for good'), see('is deleted'), 'deleted'],
  [null, '/delete-account', 'delete-signed-out'],
  ...['values', 'safety', 'terms', 'privacy'].map((page): Scene => [null, `/about/${page}`, page]),
];
