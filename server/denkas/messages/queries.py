"""Reads chats and their history."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import aliased

from denkas.matches.access import build_participant_predicate
from denkas.matches.models import Match
from denkas.matches.presenters import present_matches
from denkas.messages.models import Message
from denkas.messages.presenters import present_message
from denkas.messages.schemas import Chat, MessageResponse, MessagesQuery
from denkas.pagination import Page, PageQuery, fetch_page
from denkas.runtime import Transaction


async def list_messages(
    transaction: Transaction, viewer_id: UUID, match: Match, query: MessagesQuery
) -> Page[MessageResponse]:
    """Return ascending messages. `nextCursor` is the sequence that continues in that direction."""
    statement = select(Message).where(Message.match_id == match.id).limit(query.limit + 1)
    if query.before_sequence is not None:
        statement = statement.where(Message.sequence < query.before_sequence)
    if query.after_sequence is None:
        statement = statement.order_by(Message.sequence.desc())
    else:
        statement = statement.where(Message.sequence > query.after_sequence)
        statement = statement.order_by(Message.sequence)
    rows = (await transaction.session.scalars(statement)).all()
    messages = sorted(rows[: query.limit], key=lambda message: message.sequence)
    return Page(
        results=[present_message(viewer_id, message) for message in messages],
        next_cursor=str(rows[query.limit - 1].sequence) if len(rows) > query.limit else None,
    )


def build_read_sequence(viewer_id: UUID) -> ColumnElement[int | None]:
    return case((Match.user_a_id == viewer_id, Match.read_sequence_a), else_=Match.read_sequence_b)


def build_unread_count(viewer_id: UUID) -> ColumnElement[int]:
    """Count the viewer's unread messages in the `Match` row of the enclosing statement."""
    unread = aliased(Message)
    statement = select(func.count()).where(
        unread.match_id == Match.id,
        unread.sequence > func.coalesce(build_read_sequence(viewer_id), 0),
        unread.sender_id.is_distinct_from(viewer_id),
    )
    return statement.correlate(Match).scalar_subquery()


async def list_chats(transaction: Transaction, viewer_id: UUID, query: PageQuery) -> Page[Chat]:
    statement = select(Match).where(build_participant_predicate(viewer_id))
    matches, next_cursor = await fetch_page(
        transaction.session, statement, query, Match.last_message_at
    )
    is_last_message = (Message.match_id == Match.id) & (Message.sequence == Match.last_sequence)
    rows = await transaction.session.execute(
        select(Match.id, build_unread_count(viewer_id).label("unread_count"), Message)
        .outerjoin(Message, is_last_message)
        .where(Match.id.in_([match.id for match in matches]))
    )
    row_by_id = {row.id: row for row in rows}
    chats = []
    for match in await present_matches(transaction, viewer_id, matches):
        row = row_by_id[match.id]
        last_message = present_message(viewer_id, row.Message) if row.Message else None
        chats.append(Chat(match=match, last_message=last_message, unread_count=row.unread_count))
    return Page(results=chats, next_cursor=next_cursor)
