import fc from 'fast-check';

import { i18n } from '@/i18n';
import { getDayOffset } from '@/utils/dates';
import { EMPTY_ITEM_VALUES } from '@/utils/itemValues';

import { addDays, computeAuctionEnd } from './auctionEnd';
import { createItemSchema } from './itemSchema';

const DAY_MS = 24 * 60 * 60 * 1000;
const VALID_VALUES = {
  ...EMPTY_ITEM_VALUES,
  photos: [{ source: 'device', id: 'a.jpeg' }],
  title: 'Berjer',
  categoryId: 'furniture',
  condition: 'good',
  band: 0,
};

function parseValues(values: object, item?: object) {
  return createItemSchema(i18n.t, item as never).safeParse({ ...VALID_VALUES, ...values });
}

function listInvalidFields(values: object, item?: object) {
  return parseValues(values, item).error?.issues.map(({ path }) => path[0]) ?? [];
}

test('an empty form names every required field', () => {
  expect(listInvalidFields(EMPTY_ITEM_VALUES)).toEqual([
    'photos',
    'title',
    'categoryId',
    'condition',
    'band',
  ]);
});

test.each([
  [`${'a'.repeat(59)}🚲`, []],
  [`${'a'.repeat(60)}🚲`, ['title']],
  [' ab ', ['title']],
])('the title %s is measured in code points after trimming', (title, expectedFields) => {
  expect(listInvalidFields({ title })).toEqual(expectedFields);
});

test('a form that is not open to all needs a wanted category', () => {
  expect(listInvalidFields({ openToAll: false })).toEqual(['wantedCategoryIds']);
});

test('hidden choices are left out of the request', () => {
  const { data } = parseValues({ wantedCategoryIds: ['books'], auctionEndDate: addDays(0, 1) });

  expect(data).toMatchObject({ wantedCategoryIds: [], auctionEndsAt: null });
});

test.each([0, 15])('an auction end %i days away is refused', (dayCount) => {
  const values = { mode: 'auction', auctionEndDate: addDays(Date.now(), dayCount) };

  expect(listInvalidFields(values)).toEqual(['auctionEndDate']);
});

describe('an auction that has ended', () => {
  const auctionEndsAt = addDays(Date.now(), -1);
  const values = { mode: 'auction', auctionEndDate: auctionEndsAt };

  test('keeps its end in an edit', () => {
    const { data } = parseValues(values, { state: 'active', auctionEndsAt });

    expect(data?.auctionEndsAt).toBe(auctionEndsAt);
  });

  test('needs a new end for resubmission', () => {
    const item = { state: 'rejected', auctionEndsAt };

    expect(listInvalidFields(values, item)).toEqual(['auctionEndDate']);
  });
});

test('an auction ends on the chosen day, a whole number of days from now', () => {
  const timestamps = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2030, 0) });
  const durations = fc.integer({ min: DAY_MS, max: 14 * DAY_MS });
  fc.assert(
    fc.property(timestamps, durations, (now, duration) => {
      const endsAt = computeAuctionEnd(now + duration, now);

      expect(getDayOffset(endsAt, now + duration)).toBe(0);
      expect((Date.parse(endsAt) - now) % DAY_MS).toBe(0);
    }),
    { seed: 1 },
  );
});
