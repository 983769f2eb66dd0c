import type { Interest } from './interests';

export const GOALS = ['marriage', 'lifePartner', 'relationship', 'friendshipFirst'] as const;
export type Goal = (typeof GOALS)[number];

export const FAMILY_PLANS = ['want', 'open', 'none', 'haveWantMore', 'haveEnough'] as const;
export type FamilyPlan = (typeof FAMILY_PLANS)[number];

export const FAITHS = [
  'christian',
  'catholic',
  'muslim',
  'jewish',
  'buddhist',
  'traditional',
  'rastafari',
  'spiritual',
  'none',
  'other',
] as const;
export type Faith = (typeof FAITHS)[number];

export const ROOTS = [
  'africanAmerican',
  'caribbean',
  'african',
  'afroLatino',
  'blackBritish',
  'blackCanadian',
  'afroEuropean',
  'mixed',
] as const;
export type Root = (typeof ROOTS)[number];

export const ROOTS_WORDS_LIMIT = 60;
export const CM_PER_INCH = 2.54;
/** 3 feet 6 inches to 7 feet 6 inches. */
export const HEIGHT_RANGE = { min: 107, max: 229 } as const;

/** What a person may add to their application's ten answers. Any of it can be blank. */
export interface Intentions {
  goal: Goal | null;
  children: FamilyPlan | null;
  faith: Faith | null;
  roots: Root[];
  rootsWords: string;
  heightCm: number | null;
  interests: Interest[];
}

export const NO_INTENTIONS: Intentions = {
  goal: null,
  children: null,
  faith: null,
  roots: [],
  rootsWords: '',
  heightCm: null,
  interests: [],
};
