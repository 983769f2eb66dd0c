import type { ProfileContent } from '../profile/profile';

export function photoChanges(before: ProfileContent, after: ProfileContent) {
  const added = after.photoKeys.filter((key) => !before.photoKeys.includes(key));
  const removed = before.photoKeys.filter((key) => !after.photoKeys.includes(key));
  const isSameSet = added.length + removed.length === 0;
  return {
    added,
    removed,
    reordered: isSameSet && before.photoKeys.join() !== after.photoKeys.join(),
  };
}
