from denkas.notifications.models import NotificationTopic
from denkas.notifications.service import PushTemplate
from denkas.users.models import Language

RATING_RECEIVED = PushTemplate(
    NotificationTopic.TRADES,
    "chats/{match_id}",
    {
        Language.TR: ("{name}", "Takasınızı değerlendirdi."),
        Language.EN: ("{name}", "Rated your trade."),
    },
)
