from denkas.notifications.models import NotificationTopic
from denkas.notifications.service import PushTemplate
from denkas.users.models import Language

# Names neither the partner nor the cause, so it reveals no suspension and no deleted name.
TRADE_ENDED = PushTemplate(
    NotificationTopic.TRADES,
    "chats/{match_id}",
    {
        Language.TR: ("Takas iptal edildi", "{title} yeniden yayında."),
        Language.EN: ("Trade cancelled", "{title} is live again."),
    },
)
