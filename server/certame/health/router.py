from typing import Literal

from fastapi import APIRouter
from pydantic import Field

from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.errors import UnavailableError
from certame.core.migrations import is_schema_outdated
from certame.core.schemas import ResponseModel
from certame.ingestion.schemas import PortalReadStatus
from certame.ingestion.service import list_portal_statuses
from certame.operations.queues import list_delayed_queues

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    """A backlog or a portal's lag does not fail the check; an unusable database gives 503."""

    status: Literal["ok", "delayed"]
    delayed_queues: list[str] = Field(description="Where work has waited over five minutes.")
    portals: list[PortalReadStatus]


@router.get("/health")
def get_health(session: DatabaseSession, services: AppServices) -> HealthResponse:
    if is_schema_outdated(session):
        detail = "The database schema is outdated. Run `python -m certame migrate`."
        raise UnavailableError("schema_outdated", detail)
    delayed_queues = list_delayed_queues(session)
    return HealthResponse(
        status="delayed" if delayed_queues else "ok",
        delayed_queues=delayed_queues,
        portals=list_portal_statuses(session, services.settings),
    )
