"""Renders a web page in the visitor's language."""

import math
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from denkas.errors import ApiError
from denkas.runtime import Runtime
from denkas.users.models import Language
from denkas.web.texts import TEXTS

_templates = Environment(
    loader=PackageLoader("denkas.web"), autoescape=True, undefined=StrictUndefined
)

_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; form-action 'self'; "
        "frame-ancestors 'none'"
    ),
}


@dataclass(frozen=True)
class PageRenderer:
    runtime: Runtime
    language: Language

    def render(
        self, template_name: str, error: ApiError | None = None, **context: object
    ) -> HTMLResponse:
        settings = self.runtime.settings
        html = _templates.get_template(template_name).render(
            language=self.language,
            texts=TEXTS[self.language],
            support_email=settings.support_email,
            operator_name=settings.operator_name,
            error_message=self._describe_error(error) if error else None,
            **context,
        )
        return HTMLResponse(html, error.status if error else HTTPStatus.OK, _HEADERS)

    def _describe_error(self, error: ApiError) -> str:
        texts = TEXTS[self.language]
        message = texts[f"error_{error.code}"]
        if error.retry_after is None:
            return message
        minutes = math.ceil(error.retry_after / timedelta(minutes=1))
        return f"{message} {texts['retry_after'].format(minutes=minutes)}"


async def _create_renderer(
    request: Request, language: str = "", accept_language: Annotated[str, Header()] = ""
) -> PageRenderer:
    """Prefer the `language` parameter, then the browser's first language, then Turkish."""
    is_english = (language or accept_language).lower().startswith(Language.EN)
    return PageRenderer(request.app.state.runtime, Language.EN if is_english else Language.TR)


Pages = Annotated[PageRenderer, Depends(_create_renderer)]
