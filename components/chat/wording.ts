import { getCalendars } from 'expo-localization';
import moment from 'moment';
import type { Card } from '@/domain/member/card';
import { t } from '@/i18n';

const WEEK = 7;
const HALF_YEAR = 183;

const daysBetween = (at: number, now: number) =>
  moment(now).startOf('day').diff(moment(at).startOf('day'), 'days');

export const nameOn = (card: Card | null | undefined) => card?.firstName ?? t('chat.someone');

export const timeOf = (at: number) =>
  moment(at).format(getCalendars()[0].uses24hourClock ? 'H:mm' : 'LT');

export function dateOf(at: number, now: number, month = 'MMMM'): string {
  return moment(at).format(daysBetween(at, now) < HALF_YEAR ? `${month} D` : `${month} D, YYYY`);
}

/** "Today", "Yesterday", a weekday, or else the date. */
export function dayOf(at: number, now: number, month?: string): string {
  const days = daysBetween(at, now);
  if (days <= 1) return t(days === 1 ? 'chat.days.yesterday' : 'chat.days.today');
  return days < WEEK ? moment(at).format('dddd') : dateOf(at, now, month);
}

/** The time if it was today, or else the day. */
export const whenOf = (at: number, now: number) =>
  daysBetween(at, now) <= 0 ? timeOf(at) : dayOf(at, now, 'MMM');
