"""Account deletion. The user's row stays, without personal data, for partners' trade records."""

from typing import Any

from sqlalchemy import delete, select, update
from sqlalchemy.orm import InstrumentedAttribute

from denkas.auth.codes import consume_code, delete_challenge
from denkas.auth.models import SignInSession
from denkas.blocks.models import Block
from denkas.database import lock_row
from denkas.items.models import Item, ItemState
from denkas.moderation.models import Sanction
from denkas.notifications.models import DeviceToken, PendingPush
from denkas.offboarding.service import remove_from_marketplace
from denkas.photos.models import Photo
from denkas.photos.service import delete_photos
from denkas.ratings.models import Rating
from denkas.runtime import Transaction
from denkas.saved.models import SavedItem, SavedSearch
from denkas.trade_requests.models import TradeRequest
from denkas.users.models import Role, User, UserStatus
from denkas.users.retained_identifiers import retain_identifier

# Rows that refer to the user through one of these columns are deleted.
DELETED_REFERENCES = (
    Block.blocker_id,
    Block.blocked_id,
    SavedItem.user_id,
    SavedSearch.user_id,
    PendingPush.named_user_id,
    DeviceToken.user_id,
    SignInSession.user_id,
)

# Rows that refer to the user through one of these columns stay, with these values.
ERASED_VALUES_BY_REFERENCE: dict[InstrumentedAttribute[Any], dict[str, object]] = {
    Item.owner_id: {
        "state": ItemState.WITHDRAWN,
        "description": "",
        "district": None,
        "reject_note": None,
    },
    TradeRequest.from_user_id: {"note": None},
    Rating.rater_id: {"comment": None},
    Rating.rated_user_id: {"comment": None},
    Sanction.user_id: {"note": None},
}


async def delete_account_with_code(transaction: Transaction, identifier: str, code: str) -> bool:
    await consume_code(transaction, identifier, code)
    return await delete_account(transaction, identifier)


async def delete_account(transaction: Transaction, identifier: str) -> bool:
    """Delete the account with the normalized `identifier`. Return whether it existed."""
    # Sign-in also locks the challenge before the user.
    await delete_challenge(transaction, identifier)
    user = await lock_row(transaction.session, User, User.identifier == identifier)
    if user is None:
        return False

    await retain_identifier(transaction, user)
    _erase_profile(user)
    await remove_from_marketplace(transaction, user)
    await _erase_records(transaction, user)
    # Updating a unique column blocks foreign-key checks on the user, so every other lock is first.
    user.identifier = None
    await transaction.session.flush()
    # Last, because a rollback cannot restore the files.
    await delete_photos(transaction, Photo.owner_id == user.id)
    return True


def _erase_profile(user: User) -> None:
    user.status = UserStatus.DELETED
    user.role = Role.TRADER
    user.display_name = user.district = None
    user.city_code = user.rules_accepted_at = None
    user.is_minor = False
    user.muted_notification_topics = []


async def _erase_records(transaction: Transaction, user: User) -> None:
    session = transaction.session
    own_item_ids = select(Item.id).where(Item.owner_id == user.id)
    await session.execute(delete(SavedItem).where(SavedItem.item_id.in_(own_item_ids)))
    for column, values in ERASED_VALUES_BY_REFERENCE.items():
        await session.execute(update(column.class_).where(column == user.id).values(values))
    for column in DELETED_REFERENCES:
        await session.execute(delete(column.class_).where(column == user.id))
