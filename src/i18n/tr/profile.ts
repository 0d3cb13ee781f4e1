import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  stats: { trades: 'Takas', rating: 'Puan', activeItems: 'Yayında' },
  saved: 'Kaydedilen ilanlar ve aramalar',
  blockedUsers: 'Engellenen kullanıcılar',
  edit: {
    title: 'Profili düzenle',
    locationHint: 'Şehrini ya da ilçeni değiştirirsen ilanların da seninle taşınır.',
    saved: 'Profilin güncellendi',
    discardTitle: 'Kaydetmeden çıkılsın\u00A0mı?',
    discard: 'Kaydetmeden çık',
    keepEditing: 'Düzenlemeye devam et',
  },
  history: {
    title: 'Takas geçmişi',
    received: '{{amount}} aldın',
    paid: '{{amount}} ödedin',
    browse: 'İlanlara göz at',
    completed: {
      ownItem: 'Verdiğin',
      partnerItem: 'Aldığın',
      tab: 'Tamamlanan',
      emptyTitle: 'Henüz takas yapmadın',
      emptyMessage: 'Tamamladığın takaslar burada görünür.',
    },
    cancelled: {
      ownItem: 'Senin eşyan',
      partnerItem: 'Karşı tarafın eşyası',
      tab: 'İptal edilen',
      emptyTitle: 'İptal edilen takasın yok',
      emptyMessage: 'Bir takas gerçekleşmezse kaydını burada bulursun.',
    },
  },
};
