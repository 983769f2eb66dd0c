export const text = {
  subtitle: 'Newest first',
  search: 'First name or phone',
  erased: 'Erased profile',
  phoneEnding: 'Phone ending in {{digits}}',
  withApple: 'Signs in with Apple',
  showEveryone: 'Show everyone',
  empty: {
    everyone: { title: 'No members yet', message: 'People appear here as they join.' },
    name: { title: 'Nobody by that name', message: 'Try the first few letters of a first name.' },
    phone: {
      title: 'Nobody has that number',
      message: 'Enter the whole number, with its country code if it is outside the US.',
    },
  },
  statuses: {
    draft: 'Not yet applied',
    waitlisted: 'On the waitlist',
    changes_requested: 'Asked for changes',
    accepted: 'Member',
    rejected: 'Rejected',
    removed: 'Removed',
  },
  history: { title: 'History', by: 'by {{name}}', none: 'Nothing is on record.' },
  events: {
    applied: 'Applied',
    application_accepted: 'Accepted',
    application_rejected: 'Rejected',
    application_changes_requested: 'Changes requested',
    change_approved: 'Profile change approved',
    change_refused: 'Profile change refused',
    selfie_verified: 'Verified by selfie',
    selfie_refused: 'Asked for another selfie',
    reported: 'Reported',
    report_dismissed: 'Report dismissed',
    report_upheld: 'Report upheld',
    member_warned: 'Warned',
    member_removed: 'Removed',
    photo_taken_down: 'Photo taken down',
    post_taken_down: 'Lounge post taken down',
    post_pinned: 'Lounge thread pinned',
    post_unpinned: 'Lounge thread unpinned',
    post_locked: 'Lounge thread locked',
    post_unlocked: 'Lounge thread unlocked',
    earlier_rejected: 'Rejected on an earlier account',
    earlier_removed: 'Removed on an earlier account',
    earlier_reported: 'Reported on an earlier account',
    role_granted: 'Role given',
    role_revoked: 'Role taken',
    ad_saved: 'Sponsor card saved',
    ad_deleted: 'Sponsor card deleted',
  },
  remove: {
    action: 'Remove member',
    title: 'Remove {{name}}?',
    message:
      'Their membership, matches and chats end at once, and this can’t be undone. They will read your note, but not your name.',
    confirm: 'Remove from Akoma',
    done: '{{name}} was removed.',
    noteRequired: 'Give a reason. The member will read it.',
    notes: {
      harassment: {
        label: 'Harassment',
        text: 'Your messages to other members did not show the kindness and respect that we ask of everyone here.',
      },
      dishonest: {
        label: 'Not who they say',
        text: 'Your profile did not give a true picture of who you are. Members need to be able to trust one another.',
      },
      money: {
        label: 'Selling or asking for money',
        text: 'You used Akoma to sell something or to ask for money. It is only for people looking for a relationship.',
      },
    },
    push: {
      title: 'About your membership',
      body: 'The committee has made a decision. Open Akoma to read its note.',
    },
  },
  notices: {
    note: 'In their words',
    acknowledge: 'I understand',
    warn: {
      title: 'A warning from the committee',
      message:
        'Everyone here has agreed to kindness, respect, integrity and growth. If this happens again, your membership may end.',
    },
    takeDownPhoto: {
      title: 'A photo was taken down',
      message: 'A photo of yours is no longer shown to other members.',
    },
    takeDownPost: {
      title: 'A post was taken down',
      message: 'One of your posts is no longer in the Gentry Lounge.',
    },
    reportHandled: {
      title: 'Your report was handled',
      message:
        'A person on the committee read your report and made a decision. Thank you for looking out for the community.',
    },
  },
};

export const errors = {
  ownHistory: 'Your own history is for the rest of the committee to read.',
};
