"""The band, category and state rules of a pair of items."""

from itertools import product
from uuid import uuid4

import pytest

from denkas.errors import ApiError, ErrorCode
from denkas.items.bands import BANDS
from denkas.items.fit import ItemFit
from denkas.items.models import Item, ItemState
from denkas.trade_requests.rules import check_item_pair
from tests.support.clock import START_TIME

CATEGORY_IDS = ["books", "electronics", "furniture", "toys"]


def read_refusal_codes(user, target, field_name):
    """Map `field_name` of each item of `user` to the refusal code of offering it for `target`."""
    options = user.read_results(f"/items/{target['id']}/offer-options")
    return {option["item"][field_name]: option["refusalCode"] for option in options}


def get_refusal_code(offered_state, target_state):
    offered, target = (
        Item(owner_id=uuid4(), state=state) for state in (offered_state, target_state)
    )
    fit = ItemFit(is_band_compatible=True, is_category_accepted=True)
    try:
        check_item_pair(offered, target, fit, START_TIME)
    except ApiError as refusal:
        return refusal.code
    return None


@pytest.fixture
def item_per_category(ada, publish_item):
    return [publish_item(ada, categoryId=category_id) for category_id in CATEGORY_IDS]


@pytest.mark.parametrize("target_band", BANDS)
def test_pair_fits_only_in_same_or_adjacent_band(ada, bora, publish_item, target_band):
    for band in BANDS:
        publish_item(ada, band=band)
    near_bands = (target_band - 1, target_band, target_band + 1)

    codes = read_refusal_codes(ada, publish_item(bora, band=target_band), "band")

    assert codes == {band: None if band in near_bands else "band_incompatible" for band in BANDS}


@pytest.mark.usefixtures("item_per_category")
@pytest.mark.parametrize("wanted_count", range(1, len(CATEGORY_IDS) + 1))
def test_pair_fits_only_in_category_that_target_names(ada, bora, publish_item, wanted_count):
    wanted_ids = CATEGORY_IDS[:wanted_count]

    codes = read_refusal_codes(ada, publish_item(bora, wantedCategoryIds=wanted_ids), "categoryId")

    assert codes == {
        category_id: None if category_id in wanted_ids else "category_mismatch"
        for category_id in CATEGORY_IDS
    }


@pytest.mark.usefixtures("item_per_category")
def test_pair_with_open_target_fits_in_any_category(ada, bora, publish_item):
    assert read_refusal_codes(ada, publish_item(bora), "categoryId") == dict.fromkeys(CATEGORY_IDS)


def test_pair_ignores_wanted_categories_of_offered_item(ada, bora, publish_item):
    publish_item(ada, categoryId="books", wantedCategoryIds=["toys"])
    target = publish_item(bora, categoryId="furniture")

    assert read_refusal_codes(ada, target, "categoryId") == {"books": None}


@pytest.mark.parametrize(("offered_state", "target_state"), list(product(ItemState, repeat=2)))
def test_pair_fits_only_when_both_items_are_active(offered_state, target_state):
    are_active = offered_state == target_state == ItemState.ACTIVE

    assert get_refusal_code(offered_state, target_state) == (
        None if are_active else ErrorCode.ITEM_UNAVAILABLE
    )
