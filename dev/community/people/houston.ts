import { GENDERS } from '@/domain/profile/profile';

import type { DemoPerson } from './person';

export const HOUSTON = {
  Monique: {
    line: 30,
    face: 'woman-17',
    age: 33,
    interestedIn: ['man'],
    home: 'pearland',
    job: 'Flight controller',
    education: 'Prairie View A&M University',
    about:
      'I help keep the space station pointed the right way, sometimes at three in the morning. On Earth I ride with my family’s trail club and lose my keys like anyone else.',
    answers: {
      tradition: 'The trail ride into the rodeo, four generations deep.',
      smallJoy: 'Stepping outside to wave as the station goes over.',
      partnership: 'Calm voices when the alarms go off.',
    },
  },
  Amara: {
    line: 31,
    face: 'woman-18',
    age: 28,
    interestedIn: GENDERS,
    home: 'montrose',
    job: 'Muralist',
    education: 'Texas Southern University',
    about:
      'If you have been stuck at a light in Third Ward, you have seen my work. Liberian and Texan in equal parts. I love whoever I love, and I will get paint on their car.',
    answers: {
      proudOf: 'A four-story portrait of our old crossing guard.',
      recharge: 'Driving to Galveston with no music on.',
      nextTrip: 'Salvador, Brazil, to look at walls.',
    },
  },
  Hodan: {
    line: 32,
    face: 'woman-19',
    age: 36,
    interestedIn: ['man'],
    home: 'sugarLand',
    job: 'Pharmacist',
    education: 'University of Minnesota',
    about:
      'Somali, from Minneapolis, and still delighted by winters without a shovel. My faith sets the pace of my day. I am looking for marriage, with plenty of laughing on the way there.',
    answers: {
      grounded: 'Dawn prayer, then ten quiet minutes with spiced tea.',
      hill: 'A banana belongs with rice. Try it before you speak.',
      giveBack: 'Going through the elders’ pillboxes after Friday prayers.',
    },
  },
  Claudette: {
    line: 33,
    face: 'woman-20',
    age: 54,
    interestedIn: ['man'],
    home: 'missouriCity',
    job: 'Family court mediator',
    education: 'Southern University',
    about:
      'I spend my days helping people part gently, and somehow it has made me a romantic. Louisiana Creole, one grandbaby, and a pair of dancing boots on their third soles.',
    answers: {
      song: 'Any zydeco with a good rubboard. Keep up.',
      signatureDish: 'Gumbo. The roux takes an hour and so should you.',
      readyFor: 'Somebody to ride to Lafayette with.',
    },
  },
  Joelle: {
    line: 34,
    face: 'woman-21',
    age: 41,
    interestedIn: ['woman'],
    home: 'heights',
    job: 'Structural engineer',
    education: 'Rice University',
    about:
      'I inspect bridges, and yes, the one you take is fine. I have a kayak, a workshop and a twelve-year-old who approved these photos. Hoping to meet a woman who says what she means.',
    answers: {
      surprise: 'Write fan letters to poets, and some write back.',
      feelLoved: 'You notice I am carrying too much before I do.',
      tenYears: 'A cabin we built, with one wall slightly off.',
    },
  },
  Dante: {
    line: 35,
    face: 'man-17',
    age: 26,
    interestedIn: GENDERS,
    home: 'montrose',
    job: 'Dance teacher',
    education: 'University of Houston',
    about:
      'I teach ballet to children and two-step to their parents. Pansexual, punctual, and raised by three aunts who will want to meet you. You do not have to be able to dance.',
    answers: {
      laugh: 'Five-year-olds taking a bow they did not earn.',
      raisedBy: 'To iron the shirt, even for a phone call.',
      idealSunday: 'Kolaches, a matinee, and my feet in a bucket of ice.',
    },
  },
  Nolan: {
    line: 36,
    face: 'man-18',
    age: 38,
    interestedIn: ['man'],
    home: 'heights',
    job: 'Meteorologist',
    education: 'Jackson State University',
    about:
      'I forecast hurricanes for the port, so I am good in a crisis and annoying about batteries. Mississippi born. I want a kind man, a long table and a dog of no particular breed.',
    answers: {
      friendsSay: 'Whether to move the wedding indoors.',
      home: 'A porch, a storm a safe way off, and nobody rushing.',
      book: '“Giovanni’s Room,” at nineteen, in one night.',
    },
  },
  Emeka: {
    line: 37,
    face: 'man-19',
    age: 34,
    interestedIn: ['woman'],
    home: 'sugarLand',
    job: 'Cancer researcher',
    education: 'Baylor College of Medicine',
    about:
      'Alief raised. I study why some tumors stop answering to treatment, and I unwind by overthinking barbecue. Uncle of the year three years running, by my own count.',
    answers: {
      signatureDish: 'Suya-rubbed brisket. Both sides of town approve.',
      buildingToward: 'Trials that enroll people who look like my mother.',
      greenFlag: 'You change your mind out loud.',
    },
  },
  Winston: {
    line: 38,
    face: 'man-21',
    age: 44,
    interestedIn: ['woman'],
    home: 'thirdWard',
    job: 'Harbor pilot',
    education: 'Texas A&M at Galveston',
    about:
      'I steer very large ships up a very narrow channel. Born in Port Antonio, Jamaica, and never far from water since. Divorced, on good terms, with a son who beats me at everything.',
    answers: {
      bestAdvice: 'Slow is smooth. Start your turn early.',
      firstDate: 'The ferry at sunset. I will not comment on the docking.',
      cookout: 'Beside the drum pan, guarding the jerk from helpers.',
    },
  },
  Gerald: {
    line: 39,
    face: 'man-22',
    age: 52,
    interestedIn: ['woman'],
    home: 'missouriCity',
    job: 'Furniture maker',
    education: 'Grambling State University',
    about:
      'Twenty years in accounting, then one woodworking class. I build dining tables now and like to think about who will argue at them. I read at night and cook on weekends.',
    answers: {
      talkForHours: 'Thomas Day, and the staircases he left all over Carolina.',
      giveBack: 'Saturday shop class for young men just home.',
      disagree: 'Measure twice before I say anything.',
    },
  },
  Onyx: {
    line: 40,
    face: 'nonbinary-04',
    age: 27,
    pronouns: 'they/she',
    interestedIn: GENDERS,
    home: 'thirdWard',
    job: 'Children’s librarian',
    education: 'University of North Texas',
    about:
      'I do all the voices at story time. After hours I sew my own clothes and host a very gentle horror movie club. Looking for someone who is soft on people and firm on plans.',
    answers: {
      kindness: 'Waiving the fine and asking how they liked the book.',
      learning: 'Sign language, from a six-year-old with high standards.',
      smallJoy: 'Putting pockets in everything.',
    },
  },
} satisfies Record<string, DemoPerson>;
