from zoneinfo import ZoneInfo

from denkas.matches.models import Match
from denkas.meetings.models import MeetingProposal
from denkas.notifications.models import NotificationTopic
from denkas.notifications.service import PushTemplate, queue_push
from denkas.runtime import Transaction
from denkas.users.models import Language, User

_DISPLAY_TIME_ZONE = ZoneInfo("Europe/Istanbul")
_DETAILS = "{starts_at:%d.%m.%Y %H:%M} · {place_name}"

MEETING_PROPOSED = PushTemplate(
    NotificationTopic.TRADES,
    "chats/{match_id}",
    {
        Language.TR: ("{name} bir buluşma önerdi", _DETAILS),
        Language.EN: ("{name} suggested a meeting", _DETAILS),
    },
)
MEETING_ACCEPTED = PushTemplate(
    NotificationTopic.TRADES,
    "chats/{match_id}/meeting",
    {
        Language.TR: ("{name} buluşmayı kabul etti", _DETAILS),
        Language.EN: ("{name} accepted the meeting", _DETAILS),
    },
)
# Names nobody, because a block sends it too.
MEETING_CANCELLED = PushTemplate(
    NotificationTopic.TRADES,
    "chats/{match_id}",
    {
        Language.TR: ("Buluşma iptal edildi", _DETAILS),
        Language.EN: ("Meeting cancelled", _DETAILS),
    },
)


async def notify_meeting_partner(
    transaction: Transaction,
    match: Match,
    meeting: MeetingProposal,
    actor: User,
    template: PushTemplate,
) -> None:
    await queue_push(
        transaction,
        match.get_partner_id(actor.id),
        template,
        match_id=match.id,
        named_user=actor,
        place_name=meeting.place_name,
        starts_at=meeting.starts_at.astimezone(_DISPLAY_TIME_ZONE),
    )
