"""The base class and the text types of all request and response bodies."""

import re
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

_UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")
# Includes the direction controls, which display text in another order than the checks read it.
_CONTROL_CHARACTERS = re.compile(r"[\x01-\x08\x0b-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
# White space, zero-width characters, variation selectors, and the Hangul and Braille blanks.
_INVISIBLE_TEXT = re.compile(
    r"[\s\xad\u115f\u1160\u200b-\u200f\u2060-\u2064\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0]*"
)
# A long run of them could push the rest of a text out of a moderator's view.
_BLANK_LINES = re.compile(rf"\n{_INVISIBLE_TEXT.pattern}\n")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def _clean_text(value: object) -> str:
    if not isinstance(value, str):
        raise ValueError("Input should be a string")
    if _UNSTORABLE_CHARACTERS.search(value):
        raise ValueError("Text must not contain NUL or an unpaired surrogate")
    text = _CONTROL_CHARACTERS.sub("", value).strip()
    return "" if _INVISIBLE_TEXT.fullmatch(text) else _BLANK_LINES.sub("\n\n", text)


def _clean_line(value: object) -> str:
    return " ".join(_clean_text(value).split())


# Every string that a client sends has one of these types. Lengths count code points.
MultilineText = Annotated[str, BeforeValidator(_clean_text)]
SingleLineText = Annotated[str, BeforeValidator(_clean_line)]
