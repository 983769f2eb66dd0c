export const MOST_HIDDEN_NUMBERS = 200;
export const NUMBER_KEY_LENGTH = 16;

/** Short, since a listing holds many. At 64 bits, two numbers still never share one. */
export const numberKeyOf = (identityKey: string) => identityKey.slice(0, NUMBER_KEY_LENGTH);
