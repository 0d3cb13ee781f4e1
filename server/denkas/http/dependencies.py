"""The FastAPI dependencies that every router shares."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request

from denkas.pagination import PageQuery
from denkas.runtime import Runtime, Transaction, begin_transaction


async def _provide_transaction(request: Request) -> AsyncIterator[Transaction]:
    runtime: Runtime = request.app.state.runtime
    async with begin_transaction(runtime) as transaction:
        yield transaction


async def _get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(_get_client_address)]
# The function scope commits before the response is sent, so a failed commit is never a 200.
CurrentTransaction = Annotated[Transaction, Depends(_provide_transaction, scope="function")]
RequestedPage = Annotated[PageQuery, Query()]
