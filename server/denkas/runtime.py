"""What an entry point hands to the API or the worker, and the transaction that services take."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from denkas.photos.storage import PhotoStorage
from denkas.senders import EmailSender, PushSender, SmsSender
from denkas.settings import Settings


def get_current_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    engine: AsyncEngine
    photo_storage: PhotoStorage
    email_sender: EmailSender
    sms_sender: SmsSender | None
    push_sender: PushSender | None
    clock: Callable[[], datetime] = get_current_time


@dataclass(frozen=True)
class Transaction:
    """One request or job: its database session and the time at which it began."""

    session: AsyncSession
    now: datetime
    runtime: Runtime


@asynccontextmanager
async def begin_transaction(runtime: Runtime) -> AsyncIterator[Transaction]:
    """Commit when the block ends, or roll back when it raises."""
    async with AsyncSession(runtime.engine, expire_on_commit=False) as session:
        yield Transaction(session, runtime.clock(), runtime)
        await session.commit()
