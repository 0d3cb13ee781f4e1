from denkas.errors import ApiError, ErrorCode
from denkas.normalization import split_words

# Normalized word prefixes that would let a trader pose as staff.
_RESERVED_PREFIXES = ("denkas", "destek", "moderat", "admin", "support", "yonetici", "yetkili")


def check_display_name(display_name: str) -> None:
    words = split_words(display_name)
    # The joined form catches a name that is spelled out with spaces or dots.
    if any(word.startswith(_RESERVED_PREFIXES) for word in [*words, "".join(words)]):
        raise ApiError(
            ErrorCode.DISPLAY_NAME_RESERVED, f"displayName {display_name!r} resembles a staff name."
        )
