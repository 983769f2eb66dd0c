export const text = {
  subtitle: 'Oldest first',
  waiting: 'waiting {{time}}',
  resubmitted: 'resubmitted',
  empty: {
    title: 'Nobody is waiting',
    message: 'New applications appear here as they arrive.',
    action: 'See the overview',
  },
  standing: { first: 'First application', resubmitted: 'Resubmitted', returning: 'Applied before' },
  colleague: 'Another reviewer',
  reading: '{{name}} is reading this',
  alsoOpen: '{{name}} has this application open too.',
  gone: 'This application has left the queue. Someone else decided it, or it was withdrawn.',
  moveOn: 'Next',
  justEdited: 'Edited while you were reading',
  caughtUp: 'I’ve read it',
  earlierNote: 'What the committee asked for',
  changes: {
    title: 'What changed',
    none: 'Nothing was changed.',
    was: 'The earlier wording',
    added: '{{count}} added',
    removed: '{{count}} removed',
    reordered: 'Put in a new order',
  },
  fields: {
    photos: 'Photos',
    name: 'First name',
    birthdate: 'Birthdate',
    identity: 'Gender and interest',
    city: 'City',
    job: 'Work',
    education: 'Education',
  },
  rubric: {
    title: 'What we look for',
    detail: { title: 'Detail', text: 'Words that only this person could have written.' },
    photos: { title: 'Clear photos', text: 'The same face, in focus and easy to see.' },
    values: { title: 'Our values', text: 'Kindness, respect, integrity and growth.' },
    never: 'We never judge skin tone, features, body, roots, faith or income.',
  },
  skip: 'Skip',
  verdicts: { accepted: 'Accept', changes_requested: 'Request changes', rejected: 'Reject' },
  decided: {
    accepted: '{{name}} is in.',
    changes_requested: '{{name}} has your note.',
    rejected: '{{name}}’s application was rejected.',
  },
  sheets: {
    changes_requested: {
      title: 'Ask {{name}} for changes',
      message: 'They will read your note, but not your name, and can submit again.',
      confirm: 'Send note',
    },
    rejected: {
      title: 'Reject {{name}}’s application?',
      message: 'This is final. They will read your reason, but not your name, so keep it kind.',
      confirm: 'Reject application',
    },
  },
  notes: {
    unclearPhotos: {
      label: 'Unclear photos',
      text: 'We couldn’t see you well in your photos. Please add two that show your face clearly, in good light.',
    },
    groupPhotos: {
      label: 'Group photos',
      text: 'We couldn’t tell which person is you. Please lead with a photo of you on your own.',
    },
    thinAbout: {
      label: 'More about you',
      text: 'We would love to know you better. Please say more about your life and what you hope to find.',
    },
    thinAnswers: {
      label: 'Fuller answers',
      text: 'Your answers are a good start. Add a detail to each that someone could begin a conversation with.',
    },
    contactDetails: {
      label: 'Contact details',
      text: 'Please take phone numbers, links and handles out of your profile. You can share them once you match.',
    },
    values: {
      label: 'Our values',
      text: 'Parts of your profile don’t reflect the kindness and respect that we ask of every member.',
    },
    promotion: {
      label: 'Promotes a business',
      text: 'Your profile promotes a business. Akoma is only for people who are looking for a relationship.',
    },
    notGenuine: {
      label: 'Not genuine',
      text: 'We couldn’t be confident that the photos and details in this profile are your own.',
    },
    intentions: {
      label: 'Not seeking a relationship',
      text: 'Akoma is for people who want a relationship, and your profile asks for something else. We wish you well.',
    },
  },
  overview: {
    subtitle: 'How we are keeping up',
    span: 'Period',
    none: 'None yet',
    waiting: 'Waiting now',
    longestWait: 'Longest: {{time}}',
    queueClear: 'The queue is clear',
    submitted: 'Applications',
    perDay: '{{average, number(maximumFractionDigits: 1)}} a day',
    wait: 'Average wait',
    waitNote: 'From applying to a decision',
    rate: 'Acceptance rate',
    rateNote: '{{accepted, number}} of {{answered, number}} final decisions',
    percent: '{{share, number(style: percent)}}',
    submittedChart: 'Applications a day',
    waitChart: 'Hours waited, by day of decision',
    chartSummary: '{{title}}, {{from}} to {{to}}. The highest was {{highest, number}}.',
    decisions: 'Decisions',
    reports: 'Open reports',
  },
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
