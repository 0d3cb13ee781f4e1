"""The band and category rules, over generated pairs of items."""

from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from denkas.errors import ApiError, ErrorCode
from denkas.items.bands import BANDS
from denkas.items.models import Item, ItemState
from denkas.trade_requests.rules import check_item_pair
from tests.support.clock import START_TIME

bands = st.sampled_from(BANDS)
category_ids = st.sampled_from(["books", "electronics", "furniture", "toys"])
wanted_category_sets = st.sets(category_ids, min_size=1)


def build_item(band=2, category_id="books", wanted_category_ids=(), state=ItemState.ACTIVE):
    return Item(
        id=uuid4(),
        owner_id=uuid4(),
        band=band,
        category_id=category_id,
        wanted_category_ids=list(wanted_category_ids),
        open_to_all=not wanted_category_ids,
        state=state,
    )


def get_refusal_code(offered, target):
    try:
        check_item_pair(offered, target, START_TIME)
    except ApiError as refusal:
        return refusal.code
    return None


@given(bands, bands)
def test_pair_fits_only_in_same_or_adjacent_band(offered_band, target_band):
    is_near = offered_band in (target_band - 1, target_band, target_band + 1)

    refusal_code = get_refusal_code(build_item(offered_band), build_item(target_band))

    assert refusal_code == (None if is_near else ErrorCode.BAND_INCOMPATIBLE)


@given(category_ids, wanted_category_sets)
def test_pair_fits_only_in_category_that_target_names(category_id, wanted_category_ids):
    offered = build_item(category_id=category_id)
    target = build_item(wanted_category_ids=wanted_category_ids)

    expected_code = None if category_id in wanted_category_ids else ErrorCode.CATEGORY_MISMATCH
    assert get_refusal_code(offered, target) == expected_code


@given(category_ids)
def test_pair_with_open_target_fits_in_any_category(category_id):
    assert get_refusal_code(build_item(category_id=category_id), build_item()) is None


@given(wanted_category_sets, category_ids)
def test_pair_ignores_wanted_categories_of_offered_item(wanted_category_ids, target_category_id):
    offered = build_item(wanted_category_ids=wanted_category_ids)

    assert get_refusal_code(offered, build_item(category_id=target_category_id)) is None


@given(st.sampled_from(ItemState), st.sampled_from(ItemState))
def test_pair_fits_only_when_both_items_are_active(offered_state, target_state):
    refusal_code = get_refusal_code(build_item(state=offered_state), build_item(state=target_state))

    are_active = offered_state == target_state == ItemState.ACTIVE
    assert refusal_code == (None if are_active else ErrorCode.ITEM_UNAVAILABLE)
