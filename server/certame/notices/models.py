from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import (
    CHAR,
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Sequence,
    false,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, Relationship, mapped_column, relationship

from certame.core.database import NOTICE_ID_TYPE, Base, NoticeKey, TenderKey, UuidKey
from certame.notices.search_facets import SEARCH_FACETS_SQL


class NoticeStatus(StrEnum):
    OPEN = "open"
    SUSPENDED = "suspended"
    CHALLENGED = "challenged"
    CLOSED = "closed"
    AWARDED = "awarded"
    REVOKED = "revoked"


OPEN_STATUSES = (NoticeStatus.OPEN, NoticeStatus.CHALLENGED)
# A suspended notice can resume, so its tender is not over.
LIVE_STATUSES = (*OPEN_STATUSES, NoticeStatus.SUSPENDED)


class SourceStatus(StrEnum):
    """The status as a portal states it. NoticeStatus is derived from it."""

    PUBLISHED = "published"
    SUSPENDED = "suspended"
    CLOSED = "closed"
    REVOKED = "revoked"
    ANNULLED = "annulled"
    WITHDRAWN = "withdrawn"


class ChallengeSource(StrEnum):
    """Where Notice.challenge_deadline comes from, in order of precedence."""

    PORTAL = "portal"
    DOCUMENT = "document"
    ESTIMATE = "estimate"


class NoticeEventType(StrEnum):
    PUBLISHED = "published"
    DEADLINE_CHANGED = "deadline_changed"
    CHALLENGE = "challenge"
    STATUS_CHANGED = "status_changed"
    FILE_ADDED = "file_added"
    FILE_REPLACED = "file_replaced"


FILE_EVENT_TYPES = (NoticeEventType.FILE_ADDED, NoticeEventType.FILE_REPLACED)


class SmallBusinessBenefit(StrEnum):
    """How much of a notice or an item is reserved for ME/EPP bidders."""

    EXCLUSIVE = "exclusive"
    PARTIAL = "partial"


# The organization that typed a manual card. Null for what a portal published.
PrivateOrganizationKey = Annotated[
    UUID | None, mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
]


class ItemOutcome(StrEnum):
    """How the dispute for an item ended."""

    AWARDED = "awarded"
    # Nobody bid.
    DESERTED = "deserted"
    # No bid was accepted.
    FAILED = "failed"


# Orders batches and rescores, which run on hosts whose clocks can differ.
MATCH_SEQUENCE = Sequence("match_sequence", metadata=Base.metadata)


class Tender(Base):
    """One purchase, which one or more notices publish. An organization's data refers to it."""

    __tablename__ = "tenders"
    __table_args__ = (
        Index("ix_tenders_org_id", "org_id", postgresql_where=text("org_id IS NOT NULL")),
    )

    # Opaque, and unchanged when another notice becomes the listed one.
    id: Mapped[str] = mapped_column(NOTICE_ID_TYPE, primary_key=True)
    # The listed notice. It references this row too, so the constraint is checked at the commit.
    notice_id: Mapped[str] = mapped_column(
        NOTICE_ID_TYPE,
        ForeignKey("notices.id", deferrable=True, initially="DEFERRED", use_alter=True),
        index=True,
    )
    org_id: Mapped[PrivateOrganizationKey]


class Notice(Base):
    """One portal's record of a tender, or the private record of a manual card."""

    __tablename__ = "notices"
    __table_args__ = (
        # The included column lets a search skip the days that its deadline range rules out.
        Index("ix_notices_newest", "published_at", "id", postgresql_include=["proposal_deadline"]),
        Index("ix_notices_deadline", "proposal_deadline", "id"),
        Index("ix_notices_challenge_deadline", "challenge_deadline"),
        Index("ix_notices_estimated_value", "estimated_value"),
        Index(
            "ix_notices_published_late",
            "proposal_deadline",
            # The planner expects a third of the rows, and would prefer any index that has the id.
            postgresql_include=["id"],
            postgresql_where=text("published_at > proposal_deadline"),
        ),
        Index(
            "ix_notices_search",
            # GIN tests its columns in order, and the facets rule out most rows.
            "search_facets",
            "search_vector",
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 1024},
        ),
        Index("ix_notices_municipality_number", "municipality_code", "number"),
        Index(
            "ix_notices_item_keys",
            "item_keys",
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 1024},
            postgresql_where=text("item_keys IS NOT NULL"),
        ),
        Index(
            "ix_notices_cnae_codes",
            "cnae_codes",
            "secondary_cnae_codes",
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 256},
        ),
        Index("ix_notices_agency_cnpj", "agency_cnpj"),
        Index(
            "ix_notices_reindex_pending",
            "published_at",
            postgresql_where=text("is_reindex_pending"),
        ),
        Index("ix_notices_match_pending", "id", postgresql_where=text("is_match_pending")),
        Index("ix_notices_pcp_id", "pcp_id", postgresql_where=text("pcp_id IS NOT NULL")),
        Index(
            "ix_notices_live",
            "proposal_deadline",
            postgresql_where=text("status IN ('open', 'challenged', 'suspended')"),
        ),
        Index("ix_notices_org_id", "org_id", postgresql_where=text("org_id IS NOT NULL")),
        # Search and matching read listed notices only, and reindexing shares a notice's words.
        CheckConstraint(
            "org_id IS NULL OR NOT (is_listed OR is_reindex_pending)", name="private_is_unlisted"
        ),
    )

    id: Mapped[str] = mapped_column(NOTICE_ID_TYPE, primary_key=True)
    portal: Mapped[str]
    # The agency's own number, such as 10/2027.
    number: Mapped[str | None]
    title: Mapped[str]
    object: Mapped[str]
    agency: Mapped[str]
    agency_cnpj: Mapped[str | None]
    # The buying unit. Null when its name says no more than the agency's.
    unit_name: Mapped[str | None]
    # The unit's code within its agency. For a federal one it is the UASG.
    unit_code: Mapped[str | None]
    process_number: Mapped[str | None]
    uf: Mapped[str | None] = mapped_column(CHAR(2))
    municipality: Mapped[str | None]
    # The 7-digit IBGE code.
    municipality_code: Mapped[str | None]
    modality: Mapped[str]
    # PNCP's code, whichever portal sent the notice.
    modality_code: Mapped[int | None]
    estimated_value: Mapped[Decimal | None]
    is_price_registration: Mapped[bool] = mapped_column(default=False)
    small_business_benefit: Mapped[SmallBusinessBenefit | None]
    status: Mapped[NoticeStatus]
    published_at: Mapped[datetime]
    proposal_start: Mapped[datetime | None]
    proposal_deadline: Mapped[datetime | None]
    challenge_deadline: Mapped[datetime | None]
    # Whether the deadline is counted from a term, and so has no time and depends on holidays.
    is_challenge_deadline_estimated: Mapped[bool] = mapped_column(default=True)
    challenge_deadline_source: Mapped[ChallengeSource] = mapped_column(
        default=ChallengeSource.ESTIMATE, server_default="estimate"
    )
    # What the tender's documents state, as their summary read it.
    document_challenge_deadline: Mapped[datetime | None]
    document_challenge_day_count: Mapped[int | None]
    is_document_challenge_in_business_days: Mapped[bool] = mapped_column(
        default=False, server_default=false()
    )
    source_url: Mapped[str | None]
    # The page of the tender on the portal that takes the proposals.
    origin_url: Mapped[str | None]
    attachments: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list, deferred=True)
    are_files_read: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Null until the items are fetched.
    item_count: Mapped[int | None]
    fetched_at: Mapped[datetime]

    # The connector that supplied the stored version, and the time of that version.
    source: Mapped[str] = mapped_column(default="pncp")
    source_updated_at: Mapped[datetime | None]
    source_status: Mapped[SourceStatus] = mapped_column(default=SourceStatus.PUBLISHED)
    has_result: Mapped[bool] = mapped_column(default=False)
    # The agency chose its supplier without taking proposals.
    is_direct_award: Mapped[bool] = mapped_column(default=False)
    # Lei 13.303 applies, instead of Lei 14.133.
    is_state_company: Mapped[bool] = mapped_column(default=False)
    challenge_count: Mapped[int] = mapped_column(default=0)

    # Records that share one of these two can be the same tender.
    duplicate_key: Mapped[int | None] = mapped_column(BigInteger, index=True)
    pcp_id: Mapped[int | None]
    tender_id: Mapped[TenderKey] = mapped_column(index=True)
    # Whether the notice is public and is Tender.notice_id. The copy saves every list a join.
    is_listed: Mapped[bool] = mapped_column(default=True)
    org_id: Mapped[PrivateOrganizationKey]

    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    # Null unless the items overflow search_vector. Then each item is in one of these documents.
    search_parts: Mapped[list[str] | None] = mapped_column(ARRAY(TSVECTOR), deferred=True)
    # Set by a migration that follows a change to the lexemes, or to what a notice derives.
    is_reindex_pending: Mapped[bool] = mapped_column(default=False)
    search_facets: Mapped[list[str]] = mapped_column(
        Computed(SEARCH_FACETS_SQL, persisted=True), deferred=True
    )

    sectors: Mapped[list[str]] = mapped_column(default=list)
    cnae_codes: Mapped[list[str]] = mapped_column(default=list)
    secondary_cnae_codes: Mapped[list[str]] = mapped_column(default=list)
    # What a catalog is compared with, as JSON. Null for a notice that arrived already ended.
    product_index: Mapped[str | None] = mapped_column(deferred=True)
    # What rules look up in the items: see classification/item_index.py. Null with no items.
    item_index: Mapped[str | None] = mapped_column(deferred=True)
    item_keys: Mapped[list[str] | None] = mapped_column(deferred=True)
    # Null while the notice awaits classification.
    classification_version: Mapped[str | None] = mapped_column(index=True)
    is_match_pending: Mapped[bool] = mapped_column(default=True)
    # The value of MATCH_SEQUENCE when a batch last matched the notice.
    match_sequence: Mapped[int | None] = mapped_column(BigInteger)

    @property
    def is_manual(self) -> bool:
        return self.org_id is not None


