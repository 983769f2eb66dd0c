export const ADULT_AGE = 18;
export const OLDEST_AGE = 120;

/** Both dates are `YYYY-MM-DD`. Someone born on 29 February has their birthday on 1 March. */
export function ageOn(birthdate: string, date: string): number {
  const years = Number(date.slice(0, 4)) - Number(birthdate.slice(0, 4));
  return date.slice(5) < birthdate.slice(5) ? years - 1 : years;
}

export function utcDate(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

/** The age on a card. East of UTC a member can be 18 some hours before the UTC date says so. */
export function shownAge(birthdate: string, today: string): number {
  return Math.max(ADULT_AGE, ageOn(birthdate, today));
}
