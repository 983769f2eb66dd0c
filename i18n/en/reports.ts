export const text = {
  subtitle: 'Oldest first, by member',
  empty: { title: 'No open reports', message: 'New reports appear here as members send them.' },
  open_one: '1 open report',
  open_other: '{{count, number}} open reports',
  waiting: 'waiting {{time}}',
  more_one: 'One more report follows once these are handled.',
  more_other: '{{count, number}} more reports follow once these are handled.',
  standing: { removed: 'Already removed', deleted: 'Has deleted their account' },
  from: 'Reported by {{name}}',
  messages_one: 'The message between them',
  messages_other: 'Their last {{count}} messages',
  earlier_one: 'Show 1 earlier message',
  earlier_other: 'Show {{count}} earlier messages',
  post: 'Lounge post',
  namelessPost: 'Lounge post, shown to members without a name',
  profile: 'Profile as it was on {{date}}',
  noteRequired: 'Give a reason.',
  push: { title: 'A note from the committee', body: 'Open Akoma to read it.' },
  dismiss: {
    action: 'Dismiss',
    title_one: 'Dismiss this report?',
    title_other: 'Dismiss these {{count}} reports?',
    message: '{{name}} hears nothing. Whoever reported them hears that it was handled.',
    done: 'Dismissed. {{name}} hears nothing.',
  },
  warn: {
    action: 'Warn',
    title: 'Warn {{name}}',
    message:
      'They will read your note, but not your name. Leave out anything that would show who reported them.',
    confirm: 'Send warning',
    done: '{{name}} was warned.',
    notes: {
      unkind: {
        label: 'Unkind words',
        text: 'Some of what you wrote was hurtful. Please speak to other members as you would across a table.',
      },
      pressure: {
        label: 'Pressure',
        text: 'When someone says no, or doesn’t answer, please let that be the answer.',
      },
      selling: {
        label: 'Promotion',
        text: 'Akoma is for meeting a partner. Please don’t use it to promote or sell anything.',
      },
    },
  },
  takeDown: {
    action: 'Take down',
    title: 'Take down',
    message:
      'Members stop seeing it at once, and the report keeps its copy. {{name}} will read your note.',
    confirm: 'Take it down',
    done: 'Taken down. {{name}} has been told.',
    choices: 'What comes down',
    choose: 'Choose what to take down.',
    inChat: 'The committee took this photo down.',
    notes: {
      explicit: {
        label: 'Sexual or violent',
        text: 'It was too explicit for Akoma. Please share only what you would show someone you had just met.',
      },
      someoneElse: {
        label: 'Someone else’s',
        text: 'It showed or named another person. Please share only what is your own.',
      },
      disrespect: {
        label: 'Disrespectful',
        text: 'It did not show the kindness and respect that we ask of everyone here.',
      },
    },
  },
  remove: { action: 'Remove' },
  uphold: {
    action: 'Uphold',
    title: 'Uphold the case against {{name}}?',
    message:
      'They are no longer a member. If they apply again, the reviewer will see a removal. Your note goes in the audit log.',
    confirm: 'Uphold and close',
    done: 'The case against {{name}} is closed.',
  },
};

export const errors = {
  reportHandled: 'Someone else has already handled this report.',
  ownReport: 'Someone else has to handle a report that you made.',
  lastPhoto: 'A profile needs at least one photo. If none can stay, remove the member instead.',
};
