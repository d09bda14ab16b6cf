from collections.abc import Hashable
from datetime import datetime
from typing import Annotated, ClassVar, Self, TypeVar
from uuid import UUID

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    StringConstraints,
    computed_field,
    model_validator,
)

from certame.core.edits import create_edit_model
from certame.core.errors import InvalidInputError
from certame.core.schemas import Money, MoneyInput, RequestModel, ResponseModel, ShortText
from certame.notices.modalities import MODALITY_LABELS
from certame.notices.schemas import ModalityCode, NoticeSummary
from certame.reference.cnae import Cnae, CnaeCode, get_cnae
from certame.reference.distances import RadiusKm
from certame.reference.municipalities import Municipality, MunicipalityCode, Uf, get_municipality
from certame.search.query import SearchQuery, parse_query
from certame.search.schemas import SearchDefinition

MAX_CODE_COUNT = 100
MAX_MUNICIPALITY_COUNT = 200
MAX_KEYWORD_COUNT = 30
MAX_KEYWORDS_LENGTH = 3000
# GIN's setup time grows with the square of the number of terms that must all occur.
MAX_TERM_COUNT = 100

ValueT = TypeVar("ValueT", bound=Hashable)


def remove_duplicates(values: list[ValueT]) -> list[ValueT]:
    return list(dict.fromkeys(values))


def limit_length(max_length: int, error_code: str) -> BeforeValidator:
    """Return a validator that refuses a longer value with a code that the app can explain."""

    def check_length(value: object) -> object:
        if isinstance(value, list | str) and len(value) > max_length:
            raise InvalidInputError(error_code, f"Length {len(value)} exceeds {max_length}.")
        return value

    return BeforeValidator(check_length)


def clean_keywords(keywords: list[str]) -> list[str]:
    """Drop blank and repeated keywords, such as pneu after Pneus, which would skew the share."""
    keywords_by_query: dict[SearchQuery, str] = {}
    for keyword in filter(None, keywords):
        query = parse_query(keyword)
        if query.is_empty:
            raise InvalidInputError("keyword_empty", f"Keyword {keyword!r} has no searchable word.")
        if any(len(terms) > MAX_TERM_COUNT for terms in query.alternatives):
            raise InvalidInputError(
                "too_many_terms", f"A keyword requires over {MAX_TERM_COUNT} words at once."
            )
        keywords_by_query.setdefault(query, " ".join(keyword.split()))
    # Measured as if joined, so that joining the keywords never exceeds the limit.
    if len(" ou ".join(keywords_by_query.values())) > MAX_KEYWORDS_LENGTH:
        raise InvalidInputError(
            "keywords_too_long", f"The keywords exceed {MAX_KEYWORDS_LENGTH} characters in all."
        )
    return list(keywords_by_query.values())


Unique = AfterValidator(remove_duplicates)
Keyword = Annotated[
    str,
    StringConstraints(max_length=MAX_KEYWORDS_LENGTH, pattern=r"^[^\x00]*$"),
    limit_length(MAX_KEYWORDS_LENGTH, "keywords_too_long"),
]
Keywords = Annotated[
    list[Keyword],
    Field(max_length=MAX_KEYWORD_COUNT),
    limit_length(MAX_KEYWORD_COUNT, "too_many_keywords"),
    AfterValidator(clean_keywords),
]


class RuleTermsRequest(RequestModel):
    cnae_codes: Annotated[
        list[CnaeCode],
        Field(max_length=MAX_CODE_COUNT),
        limit_length(MAX_CODE_COUNT, "too_many_cnae_codes"),
        Unique,
    ] = []
    keywords: Keywords = []


class RuleDraftRequest(RuleTermsRequest):
    text: Keyword = Field(default="", description='The answer to "What do you sell?".')
    trade_ids: Annotated[list[ShortText], Field(max_length=50), Unique] = []


class Trade(ResponseModel):
    id: str
    name: str
    examples: list[str]


class RuleDraft(ResponseModel):
    """`cnae_codes`, `keywords` and `excluded_keywords` are ready for `POST /rules`."""

    trades: list[Trade]
    cnae_codes: list[str]
    cnae_details: list[Cnae]
    keywords: list[str]
    words: list[str] = Field(description="The alternatives of the one keyword.")
    unknown_words: list[str] = Field(description="What was typed and names no trade.")
    excluded_keywords: list[str]


