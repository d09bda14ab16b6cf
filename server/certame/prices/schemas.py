from datetime import date
from enum import StrEnum

from pydantic import Field

from certame.core.pagination import MAX_PAGE_SIZE, Cursor
from certame.core.schemas import DateInput, ItemNumber, Money, RequestModel, ResponseModel
from certame.reference.municipalities import Uf

MAX_QUERY_LENGTH = 500


class PredictionBasis(StrEnum):
    COMPARABLES = "comparables"
    COMPARABLES_AND_ESTIMATE = "comparables_and_estimate"
    # No close comparable: the estimate, less the discount of similar purchases.
    ESTIMATE = "estimate"


class NoPredictionReason(StrEnum):
    TOO_LITTLE_EVIDENCE = "too_little_evidence"
    # Comparables exist, but their prices are too far apart.
    COMPARABLES_DISAGREE = "comparables_disagree"
    # The item is won by the largest discount, or is cancelled.
    NOT_UNIT_PRICED = "not_unit_priced"


class PricePrediction(ResponseModel):
    price: Money
    # 80% of the winning prices of past items like this one fell inside their range.
    lower_price: Money
    upper_price: Money
    # A fraction of the agency's estimate: 0.25 is 25% below it. Null when unknown.
    usual_discount: float | None
    basis: PredictionBasis


class ItemPrice(ResponseModel):
    item_number: int
    # The agency's unit estimate. Null when it is secret.
    estimate: Money | None
    # Without the excluded ones.
    comparable_count: int
    # Exactly one of these two is null.
    prediction: PricePrediction | None
    no_prediction_reason: NoPredictionReason | None


class AwardedPrice(ResponseModel):
    award_id: int
    description: str
    unit: str | None
    quantity: Money | None
    price: Money
    estimate: Money | None
    brand: str | None
    # Both are null for a natural person.
    supplier_name: str | None
    supplier_cnpj: str | None
    buyer_name: str | None
    buyer_cnpj: str | None
    uf: str | None
    awarded_on: date
    source_url: str | None


class Comparable(AwardedPrice):
    # `price` for the pack size and the quantity of the priced item.
    adjusted_price: Money
    # Its share of the weight of the comparables, from 0 to 1. It is 0 when excluded.
    weight: float
    is_excluded: bool


class PricePoint(ResponseModel):
    # The first day of the month.
    month: date
    median_price: Money
    # The 10th and 90th percentiles.
    lower_price: Money
    upper_price: Money
    award_count: int


class ItemPriceDetail(ItemPrice):
    description: str
    unit: str | None
    quantity: Money | None
    # Closest first.
    comparables: list[Comparable]
    # The adjusted prices of the comparables that are not excluded, oldest month first.
    series: list[PricePoint]


class ItemPricesRequest(RequestModel):
    item_numbers: list[ItemNumber] = Field([], max_length=MAX_PAGE_SIZE)
    cursor: Cursor = None


class PriceFilters(RequestModel):
    # Words, or a CATMAT or CATSER code.
    q: str = Field("", max_length=MAX_QUERY_LENGTH)
    uf: list[Uf] = Field([], max_length=27)
    date_from: DateInput | None = None
    date_to: DateInput | None = None
    # One of the summary's `units`.
    unit: str | None = Field(None, max_length=100)


class PriceSearchRequest(PriceFilters):
    cursor: Cursor = None


class UnitCount(ResponseModel):
    # The value of the `unit` parameter, and a label in Portuguese, such as "pacote 500 g".
    unit: str
    award_count: int


class PriceSummary(ResponseModel):
    """The awards that a search finds. Prices are those of one unit, since units do not mix."""

    # What was searched instead of a mistyped or half-typed `q`.
    corrected_query: str | None
    # In every unit.
    award_count: int
    # Whether more awards match, and the figures are those of the newest `award_count`.
    is_truncated: bool
    # Most frequent first.
    units: list[UnitCount]
    # The requested unit, or else the most frequent one.
    unit: str | None
    # Null with fewer than three awards in `unit`.
    median_price: Money | None
    lower_price: Money | None
    upper_price: Money | None
    usual_discount: float | None
    series: list[PricePoint]


class PriceCoverage(ResponseModel):
    award_count: int
    first_awarded_on: date | None
    last_awarded_on: date | None
    uf_count: int
    # The stored tenders that ended in the last 12 months, and how many of them have an award.
    ended_tender_count: int
    covered_tender_count: int
    # The ratio of those two. Null with no ended tender.
    covered_share: float | None
