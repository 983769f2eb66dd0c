import { randomUUID } from 'node:crypto';

import type { ReportReason } from '@/domain/safety/report';
import { HOUR } from '@/domain/time';

import { act, idOf } from '../acting';
import type { MemberName } from '../cast';

const PITCH =
  'I help a few friends double their savings in ninety days. Send $500 and I will show you.';

const PRESSURE: [from: MemberName, text: string, hoursAgo: number][] = [
  ['Amara', 'Thank you! That wall took me all of August.', 70.75],
  ['Gerald', 'Come out for a drink tonight.', 70.5],
  ['Amara', 'I can’t tonight. I’d like to talk a little more first.', 70.125],
  ['Gerald', 'Talk is a waste of my time. Where do you live? I’ll pick you up.', 70.0625],
  ['Amara', 'I don’t think we’re a fit. Take care.', 60.375],
  ['Gerald', 'You don’t get to decide that after three messages.', 60.25],
  ['Gerald', 'I know which wall you’re painting next. I’ll just come by.', 54.625],
];

async function write(from: MemberName, to: MemberName, text: string, hoursAgo: number) {
  await act(
    from,
    'requests.send',
    { id: randomUUID(), toId: await idOf(to), text },
    hoursAgo * HOUR,
  );
}

async function report(
  from: MemberName,
  target: MemberName,
  reason: ReportReason,
  text: string,
  hoursAgo: number,
) {
  const complaint = { id: randomUUID(), targetId: await idOf(target), reason, text };
  await act(from, 'safety.report', complaint, hoursAgo * HOUR);
}

/** One case to act on, one with two reports, and one to dismiss. */
export async function fileReports() {
  await write('Gerald', 'Amara', 'I drive past your mural every morning. It’s beautiful.', 72);
  const { matchId } = await act(
    'Amara',
    'requests.accept',
    { fromId: await idOf('Gerald') },
    71 * HOUR,
  );
  for (const [from, text, hoursAgo] of PRESSURE) {
    await act(from, 'chat.send', { id: randomUUID(), matchId, text }, hoursAgo * HOUR);
  }
  await report(
    'Amara',
    'Gerald',
    'harassment',
    'I said no, and now he says he will show up where I work.',
    54,
  );

  for (const [name, text, hoursAgo] of [
    ['Monique', 'His first message asked me for money.', 26],
    ['Claudette', '', 7],
  ] as const) {
    await write('Winston', name, PITCH, hoursAgo + 1);
    await report(name, 'Winston', 'fake', text, hoursAgo);
  }

  await report(
    'Emeka',
    'Monique',
    'other',
    'She says she works in Mission Control. Can that be right?',
    3,
  );
}
