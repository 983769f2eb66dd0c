export const text = {
  noteRequired: {
    rejected: 'Give a reason. The applicant will read it.',
    changes_requested: 'Say what should change. The applicant will read it.',
  },
  push: {
    accepted: {
      title: 'Welcome to Akoma',
      body: 'The committee said yes. Come in and meet the community.',
    },
    rejected: {
      title: 'About your application',
      body: 'The committee has decided. Open Akoma to read its note.',
    },
    changes_requested: {
      title: 'A note from the committee',
      body: 'Your application needs a change or two.',
    },
  },
};

export const errors = {
  alreadyDecided: 'Someone else has already decided this application.',
  applicationChanged: 'The applicant just edited this profile. Read it again before you decide.',
  applicationGone: 'This application was withdrawn.',
  ownCase: 'Someone else has to decide a case that is about you.',
};
