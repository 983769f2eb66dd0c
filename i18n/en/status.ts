export const text = {
  settings: 'Settings',
  console: 'Committee console',
  waitlisted: {
    label: 'Waitlisted',
    title: 'You’re on the list, {{name}}',
    message: 'We’ll tell you the moment the committee decides.',
    action: 'Edit my application',
  },
  changes_requested: {
    label: 'Changes requested',
    title: 'Almost there, {{name}}',
    message: 'The committee would like a little more from you.',
    action: 'Edit and resubmit',
  },
  note: 'A note from the committee',
  timeline: {
    submitted: 'Submitted',
    committee: 'With the committee',
    inOrder: 'Read in the order they arrive',
    decision: 'Decision',
    howYouHear: 'By notification, and here',
    read: 'Read by the committee',
    yourTurn: 'Your turn',
    resubmit: 'Make the changes, then submit again',
  },
  rejected: {
    title: 'We can’t offer you a place',
    message: 'Thank you for applying. The committee read your application with care.',
  },
  removed: {
    title: 'Your membership has ended',
    message: 'The committee has removed your profile from Akoma.',
  },
  erased: 'No member can see your profile. We erase it {{days}} days after the decision.',
  signOut: 'Sign out',
  deleteAccount: 'Delete account',
  accepted: {
    overline: 'You’re in',
    title: 'Welcome to Akoma, {{name}}',
    message: 'The committee read your application and said yes. We’re glad you’re here.',
    action: 'Meet the members',
    pausedAction: 'Come in',
  },
};

export const errors = {};
