export const text = {
  welcome: {
    title: 'Black love,\non purpose.',
    message:
      'A members-only community for ambitious Black singles. A person reads every application.',
    phone: 'Continue with phone',
    apple: 'Sign in with Apple',
    values: 'Kindness · Respect · Integrity · Growth',
  },
  phone: {
    title: 'What’s your number?',
    hint: 'We’ll text you a code. Other members never see your number.',
    label: 'Phone number',
    country: 'Country: {{name}}, {{dial}}',
    send: 'Send code',
    rates: 'Message and data rates may apply.',
  },
  countries: {
    title: 'Choose a country',
    search: 'Search by name or code',
    nothingFound: 'No country matches that. Try its name in English, or its calling code.',
  },
  code: {
    title: 'Enter your code',
    hint: 'We sent six digits to {{phone}}.',
    label: 'Code',
    resend: 'Send a new code',
    resendIn_one: 'You can ask for a new code in 1 second.',
    resendIn_other: 'You can ask for a new code in {{count}} seconds.',
  },
  sms: '{{code}} is your Akoma code. It works for ten minutes. Don’t share it.',
  invalidPhone: 'That doesn’t look like a phone number. Check the digits and the country.',
  invalidCode: 'Enter the six digits from the text.',
};

export const errors = {
  resendTooSoon: 'We just sent a code. You can ask for another in {{seconds}} seconds.',
  tooManyCodes: 'We’ve sent {{limit}} codes to this number. Try again in {{minutes}} min.',
  codeNotSent: 'We couldn’t text that number. Check that it takes texts, and try again.',
  signInPaused: 'We can’t send codes right now. Please try again later.',
  codeExpired: 'That code has expired or was already used. Ask for a new one.',
  codeWrong_one: 'That code isn’t right. You have one more try.',
  codeWrong_other: 'That code isn’t right. You have {{count}} more tries.',
  tooManyTries: 'That’s {{limit}} wrong codes. Try again in {{minutes}} min.',
  applePopupBlocked: 'Your browser blocked Apple’s window. Allow pop-ups here, and try again.',
  appleRefused: 'Apple couldn’t confirm that sign-in. Please try again.',
};
