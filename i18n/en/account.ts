export const text = {
  export: {
    title: 'Export my data',
    heading: 'It’s yours to keep',
    intro: 'We’ll gather what you’ve given Akoma into one file, to save or share.',
    holds: {
      profile: { title: 'Your profile and photos', subtitle: 'With your application' },
      words: { title: 'What you wrote', subtitle: 'Messages, Lounge posts and reports' },
      activity: { title: 'What you did', subtitle: 'Likes, matches, purchases and settings' },
    },
    leavesOut: 'It leaves out what belongs to other members, like their messages and their likes.',
    start: 'Create my file',
    working: 'Gathering your data…',
    ready: 'Your file is ready',
    readyHint: 'It holds your private words and photos, so keep it somewhere safe.',
    contents_one: '{{size}} MB · 1 photo',
    contents_other: '{{size}} MB · {{count, number}} photos',
    missing_one: 'One photo couldn’t be fetched, and isn’t in the file.',
    missing_other: '{{count, number}} photos couldn’t be fetched, and aren’t in the file.',
    save: 'Save or share',
    download: 'Download',
    readMe: `Your data from Akoma

Each .json file is a list that any text editor can open. Times are in UTC.
Where an entry names "photos", each is in the photos folder under that name.

Left out, because it belongs to other people or protects them:
- other members' messages, photos, profiles and likes
- whom your likes, passes, direct messages and reports were about, and how they were answered
- the committee's own records, and anything about other members' blocks or reports

Questions go to {{name}} at {{email}}.
`,
  },
  delete: {
    title: 'Delete account',
    heading: 'Leaving Akoma?',
    intro: 'This can’t be undone. If you come back, you start with a new application.',
    which: 'You’re signed in with the number ending in {{ending}}.',
    whichApple: 'You’re signed in with Apple.',
    steps: {
      now: {
        title: 'Right away',
        subtitle: 'Nobody can see you, and you’re signed out everywhere.',
      },
      soon: {
        title: 'Within minutes',
        subtitle: 'We erase your number, profile, photos, likes and posts.',
      },
      later: {
        title: 'After {{days}} days',
        subtitle: 'We erase your chats. Until then they’re sealed, in case of a report.',
      },
      kept: {
        title: 'What we keep',
        subtitle: 'Reports, the committee’s records, and the fact that a purchase was made.',
      },
    },
    exportFirst: 'Export my data first',
    plan: {
      title: 'You’ll forfeit your {{tier}} plan',
      message:
        'It can’t be restored or moved to another account. The store goes on billing you until you cancel the plan there.',
      confirm: 'Forfeit and delete',
    },
    action: 'Delete my account',
    confirm: {
      title: 'Delete your account?',
      message: 'Everything in it goes for good. This can’t be undone.',
      confirm: 'Delete for good',
    },
    keep: 'Keep my account',
    visitor: {
      intro:
        'You can delete your account right here, without the app. Sign in so we know it’s yours, and we’ll bring you back to confirm.',
      plan: 'A Deluxe or VIP plan is forfeited, and the store goes on billing until you cancel it there.',
      help: 'Can’t sign in here? Write to us',
    },
    done: {
      title: 'Your account is deleted',
      message: 'Thank you for the time you spent with us. We wish you well.',
      plan: 'If you haven’t yet, cancel your plan in the store so that its payments stop.',
    },
  },
};

export const errors = {
  planAtStake: 'Deleting your account forfeits your plan. Read the warning, then try again.',
};
