"""The development entry of the API."""

from ipaddress import ip_address

from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware

from denkas.app import create_app
from denkas.auth.identifiers import normalize_identifier
from denkas.database import create_pooled_engine
from denkas.errors import ApiError, ErrorCode, NotFoundError
from dev.runtime import DevelopmentSettings, create_development_runtime
from dev.senders import CodeInbox


def create_development_app() -> FastAPI:
    inbox = CodeInbox()
    app = create_app(create_development_runtime(DevelopmentSettings(), create_pooled_engine, inbox))
    # The browser preview runs on another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/sign-in-code")
    async def get_sign_in_code(request: Request, identifier: str) -> dict[str, str]:
        if request.client is None or not ip_address(request.client.host).is_loopback:
            raise ApiError(ErrorCode.FORBIDDEN, "Only loopback clients can read sign-in codes.")
        code = inbox.code_by_identifier.get(normalize_identifier(identifier))
        if code is None:
            raise NotFoundError("A code for", identifier)
        return {"code": code}

    return app
