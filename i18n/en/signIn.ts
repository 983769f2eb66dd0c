export const text = {
  sms: '{{code}} is your Akoma code. It works for ten minutes. Don’t share it.',
  invalidPhone: 'That doesn’t look like a phone number. Check the digits and the country.',
  invalidCode: 'Enter the six digits from the text.',
};

export const errors = {
  resendTooSoon: 'We just sent a code. You can ask for another in {{seconds}} seconds.',
  tooManyCodes: 'We’ve sent {{limit}} codes to this number. Try again in {{minutes}} min.',
  signInPaused: 'We can’t send codes right now. Please try again later.',
  codeExpired: 'That code has expired or was already used. Ask for a new one.',
  codeWrong_one: 'That code isn’t right. You have one more try.',
  codeWrong_other: 'That code isn’t right. You have {{count}} more tries.',
  tooManyTries: 'That’s {{limit}} wrong codes. Try again in {{minutes}} min.',
  appleRefused: 'Apple couldn’t confirm that sign-in. Please try again.',
};
