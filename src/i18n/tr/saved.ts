import type { saved as english } from '../en/saved';

export const saved: typeof english = {
  title: 'Kaydedilenler',
  items: {
    tab: 'İlanlar',
    add: 'Kaydedilenlere ekle',
    remove: 'Kaydedilenlerden çıkar',
    empty: 'Henüz kaydettiğin ilan yok',
    emptyMessage: 'Beğendiğin ilanlardaki kalbe dokun, hepsini burada bul.',
    browse: 'İlanlara göz at',
    savedOn: 'Kaydedildi: {{date}}',
    gone: {
      matched: 'Takas sürüyor',
      traded: 'Takas edildi',
      auctionEnded: 'Süresi doldu',
      unavailable: 'Yayında değil',
    },
  },
  searches: {
    tab: 'Aramalar',
    save: 'Aramayı kaydet',
    saving: 'Kaydediliyor…',
    saved: 'Arama kaydedildi',
    savedDetail: 'Yeni ilanları Kaydedilenler’de göreceksin.',
    allItems: 'Tüm ilanlar',
    newCount: '{{amount}} yeni',
    usage: '{{used}} / {{max}} arama. Sayılar, en son baktığından beri eklenen ilanları gösterir.',
    delete: 'Aramayı sil',
    deleteNamed: 'Aramayı sil: {{name}}',
    deleteTitle: 'Bu arama silinsin mi?',
    deleteMessage: '“{{name}}” araması için artık yeni ilanları görmeyeceksin.',
    empty: 'Henüz kayıtlı araman yok',
    emptyMessage: 'Ana sayfada bir aramayı kaydet, yeni ilanları buradan takip et.',
    startSearch: 'Aramaya başla',
  },
};
