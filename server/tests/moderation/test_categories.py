from uuid import uuid4

import pytest

from tests.support.items import build_form, edit_item, submit_item, upload_photo
from tests.support.moderation import list_audit_actions
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.users import create_moderator

FORM = {"nameTr": "Kamp", "nameEn": "Camping", "icon": "bonfire-outline", "active": True}


def add_category(moderator, **fields):
    return moderator.post("/moderation/categories", FORM | fields)


def update_electronics(moderator, **fields):
    [category] = [
        row for row in moderator.read_results("/categories") if row["id"] == "electronics"
    ]
    return moderator.put("/moderation/categories/electronics", category | fields)


def reorder_categories(moderator, category_ids):
    return moderator.put("/moderation/category-order", {"categoryIds": category_ids})


def list_category_ids(user):
    return [category["id"] for category in user.read_results("/categories")]


def test_add_category_appends_it_to_list(ada, moderator):
    category = get_body(add_category(moderator))

    assert ada.read_results("/categories")[-1] == category


def test_add_category_makes_it_usable_for_items(ada, moderator):
    category_id = get_body(add_category(moderator))["id"]

    assert submit_item(ada, categoryId=category_id)["categoryId"] == category_id


@pytest.mark.parametrize("fields", [{"nameTr": "KİTAP"}, {"nameEn": " books "}])
def test_add_category_with_used_name_is_refused(moderator, fields):
    assert get_refusal(add_category(moderator, **fields)) == (409, "category_name_taken")


def test_add_category_racing_same_name_adds_one(server, moderator):
    other_moderator = create_moderator(server)

    _, second_response = run_race(
        server, lambda: add_category(moderator), lambda: add_category(other_moderator)
    )

    assert get_refusal(second_response) == (409, "category_name_taken")


def test_rename_category_keeps_its_id(ada, moderator):
    get_body(update_electronics(moderator, nameEn="Gadgets"))

    category = ada.read_results("/categories")[0]

    assert (category["id"], category["nameEn"]) == ("electronics", "Gadgets")


def test_deactivate_category_refuses_new_items(ada, moderator):
    get_body(update_electronics(moderator, active=False))
    item_id = uuid4()

    response = ada.put(f"/items/{item_id}", build_form(photoKeys=[upload_photo(ada, item_id)]))

    assert get_refusal(response) == (409, "category_unavailable")


def test_deactivate_category_keeps_it_on_old_items(ada, moderator, publish_item):
    item = publish_item(ada)

    get_body(update_electronics(moderator, active=False))

    assert get_body(edit_item(ada, item, title="Film camera"))["categoryId"] == "electronics"


def test_reorder_categories_changes_list(ada, moderator):
    expected_ids = list_category_ids(ada)[::-1]

    get_body(reorder_categories(moderator, expected_ids))

    assert list_category_ids(ada) == expected_ids


def test_reorder_categories_without_new_category_is_refused(moderator):
    stale_ids = list_category_ids(moderator)
    get_body(add_category(moderator))

    response = reorder_categories(moderator, stale_ids)

    assert get_refusal(response) == (409, "category_list_stale")


def test_add_category_records_action(moderator):
    get_body(add_category(moderator))

    assert list_audit_actions(moderator) == ["category_added"]


@pytest.mark.parametrize(
    ("fields", "expected_action"),
    [({"nameEn": "Gadgets"}, "category_edited"), ({"active": False}, "category_deactivated")],
)
def test_update_category_records_action(moderator, fields, expected_action):
    get_body(update_electronics(moderator, **fields))

    assert list_audit_actions(moderator) == [expected_action]


def test_reorder_categories_records_action(moderator):
    get_body(reorder_categories(moderator, list_category_ids(moderator)[::-1]))

    assert list_audit_actions(moderator) == ["categories_reordered"]
