from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import BeforeValidator, Field, StringConstraints

from certame.catalog.schemas import CostInput
from certame.core.edits import FieldConflict, create_edit_model
from certame.core.schemas import (
    ErrorResponse,
    ItemNumber,
    Money,
    MoneyInput,
    RequestModel,
    ResponseModel,
)
from certame.price_sheets.models import MAX_LINE_COUNT, BidCriterion, LineResult

MAX_DESCRIPTION_LENGTH = 10_000
MAX_UNIT_LENGTH = 100
MAX_NAME_LENGTH = 100
MAX_LOT_LENGTH = 30

PriceInput = Annotated[CostInput, Field(gt=0)]
QuantityInput = PriceInput
PercentInput = Annotated[Money, Field(ge=0, lt=100, decimal_places=4)]
LotName = Annotated[str, StringConstraints(min_length=1, max_length=MAX_LOT_LENGTH)]
NullAsEmpty = BeforeValidator(lambda value: "" if value is None else value)


class PricingDefaultsFields(RequestModel):
    tax_percent: PercentInput | None = None
    margin_percent: PercentInput | None = None


class PricingDefaultsEdit(create_edit_model(PricingDefaultsFields)):  # type: ignore[misc]
    pass


class PricingDefaultsResponse(ResponseModel):
    tax_percent: Money | None = None
    margin_percent: Money | None = None


class LineFields(RequestModel):
    is_removed: bool = False
    lot: LotName | None = None
    description: Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH), NullAsEmpty] = ""
    unit: Annotated[str, Field(max_length=MAX_UNIT_LENGTH), NullAsEmpty] = ""
    quantity: QuantityInput | None = None
    estimated_unit_price: PriceInput | None = None
    catalog_item_id: UUID | None = None
    brand: Annotated[str, Field(max_length=MAX_NAME_LENGTH), NullAsEmpty] = ""
    model: Annotated[str, Field(max_length=MAX_NAME_LENGTH), NullAsEmpty] = ""
    unit_cost: CostInput | None = None
    unit_freight: CostInput | None = None
    tax_percent: PercentInput | None = None
    margin_percent: PercentInput | None = None
    unit_price: PriceInput | None = None
    discount_percent: PercentInput | None = None
    final_unit_price: PriceInput | None = None
    final_discount_percent: PercentInput | None = None
    result: LineResult | None = None
    awarded_quantity: QuantityInput | None = None
    awarded_unit_price: PriceInput | None = None


class LineEdit(create_edit_model(LineFields)):  # type: ignore[misc]
    """An omitted field keeps its value, and null clears it.

    An item that is not on the sheet is added, with its defaults. One that the notice lacks needs a
    `description`. A price and the discount of the same round clear each other.
    """

    accepts_portal_change: bool = Field(default=False, description="Copies `portal_change`.")
    dismisses_merged_values: bool = False


class LineUpdate(LineEdit):
    id: UUID = Field(default_factory=uuid4, description="A repeated id changes nothing.")


class NumberedLineEdit(LineEdit):
    item_number: ItemNumber


class LotFields(RequestModel):
    final_total: Annotated[MoneyInput, Field(gt=0)] | None = None
    final_discount_percent: PercentInput | None = None


class LotEdit(create_edit_model(LotFields)):  # type: ignore[misc]
    name: LotName


class SettingsFields(RequestModel):
    criterion: BidCriterion = BidCriterion.LOWEST_PRICE
    price_decimals: Annotated[int, Field(ge=2, le=4)] | None = None
    is_engineering: bool = False


class SettingsEdit(create_edit_model(SettingsFields)):  # type: ignore[misc]
    pass


class SheetEdit(RequestModel):
    """Applied whole or not at all: the settings first, then the lines, then the lots."""

    id: UUID = Field(default_factory=uuid4, description="A repeated id changes nothing.")
    settings: SettingsEdit | None = None
    lines: list[NumberedLineEdit] = Field(default=[], max_length=MAX_LINE_COUNT)
    lots: list[LotEdit] = Field(default=[], max_length=MAX_LINE_COUNT)


class LineWarning(StrEnum):
    ITEM_CANCELLED = "item_cancelled"
    ITEM_CHANGED = "item_changed"
    MERGED_VALUES = "merged_values"
    MISSING_QUANTITY = "missing_quantity"
    # A discount without the price that it applies to.
    MISSING_ESTIMATE = "missing_estimate"
    ABOVE_ESTIMATE = "above_estimate"
    ABOVE_INITIAL_PRICE = "above_initial_price"
    BELOW_COST = "below_cost"
    BELOW_MINIMUM = "below_minimum"
    POSSIBLY_UNENFORCEABLE = "possibly_unenforceable"
    EXTRA_GUARANTEE = "extra_guarantee"
    TOO_MANY_DECIMALS = "too_many_decimals"


