import type { Article } from './article';

export const values: Article = () => ({
  summary:
    'Akoma is the Akan word for heart, and the Adinkra symbol of patience and goodwill. Everyone here has agreed to four things.',
  sections: [
    {
      title: 'Kindness',
      paragraphs: [
        'There’s a person behind every card. Write the way you’d speak across a table. When it isn’t a fit, say so gently.',
      ],
    },
    {
      title: 'Respect',
      paragraphs: [
        'Take no for an answer, the first time. We come from many places, faiths and families, and we love in many ways. Colorism, hate and unwanted sexual messages have no place here.',
      ],
    },
    {
      title: 'Integrity',
      paragraphs: [
        'Be who you say you are: your own name, your real age, your recent photos. Be honest about what you want. What a member tells you in private stays private.',
      ],
    },
    {
      title: 'Growth',
      paragraphs: [
        'Come curious. Cheer for what others are building. When you get something wrong, own it and do better.',
      ],
    },
    {
      title: 'How we keep them',
      points: [
        [
          'A person reads every application.',
          'The committee looks for detail, clear photos and these four values. It never judges skin tone, features, body, roots, faith or income.',
        ],
        ['We never ask your race.', 'Nothing in Akoma guesses it or scores it.'],
        [
          'A person reads every report.',
          'Software never judges your words. The committee can warn a member, take down a photo or a post, or end a membership.',
        ],
      ],
    },
  ],
});
