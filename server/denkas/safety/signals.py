"""Detects the common marketplace scams in a message, a request note or a listing."""

from enum import StrEnum

from denkas.safety import rules
from denkas.safety.matching import Rule, prepare_text
from denkas.safety.negation import is_negated
from denkas.safety.vocabulary.look_alikes import LOOK_ALIKES


class SafetySignal(StrEnum):
    ADVANCE_PAYMENT = "advance_payment"
    IBAN = "iban"
    SHIPPING = "shipping"
    EXTERNAL_LINK = "external_link"
    VERIFICATION_CODE = "verification_code"
    PRIVATE_LOCATION = "private_location"
    OFF_PLATFORM_CONTACT = "off_platform_contact"


# In priority order: a text that matches several signals gets the first.
_RULES_BY_SIGNAL: dict[SafetySignal, tuple[Rule, ...]] = {
    SafetySignal.IBAN: rules.IBAN,
    SafetySignal.EXTERNAL_LINK: rules.EXTERNAL_LINK,
    SafetySignal.VERIFICATION_CODE: rules.VERIFICATION_CODE,
    SafetySignal.ADVANCE_PAYMENT: rules.ADVANCE_PAYMENT,
    SafetySignal.SHIPPING: rules.SHIPPING,
    SafetySignal.PRIVATE_LOCATION: rules.PRIVATE_LOCATION,
    SafetySignal.OFF_PLATFORM_CONTACT: rules.OFF_PLATFORM_CONTACT,
}


def detect_safety_signal(text: str) -> SafetySignal | None:
    """Return the highest-priority signal that `text` raises, or None for ordinary text."""
    prepared_text = LOOK_ALIKES.sub("_", prepare_text(text))
    for signal, signal_rules in _RULES_BY_SIGNAL.items():
        if any(_matches_rule(rule, prepared_text) for rule in signal_rules):
            return signal
    return None


def _matches_rule(rule: Rule, prepared_text: str) -> bool:
    return any(
        rule.matches_context(occurrence) and not (rule.is_negatable and is_negated(occurrence))
        for occurrence in rule.subject.finditer(prepared_text)
    )
