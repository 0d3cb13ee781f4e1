"""Decides whether a text refuses, or warns against, a term that it mentions."""

import re

from denkas.safety.matching import compile_terms

_SCOPE_CHARACTER_COUNT = 80
_TURKISH_SCOPE_WORD_COUNT = 6
_ENGLISH_SCOPE_WORD_COUNT = 6

_CLAUSE_BOUNDARY = re.compile(r"[.,;!?](?!\d)|\n|\b(?:ama|fakat|ancak|yoksa|cunku|but|so|just)\b")

# Turkish negates after the term: "kapora istemiyorum", "kodu kimseyle paylasma".
_NEGATABLE_VERB = """(iste|ver|gonder|yolla|at|yap|al|et|kullan|paylas|ode|yatir|tikla|ac|gir|
    gel|git|cagir|bulus|ugras|guven|calis|soyle|sev|dusun|bak|yaz|kargola|konus|gec|sor|inan|
    karistir|bekle|cik)""".replace("\n    ", "")
_REFUSAL_AFTER = compile_terms(f"""
    {_NEGATABLE_VERB}(y?[ae])?m([iu]yo(r|m|z|rum|ruz)?|[ae](m|yiz|yin|yiniz|yelim|yalim|yeyim|yayim)),
    {_NEGATABLE_VERB}m[ae](z|sin|y[ae]c[ae]*|[iy]c[ae]m), {_NEGATABLE_VERB}m[iu]c[ae]m,
    {_NEGATABLE_VERB}m[ae](?! (yap|icin|sayfa|link|islem)),
    yok, yoktur, olmaz, olmasin, olmuyor, olmayacak, degil*, gerekm(ez|iyor), gereksiz, yerine,
    hayir, asla, kapali*, yasak*, dolandir*, sakin
""")
# English negates before it: "no deposit", "I never ship".
_REFUSAL_BEFORE = compile_terms("""
    no, not, never, dont, wont, doesnt, without, instead of, rather than, avoid, beware,
    cant(?! (meet|come|make|leave|go|get)), ne(?= \\w+ ne )
""")
# Negative words that reassure, ask or excuse instead of refusing.
_NOT_A_REFUSAL = compile_terms("""
    (sorun|sikinti|problem|risk|sakinca|zarar|mahsur|fark|ucret|masraf)* (yok|olmaz|degil|etmez)*,
    (kimse|kimsecikler|insan|kamera|bisey|bir sey|bi sey)* (de )?(yok|olmaz|olmuyor|olmasin)*,
    (vakt|zaman|araba|arac|imkan|nakit|nakd|param|sarj|internet)* (yok|olmuyor)*,
    \\w+ (mi|mu|misin|musun|misiniz|musunuz), merak etme*, dert etme*, kimseye soyleme*,
    (musait|dolandirici|sehirde|burada|evde) degil*, aciklama* ~ yazma*,
    (burada|buradan|burdan|burda|buraya|uygulama*|disari*) (pek |cok |fazla )?\\w+m[aeiu]*,
    gelem*, cikam*, bulusam*,
    no (problem|worries|risk|one|time), dont worry, why (not|dont), if you dont( mind)?,
    (not|dont|never|wont) ~ (here|app|town|meet|hold|reserve|keep)( \\w+)?( without)?
""")


def is_negated(occurrence: re.Match[str]) -> bool:
    """Return whether a refusal in the same clause applies to `occurrence`."""
    text, (start, end) = occurrence.string, occurrence.span()
    before = _CLAUSE_BOUNDARY.split(text[max(0, start - _SCOPE_CHARACTER_COUNT) : start])[-1]
    after = _CLAUSE_BOUNDARY.split(text[end : end + _SCOPE_CHARACTER_COUNT])[0]
    words_before = _NOT_A_REFUSAL.sub("", before).split()[-_ENGLISH_SCOPE_WORD_COUNT:]
    words_after = _NOT_A_REFUSAL.sub("", after).split()[:_TURKISH_SCOPE_WORD_COUNT]
    last_word = occurrence.group().split()[-1]
    return bool(
        _REFUSAL_BEFORE.search(" ".join(words_before))
        or _REFUSAL_AFTER.search(" ".join([last_word, *words_after]))
    )
