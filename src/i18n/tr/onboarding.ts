import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  otherLanguage: 'English',
  signIn: {
    title: 'Kullanmadığını ver, işine yarayanı al',
    phone: {
      tab: 'Telefon',
      label: 'Cep telefonu numarası',
      hint: '6 haneli bir kod göndereceğiz. Numaranı diğer takasçılar görmez.',
    },
    email: {
      tab: 'E-posta',
      label: 'E-posta adresi',
      hint: '6 haneli bir kod göndereceğiz. Adresini diğer takasçılar görmez.',
    },
    sendCode: 'Kod gönder',
    privacy: 'Verilerini nasıl kullanıyoruz? <a>Aydınlatma metni</a>',
  },
  code: {
    title: 'Kodunu gir',
    sentTo: '10 dakika geçerli, 6 haneli kodunu şuraya gönderdik: <b>{{identifier}}</b>',
    label: 'Giriş kodu',
    resend: 'Yeni kod gönder',
    resendIn: 'Yeni kod için {{time}}',
    lockoutHint: 'Süre dolunca yeni bir kod isteyebilirsin.',
    resent: 'Yeni kodunu gönderdik',
  },
  profile: {
    title: 'Seni tanıyalım',
    name: 'Görünen ad',
    nameHint: 'Diğer takasçılar bunu görür. Sadece adın yeterli.',
    nameLength: 'En az {{min}}, en çok {{max}} karakter kullan.',
    nameWithoutLetter: 'En az bir harf ya da rakam kullan.',
    cityRequired: 'Buluşacağın şehri seç.',
    age: 'Yaş',
    ageHint: 'Sadece güvenlik önerileri için. Başka kimse görmez.',
    ageRequired: 'Yaş grubunu seç.',
    adult: '18 ve üzeri',
    minor: '18 yaş altı',
  },
  rules: {
    title: 'Güvenli takasın dört kuralı',
    publicPlace: {
      title: 'Kalabalık bir yerde buluş',
      description: 'AVM, metro girişi ya da kafe; gündüz saatlerinde.',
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
