"""Classifies the name of a proposed meeting place."""

from denkas.safety.matching import compile_terms, prepare_text

_PRIVATE_PLACE = compile_terms(r"""
    ev(im|imiz|in|iniz)?(e|de|den|in)?, (benim|bizim|senin|sizin|\w+n[iu]n|\w+m[iu]n) evi*, bizde,
    daire(m|miz)*, daire(de|ye)?, apartman*, apt, rezidans*, villa(m*|da)?, yazli[kg]*,
    (bag|koy|dag|ciftlik|ogrenci) evi*, oda(m|mda)?, (otel|yurt) oda*, bodrum kat*, arabam*, arabada,
    depo(m*|da|su*)?, garaj(im*|da)?, otopark*, issiz*, tenha*, kuytu*, terk ?edilmis, metruk*,
    orman(da|lik*|i|inda)?, mezarli[kg]*, insaat*, santiye*, arsa*, arazi*, tarla(da|m*)?,
    (arka|ara|cikmaz|karanlik) soka[kg]*, kopru* alt*, alt geci[td]*, (bos|eski) (bina|fabrika)*,
    home, (my|your|our|his|her|friends) (place|house|flat|room|car), house, flat, apartment, basement,
    garage, warehouse, (hotel|motel) room, parking, car park, alley*, woods, forest, cemetery,
    abandoned, deserted, (empty|vacant) (lot|building), construction site
""")
# A public venue in the name outweighs a private word: "Ev Yemekleri Lokantası".
_PUBLIC_VENUE = compile_terms("""
    avm*, alisveris merkez*, kafe*, cafe*, kahve*, coffee, starbucks*, lokanta*, restoran*, restaurant,
    yemek*, pastane*, firin*, borek*, kebap*, cay bahce*, market*, migros*, magaza*, carsi*, meydan*,
    metro*, marmaray*, istasyon*, iskele*, dura[kg]*, gar, gari, otogar*, karakol*, emniyet*,
    belediye*, kutuphane*, muze*, hastane*, universite*, fakulte*, mudurlu*, bakanli*, banka*,
    (ogretmen|polis|ordu|kultur|kitap|hakim) ev*, mall, station, square, library, museum, store, shop
""")


def is_private_place(place_name: str) -> bool:
    """Return whether `place_name` names a home or an isolated place, and no public venue."""
    prepared_name = prepare_text(place_name)
    return bool(_PRIVATE_PLACE.search(prepared_name)) and not _PUBLIC_VENUE.search(prepared_name)
