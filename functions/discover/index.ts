import { filtersSchema } from '@/domain/discover/schema';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { changeMember } from '../members/save';
import { page } from './page';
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

export const discover = feature({
  operations: {
    'discover.page': page,
    'discover.swipe': swipe,
    'discover.saveFilters': saveFilters,
  },
});
