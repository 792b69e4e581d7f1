"""Turns exceptions into `ErrorResponse` bodies. No handler repeats a request's values."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from porchlight.errors import ApiError, ErrorCode, FieldError, FieldErrorCode

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 50
MAX_FIELD_PATH_LENGTH = 100

FIELD_ERROR_CODE_BY_PYDANTIC_TYPE = {
    **{code.value: code for code in FieldErrorCode},
    "missing": FieldErrorCode.REQUIRED,
    "extra_forbidden": FieldErrorCode.NOT_ALLOWED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "string_unicode": FieldErrorCode.INVALID_CHARACTERS,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
}
# Pydantic's own message for these quotes the input or does not name the cause.
REASON_BY_PYDANTIC_TYPE = {
    "extra_forbidden": "This request has no such field",
    "model_attributes_type": "Input should be a JSON object, sent as application/json",
    "uuid_parsing": "Input should be a UUID",
}
ERROR_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(mode="json"), error.status, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        problems = error.errors()[:MAX_FIELD_ERROR_COUNT]
        field_errors = [
            FieldError(field=_get_field_path(problem), code=_get_field_error_code(problem))
            for problem in problems
        ]
        message = "; ".join(map(_describe_problem, problems))
        return build_error_response(
            ApiError(ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        message = HTTPStatus(error.status_code).phrase
        return build_error_response(ApiError(code, message, headers=error.headers))

    @app.exception_handler(exc.IntegrityError)
    async def handle_id_race(_request: Request, error: exc.IntegrityError) -> JSONResponse:
        # On PostgreSQL, writes to two properties can both find the same new id unused.
        if isinstance(error.orig, psycopg.errors.UniqueViolation):
            return build_error_response(ApiError(ErrorCode.DUPLICATE_ID, "id is already in use"))
        raise error

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable", exc_info=error)
        return build_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the exception again afterwards, and uvicorn logs it.
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error"))


def _describe_problem(problem: Mapping[str, Any]) -> str:
    reason = REASON_BY_PYDANTIC_TYPE.get(problem["type"], problem["msg"])
    return f"{_get_field_path(problem)}: {reason}"


def _get_field_path(problem: Mapping[str, Any]) -> str:
    source, *path = problem["loc"]
    if not path or problem["type"] == "json_invalid":
        return str(source)
    return ".".join(map(str, path))[:MAX_FIELD_PATH_LENGTH]


def _get_field_error_code(problem: Mapping[str, Any]) -> FieldErrorCode:
    details = problem.get("ctx", {})
    if details.get("min_length") == 1:
        return FieldErrorCode.REQUIRED
    if problem["type"] == "too_long" and details.get("field_type") == "List":
        return FieldErrorCode.TOO_MANY_ITEMS
    return FIELD_ERROR_CODE_BY_PYDANTIC_TYPE.get(problem["type"], FieldErrorCode.INVALID)
