"""Gives every failure the same `{code, message}` body."""

import math
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from denkas.errors import ApiError, ErrorCode
from denkas.schemas import Schema

logger = structlog.get_logger()

_CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str = Field(description="Technical English, not for display.")
    fields: dict[str, str] | None = Field(
        description="With status 422: the problem of each invalid field, by its path."
    )


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    response = JSONResponse(body.model_dump(mode="json"), status_code=error.status)
    if error.retry_after is not None:
        response.headers["Retry-After"] = str(math.ceil(error.retry_after.total_seconds()))
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_refusal(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = {
            ".".join(map(str, problem["loc"][1:] or problem["loc"])): problem["msg"]
            for problem in error.errors()
        }
        message = f"Invalid fields: {', '.join(fields)}."
        return build_error_response(ApiError(ErrorCode.VALIDATION_FAILED, message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_framework_refusal(_: Request, error: HTTPException) -> JSONResponse:
        code = _CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        response = build_error_response(ApiError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_failure(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error."))
