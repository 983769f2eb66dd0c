export const text = {
  progress: 'Application progress',
  position: '{{number}} of {{total}}',
  opening: 'Applying takes about ten minutes. Your answers are saved as you go.',
  steps: {
    name: {
      label: 'First name',
      title: 'What should we call you?',
      hint: 'Just the first name that you go by.',
    },
    birthdate: {
      label: 'Birthdate',
      title: 'When were you born?',
      hint: 'Members see your age, never the date.',
    },
    gender: {
      label: 'Gender',
      title: 'How do you identify?',
      hint: 'Choose the closest. You can add your own words.',
    },
    seeking: {
      label: 'Interested in',
      title: 'Who would you like to meet?',
      hint: 'Choose all that apply. You’ll meet people who are looking for you, too.',
    },
    city: {
      label: 'City',
      title: 'Where is home?',
      hint: 'Members see your city and a rough distance, never where you are.',
    },
    job: {
      label: 'Job title',
      title: 'What do you do?',
      hint: 'Your title or your trade. There’s no need to name an employer.',
    },
    education: {
      label: 'Education',
      title: 'Where did you learn?',
      hint: 'A school, an apprenticeship or your own way. They all count.',
    },
    about: {
      label: 'About',
      title: 'Tell us about you',
      hint: 'How you spend your days, what matters to you and what you hope to find.',
    },
    prompts: {
      label: 'Prompts',
      title: 'Answer three prompts',
      hint: 'Be specific. A good answer gives someone a way to begin.',
    },
    photos: {
      label: 'Photos',
      title: 'Let us see you',
      hint: 'Add 2 to 6 recent photos. Hold one to move it.',
    },
  },
  date: {
    month: { label: 'Month', placeholder: 'MM' },
    day: { label: 'Day', placeholder: 'DD' },
    year: { label: 'Year', placeholder: 'YYYY' },
    readBack: '{{date}}. That makes you {{age}}.',
  },
  examples: {
    pronouns: 'she/her, he/him, they/them…',
    job: 'Architect, nurse, founder…',
    education: 'Howard, the Navy, self-taught…',
  },
  pronouns: 'Pronouns (optional)',
  genderWords: 'In your own words (optional)',
  genderWordsHint: 'Shown on your profile in place of the choice above.',
  toGo_one: '1 more character to go',
  toGo_other: '{{count}} more characters to go',
  prompts: {
    choose: 'Choose a prompt',
    change: 'Change',
    changeNamed: 'Change the prompt “{{prompt}}”',
    placeholder: 'Your answer',
  },
  agreement: 'By submitting, you accept our values and terms.',
  pages: { values: 'Our values', terms: 'Terms', privacy: 'Privacy' },
  submit: 'Submit',
  overview: {
    title: 'Your application',
    waitlisted: {
      hint: 'The committee sees your edits once you submit them. You keep your place in line.',
      action: 'Submit changes',
    },
    changes_requested: {
      hint: 'Edit what the note asks for, then resubmit.',
      action: 'Resubmit',
    },
    updated: 'Your application is updated.',
  },
};

export const errors = {};
