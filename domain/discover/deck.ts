import type { Card } from '../member/card';

export const CARDS_BETWEEN_ADS = 8;

/** The most ids that a call for a page may name as already held. */
export const MOST_HELD = 500;

export type DeckItem = { key: string; card: Card } | { key: string; adNumber: number };

export interface Progress {
  cardsSinceAd: number;
  adsSeen: number;
}

export const memberItem = (card: Card): DeckItem => ({ key: card.id, card });
export const adItem = (adNumber: number): DeckItem => ({ key: `ad-${adNumber}`, adNumber });

/** Puts the next ad in its place, if the deck reaches that far. */
export function withNextAd(items: DeckItem[], { cardsSinceAd, adsSeen }: Progress): DeckItem[] {
  const place = Math.max(0, CARDS_BETWEEN_ADS - cardsSinceAd);
  if (place > items.length) return items;
  return [...items.slice(0, place), adItem(adsSeen), ...items.slice(place)];
}
