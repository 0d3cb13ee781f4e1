import type { home as english } from '../en/home';

export const home: typeof english = {
  search: 'Eşya ara',
  changeLocation: 'Konumu değiştir: {{location}}',
  newInCity: '{{city}} için en yeniler',
  newEverywhere: 'Türkiye genelinde en yeniler',
  results: 'Sonuçlar',
  scope: {
    compatible: 'Aralığıma uygun',
    all: 'Tüm aralıklar',
  },
  firstItem: {
    title: 'Aralığına uygun takasları görmek için eşya ekle',
    message: 'Bir fotoğraf, bir kategori ve değer aralığı. Yaklaşık bir dakika sürer.',
  },
  inReview: {
    title_one: 'Eşyan inceleniyor',
    title_other: 'Eşyaların inceleniyor',
    message: 'Fotoğrafları kontrol ediyoruz. Onaylanınca aralığına uygun takasları göreceksin.',
    action_one: 'Eşyamı gör',
    action_other: 'Eşyalarımı gör',
  },
  filters: {
    active: 'Filtreler, {{count}} etkin',
    anyValue: 'Tüm değerler',
    condition: 'Durum',
    anyCondition: 'Fark etmez',
    mutualFitHint: 'O sendekini kabul ediyor, sen de ondakini istiyorsun.',
    apply: 'Sonuçları göster',
    clear: 'Filtreleri temizle',
  },
  empty: {
    title: 'Burada henüz takaslık eşya yok',
    message: 'Yeni eşyalar onaylanır onaylanmaz burada görünür.',
    noResultsMessage: 'Daha az kelime dene ya da aramanı genişlet.',
    showAllTurkey: 'Tüm Türkiye’ye bak',
    showAllRanges: 'Tüm değer aralıklarını gör',
  },
  auctions: {
    search: 'Açık artırma ara',
    own: 'Artırmalarım',
    emptyTitle: 'Şu an süren açık artırma yok',
    emptyMessage: 'Bir eşyanı açık artırmaya çıkar, teklifleri topla, en iyisini seç.',
    noResultsMessage: 'Uyan bir açık artırma yok. Daha az kelime ya da filtre dene.',
  },
};
