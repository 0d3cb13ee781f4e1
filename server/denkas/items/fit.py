"""Whether two items suit each other."""

from collections.abc import Iterable

from denkas.items.bands import are_bands_compatible
from denkas.items.models import Item


def accepts_category(item: Item, category_id: str) -> bool:
    return item.open_to_all or category_id in item.wanted_category_ids


def find_mutual_fit(item: Item, own_items: Iterable[Item]) -> Item | None:
    """Return an own item that `item` accepts and that names the category of `item` as wanted."""
    for own_item in own_items:
        if (
            own_item.owner_id != item.owner_id
            and are_bands_compatible(own_item.band, item.band)
            and accepts_category(item, own_item.category_id)
            and item.category_id in own_item.wanted_category_ids
        ):
            return own_item
    return None
