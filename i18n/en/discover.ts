export const text = {
  like: 'Like',
  pass: 'Pass',
  rewind: 'Rewind',
  write: 'Send a direct message',
  reply: 'Reply',
  replyTo: 'Reply to “{{prompt}}”',
  likesLeft_zero: 'No likes left',
  likesLeft_one: '1 like left',
  likesLeft_other: '{{count}} likes left',
  liked: 'You liked {{name}}.',
  offline: 'You’re offline. Likes and passes need a connection.',
  nothingToRewind: 'Nothing to rewind yet. It takes back your swipes since you opened Akoma.',
  rewoundElsewhere: 'Your last swipe is undone. That member isn’t in Discover right now.',
  empty: {
    title: 'No new members nearby',
    narrow:
      'You’ve met everyone in your filters.\nTry ages {{low}} to {{high}}, within {{distance}}.',
    widest: 'You’ve met everyone for now. New members appear here as the committee welcomes them.',
    widen: 'Widen filters',
    lookAgain: 'Look again',
    editFilters: 'Edit filters',
  },
  filters: {
    title: 'Filters',
    reset: 'Reset',
    age: 'Age',
    andOver: '{{age}}+',
    distance: 'Distance',
    apply: 'Show members',
  },
  city: {
    title: 'Browse another city',
    now: 'Now: {{city}}, {{region}}',
    notice:
      'You’ll appear in Discover there instead of at home, and your card will say “Visiting” that city.',
    seenAs: 'Members see “Visiting {{city}}” on your card',
    goHome: 'Back to {{city}}',
  },
  ad: {
    label: 'Ad from {{sponsor}}',
    remove: 'Remove ads',
    learnMore: 'Learn more',
    deluxe: {
      headline: 'Meet your admirers',
      body: 'Deluxe also brings unlimited likes, rewind and no ads.',
      action: 'See Deluxe',
    },
    values: {
      headline: 'Kindness, respect, integrity, growth',
      body: 'Every member here has agreed to the same four things.',
      action: 'Read our values',
    },
    vip: {
      headline: 'Pull up a chair in the Gentry Lounge',
      body: 'VIP adds the Lounge and incognito to all of Deluxe.',
      action: 'See VIP',
    },
  },
  match: { sayHello: 'Say hello', keepBrowsing: 'Keep browsing' },
};

export const errors = {
  rewindNotLatest: 'That isn’t your latest swipe anymore, so it can’t be rewound.',
};
