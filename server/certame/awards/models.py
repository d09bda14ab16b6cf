"""Public results, shared by all organizations. Most belong to no stored notice."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CHAR, BigInteger, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import NOTICE_ID_TYPE, Base, NoticeKey

# A winner that an item's own record names, until the item's numbered results are read.
SUMMARY_RESULT_NUMBER = 0


class AwardSource(StrEnum):
    """The route that supplied an award, from the most to the least authoritative."""

    PNCP = "pncp"
    COMPRAS_GOV = "compras_gov"
    PRICE_RESEARCH = "price_research"


class PriceCaveat(StrEnum):
    """Why `Award.unit_price` is not the price of one unit under competition."""

    # The criterion is the highest discount, so the price can be a budget or a factor.
    DISCOUNT_ITEM = "discount_item"
    # A centavo or less, or a tenth or ten times the estimate.
    IMPLAUSIBLE_PRICE = "implausible_price"
    LOT_TOTAL = "lot_total"
    # The agency chose its supplier without taking proposals.
    DIRECT_AWARD = "direct_award"


class Award(Base):
    """One winner of one item. Cancelled, reserve and zero-price results are not stored."""

    __tablename__ = "awards"
    __table_args__ = (
        UniqueConstraint("purchase_id", "item_number", "result_number"),
        Index(
            "ix_awards_duplicate_key",
            "duplicate_key",
            postgresql_where=text("duplicate_key IS NOT NULL"),
        ),
        Index("ix_awards_index_pending", "id", postgresql_where=text("is_index_pending")),
    )

    # Unchanged when the award is corrected, or seen again by another route.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    source: Mapped[AwardSource]
    # The control number, and so the id of the notice. Price research states neither of these two.
    purchase_id: Mapped[str | None] = mapped_column(NOTICE_ID_TYPE)
    item_number: Mapped[int | None]
    # The portal's number of the result within its item, or SUMMARY_RESULT_NUMBER.
    result_number: Mapped[int] = mapped_column(default=1)
    # The supplier's position in a price register.
    rank: Mapped[int | None]
    # Compras.gov.br's own id of the purchase.
    compras_gov_id: Mapped[str | None]
    source_updated_at: Mapped[datetime | None]
    # Finds the rows that can be the same award: see duplicates.py.
    duplicate_key: Mapped[int | None] = mapped_column(BigInteger)

    description: Mapped[str]
    # As the source spells it.
    unit: Mapped[str | None]
    # What one unit holds, such as 500 and "ML", where the source has fields for it.
    pack_size: Mapped[Decimal | None]
    pack_unit: Mapped[str | None]
    # The federal CATMAT or CATSER code. The two catalogs share numbers.
    catalog_code: Mapped[str | None]
    is_service: Mapped[bool | None]
    brand: Mapped[str | None]

    quantity: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    unit_estimate: Mapped[Decimal | None]
    # 0.25 is a quarter below the estimate, or the stated discount of a DISCOUNT_ITEM.
    # Null without an estimate, for an implausible price and for a direct award.
    discount_rate: Mapped[float | None]
    # Null for a price that can be compared with others.
    price_caveat: Mapped[PriceCaveat | None]
    result_date: Mapped[date]
    # When the portal published the result, which can be long after `result_date`.
    published_on: Mapped[date | None]

    # Both are null for a natural person. A sole trader, who bears a person's name, has only a CNPJ.
    supplier_cnpj: Mapped[str | None]
    supplier_name: Mapped[str | None]

    buyer_cnpj: Mapped[str | None]
    buyer_name: Mapped[str | None]
    buyer_unit_code: Mapped[str | None]
    buyer_unit_name: Mapped[str | None]
    uf: Mapped[str | None] = mapped_column(CHAR(2))
    municipality: Mapped[str | None]
    municipality_code: Mapped[str | None]
    modality_code: Mapped[int | None]
    is_direct_award: Mapped[bool] = mapped_column(default=False)

    # Set by each insert and update, and cleared by the job that derives data from the award.
    is_index_pending: Mapped[bool] = mapped_column(default=True)


class WithdrawnResult(Base):
    """A result that was cancelled, lost its price or quantity, or left the portal."""

    __tablename__ = "withdrawn_results"

    purchase_id: Mapped[str] = mapped_column(NOTICE_ID_TYPE, primary_key=True)
    item_number: Mapped[int] = mapped_column(primary_key=True)
    result_number: Mapped[int] = mapped_column(primary_key=True)
    # Only a later version of the result can be a winner.
    source_updated_at: Mapped[datetime]
    # These two recognize it in the routes that state no result number.
    supplier_cnpj: Mapped[str | None]
    duplicate_key: Mapped[int | None] = mapped_column(BigInteger, index=True)


class ResultChange(Base):
    """The awards or the item outcomes of a stored notice changed. Its reader deletes the row."""

    __tablename__ = "result_changes"

    notice_id: Mapped[NoticeKey] = mapped_column(primary_key=True)


class ContractKind(StrEnum):
    CONTRACT = "contract"
    # A spending commitment (empenho), which pays for one delivery.
    COMMITMENT = "commitment"
    PRICE_REGISTER = "price_register"


class Contract(Base):
    """A contract or a price register. Contracts that bring the agency revenue are not stored."""

    __tablename__ = "contracts"
    __table_args__ = (
        Index("ix_contracts_index_pending", "id", postgresql_where=text("is_index_pending")),
    )

    # Its own control number.
    id: Mapped[str] = mapped_column(NOTICE_ID_TYPE, primary_key=True)
    kind: Mapped[ContractKind]
    # The agency's own number, such as 92/2026.
    number: Mapped[str | None]
    purchase_id: Mapped[str | None] = mapped_column(NOTICE_ID_TYPE, index=True)
    object: Mapped[str | None]
    # Null for a price register, whose holders and values are the awards of its purchase.
    value: Mapped[Decimal | None]
    supplier_cnpj: Mapped[str | None]
    supplier_name: Mapped[str | None]
    start_date: Mapped[date | None]
    end_date: Mapped[date] = mapped_column(index=True)
    is_cancelled: Mapped[bool] = mapped_column(default=False)

    buyer_cnpj: Mapped[str]
    buyer_name: Mapped[str | None]
    buyer_unit_code: Mapped[str | None]
    buyer_unit_name: Mapped[str | None]
    # A price register states no location, and takes that of its buying unit once it is known.
    uf: Mapped[str | None] = mapped_column(CHAR(2))
    municipality: Mapped[str | None]
    municipality_code: Mapped[str | None]

    source_url: Mapped[str]
    source_updated_at: Mapped[datetime | None]
    # Set by each insert and update, and cleared by the job that derives data from the contract.
    is_index_pending: Mapped[bool] = mapped_column(default=True)
