from denkas.notifications.models import NotificationTopic
from denkas.notifications.service import PushTemplate
from denkas.users.models import Language

NEW_REQUEST = PushTemplate(
    NotificationTopic.REQUESTS,
    "messages",
    {
        Language.TR: ("{name} takas teklif ediyor", "{offered_title} ⇄ {target_title}"),
        Language.EN: ("{name} wants to trade", "{offered_title} ⇄ {target_title}"),
    },
)
NEW_AUCTION_OFFER = PushTemplate(
    NotificationTopic.REQUESTS,
    "auctions/{target_item_id}/offers",
    {
        Language.TR: ("Açık artırmana yeni teklif geldi", "{offered_title} ⇄ {target_title}"),
        Language.EN: ("New offer on your auction", "{offered_title} ⇄ {target_title}"),
    },
)
NEW_MATCH = PushTemplate(
    NotificationTopic.TRADES,
    "chats/{match_id}",
    {
        Language.TR: ("Eşleştiniz!", "{offered_title} ⇄ {target_title}"),
        Language.EN: ("It's a match!", "{offered_title} ⇄ {target_title}"),
    },
)
