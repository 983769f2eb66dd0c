import { HOUR } from '@/domain/time';

import { idOf, swipe } from '../acting';
import { namesOf, type MemberName } from '../cast';

/** For each member, the others, most recent first. */
type Ties = Partial<Record<MemberName, MemberName[]>>;

const MATCHES: Ties = {
  Imani: ['Malcolm', 'Kwame', 'Andre', 'Tunde', 'Julian', 'Desmond', 'Elijah', 'Marcus', 'Kofi'],
  Julian: ['Camille', 'Selam'],
  Zora: ['Marcus'],
  Caleb: ['Danielle'],
  Sage: ['Fabiola'],
};

const LIKED_BY: Ties = {
  Zora: ['Malcolm', 'Andre', 'Desmond', 'Kofi'],
  Caleb: ['Camille', 'Selam', 'Brielle'],
  Sage: ['Maya', 'Elijah', 'Ari'],
  Julian: ['Adaeze', 'Brielle', 'Maya', 'Danielle', 'Monique'],
  Imani: ['Xavier', 'Emeka'],
};

const PASSED_ON: Ties = {
  Julian: ['Yvette', 'Kendall'],
  Imani: ['Raymond'],
};

function spreadOverTime(ties: Ties, apart: number) {
  return namesOf(ties)
    .flatMap((name) =>
      (ties[name] ?? []).map((other, index) => ({ name, other, ago: (index + 1) * apart })),
    )
    .sort((a, b) => b.ago - a.ago);
}

export async function makeSwipes() {
  for (const { name, other, ago } of spreadOverTime(MATCHES, 24 * HOUR)) {
    await swipe(name, 'like', await idOf(other), ago + HOUR);
    await swipe(other, 'like', await idOf(name), ago);
  }
  for (const { name, other, ago } of spreadOverTime(PASSED_ON, 10 * HOUR)) {
    await swipe(name, 'pass', await idOf(other), ago);
  }
  for (const { name, other, ago } of spreadOverTime(LIKED_BY, 3 * HOUR)) {
    await swipe(other, 'like', await idOf(name), ago);
  }
}
