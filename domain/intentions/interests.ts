export const MOST_INTERESTS = 8;

export const INTEREST_GROUPS = [
  {
    name: 'music',
    interests: ['jazz', 'gospel', 'soul', 'hipHop', 'afrobeats', 'soca', 'vinyl', 'makingMusic'],
  },
  {
    name: 'arts',
    interests: [
      'books',
      'poetry',
      'museums',
      'theater',
      'film',
      'photography',
      'fashion',
      'history',
    ],
  },
  {
    name: 'food',
    interests: ['cooking', 'baking', 'brunch', 'cookouts', 'restaurants', 'coffee', 'wine'],
  },
  {
    name: 'active',
    interests: [
      'running',
      'lifting',
      'yoga',
      'hiking',
      'cycling',
      'skating',
      'water',
      'tennis',
      'golf',
      'soccer',
      'basketball',
    ],
  },
  { name: 'out', interests: ['travel', 'roadTrips', 'dancing', 'comedy', 'homecoming', 'gameDay'] },
  {
    name: 'home',
    interests: ['gardening', 'pets', 'crafts', 'gameNights', 'gaming', 'podcasts', 'science'],
  },
  {
    name: 'purpose',
    interests: [
      'family',
      'mentoring',
      'volunteering',
      'activism',
      'greekLife',
      'business',
      'investing',
      'languages',
    ],
  },
] as const;

export const INTERESTS = INTEREST_GROUPS.flatMap(({ interests }) => interests);
export type Interest = (typeof INTERESTS)[number];
