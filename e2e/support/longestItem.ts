import { getAuctionFields } from './offers';
import type { ItemOptions } from './trades';

/** An item whose title, description, value range and photo count are at their limits. */
export const longestItem = {
  title: 'Üç kişilik dört mevsim kamp çadırı, çantası ve kazıklarıyla.',
  description: 'Yalnızca iki kez kuruldu; kumaşında yırtık ya da leke yok. '
    .repeat(9)
    .slice(0, 500),
  photos: ['tent', 'bicycle', 'skateboard', 'sneakers', 'keyboard', 'tablet'],
  band: 4,
  condition: 'like_new',
  wantedCategoryIds: ['electronics', 'furniture', 'books'],
  ...getAuctionFields(71),
} satisfies ItemOptions;
