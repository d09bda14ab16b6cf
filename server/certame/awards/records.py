"""What the connectors produce for this feature. None means that the portal did not state it."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from certame.awards.models import ContractKind

# The purchase's control number and the item's number.
ItemKey = tuple[str, int]


@dataclass(frozen=True, kw_only=True)
class Buyer:
    """Each field has the name of the Award and Contract column that it fills."""

    buyer_cnpj: str | None = None
    buyer_name: str | None = None
    buyer_unit_code: str | None = None
    buyer_unit_name: str | None = None
    uf: str | None = None
    municipality: str | None = None
    municipality_code: str | None = None


@dataclass(frozen=True, kw_only=True)
class Supplier:
    """Each field has the name of its column. Build it with `suppliers.identify_supplier`."""

    supplier_cnpj: str | None = None
    supplier_name: str | None = None


@dataclass(frozen=True, kw_only=True)
class Purchase:
    # The control number. Price research does not state it.
    id: str | None
    buyer: Buyer
    modality_code: int | None = None
    is_direct_award: bool = False
    compras_gov_id: str | None = None
    # The proposal deadline, or else the publication. It dates a result that has no usable date.
    closed_on: date | None = None


@dataclass(frozen=True, kw_only=True)
class AwardedItem:
    number: int | None
    description: str
    unit: str | None = None
    pack_size: Decimal | None = None
    pack_unit: str | None = None
    catalog_code: str | None = None
    is_service: bool | None = None
    unit_estimate: Decimal | None = None
    is_highest_discount: bool = False


@dataclass(frozen=True, kw_only=True)
class ResultRecord:
    number: int | None = None
    # False for a cancelled result, and for one that the portal marks as a reserve.
    is_active: bool = True
    rank: int | None = None
    supplier: Supplier
    quantity: Decimal | None
    unit_price: Decimal | None
    discount_percent: Decimal | None = None
    brand: str | None = None
    result_date: date | None = None
    published_on: date | None = None
    updated_at: datetime | None = None

    def can_win(self) -> bool:
        """A reserve supplier usually has the status of a winner, with no price or quantity."""
        return self.is_active and bool(self.quantity and self.unit_price)


@dataclass(frozen=True)
class ItemResults:
    purchase: Purchase
    item: AwardedItem
    results: list[ResultRecord]
    # Whether `results` are all that the item has, so that any other stored award is deleted.
    is_complete: bool = False


@dataclass(frozen=True)
class PriceRecord:
    """One row of Compras.gov.br's price research."""

    purchase: Purchase
    item: AwardedItem
    result: ResultRecord


@dataclass(frozen=True, kw_only=True)
class ContractRecord:
    """Each field but `buyer` and `supplier` has the name of the Contract column that it fills."""

    id: str
    kind: ContractKind
    number: str | None
    purchase_id: str | None
    object: str | None
    value: Decimal | None = None
    start_date: date | None
    end_date: date
    is_cancelled: bool = False
    buyer: Buyer
    supplier: Supplier
    source_url: str
    source_updated_at: datetime | None
