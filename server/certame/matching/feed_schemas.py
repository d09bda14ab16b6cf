from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from certame.core.pagination import MAX_PAGE_SIZE, Page
from certame.core.schemas import InstantInput, Money, RequestModel, ResponseModel
from certame.matching.models import MatchState
from certame.notices.schemas import NoticeSummary
from certame.reference.municipalities import Municipality


class FeedFilter(StrEnum):
    ALL = "all"
    UNSEEN = "unseen"
    CLOSING_SOON = "closing_soon"
    SMALL_BUSINESS = "small_business"
    DISMISSED = "dismissed"


class FeedOrder(StrEnum):
    SCORE = "score"
    NEWEST = "newest"
    DEADLINE = "deadline"
    DISTANCE = "distance"


class MatchFields(ResponseModel):
    id: UUID
    org_id: UUID
    notice_id: str
    rule_id: UUID | None
    score: int
    state: MatchState
    reasons: list[str]
    # The reasons, shortened to fit a card.
    reason_line: str
    item_count: int = Field(default=0, description="How many of the notice's items match.")
    item_value: Money | None = Field(default=None, description="Their total, if it is known.")
    distance_km: int | None = Field(description="In a straight line from a rule's origin.")
    notice: NoticeSummary


class MatchResponse(MatchFields):
    is_unseen: bool


class MatchPage(Page[MatchResponse]):
    total_count: int
    unseen_count: int
    origins: list[Municipality] = Field(description="From which the distances are measured.")
    listed_at: datetime


class ScorePart(ResponseModel):
    term: Literal["cnae", "keywords", "region", "catalog"]
    points: float
    # 0 for the catalog when it was not compared.
    max_points: float
    reason: str


class MatchDetail(MatchFields):
    rule_name: str | None
    parts: list[ScorePart]
    # The notice's items that match.
    notice_item_numbers: list[int]


class MatchStateRequest(RequestModel):
    state: Literal[MatchState.NEW, MatchState.DISMISSED]


class MatchViewsRequest(RequestModel):
    match_ids: list[UUID] = Field(max_length=MAX_PAGE_SIZE)
    visit_id: UUID | None = Field(
        default=None, description="A list read with this id still shows the matches as unseen."
    )


class AllMatchViewsRequest(RequestModel):
    listed_at: InstantInput | None = Field(
        default=None, description="That of the page on screen. A later match stays unseen."
    )
