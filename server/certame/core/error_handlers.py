"""Renders every failure of a request as `{code, detail}`."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import to_jsonable_python
from sqlalchemy.exc import DataError, IntegrityError, OperationalError
from starlette.exceptions import HTTPException

from certame.core.constraints import convert_violation
from certame.core.errors import DomainError

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}
MAX_REPORTED_ERROR_COUNT = 10

logger = structlog.get_logger()


def create_error_response(
    status_code: int, code: str, detail: str, **extra_fields: object
) -> JSONResponse:
    content = {"code": code, "detail": detail, **to_jsonable_python(extra_fields)}
    return JSONResponse(content, status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        return create_error_response(
            error.status_code, error.code, error.detail, **error.extra_fields
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error.__cause__, OSError):
            # FastAPI reports a failed write of an upload's temporary file as the client's error.
            logger.error("upload_buffering_failed", reason=error.__cause__.strerror)
            return create_error_response(503, "storage_unavailable", "The file was not stored.")
        code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
        return create_error_response(error.status_code, code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        messages = [
            f"{'.'.join(map(str, entry['loc']))}: {entry['msg']}"
            for entry in error.errors()[:MAX_REPORTED_ERROR_COUNT]
        ]
        return create_error_response(422, "invalid_request", "; ".join(messages))

    @app.exception_handler(DataError)
    async def handle_data_error(request: Request, error: DataError) -> JSONResponse:
        # A value that PostgreSQL cannot store, such as text with a NUL byte.
        logger.warning("value_refused", error_type=type(error.orig).__name__)
        return create_error_response(422, "invalid_request", str(error.orig).splitlines()[0])

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(request: Request, error: IntegrityError) -> JSONResponse:
        domain_error = convert_violation(error)
        if domain_error is None:
            raise error
        return await handle_domain_error(request, domain_error)

    @app.exception_handler(OperationalError)
    async def handle_database_outage(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", error_type=type(error.orig).__name__)
        return create_error_response(503, "service_unavailable", "The database is unavailable.")
