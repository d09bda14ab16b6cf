from typing import Annotated
from uuid import UUID

from fastapi import Depends

from certame.board.merging import resolve_opportunity_id
from certame.core.dependencies import DatabaseSession


def get_current_opportunity_id(opportunity_id: UUID, session: DatabaseSession) -> UUID:
    return resolve_opportunity_id(session, opportunity_id)


# The path's `opportunity_id`, or the id of the card that it was merged into.
OpportunityId = Annotated[UUID, Depends(get_current_opportunity_id)]
