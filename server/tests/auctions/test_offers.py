import pytest

from tests.support.blocks import block_user
from tests.support.items import edit_item
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import (
    accept_request,
    cancel_trade,
    read_request_outcome,
    send_request,
    withdraw_request,
)


def get_offer_states(owner, auction):
    offers = owner.read_results(f"/me/auctions/{auction['id']}/offers")
    return {offer["id"]: offer["state"] for offer in offers}


class TestAuctionWithThreeOffers:
    @pytest.fixture
    def offers(self, ada, cem, make_offer):
        return [make_offer(ada), make_offer(cem), make_offer(cem)]

    def test_check_10_choice_creates_match(self, ada, bora, offers):
        match = get_body(accept_request(bora, offers[0]))

        assert [chat["match"]["id"] for chat in ada.read_results("/chats")] == [match["id"]]

    def test_check_10_other_offers_show_as_declined_to_owner(self, bora, auction, offers):
        get_body(accept_request(bora, offers[0]))

        states = get_offer_states(bora, auction)
        assert [states[offer["id"]] for offer in offers] == ["accepted", "declined", "declined"]

    def test_check_10_other_offers_show_as_declined_to_bidder(self, bora, cem, offers):
        get_body(accept_request(bora, offers[0]))

        outcomes = [read_request_outcome(cem, offer) for offer in offers[1:]]
        assert outcomes == [("declined", "target_item_matched")] * 2

    def test_other_user_sees_offer_count(self, ada, auction, offers):
        assert ada.read(f"/items/{auction['id']}")["offerCount"] == 3


def test_offer_pushes_link_to_comparison(server, bora, auction, ada, make_offer):
    bora.register_device()

    make_offer(ada)

    assert [push.data for push in server.deliver_pushes()] == [
        {"path": f"auctions/{auction['id']}/offers"}
    ]


def test_choice_pushes_to_other_bidder(server, bora, cem, offer, make_offer):
    make_offer(cem)
    cem.register_device()

    get_body(accept_request(bora, offer))

    assert [push.title for push in server.deliver_pushes()] == ["Your offer wasn’t chosen"]


def test_offer_from_distant_band_is_refused(ada, auction, publish_item):
    response = send_request(ada, publish_item(ada, band=0), auction)

    assert get_refusal(response) == (409, "band_incompatible")


def test_offer_is_absent_from_incoming_requests(bora, offer):
    assert bora.read_results("/trade-requests", direction="incoming") == []


@pytest.mark.parametrize("path_suffix", ["", "/offers"])
def test_read_of_another_users_auction_is_not_found(ada, auction, path_suffix):
    assert get_refusal(ada.get(f"/me/auctions/{auction['id']}{path_suffix}")) == (404, "not_found")


def test_offers_omit_withdrawn_offer(ada, bora, auction, offer):
    get_body(withdraw_request(ada, offer))

    assert get_offer_states(bora, auction) == {}


def test_offers_after_choice_omit_blocked_bidder(bora, cem, auction, offer, make_offer):
    make_offer(cem)
    get_body(accept_request(bora, offer))

    get_body(block_user(cem, bora))

    assert get_offer_states(bora, auction) == {offer["id"]: "accepted"}


@pytest.mark.parametrize("status", ["suspended", "deleted"])
def test_offers_after_choice_omit_inactive_bidder(
    server, bora, cem, auction, offer, make_offer, status
):
    make_offer(cem)
    get_body(accept_request(bora, offer))

    server.execute_sql("UPDATE users SET status = %s WHERE id = %s", [status, cem.id])

    assert get_offer_states(bora, auction) == {offer["id"]: "accepted"}


def test_offers_after_cancelled_match_list_only_new_offers(bora, cem, auction, offer, make_offer):
    get_body(cancel_trade(bora, get_body(accept_request(bora, offer))))

    new_offer = make_offer(cem)

    assert get_offer_states(bora, auction) == {new_offer["id"]: "pending"}


def test_edit_of_end_after_offer_is_refused(clock, bora, auction, offer):
    response = edit_item(bora, auction, auctionEndsAt=clock.format_future_time(days=3))

    assert get_refusal(response) == (409, "auction_terms_fixed")


def test_own_auctions_omit_direct_item(bora, auction, publish_item):
    publish_item(bora)

    assert [row["item"]["id"] for row in bora.read_results("/me/auctions")] == [auction["id"]]


def test_own_auctions_omit_auction_of_another_owner(ada, auction):
    assert ada.read_results("/me/auctions") == []


def test_choice_racing_earlier_withdrawal_is_refused(server, ada, bora, offer):
    _, choice_response = run_race(
        server, lambda: withdraw_request(ada, offer), lambda: accept_request(bora, offer)
    )

    assert get_refusal(choice_response) == (409, "request_not_pending")
    assert bora.read_results("/chats") == []


def test_withdrawal_racing_earlier_choice_is_refused(server, ada, bora, offer):
    _, withdrawal_response = run_race(
        server, lambda: accept_request(bora, offer), lambda: withdraw_request(ada, offer)
    )

    assert get_refusal(withdrawal_response) == (409, "request_not_pending")
    assert read_request_outcome(ada, offer) == ("accepted", None)
