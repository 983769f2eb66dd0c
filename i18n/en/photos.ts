export const text = {
  add: 'Add a photo',
  library: 'Choose from your photos',
  camera: 'Take a photo',
  numbered: 'Photo {{number}}',
  main: 'Main',
  inReview: 'In review',
  uploading: 'Uploading',
  notUploaded: 'Not uploaded',
  tapToRetry: 'Tap to retry',
  makeMain: 'Make it my main photo',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  remove: 'Remove',
  removeNumbered: 'Remove photo {{number}}',
  stillUploading: 'Your photos are still uploading. Give them a moment.',
  someNotUploaded: 'A photo isn’t uploaded. Retry it or remove it.',
  roomFor_one: 'There’s room for one photo, so we took the first.',
  roomFor_other: 'There’s room for {{count}} photos, so we took the first {{count}}.',
  openSettings: 'Open Settings',
  notNow: 'Not now',
  denied: {
    library: {
      title: 'Akoma can’t open your photos',
      message: 'To add one, allow photo access in Settings. We only see the ones you choose.',
    },
    camera: {
      title: 'Akoma can’t use your camera',
      message: 'To take a photo, allow camera access in Settings.',
    },
    selfie: {
      title: 'Akoma can’t use your camera',
      message: 'To take your selfie, allow camera access in Settings. You can pick up right here.',
    },
  },
  advice: {
    title: 'What the committee looks for',
    face: 'Your face, clear and well lit',
    alone: 'Just you in the first photo',
    life: 'One that shows the life you lead',
  },
};

export const errors = {
  photoTooLarge: 'That photo is over {{megabytes}} MB. Choose a smaller one.',
  notAPhoto: 'We can’t open that as a photo. Try a JPEG or PNG.',
  heicUnreadable: 'We can’t open that HEIC photo here. Save it as a JPEG and try again.',
};
