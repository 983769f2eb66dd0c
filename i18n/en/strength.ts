export const text = {
  applicant: {
    title: 'Strengthen your application',
    complete: 'Your application is complete',
    note: 'All of this is optional. It helps the committee know you, and never changes your place in line.',
  },
  member: {
    title: 'Strengthen your profile',
    complete: 'Your profile is complete',
    note: 'All of this is optional. It gives the right people more to go on.',
  },
  percent: '{{percent}}%',
  seeAll: 'See all steps',
  done: 'Done',
  steps: {
    intentions: { title: 'Say what you’re looking for', hint: 'Marriage, or friendship first' },
    interests: { title: 'Choose your interests', hint: 'Pick at least {{interests}}' },
    selfie: { title: 'Take a selfie check', hint: 'It earns the Verified badge' },
    photos: { title: 'Add more photos', hint: '{{photos}} or more show the life you lead' },
    about: { title: 'Say more about yourself', hint: 'Aim for {{about}} characters or more' },
  },
};

export const errors = {};
