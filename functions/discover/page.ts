import * as z from 'zod';
import { MOST_HELD } from '@/domain/discover/deck';
import { passesFilters } from '@/domain/discover/filters';
import { choosePage, scoreOf, type Candidate } from '@/domain/discover/ranking';
import { filtersSchema } from '@/domain/discover/schema';
import { wholeKm } from '@/domain/geo';
import { sharedTraits, traitsOf } from '@/domain/intentions/traits';
import { positionAt } from '@/domain/member/listing';
import { canSee } from '@/domain/member/visibility';
import { shownAge, utcDate } from '@/domain/profile/age';
import { idSchema } from '@/domain/schemas';
import { operation } from '../core/operation';
import { readHiderIds } from '../hiding/hiders';
import { signedCard } from '../members/encounters';
import { readOutlook } from './outlook';
import { readNearby } from './rosters';

// A page holds a whole city's rosters in memory, so an instance works on only a few at once.
const LANES = 4;

export const page = operation({
  access: 'member',
  input: z.object({
    filters: filtersSchema,
    /** Cards that the app still holds, or whose swipe is on its way. */
    heldIds: z.array(idSchema).max(MOST_HELD).default([]),
  }),
  hourlyLimit: 1000,
  turn: (_input, caller) => `rosters/${parseInt(caller.id, 16) % LANES}`,
  async run(server, { filters, heldIds }, caller) {
    const { viewer, relationWith, readShown } = await readOutlook(server, caller.id);
    const now = server.now();
    const today = utcDate(now);
    const centre = positionAt(viewer, now);
    const ownTraits = traitsOf(viewer);
    const [nearby, hiderIds] = await Promise.all([
      readNearby(server, centre, filters.maxKm, viewer.interestedIn),
      readHiderIds(server, viewer.numberKey),
    ]);
    // Left to the listings alone, those who hide from the viewer would leave a gap in every page.
    const skipped = new Set([...heldIds, ...hiderIds]);

    const candidates: Candidate[] = [];
    for (const target of nearby) {
      const relation = relationWith(target.id);
      if (skipped.has(target.id) || !canSee({ viewer, target, relation }, 'deck', now)) continue;
      const { id, traits, verified } = target;
      const [km, age] = [wholeKm(centre, target), shownAge(target.birthdate, today)];
      if (passesFilters(filters, { km, age, verified, ...traits })) {
        const score = scoreOf(sharedTraits(ownTraits, traits), km);
        candidates.push({ id, score, likesViewer: relation.likesViewer });
      }
    }

    // The rule runs again on the listings, so a stale roster can never show someone who is hidden.
    const chosen = choosePage(candidates, Math.random).map(({ id }) => id);
    const shown = await readShown(chosen, 'deck');
    return {
      cards: await Promise.all(
        shown.map((target) => signedCard(server, { viewer, target }, { inDiscover: true })),
      ),
      more: candidates.length > chosen.length,
    };
  },
});
