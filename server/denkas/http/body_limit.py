from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from denkas.errors import ApiError, ErrorCode
from denkas.http.error_handlers import build_error_response


class BodyLimitErrorMiddleware:
    """Replaces Starlette's plain-text 413, which bypasses exception handlers, with a coded one."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _starts_plain_text_refusal(message):
                is_replaced = True
                refusal = ApiError(ErrorCode.BODY_TOO_LARGE, "The request body exceeds its limit.")
                await build_error_response(refusal)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)


def _starts_plain_text_refusal(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(raw=message["headers"])["content-type"].startswith("text/plain")
    )
