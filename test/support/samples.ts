import type { Place } from '@/domain/geo';
import type { ProfileForm } from '@/domain/profile/schema';

export const ATLANTA: Place = {
  cityId: 4180439,
  city: 'Atlanta',
  region: 'Georgia',
  lat: 33.75,
  lng: -84.3855,
};
export const HOUSTON: Place = {
  cityId: 4699066,
  city: 'Houston',
  region: 'Texas',
  lat: 29.76,
  lng: -95.3678,
};

export const SAMPLE_FORM: Omit<ProfileForm, 'photoKeys'> = {
  firstName: 'Imani',
  birthdate: '1995-06-15',
  gender: 'woman',
  pronouns: '',
  genderWords: '',
  interestedIn: ['woman', 'man', 'nonbinary'],
  home: ATLANTA,
  job: 'Pediatrician',
  education: 'Spelman College',
  about:
    'I look after small people all week and large houseplants all weekend. Looking for someone steady and curious.',
  prompts: [
    { q: 'idealSunday', a: 'Early service, a long brunch, then records.' },
    { q: 'buildingToward', a: 'A clinic of my own.' },
    { q: 'kindness', a: 'Remembering what I said last week.' },
  ],
};
