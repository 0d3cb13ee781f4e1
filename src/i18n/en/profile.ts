export const profile = {
  stats: { trades: 'Trades', rating: 'Rating', activeItems: 'Active items' },
  saved: 'Saved items and searches',
  blockedUsers: 'Blocked users',
  edit: {
    title: 'Edit profile',
    locationHint: 'Your items move with you when you change city or district.',
    saved: 'Your profile is updated',
    discardTitle: 'Discard your changes?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  history: {
    title: 'Trade history',
    received: 'You received {{amount}}',
    paid: 'You paid {{amount}}',
    browse: 'Browse items',
    completed: {
      ownItem: 'You gave',
      partnerItem: 'You got',
      tab: 'Completed',
      emptyTitle: 'No completed trades yet',
      emptyMessage: 'A trade appears here once you have both marked it as completed.',
    },
    cancelled: {
      ownItem: 'Your item',
      partnerItem: 'Their item',
      tab: 'Cancelled',
      emptyTitle: 'No cancelled trades',
      emptyMessage: 'If a trade falls through, you’ll find its record here.',
    },
  },
};
