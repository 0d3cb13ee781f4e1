"""Onboarding and profile edits."""

from denkas.accounts.display_names import check_display_name
from denkas.cities.service import check_district
from denkas.database import lock_rows
from denkas.items.models import Item
from denkas.runtime import Transaction
from denkas.users.access import lock_users
from denkas.users.models import User
from denkas.users.schemas import Onboarding, ProfileUpdate


async def complete_onboarding(transaction: Transaction, user: User, body: Onboarding) -> None:
    await lock_users(transaction, user)
    _set_display_name(user, body.display_name)
    await _set_location(transaction, user, body.city_code, body.district)
    user.is_minor = body.is_minor
    user.language = body.language
    user.rules_accepted_at = user.rules_accepted_at or transaction.now


async def update_profile(transaction: Transaction, user: User, body: ProfileUpdate) -> None:
    await lock_users(transaction, user)
    if body.display_name is not None:
        _set_display_name(user, body.display_name)
    if body.city_code is not None:
        await _set_location(transaction, user, body.city_code, body.district)
    if body.is_minor is not None:
        user.is_minor = body.is_minor
    if body.language is not None:
        user.language = body.language
    if body.muted_notification_topics is not None:
        user.muted_notification_topics = sorted(body.muted_notification_topics)


def _set_display_name(user: User, display_name: str) -> None:
    check_display_name(display_name)
    user.display_name = display_name


async def _set_location(
    transaction: Transaction, user: User, city_code: int, district: str | None
) -> None:
    """Move the user and their items, which take their location from their owner."""
    check_district(city_code, district)
    user.city_code, user.district = city_code, district
    for item in await lock_rows(transaction.session, Item, Item.owner_id == user.id):
        item.city_code, item.district = city_code, district
