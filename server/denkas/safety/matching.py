"""The notation of the safety vocabularies, and how a rule is matched against a text.

A vocabulary is a comma-separated list of terms. A term matches whole words of a prepared text,
and is a regular expression with four shorthands:

    kargo*      any suffix: kargo, kargoyla, kargolayalim
    gonder-     the verb, affirmative and not in the past: gonder, gonderirim, gondersen
    gel!        the same, but only about "you" or "we": gel, gelirsin, gelelim; not gelirim
    para ~ at   up to three other words of the same clause in between

Every repetition is bounded by a constant or by one word, so matching takes linear time.
"""

import re
from dataclasses import dataclass

from denkas.normalization import normalize_text, remove_apostrophes

CONTEXT_CHARACTER_COUNT = 70

_ANY_SUFFIX = r"\w{0,20}"
_GAP = r"(?: \w+){0,3}? "
_AUXILIARY = "(?:y?[iu]ver|y?[ae]bil)?"
_YOU_OR_WE_ENDINGS = (
    "(?:y?[iu]n(?:[iu]z)?)?",  # gel, gelin
    "s[ae](?:n[ae]?|k|n[iu]z[ae]?)",  # gelsene, gelsek
    "[aeiu]?r(?:s[iu]n*|s[ae][nk]*|[iu]z| ?m[iu][sy]*)",  # gelirsin, geliriz, gelir misin
    "y?[ae](?:l[iu]m|k)",  # gelelim, gelek
    "y?[aeiu]?c[ae](?:ks[iu]n*|n|z|g[iu]z)",  # geleceksin, gelcen
    "m[ae](?:n|n[iu]z*|l[iu]s*)",  # gelmen, gelmelisin
)
_OTHER_ENDINGS = (
    "[aeiu]?r(?:[iu]m|s[ae]m?|m[iu]y[iu][mz])?",  # gelir, gelirim, gelirmiyim
    "y?[aeiu]?y?[iu]m",  # geleyim
    "s[ae]m|s[iu]n",  # gelsem, gelsin
    "y?[aeiu]?c[ae]*",  # gelecegim, gelicem
    "[iu]?yo*",  # geliyorum
    "y?[iu]p",  # gelip
)
_SHORTHANDS = (
    (r"(?<=[a-z)])!", f"{_AUXILIARY}(?:{'|'.join(_YOU_OR_WE_ENDINGS)})"),
    (r"(?<=[a-z)])-(?![\w?])", f"{_AUXILIARY}(?:{'|'.join(_YOU_OR_WE_ENDINGS + _OTHER_ENDINGS)})"),
)

_STRETCHED_LETTER = re.compile(r"([a-vx-z])\1{2,}")
_SPELLED_WORD = re.compile(r"\b[a-z](?:[ .*_-][a-z]\b){3,}")
_DIGIT_AS_LETTER = re.compile(r"(?<=[a-z])[0134](?=[a-z])")
_LETTER_BY_DIGIT = {"0": "o", "1": "i", "3": "e", "4": "a"}
_SPACES = re.compile(r"[^\S\n]+")


def prepare_text(text: str) -> str:
    """Normalize `text` and undo spellings such as "kargooo", "i.b.a.n" and "kap0ra"."""
    text = _SPACES.sub(" ", remove_apostrophes(normalize_text(text)))
    text = _STRETCHED_LETTER.sub(r"\1", text)
    text = _SPELLED_WORD.sub(lambda letters: letters.group()[::2], text)
    return _DIGIT_AS_LETTER.sub(lambda digit: _LETTER_BY_DIGIT[digit.group()], text)


def compile_terms(vocabulary: str) -> re.Pattern[str]:
    """Compile `vocabulary` into a pattern that matches any of its terms."""
    pattern = re.sub(r",\s+", "|", vocabulary.strip().removesuffix(","))
    for shorthand, expansion in _SHORTHANDS:
        pattern = re.sub(shorthand, expansion, pattern)
    pattern = pattern.replace("*", _ANY_SUFFIX).replace(" ~ ", _GAP)
    return re.compile(rf"\b(?:{pattern})\b")


def compile_sequence(
    first: re.Pattern[str], second: re.Pattern[str], max_gap: int = 3
) -> re.Pattern[str]:
    """Compile a pattern for `first`, at most `max_gap` other words, and then `second`."""
    return re.compile(rf"{first.pattern}(?: \w+){{0,{max_gap}}}? {second.pattern}")


@dataclass(frozen=True)
class Rule:
    """Matches a `subject` that has every `near` pattern, and no `unless` pattern, around it."""

    subject: re.Pattern[str]
    near: tuple[re.Pattern[str], ...] = ()
    unless: tuple[re.Pattern[str], ...] = ()
    is_negatable: bool = True

    def matches_context(self, occurrence: re.Match[str]) -> bool:
        text = occurrence.string
        start = max(0, occurrence.start() - CONTEXT_CHARACTER_COUNT)
        end = occurrence.end() + CONTEXT_CHARACTER_COUNT
        return all(pattern.search(text, start, end) for pattern in self.near) and not any(
            pattern.search(text, start, end) for pattern in self.unless
        )
