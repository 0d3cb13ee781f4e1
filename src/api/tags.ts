/** A plural tag marks lists. A singular tag takes the record's id, except for `Me`. */
export const TAG_TYPES = [
  'Me',
  'Categories',
  'Cities',
  'Feed',
  'Item',
  'OwnItems',
  'SavedItems',
  'SavedSearches',
  'TradeRequests',
  'Match',
  'Matches',
  'Meetings',
  'Trader',
  'Ratings',
  'Blocks',
  'ReviewQueue',
  'Complaint',
  'Complaints',
  'ModeratedUsers',
  'AuditLog',
] as const;

export type TagType = (typeof TAG_TYPES)[number];
