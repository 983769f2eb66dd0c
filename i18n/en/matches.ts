export const text = {
  search: 'Search by name',
  newMatches: 'New matches',
  newMatch: '{{name}}, new match',
  tabs: { messages: 'Messages', requests_zero: 'Requests', requests: 'Requests · {{count}}' },
  unread: '{{count, number}} unread',
  draft: 'Draft: {{text}}',
  sending: 'Sending: {{text}}',
  notSent: 'Not sent: {{text}}',
  none: {
    title: 'No matches yet',
    message: 'When you and another member choose each other, you can talk here.',
    action: 'Go to Discover',
  },
  quiet: {
    title: 'No messages yet',
    message: 'Someone has to go first. It might as well be you.',
    action: 'Say hello',
  },
  notFound: {
    title: 'Nobody by that name',
    message: 'Check the spelling, or try the first few letters.',
  },
};

export const errors = {};
