export const text = {
  subtitle: 'Sponsor cards',
  add: 'New card',
  edit: 'Edit card',
  reset: 'Reset',
  saved: 'The card is saved.',
  preview: 'As free members see it in Discover',
  phases: {
    scheduled: 'Starts {{start}}',
    running: 'Running until {{end}}',
    ended: 'Ended {{end}}',
  },
  empty: {
    title: 'No sponsor cards',
    message: 'While none is running, free members see Akoma’s own cards.',
    action: 'Add the first',
  },
  fields: {
    sponsor: 'Sponsor',
    headline: 'Headline',
    body: 'Message',
    url: 'Link',
    startsOn: 'First day',
    endsOn: 'Last day',
  },
  picture: {
    label: 'The card’s picture',
    add: 'Add a picture',
    replace: 'Replace',
    remove: 'Remove',
    failed: 'The picture was not uploaded.',
  },
  delete: {
    action: 'Delete',
    title: 'Delete the card for {{sponsor}}?',
    message: 'To stop it and keep it, change its last day instead.',
    confirm: 'Delete card',
  },
  invalid: {
    date: 'Enter a real date, such as March 14, 2027.',
    order: 'The last day can’t come before the first.',
    url: 'Enter a secure link, such as https://example.com.',
  },
};

export const errors = {};
