import { listChecklistEntries } from './checklistEntries';

const EVEN_TRADE = { receivedCategoryId: 'books', givenCategoryId: 'toys', priceDifference: 0 };

describe('listChecklistEntries', () => {
  it('asks for the IMEI and account locks of a received phone', () => {
    const entries = listChecklistEntries({ ...EVEN_TRADE, receivedCategoryId: 'phones' });

    expect(entries).toEqual(expect.arrayContaining(['imei', 'phoneLocks']));
  });

  it('asks only for erased data on a given phone', () => {
    const entries = listChecklistEntries({ ...EVEN_TRADE, givenCategoryId: 'phones' });

    expect(entries).toEqual([...listChecklistEntries(EVEN_TRADE), 'ownDataErased']);
  });

  it('returns the general entries for a category that was added later', () => {
    const entries = listChecklistEntries({ ...EVEN_TRADE, receivedCategoryId: 'stationery' });

    expect(entries).toEqual(['matchesListing', 'undamaged', 'complete']);
  });

  it.each([
    [800, 'cashReceived'],
    [-800, 'cashPaid'],
  ])('ends a trade with a difference of %i with %s', (priceDifference, expected) => {
    expect(listChecklistEntries({ ...EVEN_TRADE, priceDifference }).pop()).toBe(expected);
  });
});
