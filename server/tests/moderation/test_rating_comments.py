import pytest

from tests.support.moderation import list_audit_actions, open_complaint, read_complaint
from tests.support.ratings import list_ratings, rate_trade
from tests.support.responses import get_body, get_refusal


@pytest.fixture
def rating(ada, bora, completed_match):
    """Ada's public rating of Bora."""
    get_body(rate_trade(bora, completed_match))
    return get_body(rate_trade(ada, completed_match, score=1, comment="An insult"))["given"]


def remove_comment(moderator, rating):
    return moderator.delete(f"/moderation/ratings/{rating['id']}/comment")


def test_remove_comment_keeps_score(bora, cem, moderator, rating):
    get_body(remove_comment(moderator, rating))

    assert [(row["score"], row["comment"]) for row in list_ratings(cem, bora)] == [(1, None)]


def test_remove_comment_records_action(moderator, rating):
    get_body(remove_comment(moderator, rating))

    assert list_audit_actions(moderator)[0] == "rating_comment_removed"


def test_remove_comment_keeps_copy_in_complaint(ada, bora, moderator, rating):
    complaint = open_complaint(bora, ada, ratingId=rating["id"])

    get_body(remove_comment(moderator, rating))

    detail = read_complaint(moderator, complaint)
    assert (detail["reportedText"], detail["rating"]["comment"]) == ("An insult", None)


def test_remove_comment_about_moderator_is_refused(server, bora, rating):
    server.execute_sql("UPDATE users SET role = 'moderator' WHERE id = %s", [bora.id])

    assert get_refusal(remove_comment(bora, rating)) == (403, "conflict_of_interest")
