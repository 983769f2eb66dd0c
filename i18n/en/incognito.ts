export const text = {
  title: 'Incognito',
  summary: 'Only people you like can see you',
  sheet: {
    title: 'You’re incognito',
    seen: {
      title: 'Who can see you',
      body: 'Your matches, and anyone you’ve liked. A direct message you send now counts as a like.',
    },
    hidden: {
      title: 'Who can’t',
      body: 'Every other member, even with a link to your profile. Rewind a like, and you’re hidden from that person again.',
    },
    lounge: {
      title: 'In the Lounge',
      body: 'Your posts read “Incognito member”. Those you write now stay nameless for good.',
    },
    lasts:
      'Incognito lasts as long as your VIP plan, and we’ll warn you before that ends. Akoma’s staff can still see your profile when they review a change or a report.',
    turnOff: 'Turn off incognito',
  },
  ended: {
    title: 'Incognito is off',
    body: 'Your VIP plan ended, so other members can see you again.',
    staysOff: 'If you return to VIP, incognito stays off until you turn it on.',
    acknowledge: 'Got it',
    turnOn: 'Turn it back on',
  },
  warning: '{{warning}} Incognito ends with it, and other members will see you again.',
};

export const errors = {};
