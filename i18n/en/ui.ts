export const text = {
  loading: 'Loading',
  clearSearch: 'Clear search',
  errorTitle: 'That didn’t load',
  offlineTitle: 'You’re offline',
  offlineMessage: 'This will load when you’re back online.',
  counter: '{{length, number}} / {{max, number}}',
  countOver: '{{max, number}}+',
  labelWithBadge: '{{label}}, {{badge}} new',
  rangeLow: 'Minimum {{label}}',
  rangeHigh: 'Maximum {{label}}',
  range: '{{low}} to {{high}}',
};

export const errors = {};
