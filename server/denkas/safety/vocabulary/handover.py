"""Vocabularies about shipping instead of meeting, and about meeting out of public view."""

from denkas.safety.matching import compile_terms

# Shipping
SHIPPING = compile_terms("""
    ka?rgo*, kurye*, posta(yla|ya|la*| ile| yolu*), (alici|karsi|gonderici) odemeli, kapida odeme*,
    takip (no|numara|kod)*, gonderi (kod|no|numara)*, gonderim*, ship, shipping, courier*,
    (post|mail) (it|yours|mine|them|the|your), (by|via|in the) (post|mail), tracking (number|code),
    send (yours|mine), send it (first|by|to my|over),
    (yolla|kargola|gonder)[iu]?s(alim|elim|[iu]r[iu]z),
    subeye ~ (birak|ver|teslim e[td])*, (koli|paket)(yle|le) (gonder|yolla)*,
""")
SENDING_THE_ITEM = compile_terms(r"""
    adres(in|im|iniz)?e ~ (gonder|yolla)-, adres* ~ (gonder|yolla)(eyim|yayim|irim|rim|iyorum),
    adres* ~ yolluyo*, (sen|siz) (once |ilk |bugun )?(gonder|yolla)!,
    (once|ilk) sen* ~ (gonder|yolla)!, (sehir disi|uzak)* ~ (gonder|yolla)-,
    (seninki|urun|paket|koli)* ~ (ulas|elime gec)(sin|inca|ince|tiginda),
    (seninkini|benimkini|urunu|paketi|koliyi|cihazi|karsilikli|paketle*|kolile*) ~ (gonder|yolla)-,
    (birini|kuzenimi|arkadasimi|kardesimi|elemanimi|cocugu|soforumu) (gonder|yolla)-,
    (kuzenim|arkadasim|elemanim|adamim|soforum|biri) ~ (gelip|senden) al-, (paketi|koliyi) hazirla!,
    (yollaman|gondermen)* (lazim|gerek*|sart),
    (yuz yuze|elden|bulusma*) ~ (olmaz|zor|imkansiz|yok)\W? ~ (gonder|yolla)*,
    send (a|my) (driver|friend|cousin|taxi), send someone, benimkini (sonra|haftaya) (getir|ver)-,
    (ile|\w+yl[ae]) (gonder|yolla)-,
""")
CARRIER = compile_terms("""
    ptt(yle|den|ye|ile| ile)?, aras(a|la|tan)?, mng*, yurt ?ici*, surat(la|a|tan), ups*, dhl*,
    fedex*, hepsijet*, sendeo*, uber*, ambar(a|la), emanete, muavin(e|le), nakliye(yle|ciye|ci),
    (otobus|taksi|dolmus|minibus|sofor)(e|a|ye|le|la|yle|ciye|une)(?! gel| bin| gid),
""")
DISPATCH = compile_terms("(ver|gonder|yolla|koy|birak|teslim e[td])-, yolluyo*, send, drop")
# A parcel that has already arrived, or a carrier's branch used as a landmark.
NOT_A_SHIPMENT = compile_terms("""
    kargo* ~ (gel(di|mis|irken|dig)|al(dim|mis)|ezil|hasar gor|cizil|kiril)*, kargom*, kargo* bekl*,
    kargodan (gel|cik|yeni)*, (kargo|ptt)* (nin |sube* )?(onu|yani|karsisi|kose)n*,
    (kargoda|kurye olarak|kargo (sirket|firma)*) calis*, (came|arrived|damaged) ~ shipping,
""")

