"""The rules that are matched now."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, exists, select, tuple_
from sqlalchemy.orm import Session, aliased

from certame.billing.gates import select_premium_org_ids
from certame.billing.models import Entitlement
from certame.matching.models import MonitoringRule
from certame.organizations.models import Organization


def load_running_rules(
    session: Session, *conditions: ColumnElement[bool]
) -> Sequence[MonitoringRule]:
    return session.scalars(
        select(MonitoringRule)
        .where(build_running_condition(), *conditions)
        .order_by(MonitoringRule.created_at, MonitoringRule.id)
    ).all()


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
