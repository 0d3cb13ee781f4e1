"""The terms, the privacy notice and the account deletion page.

A form catches `ApiError` outside its transaction, so that a refusal still rolls back.
"""

import re
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from denkas.accounts.deletion import delete_account_with_code
from denkas.auth.codes import send_code
from denkas.auth.identifiers import normalize_email, normalize_identifier
from denkas.errors import ApiError, ErrorCode
from denkas.http.dependencies import ClientAddress
from denkas.runtime import begin_transaction
from denkas.web.pages import PageRenderer, Pages

router = APIRouter(include_in_schema=False)

_FormField = Annotated[str, Form()]


@router.get("/terms")
async def show_terms(pages: Pages) -> HTMLResponse:
    return pages.render(f"{pages.language}/terms.html")


@router.get("/privacy")
async def show_privacy_notice(pages: Pages) -> HTMLResponse:
    return pages.render(f"{pages.language}/privacy.html")


@router.get("/delete-account")
async def show_deletion_form(pages: Pages) -> HTMLResponse:
    return _render_identifier_form(pages, "")


@router.post("/delete-account")
async def request_deletion_code(
    pages: Pages, client_address: ClientAddress, identifier: _FormField = ""
) -> HTMLResponse:
    is_phone_accepted = pages.runtime.sms_sender is not None
    normalize = normalize_identifier if is_phone_accepted else normalize_email
    try:
        identifier = normalize(identifier)
        async with begin_transaction(pages.runtime) as transaction:
            await send_code(transaction, identifier, pages.language, client_address)
    except ApiError as error:
        # After this refusal, the code that was sent moments ago is still valid.
        if error.code != ErrorCode.CODE_RESEND_TOO_SOON:
            return _render_identifier_form(pages, identifier, error)
    return pages.render("deletion_code.html", identifier=identifier)


@router.post("/delete-account/confirmation")
async def confirm_deletion(
    pages: Pages, identifier: _FormField = "", code: _FormField = ""
) -> HTMLResponse:
    try:
        async with begin_transaction(pages.runtime) as transaction:
            had_account = await delete_account_with_code(
                transaction, normalize_identifier(identifier), re.sub(r"\D", "", code)
            )
    except ApiError as error:
        if error.code == ErrorCode.CODE_INVALID:
            return pages.render("deletion_code.html", error, identifier=identifier)
        return _render_identifier_form(pages, identifier, error)
    return pages.render("deletion_result.html", had_account=had_account)


def _render_identifier_form(
    pages: PageRenderer, identifier: str, error: ApiError | None = None
) -> HTMLResponse:
    return pages.render(
        "deletion_identifier.html",
        error,
        identifier=identifier,
        is_phone_accepted=pages.runtime.sms_sender is not None,
    )
