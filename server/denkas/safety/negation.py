"""Decides whether a text refuses, or warns against, a term that it mentions."""

import re

from denkas.safety.matching import compile_terms

_SCOPE_CHARACTER_COUNT = 80
_SCOPE_WORD_COUNT = 7

_CLAUSE_BOUNDARY = re.compile(r"[.;!?](?!\d)|\n|\b(?:ama|fakat|ancak|yoksa|cunku|but|so|just)\b")
# A comma ends a clause too, unless it separates one-word list items: "kargo, kapora yok".
_COMMA_BEFORE_CLAUSE = re.compile(r",(?! ?(?:kargo|kurye|kapora|havale|eft|iban|link|on odeme))")

_VERB = (
    "(iste|ver|gonder|yolla|at|yap|al|e[td]|kullan|paylas|ode|yatir|tikla|ac|gir|gel|git|cagir"
    "|bulus|ugras|guven|calis|soyle|sev|dusun|bak|yaz|kargola|konus|gec|sor|inan|karis|karistir"
    "|bekle|gorus|bin|kalkis|bulas|tasi|getir|birak|ara|hallet|anla|dur|ugra|atesle|yukle)"
)
# Turkish negates after the term: "kapora istemiyorum", "kodu kimseyle paylasma".
_REFUSAL_AFTER = compile_terms(f"""
    {_VERB}(y?[ae]|[iu]?[ln])?m([iu]yo*|[ae][mz]|[ae]y*|[ae]s[iu]n|[iu]y?[ae]?[cl]*|[ae]d[iu]m),
    {_VERB}m[ae], yok, yoktur, olmaz, olmasin, olmuyor, olmayacak, degil*, gerekm(ez|iyor),
    gereksiz, yerine, hayir, kapali*, yasak*, dolandiricili*, dolandiricidir, karsiyim, bosver*,
    ne gerek*, isnt, not (needed|possible|necessary|an option|available), scam*,
""")
# English negates before it: "no deposit", "I never ship".
_REFUSAL_BEFORE = compile_terms("""
    no, not, never, dont, wont, doesnt, cant, cannot, without, instead of, rather than, avoid,
""")
# A request or a condition ends the scope: "kargola ben gelmem", "kapora almadan gelmem".
_SCOPE_END = compile_terms(f"""
    {_VERB}!, {_VERB}(y?[ae]y[iu]m|[aeiu]?r[iu]m),
    (ol|al|at|ver|yat|gel|gor|yatir)m[ae](d[ae]n|zs*), gondermeden, gondermezs*,
    (kapora|kaparo|odeme|depozito)s[iu]z, lazim, sart, gerekiyor, elden,
""")
# Negative words that reassure, ask or excuse, and verbal nouns that only look negative.
_NOT_A_REFUSAL = compile_terms(r"""
    (sorun|sikinti|problem|risk|sakinca|zarar|mahsur|fark|ucret|masraf)* (yok|olmaz|degil|etmez)*,
    (kimse|insan|kamera|anne|aile|bisey|bir sey|bi sey)* (de )?(yok|olmaz|olmuyor|olmasin|gorm)*,
    (vakt|zaman|araba|arac|imkan|nakit|nakd|param|sarj|internet)* (yok|olmuyor)*,
    (yok|olmaz|degil|\w+m[ae]z) m[iu]*, (merak|dert|endise) etme*, aciklama* ~ yazma*,
    (musait|dolandirici|sehirde|burada|evde) degil*, dolandirici olmad*,
    (burada|buradan|burdan|burda|buraya|uygulama*|disari*) (pek |cok |fazla )?\w+m[aeiu]*,
    (gel|cik|bulus|tasiy|getir)[ae]m*, (bulus|gorus|gel)m[ae]*(?: hic)? gerek (yok|kalmaz),
    (ode|bulus|gorus|konus|yazis)m[ae], \w+m[ae]y[aeiu], \w+m[ae]m (lazim|gerek*),
    (kimseye|baskasina) (ver|soyle|sat)*, elden (teslim |takas )?(yok|olmaz|yapam*|verem*),
    no (problem|worries|risk|one|time|car), dont worry, why (not|dont), if you dont( mind)?,
    (not|dont|never|wont|cant|cannot) ~ (here|app|town|meet|come|leave|make it),
    (not|dont|wont|cant|cannot) ~ (without|unless|until),
""")


def is_negated(occurrence: re.Match[str]) -> bool:
    """Return whether a refusal in the same clause applies to `occurrence`."""
    text, (start, end) = occurrence.string, occurrence.span()
    before = _split_clauses(text[max(0, start - _SCOPE_CHARACTER_COUNT) : start])[-1]
    if _REFUSAL_BEFORE.search(" ".join(before.split()[-_SCOPE_WORD_COUNT:])):
        return True
    last_word = occurrence.group().split()[-1]
    after = _split_clauses(last_word + text[end : end + _SCOPE_CHARACTER_COUNT])[0]
    scope = " ".join(after.split()[:_SCOPE_WORD_COUNT])
    scope_end = _SCOPE_END.search(scope)
    return bool(_REFUSAL_AFTER.search(scope[: scope_end.start()] if scope_end else scope))


def _split_clauses(text: str) -> list[str]:
    return _CLAUSE_BOUNDARY.split(_COMMA_BEFORE_CLAUSE.sub(";", _NOT_A_REFUSAL.sub("", text)))
