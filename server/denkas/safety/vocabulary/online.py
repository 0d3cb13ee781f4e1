"""Vocabularies about links, verification codes and contact outside the app."""

import re

from denkas.safety.matching import compile_terms

# Links. "net" is also a Turkish word, so it counts as a domain only before no such noun.
_DOMAIN_ENDING = (
    r"(?:com|org|info|xyz|biz|io|ly|link|site|online|shop|store|app|tr|click"
    r"|example|test|invalid|co|me|cc|tk|ru|gl|gg|top|live|page|dev|vip|club|tv|eu"
    r"|net(?! (?:saat|fiyat|bi|bir|olarak|degil|soyl\w+|konus\w+|cevap|bilgi)\b))\b"
)
URL = re.compile(
    rf"h[tx]{{2}}ps? ?:|\bwww\b|(?<![\w@.-])[\w.-]{{1,80}}\.(?:{_DOMAIN_ENDING}|[a-z]{{2,6}}/\w)"
)
SPELLED_URL = re.compile(r"(?:\bnokta\b|\bdot\b|[(\[](?:\.|nokta|dot)[)\]]| \.) ?(?:com|net|org)\b")
LINK = compile_terms("link*, url*, baglanti(ya|yi|dan|daki), baglanti (at|gonder|yolla)*, qr*")
FOLLOW_LINK = compile_terms("""
    tikla*, (gir|ac|bas|bak|at|okut|tara)-, att*, giris*, onay*, doldur*, ode*, gonder*, yoll*,
    devam*, indir*, uzerinden, uye*, kayit*, kaydol*, profil*, bio*, click*, tap, open, follow,
    log ?in, sign, fill, sen[dt]*, confirm, pay*, use, check, scan,
""")
EXTERNAL_PAGE = compile_terms("""
    (odeme|guvende|dogrulama|onay|takas) (sayfa|form|site)*, param guvende*, guvenli odeme*, apk*,
    (su|bu|attigim|gonderdigim|verdigim) (site|sayfa|form|adres)* ~ (gir!|tikla*|uye|kayit|doldur*),
    (site|sayfa)(m|miz|me|mize|ye|ya|den|mden) ~ (uye ol|kayit ol|kaydol|giris yap)*, siteye gir!,
    (site|sayfa)m(iz)?(e|a|den|dan) (bak|gir|gel|incele)!, form* ~ doldur*,
    su uygulamayi (indir|kur|yukle)!, (payment|checkout|verification|login) (page|form|site),
    (go to|visit|register on|sign up on) (my|this|our) (web)?site,
""")

# Verification codes
CODE = compile_terms(r"""
    kod*, sifre*, parola*, pin, pini*, codes?, password, passcode,
    (\d|alti|dort|bes) ?(hane|rakam|basamak)*, rakam*, sayi(yi|lari), (\d|six|four|five)[ -]digit*,
    (gelen|gelecek|icindeki|yazan|mesajdaki|smsteki|smsdeki) (numara|sayi)*, digits,
    gelen (sms|mesaj)(i|yi|[dt][ae]ki*), sms*(?! (at|yaz|gonder)\b), (numara|sayi) gel(di|ecek),
    numbers? (in|from) (it|the sms|the text),
""")
ONE_TIME_CODE = compile_terms("""
    (dogru?la?ma|onay*|guvenlik|giris|sms|aktivasyon|teyit|3d|kurtarma) (kod|sifre|parola)*,
    kullanimlik (kod|sifre|parola)*,
    (dogrulama|onay) (mesaj|sms|numara)*, otp*,
    (verification|confirmation|security|login|sign[ -]in|sms|time|2fa) (code|password|pin)s?,
""")
ACCOUNT_PASSWORD = compile_terms("""
    (hesab|denkas|devlet|banka|kart|mail|posta)* (sifre|parola)*, sifreni, sifrenizi,
    your (password|pin|code),
""")
CODE_DELIVERY = compile_terms("""
    sms*, mesaj*, (telefon|tel|cep|ceb|numara|mail|posta|eposta|hatt)[iu]?n([ae]|[iu]z[ae]),
    gel(en|ecek|ir|di|mis|ince|cek|icek|iyor)*, dus(en|ecek|tu|er|mus)*, git(ti|mis)*, giden,
    (gonder|yolla|at)([dt]im|[dt]igi*|iyorum|[dt]ik|ilen|ildi|anan), yanlislikla, hane*, bildirim*,
    text*, sent, receive*, got, get, your (phone|email|inbox|number), digit*,
""")
DISCLOSE = compile_terms("""
    (soyle|yaz|ilet|oku|paylas|ver|at|gonder|yolla|yapistir|kopyala|bildir|gir|de)!, ne, neydi,
    nedir, kac, kacti, lazim, bana, alabilir*, alayim, bekliyo*, ekran goruntu*, ss, rica*, tell,
    send, read, share, give, forward, what*, need, paste, type, screenshot,
""")
CODE_IN_TRANSIT = compile_terms("""
    (kod|sifre|bi kod|kodum|kodun) ~ (gel|dus|git|gid)([dt][iu]*|[ae]c[ae]k|m[iu]s*|cek|ince|ir),
    (gelen|dusen|giden|gelecek|yolladigim|gonderdigim|attigim) ~ (kod|sifre)*,
    (telefon|numara|ceb|hatt|mail)[iu]?n[iu]?z?[ae] ~ (gelen|dusen) ~ (at|yaz|soyle|oku|ilet)!,
    (sana|size|telefonuna|numarana) ~ (kod|sifre) (yoll|gonder|at)*, (dogrula|teyit)* ~ kod*,
    kod(u|unu|unuzu) ~ (soyle|ilet|oku|ver|yaz|at|gonder|yolla|paylas)!, kodu (alabilir|rica|bekl)*,
    (soyle|ilet|oku|ver|yaz|at|gonder|yolla|paylas)! ~ kodu,
    koda ihtiyac*, kod lazim, (send|tell|give|read) (me |back |out )?(the|that) code,
""")
# The code is printed on the item, or unlocks it.
ITEM_CODE = compile_terms("""
    kutu*, etiket*, altinda*, arkasinda*, uzerinde*, ustunde*, kilid*, kilit*, sifirla*, kaldir*,
    imei*, seri, model*, fatura*, lisans*, oyun*, box, label, sticker, lock, reset,
""")

