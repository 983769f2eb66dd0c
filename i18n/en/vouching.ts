export const text = {
  title: 'Invitations',
  offer: { row: 'Vouch for someone', hint: '{{limit}} invitations a month' },
  heading: 'Know someone who belongs here?',
  message:
    'Tell the committee why. They wait their turn like everyone else, and the outcome is theirs to share.',
  left_zero: 'None left this month',
  left_one: '1 left this month',
  left_other: '{{count}} left this month',
  renewal: 'A fresh {{limit}} on {{date}}',
  steps: {
    title: 'How it works',
    write: 'Write a few words for the committee',
    share: 'Send your friend the code',
    enter: 'They apply, and enter it within {{days}} days',
  },
  for: 'For {{name}}',
  until: 'Works once, until {{date}}',
  expired: 'Expired {{date}}',
  share: 'Share',
  copy: 'Copy code',
  copied: 'Copied. Paste it in a message to {{name}}.',
  notCopied: 'We couldn’t copy that. Select the code and copy it yourself.',
  shared:
    '{{name}}, I think you belong on Akoma, and I’ve vouched for you. Once you’ve applied in the app, enter {{code}} on your status screen. It works until {{date}}.',
  write: {
    action: 'Write an invitation',
    title: 'New invitation',
    name: 'Their first name',
    nameRequired: 'Tell us who it’s for.',
    words: 'A few words for the committee',
    placeholder: 'How do you know them, and what are they like?',
    hint: 'Only the committee reads this.',
    confirm: 'Create the invitation',
  },
  enter: {
    row: 'Have an invitation?',
    hint: 'Enter the code a member sent you',
    title: 'Enter your invitation',
    message:
      'The committee will read your friend’s words beside your application. Your place in line stays the same.',
    label: 'Invitation code',
    placeholder: '7KQM-2XW9',
    fieldHint: 'Type the code, or paste the whole message.',
    confirm: 'Add to my application',
  },
  entered: {
    row: 'A member vouched for you',
    hint: 'Their words are with your application',
    message: 'Their words are with your application. We never tell them the outcome.',
    done: 'Done',
  },
  review: {
    by: 'Vouched for by {{name}}',
    writtenFor: 'Written for {{name}}',
    removed: '{{name}} has since been removed',
  },
};

export const errors = {
  outOfInvitations:
    'You’ve used this month’s {{limit}} invitations. You’ll have more on the first.',
  invitationMalformed: 'A code has {{length}} letters and digits. Check yours and try again.',
  invitationUnknown: 'We don’t know that code. Check it against the message you were sent.',
  invitationUsed: 'That invitation has already been used. Ask your friend for a new one.',
  invitationExpired: 'That invitation has expired. Ask your friend for a new one.',
  tooManyInvitationTries_one: 'That’s too many wrong codes. Try again in a minute.',
  tooManyInvitationTries_other: 'That’s too many wrong codes. Try again in {{count}} minutes.',
};
