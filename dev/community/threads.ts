import type { Topic } from '@/domain/lounge/post';

import type { MemberName } from './cast';

interface DemoThread {
  topic: Topic;
  title: string;
  /** Hours ago, for the first post and the last. */
  hours: [number, number];
  pinned?: boolean;
  /** The opening post, then the replies. */
  posts: [author: MemberName, body: string, manner?: 'incognito'][];
}

export const THREADS: DemoThread[] = [
  {
    topic: 'love',
    title: 'When do you bring up money?',
    hours: [9, 0.2],
    posts: [
      [
        'Adaeze',
        'Third date felt early and six months felt late. What has worked for you?\n\nI do this for a living, and I still rehearse it in the car.',
      ],
      [
        'Claudette',
        'I meet couples at the other end. Nobody has ever told me they talked about it too soon.',
      ],
      [
        'Kwame',
        'Habits first, numbers later. “What did money feel like in your house growing up?” tells me more than a credit score.',
      ],
      ['Adaeze', 'Kwame, I’m borrowing that for work and for Friday.'],
      [
        'Tunde',
        'I send money home every month and always will. I say so by the fourth date, because it’s part of who you’d be choosing.',
      ],
      [
        'Camille',
        'I said my student loan balance out loud over dessert once. He said his. We ordered a second dessert.',
      ],
      [
        'Raymond',
        'My late wife and I did the bills together on the first Sunday of the month, with music on. Start when you’d start anything you mean to do for thirty years.',
      ],
    ],
  },
  {
    topic: 'career',
    title: 'Dating while making partner',
    hours: [5, 1],
    posts: [
      [
        'Malcolm',
        'Seventy-hour weeks, and I still want to show up well for someone. Is it fair to start something now, or should I wait for the vote?',
        'incognito',
      ],
      [
        'Yvette',
        'I waited for the vote. Then there was another thing to wait for. Start now, and be honest about the hours.',
      ],
      [
        'Winston',
        'I work two weeks on, two off. People can live with a hard schedule. What wears them down is “maybe.”',
      ],
      ['Imani', 'Residency taught me that one protected evening beats three canceled ones.'],
      ['Malcolm', 'Thursday evenings are now blocked. Thank you, all of you.', 'incognito'],
    ],
  },
  {
    topic: 'travel',
    title: 'Accra in December',
    hours: [30, 3],
    posts: [
      [
        'Desmond',
        'Who is going, and where are we eating? It’s my first time, and I’m booking early for once.',
      ],
      [
        'Kwame',
        'Waakye before nine in the morning, from whoever has the longest line. Then give Kumasi two days, or my mother will hear about it.',
      ],
      [
        'Lorraine',
        'Go to Cape Coast, and plan nothing for the evening after. You’ll want the quiet.',
      ],
      [
        'Tunde',
        'Lagos is an hour away by air, if you’d like to try real jollof while you’re in the area.',
      ],
      ['Kwame', 'Kindness, respect, integrity and growth, Tunde. You signed it.'],
    ],
  },
  {
    topic: 'wellness',
    title: 'What does rest look like for you?',
    hours: [52, 7],
    posts: [
      [
        'Imani',
        'I tell parents all day to protect their sleep, then chart until midnight. What do you do that isn’t secretly more work?',
      ],
      ['Raymond', 'Bees. You can’t hurry around them. They let you know.'],
      [
        'Terrence',
        'Therapy on Tuesdays, three years now. I went to fix one thing and stayed because I liked being listened to.',
        'incognito',
      ],
      ['Ari', 'One long walk a week with nothing in my ears. For a radio person, that’s a fast.'],
    ],
  },
  {
    topic: 'wealth',
    title: 'Keeping Grandmother’s land in the family',
    hours: [75, 22],
    posts: [
      [
        'Lorraine',
        'Forty-one acres in south Georgia, nineteen cousins and no will. I’d like us to be the generation that sorts it out. Where did you begin?',
      ],
      [
        'Yvette',
        'With the family tree, on paper, before any lawyer. Then find one who knows heirs’ property. And check today that the taxes are paid.',
      ],
      [
        'Claudette',
        'Hold the first meeting with nothing to sign. Let everyone say what the place means to them.',
      ],
      [
        'Lorraine',
        'The taxes are paid, and the reunion has a new agenda item. After the fish fry.',
      ],
    ],
  },
  {
    topic: 'faith',
    title: 'Same values, different pews',
    hours: [100, 46],
    posts: [
      [
        'Terrence',
        'I’m at church three days a week. The kindest man I’ve met in years hasn’t been since he was twelve. Has anyone made that work?',
      ],
      [
        'Winston',
        'My father was Anglican and my mother Adventist. They lost the whole weekend to it, and had fifty-one good years.',
      ],
      [
        'Ari',
        'Ask him why he left, and listen without defending the building. Some of us have reasons.',
      ],
      ['Terrence', 'I asked. We talked until they put the chairs up. He helped.'],
    ],
  },
  {
    topic: 'culture',
    title: 'One book you’d hand a second date',
    hours: [130, 70],
    posts: [
      ['Yvette', 'Not your most impressive one. The one that explains you. Mine is “Maud Martha.”'],
      ['Malcolm', '“The Yellow House.” I’ve never looked at a floor plan the same way.'],
      [
        'Camille',
        'Edna Lewis, “The Taste of Country Cooking.” If it comes back with a stain on it, there’s a third date.',
      ],
    ],
  },
  {
    topic: 'events',
    title: 'First Sunday supper in Atlanta',
    hours: [160, 96],
    pinned: true,
    posts: [
      [
        'Camille',
        'One long table, twelve chairs, five o’clock. Yvette is lending us the bookshop, and I’m bringing dessert. Say so here if you’d like a seat.',
      ],
      ['Desmond', 'A seat, please. I can bring flowers and carry things.'],
      ['Claudette', 'Houston is watching with envy. Winston, shall we start our own?'],
      ['Winston', 'Name the Sunday. I’ll do the fish.'],
    ],
  },
];
