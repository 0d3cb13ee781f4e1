"""The periodic jobs. Each is idempotent, because the broker can lose or repeat a task."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta

from denkas.auctions.jobs import announce_auction_ends, expire_auctions, send_choice_reminders
from denkas.auth.codes import delete_expired_codes, release_lockouts
from denkas.auth.sessions import delete_expired_sessions
from denkas.notifications.outbox import send_pending_pushes
from denkas.photos.service import purge_detached_photos
from denkas.rate_limits.service import delete_expired_counters
from denkas.runtime import Runtime, Transaction, begin_transaction
from denkas.trade_requests.closing import expire_requests

Job = Callable[[Transaction], Awaitable[None]]

INTERVAL_BY_JOB: dict[Job, timedelta] = {
    send_pending_pushes: timedelta(seconds=2),
    announce_auction_ends: timedelta(minutes=1),
    send_choice_reminders: timedelta(minutes=1),
    expire_auctions: timedelta(minutes=1),
    expire_requests: timedelta(minutes=1),
    release_lockouts: timedelta(minutes=1),
    delete_expired_codes: timedelta(minutes=10),
    delete_expired_counters: timedelta(minutes=10),
    delete_expired_sessions: timedelta(hours=1),
    purge_detached_photos: timedelta(hours=1),
}


def run_job(runtime: Runtime, job: Job) -> None:
    """Run `job` on an event loop of its own, so `runtime.engine` must be unpooled."""

    async def run_in_transaction() -> None:
        async with begin_transaction(runtime) as transaction:
            await job(transaction)

    asyncio.run(run_in_transaction())
