"""The items that wait for review, oldest first, in a fixed number of SQL statements."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from denkas.items.models import Item
from denkas.items.presenters import present_photos
from denkas.moderation.access import build_waiting_item_predicate
from denkas.moderation.history import load_user_histories
from denkas.moderation.schemas import DuplicatePhoto, ReviewItem, SubmittedListing
from denkas.pagination import Page, PageQuery, fetch_page
from denkas.photos.models import Photo
from denkas.runtime import Transaction
from denkas.safety.signals import detect_safety_signal
from denkas.users.models import User

# Every single-colour image has this difference hash, so it identifies no photo.
_UNIFORM_IMAGE_HASH = 0


async def list_review_items(
    transaction: Transaction, moderator: User, query: PageQuery
) -> Page[ReviewItem]:
    statement = select(Item).where(build_waiting_item_predicate(moderator))
    items, next_cursor = await fetch_page(
        transaction.session, statement, query, Item.submitted_at, ascending=True
    )
    histories = await load_user_histories(transaction, [item.owner_id for item in items])
    other_item_id_by_key = await _find_duplicate_photos(
        transaction, [key for item in items for key in item.photo_keys]
    )
    results = [
        ReviewItem(
            **SubmittedListing.model_validate(item).model_dump(by_alias=False),
            photos=present_photos(transaction, item),
            duplicate_photos=[
                DuplicatePhoto(photo_index=index, other_item_id=other_item_id_by_key[key])
                for index, key in enumerate(item.photo_keys)
                if key in other_item_id_by_key
            ],
            safety_signal=detect_safety_signal(f"{item.title}\n{item.description}"),
            owner=histories[item.owner_id],
        )
        for item in items
    ]
    return Page(results=results, next_cursor=next_cursor)


async def _find_duplicate_photos(
    transaction: Transaction, keys: Sequence[str]
) -> dict[str, UUID | None]:
    """Map each of `keys` that another user also uploaded to that user's item, if there is one."""
    copy = aliased(Photo)
    is_copy = (copy.perceptual_hash == Photo.perceptual_hash) & (copy.owner_id != Photo.owner_id)
    other_item_id = select(copy.item_id).where(is_copy, copy.detached_at.is_(None)).limit(1)
    rows = await transaction.session.execute(
        select(Photo.key, other_item_id.scalar_subquery().label("other_item_id")).where(
            Photo.key.in_(keys),
            Photo.perceptual_hash != _UNIFORM_IMAGE_HASH,
            exists().where(is_copy),
        )
    )
    return {row.key: row.other_item_id for row in rows}
