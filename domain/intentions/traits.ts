import type { ProfileContent } from '../profile/profile';
import { FAITHS, FAMILY_PLANS, GOALS, type Intentions } from './intentions';
import { INTERESTS } from './interests';
import { schoolsIn } from './schools';

/** What two people can have in common. Roots and height are never compared. */
export interface Traits extends Pick<Intentions, 'goal' | 'children' | 'faith' | 'interests'> {
  schools: string[];
}

type Person = Pick<ProfileContent, 'intentions' | 'education'>;

export function traitsOf({ intentions, education }: Person): Traits {
  const { goal, children, faith, interests } = intentions;
  return { goal, children, faith, interests, schools: [...schoolsIn(education).keys()] };
}

export function sharedTraits(mine: Traits, theirs: Traits): Traits {
  return {
    goal: mine.goal === theirs.goal ? mine.goal : null,
    children: mine.children === theirs.children ? mine.children : null,
    faith: mine.faith === theirs.faith && mine.faith !== 'other' ? mine.faith : null,
    interests: theirs.interests.filter((interest) => mine.interests.includes(interest)),
    schools: theirs.schools.filter((school) => mine.schools.includes(school)),
  };
}

/** What a card says that two people share, with the schools by name. */
export function commonGround(viewer: Person, target: Person): Traits {
  const shared = sharedTraits(traitsOf(viewer), traitsOf(target));
  const names = schoolsIn(target.education);
  return { ...shared, schools: shared.schools.flatMap((code) => names.get(code) ?? []) };
}

// A choice is packed as its place in its list, so a change to a list's order needs the rosters rebuilt.
const FIRST_PLACE = '0'.charCodeAt(0);

const letterOf = <Choice>(list: readonly Choice[], choice: Choice) =>
  String.fromCharCode(FIRST_PLACE + list.indexOf(choice));

const choiceOf = <Choice>(list: readonly Choice[], letter = '') =>
  list[letter.charCodeAt(0) - FIRST_PLACE] ?? null;

/** At most 29 characters. */
export function packTraits({ goal, children, faith, interests, schools }: Traits): string {
  const letters = [
    letterOf(GOALS, goal),
    letterOf(FAMILY_PLANS, children),
    letterOf(FAITHS, faith),
    ...interests.map((interest) => letterOf(INTERESTS, interest)),
  ];
  return [letters.join(''), ...schools].join(',');
}

export function unpackTraits(packed: string): Traits {
  const [letters = '', ...schools] = packed.split(',');
  const [goal, children, faith, ...interests] = letters;
  return {
    goal: choiceOf(GOALS, goal),
    children: choiceOf(FAMILY_PLANS, children),
    faith: choiceOf(FAITHS, faith),
    interests: interests
      .map((letter) => choiceOf(INTERESTS, letter))
      .filter((found) => found !== null),
    schools,
  };
}
