"""Reduces every spelling of a phone number or e-mail address to one identifier."""

import re

from email_validator import EmailNotValidError, validate_email

from denkas.errors import ApiError, ErrorCode

# Includes the dashes and direction marks that contact apps add to a copied number.
_PHONE_SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]")
_TURKISH_PHONE = re.compile(r"(?:\+90|0090|90)?0?(?P<national_number>[1-9][0-9]{9})")
# Turkish keyboards capitalize "i" as "İ", whose locale-free lowercase has a combining dot.
_DOTTED_CAPITAL_I = str.maketrans("İ", "i")


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(identifier: str) -> str:
    return normalize_email(identifier) if is_email(identifier) else normalize_phone(identifier)


def normalize_email(email: str) -> str:
    lowercase_email = email.strip().translate(_DOTTED_CAPITAL_I).lower()
    try:
        return validate_email(
            lowercase_email, check_deliverability=False, allow_smtputf8=False
        ).normalized
    except EmailNotValidError as error:
        raise ApiError(ErrorCode.EMAIL_INVALID, f"email is invalid: {error}") from error


def normalize_phone(phone: str) -> str:
    match = _TURKISH_PHONE.fullmatch(_PHONE_SEPARATORS.sub("", phone))
    if match is None:
        raise ApiError(ErrorCode.PHONE_INVALID, "phone is not a 10-digit Turkish number.")
    national_number = match["national_number"]
    if not national_number.startswith("5"):
        raise ApiError(ErrorCode.PHONE_NOT_MOBILE, "phone does not have a mobile prefix (5xx).")
    return f"+90{national_number}"
