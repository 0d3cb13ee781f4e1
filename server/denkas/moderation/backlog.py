"""How much waits for a moderator, and since when."""

from datetime import datetime

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute

from denkas.complaints.models import Complaint
from denkas.items.models import Item
from denkas.moderation.access import build_waiting_complaint_predicate, build_waiting_item_predicate
from denkas.moderation.schemas import MAX_REPORTED_COUNT, Backlog, ModerationSummary
from denkas.runtime import Transaction
from denkas.users.models import User


async def get_summary(transaction: Transaction, moderator: User) -> ModerationSummary:
    return ModerationSummary(
        items=await _measure_backlog(
            transaction, Item.submitted_at, build_waiting_item_predicate(moderator)
        ),
        complaints=await _measure_backlog(
            transaction, Complaint.created_at, build_waiting_complaint_predicate(moderator)
        ),
    )


async def _measure_backlog(
    transaction: Transaction,
    time_column: InstrumentedAttribute[datetime],
    condition: ColumnElement[bool],
) -> Backlog:
    oldest_rows = (
        select(time_column.label("time"))
        .where(condition)
        .order_by(time_column)
        .limit(MAX_REPORTED_COUNT)
        .subquery()
    )
    statement = select(func.count(), func.min(oldest_rows.c.time))
    count, oldest_at = (await transaction.session.execute(statement)).one()
    return Backlog(count=count, oldest_at=oldest_at)
