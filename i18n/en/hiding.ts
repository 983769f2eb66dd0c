export const text = {
  title: 'Hide from people I know',
  count_zero: 'Family, coworkers, an ex',
  count_one: '1 number',
  count_other: '{{count}} numbers',
  intro:
    'Anyone who signs in with one of these numbers won’t see you, now or if they join later. Nobody is told, and you won’t learn who is a member.',
  label: 'Phone numbers',
  placeholder: '(404) 555-0123\n+44 20 7946 0958',
  hint: 'Type one or paste many, up to {{limit}} in all.',
  add: 'Hide me from them',
  added_one: 'You’re hidden from that number.',
  added_other: 'You’re hidden from those {{count}} numbers.',
  blank: 'Type or paste a phone number first.',
  quoted: '“{{text}}”',
  andMore: '{{named}} and {{count}} more',
  unread:
    'We couldn’t read {{named}}. Check the digits, and start a number from abroad with + and its country code.',
  list: 'Your list · {{count}} of {{limit}}',
  ending: 'Ends in {{ending}}',
  remove: {
    label: 'Remove the number that ends in {{ending}}',
    all: 'Remove all',
    title_one: 'Remove this number?',
    title_other: 'Remove all {{count}} numbers?',
    message_one:
      'If its owner is a member, they may see you again, with any like or message you sent.',
    message_other:
      'If their owners are members, they may see you again, with any like or message you sent.',
    action: 'Remove',
  },
  elsewhere_one:
    '1 number was added on another device, or before you signed out. Enter it again to find it here.',
  elsewhere_other:
    '{{count}} numbers were added on another device, or before you signed out. Enter one again to find it here.',
  facts: {
    title: 'Good to know',
    oneWay: {
      title: 'It works one way',
      subtitle: 'You may still see them, but your likes and messages won’t reach them.',
    },
    matches: {
      title: 'A match always sees you',
      subtitle: 'Also a new one, if you answer a like or a request that they sent earlier.',
    },
    scrambled: {
      title: 'We don’t keep the numbers',
      subtitle: 'Only a scrambled form. The last four digits stay on this device.',
    },
    apple: {
      title: 'It goes by their sign-in',
      subtitle: 'Someone who joins with Apple, or with another number, can still see you.',
    },
  },
};

export const errors = {
  tooManyNumbers: 'Your list can hold {{limit}} numbers. Add fewer, or remove some to make room.',
};