# Contact outside the app
PHONE_NUMBER = re.compile(
    r"(?<![\d.,])(?:\+?90|0)?[ (]{0,2}5\d{2}(?:[ ).-]{0,2}\d){7}(?!\d)"
    r"|\+\d(?:[ ().-]{0,2}\d){9}"
    r"|\bsifir ?bes ?(?:yuz|sifir|uc|dort|bes|otuz|kirk|elli)"
)
EMAIL_OR_HANDLE = re.compile(r"\w@\w{2,30}\.\w|(?<!\w)@[a-z][\w.]{2}")
MESSAGING_APP = compile_terms("""
    (wh?|v)[ao]t?h?[stc]{1,2} ?[aiu]p*, wh?ats(tan|dan|a), wp(den|dan|ye|ya|de|da|m|n|ten)?, wapp*,
    wsp*, wtsp*, wpp*, wadan, telegram*, tg(den|ye|de)?, viber*, signal(den|de|e),
    (on|to|via|use) signal, bip(ten|den| kullan*| var), yesil uygulama*,
""")
SOCIAL_NETWORK = compile_terms("""
    [iy]nsta(gram*|dan|da|m|n|ya|mi|ni|mdan)?, ig(den|de|m)?, dm*, facebook*, face(ten|den|te),
    fb(den)?, messenger*, snap(chat*|ten|den|im)?, discord*, dc(den|ye), skype*, tiktok*, twitter*,
    imessage*, facetime*, gmail*, hotmail*, zoom(dan|da),
""")
CONTACT = compile_terms(r"""
    (yaz|yazis|konus|gorus|ulas|gec|gel|ekle|ara|at|gonder|yolla|ver|don|bul|anlas|bak)-, devam*,
    mesaj*, var ?mi*, takip*, iletisim*, adres*, kullanici*, adim, ne, insta(gram)?i?[mn], hesabim,
    [a-z]+_\w+, text, message, msg, add, chat, talk, contact, reach, move, switch, continue, send,
    me, follow,
""")
DEVICE_FEATURE = compile_terms("""
    calis(iyo|ir|mi)*, yuklu*, yuklen*, kurulu*, destek(l|g)*, bildirimleri*, kasmi*, kasmadan,
    acil(iyo|ir)*, sil(dim|indi|erim)*, yedek*, cikis yap*, gor(dum|mustum), giriyor*, ideal,
    icin (kullan|yeter|al|uygun)*, runs?, works? (fine|on|well), supports?, installed, logged out,
""")
ITEM_NUMBER = compile_terms("ayak*, beden*, giy*, bot, botun, kalip*, shoes?, (what|which) size")
CONTACT_REQUEST = compile_terms("""
    (numara|no|tel|telno|ceb)i?n([iu]|[iu]z[iu]?) ~ (ver|yaz|at|gonder|yolla|birak|al|paylas)-,
    (numara|tel|telefon|no) (ver|at|birak|yaz)!, (numara|no) alabil*,
    numaram(i|dan)? ~ (ver|yaz|at|birak|ara|ulas|kaydet)-, numaram ~ (profil*|su|bu),
    numaran(iz)? (kac|ne|nedir|neydi|var mi), arasana, arayayim,
    (telefon|cep|tel|iletisim) (numara|no|bilgi)[a-z]{0,4}[nm]*,
    (beni|seni|sizi) (bi |hemen )?(ara!|arayayim|arayim), ara! beni, telefonlas*,
    goruntulu (ara|konus)*,
    (telefon(dan|da|la)|cepten|numaradan|mail(den|le)|postadan) (konus|gorus|ara|ulas|yaz|anlas)-,
    or(a)?dan (haberles|yazis|konus|devam e[td])!,
    (mail|e-?posta)* (adresi[nm]*|at!), (uygulama*|buranin|denkas*) (disi|yerine)*,
    baska (bi |bir )?(uygulama|platform|yer)* (yaz|konus|gec|yazis|devam e[td])!,
    bur(a)?d(a|an) (yazis|konus)(mayalim|mak zor|ulmuyor|ilmiyor),
    your (phone |cell |mobile )?(number|email), (call|email) me, text me (on|at|instead), my number,
    (off|outside) (of )?(the|this) (app|platform),
    (talk|chat) (somewhere else|on the phone|over the phone), ara(sana|yin)? konusalim,
    sms (at|yaz|gonder)!, sesli (konus|ara)!, telefonun(u|uzu) (yaz!|birak!|versene),
    arayabilir mi*, ara(sam|sak|salim), numara(ni|nizi) (rica|istiyorum|alabil)*,
""")
