"""The rules of each safety signal: which vocabularies must, or must not, occur together.

A rule does not match where its subject is refused ("kapora istemiyorum"); see `negation`.
"""

from denkas.safety.matching import Rule, compile_sequence
from denkas.safety.vocabulary import handover, online, payment

IBAN = (
    Rule(payment.IBAN_NUMBER, is_negatable=False),
    Rule(payment.CARD_NUMBER, is_negatable=False),
    Rule(payment.BANK_DETAILS, unless=(payment.SCAM_REPORT,)),
)

EXTERNAL_LINK = (
    Rule(online.URL, is_negatable=False),
    Rule(online.SPELLED_URL, is_negatable=False),
    Rule(online.LINK, near=(online.FOLLOW_LINK,)),
    Rule(online.EXTERNAL_PAGE),
)

VERIFICATION_CODE = (
    Rule(online.ONE_TIME_CODE, unless=(online.ITEM_CODE,)),
    Rule(online.CODE_IN_TRANSIT, unless=(online.ITEM_CODE, handover.SHIPPING)),
    Rule(online.ACCOUNT_PASSWORD, near=(online.DISCLOSE,)),
    Rule(online.CODE, near=(online.CODE_DELIVERY, online.DISCLOSE)),
)

_INNOCENT_PAYMENT = (payment.AT_THE_MEETING, payment.OTHER_SENDABLE)
ADVANCE_PAYMENT = (
    # Named outright
    Rule(payment.DEPOSIT, unless=(payment.SCAM_REPORT,)),
    Rule(payment.PAYMENT_FIRST),
    # Money that is sent, not handed over
    Rule(compile_sequence(payment.MONEY, payment.SEND), near=(payment.BEFORE_THE_MEETING,)),
    Rule(compile_sequence(payment.BARE_AMOUNT, payment.SEND), unless=_INNOCENT_PAYMENT),
    Rule(payment.SEND, near=(payment.MONEY,), unless=(*_INNOCENT_PAYMENT, handover.SHIPPING)),
    Rule(payment.SEND, near=(payment.BARE_AMOUNT, payment.BEFORE_THE_MEETING)),
    Rule(
        compile_sequence(payment.BARE_AMOUNT, payment.SEND_SLANG, max_gap=0),
        unless=_INNOCENT_PAYMENT,
    ),
    Rule(compile_sequence(payment.MONEY, payment.SEND_SLANG, max_gap=2), unless=_INNOCENT_PAYMENT),
    Rule(payment.SEND, near=(payment.BARE_AMOUNT, payment.SOON), unless=_INNOCENT_PAYMENT),
    # Money that is due before the meeting
    Rule(
        payment.MONEY,
        near=(payment.BEFORE_THE_MEETING,),
        unless=(*_INNOCENT_PAYMENT, payment.NEGOTIATION),
    ),
    Rule(payment.PAYMENT_REQUEST, unless=(payment.AT_THE_MEETING,)),
    Rule(payment.PAY, near=(payment.BEFORE_THE_MEETING,), unless=(payment.AT_THE_MEETING,)),
    Rule(payment.PAY, near=(payment.SOON,), unless=(payment.AT_THE_MEETING,)),
    # A remote payment method
    Rule(payment.TRANSFER, near=(payment.BEFORE_THE_MEETING,)),
    Rule(payment.TRANSFER, unless=(payment.AT_THE_MEETING,)),
    Rule(payment.MONEY_ARRIVES, unless=(payment.AT_THE_MEETING,)),
)

SHIPPING = (
    Rule(handover.SHIPPING, unless=(handover.NOT_A_SHIPMENT,)),
    Rule(compile_sequence(handover.CARRIER, handover.DISPATCH), unless=(handover.NOT_A_SHIPMENT,)),
    Rule(handover.SENDING_THE_ITEM, unless=(payment.OTHER_SENDABLE,)),
)

PRIVATE_LOCATION = (
    Rule(handover.COME_ALONE, is_negatable=False),
    Rule(handover.HOME_VISIT, unless=(handover.PUBLIC_PLACE,)),
    Rule(handover.RIDE),
    Rule(
        handover.HOME,
        near=(handover.INVITATION,),
        unless=(handover.PUBLIC_PLACE, handover.GOING_HOME),
    ),
    Rule(handover.ISOLATED_PLACE, near=(handover.INVITATION,), unless=(handover.PUBLIC_PLACE,)),
    Rule(handover.AT_HOME, near=(handover.COME,), unless=(handover.PUBLIC_PLACE,)),
    Rule(handover.LATE_NIGHT, near=(handover.INVITATION,), unless=(handover.PUBLIC_PLACE,)),
    Rule(handover.NO_WITNESSES, unless=(handover.PUBLIC_PLACE,)),
)

OFF_PLATFORM_CONTACT = (
    Rule(online.PHONE_NUMBER, is_negatable=False),
    Rule(online.EMAIL_OR_HANDLE, is_negatable=False),
    Rule(online.MESSAGING_APP, unless=(online.DEVICE_FEATURE,)),
    Rule(online.SOCIAL_NETWORK, near=(online.CONTACT,), unless=(online.DEVICE_FEATURE,)),
    Rule(online.CONTACT_REQUEST, unless=(online.ITEM_NUMBER,)),
)
