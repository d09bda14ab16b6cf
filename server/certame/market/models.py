"""Tables derived from the public awards and contracts. The worker can rebuild each of them."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import CHAR, BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from certame.board.models import HAS_OPEN_STATUS
from certame.core.database import NOTICE_ID_TYPE, Base
from certame.notices.models import Notice

KEY_TYPE = Text(collation="C")


class PendingWin(Base):
    """An award was inserted, corrected or deleted. Triggers on `awards` insert these rows."""

    __tablename__ = "pending_wins"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    award_id: Mapped[int] = mapped_column(BigInteger)


class Win(Base):
    """An award reduced to who won which product from whom."""

    __tablename__ = "wins"
    __table_args__ = (
        Index("ix_wins_supplier", "supplier_key", "result_date", "award_id"),
        Index("ix_wins_buyer", "buyer_key", "result_date", "award_id"),
        Index("ix_wins_product", "product_key", "result_date", "award_id"),
        Index("ix_wins_product_state", "product_key", "uf", "result_date", "award_id"),
        Index("ix_wins_product_buyer", "product_key", "buyer_key", "result_date", "award_id"),
    )

    # No foreign key: the row outlives a deleted award until its parties are marked.
    award_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    # Null for a natural person.
    supplier_key: Mapped[str | None] = mapped_column(KEY_TYPE)
    buyer_key: Mapped[str | None] = mapped_column(KEY_TYPE)
    purchase_key: Mapped[str] = mapped_column(KEY_TYPE)
    product_key: Mapped[str | None] = mapped_column(KEY_TYPE)
    product_name: Mapped[str | None] = mapped_column(KEY_TYPE)
    sector_id: Mapped[str | None] = mapped_column(KEY_TYPE)
    uf: Mapped[str | None] = mapped_column(CHAR(2))
    result_date: Mapped[date]
    # 0 for an implausible price.
    value: Mapped[Decimal]
    discount_rate: Mapped[float | None]


class PartyKind(StrEnum):
    SUPPLIER = "supplier"
    BUYER = "buyer"


class Party(Base):
    """A supplier or a buyer, with the summary that its page shows."""

    __tablename__ = "parties"
    __table_args__ = (
        Index("ix_parties_activity", "kind", "purchase_count", "key"),
        Index(
            "ix_parties_search",
            "search_vector",
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 256},
        ),
    )

    kind: Mapped[PartyKind] = mapped_column(primary_key=True)
    # See keys.py.
    key: Mapped[str] = mapped_column(KEY_TYPE, primary_key=True)
    cnpj: Mapped[str | None]
    name: Mapped[str | None]
    uf: Mapped[str | None] = mapped_column(CHAR(2))
    municipality: Mapped[str | None]
    sector_id: Mapped[str | None]
    award_count: Mapped[int]
    purchase_count: Mapped[int]
    total_value: Mapped[Decimal]
    # A serialized Summary.
    summary: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    summarized_at: Mapped[datetime]


class PendingParty(Base):
    """The wins of a party changed since its summary."""

    __tablename__ = "pending_parties"

    kind: Mapped[PartyKind] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(KEY_TYPE, primary_key=True)


class ContractLead(Base):
    """A contract or a price register in force that a new tender may follow, classified."""

    __tablename__ = "contract_leads"
    __table_args__ = (
        Index("ix_contract_leads_end", "end_date", "contract_id"),
        Index(
            "ix_contract_leads_terms",
            "cnae_codes",
            "sectors",
            "search_vector",
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 256},
        ),
    )

    contract_id: Mapped[str] = mapped_column(
        NOTICE_ID_TYPE, ForeignKey("contracts.id", ondelete="CASCADE"), primary_key=True
    )
    # The contract's own, or else its purchase's.
    object: Mapped[str]
    end_date: Mapped[date]
    uf: Mapped[str | None] = mapped_column(CHAR(2))
    municipality_code: Mapped[str | None]
    sectors: Mapped[list[str]]
    cnae_codes: Mapped[list[str]]
    secondary_cnae_codes: Mapped[list[str]]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)


class MarketVersion(Base):
    """The one row has the taxonomy version with which wins and leads were classified."""

    __tablename__ = "market_versions"

    classification_version: Mapped[str] = mapped_column(primary_key=True)


Index(
    "ix_notices_agency_open",
    Notice.agency_cnpj,
    Notice.proposal_deadline,
    postgresql_where=Notice.is_listed & HAS_OPEN_STATUS,
)
