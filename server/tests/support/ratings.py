"""Rates trades and reads public ratings through the API."""


def rate_trade(rater, match, score=5, **fields):
    return rater.post(f"/matches/{match['id']}/rating", {"score": score, **fields})


def read_match_ratings(user, match):
    return user.read(f"/matches/{match['id']}/rating")


def list_ratings(viewer, trader, **query):
    return viewer.read_results(f"/traders/{trader.id}/ratings", **query)


def list_scores(viewer, trader):
    return [rating["score"] for rating in list_ratings(viewer, trader)]
