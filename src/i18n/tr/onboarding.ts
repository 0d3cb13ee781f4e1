import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  otherLanguage: 'English',
  crash: {
    title: 'Bir şeyler ters gitti',
    message: 'Bu ekranı açamadık. İlanların ve sohbetlerin güvende.',
    restart: 'Yeniden başlat',
  },
  signIn: {
    title: 'Kullanmadığını ver, işine yarayanı al',
    phone: {
      tab: 'Telefon',
      label: 'Cep telefonu numarası',
      hint: '6 haneli bir kod göndereceğiz. Numaran gizli kalır.',
    },
    email: {
      tab: 'E-posta',
      label: 'E-posta adresi',
      hint: '6 haneli bir kod göndereceğiz. Adresin gizli kalır.',
    },
    sendCode: 'Kod gönder',
    privacy: 'Verilerini nasıl kullanıyoruz? <a>Aydınlatma metni</a>',
  },
  code: {
    title: 'Kodunu gir',
    sentTo: '10 dakika geçerli kodunu gönderdik:\n<b>{{identifier}}</b>',
    label: 'Giriş kodu',
    resend: 'Yeni kod gönder',
    resendIn: 'Yeni kod gönder ({{time}})',
    lockoutTitle: 'Biraz sonra tekrar dene',
    lockoutHint: 'Süre dolunca yeni bir kod isteyebilirsin.',
    resent: 'Yeni kodunu gönderdik',
  },
  profile: {
    title: 'Seni tanıyalım',
    name: 'Görünen ad',
    nameHint: 'Takasçılar bu adı görür. Soyadına gerek yok.',
    nameLength: 'En az {{min}}, en çok {{max}} karakter kullan.',
    nameWithoutLetter: 'En az bir harf ya da rakam kullan.',
    cityRequired: 'Takas yapacağın şehri seç.',
    age: 'Yaş',
    ageHint: 'Güvenlik önerileri için soruyoruz. Kimse görmez.',
    ageRequired: 'Yaş grubunu seç.',
    adult: '18 ve üzeri',
    minor: '18 yaş altı',
  },
  rules: {
    title: 'Güvenli takasın 4\u00A0kuralı',
    publicPlace: {
      title: 'Kalabalık bir yerde buluş',
      description: 'AVM, metro girişi ya da kafe seç ve gündüz git.',
    },
    noAdvancePayment: {
      title: 'Teslim almadan para gönderme',
      description: 'Kapora yok, havale yok. Fark varsa buluşmada nakit ödenir.',
    },
    inspection: {
      title: 'Takastan önce kontrol et',
      description: 'Çalıştır, dene, fotoğraflarla karşılaştır.',
    },
    responsibility: {
      title: 'Takas ikinizin arasında',
      description: 'Denkas sizi eşleştirir ve kaydı tutar. Ödeme almaz.',
    },
    involveAdult:
      'Takaslarını ailene ya da güvendiğin bir yetişkine anlat, her buluşmaya onunla git.',
    accept: 'Güvenlik kurallarını ve <a>kullanım koşullarını</a> kabul ediyorum',
    acceptLabel: 'Güvenlik kurallarını ve kullanım koşullarını kabul ediyorum',
    start: 'Takasa başla',
  },
};
