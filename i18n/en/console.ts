export const text = {
  title: 'Committee',
  menu: 'Committee menu',
  sections: {
    applications: 'Applications',
    changes: 'Photo changes',
    selfies: 'Selfies',
    reports: 'Reports',
    lounge: 'Lounge',
    members: 'Members',
    ads: 'Ads',
    overview: 'Overview',
    audit: 'Audit log',
  },
  roles: { reviewer: 'Reviewer', moderator: 'Moderator' },
  withCount: '{{label}}, {{figure}} waiting',
  leave: 'Back to Akoma',
  settings: 'Settings',
  identity: '{{self}}, interested in {{groups}}',
  newPhoto: 'New',
  minutes: '{{count}} min',
  hours_one: '1 hour',
  hours_other: '{{count, number}} hours',
  days_one: '1 day',
  days_other: '{{count, number}} days',
  note: {
    label: 'Your note',
    placeholder: 'Choose a note above and make it your own, or start from scratch.',
    readyMade: 'Ready-made notes',
  },
  audit: {
    subtitle: 'Every staff action, newest first',
    nameless: 'No name on record',
    empty: {
      title: 'Nothing logged yet',
      message: 'Each decision is recorded here as it is made.',
    },
  },
};

export const errors = {};
