"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from denkas.errors import ApiError, ErrorCode
from denkas.rate_limits.models import RateLimitCounter
from denkas.runtime import Transaction


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_count: int
    window: timedelta


async def enforce_rate_limit(
    transaction: Transaction, limit: RateLimit, subject: object, use_count: int = 1
) -> None:
    """Count `use_count` uses by `subject`. Call it before taking any other row lock."""
    new_reset_time = transaction.now + limit.window
    is_expired = RateLimitCounter.resets_at <= transaction.now
    statement = (
        insert(RateLimitCounter)
        .values(
            action=limit.action, subject=str(subject), use_count=use_count, resets_at=new_reset_time
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.action, RateLimitCounter.subject],
            set_={
                "use_count": case((is_expired, 0), else_=RateLimitCounter.use_count) + use_count,
                "resets_at": case((is_expired, new_reset_time), else_=RateLimitCounter.resets_at),
            },
        )
        .returning(RateLimitCounter.use_count, RateLimitCounter.resets_at)
    )
    total_count, resets_at = (await transaction.session.execute(statement)).one()
    if total_count > limit.max_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{limit.action} is limited to {limit.max_count} per"
            f" {limit.window.total_seconds():.0f} seconds.",
            retry_after=resets_at - transaction.now,
        )


async def refund_rate_limit(transaction: Transaction, limit: RateLimit, subject: object) -> None:
    """Subtract one committed use, whose operation failed through no fault of `subject`."""
    await transaction.session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.action == limit.action, RateLimitCounter.subject == str(subject))
        .values(use_count=RateLimitCounter.use_count - 1)
    )


async def delete_expired_counters(transaction: Transaction) -> None:
    """Skip locked rows, because a code request locks two counters and could deadlock with this."""
    key = (RateLimitCounter.action, RateLimitCounter.subject)
    expired_keys = (
        select(*key)
        .where(RateLimitCounter.resets_at <= transaction.now)
        .with_for_update(skip_locked=True)
    )
    await transaction.session.execute(
        delete(RateLimitCounter).where(tuple_(*key).in_(expired_keys))
    )
