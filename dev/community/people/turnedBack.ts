import type { DemoPerson } from './person';

export const TURNED_BACK = {
  Noelle: {
    line: 53,
    face: 'woman-22',
    age: 33,
    blurred: true,
    interestedIn: ['man'],
    home: 'smyrna',
    job: 'Event florist',
    education: 'Albany State University',
    about:
      'I do the flowers for other people’s weddings forty weekends a year, and I still tear up at the vows. Looking for a patient man with no pollen allergies.',
    answers: {
      smallJoy: 'The flower market before the sun is up.',
      friendsSay: 'A centerpiece made from whatever is in the yard.',
      readyFor: 'Being a guest of honor for once.',
    },
  },
  Vince: {
    line: 54,
    face: 'man-24',
    age: 37,
    blurred: true,
    interestedIn: ['woman'],
    home: 'buckhead',
    job: 'Wealth coach',
    education: 'Self-taught',
    about:
      'I help driven people unlock passive income. Match with me for a free consultation and a members’ discount on my twelve-week course. Places are limited.',
    answers: {
      buildingToward: 'Five hundred new clients this year.',
      firstDate: 'My Thursday seminar. Bring a friend.',
      greenFlag: 'You are ready to invest in yourself today.',
    },
  },
} satisfies Record<string, DemoPerson>;
