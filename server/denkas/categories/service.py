from collections.abc import Set

from sqlalchemy import select

from denkas.categories.models import Category
from denkas.categories.schemas import CategoryResponse
from denkas.errors import ApiError, ErrorCode
from denkas.pagination import Page
from denkas.runtime import Transaction


async def list_categories(transaction: Transaction) -> Page[CategoryResponse]:
    """List inactive categories too, because old items still refer to them."""
    categories = await transaction.session.scalars(select(Category).order_by(Category.sort_order))
    results = [CategoryResponse.model_validate(category) for category in categories]
    return Page(results=results, next_cursor=None)


async def check_categories_active(transaction: Transaction, category_ids: Set[str]) -> None:
    active_ids = await transaction.session.scalars(select(Category.id).where(Category.active))
    if unavailable_ids := category_ids - set(active_ids):
        raise ApiError(
            ErrorCode.CATEGORY_UNAVAILABLE,
            f"Categories {sorted(unavailable_ids)} are unknown or inactive.",
        )
