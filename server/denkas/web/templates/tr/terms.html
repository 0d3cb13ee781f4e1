{% extends "layout.html" %}
{% block title %}{{ texts.terms }}{% endblock %}
{% block path %}/terms{% endblock %}
{% block content %}
<p class="summary">Denkas, Türkiye’de eşyayı eşyayla takas etmeni sağlar. Sizi eşleştirir ve pazarlığınızın kaydını tutarız. Takasın tarafı değiliz ve ödeme almayız.</p>

<h2>1. Hesabın</h2>
<p>Bu koşullar seninle {{ operator_name }} (“biz”) arasındadır. Profilini oluştururken bu koşulları kabul edersin. Sana ait bir telefon numarası ya da e-posta adresi kullan ve giriş kodunu kimseyle paylaşma: senden asla kod istemeyiz. Ekibimizi ya da bir başkasını taklit eden bir ad kullanma.</p>
<p>18 yaşından küçüksen Denkas’ı velinin izniyle kullan ve her buluşmaya bir yetişkinle git.</p>

<h2>2. İlanların</h2>
<p>Yalnızca sana ait olan ve yasal olarak devredebileceğin eşyaları ilana koy. Kendi fotoğraflarını kullan; eşyayı, durumunu ve değerini dürüstçe anlat. Fotoğraflar yayımlanmadan önce bir moderatör tarafından kontrol edilir; bu kontrol eşya için bir garanti değildir.</p>
<p>Silah, uyuşturucu, ilaç, tütün, alkol, yetişkin ürünleri, hayvan, gıda, sahte ya da çalıntı ürün, para, altın, hediye kartı, hesap, hizmet, taşınmaz ve motorlu taşıt ilanı verilemez.</p>
<p>Fotoğrafların ve yazdıkların senindir. Denkas’ın çalışması için bunları saklamamıza, boyutlandırmamıza ve göstermemize izin verirsin.</p>

<h2>3. Takaslar</h2>
<ul>
  <li>Yalnızca değer aralığı yakın olan eşyalar arasında teklif verilebilir.</li>
  <li>Herkes kendi eşyasının fiyatını girer. İkiniz de “Anlaştık” dediğinizde fiyatlar kesinleşir ve sohbetinize kaydedilir.</li>
  <li>Fark varsa buluşmada nakit ödenir. Eşyayı teslim almadan asla para gönderme.</li>
  <li>İkiniz de takası tamamlayana kadar her iki taraf da iptal edebilir.</li>
</ul>

<h2>4. Güvenli buluşma</h2>
<p>Gündüz, kalabalık ve halka açık bir yerde buluş; takastan önce eşyayı kontrol et. Güvenilir Takasçı rozeti ve puanlar geçmiş takasları gösterir; kimsenin kimliğini ya da davranışını garanti etmez. Acil durumda 112’yi ara.</p>

<h2>5. Davranış kuralları ve denetim</h2>
<p>Kimseyi aldatma, tehdit ya da taciz etme; istenmeyen mesaj gönderme ve başkalarının verilerini toplama. Her takasçıyı engelleyebilir; bir takasçıyı, ilanı ya da sohbeti şikâyet edebilirsin. Bu koşullar çiğnendiğinde ilanı reddedebilir, yorumu ya da rozeti kaldırabilir, seni uyarabilir ya da hesabını askıya alabiliriz. Nedenini sana gösteririz; bize yazarak itiraz edebilirsin.</p>

<h2>6. Sorumluluğumuz</h2>
<p>Takas, seninle diğer takasçı arasındadır. Eşyaları incelemez, saklamaz, taşımaz ve sigortalamayız. Yasaların izin verdiği ölçüde eşyadan, ödemeden ya da buluşmadan sorumlu değiliz. Bu koşullar tüketici haklarını ve kasıt ya da ağır ihmalden doğan sorumluluğumuzu sınırlamaz.</p>

<h2>7. Ayrılma ve değişiklikler</h2>
<p>Hesabını istediğin zaman Profil sekmesinden ya da <a href="/delete-account?language=tr">web üzerinden</a> silebilirsin. Nelerin silindiği <a href="/privacy?language=tr">aydınlatma metninde</a> yazar. Koşullardaki değişiklikleri bu sayfada yayımlarız. Türk hukuku uygulanır.</p>

<h2>8. İletişim</h2>
<p>Bize yaz: <a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
{% endblock %}