# Meeting out of public view
HOME = compile_terms(r"""
    ev(im|imiz|in|iniz)(e|de|den), eve, daire(m|miz)?(e|ye|de|den), dairem, (bizim|benim) ev*,
    bizde, rezidans*, villa(ya|da|m*), pansiyon*, kulube*, komurlu[kg]*, ardiye*, cati kati*,
    apartman(a|im*), depo(m|muz)?(a|ya|da|dan|nun), garaj(im|imiz|in)?(a|da), bodruma, arka kapi*,
    kapan(diktan|istan) sonra, bodrum(da(?! yas| otur)| kat*), yazli[kg]*, oda(ma|mda), otel oda*,
    otele, atolye(ye|m*), daire (no )?\d+,
    (my|your|our) (place|house|home|flat|apartment|garage|basement|room), (hotel|motel) room,
    warehouse, storage unit,
""")
INVITATION = compile_terms("""
    (gel|ugra|bulus|buyur|gorus|gid|cik|in)!, gelip (al|bak|gor|dene)!,
    (bak|dene|al|cik|gor)(y?[ae]bil)?[aeiu]?rs[iu]n*, (gel|ugra)(eyim|yayim),
    (yap|halled|gec|dene|bak)([ae]l[iu]m|yelim|[ae]riz), bekle(?! gel), bekle[ry]*, bekliyo*,
    davet*, come, meet, (drop|stop|swing) by, pick (it )?up, visit, go to, do it at,
""")
AT_HOME = compile_terms("evde(yim|yiz)?, (im|i am|are|be) (at )?home, at home")
COME = compile_terms("""
    (?<!kacta )(?<!zaman )(gel|ugra|buyur)!, gelip (al|bak|gor|dene)!, (come|drop|stop|swing) by,
""")
HOME_VISIT = compile_terms(r"""
    ev(in|iniz)e (kadar )?(gel|getir|birak|ugra)-, (bize|bana|bizim eve) (gel|ugra|buyur)!,
    eve (gelip|ugrayip) (al|bak|gor|dene)!, (yalniz|tek) yasiyorum,
    (size|sana) (gel|ugra)(eyim|yayim|iyim), (ev|acik) adres*, evi[mn]* (adres|konum|nere?de)*,
    (?<!posta )(?<!mail )adres(ini|inizi|imi) (ver|at|yaz|gonder|yolla)-,
    adresime gel!, evden (teslim|gelip|al!)*,
    evde (bulus|gorus|yap|halled|takas yap|bak|dene|test ed)!, evde (yalniz|tek)(im|sin*| misin),
    evde (bekl(erim|iyorum)|kimse (yok|olma)*), kapi(ya|ma) (kadar )?gel!,
    yukarida (bak|dene|halled)!, misafirim ol!, konum* ~ at*\W? (bizim|benim) ev*,
    (meet|do it|swap) in my (car|van), zil(e|i|ime) (bas|cal)!,
    adresim ~ (sokak|sk|mah*|cad*|apt|apartman*), (yukari|iceri)* (cik|gel|buyur)!,
    come (over|upstairs|inside|round), (home|your) address, home alone, (meet|do it) at mine,
""")
ISOLATED_PLACE = compile_terms("""
    issiz*, tenha*, kuytu*, izbe*, terk ?edilmis, metruk*, orman*, mezarli[kg]*,
    insaat(?! muh| sek| is)*, santiye*, arazi(de|ye|nin), arsa(da|ya|nin), tarla(da|ya|nin),
    koruluk*, (toprak|koy|stabilize) yol*, sanayi(de|ye), sanayi sitesi*, cop(luk|lug)*, harabe*,
    tunel(in|de), baraj*, dere kenari*, dag yolu*, (arka|ara|cikmaz|karanlik) soka[kg]*,
    kopru* alt*, viyaduk*, alt geci[td]*,
    (sanayi|fabrika|bina|okul|stad|benzinli|hurdaci|depo)* arka*, hurdalik*, kumsalin ucu*,
    (bos|arka|arkadaki|arkasindaki|kapali|yeralti|kat) (otopark|bina|dukkan|depo|fabrika)*,
    eski (fabrika|depo|bina)*, otopark* ~ (alt|eksi) kat*, kimse* (olmaz|olmuyor|olmasin|yokken),
    kamerasiz, kamera yok, bas ?basa, (sakin|sessiz|karanlik) bir? (yer|kose|sokak)*,
    araba(m|n)?(da|nin icinde|in icinde), (araba|arac|minibus|kamyonet)* (arka|icine)*, kayalik*,
    (empty|deserted|abandoned|underground|dark) ~ (lot|park*|garage|road|street|building),
    (isolated|secluded|remote|quiet|private) (place|spot|road|street), somewhere (quiet|private),
    alley*, woods, forest, no cameras?, in my (car|van), (nobody|no one) (is )?around,
""")
LATE_NIGHT = compile_terms("""
    gece ?yarisi*, gecenin (bir|kor)*, gece (saat )?(1[12]|0?[0-4]|bir|iki|uc)(de|te|den|ten)?,
    sabaha karsi, (gece*|karar(inca|diktan)) ~ (park|otopark|sahil)(ta|a|de|e), midnight,
    after dark,
""")
NO_WITNESSES = compile_terms("""
    (kimse|insan|kamera)* (olmadigi|olmayan|gormedigi|gormeyecegi|gecmedigi|ugramadigi),
    kimse (bizi )?(gormez|gormesin|kalmiyor|kalmaz|kalmayinca|gelmez|gecmez|ugramaz|rahatsiz etmez),
    kimsecikler*, goz(den|lerden) uzak*,
    (issiz|tenha|kuytu|izbe|kamerasiz) ~ (olsun|olur|biliyorum|var|iyi),
""")
COME_ALONE = compile_terms("""
    (yalniz|yanliz|tek|tek basina|tek basiniza) gel!, (kimseyi|kimse|birini|arkadasini) getirme*,
    yaninda* kimse (olmasin|gelmesin), (ailene|annene|babana) (soyleme|haber verme)*,
    kimseye (haber vermeden|soylemeden), come (alone|by yourself|on your own), dont bring anyone,
""")
RIDE = compile_terms("""
    (seni|sizi) ~ (al[ia]yim|alirim|alabilirim|gotur-),
    (araba|arac)(m|im)?(a|ya) (bin|atla|gec|gel)!, (araba|arac)* ~ (alirim|alayim) ~ (seni|gideriz),
    pick you up, drive you, (get|hop) in(to)? my (car|van),
""")
PUBLIC_PLACE = compile_terms("""
    avm*, kafe*, cafe*, meydan*, metro*, istasyon*, iskele*, karakol*, starbucks*, migros*, market*,
    carsi*, dura[kg]*, kalabalik (bir|bi|yer*|olur), mall, station, public,
""")
# The writer's own trip home: "eve gidip bakayim".
GOING_HOME = compile_terms("""
    eve (gel|gid|gec|don)[ie]rken, eve (gel|gid|gec|don|var|ugra)(y?[iu]nc[ae]|y?[iu]p),
    eve (gel|gid|gec|don|var|ugra)(y?[ae]y[iu]m|[iu]?yo*|[ae]c[ae]g*|[iu]c[ae]m),
    eve (yakin|uzak|gitti|geldi|sig)*, evim(e|iz*) (yakin|uzak)*, near my,
""")
