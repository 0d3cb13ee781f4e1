from denkas.notifications.models import NotificationTopic
from denkas.notifications.service import PushTemplate
from denkas.users.models import Language

ITEM_APPROVED = PushTemplate(
    NotificationTopic.ITEMS,
    "items/{item_id}",
    {Language.TR: ("İlanın yayında", "{title}"), Language.EN: ("Your item is live", "{title}")},
)
ITEM_REJECTED = PushTemplate(
    NotificationTopic.ITEMS,
    "items/{item_id}",
    {
        Language.TR: ("İlanın onaylanmadı", "{title}: nedenini görmek için dokun."),
        Language.EN: ("Your item was not approved", "{title}: tap to see why."),
    },
)
