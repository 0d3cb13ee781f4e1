"""Reads complaints and their evidence for a moderator."""

from uuid import UUID

from sqlalchemy import not_, select, tuple_

from denkas.complaints.models import Complaint, ComplaintState
from denkas.errors import NotFoundError
from denkas.items.access import get_visible_item
from denkas.items.presenters import present_detail
from denkas.matches.models import Match
from denkas.messages.queries import list_messages
from denkas.messages.schemas import MessageResponse, MessagesQuery
from denkas.moderation.access import (
    build_waiting_complaint_predicate,
    check_complaint_open,
    get_complaint,
)
from denkas.moderation.history import load_user_histories
from denkas.moderation.schemas import (
    ComplaintDetail,
    ComplaintStatus,
    ComplaintSubjectKind,
    ComplaintSummary,
    ReportedRating,
)
from denkas.pagination import Page, PageQuery, decode_cursor, encode_cursor
from denkas.ratings.models import Rating
from denkas.runtime import Transaction
from denkas.users.models import User
from denkas.users.queries import load_user_summaries
from denkas.users.schemas import UserSummary

_OTHER_COMPLAINT_LIMIT = 5
_SORT_KEY = (not_(Complaint.reporter_is_minor), Complaint.created_at, Complaint.id)


async def list_open_complaints(
    transaction: Transaction, moderator: User, query: PageQuery
) -> Page[ComplaintSummary]:
    """List the complaints of users under 18 first, and each group oldest first."""
    statement = select(Complaint).where(build_waiting_complaint_predicate(moderator))
    if query.cursor:
        cursor = decode_cursor(query.cursor)
        last_complaint = await transaction.session.get(Complaint, cursor.id)
        is_adult = not (last_complaint and last_complaint.reporter_is_minor)
        statement = statement.where(tuple_(*_SORT_KEY) > (is_adult, *cursor))
    statement = statement.order_by(*_SORT_KEY).limit(query.limit + 1)
    rows = (await transaction.session.scalars(statement)).all()
    complaints = rows[: query.limit]
    targets = await load_user_summaries(transaction, [row.target_user_id for row in complaints])
    has_next_page = len(rows) > query.limit
    return Page(
        results=[_present_summary(row, targets[row.target_user_id]) for row in complaints],
        next_cursor=(
            encode_cursor(complaints[-1].created_at, complaints[-1].id) if has_next_page else None
        ),
    )


async def present_complaint(
    transaction: Transaction, moderator: User, complaint: Complaint
) -> ComplaintDetail:
    target_id = complaint.target_user_id
    history = (await load_user_histories(transaction, [target_id]))[target_id]
    item_detail = rating = None
    if complaint.item_id is not None:
        item = await get_visible_item(transaction, moderator, complaint.item_id)
        item_detail = await present_detail(transaction, moderator, item)
    if complaint.rating_id is not None:
        rating = await transaction.session.get(Rating, complaint.rating_id)
    other_complaints = await transaction.session.scalars(
        select(Complaint)
        .where(Complaint.target_user_id == target_id, Complaint.id != complaint.id)
        .order_by(Complaint.created_at.desc())
        .limit(_OTHER_COMPLAINT_LIMIT)
    )
    return ComplaintDetail(
        **_present_summary(complaint, history.user).model_dump(by_alias=False),
        reported_text=complaint.reported_text,
        item=item_detail,
        rating=ReportedRating.model_validate(rating) if rating else None,
        has_readable_chat=complaint.match_id is not None and complaint.state == ComplaintState.OPEN,
        target_history=history,
        other_complaints=[ComplaintStatus.model_validate(other) for other in other_complaints],
    )


async def list_complaint_messages(
    transaction: Transaction, moderator: User, complaint_id: UUID, query: MessagesQuery
) -> Page[MessageResponse]:
    """The only way for a moderator to read a chat: through an open complaint about its match."""
    complaint = await get_complaint(transaction, moderator, complaint_id)
    if complaint.match_id is None:
        raise NotFoundError("The chat of complaint", complaint_id)
    check_complaint_open(complaint)
    match = await transaction.session.get_one(Match, complaint.match_id)
    return await list_messages(transaction, moderator.id, match, query)


def _present_summary(complaint: Complaint, target: UserSummary) -> ComplaintSummary:
    return ComplaintSummary(
        **ComplaintStatus.model_validate(complaint).model_dump(by_alias=False),
        text=complaint.text,
        subject_kind=_get_subject_kind(complaint),
        is_priority=complaint.reporter_is_minor,
        target=target,
    )


def _get_subject_kind(complaint: Complaint) -> ComplaintSubjectKind:
    if complaint.rating_id is not None:
        return ComplaintSubjectKind.RATING
    if complaint.trade_request_id is not None:
        return ComplaintSubjectKind.TRADE_REQUEST
    if complaint.match_id is not None:
        return ComplaintSubjectKind.MATCH
    if complaint.item_id is not None:
        return ComplaintSubjectKind.ITEM
    return ComplaintSubjectKind.USER
