import { i18n } from '@/i18n';
import { EMPTY_ITEM_VALUES } from '@/utils/itemValues';

import { addDays } from './auctionEnd';
import { createItemSchema, type EditedItem } from './itemSchema';

const VALID_VALUES = {
  ...EMPTY_ITEM_VALUES,
  photos: [{ source: 'device', id: 'a.jpeg' }],
  title: 'Berjer',
  categoryId: 'furniture',
  condition: 'good',
  band: 0,
};

function parseValues(values: object, item?: EditedItem) {
  return createItemSchema(i18n.t, item).safeParse({ ...VALID_VALUES, ...values });
}

function listInvalidFields(values: object, item?: EditedItem) {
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
    const item: EditedItem = { state: 'rejected', auctionEndsAt };

    expect(listInvalidFields(values, item)).toEqual(['auctionEndDate']);
  });
});
