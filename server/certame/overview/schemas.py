from datetime import datetime
from uuid import UUID

from pydantic import Field

from certame.core.pagination import Page
from certame.core.schemas import InstantInput, RequestModel, ResponseModel
from certame.matching.feed_schemas import MatchFields


class OverviewCount(ResponseModel):
    org_id: UUID
    match_count: int = Field(description="The matches that were new for the user at `as_of`.")
    later_count: int = Field(description="The unseen matches that have arrived since.")


class OverviewCounts(ResponseModel):
    items: list[OverviewCount] = Field(description="One for each organization that is readable.")


class OverviewPage(Page[MatchFields]):
    as_of: datetime = Field(description="Send it back to read the same list again.")
    counts: list[OverviewCount] | None = Field(
        description="Of all the organizations, whatever `org_id` is. Null after the first page."
    )


class OverviewViewsRequest(RequestModel):
    as_of: InstantInput = Field(description="That of the list. A later match stays unseen.")
    org_id: UUID | None = Field(default=None, description="Null for all the organizations.")
