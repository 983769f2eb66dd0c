import { GENDERS } from '@/domain/profile/profile';

import type { DemoPerson } from './person';

export const ATLANTA_WOMEN = {
  Imani: {
    line: 1,
    face: 'woman-01',
    age: 31,
    interestedIn: ['man'],
    home: 'midtown',
    job: 'Pediatrician',
    education: 'Spelman College',
    about:
      'I look after small people all week and large houseplants all weekend. Looking for someone steady, curious and quick to laugh.',
    answers: {
      buildingToward: 'A clinic of my own, on the street where I grew up.',
      signatureDish: 'Jollof, learned from a roommate and defended ever since.',
      feelLoved: 'There is a plate waiting after a night on call.',
    },
  },
  Zora: {
    line: 2,
    face: 'woman-02',
    age: 29,
    interestedIn: ['man'],
    home: 'oldFourthWard',
    job: 'Transit planner',
    education: 'Georgia Tech',
    about:
      'I draw bus routes for a living and ride every one before I sign off on it. Youngest of five, so I negotiate well and eat fast. I would like to slow down with somebody.',
    answers: {
      firstDate: 'We pick a train stop neither of us knows, and find lunch.',
      hill: 'A city is only as good as its benches.',
      smallJoy: 'The Saturday crossword, on the phone with my dad.',
    },
  },
  Camille: {
    line: 3,
    face: 'woman-03',
    age: 34,
    interestedIn: ['man'],
    home: 'decatur',
    job: 'Pastry chef',
    education: 'Johnson & Wales University',
    about:
      'New Orleans born, up at four, done by two. I bake for a hotel and test recipes on my neighbors. If you are free on a Tuesday afternoon, we already have something rare.',
    answers: {
      home: 'Chicory coffee and three people talking at once.',
      surprise: 'Would rather have a pickle than dessert.',
      partnership: 'One of us washes, one dries, and nobody keeps score.',
    },
  },
  Adaeze: {
    line: 4,
    face: 'woman-04',
    age: 38,
    interestedIn: ['man'],
    home: 'buckhead',
    job: 'Financial planner',
    education: 'Emory University',
    about:
      'Enugu until twelve, Maryland until college. I help families talk about money without anyone leaving the table. Off the clock I play tennis with more heart than backhand.',
    answers: {
      talkForHours: 'How my grandmother’s market savings circle outperformed her bank.',
      greenFlag: 'You can say “I don’t know” and look comfortable.',
      tenYears: 'Summers here, Christmases in Enugu, a full car both ways.',
    },
  },
  Lorraine: {
    line: 5,
    face: 'woman-06',
    age: 57,
    interestedIn: ['man'],
    home: 'cascade',
    job: 'High school principal',
    education: 'Clark Atlanta University',
    about:
      'Thirty years in schools, two grown sons, and a house that has finally gone quiet. I like live theater, early flights and a man who reads the plaque at the museum.',
    answers: {
      learning: 'To swim. I have reached the deep end and I have opinions.',
      readyFor: 'Good company that does not need raising.',
      laugh: 'The excuses ninth graders think I have never heard.',
    },
  },
  Maya: {
    line: 6,
    face: 'woman-08',
    age: 27,
    pronouns: 'she/her',
    interestedIn: GENDERS,
    home: 'kirkwood',
    job: 'Sound engineer',
    education: 'Middle Tennessee State University',
    about:
      'I mix live shows, so my nights are loud and I keep my days soft. Queer, close to my mother, and devoted to an elderly beagle named Quincy.',
    answers: {
      song: '“Before I Let Go.” I will leave the mixing desk for it.',
      recharge: 'Recording rain on different roofs. Tin is winning.',
      kindness: 'Learning the names of the people who load the truck.',
    },
  },
  Selam: {
    line: 7,
    face: 'woman-09',
    age: 32,
    interestedIn: ['man'],
    home: 'decatur',
    job: 'Epidemiologist',
    education: 'Johns Hopkins University',
    about:
      'I track outbreaks, which makes me careful at buffets and calm nearly everywhere else. Raised between Addis Ababa and Silver Spring. Hoping for a friendship that turns into a family.',
    answers: {
      tradition: 'Coffee roasted at home, three rounds, no phones.',
      friendsSay: 'Reading the whole lease before they sign it.',
      nextTrip: 'Japan, for the trains as much as the food.',
    },
  },
  Brielle: {
    line: 8,
    face: 'woman-10',
    age: 25,
    interestedIn: ['man'],
    home: 'smyrna',
    job: 'Airline first officer',
    education: 'Tuskegee University',
    about:
      'I fly regional jets and have seen every small airport in the South. Home three or four days a week, and fully there when I am. Roller skates live in my trunk.',
    answers: {
      proudOf: 'The little girl in 2A who asked to see my wings.',
      idealSunday: 'Feet on the ground, skates by six.',
      grounded: 'My grandfather still asks if I checked the tires.',
    },
  },
  Tamsin: {
    line: 9,
    face: 'woman-11',
    age: 36,
    interestedIn: ['woman'],
    home: 'grantPark',
    job: 'Documentary editor',
    education: 'Goldsmiths, University of London',
    about:
      'South Londoner with Bajan parents. I came for one film and stayed for the trees. I listen for a living, and I would love to meet a woman who tells a story the long way.',
    answers: {
      hill: 'Tea is not made in a microwave. I have been very patient.',
      disagree: 'Take a walk, then come back with a shorter version.',
      book: '“Small Island.” I rang my gran the moment I finished.',
    },
  },
  Yvette: {
    line: 10,
    face: 'woman-13',
    age: 48,
    interestedIn: ['man', 'woman'],
    home: 'eastPoint',
    job: 'Bookshop owner',
    education: 'Fisk University',
    about:
      'I left corporate law at forty to sell books, and have not missed it for an hour. One daughter at college, one cat on the payroll. Tell me the last thing you could not put down.',
    answers: {
      giveBack: 'Every child who can write their name gets a first book free.',
      firstDate: 'Ten dollars each, one used bookstore, and we choose for each other.',
      bestAdvice: 'You can be tired or you can be bitter. Go to bed.',
    },
  },
  Danielle: {
    line: 11,
    face: 'woman-14',
    age: 42,
    interestedIn: ['man'],
    home: 'sandySprings',
    job: 'Supply chain director',
    education: 'Florida A&M University',
    about:
      'I get medicine to hospitals on time, and my nine-year-old to soccer nearly on time. Former marching band clarinet. I am happy, and would like somebody to be happy next to.',
    answers: {
      cookout: 'Holding the list of who said they would bring ice.',
      surprise: 'Can still do the whole halftime show from 2004.',
      feelLoved: 'Someone else makes the plan, all of it.',
    },
  },
  Fabiola: {
    line: 12,
    face: 'woman-15',
    age: 30,
    interestedIn: ['woman', 'nonbinary'],
    home: 'westEnd',
    job: 'Nurse midwife',
    education: 'University of Miami',
    about:
      'Haitian, from North Miami, fluent in three languages and in people who say they are fine. I have caught four hundred babies and still cry at about half.',
    answers: {
      tradition: 'Soup joumou on January first, for anyone who knocks.',
      recharge: 'Floating in any water that will have me.',
      greenFlag: 'You are gentle when you are in a hurry.',
    },
  },
  Kendall: {
    line: 13,
    face: 'woman-16',
    age: 23,
    interestedIn: GENDERS,
    home: 'westEnd',
    job: 'Robotics technician',
    education: 'Kennesaw State University',
    about:
      'I repair warehouse robots and coach a middle school team that builds better ones. First apartment, first tomato plant, first time dating on purpose.',
    answers: {
      learning: 'Bouldering, mostly the falling part.',
      laugh: 'My own robots, when they give up and spin.',
      buildingToward: 'An engineering degree, two night classes at a time.',
    },
  },
} satisfies Record<string, DemoPerson>;
