import moment from 'moment';
import { shownAge, utcDate } from '@/domain/profile/age';
import type { ProfileContent } from '@/domain/profile/profile';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { t } from '@/i18n';
import { serverNow } from '@/services/clock';

export const dotted = (...parts: (string | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const dateOf = (day: number | string) => moment(day).format('ll');

export function nameAndAge({
  firstName,
  birthdate,
}: Pick<ProfileContent, 'firstName' | 'birthdate'>): string {
  return t('member.nameAndAge', {
    name: firstName,
    age: shownAge(birthdate, utcDate(serverNow())),
  });
}

export function identityOf({
  gender,
  genderWords,
  pronouns,
  interestedIn,
}: ProfileContent): string {
  const groups = interestedIn.map((group) => t(`member.genderGroups.${group}`).toLowerCase());
  return t('console.identity', {
    self: [t(`member.genders.${gender}`), genderWords, pronouns].filter(Boolean).join(', '),
    groups: groups.join(', '),
  });
}

export const factsOf = (content: ProfileContent) =>
  dotted(identityOf(content), content.job, content.education, content.city);

/** In the largest unit that has passed in full. */
export function durationOf(time: number): string {
  if (time >= DAY) return t('console.days', { count: Math.floor(time / DAY) });
  if (time >= HOUR) return t('console.hours', { count: Math.floor(time / HOUR) });
  return t('console.minutes', { count: Math.max(1, Math.floor(time / MINUTE)) });
}
