import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  mainRules: 'Kalabalık bir yerde buluş. Eşyayı teslim almadan asla para gönderme.',
  tips: 'Güvenlik ipuçları',
  onlyYouSeeThis: 'Bunu yalnız sen görürsün.',
  minor: {
    title: 'Bir yetişkinle git.',
    message: 'Takası güvendiğin bir yetişkine anlat, kimseyle yalnız buluşma.',
  },
  emergency: {
    title: 'Bir terslik mi var?',
    message: 'İstediğin an ayrılabilirsin.',
    call: '112’yi ara',
  },
  signals: {
    advance_payment: {
      title: 'Teslim almadan para gönderme.',
      message: 'Kapora istemek yaygın bir tuzaktır.',
    },
    iban: {
      title: 'Burada IBAN’a gerek yok.',
      message: 'Fark varsa buluşmada nakit ödenir.',
    },
    shipping: {
      title: 'Takası elden yap.',
      message: 'Önce sen kargolarsan karşılığı hiç gelmeyebilir.',
    },
    external_link: {
      title: 'Bağlantılara dikkat et.',
      message: 'Denkas’ın ödeme sayfası yok; kart bilgilerini asla girme.',
    },
    verification_code: {
      title: 'Kodunu kimseyle paylaşma.',
      message: 'Bu kodla hesabına girilebilir ya da ödeme onaylanabilir.',
    },
    private_location: {
      title: 'Kalabalık bir yerde buluş.',
      message: 'Tanımadığın biriyle evde ya da tenha bir yerde buluşmak güvenli değil.',
    },
    off_platform_contact: {
      title: 'Sohbeti burada sürdür.',
      message: 'Başka bir uygulamada seni uyaramaz, şikâyetini inceleyemeyiz.',
    },
  },
  block: {
    title: '{{name}} engellensin\u00A0mi?',
    confirm: 'Engelle',
    done: '{{name}} engellendi',
    effects: {
      items: 'Birbirinizin ilanlarını görmezsiniz, aranızda bekleyen teklifler kapanır.',
      chats: 'Sohbetleriniz yeni mesaja kapanır, fiyatlar değiştirilemez.',
      meetings: 'Planlanmış bir buluşmanız varsa iptal edilir.',
      privacy: 'Ona haber vermeyiz. Engeli Profil’den kaldırabilirsin.',
    },
    cancelTrade: 'Bu takası da iptal et',
    cancelTradeHint: 'Eşyan yeniden takasa açılır.',
  },
  blocked: {
    title: 'Engellenenler',
    description: 'Bu kişilerle birbirinizin ilanlarını göremez, mesajlaşamazsınız.',
    since: 'Engellendi: {{date}}',
    emptyTitle: 'Kimseyi engellemedin',
    emptyMessage: 'Seni rahatsız eden olursa ilanın ya da sohbetin menüsünden engelleyebilirsin.',
    unblock: 'Kaldır',
    confirm: 'Engeli kaldır',
    unblockLabel: 'Engeli kaldır: {{name}}',
    confirmTitle: '{{name}} için engel kaldırılsın\u00A0mı?',
    confirmMessage:
      'Birbirinizin ilanlarını yeniden görür, açık sohbetlerde yazışabilirsiniz. Kapanan teklifler ve iptal edilen buluşmalar geri gelmez.',
    done: 'Engel kaldırıldı: {{name}}',
  },
  guide: {
    title: 'Güvenlik rehberi',
    headline: 'Güvenli takasın iki\u00A0altın\u00A0kuralı',
    firstRule: 'Gündüz, kalabalık bir yerde buluş',
    secondRule: 'Teslim almadan asla para gönderme',
    places: {
      title: 'Nerede buluşmalı?',
      description: 'İnsan, görevli ve kamera olan bir yer seç.',
      avoid: 'Evde, arabada ya da otoparkta asla buluşma.',
      avoidDetail: 'Yer son anda değişirse başka bir güne ertele.',
      bulky: 'Eşya taşınamayacak kadar büyük mü? Gündüz, binanın önünde buluş ve yanına birini al.',
    },
    steps: {
      title: 'Nelere bakmalı?',
      description: 'Buluşma planında eşyaya özel bir kontrol listesi var.',
      tell: {
        title: 'Önce birine haber ver',
        description: 'Yeri ve saati bir yakınınla paylaş, buluşmaya kendi imkânınla git.',
      },
      inspect: {
        title: 'Acele etme',
        description: 'Çalıştır, dene, fotoğraflarla karşılaştır.',
      },
      locks: {
        title: 'Kilitleri kontrol et',
        description: 'Hesaplardan çıkılmış olmalı. Telefonun IMEI’sini e-Devlet’ten sorgula.',
      },
      swap: {
        title: 'Aynı anda takas edin',
        description: 'Nakit fark varsa orada say, sonra takası tamamla.',
      },
    },
    tricks: {
      title: 'Yaygın tuzaklar',
      description: 'Hepsi seni acele ettirir. Dürüst bir takasçı bekleyebilir.',
      deposit: {
        title: 'Kapora',
        quote: '“Soran çok. 500 TL at, senin için ayırayım.”',
        advice: 'Eşleştiğin eşya zaten sana ayrıldı. Buluşmadan önce hiçbir ödeme yapma.',
      },
      paymentRequest: {
        title: '“Ödeme iste” tuzağı',
        quote: '“Farkı gönderdim, banka uygulamandan onaylaman yeterli.”',
        advice: 'Onaylarsan para senden ona gider. Para almak için onay vermen gerekmez.',
      },
      fakeReceipt: {
        title: 'Sahte dekont',
        quote: '“Dekont burada, para birazdan hesabına geçer.”',
        advice: 'Dekont ve banka mesajı kolayca taklit edilir. Farkı nakit al.',
      },
      fakeLink: {
        title: 'Sahte ödeme bağlantısı',
        quote: '“Paranı almak için bu güvenli ödeme sayfasına kartını gir.”',
        advice: 'Denkas’ın ödeme sayfası yoktur, kart bilgisi istemez. Bağlantıyı açma.',
      },
      shipFirst: {
        title: '“Önce kargola” tuzağı',
        quote: '“Şehir dışındayım. Sen bugün gönder, ben de yarın kargolarım.”',
        advice: 'Giden kargo geri gelmez, gelen kutu boş çıkabilir. Takası elden yap.',
      },
      codeTheft: {
        title: 'Kod hırsızlığı',
        quote: '“Gerçek kişi misin diye bir kod gönderdim. Söyler misin?”',
        advice:
          'O kodla Denkas ya da banka hesabına girilebilir. Kodu kimseye söyleme, biz de sormayız.',
      },
    },
    badge: {
      title: 'Rozet ne anlama gelir?',
      means:
        'Bu rozeti moderatörler verir. Genellikle beş takas tamamlamış, hakkında haklı bir şikâyet olmayan kişiler alır.',
      doesNotMean: 'Kimlik doğrulaması ya da garanti değildir. Aynı kurallar yine geçerli.',
    },
    help: {
      title: 'Yardım gerekirse',
      complain: {
        title: 'Şikâyet et ya da engelle',
        description:
          'İkisi de her ilanın ve sohbetin menüsünde. Kimin şikâyet ettiğini asla söylemeyiz.',
      },
      bank: {
        title: 'Para ya da kod mu gönderdin?',
        description: 'Hemen bankanı ara, sohbeti sakla ve polise başvur.',
      },
    },
    responsibility:
      'Denkas sizi eşleştirir ve pazarlığın kaydını tutar. Takasın tarafı değildir, ödeme almaz ve eşyaları incelemez.',
  },
};
