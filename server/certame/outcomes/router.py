from fastapi import APIRouter

from certame.board.dependencies import OpportunityId
from certame.board.service import get_opportunity
from certame.core.dependencies import DatabaseSession
from certame.organizations.access import Reader
from certame.outcomes.schemas import Outcome
from certame.outcomes.service import describe_outcome

router = APIRouter(tags=["outcomes"])


@router.get("/opportunities/{opportunity_id}/outcome")
def get_outcome(opportunity_id: OpportunityId, reader: Reader, session: DatabaseSession) -> Outcome:
    """A move to `suggested_stage`, with `awarded_value`, confirms it."""
    return describe_outcome(session, get_opportunity(session, reader.org_id, opportunity_id))
