"""The steps of a meeting. Each returns the response, so that a test can assert a refusal."""

from tests.support.responses import get_body


def propose_meeting(proposer, match, **fields):
    body = {"placeName": "Kadıköy İskelesi", "startsAt": "2027-03-06T14:30:00+03:00", **fields}
    return proposer.post(f"/matches/{match['id']}/meetings", body)


def accept_meeting(user, meeting):
    return user.post(f"/meetings/{meeting['id']}/accept")


def cancel_meeting(user, meeting):
    return user.post(f"/meetings/{meeting['id']}/cancellation")


def schedule_meeting(proposer, partner, match, **fields):
    """Return an accepted meeting."""
    return get_body(accept_meeting(partner, get_body(propose_meeting(proposer, match, **fields))))
