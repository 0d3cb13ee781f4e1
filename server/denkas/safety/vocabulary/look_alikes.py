"""Innocent phrases that contain a risky word. They are removed before any rule runs."""

from denkas.safety.matching import compile_terms

LOOK_ALIKES = compile_terms("""
    ibanez*, linkin park, (tp|d)[ -]?link*, link (kablo|cable)*, (chain|cuff) links?,
    [ck]argo (bisiklet|pantol|sort|etek|cep|cebi|model|kesim|tipi|kutu|koli|poset|file|bolme)*,
    cargo (bike|pant|short|trouser|box|net|rack)*, shipping (box|label|sticker|container)*,
    kurye (canta|kask|mont)*, kuryelik*, (model|pirate|toy|wooden|lego|space|a) ship, ship model,
    (model|urun|renk|seri|parca|stok|hata|ariza|posta|bolge|oyun|indirim|kare|boya|uretim) kod*,
    (model|product|colou?r|serial|part|error|post|postal|zip|region|game|discount|dress) codes?,
    (seri|model|imei|ayakkabi|parca|kapi|peron|otobus|hat|sasi|beden|masa|cikis)* (numara*|no*),
    (serial|model|imei|part|platform|gate|bus) number, kodak*, kodla*, sifre(li|siz)*,
    (ekran|kilit|wifi|modem|valiz|bavul|kasa|bios)* (sifre|parola|kod)*,
    (su|yakit|benzin|toz|buhar) depo*, ev (yemek|alet|esya|tekstil|tipi|yapim)*,
    (ogretmen|polis|ordu|kitap|kultur|cay|kahve|oyun|bebek|barbie|kedi|hakim) ev*,
    (bebek|oyuncak|akulu|pazar) araba*, pesin pesin, orman yesil*, ev(im|imiz)?de (yer|fazla)*,
    havale(si| gecir*), hesap makine*, face (id|to face),
    onden (yukleme|cekis|gorun|fermuar|dugme|bak|foto|cek|ve arka)*, fast (charg|sarj|food)*,
    (dosya|veri|data|file|isi) transfer*, (bluetooth|wifi|usb|internet|hdmi|kablo)* baglanti*,
""")
