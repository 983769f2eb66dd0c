import * as z from 'zod';
import { filtersSchema } from '@/domain/discover/schema';
import { browsing } from '@/domain/discover/visit';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { changeMember } from '../members/save';
import { cityCentre } from '../places/cities';
import { page } from './page';
import { personalData } from './personalData';
import { rewind } from './rewind';
import { swipe } from './swipe';

const saveFilters = operation({
  access: 'member',
  input: filtersSchema,
  hourlyLimit: 600,
  async run(server, filters, caller) {
    await changeMember(server, caller.id, ({ profile }) => ({
      profile: profile && { ...profile, ...filters },
    }));
  },
});

/** Moves the member to a city's centre in Discover, or back home. No finer position is taken. */
const visit = operation({
  access: 'deluxe',
  input: z.object({ cityId: z.int().nullable() }),
  hourlyLimit: 120,
  async run(server, { cityId }, caller) {
    const place = cityId === null ? null : await cityCentre(cityId);
    await changeMember(server, caller.id, ({ profile }) => ({
      profile: browsing(profile, cityId === profile?.cityId ? null : place),
    }));
  },
});

export const discover = feature({
  operations: {
    'discover.page': page,
    'discover.swipe': swipe,
    'discover.rewind': rewind,
    'discover.saveFilters': saveFilters,
    'discover.visit': visit,
  },
  personalData,
});
