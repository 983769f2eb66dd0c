import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_FILTERS, widened } from '@/domain/discover/filters';
import { choosePage, scoreOf } from '@/domain/discover/ranking';
import { FAITHS, FAMILY_PLANS, GOALS } from '@/domain/intentions/intentions';
import { INTERESTS } from '@/domain/intentions/interests';
import { schoolsIn } from '@/domain/intentions/schools';
import { packTraits, unpackTraits } from '@/domain/intentions/traits';
import { seededRandom } from '../support/crowd';

const NOTHING = { goal: null, children: null, faith: null, schools: [], interests: [] };

test.each([
  [
    'Howard',
    [
      'Howard University',
      'howard',
      'B.A., Howard',
      'BA Howard ’15',
      'HOWARD UNIV.',
      'Howard U',
      'Howard Law',
      'J.D. (Howard University School of Law)',
      'BS in Biology from Howard',
      'Howard alumna',
    ],
  ],
  ['FAMU', ['famu', 'Florida A&M University', 'Florida A & M', 'florida a and m']],
  ['North Carolina A&T', ['N.C. A&T', 'North Carolina A&T State University']],
  ['SCAD', ['Savannah College of Art and Design', 'MFA - scad']],
  ['Morehouse', ['Morehouse College', 'Morehouse School of Medicine']],
  ['Spelman|Howard', ['Spelman and Howard', 'Spelman College; MBA, Howard', 'spelman/howard']],
  ['Johnson & Wales University', ['A.S., Johnson & Wales University']],
  ['Howard Community College', ['Howard Community College']],
  [
    '',
    [
      'Self-taught',
      'Some college',
      'Community college',
      'Howard High School',
      'MBA',
      'Atlanta, Georgia',
    ],
  ],
])('“%s” is read from the ways people type it', (schools, spellings) => {
  for (const typed of spellings)
    expect([...schoolsIn(typed).values()].join('|'), typed).toBe(schools);
});

test.each([
  ['Université de Montréal', 'MSc, universite de montreal', true],
  ['The University of Ghana', 'Univ. of Ghana', true],
  ['Boston College', 'Boston University', false],
  ['Miami University', 'University of Miami', false],
])('“%s” and “%s” are one school: %s', (one, other, same) => {
  const [code] = schoolsIn(one).keys();
  expect(schoolsIn(other).has(code)).toBe(same);
});

test('any traits pack into 29 characters, and come back the same', () => {
  const codes = [...schoolsIn('Spelman, Howard, University of Ghana').keys()];
  const anyTraits = fc.record({
    goal: fc.constantFrom(null, ...GOALS),
    children: fc.constantFrom(null, ...FAMILY_PLANS),
    faith: fc.constantFrom(null, ...FAITHS),
    interests: fc.shuffledSubarray(INTERESTS, { maxLength: 8 }),
    schools: fc.subarray(codes),
  });
  const survives = fc.property(anyTraits, (traits) => {
    expect(packTraits(traits)).toMatch(/^[^|]{3,29}$/);
    expect(unpackTraits(packTraits(traits))).toEqual(traits);
  });
  fc.assert(survives, { seed: 8, numRuns: 300 });
});

test('a shared intention is worth sixteen times the distance, and a shared interest twice', () => {
  expect(scoreOf({ ...NOTHING, goal: 'marriage' }, 32)).toBe(scoreOf(NOTHING, 2));
  expect(scoreOf({ ...NOTHING, interests: ['jazz'] }, 4)).toBe(scoreOf(NOTHING, 2));
});

test.each([0, 2, 10])(
  'a page is the best ten in order, mixed with five others, given %i admirers',
  (admirers) => {
    const candidates = Array.from({ length: 50 }, (_, score) => ({
      id: `${score}`,
      score,
      likesViewer: score < admirers,
    }));
    const page = choosePage(candidates, seededRandom(1).next);
    const ranked = page.filter((_, place) => place % 3 < 2);
    expect(new Set(page).size).toBe(15);
    expect(ranked.map(({ score }) => score)).toEqual([49, 48, 47, 46, 45, 44, 43, 42, 41, 40]);
    expect(page.filter(({ likesViewer }) => likesViewer)).toHaveLength(Math.min(admirers, 5));
  },
);

test('widening turns off the filters for intention, children and Verified', () => {
  const widest = { ...DEFAULT_FILTERS, maxKm: 300 };
  expect(widened({ ...widest, onlyGoals: ['marriage'] })).toEqual(widest);
  expect(widened({ ...widest, onlyChildren: ['want'] })).toEqual(widest);
  expect(widened({ ...widest, onlyVerified: true })).toEqual(widest);
});
