import { FieldPath } from 'firebase-admin/firestore';
import { partnerIn } from '@/domain/chat/match';
import type { Match } from '@/domain/chat/records';
import { readQuery } from '../core/firestore';
import {
  EXPORT_PAGE,
  readExportPage,
  type Exporter,
  type PersonalData,
} from '../core/personalData';
import type { Server } from '../core/server';
import { readVisible } from '../members/encounters';
import { matches, messages } from './matches';

const matchesOf = (server: Server, userId: string) =>
  matches(server).where('userIds', 'array-contains', userId);

/** A look-up of each match's first name. A chat that has ended, however it did, has none. */
async function readNames(server: Server, userId: string, some: Match[]) {
  const ids = some.map((match) => partnerIn(match, userId));
  const visible = await readVisible(server, userId, ids, 'chat');
  return (match: Match) =>
    visible.find(({ target }) => match.userIds.includes(target.id))?.target.firstName ?? null;
}

const exportMatches: Exporter = async (server, userId, after) => {
  const { items, next } = await readExportPage(matchesOf(server, userId), after);
  const nameOf = await readNames(server, userId, items);
  return {
    next,
    items: items.map((match) => ({
      firstName: nameOf(match),
      createdAt: match.createdAt,
      endedAt: match.endedAt,
    })),
  };
};

/** The person's own side of each chat in turn. The cursor is the last `seq` read, and the chat. */
const exportMessages: Exporter = async (server, userId, after) => {
  const chats = matchesOf(server, userId).orderBy(FieldPath.documentId()).limit(2);
  const [match, following] = await readQuery(after ? chats.startAt(after[1]) : chats);
  if (!match) return { items: [], next: null };

  const unread = messages(server, match.id)
    .where('fromId', '==', userId)
    .where('seq', '>', after?.[1] === match.id ? after[0] : 0);
  const [sent, nameOf] = await Promise.all([
    readQuery(unread.orderBy('seq').limit(EXPORT_PAGE)),
    readNames(server, userId, [match]),
  ]);
  const items = sent.map(({ text, photoKey, sentAt }) => ({
    to: nameOf(match),
    matchedAt: match.createdAt,
    sentAt,
    text,
    ...(photoKey && { photos: [photoKey] }),
  }));
  const last = sent[EXPORT_PAGE - 1];
  if (last) return { items, next: [last.seq, match.id] };
  return { items, next: following ? [0, following.id] : null };
};

/** It erases nothing: a chat goes when its seal expires. */
export const personalData: PersonalData = {
  exports: { matches: exportMatches, messages: exportMessages },
};
