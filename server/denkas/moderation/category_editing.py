"""Adds, edits and reorders categories. None is deleted, because items refer to them."""

from collections.abc import Iterable, Sequence
from uuid import uuid4

from sqlalchemy import select, text

from denkas.categories.models import Category
from denkas.categories.schemas import CategoryForm
from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.moderation.audit import record_action
from denkas.moderation.models import AuditAction
from denkas.normalization import normalize_text
from denkas.runtime import Transaction
from denkas.users.models import User


async def add_category(transaction: Transaction, moderator: User, form: CategoryForm) -> Category:
    categories = (await _lock_categories(transaction)).values()
    _check_names_unused(form, categories)
    category = Category(
        id=uuid4().hex,
        sort_order=max((other.sort_order for other in categories), default=-1) + 1,
        **form.model_dump(by_alias=False),
    )
    transaction.session.add(category)
    await transaction.session.flush()
    record_action(transaction, moderator, AuditAction.CATEGORY_ADDED, category_id=category.id)
    return category


async def update_category(
    transaction: Transaction, moderator: User, category_id: str, form: CategoryForm
) -> Category:
    other_categories = await _lock_categories(transaction)
    category = other_categories.pop(category_id, None)
    if category is None:
        raise NotFoundError("Category", category_id)
    _check_names_unused(form, other_categories.values())

    appearance = (form.name_tr, form.name_en, form.icon)
    if appearance != (category.name_tr, category.name_en, category.icon):
        category.name_tr, category.name_en, category.icon = appearance
        record_action(transaction, moderator, AuditAction.CATEGORY_EDITED, category_id=category_id)
    if form.active != category.active:
        category.active = form.active
        action = AuditAction.CATEGORY_ACTIVATED if form.active else AuditAction.CATEGORY_DEACTIVATED
        record_action(transaction, moderator, action, category_id=category_id)
    return category


async def reorder_categories(
    transaction: Transaction, moderator: User, category_ids: Sequence[str]
) -> None:
    categories = await _lock_categories(transaction)
    if sorted(category_ids) != sorted(categories):
        raise ApiError(
            ErrorCode.CATEGORY_LIST_STALE,
            f"categoryIds must name each of the {len(categories)} categories once.",
        )
    for index, category_id in enumerate(category_ids):
        categories[category_id].sort_order = index
    record_action(transaction, moderator, AuditAction.CATEGORIES_REORDERED)


async def _lock_categories(transaction: Transaction) -> dict[str, Category]:
    """Exclude other writers, including inserts. Reads and foreign-key checks continue."""
    await transaction.session.execute(text("LOCK TABLE categories IN SHARE ROW EXCLUSIVE MODE"))
    return {row.id: row for row in await transaction.session.scalars(select(Category))}


def _check_names_unused(form: CategoryForm, categories: Iterable[Category]) -> None:
    name_tr, name_en = normalize_text(form.name_tr), normalize_text(form.name_en)
    for other in categories:
        if normalize_text(other.name_tr) == name_tr or normalize_text(other.name_en) == name_en:
            raise ApiError(
                ErrorCode.CATEGORY_NAME_TAKEN, f"Category {other.id} has this nameTr or nameEn."
            )
