import {
  CM_PER_INCH,
  FAITHS,
  FAMILY_PLANS,
  GOALS,
  ROOTS,
  type Faith,
  type FamilyPlan,
  type Goal,
  type Intentions,
  type Root,
} from '@/domain/intentions/intentions';
import type { Interest } from '@/domain/intentions/interests';
import type { Traits } from '@/domain/intentions/traits';
import { t } from '@/i18n';
import type { DistanceUnit } from '@/store/appearance';

export const CHOICES = {
  goal: {
    label: t('intentions.labels.goal'),
    options: GOALS,
    nameOf: (goal: Goal) => t(`intentions.goal.${goal}`),
  },
  children: {
    label: t('intentions.labels.children'),
    options: FAMILY_PLANS,
    nameOf: (plan: FamilyPlan) => t(`intentions.children.${plan}`),
  },
  faith: {
    label: t('intentions.labels.faith'),
    options: FAITHS,
    nameOf: (faith: Faith) => t(`intentions.faith.${faith}`),
  },
  roots: {
    label: t('intentions.labels.roots'),
    options: ROOTS,
    nameOf: (root: Root) => t(`intentions.roots.${root}`),
  },
};

export const interestName = (interest: Interest) => t(`intentions.interest.${interest}`);

export function heightIn(unit: DistanceUnit, cm: number): string {
  const inches = Math.round(cm / CM_PER_INCH);
  return t(`intentions.height.${unit}`, { cm, feet: Math.floor(inches / 12), inches: inches % 12 });
}

/** The questions that a person has answered, with their answers in words. */
export function answersIn(unit: DistanceUnit, intentions: Intentions) {
  const { goal, children, faith, roots, rootsWords, heightCm } = intentions;
  const allRoots = [...roots.map(CHOICES.roots.nameOf), rootsWords];
  const answers = [
    ['goal', goal && CHOICES.goal.nameOf(goal)],
    ['children', children && CHOICES.children.nameOf(children)],
    ['faith', faith && CHOICES.faith.nameOf(faith)],
    ['roots', allRoots.filter(Boolean).join(' · ')],
    ['height', heightCm && heightIn(unit, heightCm)],
  ] as const;
  return answers.flatMap(([question, text]) =>
    text ? { question, label: t(`intentions.labels.${question}`), text } : [],
  );
}

const sharedFaith = (faith: Faith) =>
  faith === 'none' || faith === 'spiritual'
    ? t(`intentions.shared.${faith}`)
    : t('intentions.shared.faith', { faith: CHOICES.faith.nameOf(faith) });

/** "You both want marriage", "Howard", "Live jazz". A bare name never comes first. */
export function reasonsFor({ goal, schools, children, faith, interests }: Traits): string[] {
  const reasons = goal ? [t(`intentions.shared.goal.${goal}`)] : [];
  const addName = (kind: 'school' | 'interest', name: string) =>
    reasons.push(reasons.length > 0 ? name : t(`intentions.shared.${kind}`, { name }));

  for (const school of schools) addName('school', school);
  if (children) reasons.push(t(`intentions.shared.children.${children}`));
  if (faith) reasons.push(sharedFaith(faith));
  for (const interest of interests) addName('interest', interestName(interest));
  return reasons;
}
