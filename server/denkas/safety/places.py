"""Classifies the name of a proposed meeting place."""

from denkas.safety.matching import compile_terms, prepare_text

# Private even beside a public landmark: "Metronun arkasindaki evim".
_PRIVATE_PLACE = compile_terms(r"""
    ev(im|imiz|in|iniz)(e|de)?, evde, (benim|bizim|senin|sizin) ev(e|de)?, bizde, dairem*, odam*,
    (otel|yurt) oda*, arabam(da)?, arabada, daire ?(no)?:? ?\d+, issiz*, tenha*, kuytu*, metruk*,
    terk ?edilmis, (my|your|our|his|her) (place|home|house|flat|apartment|room|car),
    (hotel|motel) room, abandoned, deserted,
""")
# Private unless the name also has a public venue: "Ev Yemekleri Lokantasi".
_AMBIGUOUS_PLACE = compile_terms(r"""
    ev, eve, evimin, \w+[nm][iu]n evi*, (bag|koy|dag|ciftlik|ogrenci) evi*, daire(de)?, apartman*,
    apt, rezidans*, villa(m*|da)?, yazli[kg]*, bodrum kat*, depo(m*|da|su*)?, garaj(im*|da)?,
    otopark*, orman(da|lik*|i|inda)?, mezarli[kg]*, insaat*, santiye*, arsa*, arazi*, tarla(da|m*)?,
    (arka|ara|karanlik) soka[kg]*, kopru* alt*, alt geci[td]*, (bos|eski) (bina|fabrika)*, home,
    house, flat, apartment, basement, garage, warehouse, parking, car park, alley*, woods, forest,
    cemetery, (empty|vacant) (lot|building), construction site,
""")
_PUBLIC_VENUE = compile_terms("""
    avm*, alisveris merkez*, kafe*, cafe*, kahve*, coffee, starbucks*, lokanta*, restoran*,
    restaurant, yemek*, pastane*, firin*, borek*, kebap*, cay bahce*, market*, migros*, magaza*,
    carsi*, meydan*, metro*, marmaray*, istasyon*, iskele*, dura[kg]*, gar, gari, otogar*, karakol*,
    emniyet*, belediye*, kutuphane*, muze*, hastane*, universite*, fakulte*, mudurlu*, bakanli*,
    banka*, orman ciftligi, (english|zara) home, (burger|steak|waffle) house, mall, station, square,
    library, museum, store, shop,
""")


def is_private_place(place_name: str) -> bool:
    """Return whether `place_name` names a home or an isolated place."""
    name = prepare_text(place_name)
    if _PRIVATE_PLACE.search(name):
        return True
    return bool(_AMBIGUOUS_PLACE.search(name)) and not _PUBLIC_VENUE.search(name)
