"""Reduces every spelling of a phone number or e-mail address to one identifier."""

import re

from email_validator import EmailNotValidError, validate_email

from denkas.errors import ApiError, ErrorCode

# Contact apps add zero-width characters and direction marks to copied text.
_INVISIBLE_CHARACTERS = re.compile(r"[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
_PHONE_SEPARATORS = re.compile(rf"[\s().\-\u2010-\u2015]|{_INVISIBLE_CHARACTERS.pattern}")
_TURKISH_PHONE = re.compile(r"(?:\+90|0090|90)?0?(?P<national_number>[1-9][0-9]{9})")
# Turkish keyboards capitalize "i" as "İ", whose locale-free lowercase has a combining dot.
_DOTTED_CAPITAL_I = str.maketrans("İ", "i")


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(identifier: str) -> str:
    return normalize_email(identifier) if is_email(identifier) else normalize_phone(identifier)


def normalize_email(email: str) -> str:
    """Return the ASCII form, which every SMTP server accepts."""
    visible_email = _INVISIBLE_CHARACTERS.sub("", email).strip()
    lowercase_email = visible_email.translate(_DOTTED_CAPITAL_I).lower()
    try:
        address = validate_email(lowercase_email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ApiError(ErrorCode.EMAIL_INVALID, f"email is invalid: {error}") from error
    return f"{address.ascii_local_part}@{address.ascii_domain}"


def normalize_phone(phone: str) -> str:
    match = _TURKISH_PHONE.fullmatch(_PHONE_SEPARATORS.sub("", phone))
    if match is None:
        raise ApiError(ErrorCode.PHONE_INVALID, "phone is not a 10-digit Turkish number.")
    national_number = match["national_number"]
    if not national_number.startswith("5"):
        raise ApiError(ErrorCode.PHONE_NOT_MOBILE, "phone does not have a mobile prefix (5xx).")
    return f"+90{national_number}"
