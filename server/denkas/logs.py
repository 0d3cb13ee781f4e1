"""Structured logs: one JSON object a line, without codes, tokens or users' text."""

import logging
import traceback
from typing import TextIO

import psycopg
import structlog
from asgi_correlation_id import correlation_id
from structlog.typing import EventDict, ExcInfo, Processor


def create_log_handler(stream: TextIO | None = None) -> logging.Handler:
    processors: list[Processor] = [
        _add_request_fields,
        structlog.stdlib.ProcessorFormatter.remove_processors_meta,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
        structlog.processors.JSONRenderer(),
    ]
    handler = logging.StreamHandler(stream)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processors=processors, pass_foreign_args=True)
    )
    return handler


def configure_logging(handler: logging.Handler) -> None:
    """Send the records of this package and of every library to `handler`."""
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    for name in ("uvicorn", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = True
    # At INFO, Celery reports every run of every periodic job.
    logging.getLogger("celery").setLevel(logging.WARNING)


def _add_request_fields(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    if request_id := correlation_id.get():
        event["request_id"] = request_id
    arguments = event.pop("positional_args", ())
    if event["_record"].name == "uvicorn.access":
        _client, method, target, _http_version, status = arguments
        # The query string holds search text and photo signatures.
        event.update(event="request", method=method, path=target.partition("?")[0], status=status)
    return event


def _format_exception(exc_info: ExcInfo) -> str:
    """Leave out the exception's message, which can quote a row or a request body."""
    error_type, error, error_traceback = exc_info
    cause = error.__cause__ or error
    is_outage = isinstance(cause, OSError | psycopg.OperationalError)
    summary = f"{error_type.__name__}: {cause}" if is_outage else error_type.__name__
    return "".join([*traceback.format_tb(error_traceback), summary])