# The one notice that represents a card's tender: the listed one, or a manual card's.
IS_CURRENT_NOTICE = Notice.is_listed | Notice.org_id.is_not(None)


def build_listed_notice_relationship(model_name: str) -> Relationship[Notice]:
    """Return the read-only relationship from the `tender_id` of a model to the current notice."""
    return relationship(
        Notice,
        primaryjoin=f"and_(foreign({model_name}.tender_id) == Notice.tender_id, "
        "or_(Notice.is_listed, Notice.org_id.is_not(None)))",
        uselist=False,
        viewonly=True,
        lazy="raise",
    )


class NoticeItem(Base):
    __tablename__ = "notice_items"

    notice_id: Mapped[NoticeKey] = mapped_column(primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    description: Mapped[str]
    quantity: Mapped[Decimal | None]
    unit: Mapped[str | None]
    unit_value: Mapped[Decimal | None]
    total_value: Mapped[Decimal | None]
    small_business_benefit: Mapped[SmallBusinessBenefit | None]
    # A cancelled item is still shown, but counts in no total, search or match.
    is_cancelled: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The federal CATMAT or CATSER code. The two catalogs share numbers.
    catalog_code: Mapped[str | None]
    is_service: Mapped[bool | None]
    # Bids are a discount on a price table, and the highest one wins.
    is_highest_discount: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The lot that the item is disputed in. PNCP does not state it.
    lot_number: Mapped[int | None]
    # Null while the item is undecided. Its awards can be stored later than AWARDED is.
    outcome: Mapped[ItemOutcome | None]


class DetailRequest(Base):
    """A user opened the notice before its items and files were read, so they are read first."""

    __tablename__ = "detail_requests"

    notice_id: Mapped[NoticeKey] = mapped_column(primary_key=True)


class NoticeEvent(Base):
    __tablename__ = "notice_events"
    __table_args__ = (
        Index("ix_notice_events_pending", "at", postgresql_where=text("NOT is_processed")),
    )

    id: Mapped[UuidKey]
    notice_id: Mapped[NoticeKey] = mapped_column(index=True)
    type: Mapped[NoticeEventType]
    detail: Mapped[str] = mapped_column(default="")
    # The file of this notice that the event is about.
    attachment_id: Mapped[str | None]
    previous_status: Mapped[NoticeStatus | None]
    new_status: Mapped[NoticeStatus | None]
    previous_deadline: Mapped[datetime | None]
    new_deadline: Mapped[datetime | None]
    at: Mapped[datetime]
    # Whether its alerts were raised and its cards updated.
    is_processed: Mapped[bool] = mapped_column(default=False)
