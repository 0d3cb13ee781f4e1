"""Assembles the API process: HTTP routes, the socket server and its database listener."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic.json_schema import models_json_schema
from starlette.types import ASGIApp

from denkas.http.body_limit import BodyLimitErrorMiddleware
from denkas.http.error_handlers import ErrorResponse, add_error_handlers
from denkas.routes import ROUTERS
from denkas.runtime import Runtime
from denkas.sockets.listener import forward_notifications
from denkas.sockets.schemas import SocketEvents
from denkas.sockets.server import SocketServer

MAX_JSON_BODY_BYTES = 64 * 1024


class _HttpApp(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        """Wrap FastAPI's own 413 and 500 responses too, which `add_middleware` cannot."""
        return CorrelationIdMiddleware(BodyLimitErrorMiddleware(super().build_middleware_stack()))


def create_app(runtime: Runtime) -> FastAPI:
    app = _create_http_app()
    app.state.runtime = runtime
    app.state.socket_server = SocketServer(runtime)
    app.mount("/socket.io", app.state.socket_server.asgi_app)
    app.mount("/fonts", StaticFiles(packages=[("denkas.web", "fonts")]))
    return app


def build_openapi_document() -> dict[str, Any]:
    """Describe the HTTP routes, and add the socket events so that the app gets their types."""
    document = _create_http_app().openapi()
    _, event_schemas = models_json_schema(
        [(SocketEvents, "serialization")], ref_template="#/components/schemas/{model}"
    )
    document["components"]["schemas"] = event_schemas["$defs"] | document["components"]["schemas"]
    return document


def _create_http_app() -> FastAPI:
    app = _HttpApp(
        title="Denkas API",
        version=version("denkas"),
        openapi_url=None,
        lifespan=_run_listener,
        max_body_size=MAX_JSON_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Refused"},
            "5XX": {"model": ErrorResponse, "description": "Failed"},
        },
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _run_listener(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    listener = asyncio.create_task(forward_notifications(runtime, app.state.socket_server))
    yield
    listener.cancel()
    await runtime.engine.dispose()
