"""Users who sign in through the API and call it with real tokens."""

from datetime import timedelta
from functools import partialmethod
from uuid import uuid4

from tests.support.responses import get_body

ONBOARDING = {"cityCode": 34, "isMinor": False, "language": "en", "acceptsRules": True}


class ApiUser:
    def __init__(self, server, identifier):
        self.server = server
        self.identifier = identifier
        self._store_tokens(sign_in(server, identifier))
        self.id = self.read("/me")["id"]

    @property
    def access_token(self):
        """Refresh the token once a test has advanced the clock, as the app would."""
        if self.server.clock.now - self._tokens_issued_at > timedelta(minutes=14):
            body = {"refreshToken": self.refresh_token}
            self._store_tokens(get_body(self.server.http.post("/auth/refresh", json=body)))
        return self._access_token

    def request(self, method, path, json=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}"}
        return self.server.http.request(method, path, json=json, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def read(self, path, **query):
        return get_body(self.get(path, params=query))

    def read_results(self, path, **query):
        return self.read(path, **query)["results"]

    def register_device(self):
        token = f"device-{uuid4()}"
        get_body(self.post("/devices", {"token": token, "platform": "android"}))
        return token

    def log_out(self):
        return self.server.http.post("/auth/logout", json={"refreshToken": self.refresh_token})

    def _store_tokens(self, tokens):
        self._access_token = tokens["accessToken"]
        self.refresh_token = tokens["refreshToken"]
        self._tokens_issued_at = self.server.clock.now


def request_code(server, identifier):
    field_name = "email" if "@" in identifier else "phone"
    body = get_body(server.http.post("/auth/code", json={field_name: identifier}))
    return server.inbox.code_by_identifier[body["identifier"]]


def sign_in(server, identifier):
    body = {"identifier": identifier, "code": request_code(server, identifier)}
    return get_body(server.http.post("/auth/verify", json=body))


def create_trader(server, display_name, **onboarding):
    user = ApiUser(server, f"{uuid4().hex}@example.com")
    get_body(user.post("/me/onboarding", {**ONBOARDING, "displayName": display_name, **onboarding}))
    return user


def create_moderator(server):
    user = create_trader(server, "Nehir")
    server.execute_sql("UPDATE users SET role = 'moderator' WHERE id = %s", [user.id])
    return user


def delete_account(user):
    get_body(user.delete("/me"))
