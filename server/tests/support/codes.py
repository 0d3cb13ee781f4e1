"""Sign-in calls that return the response, so that a test can assert a refusal."""

EMAIL = "ilker@mail.example.com"


def post_code_request(server, email=EMAIL, **fields):
    return server.http.post("/auth/code", json={"email": email, **fields})


def post_verification(server, code, identifier=EMAIL):
    return server.http.post("/auth/verify", json={"identifier": identifier, "code": code})


def derive_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
