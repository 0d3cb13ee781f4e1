import { buildSearchKey, isSavableSearch } from './searchFilters';

test.each([
  [{}, false],
  [{ cityCode: 34, query: '  ' }, false],
  [{ cityCode: 34, district: 'Kadıköy' }, true],
  [{ band: 0 }, true],
  [{ query: 'masa' }, true],
])('isSavableSearch(%j) is %s', (filters, expected) => {
  expect(isSavableSearch(filters)).toBe(expected);
});

test('the key ignores case, diacritics, punctuation and word order', () => {
  expect(buildSearchKey({ query: 'Işıklı Levi’s masa' })).toBe(
    buildSearchKey({ query: 'MASA,  levis isikli', band: null }),
  );
});

test('the key distinguishes band 0 from no band', () => {
  expect(buildSearchKey({ query: 'masa', band: 0 })).not.toBe(buildSearchKey({ query: 'masa' }));
});
