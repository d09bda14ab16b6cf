from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, false, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from certame.board.models import OpportunityKey
from certame.core.database import Base, OptionalUserKey, OrganizationKey

MAX_LINE_COUNT = 5000

SheetKey = Annotated[
    UUID, mapped_column(ForeignKey("price_sheets.opportunity_id", ondelete="CASCADE"))
]


class BidCriterion(StrEnum):
    LOWEST_PRICE = "lowest_price"
    HIGHEST_DISCOUNT = "highest_discount"


class LineResult(StrEnum):
    WON = "won"
    LOST = "lost"
    # The agency awarded the item to nobody.
    VOID = "void"


class PricingDefaults(Base):
    """What an organization's new lines start with."""

    __tablename__ = "pricing_defaults"

    org_id: Mapped[OrganizationKey] = mapped_column(primary_key=True)
    tax_percent: Mapped[Decimal | None]
    margin_percent: Mapped[Decimal | None]


class PriceSheet(Base):
    """Stored at the first edit. Until then, a card's sheet is a draft built on each read."""

    __tablename__ = "price_sheets"

    opportunity_id: Mapped[OpportunityKey] = mapped_column(primary_key=True)
    criterion: Mapped[BidCriterion]
    # The tender's limit on the decimal places of a unit price. Null if the user has set none.
    price_decimals: Mapped[int | None]
    # Works and engineering services have a higher threshold for an unenforceable price.
    is_engineering: Mapped[bool]


class PriceLine(Base):
    __tablename__ = "price_lines"

    opportunity_id: Mapped[SheetKey] = mapped_column(primary_key=True)
    item_number: Mapped[int] = mapped_column(primary_key=True)
    # A removed line keeps its values, which return if the item is added again.
    is_removed: Mapped[bool]
    # The fields that a user has set. The others hold defaults, which an edit replaces freely.
    typed_fields: Mapped[list[str]]
    lot: Mapped[str | None]

    description: Mapped[str]
    unit: Mapped[str]
    quantity: Mapped[Decimal | None]
    estimated_unit_price: Mapped[Decimal | None]
    # The four values above as the portal stated them when they were copied. Null if typed.
    copied_item: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    catalog_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("catalog_items.id", ondelete="SET NULL"), index=True
    )
    brand: Mapped[str]
    model: Mapped[str]
    unit_cost: Mapped[Decimal | None]
    unit_freight: Mapped[Decimal | None]
    # Both are shares of the price, from 0 to 100.
    tax_percent: Mapped[Decimal | None]
    margin_percent: Mapped[Decimal | None]
    # The price of the product in the organization's previous bid.
    last_unit_price: Mapped[Decimal | None]

    # The initial proposal, and the last bid of the session. Each pair has at most one value.
    unit_price: Mapped[Decimal | None]
    discount_percent: Mapped[Decimal | None]
    final_unit_price: Mapped[Decimal | None]
    final_discount_percent: Mapped[Decimal | None]
    # When one of the four last changed.
    priced_at: Mapped[datetime | None]

    result: Mapped[LineResult | None]
    # Null for the line's whole quantity, and for its current price.
    awarded_quantity: Mapped[Decimal | None]
    awarded_unit_price: Mapped[Decimal | None]

    # The differing values of the same item in the sheet of a card that was merged into this one.
    merged_values: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class LotBid(Base):
    """The last bid of the session for the lines whose `lot` is `name`."""

    __tablename__ = "lot_bids"

    opportunity_id: Mapped[SheetKey] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    final_total: Mapped[Decimal | None]
    final_discount_percent: Mapped[Decimal | None]


class SheetAction(Base):
    """An edit that was applied, so that a resend is recognized even if it changed nothing."""

    __tablename__ = "sheet_actions"

    opportunity_id: Mapped[SheetKey] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)


class SheetChange(Base):
    """What one edit changed in one line, in one lot's bid, or in the sheet's settings."""

    __tablename__ = "sheet_changes"
    __table_args__ = (Index("ix_sheet_changes_opportunity", "opportunity_id", "revision"),)

    # A sheet's revision is that of its latest change.
    revision: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    opportunity_id: Mapped[SheetKey]
    item_number: Mapped[int | None]
    lot: Mapped[str | None]
    old_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    new_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    is_import: Mapped[bool] = mapped_column(default=False, server_default=false())
    by_user: Mapped[OptionalUserKey]
    at: Mapped[datetime]


# The organization offers a price for the line.
IS_BID_LINE = ~PriceLine.is_removed & (
    func.num_nonnulls(
        PriceLine.unit_price,
        PriceLine.discount_percent,
        PriceLine.final_unit_price,
        PriceLine.final_discount_percent,
    )
    > 0
)
