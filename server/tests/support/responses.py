def get_body(response):
    """Return the JSON body of a response that must have succeeded."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def get_refusal(response):
    """Return the status and the reason code of a response that must have failed."""
    assert response.is_error, f"{response.status_code} {response.text}"
    return response.status_code, response.json()["code"]
