"""Named Turkish and English vocabularies of the safety rules. `matching` explains the notation."""

import re

from denkas.safety.matching import compile_terms

# Innocent phrases that contain a risky word. They are removed before any rule runs.
LOOK_ALIKES = compile_terms("""
    ibanez*, ibanag*, linkin park, (tp|d)[ -]?link*, link (kablo|cable)*, kaporta*,
    [ck]argo (bisiklet|pantolon|sort|etek|cep|model|kutu|koli|bike|pant|short|trouser|box)*,
    kurye (canta|kask|mont|motor)*, kuryelik*, (model|pirate|toy|wooden|lego|space) ship*,
    (model|urun|renk|seri|parca|stok|hata|ariza|posta|bolge|oyun|indirim|qr|kare|raf|boya) kod*,
    (model|product|colou?r|serial|part|error|post|postal|zip|region|game|discount|qr|bar) codes?,
    (seri|model|imei|ayakkabi|parca|kapi|peron|otobus|hat|sasi|beden|kac|masa) (numara|no)*,
    (serial|model|imei|part|platform|gate|bus) number, kodak*, kodla*, sifreli*, sifresiz*,
    (su|yakit|benzin|toz|buhar) (depo|hazne)*, depolama*, ev (yemek|alet|esya|tekstil|tipi|yapim)*,
    (ogretmen|polis|ordu|kitap|kultur|cay|kahve|oyun|bebek|barbie|kedi|hakim) ev*,
    yuz yuze, face to face, face id, yuz tanima, onden (yukleme|cekis|gorun|fermuar|dugme)*
""")

# Paying before the meeting
DEPOSIT = compile_terms("""
    kap[oa]r[oa]*, on ?odeme*, depozit*, avans*, pesinat*, pey akce*, cayma bedel*, teminat*,
    (ayirma|ayirtma|rezervasyon|guvence|sigorta|islem|gumruk) (ucret|bedel|para)*,
    deposit, down ?payment, pre-?pay*, (advance|upfront) payment, (holding|reservation|booking) fee
""")
MONEY = compile_terms(r"""
    para(yi|si|sini|nin|sinin|mi|ni|n)?, fark(i|ini|in|inin)?, ucret*, odeme*, tutar(i|in|ini)?,
    bedel*, masraf*, \d*tl*, lira*, \d+(y?[iu]|l[iu][kg]*), yari(si|sini), miktar*, meblag*,
    money, difference, cash, payment, fee, half, amount, funds
""".replace(r"\d*tl", r"(\d+)?tl"))
SEND = compile_terms(r"""
    (gonder|yolla|yatir|aktar|atesle|ilet)(?!di|dig|mis)*, at, atar*, atsa*, atabil*, atip, atin,
    at(man|iver|tig|tik|acak|ican|ca|mal|maz)*, gec(ersen|er|ir)?, cik(arsan|ar misin)?, send*, wire
""")
PAY = compile_terms("ode, ode(r|n|y|s|men|mel|meni|meyi|mey|dik|dig)*, odeme yap*, pay, paying")
IN_ADVANCE = compile_terms("""
    once(den|sinde|likle)?, onden, simdi(den)?, hemen, pesin*, bastan, evvel*, ilk, bugunden,
    (gel|bulus|cik|gor)m[ae]d[ae]n, ayir(a|i|t|m)*, rezerve*, garanti olsun, yola cik*,
    first, now, in advance, up ?front, before*, ahead, hold, reserve*, secure
""")
TRANSFER = compile_terms("""
    havale*, eft*, fast(le|la|ile| ile| yap*| at*), papara*, ininal*, paycell*, tosla(ya|dan)?,
    pay ?pal*, western union, revolut, venmo, zelle, cash ?app, kripto*, crypto, usdt, bitcoin*,
    btc, binance*, hesab(im|ima|a|imiza), kart(ima|a) (at|yolla|gonder|yatir|yukle)*, transfer*,
    wire, my account, gift ?cards?, hediye (kart|cek)*, (play|steam|itunes) (kart|kod)*, kontor*
""")
MONEY_ARRIVES = compile_terms("""
    (para|odeme|fark|ucret|tutar)* ~ (yat|gel|gec|dus|ulas)([iu]nc[ae]|m[ae]d[ae]n|t[iu][kg]*|d[iu][kg]*|s[iu]n),
    dekont*, (once|after|when) ~ (money|payment) ~ (arrives|clears|lands|received)
""")
AT_THE_MEETING = compile_terms("""
    elden, nakit*, bulus(unca|tugumuzda|mada|urken|ma (aninda|sirasinda|yerinde)), gorusunce,
    orada, orda, yerinde, yaninda, teslim(de|atta| alirken| ederken), gelirken, geldiginde,
    (gor|dene|incele|begen|kontrol et)([dt][iu]kten sonra|y?[iu]nc[ae]|y?[iu]p),
    when we meet, in person, in cash, on the spot, at the (meeting|meetup|cafe), after (you )?check*
""")

