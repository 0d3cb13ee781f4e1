from denkas.matches.models import Match
from denkas.notifications.models import NotificationTopic
from denkas.notifications.service import PushTemplate, queue_push
from denkas.runtime import Transaction
from denkas.users.models import Language, User


def _create_template(turkish_body: str, english_body: str) -> PushTemplate:
    return PushTemplate(
        NotificationTopic.TRADES,
        "chats/{match_id}",
        {Language.TR: ("{name}", turkish_body), Language.EN: ("{name}", english_body)},
    )


PRICE_CHANGED = _create_template("Yeni bir fiyat girdi.", "Entered a new price.")
PARTNER_AGREED = _create_template(
    "Fiyatları onayladı. Sıra sende.", "Agreed to the prices. It's your turn."
)
PRICES_LOCKED = _create_template(
    "Fiyatlar kesinleşti. Artık buluşma önerebilirsin.",
    "Prices are locked. You can suggest a meeting now.",
)
COMPLETION_MARKED = _create_template(
    "Takası tamamlandı olarak işaretledi. Sen de onaylar mısın?",
    "Marked the trade as completed. Can you confirm?",
)
TRADE_COMPLETED = _create_template("Takas tamamlandı.", "The trade is completed.")
TRADE_CANCELLED = _create_template("Takası iptal etti.", "Cancelled the trade.")


async def notify_partner(
    transaction: Transaction, match: Match, actor: User, template: PushTemplate
) -> None:
    partner_id = match.get_partner_id(actor.id)
    await queue_push(transaction, partner_id, template, match_id=match.id, named_user=actor)
