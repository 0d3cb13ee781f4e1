from uuid import uuid4

import pytest

from denkas.complaints.service import COMPLAINT_RATE_LIMIT
from tests.support.blocks import block_user
from tests.support.items import edit_item, submit_item
from tests.support.moderation import file_complaint
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import cancel_trade, send_request
from tests.support.users import create_trader


def read_stored_complaint(server):
    [complaint] = server.execute_sql("SELECT * FROM complaints")
    return complaint


def insert_rating(server, match, rater, rated_user, visible_at):
    rating_id = str(uuid4())
    server.execute_sql(
        "INSERT INTO ratings (id, created_at, match_id, rater_id, rated_user_id, score, comment,"
        " visible_at) VALUES (%s, %s, %s, %s, %s, 1, 'Yalancı', %s)",
        [rating_id, server.clock.now, match["id"], rater.id, rated_user.id, visible_at],
    )
    return rating_id


def test_file_complaint_stores_open_complaint(server, ada, bora):
    receipt = get_body(file_complaint(ada, bora, reason="abusive", text=" Hakaret etti "))

    complaint = read_stored_complaint(server)
    assert receipt == {"id": str(complaint["id"]), "state": "open"}
    assert (complaint["reason"], complaint["text"]) == ("abusive", "Hakaret etti")


def test_file_complaint_by_minor_records_age_group(server, bora):
    get_body(file_complaint(create_trader(server, "Efe", isMinor=True), bora))

    assert read_stored_complaint(server)["reporter_is_minor"]


def test_file_complaint_about_item_keeps_listing_text_after_edit(server, ada, bora, publish_item):
    item = publish_item(bora, title="Orijinal saat", description="Faturalı")

    get_body(file_complaint(ada, bora, itemId=item["id"]))
    get_body(edit_item(bora, item, title="Replika saat"))

    assert read_stored_complaint(server)["reported_text"] == "Orijinal saat\nFaturalı"


def test_file_complaint_about_received_request_copies_note(server, ada, bora, publish_item):
    request = get_body(send_request(bora, publish_item(bora), publish_item(ada), note="Kapora at"))

    get_body(file_complaint(ada, bora, tradeRequestId=request["id"]))

    assert read_stored_complaint(server)["reported_text"] == "Kapora at"


def test_file_complaint_about_sent_request_omits_own_note(server, ada, bora, publish_item):
    request = get_body(send_request(ada, publish_item(ada), publish_item(bora), note="Merhaba"))

    get_body(file_complaint(ada, bora, tradeRequestId=request["id"]))

    assert read_stored_complaint(server)["reported_text"] is None


def test_file_complaint_about_rating_copies_comment(server, clock, ada, bora, completed_match):
    rating_id = insert_rating(server, completed_match, bora, ada, clock.now)

    get_body(file_complaint(ada, bora, ratingId=rating_id))

    assert read_stored_complaint(server)["reported_text"] == "Yalancı"


def test_file_complaint_about_hidden_rating_is_refused(server, clock, ada, bora, completed_match):
    rating_id = insert_rating(server, completed_match, bora, ada, clock.format_future_time(days=1))

    assert get_refusal(file_complaint(ada, bora, ratingId=rating_id)) == (404, "not_found")


def test_file_complaint_about_rating_by_another_user_is_refused(
    server, clock, ada, bora, cem, completed_match
):
    rating_id = insert_rating(server, completed_match, bora, ada, clock.now)

    assert get_refusal(file_complaint(ada, cem, ratingId=rating_id)) == (404, "not_found")


def test_file_complaint_in_cancelled_chat_succeeds(ada, bora, match):
    get_body(cancel_trade(bora, match))

    assert file_complaint(ada, bora, matchId=match["id"]).is_success


def test_file_complaint_by_blocked_user_succeeds(ada, bora, match):
    get_body(block_user(bora, ada))
    subject = {"matchId": match["id"], "itemId": match["partner"]["item"]["id"]}

    assert file_complaint(ada, bora, **subject).is_success


def test_file_complaint_about_match_of_other_users_is_refused(bora, cem, match):
    assert get_refusal(file_complaint(cem, bora, matchId=match["id"])) == (404, "not_found")


def test_file_complaint_with_target_outside_match_is_refused(ada, cem, match):
    assert get_refusal(file_complaint(ada, cem, matchId=match["id"])) == (404, "not_found")


def test_file_complaint_about_request_of_other_users_is_refused(ada, cem, pending_request):
    response = file_complaint(cem, ada, tradeRequestId=pending_request["id"])

    assert get_refusal(response) == (404, "not_found")


def test_file_complaint_with_target_outside_request_is_refused(bora, cem, pending_request):
    response = file_complaint(bora, cem, tradeRequestId=pending_request["id"])

    assert get_refusal(response) == (404, "not_found")


def test_file_complaint_about_item_of_another_owner_is_refused(ada, bora, cem, publish_item):
    response = file_complaint(ada, bora, itemId=publish_item(cem)["id"])

    assert get_refusal(response) == (404, "not_found")


def test_file_complaint_about_unpublished_item_is_refused(ada, bora):
    response = file_complaint(ada, bora, itemId=submit_item(bora)["id"])

    assert get_refusal(response) == (404, "not_found")


def test_file_complaint_about_self_is_refused(ada):
    assert get_refusal(file_complaint(ada, ada)) == (403, "forbidden")


def test_file_complaint_about_unknown_user_is_refused(ada, bora):
    assert get_refusal(file_complaint(ada, bora, targetUserId=str(uuid4()))) == (404, "not_found")


@pytest.mark.parametrize("fields", [{"reason": "rude"}, {"text": "a" * 501}, {"text": "a\x00"}])
def test_file_complaint_with_invalid_field_is_refused(ada, bora, fields):
    assert get_refusal(file_complaint(ada, bora, **fields)) == (422, "validation_failed")


def test_file_complaint_with_open_complaint_about_subject_is_refused(ada, bora):
    get_body(file_complaint(ada, bora))

    assert get_refusal(file_complaint(ada, bora, reason="fake")) == (409, "complaint_duplicate")


def test_file_complaint_about_another_subject_of_same_user_succeeds(ada, bora, match):
    get_body(file_complaint(ada, bora))

    assert file_complaint(ada, bora, matchId=match["id"]).is_success


def test_file_complaint_after_resolution_succeeds(server, ada, bora):
    get_body(file_complaint(ada, bora))
    server.execute_sql("UPDATE complaints SET state = 'resolved', outcome = 'dismissed'")

    assert file_complaint(ada, bora).is_success


def test_file_complaint_racing_identical_complaint_is_refused(server, ada, bora):
    _, second_response = run_race(
        server, lambda: file_complaint(ada, bora), lambda: file_complaint(ada, bora)
    )

    assert get_refusal(second_response) == (409, "complaint_duplicate")


def test_file_complaint_over_rate_limit_is_refused(server, ada, bora):
    for _ in range(COMPLAINT_RATE_LIMIT.max_count):
        get_body(file_complaint(ada, bora))
        server.execute_sql("DELETE FROM complaints")

    assert get_refusal(file_complaint(ada, bora)) == (429, "rate_limited")


def test_file_complaint_sends_no_push_to_target(server, ada, bora):
    bora.register_device()

    get_body(file_complaint(ada, bora))

    assert server.deliver_pushes() == []
