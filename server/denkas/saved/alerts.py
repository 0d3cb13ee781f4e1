"""Alerts the owners of saved searches to a newly approved item."""

from datetime import timedelta

from sqlalchemy import select, update

from denkas.items.models import Item
from denkas.notifications.service import queue_pushes
from denkas.runtime import Transaction
from denkas.saved import pushes
from denkas.saved.models import SavedSearch
from denkas.saved.terms import build_item_terms
from denkas.users.access import build_trader_visibility_predicate
from denkas.users.models import User

MIN_ALERT_INTERVAL = timedelta(hours=1)


async def notify_saved_searches(transaction: Transaction, item: Item) -> None:
    """Queue one push for each user who has a matching search that is due for an alert."""
    item_terms = build_item_terms(item)
    due_search_ids = (
        select(SavedSearch.id)
        .join(User)
        .where(
            SavedSearch.index_term.in_(item_terms),
            SavedSearch.next_alert_at <= transaction.now,
            SavedSearch.terms.contained_by(item_terms),
            SavedSearch.user_id != item.owner_id,
            build_trader_visibility_predicate(item.owner_id),
        )
        # A locked search is being alerted, opened or deleted, so it needs no alert from here.
        .with_for_update(key_share=True, skip_locked=True, of=SavedSearch)
    )
    user_ids = await transaction.session.scalars(
        update(SavedSearch)
        .where(SavedSearch.id.in_(due_search_ids))
        .values(next_alert_at=transaction.now + MIN_ALERT_INTERVAL)
        .returning(SavedSearch.user_id)
        .execution_options(synchronize_session=False)
    )
    await queue_pushes(transaction, set(user_ids), pushes.SEARCH_MATCHED, title=item.title)
