import pytest
from pydantic import TypeAdapter, ValidationError

from denkas.schemas import MultilineText

parse_text = TypeAdapter(MultilineText).validate_python


def test_text_with_direction_override_loses_it():
    assert parse_text("\N{RIGHT-TO-LEFT OVERRIDE}ketseD") == "ketseD"


def test_text_of_only_invisible_characters_is_empty():
    assert parse_text("\N{ZERO WIDTH SPACE} \N{ZERO WIDTH JOINER}\N{HANGUL FILLER}") == ""


@pytest.mark.parametrize("separator", ["\n\n", "\n" * 50, "\n \n\t\n", "\n\u2800\n\u200b\n"])
def test_text_with_blank_lines_keeps_one(separator):
    assert parse_text(f"a{separator}b") == "a\n\nb"


def test_text_with_emoji_sequence_keeps_its_joiner():
    assert parse_text("👩\N{ZERO WIDTH JOINER}🔧") == "👩\N{ZERO WIDTH JOINER}🔧"


@pytest.mark.parametrize("text", ["a\x00b", "a\ud83d"])
def test_text_that_postgresql_cannot_store_is_refused(text):
    with pytest.raises(ValidationError):
        parse_text(text)
