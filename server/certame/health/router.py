from typing import Literal

from fastapi import APIRouter

from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.errors import UnavailableError
from certame.core.migrations import is_schema_outdated
from certame.core.schemas import ResponseModel
from certame.ingestion.schemas import PortalReadStatus
from certame.ingestion.service import list_portal_statuses

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    """A portal's lag does not fail the check; an unreachable or outdated database gives 503."""

    status: Literal["ok"]
    portals: list[PortalReadStatus]


@router.get("/health")
def get_health(session: DatabaseSession, services: AppServices) -> HealthResponse:
    if is_schema_outdated(session):
        detail = "The database schema is outdated. Run `python -m certame migrate`."
        raise UnavailableError("schema_outdated", detail)
    return HealthResponse(status="ok", portals=list_portal_statuses(session, services.settings))