class RuleRequest(RuleTermsRequest):
    name: ShortText | None = Field(default=None, description="Derived from the terms if omitted.")
    excluded_keywords: Keywords = []
    ufs: Annotated[list[Uf], Field(max_length=27), Unique] = []
    municipalities: Annotated[
        list[MunicipalityCode],
        Field(max_length=MAX_MUNICIPALITY_COUNT),
        limit_length(MAX_MUNICIPALITY_COUNT, "too_many_municipalities"),
        Unique,
    ] = []
    origin_municipality: MunicipalityCode | None = None
    radius_km: RadiusKm | None = None
    is_region_required: bool = False
    min_value: MoneyInput | None = None
    max_value: MoneyInput | None = None
    modality_codes: Annotated[list[ModalityCode], Field(max_length=30), Unique] = []
    portals: Annotated[list[ShortText], Field(max_length=50), Unique] = []
    is_small_business_only: bool = False
    is_price_registration_only: bool = False
    search: SearchDefinition | None = Field(
        default=None,
        description="Makes the rule match the open results of this search, and sets its terms and "
        "filters. Changing those later, without `search`, makes it an ordinary rule.",
    )
    active: bool = True

    @model_validator(mode="after")
    def check_value_range(self) -> Self:
        if self.min_value and self.max_value is not None and self.min_value > self.max_value:
            raise InvalidInputError(
                "rule_value_range_invalid",
                f"min_value {self.min_value} exceeds max_value {self.max_value}.",
            )
        return self

    @model_validator(mode="after")
    def check_distance(self) -> Self:
        if (self.origin_municipality is None) != (self.radius_km is None):
            raise InvalidInputError(
                "rule_distance_incomplete", "origin_municipality and radius_km need each other."
            )
        return self


class RuleEdit(create_edit_model(RuleRequest)):  # type: ignore[misc]
    # Two edits of "pneu ou aro" would merge into two keywords, which share the points.
    unmerged_lists: ClassVar[set[str]] = {"keywords"}


class RuleResponse(ResponseModel):
    id: UUID
    org_id: UUID
    name: str
    cnae_codes: list[str]
    keywords: list[str]
    excluded_keywords: list[str]
    ufs: list[str]
    municipalities: list[str]
    origin_municipality: str | None
    radius_km: int | None
    is_region_required: bool
    min_value: Money | None
    max_value: Money | None
    modality_codes: list[int]
    portals: list[str]
    is_small_business_only: bool
    is_price_registration_only: bool
    search: SearchDefinition | None
    agency_name: str | None = Field(default=None, description="Of the agency of `search`.")
    active: bool
    is_paused: bool = Field(default=False, description="Active, but beyond the free tier's limit.")
    trade_ids: list[str] = []
    is_incomplete: bool = Field(default=False, description="A draft of it would find more.")
    has_automatic_name: bool = False
    created_at: datetime

    @computed_field
    def cnae_details(self) -> list[Cnae]:
        return [get_cnae(code) for code in self.cnae_codes]

    @computed_field
    def municipality_details(self) -> list[Municipality]:
        return [get_municipality(code) for code in self.municipalities]

    @computed_field
    def origin_details(self) -> Municipality | None:
        return get_municipality(self.origin_municipality) if self.origin_municipality else None

    @computed_field
    def modality_names(self) -> list[str]:
        return [MODALITY_LABELS[code] for code in self.modality_codes if code in MODALITY_LABELS]


class RuleSuggestions(ResponseModel):
    cnaes: list[Cnae]
    keywords: list[str]


class PreviewExample(ResponseModel):
    score: int
    notice: NoticeSummary


class PreviewCounts(ResponseModel):
    feed_count: int
    alert_count: int


class KeywordJoin(PreviewCounts):
    keywords: list[str]


class RulePreview(PreviewCounts):
    is_estimate: bool = Field(description="The counts come from a sample of a large week.")
    examples: list[PreviewExample]
    # Notices that have a keyword but score under the Feed's threshold.
    near_miss_count: int
    near_misses: list[PreviewExample]
    # Notices that would have entered the Feed, but for the excluded keywords.
    excluded_count: int
    excluded_examples: list[PreviewExample]
    # Present when joining the keywords with `ou` would clearly raise either count.
    keyword_join: KeywordJoin | None
