from fastapi import APIRouter

from certame.billing import service
from certame.billing.schemas import EntitlementResponse
from certame.core.dependencies import DatabaseSession
from certame.organizations.access import Reader

router = APIRouter(tags=["billing"])


@router.get("/entitlement")
def get_entitlement(member: Reader, session: DatabaseSession) -> EntitlementResponse:
    return service.get_entitlement(session, member.org_id)
