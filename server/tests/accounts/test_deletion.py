from denkas.photos.storage import PhotoStorage
from denkas.tables import metadata
from tests.support.codes import EMAIL, post_verification
from tests.support.items import approve_item, get_item_state, list_feed_ids, submit_item
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import (
    accept_request,
    list_messages,
    read_match,
    read_request,
    send_message,
)
from tests.support.users import ApiUser, delete_account, request_code


def list_tables_containing(server, text):
    return {
        name
        for name in metadata.tables
        if server.execute_sql(f"SELECT 1 FROM {name} AS t WHERE t::text ILIKE %s", [f"%{text}%"])
    }


def test_check_12_deleted_user_is_signed_out(server, ada):
    delete_account(ada)

    refresh_response = server.http.post("/auth/refresh", json={"refreshToken": ada.refresh_token})
    assert get_refusal(refresh_response) == (401, "unauthenticated")
    assert get_refusal(ada.get("/me")) == (401, "unauthenticated")


def test_check_12_items_of_deleted_user_disappear(ada, bora, publish_item):
    item = publish_item(ada)
    assert list_feed_ids(bora) == [item["id"]]

    delete_account(ada)

    assert list_feed_ids(bora) == []
    assert get_refusal(bora.get(f"/items/{item['id']}")) == (404, "not_found")


def test_delete_leaves_identifier_in_no_table(server, zeynep):
    assert list_tables_containing(server, zeynep.identifier) == {"users", "sign_in_challenges"}

    delete_account(zeynep)

    assert list_tables_containing(server, zeynep.identifier) == set()


def test_delete_leaves_name_in_no_table(server, zeynep):
    assert {"users", "pending_pushes", "ratings"} < list_tables_containing(server, "Zeynep")

    delete_account(zeynep)

    assert list_tables_containing(server, "Zeynep") == set()


def test_delete_after_rename_drops_pushes_with_previous_name(server, zeynep):
    get_body(zeynep.patch("/me", {"displayName": "Elif"}))

    delete_account(zeynep)

    assert list_tables_containing(server, "Zeynep") == set()


def test_delete_keeps_partners_unrelated_push(server, ada, bora, cem, match, create_match):
    other_match = create_match(cem, bora)
    bora.register_device()
    get_body(send_message(cem, other_match, "Selam"))

    delete_account(ada)

    assert "Selam" in [push.body for push in server.deliver_pushes()]


def test_delete_removes_exactly_own_photo_files(server, tmp_path, request):
    server.replace_runtime(photo_storage=PhotoStorage(tmp_path))
    user = request.getfixturevalue("zeynep")
    other_photos = server.execute_sql("SELECT key FROM photos WHERE owner_id <> %s", [user.id])

    delete_account(user)

    stored_keys = {path.name.split("-")[0] for path in tmp_path.rglob("*.jpg")}
    assert stored_keys == {photo["key"] for photo in other_photos}


def test_delete_signs_out_every_device(server, ada):
    other_device = ApiUser(server, ada.identifier)

    delete_account(ada)

    assert get_refusal(other_device.get("/me")) == (401, "unauthenticated")


def test_delete_closes_socket(ada, connect_socket):
    socket = connect_socket(ada)

    delete_account(ada)

    socket.wait_for_disconnect()
    assert not socket.client.connected


def test_delete_shows_partner_deleted_user(ada, bora, match):
    delete_account(ada)

    partner = read_match(bora, match)["partner"]
    assert (partner["user"]["isDeleted"], partner["user"]["displayName"]) == (True, None)
    assert partner["item"]["thumbnailUrl"] is None


def test_delete_keeps_sent_message_for_partner(ada, bora, match):
    message = get_body(send_message(ada, match, "Merhaba"))

    delete_account(ada)

    assert list_messages(bora, match)[0] == message


def test_delete_cancels_open_match(ada, bora, locked_match):
    delete_account(ada)

    assert read_match(bora, locked_match)["state"] == "cancelled"


def test_delete_reactivates_partners_item(ada, bora, locked_match):
    delete_account(ada)

    assert get_item_state(bora, locked_match["partner"]["item"]) == "active"


def test_delete_makes_completed_chat_read_only_at_once(ada, bora, completed_match, connect_socket):
    socket = connect_socket(bora)

    delete_account(ada)

    match = socket.wait_for_event("match:update")
    assert (match["state"], match["readOnly"]) == ("completed", True)


def test_delete_hides_traded_item(ada, cem, completed_match):
    delete_account(ada)

    assert cem.get(f"/items/{completed_match['own']['item']['id']}").status_code == 404


def test_delete_closes_pending_request(ada, bora, pending_request):
    delete_account(ada)

    assert read_request(bora, pending_request)["closeReason"] == "item_unavailable"


def test_delete_keeps_score_of_given_rating(ada, zeynep):
    delete_account(zeynep)

    assert ada.read("/me")["ratingAverage"] == 5


def test_delete_before_onboarding_succeeds(server):
    assert ApiUser(server, EMAIL).delete("/me").status_code == 204


def test_sign_in_after_deletion_starts_new_account(server, ada):
    delete_account(ada)

    me = ApiUser(server, ada.identifier).read("/me")

    assert me["id"] != ada.id
    assert not me["isOnboarded"]


def test_accept_racing_senders_deletion_creates_no_match(server, ada, bora, pending_request):
    _, response = run_race(
        server, lambda: ada.delete("/me"), lambda: accept_request(bora, pending_request)
    )

    assert get_refusal(response) == (409, "request_not_pending")
    assert bora.read_results("/chats") == []


def test_accept_racing_own_deletion_is_refused(server, ada, bora, pending_request):
    _, response = run_race(
        server, lambda: bora.delete("/me"), lambda: accept_request(bora, pending_request)
    )

    assert get_refusal(response) == (401, "unauthenticated")
    assert ada.read_results("/chats") == []


def test_deletion_racing_accept_cancels_new_match(server, ada, bora, pending_request):
    accept_response, _ = run_race(
        server, lambda: accept_request(bora, pending_request), lambda: ada.delete("/me")
    )

    match = read_match(bora, get_body(accept_response))
    assert match["state"] == "cancelled"
    assert get_item_state(bora, match["own"]["item"]) == "active"


def test_deletion_racing_deletion_succeeds_twice(server, ada):
    responses = run_race(server, lambda: ada.delete("/me"), lambda: ada.delete("/me"))

    assert [response.status_code for response in responses] == [204, 204]


def test_deletion_racing_sign_in_leaves_no_session(server, ada):
    code = request_code(server, ada.identifier)

    run_race(
        server, lambda: post_verification(server, code, ada.identifier), lambda: ada.delete("/me")
    )

    assert server.execute_sql("SELECT * FROM sign_in_sessions") == []


def test_deletion_racing_item_approval_does_not_deadlock(server, ada, moderator):
    item = submit_item(ada)

    responses = run_race(
        server,
        lambda: approve_item(moderator, item),
        lambda: ada.delete("/me"),
        before_sql="INSERT INTO audit_entries",
    )

    assert [response.status_code for response in responses] == [200, 204]
