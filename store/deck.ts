import { adItem, memberItem, type DeckItem, type Progress } from '@/domain/discover/deck';
import type { Card } from '@/domain/member/card';
import type { SwipeAction } from '@/domain/pair/pair';
import { createAccountStore } from './accountStore';

/** An item, and the side that it went to. */
export interface Throw {
  item: DeckItem;
  action: SwipeAction;
}

interface Deck extends Progress {
  /** The filters and the place that the cards were dealt for. */
  scope: string | null;
  /** The top card comes first. */
  cards: Card[];
  /** Counts up with each page and each fresh start, so that a late page is known for one. */
  deal: number;
  /** Whether the server may have more. */
  more: boolean;
  /** Still in the air. */
  leaving: Throw[];
  /** The latest to come back, which flies in from the side that it left by. */
  returned: Throw | null;
}

export const useDeck = createAccountStore<Deck>({
  scope: null,
  cards: [],
  deal: 0,
  more: true,
  leaving: [],
  returned: null,
  cardsSinceAd: 0,
  adsSeen: 0,
});

const MOST_IN_THE_AIR = 3;

const without = (cards: Card[], id: string) => cards.filter((card) => card.id !== id);
const grounded = (leaving: Throw[], key: string) => leaving.filter(({ item }) => item.key !== key);
const launched = ({ leaving }: Deck, thrown: Throw) => ({
  leaving: [...leaving, thrown].slice(-MOST_IN_THE_AIR),
  returned: null,
});

export function startDeck(scope: string | null): void {
  useDeck.setState((deck) =>
    deck.scope === scope
      ? deck
      : { scope, cards: [], deal: deck.deal + 1, more: true, returned: null },
  );
}

export function addPage(deal: number, page: { cards: Card[]; more: boolean }): void {
  useDeck.setState((deck) => {
    if (deck.deal !== deal) return deck;
    const fresh = page.cards.filter(({ id }) => !deck.cards.some((held) => held.id === id));
    return { cards: [...deck.cards, ...fresh], deal: deal + 1, more: page.more };
  });
}

/** For a member who was answered or blocked somewhere else. */
export function dropFromDeck(memberId: string): void {
  useDeck.setState(({ cards }) => ({ cards: without(cards, memberId) }));
}

export function throwCard(card: Card, action: SwipeAction): void {
  useDeck.setState((deck) => ({
    ...launched(deck, { item: memberItem(card), action }),
    cards: without(deck.cards, card.id),
    cardsSinceAd: deck.cardsSinceAd + 1,
  }));
}

export function throwAd(action: SwipeAction): void {
  useDeck.setState((deck) => ({
    ...launched(deck, { item: adItem(deck.adsSeen), action }),
    cardsSinceAd: 0,
    adsSeen: deck.adsSeen + 1,
  }));
}

export function bringBack(card: Card, action: SwipeAction): void {
  useDeck.setState(({ cards, leaving, cardsSinceAd }) => ({
    cards: [card, ...without(cards, card.id)],
    leaving: grounded(leaving, card.id),
    returned: { item: memberItem(card), action },
    cardsSinceAd: cardsSinceAd - 1,
  }));
}

export function endFlight(key: string): void {
  useDeck.setState(({ leaving }) => ({ leaving: grounded(leaving, key) }));
}
