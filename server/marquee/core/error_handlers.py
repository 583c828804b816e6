"""Turns every failure into the one error format, {code, message, fields?}."""

from datetime import timedelta

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from starlette.exceptions import HTTPException

from marquee.core.errors import (
    AppError,
    ConflictError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
    StorageUnavailableError,
)
from marquee.core.logs import add_request_id
from marquee.core.schemas import ApiModel

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def build_error_response(error: AppError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.detail, fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def convert_validation_error(error: RequestValidationError) -> InvalidInputError:
    # The first element of `loc` is the input's source: body, query or path.
    problems = {".".join(map(str, item["loc"][1:])): item for item in error.errors()}
    converted = InvalidInputError(
        "; ".join(f"{path or 'body'}: {item['msg']}" for path, item in problems.items())
    )
    converted.fields = {path: item["type"] for path, item in problems.items()}
    return converted


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_: Request, error: AppError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = NotFoundError.code if error.status_code == 404 else InvalidInputError.code
        return JSONResponse(
            {"code": code, "message": error.detail}, error.status_code, error.headers
        )

    @app.exception_handler(IntegrityError)
    async def handle_constraint_violation(_: Request, error: IntegrityError) -> JSONResponse:
        """Services check first, so a key fails only after a concurrent insert or delete."""
        if not isinstance(error.orig, UniqueViolation | ForeignKeyViolation):
            raise error
        logger.warning("write_conflict", constraint=error.orig.diag.constraint_name)
        return build_error_response(ConflictError("A concurrent request changed the same data"))

    @app.exception_handler(OperationalError)
    async def handle_database_outage(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(
            ServiceUnavailableError("Database is unavailable", retry_after=timedelta(seconds=2))
        )

    @app.exception_handler(OSError)
    async def handle_storage_failure(_: Request, error: OSError) -> JSONResponse:
        logger.error("storage_unavailable", errno=error.errno, exc_info=error)
        message = f"A file operation failed: {error.strerror}"
        return build_error_response(
            StorageUnavailableError(message, retry_after=timedelta(minutes=1))
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        response = build_error_response(AppError(f"Unexpected {type(error).__name__}"))
        # Starlette runs this handler outside every middleware.
        add_request_id(response.headers)
        return response