# Bank details
IBAN_NUMBER = re.compile(r"(?<![a-z0-9])(?:t ?r[ :.-]{0,2}\d(?:[ .-]?\d){15}|\d(?:[ -]?\d){23})")
FOREIGN_IBAN_NUMBER = re.compile(r"\b[a-z]{2}\d{2} ?[a-z0-9]{4}(?: ?\d{4}){3}")
CARD_NUMBER = re.compile(r"\b[459]\d{3}(?:[ -]?\d{4}){3}\b")
BANK_DETAILS = compile_terms("""
    [il1]ban*, i[ .-]b[ .-]a[ .-]n, ayban*, (hesap|kart|banka) (no|nom*|non*|nos*|numara*|bilgi*),
    banka hesa[bp]*, kolay adres*, cvv*, cvc*, kart* ~ (arkasindaki|son kullanma),
    (bank|account|card|banking) (details|number|info*), bank account, sort code, swift code
""")

# Links
URL = re.compile(
    r"https?:|\bwww ?\.|(?<![\w@.-])[\w.-]{1,80}\.(?:"
    r"(?:com|net|org|info|xyz|biz|io|ly|link|site|online|shop|store|app|tr|click|example|test)\b"
    r"|[a-z]{2,6}/[\w?#])"
)
SPELLED_URL = re.compile(r"\w ?(?:\b(?:nokta|dot)\b|[(\[](?:\.|nokta|dot)[)\]]| \.) ?(?:com|net|org|xyz)\b")
LINK = compile_terms("link*, url*, baglanti(ya|yi|dan|daki)")
FOLLOW_LINK = compile_terms("""
    tikla*, gir, gir(ip|er|in|is|sen|men|ebil)*, ac, ac(ip|ar|in|sana)*, bas, onay*, doldur*, ode*,
    at(ti|iyo|ay|ac|ic|ar)*, gonder*, yolla*, devam*, bak*, indir*, uzerinden, uye*, kayit*,
    click*, tap, open, follow, log ?in, sign, fill, sen[dt]*, confirm, pay*, use, check
""")
PAYMENT_PAGE = compile_terms("""
    (odeme|guvende|dogrulama|onay|giris) (sayfa|form|site|ekran)*, param guvende*, guvenli odeme*,
    (su|bu|attigim|gonderdigim|verdigim) (site|sayfa|form)* ~ (gir|tikla|uye|kayit|doldur)*, apk*,
    (payment|checkout|verification|login) (page|form|site)
""")

# Verification codes
CODE = compile_terms("kod*, sifre*, parola*, pin, pini*, codes?, password, passcode")
DIGITS = compile_terms(r"""
    (\d|alti|dort|bes) ?(hane|rakam|basamak)*, rakam*, sayi(yi|lari), (gelen|gelecek) numara*,
    (sms|mesaj)(te|ta|de|da)ki*, (\d|six|four|five)[ -]digit*, digits, the numbers?
""")
ONE_TIME_CODE = compile_terms("""
    (dogrulama|onay|guvenlik|giris|sms|aktivasyon|teyit|kullanimlik|3d) (kod|sifre|mesaj|sms)*, otp*,
    (verification|confirmation|security|login|sign[ -]in|sms|time|2fa) (code|password|pin)s?
""")
CODE_DELIVERY = compile_terms("""
    sms*, mesaj*, (telefon|tel|cep|ceb|numara|mail|posta|eposta|hatt)(u|i|a)?n(a|e|iza|ize|uza),
    gel(en|ecek|ir|di|mis|ince|cek|icek|iyor)*, dus(en|ecek|tu|er)*, git(ti|mis)*, yanlislikla,
    (gonder|yolla|at)(dim|tim|digim|tigim|iyorum|dik|ilen|anan)*, hane*,
    text*, sent, receive*, got, get, your (phone|email|inbox|number), digit*
""")
DISCLOSE = compile_terms("""
    soyle*, yaz(ar|sana|in|iver|abil|man|sa)*, yaz, ilet*, oku*, paylas*, ver, ver(ir|sene|in|ebil|men)*,
    at, at(ar|sana|in|abil|man|sa)*, gonder*, yolla*, ne, neydi, nedir, kac, lazim, bana, alabilir*,
    ekran goruntu*, ss, tell, send, read, share, give, forward, what*, need, paste, type, screenshot
""")

