import type { PromptAnswer } from '@/domain/profile/profile';

import type { MemberName } from './cast';

type Line = [
  writer: MemberName,
  text: string,
  more?: { prompt?: PromptAnswer['q']; picture?: string },
];

export interface Conversation {
  between: [MemberName, MemberName];
  sittings: [hoursAgo: number, ...lines: Line[]][];
  /** How many of the last lines have yet to be read. */
  unread?: number;
}

export const CONVERSATIONS: Conversation[] = [
  {
    between: ['Imani', 'Julian'],
    unread: 2,
    sittings: [
      [
        100,
        ['Imani', 'Only one dish at each? That takes discipline.', { prompt: 'firstDate' }],
        ['Julian', 'It’s a rule I have never once kept.'],
        ['Julian', 'How was the clinic today?'],
        [
          'Imani',
          'A four-year-old told me I was doing a good job. I’ll be living on that all week.',
        ],
        ['Julian', 'That’s a better review than any I’ve written.'],
      ],
      [
        26,
        ['Julian', 'You said you’d defend your jollof against anyone. Bold.'],
        ['Imani', 'Undefeated since 2019.'],
      ],
      [
        0.4,
        ['Julian', '', { picture: 'man-01-c' }],
        ['Julian', 'Found the place for the rematch.'],
        ['Julian', 'Thursday at seven, then?'],
      ],
    ],
  },
  {
    between: ['Imani', 'Desmond'],
    sittings: [
      [
        120,
        ['Imani', 'Whose was the last one you found?', { prompt: 'smallJoy' }],
        ['Desmond', 'A sign painter from Macon, 1931. I stood there grinning for ten minutes.'],
      ],
      [
        28,
        ['Desmond', 'There’s a quilt show opening in the West End next month.'],
        ['Imani', 'That gallery is on my list too'],
      ],
    ],
  },
  {
    between: ['Imani', 'Elijah'],
    sittings: [
      [
        52,
        [
          'Elijah',
          'Hello, Imani. Large houseplants need large pots, and I happen to know a potter.',
        ],
        ['Elijah', '', { picture: 'man-08-b' }],
      ],
    ],
  },
  {
    between: ['Imani', 'Marcus'],
    sittings: [
      [
        76,
        ['Marcus', 'Which street? I may have recorded a neighbor.', { prompt: 'buildingToward' }],
        ['Imani', 'Just off Cascade Road. A doctor should know whose porch is whose.'],
        ['Marcus', 'My grandmother would agree with you, and then ask who your people are.'],
      ],
    ],
  },
  {
    between: ['Imani', 'Kofi'],
    sittings: [
      [
        200,
        ['Kofi', 'My timing is poor. We match, and I leave for three weeks of harvest.'],
        ['Imani', 'I accept apologies in chocolate.'],
        ['Kofi', 'Seventy percent, single hillside. It’s a promise.'],
        ['Imani', 'Safe flight to Accra!'],
      ],
    ],
  },
  {
    between: ['Julian', 'Camille'],
    unread: 1,
    sittings: [
      [
        20,
        ['Julian', 'From a pastry chef, this is a scandal. Dill or sour?', { prompt: 'surprise' }],
      ],
      [3, ['Camille', 'Half sour, and that is off the record.']],
    ],
  },
  {
    between: ['Zora', 'Marcus'],
    unread: 1,
    sittings: [
      [
        22,
        ['Marcus', 'Then where is the best bench in Atlanta?', { prompt: 'hill' }],
        ['Zora', 'Oakland Cemetery, under the big magnolia. Shade, a back, and quiet neighbors.'],
        ['Marcus', 'You just invited a historian to a cemetery. I hope you have all afternoon.'],
        ['Zora', 'I haven’t invited anybody yet.'],
        ['Zora', 'But I am free Saturday, after the crossword.'],
      ],
      [1, ['Marcus', 'Saturday it is. Tell me which bus to take.']],
    ],
  },
  {
    between: ['Caleb', 'Danielle'],
    unread: 2,
    sittings: [
      [
        21,
        ['Caleb', 'With or without the clarinet?', { prompt: 'surprise' }],
        ['Danielle', 'With. My son asks me to close the blinds first.'],
        ['Caleb', 'I’d like to make a plan, all of it. Is Sunday lunch any good?'],
      ],
      [2, ['Danielle', 'You read the whole profile.'], ['Danielle', 'Sunday is very good.']],
    ],
  },
  {
    between: ['Sage', 'Fabiola'],
    unread: 1,
    sittings: [
      [
        19,
        [
          'Sage',
          'Anyone at all? I can bring the squash. I grew too many.',
          { prompt: 'tradition' },
        ],
        ['Fabiola', 'Anyone. But whoever brings squash has to peel it.'],
        ['Sage', 'Fair terms.'],
      ],
      [4, ['Fabiola', 'Twins at dawn, everybody well. Tell me about a tree while I fall asleep.']],
    ],
  },
];
