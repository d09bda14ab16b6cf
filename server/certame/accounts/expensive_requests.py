"""Keeps one user's previews, rule saves, imports and exports from slowing other users.

A route lists one of these dependencies. It then waits on the event loop, holding no thread or
database connection.
"""

import asyncio
import sys
from collections.abc import AsyncIterator
from datetime import timedelta
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool

from certame.accounts.authentication import AuthSessionId, get_current_user
from certame.core.dependencies import AppServices
from certame.core.errors import InvalidInputError
from certame.core.rate_limits import RateLimit, count_attempt
from certame.core.services import Services

# Another request gives up the GIL dozens of times, and each time waits this long for a thread that
# computes. As a permanent setting, it would cost a busy process throughput.
FAST_THREAD_SWITCH_SECONDS = 0.0001


class FastThreadSwitching:
    """Shortens the interpreter's switch interval while any request that lists it is running."""

    def __init__(self) -> None:
        self._request_count = 0
        self._normal_seconds = 0.0

    async def __call__(self) -> AsyncIterator[None]:
        if self._request_count == 0:
            self._normal_seconds = sys.getswitchinterval()
            sys.setswitchinterval(FAST_THREAD_SWITCH_SECONDS)
        self._request_count += 1
        try:
            yield
        finally:
            self._request_count -= 1
            if self._request_count == 0:
                sys.setswitchinterval(self._normal_seconds)


class SignInLock:
    """Admits one request of a sign-in at a time, so that no queue holds many of the same user."""

    def __init__(self) -> None:
        # An entry lasts while a request holds or awaits its lock.
        self._locks: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()

    async def __call__(self, auth_session_id: AuthSessionId) -> AsyncIterator[None]:
        async with self._locks.setdefault(auth_session_id, asyncio.Lock()):
            yield


async def acquire_expensive_permit(
    request: Request, auth_session_id: AuthSessionId, services: AppServices
) -> AsyncIterator[None]:
    async with request.app.state.expensive_request_semaphore:
        # The app abandons a preview at each keystroke.
        if await request.is_disconnected():
            raise InvalidInputError("client_disconnected", "The client left while it was waiting.")
        await run_in_threadpool(_count_request, services, auth_session_id)
        yield


def _count_request(services: Services, auth_session_id: UUID) -> None:
    max_count = services.settings.hourly_expensive_requests_per_user
    limit = RateLimit("expensive_request", max_count, timedelta(hours=1))
    with services.session_factory() as session:
        count_attempt(session, limit, get_current_user(auth_session_id, session).id)


# For a route that waits for a portal.
SEQUENTIAL = [Depends(SignInLock(), scope="function")]
# For a route that computes. A process runs few of them at once, within each user's hourly limit.
EXPENSIVE = [
    Depends(SignInLock(), scope="function"),
    Depends(acquire_expensive_permit, scope="function"),
    Depends(FastThreadSwitching(), scope="function"),
]
