from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CHAR, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from certame.core.database import Base, CreatedAt, NoticeKey, OrganizationKey, UuidKey
from certame.notices.models import Notice


class MatchState(StrEnum):
    NEW = "new"
    PURSUED = "pursued"
    DISMISSED = "dismissed"


class MonitoringRule(Base):
    __tablename__ = "monitoring_rules"

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey] = mapped_column(index=True)
    name: Mapped[str]
    cnae_codes: Mapped[list[str]] = mapped_column(default=list)
    keywords: Mapped[list[str]] = mapped_column(default=list)
    ufs: Mapped[list[str]] = mapped_column(ARRAY(CHAR(2)), default=list)
    municipalities: Mapped[list[str]] = mapped_column(default=list)
    min_value: Mapped[Decimal | None]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (UniqueConstraint("org_id", "notice_id"),)

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey]
    notice_id: Mapped[NoticeKey] = mapped_column(index=True)
    rule_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("monitoring_rules.id", ondelete="SET NULL"), index=True
    )
    score: Mapped[int]
    reasons: Mapped[list[str]] = mapped_column(default=list)
    state: Mapped[MatchState] = mapped_column(default=MatchState.NEW)
    created_at: Mapped[CreatedAt]

    notice: Mapped[Notice] = relationship(lazy="raise")
