import { GENDERS } from '@/domain/profile/profile';

import type { DemoPerson } from './person';

export const WAITLIST = {
  Simone: {
    line: 41,
    face: 'woman-05',
    age: 29,
    interestedIn: ['man'],
    home: 'midtown',
    job: 'Civil rights attorney',
    education: 'Howard University',
    about:
      'Savannah raised me and Atlanta kept me. Most weekends you’ll find me on a trail or at my aunt’s table. I want a partner who has plans of his own and room for mine.',
    answers: {
      buildingToward: 'A seat on the bench before I turn fifty.',
      kindness: 'Remembering what I said last week.',
      idealSunday: 'Nowhere to be, and greens on the stove.',
    },
  },
  Darius: {
    line: 42,
    face: 'man-13',
    age: 35,
    interestedIn: ['woman'],
    home: 'decatur',
    job: 'Optometrist',
    education: 'Xavier University of Louisiana',
    about:
      'I run a small practice with my sister, and we are still speaking. I collect film cameras, cook from one cookbook at a time, and am ready to share a grocery list.',
    answers: {
      smallJoy: 'A child seeing leaves on a tree for the first time.',
      firstDate: 'One roll of film, one long walk, twelve pictures each.',
      friendsSay: 'An honest opinion on the frames.',
    },
  },
  Folake: {
    line: 43,
    face: 'woman-12',
    age: 32,
    interestedIn: ['man'],
    home: 'thirdWard',
    job: 'Geologist',
    education: 'University of Texas at Austin',
    about:
      'I map where the ground can hold heat and water for the next hundred years. Ibadan born, Houston grown, and the one who ties everybody’s gele at weddings. I would like a turn.',
    answers: {
      talkForHours: 'Road cuts. I will ask you to pull over.',
      tradition: 'Kneeling to greet my elders, even at the airport.',
      nextTrip: 'Iceland, to stand on two plates at once.',
    },
  },
  Remy: {
    line: 44,
    face: 'nonbinary-01',
    age: 28,
    pronouns: 'they/them',
    interestedIn: GENDERS,
    home: 'westEnd',
    job: 'Costume designer',
    education: 'Savannah College of Art and Design',
    about:
      'I dress actors for the shows that film here, and I can tell your decade from your collar. Martinican mother, Memphis father. I am after something tender and built to last.',
    answers: {
      hill: 'Everyone looks better once the trousers are hemmed.',
      recharge: 'Estate sales, alone, with a large coffee.',
      feelLoved: 'You stay for the credits to find my name.',
    },
  },
  Isaiah: {
    line: 45,
    face: 'man-16',
    age: 41,
    interestedIn: ['woman'],
    home: 'marietta',
    job: 'Hospice chaplain',
    education: 'Vanderbilt University',
    about:
      'My work has taught me what people wish they had said, so I try to say it early. I am lighter company than you would guess. Army veteran, father of twins, terrible golfer.',
    answers: {
      grounded: 'Making pancakes in the shapes my girls request.',
      surprise: 'Do stand-up on the first Monday of the month.',
      partnership: 'Telling the truth while it is still small.',
    },
  },
  Nia: {
    line: 46,
    face: 'woman-07',
    age: 27,
    interestedIn: ['man', 'woman'],
    home: 'oldFourthWard',
    job: 'Security engineer',
    education: 'North Carolina A&T',
    about:
      'I keep a credit union’s computers safe and my family’s passwords long. Outside work I lift, bake bread and plan trips in more detail than anybody asked for.',
    answers: {
      proudOf: 'Paying off my mother’s car without telling her.',
      learning: 'The cello. My neighbors are being brave.',
      greenFlag: 'You have friends from every part of your life.',
    },
  },
  Jabari: {
    line: 47,
    face: 'man-20',
    age: 30,
    interestedIn: ['woman'],
    home: 'bronzeville',
    job: 'Chemistry teacher',
    education: 'University of Illinois',
    about:
      'South Side all my life. I teach eleventh grade, set small approved fires, and ride the lakefront until it freezes. I want the kind of marriage my grandparents made look easy.',
    answers: {
      song: 'Whatever my uncle puts on for the steppers.',
      giveBack: 'Free tutoring at the barbershop, every other Saturday.',
      laugh: 'Lab reports that begin “In my defense.”',
    },
  },
  Renée: {
    line: 48,
    face: 'woman-22',
    age: 46,
    interestedIn: ['man'],
    home: 'stoneMountain',
    job: 'Real estate appraiser',
    education: 'Tennessee State University',
    about:
      'I have walked through six thousand houses and still love seeing how people live. My youngest just left for college, and I have taken up birding with alarming speed.',
    answers: {
      home: 'Wherever the good skillet is.',
      readyFor: 'Dinner conversation that is not about applications.',
      smallJoy: 'The wren who shouts at me every morning.',
    },
  },
  Theo: {
    line: 49,
    face: 'man-23',
    age: 26,
    interestedIn: ['man', 'nonbinary'],
    home: 'kirkwood',
    job: 'Speech therapist',
    education: 'Georgia State University',
    about:
      'I stuttered as a boy and now help children find their own pace. I am a good listener, a fair gardener and a ruthless Uno player. I would like to be somebody’s first call.',
    answers: {
      kindness: 'Letting a person finish their own sentence.',
      cookout: 'At the children’s table, by popular demand.',
      tenYears: 'Two kids, a fig tree and a very used library card.',
    },
  },
  Aaliyah: {
    line: 50,
    face: 'woman-23',
    age: 24,
    interestedIn: ['man'],
    home: 'collegePark',
    job: 'Dental student',
    education: 'Spelman College',
    about:
      'Second year of dental school, first in my family to get this far. I sing alto on Sundays and study the rest of the week, but I make time for what matters to me.',
    answers: {
      buildingToward: 'A dental van for the counties that have no dentist.',
      raisedBy: 'That you never visit anyone empty-handed.',
      signatureDish: 'Pound cake. I see the conflict of interest.',
    },
  },
  Idris: {
    line: 51,
    face: 'man-24',
    age: 36,
    interestedIn: ['woman'],
    home: 'pearland',
    job: 'Court interpreter',
    education: 'University of Houston',
    about:
      'Born in Khartoum, here since I was fourteen. I carry other people’s words all day and choose my own with care. I play the oud for friends and soccer for my cardiologist.',
    answers: {
      book: '“Season of Migration to the North,” in both languages.',
      disagree: 'Check first that we mean the same thing by the word.',
      tradition: 'Setting one more place than we have guests.',
    },
  },
  Gwen: {
    line: 52,
    face: 'woman-24',
    age: 50,
    interestedIn: ['woman'],
    home: 'eastPoint',
    job: 'Park ranger',
    education: 'Alabama A&M University',
    about:
      'Twenty-five years in a flat hat, from the Smokies to Auburn Avenue. I came out at forty-four and have been in a good mood since. I own two sleeping bags and use one.',
    answers: {
      firstDate: 'An easy trail. I carry the sandwiches.',
      bestAdvice: 'It is not late if you are the one setting the table.',
      talkForHours: 'The Buffalo Soldiers who first guarded Yosemite.',
    },
  },
} satisfies Record<string, DemoPerson>;
