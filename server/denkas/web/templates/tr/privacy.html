{% extends "layout.html" %}
{% block title %}{{ texts.privacy }}{% endblock %}
{% block path %}/privacy{% endblock %}
{% block content %}
<p class="summary">Telefon numaranı, e-posta adresini ve yaşını diğer takasçılar görmez. Verilerini satmayız, reklam göstermeyiz. İstediğin zaman verilerini indirebilir ya da hesabını silebilirsin.</p>
<p>6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) kapsamında veri sorumlusu: {{ operator_name }}. Bu verileri, sen uygulamayı ve bu sayfaları kullanırken elektronik ortamda toplarız.</p>

<h2>Hangi verileri, neden işliyoruz?</h2>
<ul>
  <li><strong>Hesap:</strong> giriş yapman, yakınındaki ilanları ve sana uygun güvenlik önerilerini görmen için telefon numaran ya da e-posta adresin, görünen adın, şehrin, istersen ilçen, dilin ve 18 yaşından küçük olup olmadığın.</li>
  <li><strong>Takas:</strong> hizmeti sunmak için ilanların, fotoğrafların, tekliflerin, mesajların, fiyatların, buluşma yerlerin, değerlendirmelerin, kaydettiğin ilanlar ve aramalar. Fotoğraflardaki konum ve diğer üst verileri sileriz. Telefonunun konumunu okumayız.</li>
  <li><strong>Güvenlik:</strong> engellemeler, şikâyetler ve moderatör kararları. Mesajlar otomatik olarak kontrol edilir ve alıcı yaygın dolandırıcılık yöntemlerine karşı uyarılır. Her fotoğrafın dijital izi, kopyaların bulunmasını sağlar.</li>
  <li><strong>Teknik:</strong> kötüye kullanımı sınırlamak için IP adresin, cihazının bildirim anahtarı ve mesaj metni içermeyen çökme raporları.</li>
</ul>
<p>Hukuki sebepler; seninle yaptığımız sözleşmenin ifası, hukuki yükümlülüklerimiz ve güvenli bir hizmet sunmaktaki meşru menfaatimizdir (KVKK madde 5/2-c, ç ve f).</p>

<h2>Kimler görür?</h2>
<ul>
  <li><strong>Diğer takasçılar</strong> görünen adını, ilanlarını, şehrini ve ilçeni, tamamladığın takas sayısını, değerlendirmelerini ve rozetini görür. Sohbetini ve buluşmanı yalnızca takas yaptığın kişi görür.</li>
  <li><strong>Moderatörler</strong> ilanları ve şikâyetleri görür. Bir sohbeti yalnızca o sohbet şikâyet edildiğinde okuyabilirler. Şikâyet ettiğin kişiye kimin şikâyet ettiği söylenmez.</li>
  <li><strong>Hizmet sağlayıcılar</strong> sunucularımızı barındırır, kodları ve bildirimleri iletir. Çökme raporları Google’ın Firebase Crashlytics hizmetine gider; açtığın haritalar Google’dan ya da Apple’dan yüklenir. Bu şirketler verileri yurt dışında işleyebilir.</li>
  <li><strong>Yetkili kamu kurumlarına</strong> yasaların gerektirdiği durumlarda veri aktarılır.</li>
</ul>

<h2>Ne kadar süre saklıyoruz?</h2>
<p>Verilerini hesabın açık kaldığı sürece saklarız. Giriş kodları özetlenmiş olarak tutulur ve 10 dakika geçerlidir. Hesabını sildiğinde:</p>
<ul>
  <li>{{ texts.erased }}</li>
  <li>{{ texts.kept }}</li>
</ul>

<h2>Hakların</h2>
<p>KVKK madde 11 uyarınca verilerinin işlenip işlenmediğini, neden işlendiğini ve kimlere aktarıldığını öğrenebilir; düzeltilmesini ya da silinmesini isteyebilir; yalnızca otomatik analize dayanan bir sonuca itiraz edebilir ve hukuka aykırı işleme nedeniyle uğradığın zararın giderilmesini talep edebilirsin.</p>
<p>Uygulamada Ayarlar’dan profilini düzenleyebilir ve verilerini indirebilirsin. Hesabını Profil sekmesinden ya da <a href="/delete-account?language=tr">web üzerinden</a> silebilirsin. Diğer taleplerin için <a href="mailto:{{ support_email }}">{{ support_email }}</a> adresine yaz; en geç 30 gün içinde yanıtlarız. 18 yaşından küçükler adına velileri başvurabilir. Kişisel Verileri Koruma Kuruluna da şikâyette bulunabilirsin.</p>
{% endblock %}
