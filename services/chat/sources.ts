import { LIVE_MESSAGES } from '@/domain/chat/thread';
import type { ListSource } from '../firestore';

const EARLIER_MESSAGES = 50;

export const matchPath = (matchId: string) => `matches/${matchId}`;

export const typingPath = (matchId: string, userId: string) =>
  `channels/${matchId}/typing/${userId}`;

export const matchesOf = (userId: string, started: boolean, limit: number): ListSource => ({
  collection: 'matches',
  where: [
    ['userIds', 'array-contains', userId],
    ['active', '==', true],
    ['started', '==', started],
  ],
  orderBy: ['lastActivityAt', 'desc'],
  limit,
});

export const latestMessages = (matchId: string): ListSource => ({
  collection: `channels/${matchId}/messages`,
  orderBy: ['seq', 'desc'],
  limit: LIVE_MESSAGES,
});

export const messagesBefore = (matchId: string, seq: number): ListSource => ({
  ...latestMessages(matchId),
  where: [['seq', '<', seq]],
  limit: EARLIER_MESSAGES,
});
