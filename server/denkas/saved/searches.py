"""A user's saved searches, each with its count of new items."""

from uuid import UUID

from sqlalchemy import delete, select

from denkas.categories.service import check_categories_active
from denkas.cities.service import check_district
from denkas.database import lock_row
from denkas.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from denkas.feed.schemas import SearchFilters
from denkas.items.search import split_query_words
from denkas.pagination import Page
from denkas.runtime import Transaction
from denkas.saved.models import SavedSearch
from denkas.saved.new_items import count_new_items
from denkas.saved.schemas import SavedSearchResponse
from denkas.saved.terms import build_search_terms
from denkas.users.access import lock_users
from denkas.users.models import User

MAX_SAVED_SEARCHES = 20


async def save_search(transaction: Transaction, user: User, filters: SearchFilters) -> SavedSearch:
    """Return the existing search if the user has already saved equivalent filters."""
    await _check_filters(transaction, filters)
    await lock_users(transaction, user)
    terms = build_search_terms(filters)
    searches = await _load_searches(transaction, user)
    for search in searches:
        if search.terms == terms:
            return search
    if len(searches) >= MAX_SAVED_SEARCHES:
        raise ApiError(
            ErrorCode.SAVED_SEARCH_LIMIT_REACHED,
            f"A user can save at most {MAX_SAVED_SEARCHES} searches.",
        )
    search = SavedSearch(
        **filters.model_dump(by_alias=False) | {"query": filters.query or None},
        user_id=user.id,
        terms=terms,
        index_term=terms[0],
        created_at=transaction.now,
        opened_at=transaction.now,
        next_alert_at=transaction.now,
    )
    transaction.session.add(search)
    await transaction.session.flush()
    return search


async def mark_search_opened(transaction: Transaction, user: User, search_id: UUID) -> None:
    search = await lock_row(
        transaction.session,
        SavedSearch,
        SavedSearch.id == search_id,
        SavedSearch.user_id == user.id,
    )
    if search is None:
        raise NotFoundError("Saved search", search_id)
    search.opened_at = transaction.now


async def delete_search(transaction: Transaction, user: User, search_id: UUID) -> None:
    await transaction.session.execute(
        delete(SavedSearch).where(SavedSearch.id == search_id, SavedSearch.user_id == user.id)
    )


async def list_searches(transaction: Transaction, user: User) -> Page[SavedSearchResponse]:
    searches = await _load_searches(transaction, user)
    results = [await present_search(transaction, user, search) for search in searches]
    return Page(results=results, next_cursor=None)


async def present_search(
    transaction: Transaction, user: User, search: SavedSearch
) -> SavedSearchResponse:
    return SavedSearchResponse(
        id=search.id,
        filters=SearchFilters.model_validate(search),
        new_item_count=await count_new_items(transaction, user, search),
    )


async def _load_searches(transaction: Transaction, user: User) -> list[SavedSearch]:
    statement = select(SavedSearch).where(SavedSearch.user_id == user.id)
    return list(
        await transaction.session.scalars(statement.order_by(SavedSearch.created_at.desc()))
    )


async def _check_filters(transaction: Transaction, filters: SearchFilters) -> None:
    if filters.query and not split_query_words(filters.query):
        raise InvalidFieldError("query", "has no letter or digit.")
    if not build_search_terms(filters):
        raise InvalidFieldError("body", "needs at least one filter.")
    if filters.city_code is not None:
        check_district(filters.city_code, filters.district)
    elif filters.district is not None:
        raise InvalidFieldError("district", "requires cityCode.")
    if filters.category_id is not None:
        await check_categories_active(transaction, {filters.category_id})
