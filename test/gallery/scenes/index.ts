import type { Scene } from '../scene';
import type { Device } from '../views';
import { CONSOLE, CONSOLE_ON_A_PHONE } from './console';
import { JOINING } from './joining';
import { MATCHING } from './matching';
import { PROFILE, SETTINGS } from './membership';
import { LONG_NAMES, STATES, WIDE } from './states';
import { TALKING } from './talking';

export const CHAPTERS: { title: string; device: Device; scenes: Scene[] }[] = [
  // First, before the other chapters' extras join its lists.
  { title: 'console', device: 'desk', scenes: CONSOLE },
  { title: 'console-phone', device: 'phone', scenes: CONSOLE_ON_A_PHONE },
  { title: 'joining', device: 'phone', scenes: JOINING },
  { title: 'matching', device: 'phone', scenes: MATCHING },
  { title: 'talking', device: 'phone', scenes: TALKING },
  { title: 'profile', device: 'phone', scenes: PROFILE },
  { title: 'settings', device: 'phone', scenes: SETTINGS },
  { title: 'states', device: 'phone', scenes: STATES },
  { title: 'long-names', device: 'phone', scenes: LONG_NAMES },
  { title: 'wide', device: 'desk', scenes: WIDE },
];
