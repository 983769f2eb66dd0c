export const text = {
  title: 'Share a date',
  hint: 'Tell a friend who, where and when.',
  intro: 'Let someone you trust know your plans. Your match isn’t told, and Akoma keeps no copy.',
  where: {
    label: 'Where',
    placeholder: 'The place and its address',
    missing: 'Say where you’re meeting.',
  },
  when: { label: 'When', placeholder: 'Saturday at 7 pm', missing: 'Say when you’re meeting.' },
  message:
    'I’m going on a date with someone I met on Akoma.\n\nWho: {{name}}, {{age}} · {{job}} · {{city}}\nWhere: {{where}}\nWhen: {{when}}\n\nPlease check in with me afterward.',
  send: 'Send to a friend',
  copied: 'Copied. Paste it into a message to your friend.',
  failed: 'We couldn’t open sharing on this device. Please try again.',
};

export const errors = {};
