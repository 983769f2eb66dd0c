export const text = {
  details: 'Details',
  editSection: 'Edit {{title}}',
  preview: { open: 'Preview', title: 'As members see you', card: 'Card', whole: 'Full profile' },
  notes: {
    name: 'The committee checks a new name first. Members see your current one until then.',
    birthdate:
      'The committee checks a new birthdate first. Members see your current age until then.',
    photos:
      'The committee checks new photos first. One that you remove goes at once, as long as two approved photos remain.',
    city: 'This is for when you move. You can move away once every {{days}} days, and correct your place nearby at any time.',
  },
  move: {
    title: 'Make {{city}} your home?',
    message: 'You won’t be able to move again for {{days}} days.',
    confirm: 'I’ve moved',
  },
  saved: 'Your profile is saved.',
  discard: { title: 'Discard your changes?', confirm: 'Discard', cancel: 'Keep editing' },
  approved: {
    name: 'Your new name is approved',
    birthdate: 'Your new birthdate is approved',
    photo: 'Your new photo is approved',
    push: 'Your profile is up to date.',
  },
  refused: {
    name: 'Your new name wasn’t approved',
    birthdate: 'Your new birthdate wasn’t approved',
    photo: 'A new photo wasn’t approved',
    push: 'Open your profile to read why.',
    dismiss: 'Got it',
  },
  review: {
    order: 'Names and birthdates too',
    empty: {
      title: 'No changes are waiting',
      message: 'New photos, names and birthdates appear here as members save them.',
    },
    kinds: { name: 'Name', birthdate: 'Birthdate', photo: 'Photo' },
    count_one: '1 change',
    count_other: '{{count}} changes',
    waiting: 'waiting {{time}}',
    current: 'Members see now',
    approvedPhotos: 'Approved photos',
    proposed: { name: 'New name', birthdate: 'New birthdate', photo: 'New photo' },
    dateAndAge: '{{date}} (age {{age}})',
    approve: 'Approve',
    refuse: 'Refuse',
    refuseTitle: 'Refuse this change',
    reasonHint: '{{name}} will read your note, and can try again.',
    reasonRequired: 'Give a reason. The member will read it.',
    reasons: {
      unclear: {
        label: 'Not clear',
        text: 'We can’t see your face clearly in this photo. Please try a sharper, brighter one.',
      },
      someoneElse: {
        label: 'Someone else',
        text: 'We couldn’t tell that this photo is of you. Please choose one that plainly is.',
      },
      unsuitable: {
        label: 'Not suitable',
        text: 'This photo doesn’t fit the community’s values. Please choose another.',
      },
      notAName: { label: 'Not a first name', text: 'Please use the first name that you go by.' },
      tooDifferent: {
        label: 'Too different',
        text: 'This date is far from the one you applied with. Please write to us if that one was a mistake.',
      },
    },
  },
};

export const errors = {
  changeGone: 'This change was withdrawn, or someone else has decided it.',
  movedRecently_one: 'You moved recently. You can move again tomorrow.',
  movedRecently_other: 'You moved recently. You can move again in {{count}} days.',
};
