"""Gives POST routes the optional Idempotency-Key header."""

import inspect
from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Header, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import BaseModel
from sqlalchemy.exc import IntegrityError

from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.errors import DomainError
from certame.idempotency import service
from certame.idempotency.fingerprints import read_fingerprint

# A record belongs to a user. These routes have none, delete it, or only return a file.
EXCLUDED_PATH_PREFIXES = (
    "/auth/",
    "/billing/notifications/",
    "/invitations/preview",
    "/links/",
    "/me/deletion",
    "/shortlist",
)
# Without a key, a repeat of these fails after a success. The anonymous ones return the tokens that
# identify the user.
INCLUDED_PATHS = {
    "/auth/sign-up",
    "/auth/magic-link/consume",
    "/auth/password-reset/consume",
    "/me/password",
}

IdempotencyKey = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        min_length=1,
        max_length=255,
        description="A random value. For 14 days after a success, the same request returns the "
        "same response and changes nothing. Another body gives 422 `idempotency_key_reused`, with "
        "the first response in `original_response`.",
    ),
]


class RepeatedRequestError(Exception):
    """Skips the route of a request that already has a response."""

    def __init__(self, response: Response) -> None:
        self.response = response


async def check_idempotency_key(
    request: Request, session: DatabaseSession, services: AppServices, key: IdempotencyKey = None
) -> None:
    if key is None:
        return
    _, access_token = get_authorization_scheme_param(request.headers.get("Authorization"))
    fingerprint = await read_fingerprint(request)
    attempt = await run_in_threadpool(
        service.start_attempt, session, services.settings, access_token, key, fingerprint
    )
    if replay := await run_in_threadpool(service.find_replay, attempt):
        raise RepeatedRequestError(replay)
    request.state.attempt = attempt


def store_early_response(request: Request, status_code: int, content: BaseModel) -> None:
    """Call this before committing a write early. Repeats get `content` until the route returns."""
    if attempt := request.state.attempt:
        response = Response(content.model_dump_json(), status_code)
        stored_response = service.finish_attempt(attempt, response)
        if stored_response is not response:
            raise RepeatedRequestError(stored_response)


class IdempotentRoute(APIRoute):
    """Sees the response while the request's transaction is still open."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_once(request: Request) -> Response:
            request.state.attempt = None
            try:
                response = await handle_request(request)
                if attempt := request.state.attempt:
                    return await run_in_threadpool(service.finish_attempt, attempt, response)
                return response
            except RepeatedRequestError as error:
                return error.response
            except (DomainError, IntegrityError):
                # The write of a simultaneous repeat can be the cause, as in a reached limit.
                attempt = request.state.attempt
                if attempt and (replay := await run_in_threadpool(service.abort_attempt, attempt)):
                    return replay
                raise

        return handle_once


def add_idempotency_keys(router: APIRouter) -> APIRouter:
    """Return a copy of `router` whose POST routes honor the header."""
    copy = APIRouter()
    copy.routes.extend(
        _convert_route(route) if isinstance(route, APIRoute) and _takes_key(route) else route
        for route in router.routes
    )
    return copy


def _takes_key(route: APIRoute) -> bool:
    is_excluded = route.methods != {"POST"} or route.path.startswith(EXCLUDED_PATH_PREFIXES)
    return route.path in INCLUDED_PATHS or not is_excluded


def _convert_route(route: APIRoute) -> IdempotentRoute:
    options = {name: getattr(route, name) for name in inspect.signature(APIRoute).parameters}
    options["dependencies"] = [*route.dependencies, Depends(check_idempotency_key)]
    return IdempotentRoute(**options)
