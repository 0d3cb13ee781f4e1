"""One-time codes: sending, checking and the lockout. Identifiers here are normalized."""

import asyncio
import secrets
from datetime import timedelta

import structlog
from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from denkas.auth.delivery import check_deliverable, deliver_code
from denkas.auth.models import SignInChallenge
from denkas.database import lock_row
from denkas.errors import ApiError, ErrorCode
from denkas.rate_limits.service import RateLimit, enforce_rate_limit, refund_rate_limit
from denkas.runtime import Transaction
from denkas.senders import DeliveryError
from denkas.signing import compute_keyed_hash
from denkas.users.models import Language

logger = structlog.get_logger()

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=60)
LOCKOUT_DURATION = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5
_CHALLENGE_RETENTION = timedelta(hours=1)


async def send_code(
    transaction: Transaction, identifier: str, language: Language, client_address: str
) -> None:
    check_deliverable(transaction.runtime, identifier)
    quotas = _list_quotas(transaction, identifier, client_address)
    for limit, subject in quotas:
        await enforce_rate_limit(transaction, limit, subject)
    challenge = await _lock_or_create_challenge(transaction, identifier)
    _check_not_locked(transaction, challenge)
    remaining_delay = challenge.code_sent_at + RESEND_DELAY - transaction.now
    if challenge.code_hash is not None and remaining_delay > timedelta(0):
        raise ApiError(
            ErrorCode.CODE_RESEND_TOO_SOON,
            f"A code was sent less than {RESEND_DELAY.seconds} seconds ago.",
            retry_after=remaining_delay,
        )

    code = f"{secrets.randbelow(1_000_000):06d}"
    secret = _derive_secret(transaction, identifier, code)
    challenge.code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, secret)
    challenge.code_sent_at = transaction.now
    # Commit first, so that a slow mail server holds no database connection.
    await transaction.session.commit()
    try:
        await deliver_code(transaction.runtime, identifier, code, language)
    except DeliveryError as error:
        logger.warning("code_delivery_failed", reason=str(error))
        # An outage must cost neither the resend delay nor the quotas.
        for limit, subject in quotas:
            await refund_rate_limit(transaction, limit, subject)
        await transaction.session.execute(
            update(SignInChallenge)
            .where(SignInChallenge.id == challenge.id)
            .where(SignInChallenge.code_hash == challenge.code_hash)
            .values(code_hash=None)
        )
        await transaction.session.commit()
        raise ApiError(ErrorCode.CODE_DELIVERY_FAILED, "The code could not be sent.") from error


async def consume_code(transaction: Transaction, identifier: str, code: str) -> None:
    """Accept a code once. A wrong code commits its failure count before it raises."""
    challenge = await _lock_challenge(transaction, identifier)
    if challenge is not None:
        _check_not_locked(transaction, challenge)
    if (
        challenge is None
        or challenge.code_hash is None
        or challenge.code_sent_at + CODE_LIFETIME <= transaction.now
    ):
        raise ApiError(ErrorCode.CODE_EXPIRED, "identifier has no valid code; request a new one.")

    secret = _derive_secret(transaction, identifier, code)
    if await asyncio.to_thread(pbkdf2_sha256.verify, secret, challenge.code_hash):
        await transaction.session.delete(challenge)
        return

    _record_failure(transaction, challenge)
    await transaction.session.commit()
    _check_not_locked(transaction, challenge)
    raise ApiError(ErrorCode.CODE_INVALID, "code does not match the last code sent.")


async def delete_challenge(transaction: Transaction, identifier: str) -> None:
    await transaction.session.execute(
        delete(SignInChallenge).where(SignInChallenge.identifier == identifier)
    )


async def delete_expired_codes(transaction: Transaction) -> None:
    await transaction.session.execute(
        delete(SignInChallenge).where(
            SignInChallenge.code_sent_at <= transaction.now - _CHALLENGE_RETENTION
        )
    )


async def release_lockouts(transaction: Transaction) -> None:
    await transaction.session.execute(
        update(SignInChallenge)
        .where(SignInChallenge.locked_until <= transaction.now)
        .values(locked_until=None)
    )


def _list_quotas(
    transaction: Transaction, identifier: str, client_address: str
) -> list[tuple[RateLimit, str]]:
    settings = transaction.runtime.settings
    hour = timedelta(hours=1)
    address_limit = RateLimit("code_per_address", settings.hourly_code_quota_per_address, hour)
    identifier_limit = RateLimit(
        "code_per_identifier", settings.hourly_code_quota_per_identifier, hour
    )
    return [
        (address_limit, client_address),
        (identifier_limit, compute_keyed_hash(settings, "code_quota", identifier)),
    ]


async def _lock_challenge(transaction: Transaction, identifier: str) -> SignInChallenge | None:
    return await lock_row(
        transaction.session, SignInChallenge, SignInChallenge.identifier == identifier
    )


async def _lock_or_create_challenge(transaction: Transaction, identifier: str) -> SignInChallenge:
    # The update changes nothing; it makes PostgreSQL lock and return an existing row.
    statement = (
        insert(SignInChallenge)
        .values(identifier=identifier, created_at=transaction.now, code_sent_at=transaction.now)
        .on_conflict_do_update(index_elements=["identifier"], set_={"identifier": identifier})
        .returning(SignInChallenge)
    )
    return (await transaction.session.scalars(statement)).one()


def _check_not_locked(transaction: Transaction, challenge: SignInChallenge) -> None:
    if challenge.locked_until is not None and challenge.locked_until > transaction.now:
        raise ApiError(
            ErrorCode.IDENTIFIER_LOCKED,
            f"identifier is locked after {MAX_FAILURE_COUNT} wrong codes.",
            retry_after=challenge.locked_until - transaction.now,
        )


def _record_failure(transaction: Transaction, challenge: SignInChallenge) -> None:
    challenge.failure_count += 1
    if challenge.failure_count >= MAX_FAILURE_COUNT:
        challenge.locked_until = transaction.now + LOCKOUT_DURATION
        challenge.failure_count = 0
        challenge.code_hash = None


def _derive_secret(transaction: Transaction, identifier: str, code: str) -> str:
    """Key the code, because a million candidates are too few to resist an offline search."""
    return compute_keyed_hash(transaction.runtime.settings, "sign_in_code", f"{identifier}:{code}")
