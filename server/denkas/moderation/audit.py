"""Writes and reads the audit log."""

from uuid import UUID

from sqlalchemy import select

from denkas.items.models import Item, RejectReason
from denkas.moderation.models import AuditAction, AuditEntry
from denkas.moderation.schemas import AuditEntryResponse
from denkas.pagination import Page, PageQuery, fetch_page
from denkas.runtime import Transaction
from denkas.users.models import User
from denkas.users.queries import load_user_summaries


def record_action(
    transaction: Transaction,
    moderator: User,
    action: AuditAction,
    *,
    target_user_id: UUID | None = None,
    item_id: UUID | None = None,
    reject_reason: RejectReason | None = None,
    complaint_id: UUID | None = None,
    category_id: str | None = None,
) -> None:
    transaction.session.add(
        AuditEntry(
            created_at=transaction.now,
            moderator_id=moderator.id,
            action=action,
            target_user_id=target_user_id,
            item_id=item_id,
            reject_reason=reject_reason,
            complaint_id=complaint_id,
            category_id=category_id,
        )
    )


async def list_audit_entries(
    transaction: Transaction, query: PageQuery
) -> Page[AuditEntryResponse]:
    entries, next_cursor = await fetch_page(
        transaction.session, select(AuditEntry), query, AuditEntry.created_at
    )
    user_ids = [entry.moderator_id for entry in entries]
    user_ids += [entry.target_user_id for entry in entries if entry.target_user_id]
    users = await load_user_summaries(transaction, user_ids)
    item_rows = await transaction.session.execute(
        select(Item.id, Item.title).where(Item.id.in_({entry.item_id for entry in entries}))
    )
    title_by_item_id = {row.id: row.title for row in item_rows}
    results = [
        AuditEntryResponse(
            id=entry.id,
            action=entry.action,
            created_at=entry.created_at,
            moderator=users[entry.moderator_id],
            target_user=users[entry.target_user_id] if entry.target_user_id else None,
            item_id=entry.item_id,
            item_title=title_by_item_id.get(entry.item_id),
            reject_reason=entry.reject_reason,
            complaint_id=entry.complaint_id,
            category_id=entry.category_id,
        )
        for entry in entries
    ]
    return Page(results=results, next_cursor=next_cursor)
