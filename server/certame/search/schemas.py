from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from certame.core.cnpj import CNPJ_PATTERN, normalize_cnpj
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from certame.core.schemas import (
    DateInput,
    MoneyInput,
    RequestModel,
    ResponseModel,
    ShortText,
)
from certame.notices.models import NoticeStatus
from certame.notices.schemas import Attachment, ModalityCode, NoticeSummary
from certame.reference.distances import RadiusKm
from certame.reference.municipalities import MunicipalityCode, Uf
from certame.search.query import MAX_QUERY_LENGTH


class SearchOrder(StrEnum):
    NEWEST = "newest"
    DEADLINE = "deadline"
    RELEVANCE = "relevance"


def parse_agency_cnpj(text: str) -> str:
    # Portals state some CNPJs whose check digits are wrong.
    if not CNPJ_PATTERN.fullmatch(cnpj := normalize_cnpj(text)):
        raise ValueError(f"{text!r} is not a CNPJ of 14 characters")
    return cnpj


AgencyCnpj = Annotated[str, StringConstraints(max_length=30), AfterValidator(parse_agency_cnpj)]
UnitName = Annotated[str, StringConstraints(max_length=500, pattern=r"^[^\x00]+$")]


class SearchDefinition(RequestModel):
    """The text and the filters that a saved search keeps."""

    # The service checks the length, so that the refusal has its own error code.
    q: str = Field(default="", json_schema_extra={"maxLength": MAX_QUERY_LENGTH})
    is_spelling_exact: bool = Field(default=False, description="Correct and complete no word.")
    excluded_synonym: list[ShortText] = Field(default=[], max_length=100)
    uf: list[Uf] = Field(default=[], max_length=27)
    municipality: list[MunicipalityCode] = Field(default=[], max_length=200)
    origin_municipality: MunicipalityCode | None = None
    radius_km: RadiusKm | None = None
    agency_cnpj: list[AgencyCnpj] = Field(default=[], max_length=50)
    unit_name: list[UnitName] = Field(default=[], max_length=50)
    modality: list[ModalityCode] = Field(default=[], max_length=50)
    portal: list[ShortText] = Field(default=[], max_length=50)
    min_value: MoneyInput | None = None
    max_value: MoneyInput | None = None
    # Days in Brasília, both inclusive.
    deadline_from: DateInput | None = None
    deadline_to: DateInput | None = None
    is_small_business_only: bool = False
    is_price_registration: bool | None = None

    @model_validator(mode="after")
    def check_filters(self) -> Self:
        if self.min_value and self.max_value is not None and self.min_value > self.max_value:
            raise ValueError("min_value exceeds max_value")
        if self.deadline_from and self.deadline_to and self.deadline_from > self.deadline_to:
            raise ValueError("deadline_from is after deadline_to")
        if (self.origin_municipality is None) != (self.radius_km is None):
            raise ValueError("origin_municipality and radius_km require each other")
        if self.unit_name and not self.agency_cnpj:
            raise ValueError("unit_name requires agency_cnpj, because agencies share unit names")
        return self


class NoticeFilters(SearchDefinition):
    status: list[NoticeStatus] = Field(default=[], max_length=len(NoticeStatus))


class OrderedSearchRequest(NoticeFilters):
    order: SearchOrder = SearchOrder.NEWEST


class NoticeSearchRequest(OrderedSearchRequest):
    cursor: Cursor = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class SpellingChanges(ResponseModel):
    """What is searched beside a typed word. The keys are in lowercase and without accents."""

    corrections: dict[str, str] = {}
    completions: dict[str, list[str]] = {}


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
    agency_cnpj: str | None
    attachments: list[Attachment]
    fetched_at: datetime
    title_highlights: list[TextRange]
    agency_highlights: list[TextRange]
    unit_highlights: list[TextRange]
    municipality_highlights: list[TextRange]
    snippet: SearchSnippet | None


class QueryExplanation(ResponseModel):
    """How the search differs from the literal reading of its text."""

    # The text with its mistyped words corrected, or null if none is.
    corrected_text: str | None
    # The words that half-typed ones also stood for.
    completions: list[str]
    synonyms: list[str]
    # What has no letter or digit that can be searched.
    ignored_words: list[str]
    # The text names one tender, so its other words and the filters did not apply.
    is_reference: bool


class SearchPage(Page[SearchResult]):
    explanation: QueryExplanation


class Buyer(ResponseModel):
    """An agency, or one of its buying units."""

    agency_cnpj: str
    agency: str
    # Null for the whole agency.
    unit_name: str | None
    municipality: str | None
    uf: str | None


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
