from denkas.notifications.models import NotificationTopic
from denkas.notifications.service import PushTemplate
from denkas.users.models import Language

_OFFERS_PATH = "auctions/{item_id}/offers"

ENDED_WITH_OFFERS = PushTemplate(
    NotificationTopic.REQUESTS,
    _OFFERS_PATH,
    {
        Language.TR: ("Açık artırman sona erdi", "{title}: 48 saat içinde bir teklif seç."),
        Language.EN: ("Your auction has ended", "{title}: choose an offer within 48 hours."),
    },
)
ENDED_WITHOUT_OFFERS = PushTemplate(
    NotificationTopic.ITEMS,
    _OFFERS_PATH,
    {
        Language.TR: ("Açık artırman teklifsiz bitti", "{title}: yeni bir bitiş tarihi seç."),
        Language.EN: ("Your auction ended without offers", "{title}: set a new end date."),
    },
)
ENDED_FOR_BIDDER = PushTemplate(
    NotificationTopic.REQUESTS,
    "sent-requests",
    {
        Language.TR: ("Açık artırma sona erdi", "{title}: sahibinin seçmek için 48 saati var."),
        Language.EN: ("The auction has ended", "{title}: the owner has 48 hours to choose."),
    },
)
CHOICE_REMINDER = PushTemplate(
    NotificationTopic.REQUESTS,
    _OFFERS_PATH,
    {
        Language.TR: ("Tekliflerin süresi dolmak üzere", "{title}: seçmek için son saatler."),
        Language.EN: ("Your offers expire soon", "{title}: these are the last hours to choose."),
    },
)
EXPIRED = PushTemplate(
    NotificationTopic.ITEMS,
    _OFFERS_PATH,
    {
        Language.TR: ("Açık artırman kapandı", "{title}: istersen yeniden yayınlayabilirsin."),
        Language.EN: ("Your auction has closed", "{title}: you can list it again."),
    },
)
