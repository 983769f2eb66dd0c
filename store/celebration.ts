import type { Card } from '@/domain/member/card';
import { createAccountStore } from './accountStore';
import { dropFromDeck } from './deck';

export interface NewMatch {
  card: Card;
  matchId: string;
}

/** Quick swipes can make several matches, and each has its moment. */
export const useCelebrations = createAccountStore<{ waiting: NewMatch[] }>({ waiting: [] });

/** Only for a match that the server has confirmed. */
export function celebrateMatch(card: Card, matchId: string): void {
  dropFromDeck(card.id);
  useCelebrations.setState(({ waiting }) => ({ waiting: [...waiting, { card, matchId }] }));
}

export function nextCelebration(): void {
  useCelebrations.setState(({ waiting }) => ({ waiting: waiting.slice(1) }));
}

export const endCelebrations = () => useCelebrations.setState({ waiting: [] });
