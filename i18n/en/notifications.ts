export const text = {
  enable: {
    undetermined: {
      title: 'Turn on notifications',
      subtitle: 'Hear from us the moment there’s news.',
    },
    denied: {
      title: 'Notifications are off',
      subtitle: 'Allow them for Akoma in your settings.',
    },
    unavailable: {
      title: 'Notifications aren’t available here',
      subtitle: 'You’ll still see news while Akoma is open.',
    },
    granted: {
      title: 'Notifications are on',
      subtitle: 'We’ll tell you the moment there’s news.',
    },
  },
  allowInBrowser: 'Allow notifications in your browser’s settings for this site.',
  signOut: {
    title: 'Sign out of Akoma?',
    message: 'You can sign in again at any time.',
    unsent_one: 'One message hasn’t been sent yet. It will be lost if you sign out now.',
    unsent_other:
      '{{count, number}} messages haven’t been sent yet. They will be lost if you sign out now.',
    confirm: 'Sign out',
  },
};

export const errors = {};
