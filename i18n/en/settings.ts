export const text = {
  title: 'Settings',
  privacy: 'Privacy',
  safety: 'Safety',
  app: 'App',
  about: 'About Akoma',
  account: 'Account',
  signOut: 'Sign out',
  version: 'Akoma {{version}}',
  writeTo: 'Write to {{name}}',
  noMail: 'This device has no mail app. Our address is {{email}}.',
  scheme: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  unit: { title: 'Distance', km: 'Kilometers', miles: 'Miles' },
  notifications: {
    title: 'Notifications',
    tellMe: 'Tell me about',
    match: 'New matches',
    message: 'Messages',
    request: 'Requests',
    lounge: 'Lounge replies',
    previews: 'Show previews',
    previewsHint: 'Anyone who sees your screen can read how a message begins.',
    always: 'We always tell you about your application and your account.',
  },
  pages: {
    values: 'Our values',
    safety: 'Dating safely',
    terms: 'Terms of membership',
    privacy: 'Privacy policy',
  },
};

export const errors = {};
