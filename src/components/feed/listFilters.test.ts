import {
  buildFeedArguments,
  countSheetFilters,
  NO_LIST_FILTERS,
  NO_SHEET_FILTERS,
  resolveScope,
} from './listFilters';

describe('buildFeedArguments', () => {
  it('omits every unset filter', () => {
    expect(buildFeedArguments(NO_LIST_FILTERS, { kind: 'compatible' })).toEqual({});
  });

  it('keeps band 0', () => {
    expect(buildFeedArguments({ ...NO_LIST_FILTERS, band: 0 }, { kind: 'all' })).toEqual({
      band: 0,
      bandScope: 'all',
    });
  });

  it('names the own item of an offerable scope', () => {
    expect(buildFeedArguments(NO_LIST_FILTERS, { kind: 'offerable', itemId: 'a' })).toEqual({
      offeredItemId: 'a',
    });
  });
});

describe('countSheetFilters', () => {
  it('counts only the filters that differ from the defaults', () => {
    const defaults = { ...NO_SHEET_FILTERS, cityCode: 34 };

    expect(countSheetFilters({ ...defaults, band: 0, mutualFit: true }, defaults)).toBe(2);
  });
});

describe('resolveScope', () => {
  it.each([
    [{ query: '', band: null }, 'compatible'],
    [{ query: 'ayna', band: null }, 'all'],
    [{ query: '', band: 0 }, 'all'],
  ])('defaults %j to %s', (filters, expectedKind) => {
    expect(resolveScope(undefined, filters, [])).toEqual({ kind: expectedKind });
  });

  it('keeps a picked chip during a search', () => {
    const scope = { kind: 'offerable', itemId: 'a' } as const;

    expect(resolveScope(scope, { query: 'ayna', band: null }, ['a'])).toBe(scope);
  });

  it('drops the chip of an item that is no longer active', () => {
    expect(resolveScope({ kind: 'offerable', itemId: 'a' }, NO_LIST_FILTERS, ['b'])).toEqual({
      kind: 'compatible',
    });
  });
});
