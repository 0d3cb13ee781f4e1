"""The rules of each safety signal: which vocabularies must occur together."""

from denkas.safety import vocabulary as terms
from denkas.safety.matching import Rule

IBAN = (
    Rule(terms.IBAN_NUMBER, is_negatable=False),
    Rule(terms.FOREIGN_IBAN_NUMBER, is_negatable=False),
    Rule(terms.CARD_NUMBER, is_negatable=False),
    Rule(terms.BANK_DETAILS),
)

EXTERNAL_LINK = (
    Rule(terms.URL, is_negatable=False),
    Rule(terms.SPELLED_URL, is_negatable=False),
    Rule(terms.LINK, near=(terms.FOLLOW_LINK,)),
    Rule(terms.PAYMENT_PAGE),
)

VERIFICATION_CODE = (
    Rule(terms.ONE_TIME_CODE, near=(terms.DISCLOSE,)),
    Rule(terms.CODE, near=(terms.CODE_DELIVERY, terms.DISCLOSE)),
    Rule(terms.DIGITS, near=(terms.CODE_DELIVERY, terms.DISCLOSE)),
)

ADVANCE_PAYMENT = (
    Rule(terms.DEPOSIT),
    Rule(terms.MONEY, near=(terms.SEND, terms.IN_ADVANCE), unless=terms.AT_THE_MEETING),
    Rule(terms.PAY, near=(terms.IN_ADVANCE,), unless=terms.AT_THE_MEETING),
    Rule(terms.TRANSFER, near=(terms.IN_ADVANCE,), unless=terms.AT_THE_MEETING),
    Rule(terms.TRANSFER, near=(terms.MONEY,), unless=terms.AT_THE_MEETING),
    Rule(terms.TRANSFER, near=(terms.SEND,), unless=terms.AT_THE_MEETING),
    Rule(terms.MONEY_ARRIVES, unless=terms.AT_THE_MEETING),
)

SHIPPING = (Rule(terms.SHIPPING, unless=terms.PAST_DELIVERY),)

PRIVATE_LOCATION = (
    Rule(terms.COME_ALONE, is_negatable=False),
    Rule(terms.HOME_VISIT),
    Rule(terms.RIDE),
    Rule(terms.HOME, near=(terms.INVITATION,), unless=terms.PUBLIC_PLACE),
    Rule(terms.ISOLATED_PLACE, near=(terms.INVITATION,)),
)

OFF_PLATFORM_CONTACT = (
    Rule(terms.PHONE_NUMBER, is_negatable=False),
    Rule(terms.EMAIL_OR_HANDLE, is_negatable=False),
    Rule(terms.MESSENGER, near=(terms.CONTACT,), unless=terms.DEVICE_FEATURE),
    Rule(terms.CONTACT_REQUEST),
)
