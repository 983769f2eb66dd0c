import { randomUUID } from 'node:crypto';

import { pairId } from '@/domain/pair/pair';
import { HOUR, MINUTE } from '@/domain/time';

import { act, idOf } from '../acting';
import type { MemberName } from '../cast';
import { CONVERSATIONS, type Conversation } from '../conversations';
import { uploadPortrait } from '../portraits';

const BETWEEN_LINES = 2 * MINUTE;
const PORTRAIT_ASPECT = 3 / 4;

async function uploadPhoto(name: MemberName, picture: string) {
  const { key, target } = await act(name, 'media.startUpload', { purpose: 'chat' });
  await uploadPortrait(target, picture);
  return { key, aspect: PORTRAIT_ASPECT };
}

async function hold({ between, sittings, unread = 0 }: Conversation) {
  const matchId = pairId(await idOf(between[0]), await idOf(between[1]));
  const lines = sittings.flatMap(([hoursAgo, ...said]) =>
    said.map((line, index) => ({ line, ago: hoursAgo * HOUR - index * BETWEEN_LINES })),
  );
  for (const { line, ago } of lines) {
    const [writer, text, { prompt, picture } = {}] = line;
    const photo = picture ? await uploadPhoto(writer, picture) : undefined;
    const message = { id: randomUUID(), matchId, text, prompt, photo };
    const { seq } = await act(writer, 'chat.send', message, ago);
    const reader = writer === between[0] ? between[1] : between[0];
    if (seq <= lines.length - unread) {
      await act(reader, 'chat.read', { matchId, upTo: seq }, ago - MINUTE);
    }
  }
}

export async function holdConversations() {
  // In turn, because the emulator gives up on transactions that wait for the same member.
  for (const conversation of CONVERSATIONS) await hold(conversation);
}
