export const text = {
  invalid: {
    date: 'Enter a real date, such as March 14, 2027.',
    order: 'The last day can’t come before the first.',
    url: 'Enter a secure link, such as https://example.com.',
  },
};

export const errors = {};
