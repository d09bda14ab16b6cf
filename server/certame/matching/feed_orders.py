"""The sort keys of the Feed, and the origins from which its distances are measured."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, case, func, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from certame.core.database import Expression
from certame.matching.feed_schemas import FeedOrder
from certame.matching.models import Match, MonitoringRule
from certame.notices.models import Notice
from certame.reference.distances import get_distances_km

# Sorts after every real distance.
UNKNOWN_DISTANCE_KM = 100_000
SCORE_SORT_COLUMNS = (Match.score, Match.published_at, Match.id)
RULE_ORIGINS: Select[*tuple[Any, ...]] = (
    select(MonitoringRule.org_id, MonitoringRule.id, MonitoringRule.origin_municipality)
    .where(MonitoringRule.active, MonitoringRule.origin_municipality.is_not(None))
    .order_by(MonitoringRule.created_at, MonitoringRule.id)
)


@dataclass(frozen=True)
class Origins:
    """A match is measured from its rule's origin, or else from that of the oldest rule with one."""

    codes_by_rule_id: dict[UUID | None, str]

    def get_code(self, rule_id: UUID | None) -> str | None:
        default_code = next(iter(self.codes_by_rule_id.values()), None)
        return self.codes_by_rule_id.get(rule_id, default_code)


def load_origins(session: Session, org_id: UUID) -> Origins:
    return load_origins_by_org_id(session, [org_id])[org_id]


def load_origins_by_org_id(session: Session, org_ids: Collection[UUID]) -> dict[UUID, Origins]:
    rows = session.execute(RULE_ORIGINS.where(MonitoringRule.org_id.in_(org_ids)))
    origins_by_org_id = {org_id: Origins({}) for org_id in org_ids}
    for org_id, rule_id, code in rows:
        origins_by_org_id[org_id].codes_by_rule_id[rule_id] = code
    return origins_by_org_id


def build_sort_key(order: FeedOrder, origins: Origins) -> tuple[tuple[Expression, ...], bool]:
    """Return the sort columns, and whether they descend. The distance needs a join to Notice."""
    match order:
        case FeedOrder.SCORE:
            return SCORE_SORT_COLUMNS, True
        case FeedOrder.NEWEST:
            return (Match.published_at, Match.id), True
        case FeedOrder.DEADLINE:
            return (Match.closes_at, (-Match.score).label("negated_score"), Match.id), False
        case FeedOrder.DISTANCE:
            return (-_build_distance(origins), *SCORE_SORT_COLUMNS), True


def _build_distance(origins: Origins) -> ColumnElement[int]:
    default_code = origins.get_code(None)
    distance = _look_up_distance(default_code)
    other_origins = [
        (Match.rule_id == rule_id, _look_up_distance(code))
        for rule_id, code in origins.codes_by_rule_id.items()
        if code != default_code
    ]
    if other_origins:
        distance = case(*other_origins, else_=distance)
    return func.coalesce(distance, UNKNOWN_DISTANCE_KM)


def _look_up_distance(origin_code: str | None) -> ColumnElement[int]:
    distances = literal(get_distances_km(origin_code) if origin_code else {}, JSONB)
    return distances.op("->>")(Notice.municipality_code).cast(Integer)