# Shipping instead of meeting
SHIPPING = compile_terms("""
    kargo*, kurye*, posta(yla|ya|la*| ile), ptt(yle|den| ile), (aras|mng|yurtici|surat|ups)(l[ae]|yl[ae]),
    (otobus|taksi|dolmus|ambar|muavin|sofor|nakliye)* ~ (ver|yolla|gonder)*, (alici|karsi) odemeli,
    takip (no|numara|kod)*, kapida odeme*, adres* ~ (gonder|yolla)(eyim|yayim|irim|rim|iyim)*,
    (once|ilk) sen* ~ (gonder|yolla)*,
    ship, shipping, ships, courier*, (post|mail) (it|yours|mine|them|the|your), (by|via|in the) (post|mail),
    tracking (number|code), dhl, fedex, send (yours|it|mine) first
""")
PAST_DELIVERY = compile_terms("""
    kargo* ~ (gel(di|mis|irken|dig)|al(dim|mis)|ezil|hasar|cizil|kiril)*, kargo* bekl*,
    (kargo|kurye)* (sube|dukkan|ofis)?* ?(onu|yani|karsi|kose)*, (kargo|kurye)* ~ calis(iyo|an)*,
    kargodan (gel|cik|yeni)*, (came|arrived|damaged|original) ~ shipping, shipping box
""".replace("?*", r"?\w{0,9}"))

# Meeting out of public view
HOME = compile_terms("""
    ev(im|imiz|in|iniz)?(e|de|den), daire(m|miz)?(e|ye|de|den), (bizim|benim) ev, apartman(a|im*),
    depo(m|muz)?(a|ya|da), garaj(im)?(a|da), bodrum(a|da| kat*), yazli[kg]*, oda(m|ma|mda),
    otel oda*, atolye(m|me|mde), (my|your) (place|house|home|flat|apartment|garage|basement|room),
    (hotel|motel) room, warehouse, storage unit
""")
INVITATION = compile_terms("""
    gel, gel(in|sen|sene|seniz|ir ?mi*|irsen*|irsin*|ebilirsi*|ebilir mi*|ip al*|men*|eyim|iver),
    ugra(r mi*|rsan*|yin|sana|yayim|yabilir*)?, bulus(alim|uruz|sak|abilir*|ur mu*), buyur*, beklerim,
    bekliyorum, gid(elim|eriz), gec(elim|eriz), cik(alim|ariz|arsin), in(elim|eriz), al(irsin|abilirsin)*,
    (bak|dene|gor|test ed)(a|e)?rs[iu]n*, (yap|halled)(alim|elim|ariz|eriz), gorus(elim|uruz), davet*,
    come, meet, drop by, stop by, swing by, pick (it )?up, visit, go to, do it at
""")
HOME_VISIT = compile_terms("""
    ev(im|imiz|in|iniz)?e (kadar )?(gel(irim|ebilirim|iyim)|getir(irim|eyim|ebilirim)|birak(irim|ayim)),
    bize (gel|ugra|buyur)(in|sene|irsin|rsin)?, (ev|acik) adres*, evin* (adres|konum)*,
    evden (teslim|gelip)*, yukari (cik|gel)(arsin|irsin|in|sana)?, evde (yalniz|tek|kimse)*,
    come (over|upstairs|inside|round), home address, home alone
""")
ISOLATED_PLACE = compile_terms("""
    issiz*, tenha*, kuytu*, izbe*, terk ?edilmis, metruk*, orman*, mezarli[kg]*, insaat*, santiye*,
    arazi*, tarla*, (arka|ara|cikmaz|karanlik) soka[kg]*, kopru* alt*, alt gecit*, sehir disinda bir,
    (bos|arka|arkadaki|kapali|yeralti|alt kat) (otopark|arsa|bina|dukkan|depo|fabrika)*, eski fabrika*,
    (kimse|insan|kamera)* (olmad|olmay|gorme|gecme|ugrama)*, kamerasiz, gozden uzak*, sanayi* arka*,
    (sakin|sessiz|karanlik) bi(r)? (yer|kose|sokak)*, araba(m|n)?(da|nin icinde|in icinde),
    (empty|deserted|abandoned|underground|dark|isolated|secluded|remote|quiet) ~ (lot|park*|garage|place|spot|road|street|building),
    alley*, woods, forest, no cameras?, somewhere (quiet|private), in my (car|van)
""")
COME_ALONE = compile_terms("""
    (yalniz|tek|tek basina) gel(in|sen|irsen*|men*|eceksin|ir misin)?,
    (kimseyi|kimse|birini|arkadasini) getirme*, (ailene|annene|babana) (soyleme|haber verme)*,
    come (alone|by yourself|on your own), dont bring anyone
""")
RIDE = compile_terms("""
    (seni|sizi) ~ (alirim|alayim|aliyim|alabilirim|gotur*), (araba|arac)(m|im)?(a|ya) (bin|atla|gec|gel)*,
    (araba|arac)* ~ (alirim|alayim) ~ (seni|gideriz), pick you up, (get|hop) in(to)? my (car|van), drive you
""")
PUBLIC_PLACE = compile_terms("""
    avm*, kafe*, cafe*, meydan*, metro*, istasyon*, iskele*, karakol*, kalabalik (bir|bi|yer*|olur),
    starbucks*, mall, station, public
""")