class PortalItem(ResponseModel):
    description: str
    unit: str
    quantity: Money | None
    estimated_unit_price: Money | None


class PortalResult(ResponseModel):
    result: LineResult
    awarded_quantity: Money | None = Field(default=None, description="If the organization won.")
    awarded_unit_price: Money | None = None
    awarded_total: Money | None = None
    winning_unit_price: Money | None = Field(default=None, description="Whoever won.")


class LineValues(PortalItem):
    """The stored values of a line."""

    item_number: int
    is_removed: bool
    lot: str | None
    catalog_item_id: UUID | None
    brand: str
    model: str
    unit_cost: Money | None
    unit_freight: Money | None
    tax_percent: Money | None
    margin_percent: Money | None
    last_unit_price: Money | None = Field(description="The product's price in the previous bid.")
    unit_price: Money | None
    discount_percent: Money | None
    final_unit_price: Money | None
    final_discount_percent: Money | None
    result: LineResult | None = Field(description="As a member recorded it.")
    awarded_quantity: Money | None
    awarded_unit_price: Money | None
    merged_values: dict[str, Any] | None = Field(
        description="The differing values of this item in the sheet of a merged card."
    )


class SheetLine(LineValues):
    catalog_item_name: str | None = None
    is_typed: bool = Field(default=False, description="The notice has no item of this number.")
    is_cancelled: bool = Field(default=False, description="The line then counts in no total.")
    portal_change: PortalItem | None = Field(
        default=None, description="The portal's item, if it changed after it was copied."
    )
    portal_result: PortalResult | None = None

    minimum_price: Money | None = Field(default=None, description="Gives `margin_percent`.")
    break_even_price: Money | None = None
    maximum_discount_percent: Money | None = Field(
        default=None, description="The discount that reaches `minimum_price`."
    )
    initial_price: Money | None = Field(
        default=None, description="`unit_price`, or the estimate less `discount_percent`."
    )
    initial_total: Money | None = None
    price: Money | None = Field(
        default=None, description="The adjusted price after a final bid, else `initial_price`."
    )
    total: Money | None = None
    profit: Money | None = Field(default=None, description="Null without a cost.")
    profit_percent: Money | None = None
    awarded_total: Money | None = Field(
        default=None, description="By `result`, or without one by `portal_result`."
    )
    warnings: list[LineWarning] = []


class Totals(ResponseModel):
    """Of the lines that are neither removed nor cancelled."""

    line_count: int
    priced_line_count: int = Field(description="The lines that have a `total`.")
    estimated_total: Money | None = Field(description="Null unless every line has an estimate.")
    minimum_total: Money | None = Field(description="Null unless every line has a cost.")
    break_even_total: Money | None
    initial_total: Money
    total: Money
    profit: Money | None = Field(description="Of the priced lines that have a cost.")
    profit_percent: Money | None
    uncosted_line_count: int = Field(description="The priced lines that `profit` leaves out.")
    warning_line_count: int
    awarded_total: Money


class LotValues(ResponseModel):
    name: str
    final_total: Money | None = None
    final_discount_percent: Money | None = None


class SheetLot(LotValues):
    totals: Totals
    remainder: Money | None = Field(description="`final_total` less the adjusted total.")


class SheetSettings(ResponseModel):
    criterion: BidCriterion
    price_decimals: int | None = Field(description="Null if no limit was set: four are accepted.")
    is_engineering: bool


class SheetResponse(ResponseModel):
    opportunity_id: UUID
    is_started: bool = Field(description="False for a draft, which the first edit stores.")
    revision: int
    settings: SheetSettings
    defaults: PricingDefaultsResponse
    has_final_bid: bool
    next_item_number: int = Field(description="Above every line and every item of the notice.")
    totals: Totals
    lots: list[SheetLot]
    lines: list[SheetLine] = Field(description="By item number.")


class SheetUpdate(SheetResponse):
    lines: list[SheetLine] = Field(
        description="The edited lines, removed ones too, and those of their lots. "
        "All lines if the settings were edited or the sheet was a draft."
    )
    bid_value: Money | None
    awarded_value: Money | None


class LineResponse(SheetLine):
    sheet: SheetUpdate


class SheetFieldConflict(FieldConflict):
    """Both `item_number` and `lot` are null for a setting."""

    item_number: int | None = None
    lot: str | None = None


class SheetConflictResponse(ErrorResponse):
    conflicts: list[SheetFieldConflict] = []
