export const text = {
  title: 'Settings',
  privacy: 'Privacy',
  account: 'Account',
  signOut: 'Sign out',
};

export const errors = {};
