from datetime import date, datetime
from typing import Annotated, Any

from sqlalchemy import CHAR, BigInteger, ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import NOTICE_ID_TYPE, Base, NoticeKey, OrganizationKey

AwardKey = Annotated[int, mapped_column(BigInteger, ForeignKey("awards.id", ondelete="CASCADE"))]

# Hashes of parts of a product, each with an index that lists its awards by date: see products.py.
LOOKUP_KEY_NAMES = (
    "catalog_key",
    "description_key",
    "name_key",
    "size_key",
    "unit_key",
    "local_key",
)


class PriceObservation(Base):
    """An award whose price can be compared with others, in the form that comparing needs."""

    __tablename__ = "price_observations"
    __table_args__ = (
        *(
            Index(
                f"ix_price_observations_{name}",
                name,
                "known_on",
                "award_id",
                postgresql_where=text(f"{name} IS NOT NULL"),
            )
            for name in LOOKUP_KEY_NAMES
        ),
        Index("ix_price_observations_search_terms", "search_terms", postgresql_using="gin"),
    )

    award_id: Mapped[AwardKey] = mapped_column(primary_key=True)
    purchase_id: Mapped[str | None] = mapped_column(NOTICE_ID_TYPE)
    awarded_on: Mapped[date]
    # The later of the result's date and its publication.
    known_on: Mapped[date]
    price: Mapped[float]
    estimate: Mapped[float | None]
    quantity: Mapped[float]
    # The description's, joined by spaces, which the driver reads much faster than an array.
    terms: Mapped[str]
    # Also the unit's, and the first word with a mark.
    search_terms: Mapped[list[str]]
    unit_label: Mapped[str]
    unit_name: Mapped[str]
    unit_measure: Mapped[str | None]
    unit_size: Mapped[float | None]
    uf: Mapped[str | None] = mapped_column(CHAR(2))
    buyer_key: Mapped[int | None]

    catalog_key: Mapped[int | None]
    description_key: Mapped[int | None]
    name_key: Mapped[int | None]
    size_key: Mapped[int | None]
    unit_key: Mapped[int | None]
    local_key: Mapped[int | None]


class DiscountSample(Base):
    """One of the few awards that represent the discounts of a purchase, however large it is."""

    __tablename__ = "discount_samples"
    __table_args__ = (
        Index("ix_discount_samples_newest", "known_on"),
        Index("ix_discount_samples_buyer", "buyer_key", "is_service", "known_on"),
        Index("ix_discount_samples_state", "uf", "modality_code", "is_service", "known_on"),
        Index("ix_discount_samples_modality", "modality_code", "is_service", "known_on"),
    )

    purchase_id: Mapped[str] = mapped_column(NOTICE_ID_TYPE, primary_key=True)
    # The remainder of the item's number. The first award with each remainder is kept.
    slot: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    award_id: Mapped[AwardKey] = mapped_column(index=True)
    known_on: Mapped[date]
    buyer_key: Mapped[int | None]
    uf: Mapped[str | None] = mapped_column(CHAR(2))
    modality_code: Mapped[int | None]
    is_service: Mapped[bool]
    # The price divided by the estimate.
    price_ratio: Mapped[float]
    total_estimate: Mapped[float]


class PriceTerm(Base):
    """A word that awards use, for completing and correcting a search."""

    __tablename__ = "price_terms"

    # Byte order lets the index find the terms that start with a prefix.
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # A weight, not an exact count: an award counts again each time that it is indexed.
    award_count: Mapped[int] = mapped_column(BigInteger)


class PriceHistory(Base):
    """The only row: the size of the history, and what the worker derives from all of it."""

    __tablename__ = "price_history"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # How many times an award was indexed.
    revision: Mapped[int] = mapped_column(BigInteger)
    # A Calibration and a PriceCoverage. These four are null until the worker measures them.
    calibration: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    coverage: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    measured_revision: Mapped[int | None] = mapped_column(BigInteger)
    measured_at: Mapped[datetime | None]


class StoredPrediction(Base):
    """The price of an item for an organization that excluded none of its comparables."""

    __tablename__ = "stored_predictions"

    notice_id: Mapped[NoticeKey] = mapped_column(primary_key=True)
    item_number: Mapped[int] = mapped_column(primary_key=True)
    # A hash of the item's fields, which the agency can change.
    item_hash: Mapped[int]
    # An ItemPrice.
    price: Mapped[dict[str, Any]] = mapped_column(JSONB)
    history_revision: Mapped[int] = mapped_column(BigInteger)
    computed_at: Mapped[datetime] = mapped_column(index=True)


class ExcludedComparable(Base):
    """An organization decided that an award is not the product that an item asks for."""

    __tablename__ = "excluded_comparables"

    org_id: Mapped[OrganizationKey] = mapped_column(primary_key=True)
    # It applies to every notice of this one's tender.
    notice_id: Mapped[NoticeKey] = mapped_column(primary_key=True, index=True)
    item_number: Mapped[int] = mapped_column(primary_key=True)
    award_id: Mapped[AwardKey] = mapped_column(primary_key=True, index=True)
