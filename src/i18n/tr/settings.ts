import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ayarlar',
  preferences: 'Tercihler',
  help: 'Yardım ve yasal bilgiler',
  account: 'Hesap',
  language: { title: 'Dil', tr: 'Türkçe', en: 'English' },
  theme: { title: 'Tema', system: 'Otomatik', light: 'Açık', dark: 'Koyu' },
  safetyGuide: 'Güvenlik rehberi',
  terms: 'Kullanım koşulları',
  privacy: 'Aydınlatma metni',
  version: 'Denkas {{version}}',
  support: { action: 'Destek ekibine yaz', noEmailApp: 'Bize bu adresten yazabilirsin' },
  download: { action: 'Verilerimi indir', description: 'Tek bir JSON dosyası olarak' },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message:
      'İlanların ve sohbetlerin hesabında kalır. Yarım kalan ilanın ve gönderilmemiş mesajların bu telefondan silinir.',
  },
  deletion: {
    action: 'Hesabımı sil',
    title: 'Hesabın silinsin mi?',
    message: 'Hesabın hemen silinir ve bu işlem geri alınamaz.',
    data: {
      title: 'Bilgilerin silinir',
      description: 'Adın, numaran ya da e-postan, fotoğrafların, kaydettiklerin ve yorumların.',
    },
    trades: {
      title: 'Takasların sona erer',
      description: 'İlanların kaldırılır. Tekliflerin ve açık takasların iptal edilir.',
    },
    messages: {
      title: 'Gönderdiğin mesajlar kalır',
      description: 'Sohbet karşı tarafta kalır; adın “Silinmiş kullanıcı” olarak görünür.',
    },
    confirm: 'Kalıcı olarak sil',
    keep: 'Hesabım kalsın',
    done: 'Hesabın silindi',
  },
  notifications: {
    title: 'Bildirimler',
    description: 'Bildirimleri kapatsan da gelişmeleri Mesajlar ve Profil sekmelerinde görürsün.',
    disabled: 'Bu telefonda bildirimler kapalı.',
    allow: 'Bildirimleri aç',
    openSystemSettings: 'Telefon ayarlarını aç',
    requests: { label: 'Teklifler', description: 'Eşyalarına teklif geldiğinde' },
    messages: { label: 'Mesajlar', description: 'Sohbetlerine yeni mesaj geldiğinde' },
    trades: { label: 'Takas gelişmeleri', description: 'Eşleşmeler, fiyatlar ve buluşmalar' },
    items: { label: 'İlanların', description: 'İnceleme sonuçları ve gelişmeler' },
    saved_searches: {
      label: 'Kayıtlı aramalar',
      description: 'Aramana uyan ilan geldiğinde',
    },
  },
};