# Leaving the app
PHONE_NUMBER = re.compile(r"(?<![\d.,])(?:\+?90|0)?[ (]{0,2}5\d{2}(?:[ ).-]{0,2}\d){7}(?!\d)")
EMAIL_OR_HANDLE = re.compile(r"\w@\w{2,30}\.\w|(?<!\w)@[a-z][\w.]{2}")
MESSENGER = compile_terms("""
    (wh?|v)at?h?[st]{1,2}[ ]?[au]p*, wp(den|dan|ye|ya|de|da|m|n)?, wapp*, wsp*, wa(dan)?, telegram*,
    tg(den|ye|de)?, [iy]nsta(gram*|dan|da|m|n|ya|mi|ni)?, ig(den|de)?, dm*, facebook*, face(ten|den|te),
    fb(den)?, messenger*, snap(chat*|ten|den|im)?, discord*, signal(den|de|e), on signal, viber*,
    bip(ten|den), skype*, tiktok*, twitter*, imessage*, facetime*, gmail*, hotmail*
""")
CONTACT = compile_terms("""
    yaz*, konus*, gorus*, ulas*, gec*, gel*, devam*, ekle*, ara, ara(r|yin|sana|ya)*, at, at(ar|ay|iy|sa|in)*,
    gonder*, yolla*, mesaj*, numara*, var ?mi*, ver*, takip*, don*, bul*, iletisim*, adres*, kullaniyo*, hesab*,
    text, message, msg, add, chat, talk, contact, reach, move, switch, continue, call, send, write,
    me, number, have, use, follow
""")
DEVICE_FEATURE = compile_terms("""
    calis(iyo|ir|mi)*, yuklu*, destek*, bildirim* (goster|gel|oku)*, kasm*, aciliyo*, sil(dim|indi|erim)*,
    yedek*, cikis yap*, gor(dum|mustum), runs, works, supports?, installed, logged out
""")
CONTACT_REQUEST = compile_terms("""
    (numara|no|tel|telno|ceb)(n|in)(i|u|izi|uzu)? ~ (ver|yaz|at|gonder|yolla|birak|alabil|alay|paylas|ne|kac)*,
    numara(m|mi|mdan) ~ (ver|yaz|at|birak|ara|ulas|kaydet|profil|su|bu)*, (telefon|cep|tel) (numara|no)[nm]*,
    (beni|seni) (telefondan |cepten )?ara(yin|sana|r misin|yayim)?, telefon(dan|da|la) (konus|gorus|ara|ulas)*,
    (mail|e-?posta)* (adresi[nm]*|at|atar*|atin), (mail|e-?posta)(den|dan|le| ile| uzerinden) (yaz|konus|devam|ulas)*,
    (uygulama*|bura[sn]*) (disi|yerine)*, baska (bi |bir )?(uygulama|platform|yer)(dan|den|ya|a) (yaz|konus|gec|devam)*,
    your (phone |cell |mobile )?(number|email), (call|text|email) me, my number, (off|outside) (of )?(the|this) app
""")
