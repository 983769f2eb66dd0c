export const text = {
  push: 'Sent you a direct message.',
  composer: {
    title: 'Direct message',
    rule: 'One message. If they accept, you match.',
    prompts: 'Answer a prompt',
    label: 'Your message',
    placeholder: 'Say what caught your eye.',
    left_zero: 'None left today. They come back at midnight.',
    left_one: '1 direct message left today',
    left_other: '{{count}} direct messages left today',
    unlimited: 'Your plan has unlimited direct messages',
    incognito: 'You’re incognito, so this also counts as a like. {{name}} will see your profile.',
    send: 'Send',
    sent: 'Your message is with {{name}}.',
  },
  from: 'Request from {{name}}',
  accept: 'Accept',
  decline: {
    action: 'Decline',
    title: 'Decline {{name}}’s request?',
    message: 'They won’t be told, and they can’t write to you again.',
  },
  hidden: {
    title: 'Hidden requests · {{count}}',
    subtitle: 'These hold one of your hidden words.',
    show: 'Show',
    hide: 'Hide',
  },
  none: {
    title: 'No requests right now',
    message: 'When a member writes to you before you’ve matched, their message waits here.',
    action: 'Go to Discover',
  },
};

export const errors = {};
