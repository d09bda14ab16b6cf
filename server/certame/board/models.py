from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ForeignKey,
    ForeignKeyConstraint,
    Identity,
    Index,
    UniqueConstraint,
    cast,
    false,
    func,
    literal_column,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from certame.accounts.models import User
from certame.core.clock import get_now
from certame.core.database import (
    Base,
    CreatedAt,
    OptionalUserKey,
    OrganizationKey,
    TenderKey,
    UserKey,
    UuidKey,
)
from certame.core.json_rows import build_json_object
from certame.notices.models import (
    IS_CURRENT_NOTICE,
    OPEN_STATUSES,
    Notice,
    build_listed_notice_relationship,
)
from certame.summaries.models import SummaryStatus, TenderSummary


class Stage(StrEnum):
    MONITORING = "monitoring"
    ANALYSIS = "analysis"
    PREPARING = "preparing"
    SUBMITTED = "submitted"
    AWARDED = "awarded"
    LOST = "lost"
    DROPPED = "dropped"


STAGES_BEFORE_SUBMISSION = (Stage.MONITORING, Stage.ANALYSIS, Stage.PREPARING)
OPEN_STAGES = (*STAGES_BEFORE_SUBMISSION, Stage.SUBMITTED)
FINAL_STAGES = (Stage.AWARDED, Stage.LOST)
STAGES_WITH_REASON = (Stage.LOST, Stage.DROPPED)

OpportunityKey = Annotated[UUID, mapped_column(ForeignKey("opportunities.id", ondelete="CASCADE"))]


class StageLogKind(StrEnum):
    CREATED = "created"
    MOVED = "moved"
    REOPENED = "reopened"
    # The system dropped the card because its notice was revoked.
    SYSTEM = "system"


class CardField(StrEnum):
    """The attributes of Opportunity whose changes are recorded."""

    ASSIGNEE_ID = "assignee_id"
    BID_VALUE = "bid_value"
    AWARDED_VALUE = "awarded_value"
    REASON = "reason"
    CHALLENGE_DEADLINE = "challenge_deadline"
    CONTRACT_END_DATE = "contract_end_date"


TENDER_DEMANDS = build_json_object(
    TenderSummary.age_limits,
    requirements=func.jsonb_path_query_array(
        TenderSummary.required_documents, cast("$[*].requirement", JSONPATH)
    ),
    is_read=(TenderSummary.status == SummaryStatus.READY) & ~TenderSummary.is_partial,
)


class Opportunity(Base):
    __tablename__ = "opportunities"
    __table_args__ = (
        UniqueConstraint("org_id", "tender_id"),
        # Removing a member unassigns that member's cards.
        ForeignKeyConstraint(
            ["assignee_id", "org_id"],
            ["members.user_id", "members.org_id"],
            name="fk_opportunities_member",
            ondelete="SET NULL (assignee_id)",
        ),
        Index(
            "ix_opportunities_column",
            "org_id",
            "stage",
            "stage_changed_at",
            "id",
            postgresql_include=["tender_id", "awarded_value", "challenge_deadline"],
        ),
        Index(
            "ix_opportunities_contract_end",
            "contract_end_date",
            "org_id",
            postgresql_where=text("contract_end_date IS NOT NULL"),
        ),
    )

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey]
    tender_id: Mapped[TenderKey] = mapped_column(index=True)
    stage: Mapped[Stage] = mapped_column(default=Stage.MONITORING)
    assignee_id: Mapped[OptionalUserKey]
    bid_value: Mapped[Decimal | None]
    # Whether bid_value is the total of the card's price sheet, which alone changes it then.
    is_bid_from_sheet: Mapped[bool] = mapped_column(default=False, server_default=false())
    awarded_value: Mapped[Decimal | None]
    # Why the card was lost or dropped.
    reason: Mapped[str | None]
    # Set by a member. It overrides the notice's, for this organization only.
    challenge_deadline: Mapped[datetime | None]
    # The last day of the won contract or price register. It counts only in Stage.AWARDED.
    contract_end_date: Mapped[date | None]
    # Each entry is a DocumentType or a DocumentSubtype value.
    required_doc_types: Mapped[list[str]] = mapped_column(default=list)
    # The checklist also has what the tender demands, except for these, which a user removed.
    dismissed_doc_types: Mapped[list[str]] = mapped_column(default=list, server_default="{}")
    # Both are by checklist line id. A chosen document can have been deleted.
    line_names: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict, server_default="{}")
    chosen_document_ids: Mapped[dict[str, str]] = mapped_column(
        JSONB, default=dict, server_default="{}"
    )
    created_at: Mapped[CreatedAt]
    # Equals `at` of the latest stage log entry.
    stage_changed_at: Mapped[datetime] = mapped_column(default=get_now)
    # The time of the latest move, which decides conflicts. Other edits leave it unchanged.
    updated_at: Mapped[datetime] = mapped_column(default=get_now)

    # What the tender's documents demand. Null while it has no summary.
    tender_demands: Mapped[dict[str, Any] | None] = column_property(
        select(TENDER_DEMANDS)
        .where(TenderSummary.tender_id == tender_id)
        .correlate_except(TenderSummary)
        .scalar_subquery(),
        deferred=True,
    )

    notice: Mapped[Notice] = build_listed_notice_relationship("Opportunity")
    assignee: Mapped[User | None] = relationship(lazy="raise")


