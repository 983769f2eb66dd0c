import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

/** The number in E.164, however it was spelled, or null if it is no phone number. */
export function normalizePhone(typed: string, country: CountryCode = 'US'): string | null {
  // Contact cards wrap numbers in direction marks and use their own spaces and hyphens.
  const plain = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const phone = parsePhoneNumberFromString(plain, country);
  return phone?.isValid() ? phone.number : null;
}
