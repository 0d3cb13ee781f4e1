"""What a data export contains. Columns are listed by name, so that a new one is never leaked."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, bindparam, true
from sqlalchemy.orm import InstrumentedAttribute

from denkas.auth.models import SignInSession
from denkas.blocks.models import Block
from denkas.complaints.models import Complaint
from denkas.items.models import Item
from denkas.matches.models import Match
from denkas.meetings.models import MeetingProposal
from denkas.messages.models import Message
from denkas.moderation.models import AuditAction, AuditEntry, Sanction
from denkas.notifications.models import DeviceToken
from denkas.photos.models import Photo
from denkas.ratings.models import Rating
from denkas.saved.models import SavedItem, SavedSearch
from denkas.trade_requests.models import TradeRequest


@dataclass(frozen=True)
class ExportSection:
    """The rows in which one of `references` is the user's id. `condition` may bind `now`."""

    references: tuple[InstrumentedAttribute[Any], ...]
    # Separated by spaces.
    column_names: str
    condition: ColumnElement[bool] = true()  # noqa: RUF009


_REQUEST_COLUMNS = "id created_at offered_snapshot target_snapshot note state closed_at match_id"

EXPORT_SECTIONS = {
    "items": ExportSection(
        (Item.owner_id,),
        "id created_at title description category_id condition band wanted_category_ids"
        " open_to_all mode auction_ends_at photo_keys city_code district state published_at"
        " reject_reason reject_note",
    ),
    "photos": ExportSection((Photo.owner_id,), "key item_id approved"),
    "sentRequests": ExportSection((TradeRequest.from_user_id,), _REQUEST_COLUMNS),
    "receivedRequests": ExportSection((TradeRequest.to_user_id,), _REQUEST_COLUMNS),
    "matches": ExportSection(
        (Match.user_a_id, Match.user_b_id),
        "id created_at user_a_id snapshot_a price_a user_b_id snapshot_b price_b state locked_at"
        " closed_at cancel_reason",
    ),
    "sentMessages": ExportSection((Message.sender_id,), "created_at match_id kind body data"),
    "meetingProposals": ExportSection(
        (MeetingProposal.proposer_id,), "created_at match_id place_name lat lng starts_at state"
    ),
    "givenRatings": ExportSection((Rating.rater_id,), "created_at match_id score comment"),
    "receivedRatings": ExportSection(
        (Rating.rated_user_id,),
        "created_at match_id score comment",
        Rating.visible_at <= bindparam("now"),
    ),
    "savedItems": ExportSection((SavedItem.user_id,), "created_at item_id"),
    "savedSearches": ExportSection(
        (SavedSearch.user_id,), "created_at query category_id city_code district band condition"
    ),
    "blockedUsers": ExportSection((Block.blocker_id,), "created_at blocked_id"),
    "filedComplaints": ExportSection(
        (Complaint.reporter_id,), "created_at target_user_id item_id match_id reason text state"
    ),
    "sanctions": ExportSection((Sanction.user_id,), "created_at kind reason note ended_at"),
    "moderationDecisions": ExportSection(
        (AuditEntry.target_user_id,),
        "created_at action item_id reject_reason",
        # The time of a dismissed complaint could identify its reporter.
        AuditEntry.action != AuditAction.COMPLAINT_DISMISSED,
    ),
    "actionsAsModerator": ExportSection((AuditEntry.moderator_id,), "created_at action"),
    "signInSessions": ExportSection((SignInSession.user_id,), "created_at expires_at"),
    "devices": ExportSection((DeviceToken.user_id,), "platform token"),
}
