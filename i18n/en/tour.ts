export const text = {
  title: 'How Discover works',
  position: '{{number}} of {{total}}',
  next: 'Next',
  skip: 'Skip',
  finish: 'Start discovering',
  choose: {
    title: 'One person at a time',
    message:
      'Swipe right to like and left to pass, or use the buttons. Tap a photo for the next one, and the arrow for the whole profile.',
  },
  share: {
    title: 'See what you share',
    message:
      'Members who want what you want come sooner, and the card says why. Filters narrow it down.',
  },
  write: {
    title: 'Say the first word',
    message:
      'When you like each other, it’s a match. If you’d rather not wait, the star sends a direct message.',
    example: 'Which record goes on first?',
  },
};

export const errors = {};
