"""The path of the most frequent GET routes, where each switch of thread costs 5% of the CPU time.

A route declares `FrequentRead` instead of `Reader` and `DatabaseSession`.
"""

from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic_core import to_json
from sqlalchemy.orm import Session

from certame.accounts.authentication import AuthSessionId
from certame.core.dependencies import DatabaseSession
from certame.organizations.access import READER_REQUIREMENT, Membership

# Its result is not validated: it must already have the form of the route's `response_model`.
Read = Callable[[Session, Membership], object]
ReadRunner = Callable[[Read], Awaitable[Response]]


async def create_read_runner(
    request: Request,
    auth_session_id: AuthSessionId,
    x_organization_id: Annotated[UUID, Header()],
    session: DatabaseSession,
) -> ReadRunner:
    """The runner checks the access, reads, commits and encodes in one thread instead of four."""

    def build_response(read: Read) -> Response:
        membership = READER_REQUIREMENT(request, auth_session_id, x_organization_id, session)
        content = read(session, membership)
        session.commit()
        return Response(to_json(content), media_type="application/json")

    return lambda read: run_in_threadpool(build_response, read)


FrequentRead = Annotated[ReadRunner, Depends(create_read_runner)]
