import type { home as english } from '../en/home';

export const home: typeof english = {
  search: 'Eşya ara',
  changeLocation: 'Konumu değiştir: {{location}}',
  newItems: 'Yeni ilanlar',
  newInCity: '{{city}} ilanları',
  newEverywhere: 'Tüm Türkiye’den ilanlar',
  results: 'Sonuçlar',
  scope: {
    compatible: 'Bana uygun',
    all: 'Tüm ilanlar',
  },
  firstItem: {
    title: 'Eşyanı ekle, dengini bul',
    message: 'Bir dakikada ilanını ver, eşyanın değerine uygun takasları gör.',
  },
  inReview: {
    title_one: 'Eşyan inceleniyor',
    title_other: 'Eşyaların inceleniyor',
    message: 'Fotoğrafların onaylanınca sana uygun takasları burada göreceksin.',
    action_one: 'Eşyamı gör',
    action_other: 'Eşyalarımı gör',
  },
  filters: {
    active: 'Filtreler, {{count}} etkin',
    anyValue: 'Tüm değerler',
    condition: 'Durum',
    any: 'Fark etmez',
    mutualFitHint: 'Aradıklarınız birbirinizde var.',
    apply: 'Uygula',
    clear: 'Filtreleri temizle',
  },
  empty: {
    title: 'Burada henüz takaslık eşya yok',
    message: 'Yeni ilanlar burada görünecek.',
    noResultsMessage: 'Aramanı genişletmeyi dene.',
    showAllTurkey: 'Tüm Türkiye’de ara',
    showAllRanges: 'Tüm değer aralıklarını gör',
  },
  auctions: {
    search: 'Açık artırma ara',
    own: 'Artırmalarım',
    emptyTitle: 'Devam eden açık artırma yok',
    emptyMessage: 'Bir eşyanı açık artırmaya çıkar, teklifleri topla, en iyisini seç.',
    noResultsMessage: 'Kelimeleri ya da filtreleri azalt.',
  },
};
