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
OFFER_DECLINED = PushTemplate(
    NotificationTopic.REQUESTS,
    "sent-requests",
    {
        Language.TR: ("Teklifin seçilmedi", "{offered_title} ⇄ {target_title}"),
        Language.EN: ("Your offer wasn’t chosen", "{offered_title} ⇄ {target_title}"),
    },
)
OFFER_EXPIRED = PushTemplate(
    NotificationTopic.REQUESTS,
    "sent-requests",
    {
        Language.TR: ("Teklifinin süresi doldu", "{offered_title} ⇄ {target_title}"),
        Language.EN: ("Your offer has expired", "{offered_title} ⇄ {target_title}"),
    },
)
AUCTION_RELISTED = PushTemplate(
    NotificationTopic.REQUESTS,
    "items/{item_id}",
    {
        Language.TR: ("Açık artırma yeniden başladı", "{title}: tekrar teklif verebilirsin."),
        Language.EN: ("The auction is live again", "{title}: you can make a new offer."),
    },
)
