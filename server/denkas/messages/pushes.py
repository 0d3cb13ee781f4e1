from denkas.notifications.models import NotificationTopic
from denkas.notifications.service import PushTemplate
from denkas.users.models import Language

NEW_MESSAGE = PushTemplate(
    NotificationTopic.MESSAGES,
    "chats/{match_id}",
    dict.fromkeys(Language, ("{name}", "{preview}")),
)
