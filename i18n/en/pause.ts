export const text = {
  member: { title: 'Pause my profile', subtitle: 'Leave Discover and keep your chats' },
  applicant: { title: 'Start paused', subtitle: 'Stay unseen until you’re ready' },
  onLapse: { title: 'Pause if VIP ends', subtitle: 'So you’re never seen by surprise' },
  label: 'Paused',
  title: 'Take your time',
  onceIn: 'If you’re accepted',
  discover:
    'You won’t see new members, and they won’t see you. Your chats and requests carry on as usual.',
  likes: 'Your likes will be here when you come back. Your chats and requests carry on as usual.',
  resume: 'End my pause',
  afterLapse: 'Your VIP plan ended. Your profile is paused, so nobody new can see you.',
  warning: '{{warning}} Incognito ends with it, and your profile will be paused.',
};

export const errors = {};
