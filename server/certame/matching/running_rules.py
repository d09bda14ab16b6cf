"""The rules that are matched now."""

from collections.abc import Sequence
from dataclasses import fields
from sys import intern
from typing import Any

from sqlalchemy import ColumnElement, Select, exists, select, tuple_
from sqlalchemy.orm import Session, aliased

from certame.billing.gates import select_premium_org_ids
from certame.billing.models import Entitlement
from certame.matching.models import MonitoringRule, RuleSnapshot
from certame.organizations.models import Organization

FETCH_ROW_COUNT = 500


def load_running_rules(
    session: Session, *conditions: ColumnElement[bool]
) -> Sequence[MonitoringRule]:
    return session.scalars(_select_running_rules(*conditions)).all()


def load_rule_snapshots(session: Session, *conditions: ColumnElement[bool]) -> list[RuleSnapshot]:
    """Return the running rules in the form for a batch, which holds those of every organization."""
    columns = (getattr(MonitoringRule, field.name) for field in fields(RuleSnapshot))
    rows = session.execute(_select_running_rules(*conditions).with_only_columns(*columns))
    return [RuleSnapshot(*map(_compact_value, row)) for row in rows.yield_per(FETCH_ROW_COUNT)]


def build_running_condition() -> ColumnElement[bool]:
    """Return the SQL condition for the active rules, of which the free tier runs the oldest."""
    other_rule = aliased(MonitoringRule)
    has_older_rule = exists().where(
        other_rule.org_id == MonitoringRule.org_id,
        other_rule.active,
        tuple_(other_rule.created_at, other_rule.id)
        < tuple_(MonitoringRule.created_at, MonitoringRule.id),
    )
    is_premium = (
        select_premium_org_ids().where(Entitlement.org_id == MonitoringRule.org_id).exists()
    )
    is_suspended = exists().where(
        Organization.id == MonitoringRule.org_id, Organization.is_suspended
    )
    return MonitoringRule.active & ~is_suspended & (is_premium | ~has_older_rule)


def _select_running_rules(*conditions: ColumnElement[bool]) -> Select[MonitoringRule]:
    return (
        select(MonitoringRule)
        .where(build_running_condition(), *conditions)
        .order_by(MonitoringRule.created_at, MonitoringRule.id)
    )


def _compact_value(value: Any) -> Any:
    """Return an array as a tuple of interned strings, since many rules have the same keywords."""
    if not isinstance(value, list):
        return value
    return tuple([intern(entry) if isinstance(entry, str) else entry for entry in value])
