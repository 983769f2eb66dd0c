export const text = {
  over: '{{count}}+',
  tab: '{{title}} · {{shown}}',
  like: 'Like {{name}}',
  hidden: 'Hidden member. See them with Deluxe.',
  discover: 'Go to Discover',
  likesYou: {
    title: 'Likes You',
    count_one: '1 member likes you',
    count_other: '{{shown}} members like you',
    offer_one: 'See who now, or meet them in Discover.',
    offer_other: 'See them now, or meet them in Discover.',
    unlock: 'See who likes you',
    emptyTitle: 'No new likes yet',
    emptyMessage: 'When a member likes you, they wait here for your answer.',
  },
  secondChance: {
    title: 'Second Chance',
    count_one: '1 member you passed on',
    count_other: '{{shown}} members you passed on',
    offer: 'Take another look, for up to 30 days.',
    unlock: 'Get a second chance',
    emptyTitle: 'No one to revisit',
    emptyMessage: 'Members you pass on stay here for 30 days, in case you change your mind.',
  },
};

export const errors = {};
