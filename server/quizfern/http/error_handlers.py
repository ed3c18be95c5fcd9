"""Converts every refusal to a `{code, message}` response."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from quizfern.errors import ApiError, ConflictError
from quizfern.schemas import ErrorResponse


def build_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), error.status, headers)


def convert_validation_error(error: RequestValidationError) -> ApiError:
    field_errors: dict[str, str] = {}
    for detail in error.errors():
        source, *field_path = detail["loc"]
        field_name = ".".join(map(str, field_path)) or source
        field_errors.setdefault(field_name, detail["msg"].removeprefix("Value error, "))
    first_message = next(iter(field_errors.values()))
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", first_message, field_errors)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        return build_error_response(ApiError(status, status.name.lower(), error.detail), error.headers)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_request: Request, _error: IntegrityError) -> JSONResponse:
        # A simultaneous request inserted the same key or deleted the parent row.
        return build_error_response(ConflictError("conflict", "This changed at the same moment. Try again."))
