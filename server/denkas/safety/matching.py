r"""The notation of the safety vocabularies, and how a rule is matched against a text.

A vocabulary is a comma-separated list of terms over normalized text. A term matches whole words
and is a regular expression with two shorthands: `*` is any suffix, and ` ~ ` skips up to three
words of the same clause. So `para* ~ (at|yolla)` matches "parayi hemen yolla".
"""

import re
from dataclasses import dataclass

from denkas.normalization import normalize_text, remove_apostrophes

CONTEXT_CHARACTER_COUNT = 70

_STRETCHED_LETTER = re.compile(r"([a-vx-z])\1{2,}")
_SPACES = re.compile(r"[^\S\n]+")


def prepare_text(text: str) -> str:
    """Normalize `text`, join suffixes to their words and shorten stretched letters."""
    joined = remove_apostrophes(normalize_text(text))
    return _SPACES.sub(" ", _STRETCHED_LETTER.sub(r"\1", joined))


def compile_terms(*vocabularies: str) -> re.Pattern[str]:
    """Compile `vocabularies` into one pattern that matches any of their terms."""
    terms = "|".join(re.split(r",\s+", ", ".join(part.strip() for part in vocabularies)))
    expanded = terms.replace("*", r"\w{0,20}").replace(" ~ ", r"(?: \w+){0,3}? ")
    return re.compile(rf"\b(?:{expanded})\b")


@dataclass(frozen=True)
class Rule:
    """Matches a `subject` that has every `near` pattern, and no `unless` pattern, around it."""

    subject: re.Pattern[str]
    near: tuple[re.Pattern[str], ...] = ()
    unless: re.Pattern[str] | None = None
    is_negatable: bool = True

    def matches_context(self, occurrence: re.Match[str]) -> bool:
        text = occurrence.string
        start = max(0, occurrence.start() - CONTEXT_CHARACTER_COUNT)
        end = occurrence.end() + CONTEXT_CHARACTER_COUNT
        if self.unless and self.unless.search(text, start, end):
            return False
        return all(pattern.search(text, start, end) for pattern in self.near)
