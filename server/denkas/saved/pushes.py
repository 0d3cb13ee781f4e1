from denkas.notifications.models import NotificationTopic
from denkas.notifications.service import PushTemplate
from denkas.users.models import Language

SEARCH_MATCHED = PushTemplate(
    NotificationTopic.SAVED_SEARCHES,
    "saved",
    {
        Language.TR: ("Kayıtlı aramanda yeni bir ilan var", "{title}"),
        Language.EN: ("A new item matches your saved search", "{title}"),
    },
)
