import { GENDERS } from '@/domain/profile/profile';

import type { DemoPerson } from './person';

export const ATLANTA_MEN = {
  Malcolm: {
    line: 14,
    face: 'man-12',
    age: 33,
    interestedIn: ['woman'],
    home: 'westEnd',
    job: 'Architect',
    education: 'Hampton University',
    about:
      'I design libraries and schools, and I am slowly mending a 1920s bungalow that fights back. I call when I say I will. Looking for someone to pick paint colors with.',
    answers: {
      idealSunday: 'Early service, a long brunch, then records until the sun goes down.',
      talkForHours: 'Porches, and what a street loses without them.',
      readyFor: 'A second chair that is not for my coat.',
    },
  },
  Julian: {
    line: 15,
    face: 'man-01',
    age: 34,
    interestedIn: ['woman'],
    home: 'oldFourthWard',
    job: 'Food writer',
    education: 'Morehouse College',
    about:
      'I write about the people behind small restaurants, so I know where to eat and whose aunt is really in charge. I run slowly, tip well and ask a lot of follow-up questions.',
    answers: {
      firstDate: 'Three stops on Buford Highway, one dish at each.',
      hill: 'The best table is the one nearest the kitchen.',
      raisedBy: 'To thank the cook before I sit down.',
    },
  },
  Xavier: {
    line: 16,
    face: 'man-02',
    age: 39,
    interestedIn: ['woman'],
    home: 'buckhead',
    job: 'Music rights attorney',
    education: 'New York University',
    about:
      'I make sure songwriters get paid. Brooklyn raised by Panamanian parents, and eight years into loving the South. I keep a bag packed and a standing Sunday call with my mother.',
    answers: {
      nextTrip: 'Ghana in December, with a list of forty places to eat.',
      proudOf: 'Winning back an eighty-year-old singer’s first record.',
      song: 'Anything by El General. My knees file an appeal later.',
    },
  },
  Desmond: {
    line: 17,
    face: 'man-03',
    age: 30,
    interestedIn: ['woman'],
    home: 'midtown',
    job: 'Museum conservator',
    education: 'University of Delaware',
    about:
      'I clean old paintings with very small swabs, so patience is not a problem. Quiet at first, then hard to stop. Weekends are for galleries, bike rides and my nephew’s chess career.',
    answers: {
      smallJoy: 'Finding a painter’s thumbprint under the varnish.',
      partnership: 'Repairing things early, and with care.',
      surprise: 'Follow professional wrestling very closely.',
    },
  },
  Raymond: {
    line: 18,
    face: 'man-04',
    age: 60,
    interestedIn: ['woman'],
    home: 'cascade',
    job: 'Retired fire captain',
    education: 'Georgia State University',
    about:
      'Thirty-two years with the department, widowed for six. I keep bees now, which my daughters find hilarious. I have loved well once and believe it can be done again.',
    answers: {
      learning: 'Italian. So far I can order and apologize.',
      kindness: 'Bringing the neighbor’s bins up and never mentioning it.',
      signatureDish: 'Firehouse chili. I only know how to make it for fourteen.',
    },
  },
  Andre: {
    line: 19,
    face: 'man-05',
    age: 28,
    interestedIn: ['woman'],
    home: 'eastPoint',
    job: 'Physical therapist',
    education: 'University of Georgia',
    about:
      'I ran hurdles until my knee had other ideas, and the person who got me walking gave me a career. Cheerful before sunrise, which I understand is not for everyone.',
    answers: {
      friendsSay: 'Moving day. I bring the truck and correct their lifting.',
      proudOf: 'A patient of ninety who danced at her grandson’s wedding.',
      cookout: 'Losing a footrace to a seven-year-old, convincingly.',
    },
  },
  Marcus: {
    line: 20,
    face: 'man-06',
    age: 37,
    interestedIn: ['woman'],
    home: 'decatur',
    job: 'History professor',
    education: 'Duke University',
    about:
      'I teach Reconstruction and spend summers recording elders on the Sea Islands, where my people are from. I grade with a green pen because it seems kinder.',
    answers: {
      home: 'Marsh air, red rice and my grandmother’s screen door.',
      book: '“The Warmth of Other Suns.” It made me ask who stayed.',
      bestAdvice: 'Ask the question, then hush.',
    },
  },
  Caleb: {
    line: 21,
    face: 'man-07',
    age: 32,
    interestedIn: ['woman'],
    home: 'grantPark',
    job: 'Veterinarian',
    education: 'Tuskegee University',
    about:
      'I grew up on a pecan farm outside Albany and now treat city dogs with better wardrobes than mine. Even-tempered, a little shy, and serious about finding my person.',
    answers: {
      grounded: 'Driving home every November for the harvest.',
      greenFlag: 'You greet the dog, and then the person holding it.',
      laugh: 'Cats coming out of anesthesia with a grudge.',
    },
  },
  Elijah: {
    line: 22,
    face: 'man-08',
    age: 29,
    pronouns: 'he/him',
    interestedIn: GENDERS,
    home: 'kirkwood',
    job: 'Ceramicist',
    education: 'Savannah College of Art and Design',
    about:
      'I make plates for restaurants and teach a Thursday class for nervous beginners. Bi, soft-spoken, usually dusty. I fall for people who care a great deal about one odd thing.',
    answers: {
      firstDate: 'You make a terrible bowl, and I keep it forever.',
      feelLoved: 'Someone uses the good mug on an ordinary day.',
      recharge: 'Sitting up with the kiln and a long novel.',
    },
  },
  Tunde: {
    line: 23,
    face: 'man-09',
    age: 35,
    interestedIn: ['woman'],
    home: 'sandySprings',
    job: 'Solar company founder',
    education: 'Carnegie Mellon University',
    about:
      'Lagos taught me what a power cut costs, so now I put panels on churches and schools. Eldest son, learning to delegate. I leave the office at six and mean it.',
    answers: {
      buildingToward: 'A thousand roofs, and time to coach a team.',
      disagree: 'Ask what I missed. There is usually something.',
      song: '“Ye.” I become a much taller man.',
    },
  },
  Kwame: {
    line: 24,
    face: 'man-10',
    age: 40,
    interestedIn: ['woman'],
    home: 'smyrna',
    job: 'Anesthesiologist',
    education: 'Meharry Medical College',
    about:
      'Born in Kumasi, raised in Columbus, Ohio. People fall asleep when I talk, but only at work. I play bass in a band of doctors, and we are better than that sounds.',
    answers: {
      tradition: 'Naming a child for the day they arrive. I am a Saturday.',
      tenYears: 'Fewer shifts, a mango tree, somebody’s homework on the table.',
      smallJoy: 'Fried plantain, eaten standing at the stove.',
    },
  },
  Kofi: {
    line: 25,
    face: 'man-11',
    age: 31,
    interestedIn: ['woman', 'nonbinary'],
    home: 'collegePark',
    job: 'Cocoa importer',
    education: 'University of Ghana',
    about:
      'I buy from farmers my father grew up with and sell to chocolate makers here. I am in Accra four times a year and always come back with gifts. Tell me your size in fabric.',
    answers: {
      talkForHours: 'Why one hillside tastes of cherries and the next does not.',
      raisedBy: 'That a fair price is a form of respect.',
      idealSunday: 'Pickup soccer, a nap I deny taking, then groundnut soup.',
    },
  },
  Terrence: {
    line: 26,
    face: 'man-14',
    age: 45,
    interestedIn: ['man'],
    home: 'midtown',
    job: 'Choir director',
    education: 'Oberlin Conservatory',
    about:
      'I get eighty people to breathe at the same time, twice a week. Godfather of six and host of every holiday. I would like to meet a man who stays to help with the chairs.',
    answers: {
      readyFor: 'A husband. I have already chosen the processional.',
      kindness: 'Standing a strong singer next to a scared one.',
      hill: 'Not every song needs a key change. Most do.',
    },
  },
  Micah: {
    line: 27,
    face: 'man-15',
    age: 24,
    pronouns: 'he/him',
    interestedIn: GENDERS,
    home: 'oldFourthWard',
    job: 'Game animator',
    education: 'Ringling College of Art and Design',
    about:
      'I make cartoon characters walk, so I am probably studying how you cross a room. Trans, Afro-Dominican, and the cousin who fixes the wifi. I date slowly and with snacks.',
    answers: {
      learning: 'My abuela’s sancocho. She measures in “enough.”',
      friendsSay: 'A drawn birthday card, never once on time.',
      cookout: 'Running the dominoes table with unearned confidence.',
    },
  },
} satisfies Record<string, DemoPerson>;
