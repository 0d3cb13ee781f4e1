import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  stats: { trades: 'Takas', rating: 'Puan', activeItems: 'Aktif ilan', none: '–' },
  saved: 'Kaydedilen ilanlar ve aramalar',
  blockedUsers: 'Engellenen kullanıcılar',
  publicProfile: 'Profilim nasıl görünüyor?',
  edit: {
    title: 'Profili düzenle',
    locationHint: 'Şehrini ya da ilçeni değiştirirsen ilanların da seninle taşınır.',
    saved: 'Profilin güncellendi',
    discardTitle: 'Değişiklikler silinsin mi?',
    discard: 'Değişiklikleri sil',
    keepEditing: 'Düzenlemeye devam et',
  },
  history: {
    title: 'Takas geçmişi',
    gave: 'Verdiğin',
    got: 'Aldığın',
    offered: 'Senin eşyan',
    requested: 'Onun eşyası',
    received: '{{amount}} aldın',
    paid: '{{amount}} ödedin',
    browse: 'İlanlara göz at',
    completed: {
      tab: 'Tamamlanan',
      emptyTitle: 'Henüz tamamlanan takasın yok',
      emptyMessage: 'İkiniz de takası tamamladığınızda burada görünür.',
    },
    cancelled: {
      tab: 'İptal edilen',
      emptyTitle: 'İptal edilen takasın yok',
      emptyMessage: 'Bir takas gerçekleşmezse kaydını burada bulursun.',
    },
  },
};
