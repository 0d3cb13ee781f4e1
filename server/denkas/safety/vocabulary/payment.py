"""Vocabularies about paying before the meeting, and about bank details."""

import re

from denkas.safety.matching import compile_terms

DEPOSIT = compile_terms("""
    ka?pp?[oa]{1,2}r[oa]*, on ?odeme*, depo[sz]it*, dekont*, avans*, pesinat*, pey akce*, teminat*,
    (ayirma|ayirtma|rezervasyon|guvence|sigorta|islem|gumruk|cayma|kayit) (ucret|bedel|para)*,
    down ?payment, pre-?pay*, (advance|upfront) payment, (holding|reservation|booking) fee,
""")
MONEY = compile_terms(r"""
    para(yi|si|sini|nin|sinin|mi|ni|n|cik)?, fark(i|ini|in|inin)?, ucret*, odeme(yi|sini|nin|ni)?,
    tutar(i|in|ini)?, bedel*, masraf*, (\d+)?tl*, lira*, yarisini, ustunu, miktar*, meblag*,
    harclik*, money, difference, cash, payment, fee, half, amount, funds,
""")
BARE_AMOUNT = compile_terms(r"\d{1,4}[05]0(y?[iu]|l[iu][kg]*)?, 50, \dk, bin, yuzluk, binlik")
# The lookahead tells the Turkish verb "at" from the English preposition.
SEND = compile_terms(r"""
    (?!at (the|a|my|your|all|least|most|home|noon|work|that|\d+(am|pm)?)\b)at-,
    (gonder|yolla|yatir|aktar|atesle|yukle|ilet)-, yolluyo*, geciver*, cikiver*,
    (gonder|yolla|yatir|at)(m[ae]*|[dt][iu]g*|y?[iu]nc[ae]|[dt][iu]kt[ae]n|[dt][iu]n m[iu]), send,
    sending, wire, transfer,
""")
# These verbs mean "send" only directly after an amount: "400 gecsene".
SEND_SLANG = compile_terms("(gec|cik|cikar|ucur|sal|firlat)!")
PAY = compile_terms("ode!, ode(yeyim|rim|digin*|meden), odeme* (yap|al)-, pay, paying")
PAYMENT_REQUEST = compile_terms("odeme* (yap|gec|tamamla|gerceklestir)!, odeme* bekl*")
BEFORE_THE_MEETING = compile_terms("""
    onden, onceden, oncesinde, simdiden, bugunden, pesin, pesinen, bastan,
    (gel|bulus|cik|gorus)m[ae]d[ae]n, ayir(irim|ayim|iyim|abilirim|iyorum), ayirt*, garanti olsun,
    guvence*, ayirma*, rezerve*, beklet-, ciddiysen*, in advance, up ?front, beforehand,
    before (we|i|the|meeting), ahead of, to (hold|reserve),
""")
SOON = compile_terms("once, oncelikle, ilk, simdi, hemen, bugun, evvela, first, now, today")
TRANSFER = compile_terms(r"""
    havale*, eft*, fast(le|la|ten|tan| ile| yap*| at*), papara*, ininal*, enpara*, paycell*,
    tosla(ya|dan)?, pay ?pal*, western union, revolut, venmo, zelle, cash ?app, kripto*, crypto,
    usdt, bitcoin*, btc, binance*,
    (hesabima|hesaba|hesabina|kartima) ~ (at|yolla|gonder|yatir|yukle|gec|aktar)-,
    (bank|wire|money) transfer, (transfer|wire) (me |the )?\d+, send me \d{3,5}, to my account,
    gift ?cards?, hediye (kart|cek)*, (play|steam|itunes) (kart|kod)*, kontor*,
""")
MONEY_ARRIVES = compile_terms("""
    (para|odeme|fark|ucret|tutar)* ~ (yat|gel|gec|dus|ulas)([iu]nc[ae]|m[ae]d[ae]n|s[iu]n),
    (para|odeme|fark|ucret|tutar)* ~ (yat|gec|dus)([dt][iu][kg]*|[ae]r [a-z]+m[ae]z),
    (once|after|when) ~ (money|payment) ~ (arrives|clears|lands|received),
""")
PAYMENT_FIRST = compile_terms(r"""
    (at|yatir|gonder|yolla|ode)! (geri )?(kalan|gerisi)*,
    (benzin|yol|taksi|yakit|mazot) icin ~ (\d+|para)*,
    (once|ilk|evvela) (sen |bi )?(para|parayi|odeme*|fark|farki|ucret|ucreti)(?! konus| belirle),
    (para|fark|ucret|odeme|tutar)* (onden|pesin|pesinen|pesindir), (pesin|onden) (odeme|para|\d+)*,
    (onden|onceden|pesin) ~ (alirim|aliyorum|isterim|istiyorum|almam lazim),
    (yarisi|kismi|yarisini|kismini|\d+ ?tlsini) (simdi|simdiden|onden|bugun), (pay|send) (me )?half,
    (para|odeme|fark|ucret)* (almadan|gormeden|gelmeden|yatmadan|aldiktan sonra|alir almaz),
    (yol|benzin|taksi|yakit|mazot) (para|masraf|ucret)* ~ (karsila|ver|at|cik|cikar|ode)!,
    (money|payment|cash|difference) (first|up ?front|in advance|beforehand),
""")
AT_THE_MEETING = compile_terms("""
    elden, nakit*, bulus(unca|tugumuz*|mada|urken|ma (aninda|sirasinda|yerinde)), gorusunce, orada,
    orda, oracikta, yerinde, yaninda, yanindayken, yuz ?yuze*, gelirken, geldiginde,
    teslim(de|atta| alirken| alinca| ederken| aninda), takas (sirasinda|aninda), atm*,
    (gor|dene|incele|begen|kontrol e[td])([dt][iu]kt[ae]n sonra|y?[iu]nc[ae]|y?[iu]p),
    (gor|dene|bak)[ae]l[iu]m, (when|once|after) we meet, in person, in cash, on the spot,
    at the (meeting|meetup|cafe),
""")
NEGOTIATION = compile_terms("""
    konus*, anlas*, belirle*, netles*, hazirla*, soyle*, bil(elim|eyim|mek|sem), cek(erim|eyim|ip),
    ayirdim, ode(dim|mistim), al(dim|mistim), agree*, discuss*, paid, bought,
""")
# What else people send, and haggling such as "ustune 500 at".
OTHER_SENDABLE = compile_terms("""
    foto*, resim*, resm*, video*, teklif*, istek*, konum*, mesaj*, fiyat*, olcu*, ustune, ortada,
    anlasalim, uzerine, photos?, pic*, offer, request, price, location,
""")

