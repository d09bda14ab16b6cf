from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from certame.core.clock import get_now
from certame.core.database import (
    Base,
    CreatedAt,
    NoticeKey,
    OptionalUserKey,
    OrganizationKey,
    UuidKey,
)
from certame.notices.models import Notice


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


class Opportunity(Base):
    __tablename__ = "opportunities"
    __table_args__ = (UniqueConstraint("org_id", "notice_id"),)

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey]
    notice_id: Mapped[NoticeKey] = mapped_column(index=True)
    stage: Mapped[Stage] = mapped_column(default=Stage.MONITORING)
    assignee_id: Mapped[OptionalUserKey]
    bid_value: Mapped[Decimal | None]
    awarded_value: Mapped[Decimal | None]
    # Each entry is a DocumentType or a DocumentSubtype value.
    required_doc_types: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(default=get_now)

    notice: Mapped[Notice] = relationship(lazy="raise")


class StageLog(Base):
    __tablename__ = "stage_logs"

    id: Mapped[UuidKey]
    opportunity_id: Mapped[UUID] = mapped_column(
        ForeignKey("opportunities.id", ondelete="CASCADE"), index=True
    )
    from_stage: Mapped[Stage | None]
    to_stage: Mapped[Stage]
    by_user: Mapped[OptionalUserKey]
    at: Mapped[datetime]
