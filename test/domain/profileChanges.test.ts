import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEdit, approveChange, asProposed, refuseChange } from '@/domain/profile/changes';
import { sampleProfile } from '../screens/support/samples';

const photo = (value: string) => ({ kind: 'photo' as const, value });
const start = sampleProfile({ photoKeys: ['a', 'b', 'c'] });

test('old photos show until their replacements are approved', () => {
  const replaced = applyEdit(start, { photoKeys: ['x', 'y'] }, 1);
  expect([replaced.photoKeys, asProposed(replaced).photoKeys]).toEqual([
    ['a', 'b'],
    ['x', 'y'],
  ]);
  const half = approveChange(replaced, photo('y'));
  expect(half.photoKeys).toEqual(['y', 'a']);
  expect(approveChange(half, photo('x')).photoKeys).toEqual(['x', 'y']);
  expect(asProposed(refuseChange(half, photo('x'), 'Too dark.')).photoKeys).toEqual(['y', 'a']);
});

test('whatever is edited or decided, others see two to six photos, all of them approved', () => {
  const arrangement = fc.shuffledSubarray([...'abcuvwxyz'], { minLength: 2, maxLength: 6 });
  const steps = fc.array(fc.oneof(arrangement, fc.boolean(), fc.boolean()), { size: 'medium' });
  const holds = fc.property(steps, (moves) => {
    let profile = start;
    for (const move of moves) {
      const [change] = profile.pending ?? [];
      const allowed = [...profile.photoKeys, ...(move === true && change ? [change.value] : [])];
      if (Array.isArray(move)) profile = applyEdit(profile, { photoKeys: move }, 1);
      else if (change) profile = (move ? approveChange : refuseChange)(profile, change, 'No.');

      expect(allowed).toEqual(expect.arrayContaining(profile.photoKeys));
      expect([2, 3, 4, 5, 6]).toContain(new Set(profile.photoKeys).size);
      expect(Boolean(profile.pendingSince)).toBe(Boolean(profile.pending?.length));
    }
  });
  fc.assert(holds, { seed: 6 });
});
