import { getAuctionFields } from './offers';
import type { ItemOptions } from './trades';

/** An item whose title, description, value range and photo count are at their limits. */
export const longestItem = {
  title: 'Üç kişilik dört mevsim kamp çadırı, çantası ve kazıklarıyla.',
  description: [
    'Geçen yaz Kaz Dağları’nda ve Yedigöller’de olmak üzere yalnızca iki kez kuruldu.',
    'Kumaşında yırtık ya da leke yok, fermuarları sorunsuz, dikiş bantları sağlam.',
    'Çift katmanlı olduğu için yağmurda içeri su almıyor, sabahları da terleme yapmıyor.',
    'Alüminyum polleri, on sekiz kazığı, gergi ipleri, zemin örtüsü ve taşıma çantası eksiksiz.',
    'Tek başına on dakikada kurulabiliyor.',
    'Ailemiz büyüdüğü için daha genişine geçtik.',
    'Hafta içi akşamları şehir merkezinde buluşabilir, parkta birlikte kurup bakabiliriz.',
  ].join(' '),
  photos: ['tent', 'bicycle', 'skateboard', 'sneakers', 'keyboard', 'tablet'],
  band: 4,
  condition: 'like_new',
  wantedCategoryIds: ['electronics', 'furniture', 'books'],
  ...getAuctionFields(71),
} satisfies ItemOptions;
