import { randomUUID } from 'expo-crypto';
import { toast } from '@/components/ui/toast';
import { passesFilters, type Filters } from '@/domain/discover/filters';
import { isRefusal, messageOf } from '@/domain/errors';
import type { Card } from '@/domain/member/card';
import type { SwipeAction } from '@/domain/pair/pair';
import { openPaywall } from '@/hooks/billing/openPaywall';
import { showError } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import { call } from '@/services/api';
import { celebrateMatch } from '@/store/celebration';
import { bringBack, dropFromDeck, throwCard } from '@/store/deck';
import {
  addUnsent,
  finishSwipe,
  forgetSwipe,
  isNext,
  takeBackUnsent,
  useSwipes,
  type OwnSwipe,
} from '@/store/swipes';

// Swipes and rewinds reach the server one after another, in the order that they were made.
let line = Promise.resolve();

function joinLine(work: () => Promise<void>): void {
  line = line.then(work).catch(explain);
}

function explain(error: unknown): void {
  if (isRefusal(error, 'outOfLikes')) void openPaywall('likes');
  else if (isRefusal(error, 'needsDeluxe')) void openPaywall('upgrade');
  else if (isRefusal(error, 'rewindMatched', 'rewindNotLatest')) toast(messageOf(error));
  // The retry banner already says so.
  else if (!isRefusal(error, 'unreachable')) showError(error);
}

/** Resolves to null when the member has gone since their card was dealt. */
async function deliver(swipe: OwnSwipe) {
  try {
    return await call('discover.swipe', swipe);
  } catch (error) {
    if (isRefusal(error, 'memberUnavailable') || !isNext(swipe)) return null;
    takeBackUnsent(swipe);
    throw error;
  }
}

/** A card in the deck leaves at once, and comes back if the server does not take the swipe. */
export function sendSwipe(card: Card, action: SwipeAction, { inDeck }: { inDeck: boolean }): void {
  const { failed } = useSwipes.getState();
  const isRetry = failed?.toId === card.id && failed.action === action;
  const swipe = { id: isRetry ? failed.id : randomUUID(), toId: card.id, action };
  if (inDeck) throwCard(card, action);
  addUnsent({ swipe, takeBack: inDeck ? () => bringBack(card, action) : undefined });

  joinLine(async () => {
    const reply = isNext(swipe) ? await deliver(swipe) : null;
    if (!isNext(swipe)) return;
    finishSwipe(swipe, { isStored: reply !== null });
    if (!inDeck) dropFromDeck(card.id);
    if (action === 'pass') return;
    if (!reply) toast(t('errors.memberUnavailable'));
    else if (reply.matchId) celebrateMatch(card, reply.matchId);
    else if (!inDeck) toast(t('discover.liked', { name: card.firstName }), { tone: 'success' });
  });
}

export function sendRewind(filters: Filters): void {
  joinLine(async () => {
    const latest = () => useSwipes.getState().stored.at(-1);
    const swipe = latest();
    if (!swipe) return toast(t('discover.nothingToRewind'));
    const { card } = await call('discover.rewind', { id: swipe.id });
    if (swipe !== latest()) return;
    forgetSwipe(swipe);
    const fits = card && passesFilters(filters, { ...card, ...card.intentions, km: card.km ?? 0 });
    if (fits) bringBack(card, swipe.action);
    else toast(t('discover.rewoundElsewhere'));
  });
}
