import type { Scene } from '../scene';
import { close, fail, press, replyTo, stall } from '../steps';

// prettier-ignore
export const CONSOLE: Scene[] = [
  ['Ruth', '/console/applications', 'applications', press('Request changes'), 'request-changes', close, press(/^Folake/), 'resubmitted-and-vouched'],
  ['Ruth', '/console/changes', 'changes'],
  ['Ruth', '/console/selfies', 'selfies'],
  ['Odessa', '/console/reports', 'reports', press('Take down'), 'take-down'],
  ['Ruth', '/console/members', 'members'],
  ['Ruth', '/console/lounge', 'lounge'],
  ['Ruth', '/console/ads', 'ads', press(/^Edit/), 'edit-ad'],
  ['Ruth', '/console/overview', 'overview'],
  ['Ruth', '/console/audit', 'audit'],
  ['Ruth', replyTo('reports.queue', { items: [], next: null }), stall('review.overview'), fail('ads.list'),
    '/console/reports', 'empty', press(/^Ads/), 'error', press(/^Overview/), 'loading'],
];

// prettier-ignore
export const CONSOLE_ON_A_PHONE: Scene[] = [
  ['Ruth', '/console', 'applications', press('Committee menu'), 'menu', close, press(/^Simone/), 'application'],
  ['Ruth', '/console/selfies', press(/^Isaiah/), 'selfie'],
  ['Ruth', '/console/reports', press(/^Gerald/), 'report'],
  ['Ruth', '/console/overview', 'overview'],
];
