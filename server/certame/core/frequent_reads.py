"""The path of the most frequent GET routes, on which FastAPI's thread switches cost a tenth."""

from collections.abc import Callable

from fastapi import Response
from fastapi.concurrency import run_in_threadpool
from pydantic_core import to_json
from sqlalchemy.orm import Session


async def run_frequent_read(session: Session, read: Callable[[], object]) -> Response:
    """Call `read`, commit `session` and encode the result, in one thread instead of three.

    The result is not validated: it must already have the form of the route's `response_model`.
    """

    def build_response() -> Response:
        content = read()
        session.commit()
        return Response(to_json(content), media_type="application/json")

    return await run_in_threadpool(build_response)