# Talk about what a third party did.
SCAM_REPORT = compile_terms("sikayet ettim, (istiyor|isteyen)* ~ dikkat*, i reported")

IBAN_NUMBER = re.compile(
    r"\bt ?r[ :.-]{0,2}\d(?:[ .-]?\d){15}"  # Turkish, even if incomplete
    r"|(?<!\d)\d(?:[ -]?\d){23}"  # Turkish, without its country code
    r"|\b[a-z]{2}\d{2} ?[a-z0-9]{4}(?: ?\d{4}){3}"  # foreign
)
CARD_NUMBER = re.compile(r"\b[459]\d{3}(?:[ -]?\d{4}){3}\b")
BANK_DETAILS = compile_terms("""
    [il1]bann?*, ayban*, (hesap|kart|banka) (no|no[mnsy]*|numara*|bilgi*), banka hesa[bp]*,
    kolay adres*, cvv*, cvc*,
    (?<!ekran )(?<!hafiza )(?<!sd )kart(in|iniz)in ~ (arka*|son kullanma|on yuz*|onu*|foto*),
    hangi (hesaba|banka*), hesab(im|in)* ~ numara*, hesabi(mi|ni) (at|ver|yaz|gonder|yolla)-,
    (bank|account|card|banking) (details|number|info*), bank account, sort code, swift code,
""")
