from http import HTTPStatus

from fastapi import APIRouter

from denkas.auth import codes, sessions
from denkas.auth.identifiers import normalize_email, normalize_identifier, normalize_phone
from denkas.auth.schemas import (
    CodeRequest,
    CodeSent,
    CodeVerification,
    RefreshTokenBody,
    SignInMethods,
    TokenPair,
)
from denkas.auth.tokens import decode_refresh_token
from denkas.http.dependencies import ClientAddress, CurrentTransaction

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/methods")
async def get_sign_in_methods(transaction: CurrentTransaction) -> SignInMethods:
    return SignInMethods(phone=transaction.runtime.sms_sender is not None)


@router.post("/code", status_code=HTTPStatus.ACCEPTED)
async def request_code(
    transaction: CurrentTransaction, client_address: ClientAddress, body: CodeRequest
) -> CodeSent:
    """Answer the same for known and unknown identifiers."""
    identifier = normalize_phone(body.phone) if body.phone else normalize_email(body.email or "")
    await codes.send_code(transaction, identifier, body.language, client_address)
    return CodeSent(identifier=identifier, resend_after_seconds=codes.RESEND_DELAY.seconds)


@router.post("/verify")
async def verify_code(transaction: CurrentTransaction, body: CodeVerification) -> TokenPair:
    identifier = normalize_identifier(body.identifier)
    await codes.consume_code(transaction, identifier, body.code)
    return await sessions.start_session(transaction, identifier)


@router.post("/refresh")
async def refresh_tokens(transaction: CurrentTransaction, body: RefreshTokenBody) -> TokenPair:
    return await sessions.refresh_session(transaction, body.refresh_token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(transaction: CurrentTransaction, body: RefreshTokenBody) -> None:
    claims = decode_refresh_token(transaction, body.refresh_token)
    await sessions.end_session(transaction, claims.session_id)
