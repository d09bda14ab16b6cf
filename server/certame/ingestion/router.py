from fastapi import APIRouter

from certame.accounts.authentication import CurrentUser
from certame.core.dependencies import AppServices, DatabaseSession
from certame.ingestion.schemas import PortalsStatus
from certame.ingestion.service import summarize_portal_statuses

router = APIRouter(tags=["ingestion"])


@router.get("/portals/status")
def get_portals_status(
    _user: CurrentUser, session: DatabaseSession, services: AppServices
) -> PortalsStatus:
    return summarize_portal_statuses(session, services.settings)
