from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import CHAR, ForeignKey, Index, Integer, UniqueConstraint, exists
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from certame.board.models import Opportunity
from certame.core.clock import get_now
from certame.core.database import (
    NOTICE_ID_TYPE,
    Base,
    CreatedAt,
    DerivedTenderKey,
    OrganizationKey,
    TenderKey,
    UserKey,
    UuidKey,
)
from certame.matching.score import Evidence
from certame.notices.models import Notice, build_listed_notice_relationship
from certame.reference.distances import find_codes_within

NO_DEADLINE = datetime(9999, 1, 1, tzinfo=UTC)
EVIDENCE_ADAPTER = TypeAdapter(Evidence)


class MatchState(StrEnum):
    NEW = "new"
    # Never stored: a match is pursued while its organization has a card. See IS_PURSUED.
    PURSUED = "pursued"
    DISMISSED = "dismissed"


class MonitoringRule(Base):
    __tablename__ = "monitoring_rules"

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey] = mapped_column(index=True)
    name: Mapped[str]
    cnae_codes: Mapped[list[str]] = mapped_column(default=list)
    keywords: Mapped[list[str]] = mapped_column(default=list)
    excluded_keywords: Mapped[list[str]] = mapped_column(default=list)
    ufs: Mapped[list[str]] = mapped_column(ARRAY(CHAR(2)), default=list)
    # IBGE codes.
    municipalities: Mapped[list[str]] = mapped_column(default=list)
    origin_municipality: Mapped[str | None]
    radius_km: Mapped[int | None]
    is_region_required: Mapped[bool] = mapped_column(default=False)
    min_value: Mapped[Decimal | None]
    max_value: Mapped[Decimal | None]
    modality_codes: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    portals: Mapped[list[str]] = mapped_column(default=list)
    is_small_business_only: Mapped[bool] = mapped_column(default=False)
    is_price_registration_only: Mapped[bool] = mapped_column(default=False)
    # A SavedSearch, which alone decides what the rule matches. The fields above then describe it.
    search: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    active: Mapped[bool] = mapped_column(default=True)
    # The classification version of its RuleKey rows.
    key_version: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    def list_regions(self) -> list[str]:
        return _list_regions(self)


@dataclass(eq=False, slots=True)
class RuleSnapshot:
    """The columns of a rule that scoring reads, in a tenth of the memory of a MonitoringRule."""

    id: UUID
    org_id: UUID
    cnae_codes: tuple[str, ...]
    keywords: tuple[str, ...]
    excluded_keywords: tuple[str, ...]
    ufs: tuple[str, ...]
    municipalities: tuple[str, ...]
    origin_municipality: str | None
    radius_km: int | None
    is_region_required: bool
    min_value: Decimal | None
    max_value: Decimal | None
    modality_codes: tuple[int, ...]
    portals: tuple[str, ...]
    is_small_business_only: bool
    is_price_registration_only: bool
    search: dict[str, Any] | None

    def list_regions(self) -> list[str]:
        return _list_regions(self)


Rule = MonitoringRule | RuleSnapshot


def _list_regions(rule: Rule) -> list[str]:
    """Return the states and the municipality codes whose union is the rule's region."""
    regions = [*rule.ufs, *rule.municipalities]
    if rule.origin_municipality and rule.radius_km:
        regions += find_codes_within(rule.origin_municipality, rule.radius_km)
    return regions


class RuleKey(Base):
    """Something of a notice that can make it match the rule. See rule_keys.py."""

    __tablename__ = "rule_keys"

    key: Mapped[str] = mapped_column(primary_key=True)
    rule_id: Mapped[UUID] = mapped_column(
        ForeignKey("monitoring_rules.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (
        UniqueConstraint("tender_id", "org_id"),
        # The last three columns let the Feed filter and count within the index.
        Index(
            "ix_matches_feed",
            "org_id",
            "is_open",
            "state",
            "score",
            "published_at",
            "id",
            "closes_at",
            "has_small_business_benefit",
            "tender_id",
        ),
    )

    id: Mapped[UuidKey]
    org_id: Mapped[OrganizationKey]
    tender_id: Mapped[TenderKey]
    rule_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("monitoring_rules.id", ondelete="SET NULL"), index=True
    )
    score: Mapped[int]
    evidence: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    state: Mapped[MatchState] = mapped_column(default=MatchState.NEW)
    # Whether the score has ever reached the alert threshold, with an alert or in a rescore.
    has_reached_alert_threshold: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    # Copies of the notice's data, refreshed whenever the notice is matched again.
    is_open: Mapped[bool] = mapped_column(default=True)
    published_at: Mapped[datetime] = mapped_column(default=get_now)
    closes_at: Mapped[datetime] = mapped_column(default=NO_DEADLINE)
    has_small_business_benefit: Mapped[bool] = mapped_column(default=False)

    notice: Mapped[Notice] = build_listed_notice_relationship("Match")

    def get_evidence(self) -> Evidence:
        return EVIDENCE_ADAPTER.validate_python(self.evidence)


class DeletedMatch(Base):
    """When a tender first matched, kept for the funnel after its match is deleted or merged."""

    __tablename__ = "deleted_matches"
    __table_args__ = (Index("ix_deleted_matches_period", "org_id", "created_at"),)

    org_id: Mapped[OrganizationKey] = mapped_column(primary_key=True)
    # It has no foreign key, since a merge of tenders must not change a past count.
    tender_id: Mapped[str] = mapped_column(NOTICE_ID_TYPE, primary_key=True, index=True)
    created_at: Mapped[datetime]


class MatchView(Base):
    """A user has seen the tender. It outlives the match, which a change of rule can recreate."""

    __tablename__ = "match_views"

    org_id: Mapped[OrganizationKey] = mapped_column(primary_key=True)
    user_id: Mapped[UserKey] = mapped_column(primary_key=True, index=True)
    tender_id: Mapped[DerivedTenderKey] = mapped_column(primary_key=True, index=True)
    # The app's id for the visit to the Feed that showed the tender. Null once it was opened.
    visit_id: Mapped[UUID | None]
    seen_at: Mapped[CreatedAt]


IS_PURSUED = (
    exists()
    .where(Opportunity.org_id == Match.org_id, Opportunity.tender_id == Match.tender_id)
    .correlate_except(Opportunity)
)
# Nobody has dismissed or boarded the tender.
IS_UNTRIAGED = (Match.state == MatchState.NEW) & ~IS_PURSUED
