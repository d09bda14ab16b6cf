"""JSON logs, one event a line. No header, body, query string or raw path is logged."""

import logging
import sys
import time
import traceback
from http import HTTPMethod
from uuid import uuid4

import psycopg
import structlog
from fastapi.exceptions import ValidationException
from pydantic import ValidationError
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.stdlib import ProcessorFormatter
from structlog.typing import ExcInfo, Processor

from certame.core.error_handlers import create_error_response
from certame.core.metrics import REQUEST_SECONDS

logger = structlog.get_logger()


def configure_logging(level: int = logging.INFO) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(processors, structlog.make_filtering_bound_logger(level))

    library_handler = logging.StreamHandler(sys.__stdout__)
    library_handler.setFormatter(
        ProcessorFormatter(processors=[ProcessorFormatter.remove_processors_meta, *processors])
    )
    # At INFO, httpx would log URLs that hold purchase tokens.
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING)
    # RequestLogMiddleware has logged that exception, with its request id.
    logging.getLogger("uvicorn.error").addFilter(
        lambda record: not record.getMessage().startswith("Exception in ASGI application")
    )


def format_exception(exc_info: ExcInfo) -> str:
    """Return the traceback, without the rows and inputs that some libraries' messages quote."""
    error: BaseException | None = exc_info[1]
    text = "".join(traceback.format_exception(error))
    while error:
        if isinstance(error, psycopg.Error) and error.diag.message_primary:
            text = text.replace(str(error), error.diag.message_primary)
        elif isinstance(error, ValidationError | ValidationException):
            failures = [(entry["loc"], entry["type"]) for entry in error.errors()]
            text = text.replace(str(error), str(failures))
        error = error.__cause__ or error.__context__
    return text


class RequestLogMiddleware:
    """Gives each request an id, returned in X-Request-Id, and logs its outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("request_failed")
                if status_code is None:
                    detail = "The request failed unexpectedly."
                    response = create_error_response(500, "internal_error", detail)
                    await response(scope, receive, send_with_request_id)
                raise
            finally:
                _record_request(scope, status_code, time.perf_counter() - start_time)


def _record_request(scope: Scope, status_code: int | None, seconds: float) -> None:
    method, route = scope["method"], getattr(scope.get("route"), "path", None)
    # Each distinct label is kept until the process ends, and a client can send any method.
    method_label = method if method in HTTPMethod.__members__ else "OTHER"
    REQUEST_SECONDS.labels(method_label, route or "", status_code).observe(seconds)
    logger.info(
        "request_finished",
        method=method,
        route=route,
        status_code=status_code,
        duration_ms=round(seconds * 1000, 1),
    )
