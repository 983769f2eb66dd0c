export const text = {
  menu: 'More options for {{name}}',
  block: {
    action: 'Block',
    hint: 'You won’t see each other on Akoma.',
    title: 'Block {{name}}?',
    message:
      'You won’t see each other anywhere on Akoma, and any chat between you ends for good. They won’t be told.',
    done: '{{name}} is blocked.',
    also: 'Block them too',
  },
  report: {
    action: 'Report',
    hint: 'Tell the committee, in confidence.',
    title: 'Report {{name}}',
    promise: 'A person on the committee reads every report. Nobody is told who reported them.',
    question: 'What happened?',
    chooseReason: 'Choose what happened.',
    details: 'Tell us more (optional)',
    evidence:
      'We keep a copy of their profile and your last {{messages}} messages with the report.',
    danger: 'In danger? Call 911 or your emergency number.',
    send: 'Send report',
    sent: 'Thank you. We’ll tell you when the committee has looked into it.',
  },
  reasons: {
    harassment: 'Harassment',
    inappropriate_photo: 'Inappropriate photo',
    fake: 'Fake profile',
    other: 'Something else',
  },
  reasonHints: {
    harassment: 'Threats, insults, hate or pressure',
    inappropriate_photo: 'Sexual, violent or unwanted',
    fake: 'Not who they say, or after money',
    other: 'Under 18, or harm off the app',
  },
  blocked: {
    title: 'Blocked members',
    intro: 'You and these members can’t see each other anywhere on Akoma. They haven’t been told.',
    since: 'Blocked {{date}}',
    none: 'You haven’t blocked anyone',
    noneMessage: 'You can block a member from their profile, a request or a chat.',
  },
  unblock: {
    action: 'Unblock',
    label: 'Unblock {{name}}',
    title: 'Unblock {{name}}?',
    message: 'You may see each other again. A match or a request that ended won’t come back.',
    done: '{{name}} is no longer blocked.',
  },
  past: {
    title: 'Report a past match',
    intro:
      'However a match ends, its chat is sealed for {{days}} days. Neither of you can read it, but a report takes it to the committee.',
    dates_one: 'Matched {{date}}\nLast day to report',
    dates_other: 'Matched {{date}}\n{{count}} days left to report',
    none: 'No past matches',
    noneMessage: 'When a match ends, you can still report it here for {{days}} days.',
  },
  pastRequests: {
    title: 'Report a past request',
    intro:
      'A request can leave your list for many reasons. It’s then sealed for {{days}} days, and a report takes it to the committee.',
    dates_one: 'Wrote {{date}}\nLast day to report',
    dates_other: 'Wrote {{date}}\n{{count}} days left to report',
    evidence: 'We keep a copy of their message with the report.',
    none: 'No past requests',
    noneMessage: 'When a request leaves your list, you can still report it here for {{days}} days.',
  },
  backToSettings: 'Back to Settings',
  words: {
    title: 'Hidden words',
    intro:
      'A request with one of these words, in any capitals or accents, is put out of sight. You get no notification, and its sender isn’t told.',
    label: 'Add a word, phrase or emoji',
    hint: 'Use commas to add several at once.',
    add: 'Add',
    list: 'Your list · {{count}}',
    remove: 'Remove {{word}}',
    none: 'Nothing is hidden',
    noneMessage:
      'Akoma never judges anyone’s words for you. You decide what you’d rather not read.',
    blank: 'Type a word first.',
    already: 'That’s already on your list.',
    tooLong: 'Keep each one to {{max}} characters or fewer.',
    tooMany: 'Your list can hold {{max}}. Remove one to make room.',
  },
};

export const errors = {};
