import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { ItemDetail, ItemForm } from '@/api/generated';
import { CONDITIONS } from '@/constants/conditions';
import type { ItemValues } from '@/utils/itemValues';
import { countCodePoints } from '@/utils/text';

import { computeAuctionEnd, isAuctionEndDateValid } from './auctionEnd';

export const MAX_PHOTO_COUNT = 6;
const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 500;

/** The steps in order, with the fields that each one validates. */
export const STEPS = [
  { name: 'item', fields: ['photos', 'title', 'categoryId', 'condition', 'description'] },
  { name: 'value', fields: ['band'] },
  { name: 'trade', fields: ['wantedCategoryIds', 'auctionEndDate'] },
] as const satisfies { name: string; fields: (keyof ItemValues)[] }[];

export type EditedItem = Pick<ItemDetail, 'state' | 'auctionEndsAt'>;

/** An unchanged end stays as saved, except that resubmitting an ended auction needs a new one. */
function isSavedEndKept(endDate: string, item: EditedItem | undefined): boolean {
  const resubmitsEndedAuction = item?.state === 'rejected' && Date.parse(endDate) <= Date.now();
  return endDate === item?.auctionEndsAt && !resubmitsEndedAuction;
}

/** Parses `ItemValues` into the request body, without `photoKeys`. `item` is set for an edit. */
export function createItemSchema(t: TFunction, item?: EditedItem) {
  const createTextSchema = (max: number) =>
    z
      .string()
      .trim()
      .refine((text) => countCodePoints(text) <= max, t('common.tooLong', { max }));

  return z
    .object({
      photos: z.array(z.unknown()).min(1, t('editor.photos.required')),
      title: createTextSchema(MAX_TITLE_LENGTH).refine(
        (title) => countCodePoints(title) >= MIN_TITLE_LENGTH,
        t('editor.details.titleTooShort', { min: MIN_TITLE_LENGTH }),
      ),
      description: createTextSchema(MAX_DESCRIPTION_LENGTH),
      categoryId: z.string({ message: t('editor.details.categoryRequired') }),
      condition: z.enum(CONDITIONS, { message: t('editor.details.conditionRequired') }),
      band: z.number({ message: t('editor.value.required') }),
      openToAll: z.boolean(),
      wantedCategoryIds: z.array(z.string()),
      mode: z.enum(['direct', 'auction']),
      auctionEndDate: z.string().nullable(),
    })
    .refine(({ openToAll, wantedCategoryIds }) => openToAll || wantedCategoryIds.length > 0, {
      path: ['wantedCategoryIds'],
      message: t('editor.trade.wantedRequired'),
    })
    .refine(
      ({ mode, auctionEndDate: endDate }) =>
        mode === 'direct' ||
        (endDate !== null &&
          (isSavedEndKept(endDate, item) || isAuctionEndDateValid(endDate, Date.now()))),
      { path: ['auctionEndDate'], message: t('errors.auction_end_invalid') },
    )
    .transform(({ photos, auctionEndDate, ...fields }): Omit<ItemForm, 'photoKeys'> => {
      const endDate = fields.mode === 'auction' ? auctionEndDate : null;
      return {
        ...fields,
        wantedCategoryIds: fields.openToAll ? [] : fields.wantedCategoryIds,
        auctionEndsAt:
          endDate === null || isSavedEndKept(endDate, item)
            ? endDate
            : computeAuctionEnd(endDate, Date.now()),
      };
    });
}