class MergedOpportunity(Base):
    """A card as it was when it was merged into another, because their tenders were one."""

    __tablename__ = "merged_opportunities"

    # The id that the card had. Queued moves and open screens can still name it.
    id: Mapped[UuidKey]
    opportunity_id: Mapped[OpportunityKey] = mapped_column(index=True)
    stage: Mapped[Stage]
    assignee_id: Mapped[OptionalUserKey]
    bid_value: Mapped[Decimal | None]
    awarded_value: Mapped[Decimal | None]
    reason: Mapped[str | None]
    merged_at: Mapped[CreatedAt]


class StageLog(Base):
    __tablename__ = "stage_logs"
    __table_args__ = (Index("ix_stage_logs_opportunity", "opportunity_id", "sequence"),)

    # For a user's move this is the id that the app generated, so that a resend is recognized.
    id: Mapped[UuidKey]
    # Orders the entries, because two of them can have the same `at`.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    opportunity_id: Mapped[OpportunityKey]
    # The MergedOpportunity that the row came from. Null for the card's own rows.
    merged_card_id: Mapped[UUID | None]
    kind: Mapped[StageLogKind] = mapped_column(default=StageLogKind.MOVED)
    from_stage: Mapped[Stage | None]
    to_stage: Mapped[Stage]
    by_user: Mapped[OptionalUserKey]
    at: Mapped[datetime]


class FieldChange(Base):
    __tablename__ = "field_changes"
    __table_args__ = (Index("ix_field_changes_opportunity", "opportunity_id", "sequence"),)

    id: Mapped[UuidKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    opportunity_id: Mapped[OpportunityKey]
    # The MergedOpportunity that the row came from. Null for the card's own rows.
    merged_card_id: Mapped[UUID | None]
    # Shared by the changes of one edit or move, and by that move's stage log entry.
    action_id: Mapped[UUID]
    field: Mapped[CardField]
    # An amount, a reason, an instant, a date or a user id, as text.
    old_value: Mapped[str | None]
    new_value: Mapped[str | None]
    by_user: Mapped[OptionalUserKey]
    at: Mapped[datetime]


class MoveConflict(Base):
    """What a move or an edit lost to a later one, made without knowledge of it."""

    __tablename__ = "move_conflicts"
    __table_args__ = (
        Index(
            "ix_move_conflicts_unacknowledged",
            "user_id",
            "id",
            postgresql_where=text("NOT is_acknowledged"),
        ),
    )

    # The id of the losing action.
    id: Mapped[UuidKey]
    opportunity_id: Mapped[OpportunityKey] = mapped_column(index=True)
    user_id: Mapped[UserKey]
    # Null if only values were lost.
    to_stage: Mapped[Stage | None]
    bid_value: Mapped[Decimal | None]
    awarded_value: Mapped[Decimal | None]
    reason: Mapped[str | None]
    winning_stage: Mapped[Stage]
    winning_user_id: Mapped[OptionalUserKey]
    created_at: Mapped[CreatedAt]
    # The app has shown its toast.
    is_read: Mapped[bool] = mapped_column(default=False)
    # Discarded or applied again. The row stays, so that a resend of the move is recognized.
    is_acknowledged: Mapped[bool] = mapped_column(default=False)

    winning_user: Mapped[User | None] = relationship(
        foreign_keys="MoveConflict.winning_user_id", lazy="raise"
    )


# Totals and figures read these columns for every card of a board, from the index alone.
Index(
    "ix_notices_board",
    Notice.tender_id,
    postgresql_include=[
        "status",
        "id",
        "proposal_deadline",
        "challenge_deadline",
        "estimated_value",
        "is_price_registration",
    ],
    postgresql_where=IS_CURRENT_NOTICE,
)
# A prepared statement uses a partial index only if its condition has literals.
HAS_OPEN_STATUS = Notice.status.in_([literal_column(f"'{status}'") for status in OPEN_STATUSES])
Index(
    "ix_notices_board_open",
    Notice.tender_id,
    postgresql_include=["id", "status", "proposal_deadline", "challenge_deadline"],
    postgresql_where=IS_CURRENT_NOTICE & HAS_OPEN_STATUS,
)
