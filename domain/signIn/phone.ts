import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

/** The number in E.164, however it was spelled, or null if it is no phone number. */
export function normalizePhone(typed: string, country: CountryCode = 'US'): string | null {
  // Contact cards wrap numbers in direction marks and use their own spaces and hyphens.
  const plain = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const phone = parsePhoneNumberFromString(plain, country);
  return phone?.isValid() ? phone.number : null;
}

/** An E.164 number in groups, for a person to read: `+1 404 555 0123`. */
export function spacedPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** The country of a number that was typed with its calling code. */
export const countryOfPhone = (typed: string) => parsePhoneNumberFromString(typed)?.country;
