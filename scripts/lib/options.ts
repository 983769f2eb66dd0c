import { Problem } from './lifecycle';

export function wholeNumber(option: string, typed: string, least: number, most: number): number {
  const value = Number(typed);
  if (!Number.isInteger(value) || value < least || value > most) {
    throw new Problem(`--${option} takes a whole number from ${least} to ${most}.`);
  }
  return value;
}
