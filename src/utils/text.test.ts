import fc from 'fast-check';

import {
  compareTurkish,
  countCodePoints,
  getAvatarInitial,
  joinDetails,
  matchesSearchQuery,
} from './text';

test.each(['izmir', 'IZMIR', 'ızmır', ' İzm'])('the query %p matches İzmir', (query) => {
  expect(matchesSearchQuery('İzmir', query)).toBe(true);
});

test.each(['ikinci', 'IŞIKLI', 'isikli', 'ayn'])(
  'the query %p matches a Turkish title',
  (query) => {
    expect(matchesSearchQuery('İkinci El Işıklı Ayna', query)).toBe(true);
  },
);

test.each(['%', '.*', 'ankara'])('the query %p does not match İzmir', (query) => {
  expect(matchesSearchQuery('İzmir', query)).toBe(false);
});

test('Turkish text matches its upper-case form', () => {
  const turkishText = fc.string({ unit: fc.constantFrom(...'abcçgğıioöpsşuü ') });
  fc.assert(
    fc.property(turkishText, (text) => matchesSearchQuery(text, text.toLocaleUpperCase('tr'))),
    { seed: 1 },
  );
});

test('compareTurkish sorts by the Turkish alphabet', () => {
  const expected = ['Bursa', 'Çorum', 'Denizli', 'Isparta', 'İstanbul', 'Van'];
  expect([...expected].reverse().sort(compareTurkish)).toEqual(expected);
});

test.each([
  ['irem', 'İ'],
  ['ışıl', 'I'],
  [' 🚲 Can', '🚲'],
  ['', ''],
])('the avatar initial of %p is %p', (name, expected) => {
  expect(getAvatarInitial(name)).toBe(expected);
});

test('an emoji counts as one code point', () => {
  expect(countCodePoints(`${'a'.repeat(59)}🚲`)).toBe(60);
});

test('joinDetails omits empty parts', () => {
  expect(joinDetails('Kadıköy', null, '2 h')).toBe('Kadıköy · 2 h');
});
