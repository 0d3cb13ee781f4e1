import pytest

from tests.support.items import list_feed_ids


@pytest.fixture
def book(ada, publish_item):
    return publish_item(ada, categoryId="books", band=2, wantedCategoryIds=["electronics"])


@pytest.mark.usefixtures("book")
@pytest.mark.parametrize(
    ("fields", "is_mutual_fit"),
    [
        ({"wantedCategoryIds": ["books"]}, True),
        ({"wantedCategoryIds": []}, True),
        ({"wantedCategoryIds": ["furniture"]}, False),
        ({"categoryId": "furniture"}, False),
        ({"band": 4}, False),
    ],
)
def test_mutual_fit_mark_and_filter_agree(ada, bora, publish_item, fields, is_mutual_fit):
    item = publish_item(bora, **fields)
    [card] = ada.read_results("/items", bandScope="all")
    assert card["mutualFit"] == is_mutual_fit
    assert list_feed_ids(ada, mutualFit=True) == ([item["id"]] if is_mutual_fit else [])


def test_mutual_fit_needs_own_item_that_names_the_category(ada, bora, publish_item):
    publish_item(ada, wantedCategoryIds=[])
    publish_item(bora)
    assert list_feed_ids(ada, mutualFit=True) == []


@pytest.mark.usefixtures("book")
def test_mutual_fit_needs_one_own_item_that_meets_both_rules(ada, bora, publish_item):
    publish_item(ada, categoryId="furniture")
    publish_item(bora, wantedCategoryIds=["furniture"])
    assert list_feed_ids(ada, mutualFit=True) == []


@pytest.mark.usefixtures("book")
def test_mutual_fit_with_two_own_items_lists_the_item_once(ada, bora, publish_item):
    publish_item(ada, categoryId="furniture", wantedCategoryIds=["electronics"])
    item = publish_item(bora)
    assert list_feed_ids(ada, mutualFit=True) == [item["id"]]


@pytest.mark.usefixtures("book")
def test_mutual_fit_with_offered_item_considers_only_that_item(ada, bora, publish_item):
    open_item = publish_item(ada)
    publish_item(bora)
    assert list_feed_ids(ada, mutualFit=True, offeredItemId=open_item["id"]) == []


def test_item_detail_names_the_own_item_that_fits(ada, bora, book, publish_item):
    item = publish_item(bora)
    assert ada.read(f"/items/{item['id']}")["mutualFitItem"]["id"] == book["id"]
