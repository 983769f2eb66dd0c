import { randomUUID } from 'node:crypto';

import { localServer } from '@/dev/hub/server';
import type { PromptId } from '@/domain/profile/prompts';
import { HOUR } from '@/domain/time';
import { preferences } from '@/functions/notifications/notify';

import { act, idOf } from '../acting';
import type { MemberName } from '../cast';

/** Oldest first. */
const REQUESTS: [from: MemberName, to: MemberName, text: string, prompt?: PromptId][] = [
  ['Winston', 'Imani', 'A doctor should have her money working too. Ask me about my crypto group.'],
  [
    'Dante',
    'Imani',
    'When that clinic opens, my five-year-olds would be glad to dance at the ribbon cutting. Which street?',
    'buildingToward',
  ],
  [
    'Hodan',
    'Julian',
    'I am in Atlanta on the 20th with one free evening. Which three stops?',
    'firstDate',
  ],
  [
    'Maya',
    'Caleb',
    'I have been introduced to at least four dogs whose people I could not pick out of a lineup.',
    'greenFlag',
  ],
  [
    'Micah',
    'Sage',
    'I have been drawing the same oak for a week and it still looks like broccoli. Could I get a second opinion?',
  ],
  [
    'Kwame',
    'Zora',
    'I have never once gotten off at Hamilton E. Holmes. Is there lunch there?',
    'firstDate',
  ],
  ['Tunde', 'Zora', 'Name the best bench in Atlanta and I will bring the coffee.', 'hill'],
  [
    'Micah',
    'Imani',
    'My monstera has one leaf left and a lot of spirit. Do you take new patients?',
  ],
];

export async function sendRequests() {
  await preferences(localServer)
    .doc(await idOf('Imani'))
    .set({ hiddenWords: ['crypto', 'cash app'] }, { merge: true });
  for (const [index, [from, to, text, prompt]] of REQUESTS.entries()) {
    const request = { id: randomUUID(), toId: await idOf(to), text, prompt };
    await act(from, 'requests.send', request, (REQUESTS.length - index) * HOUR);
  }
}
