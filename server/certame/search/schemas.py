from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from certame.core.schemas import (
    DateInput,
    Money,
    MoneyInput,
    RequestModel,
    ResponseModel,
    ShortText,
)
from certame.notices.models import NoticeEventType, NoticeStatus, SmallBusinessBenefit
from certame.notices.schemas import Attachment, ModalityCode, NoticeSummary
from certame.reference.municipalities import Uf
from certame.search.query import MAX_QUERY_LENGTH


class SearchOrder(StrEnum):
    NEWEST = "newest"
    DEADLINE = "deadline"


class NoticeFilters(RequestModel):
    # The service checks the length, so that the refusal has its own error code.
    q: str = Field(default="", json_schema_extra={"maxLength": MAX_QUERY_LENGTH})
    uf: list[Uf] = Field(default=[], max_length=27)
    modality: list[ModalityCode] = Field(default=[], max_length=50)
    portal: list[ShortText] = Field(default=[], max_length=50)
    status: list[NoticeStatus] = Field(default=[], max_length=len(NoticeStatus))
    min_value: MoneyInput | None = None
    max_value: MoneyInput | None = None
    # Days in Brasília, both inclusive.
    deadline_from: DateInput | None = None
    deadline_to: DateInput | None = None
    is_small_business_only: bool = False
    is_price_registration: bool | None = None

    @model_validator(mode="after")
    def check_ranges(self) -> Self:
        if self.min_value and self.max_value is not None and self.min_value > self.max_value:
            raise ValueError("min_value exceeds max_value")
        if self.deadline_from and self.deadline_to and self.deadline_from > self.deadline_to:
            raise ValueError("deadline_from is after deadline_to")
        return self


class NoticeSearchRequest(NoticeFilters):
    order: SearchOrder = SearchOrder.NEWEST
    cursor: Cursor = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class TextRange(ResponseModel):
    """Offsets in Unicode code points. `end` is exclusive."""

    start: int
    end: int


class SearchSnippet(ResponseModel):
    """The passage that has the searched words, when the title lacks some of them."""

    # Null when the passage is from the object.
    item_number: int | None
    text: str
    highlights: list[TextRange]


class SearchResult(NoticeSummary):
    object: str
    attachments: list[Attachment]
    fetched_at: datetime
    title_highlights: list[TextRange]
    agency_highlights: list[TextRange]
    snippet: SearchSnippet | None


class NoticeCount(ResponseModel):
    count: int
    # Whether more than `count` notices match.
    is_capped: bool


class ModalityOption(ResponseModel):
    code: int
    label: str


class SearchFilterOptions(ResponseModel):
    modalities: list[ModalityOption]
    portals: list[str]


class NoticeEventResponse(ResponseModel):
    id: UUID
    notice_id: str
    type: NoticeEventType
    detail: str
    previous_status: NoticeStatus | None
    new_status: NoticeStatus | None
    previous_deadline: datetime | None
    new_deadline: datetime | None
    at: datetime


class DuplicateNotice(ResponseModel):
    """Another record of the same tender."""

    id: str
    portal: str
    status: NoticeStatus


class NoticeAttachment(Attachment):
    # False when the file is only linked: the app opens `url` in the browser.
    is_downloadable: bool


class NoticeFields(NoticeSummary):
    object: str
    agency_cnpj: str | None
    source_url: str | None
    origin_url: str | None
    # Null until the items and attachments are fetched.
    item_count: int | None
    fetched_at: datetime


class NoticeDetail(NoticeFields):
    attachments: list[NoticeAttachment]
    # Oldest first.
    events: list[NoticeEventResponse]
    duplicates: list[DuplicateNotice]


class NoticeItemResponse(ResponseModel):
    number: int
    description: str
    quantity: Money | None
    unit: str | None
    unit_value: Money | None
    total_value: Money | None
    small_business_benefit: SmallBusinessBenefit | None
