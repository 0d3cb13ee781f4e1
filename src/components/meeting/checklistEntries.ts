import type { meeting } from '@/i18n/en/meeting';

type ChecklistEntry = keyof typeof meeting.checklist.entries;

/** For every category without entries of its own, including those that moderators add later. */
const GENERAL_ENTRIES: ChecklistEntry[] = ['undamaged', 'complete'];

const ENTRIES_BY_CATEGORY_ID: Partial<Record<string, ChecklistEntry[]>> = {
  electronics: ['powersOn', 'charger', 'accountsRemoved'],
  phones: ['imei', 'phoneLocks', 'phoneFunctions', 'charger'],
  games: ['controllers', 'accountsRemoved', 'complete'],
  furniture: ['stable', 'clean'],
  appliances: ['powersOn', 'cable', 'complete'],
  clothing: ['size', 'seams', 'authentic'],
  accessories: ['seams', 'authentic'],
  baby: ['childSafety', 'clean', 'complete'],
  toys: ['complete', 'childSafety'],
  books: ['pages', 'clean'],
  instruments: ['plays', 'undamaged'],
  sports: ['undamaged', 'movingParts', 'complete'],
  bikes: ['testRide', 'frameNumber'],
  hobbies: ['authentic', 'undamaged', 'complete'],
  garden: ['movingParts', 'complete'],
};

interface Trade {
  receivedCategoryId: string;
  givenCategoryId: string;
  /** Positive when the viewer receives cash. */
  priceDifference: number;
}

/** Lists what to check, in order: the received item, the given item's data, then the cash. */
export function listChecklistEntries(trade: Trade): ChecklistEntry[] {
  const entries: ChecklistEntry[] = [
    'matchesListing',
    ...(ENTRIES_BY_CATEGORY_ID[trade.receivedCategoryId] ?? GENERAL_ENTRIES),
  ];
  if (['electronics', 'phones', 'games'].includes(trade.givenCategoryId)) {
    entries.push('ownDataErased');
  }
  if (trade.priceDifference !== 0) {
    entries.push(trade.priceDifference > 0 ? 'cashReceived' : 'cashPaid');
  }
  return entries;
}
