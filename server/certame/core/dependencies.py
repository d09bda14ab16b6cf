"""FastAPI dependencies for the services and for the request's database transaction."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Annotated, TypeVar

import anyio
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from certame.core.services import Services

ResultT = TypeVar("ResultT")


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def open_session(request: Request) -> AsyncIterator[Session]:
    # Requests wait for a connection on the event loop. If they waited in the thread pool, they
    # would occupy every thread and the requests that hold the connections could not finish.
    async with request.app.state.database_semaphore:
        session = request.app.state.services.session_factory()
        is_successful = False
        try:
            yield session
            is_successful = True
        finally:
            if session.in_transaction():
                # Its own limiter, because every thread of the pool can be waiting for its locks.
                with anyio.CancelScope(shield=True):
                    await anyio.to_thread.run_sync(
                        _close_session, session, is_successful, limiter=anyio.CapacityLimiter(1)
                    )


def _close_session(session: Session, should_commit: bool) -> None:
    with session:
        if should_commit:
            session.commit()


# The function scope commits before the response is sent, and releases the connection before a
# body is streamed.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]


@asynccontextmanager
async def release_connection(request: Request, session: Session) -> AsyncIterator[None]:
    """Commit `session`, and let other requests have its connection until the block ends."""
    semaphore = request.app.state.database_semaphore
    await run_in_threadpool(session.commit)
    semaphore.release()
    try:
        yield
    finally:
        with anyio.CancelScope(shield=True):
            await semaphore.acquire()


async def run_without_connection(
    request: Request, session: Session, operation: Callable[[], ResultT]
) -> ResultT:
    """Commit `session`, then run the blocking `operation` without holding a database connection.

    An async route calls another server through this, so that a slow server takes neither the
    connections nor the threads of other requests. `operation` must not use `session`.
    """
    async with release_connection(request, session):
        limiter = request.app.state.external_call_limiter
        return await anyio.to_thread.run_sync(operation, limiter=limiter)
