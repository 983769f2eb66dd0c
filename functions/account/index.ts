import { feature, type Feature } from '../core/feature';
import { deletionBy } from './delete';
import { exportOf } from './export';
import { purgesOf } from './purge';

/** Export and deletion, made from what the other features say they hold of a person. */
export function accountOver(others: Feature<unknown>[]) {
  const held = others.flatMap(({ personalData }) => personalData ?? []);
  const { purgeAccount, purgeProfile, queueClosedProfiles } = purgesOf(held);
  return feature({
    operations: { 'account.export': exportOf(held), 'account.delete': deletionBy(purgeAccount) },
    jobs: [purgeAccount, purgeProfile],
    tidy: [queueClosedProfiles],
  });
}
