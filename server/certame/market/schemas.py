from datetime import date
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from certame.core.pagination import Page
from certame.core.schemas import Money, RequestModel, ResponseModel, ShortText
from certame.notices.schemas import NoticeSummary

LeadKind = Literal["contract", "price_register"]
DiscountRate = Annotated[
    float | None,
    Field(description="The median, as a fraction of the estimate. Null with under three awards."),
]


class Figures(ResponseModel):
    award_count: int = Field(description="Items awarded.")
    purchase_count: int = Field(description="Tenders and direct purchases with those items.")
    total_value: Money = Field(description="As awarded. A price register may spend less.")
    usual_discount: DiscountRate


class PartyName(ResponseModel):
    cnpj: str | None = Field(description="Null if the source has only a name. It then has no page.")
    name: str | None = Field(description="Null for a sole trader, whose name is a person's.")


class PartySummary(PartyName):
    """A row of a search for suppliers or buyers."""

    uf: str | None = Field(description="Where a supplier wins most, or a buyer's only state.")
    municipality: str | None = Field(description="Only for a buyer that is named after it.")
    trade_name: str | None
    award_count: int
    purchase_count: int
    total_value: Money


class TradeShare(Figures):
    id: str
    name: str


class ProductShare(Figures):
    name: str


class StateShare(Figures):
    uf: str


class PartyShare(PartyName, Figures):
    pass


class Profile(PartyName, Figures):
    """Covers every stored award. Each ranking has its ten highest total values."""

    first_award_date: date | None
    last_award_date: date | None
    discount_award_count: int = Field(description="The awards behind `usual_discount`.")
    trades: list[TradeShare]
    products: list[ProductShare]
    states: list[StateShare]


class SupplierProfile(Profile):
    """A company with all its branches. The portals publish no losing bid, and so no win rate."""

    is_own: bool = Field(description="It is the company of the reader's organization.")
    buyer_count: int
    buyers: list[PartyShare]


class BuyerProfile(Profile):
    """A buyer that has notices but no stored award has an `award_count` of 0."""

    uf: str | None
    municipality: str | None
    supplier_count: int
    suppliers: list[PartyShare]
    open_tender_count: int
    open_tenders: list[NoticeSummary] = Field(
        description="The five nearest deadlines. `GET /notices?agency_cnpj=` lists all."
    )


class CompetitorBasis(StrEnum):
    # The latest awards of the same products.
    PRODUCTS = "products"
    # No such award is stored, so these are the most frequent winners of the trade in the state.
    TRADE = "trade"


class Competitor(PartyName):
    """With basis `products`, the counts are among the latest awards of those products."""

    purchase_count: int = Field(description="Purchases won.")
    state_purchase_count: int = Field(description="Those in the tender's state.")
    buyer_purchase_count: int = Field(description="Those of the tender's buyer.")
    product_count: int = Field(description="How many of the examined products it has won.")
    usual_discount: DiscountRate
    last_award_date: date


class CompetitorList(Page[Competitor]):
    basis: CompetitorBasis
    product_count: int = Field(description="The products examined: those of highest value.")
    is_matched_items_only: bool = Field(description="Only the organization's items were examined.")


class Holder(PartyName):
    value: Money | None


class Lead(ResponseModel):
    """The contracts, or the price registers, of one purchase that end within six months."""

    id: str
    kind: LeadKind
    number: str | None
    title: str
    object: str
    buyer_cnpj: str
    buyer_name: str | None
    uf: str | None
    municipality: str | None
    start_date: date | None
    end_date: date = Field(description="The earliest.")
    contract_count: int
    value: Money | None = Field(description="For a register, the total awarded in its purchase.")
    holder_count: int
    holders: list[Holder] = Field(description="The three of highest value. Empty if unpublished.")
    rule_name: str
    source_url: str


class LeadPage(Page[Lead]):
    has_trade: bool = Field(description="False if no running rule has a code or a keyword.")


class OfferedProduct(ResponseModel):
    key: str
    name: str
    description: str
    unit: str
    brand: str
    award_count: int


class OfferedRule(ResponseModel):
    trade_names: list[str]
    ufs: list[str]


class Offer(ResponseModel):
    is_available: bool = Field(description="There is a product or a rule to offer.")
    award_count: int
    purchase_count: int
    total_value: Money
    products: list[OfferedProduct] = Field(description="Empty once the catalog has an item.")
    rule: OfferedRule | None = Field(description="Null once the organization has a rule.")


class OfferAcceptance(RequestModel):
    product_keys: list[ShortText] | None = Field(
        default=None, max_length=100, description="Every offered product if omitted."
    )
    creates_rule: bool = True


class OfferResult(ResponseModel):
    new_item_count: int
    is_rule_created: bool
