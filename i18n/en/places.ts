export const text = {
  title: 'Choose a city',
  search: 'Search for a city',
  name: '{{city}}, {{region}}',
  nothingFound: 'We don’t know “{{query}}”. Check the spelling, or try the nearest larger town.',
  credit: 'Cities from GeoNames (CC BY 4.0)',
  useLocation: 'Use my location',
};

export const errors = {
  locationDenied: 'Location is off for Akoma. Search for your city, and we’ll use its center.',
  locationUnknown: 'We couldn’t find where you are. Try again, or search for your city.',
};
