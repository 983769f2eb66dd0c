import { GENDERS } from '@/domain/profile/profile';

import type { DemoPerson } from './person';

export const ATLANTA_NONBINARY = {
  Sage: {
    line: 28,
    face: 'nonbinary-02',
    age: 30,
    pronouns: 'they/them',
    interestedIn: GENDERS,
    home: 'grantPark',
    job: 'Landscape designer',
    education: 'North Carolina A&T',
    about:
      'I turn parking lots into gardens and can name most trees from a moving car. Carolina raised, sober four years, and happiest outside with a thermos and one good person.',
    answers: {
      buildingToward: 'Shade on every walk to school in this city.',
      firstDate: 'The botanical garden, where I promise to whisper.',
      bestAdvice: 'First year it sleeps, second it creeps, third it leaps.',
    },
  },
  Ari: {
    line: 29,
    face: 'nonbinary-03',
    age: 35,
    pronouns: 'they/them',
    interestedIn: GENDERS,
    home: 'decatur',
    job: 'Public radio producer',
    education: 'Northwestern University',
    about:
      'I find the people you hear on the morning drive. Detroit made me loyal and Atlanta made me late. I want a love with inside jokes and a shared calendar.',
    answers: {
      greenFlag: 'You tell stories in which someone else is the hero.',
      song: 'Any Detroit hustle. I will teach you on the spot.',
      disagree: 'Say it back to you until you agree I have it right.',
    },
  },
} satisfies Record<string, DemoPerson>;
