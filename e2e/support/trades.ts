import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type {
  ListCategoriesApiResponse,
  ItemForm,
  ItemDetail,
  MatchResponse,
  TradeRequestResponse,
} from '@/api/generated';

import { REPOSITORY_ROOT } from './environment';
import type { TestUser } from './fixtures';
import { fetchMatch } from './queries';

const PHOTO_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/demo-photos/assets/images');

const demoPhotos = {
  armchair: 'kari-shea-398668-unsplash.jpg',
  bicycle: 'mikkel-bech-748940-unsplash.jpg',
  camera: 'chuttersnap-324234-unsplash.jpg',
  chairs: 'jean-philippe-delberghe-1400011-unsplash.jpg',
  instantCamera: 'eniko-kis-663725-unsplash.jpg',
  keyboard: 'juan-gomez-674574-unsplash.jpg',
  laptop: 'derick-david-409858-unsplash.jpg',
  lens: 'brandi-redd-104140-unsplash.jpg',
  skateboard: 'max-tarkhov-737999-unsplash.jpg',
  sneakers: 'xavier-teo-469050-unsplash.jpg',
  sofa: 'paul-weaver-1120584-unsplash.jpg',
  tablet: 'kelly-sikkema-685291-unsplash.jpg',
  tent: 'michael-guite-571169-unsplash.jpg',
};

export type DemoPhoto = keyof typeof demoPhotos;

export function getDemoPhotoPath(photo: DemoPhoto): string {
  return path.join(PHOTO_DIRECTORY, demoPhotos[photo]);
}

export interface ItemOptions extends Partial<Omit<ItemForm, 'photoKeys'>> {
  photos?: DemoPhoto[];
}

export async function findCategoryId(user: TestUser, nameEn: string): Promise<string> {
  const { results } = await user.api.get<ListCategoriesApiResponse>('/categories');
  const category = results.find((candidate) => candidate.nameEn === nameEn);
  if (!category) {
    throw new Error(`No category has nameEn ${nameEn}.`);
  }
  return category.id;
}

async function uploadPhotos(owner: TestUser, itemId: string, photos: DemoPhoto[]) {
  const multipart = new FormData();
  for (const photo of photos) {
    const content = new Uint8Array(readFileSync(getDemoPhotoPath(photo)));
    multipart.append('files', new File([content], `${photo}.jpg`, { type: 'image/jpeg' }));
  }
  return owner.api.send<{ photoKeys: string[] }>('POST', `/items/${itemId}/photos`, { multipart });
}

/** Creates an item in `pending_review`: by default a camera in band 2, open to all offers. */
export async function submitItem(
  owner: TestUser,
  { photos = ['camera'], ...fields }: ItemOptions = {},
) {
  const itemId = randomUUID();
  const { photoKeys } = await uploadPhotos(owner, itemId, photos);
  return owner.api.put<ItemDetail>(`/items/${itemId}`, {
    title: 'Analog fotoğraf makinesi',
    description: 'Temiz kullanıldı, sorunsuz çalışıyor.',
    categoryId: fields.categoryId ?? (await findCategoryId(owner, 'Electronics')),
    condition: 'good',
    band: 2,
    wantedCategoryIds: [],
    openToAll: !fields.wantedCategoryIds?.length,
    mode: 'direct',
    auctionEndsAt: null,
    photoKeys,
    ...fields,
  } satisfies ItemForm);
}

export function approveItem(moderator: TestUser, { id, revision }: ItemDetail) {
  return moderator.api.post<ItemDetail>(`/moderation/items/${id}/approve`, { revision });
}

export async function publishItem(owner: TestUser, moderator: TestUser, options?: ItemOptions) {
  return approveItem(moderator, await submitItem(owner, options));
}

export function withdrawItem(owner: TestUser, { id }: ItemDetail) {
  return owner.api.post<ItemDetail>(`/items/${id}/withdraw`);
}

export function requestTrade(
  sender: TestUser,
  offeredItem: ItemDetail,
  targetItem: ItemDetail,
  note?: string,
) {
  return sender.api.post<TradeRequestResponse>('/trade-requests', {
    offeredItemId: offeredItem.id,
    targetItemId: targetItem.id,
    note,
  });
}

export function acceptRequest(owner: TestUser, request: TradeRequestResponse) {
  return owner.api.post<MatchResponse>(`/trade-requests/${request.id}/accept`);
}

/** Matches an armchair of `owner` with a camera of `sender`. Returns the match as `owner` sees it. */
export async function createMatch(owner: TestUser, sender: TestUser, moderator: TestUser) {
  const categoryId = await findCategoryId(owner, 'Furniture');
  const [targetItem, offeredItem] = await Promise.all([
    publishItem(owner, moderator, { title: 'Kadife berjer', photos: ['armchair'], categoryId }),
    publishItem(sender, moderator),
  ]);
  return acceptRequest(owner, await requestTrade(sender, offeredItem, targetItem));
}

export function sendMessage(sender: TestUser, matchId: string, body: string) {
  return sender.api.post(`/matches/${matchId}/messages`, { clientMessageId: randomUUID(), body });
}

export function setPrice(user: TestUser, matchId: string, price: number) {
  return user.api.put<MatchResponse>(`/matches/${matchId}/price`, { price });
}

export async function agreeToPrices(user: TestUser, matchId: string) {
  const { priceVersion } = await fetchMatch(user, matchId);
  return user.api.post<MatchResponse>(`/matches/${matchId}/agreement`, { priceVersion });
}

/** Enters 8,000 TL for `owner` and 7,200 TL for `sender`: `owner` receives 800 TL. */
export async function setBothPrices(owner: TestUser, sender: TestUser, matchId: string) {
  await setPrice(owner, matchId, 8_000);
  await setPrice(sender, matchId, 7_200);
}

/** Enters the prices as `setBothPrices` does, then agrees on both sides. */
export async function lockPrices(owner: TestUser, sender: TestUser, matchId: string) {
  await setBothPrices(owner, sender, matchId);
  await agreeToPrices(sender, matchId);
  return agreeToPrices(owner, matchId);
}

/** Locks the prices as `lockPrices` does, then marks the trade completed on both sides. */
export async function completeTrade(owner: TestUser, sender: TestUser, matchId: string) {
  await lockPrices(owner, sender, matchId);
  await sender.api.post(`/matches/${matchId}/completion`);
  return owner.api.post<MatchResponse>(`/matches/${matchId}/completion`);
}
