"""Creates, changes and deletes monitoring rules. Each change updates the Feed before it returns."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from certame.billing.gates import FREE_RULE_LIMIT, require_premium
from certame.core.errors import ConflictError, NotFoundError
from certame.core.formatting import shorten_text
from certame.core.ports.ai import AiService
from certame.matching.keywords import list_alternatives
from certame.matching.locks import lock_organization_matches
from certame.matching.models import Match, MatchState, MonitoringRule
from certame.matching.schemas import RuleRequest, RuleResponse
from certame.matching.service import build_running_condition, rescore_organization
from certame.reference.cnae import get_cnae_name
from certame.reference.municipalities import get_municipality

MAX_RULE_COUNT = 50
MAX_DERIVED_NAME_LENGTH = 80


def list_rules(session: Session, org_id: UUID) -> list[RuleResponse]:
    rows = session.execute(
        select(MonitoringRule, build_running_condition())
        .where(MonitoringRule.org_id == org_id)
        .order_by(MonitoringRule.created_at, MonitoringRule.id)
    )
    return [_build_response(rule, is_running) for rule, is_running in rows]


def create_rule(
    session: Session, ai: AiService, org_id: UUID, request: RuleRequest
) -> RuleResponse:
    lock_organization_matches(session, org_id)
    rule_count = session.scalars(select(func.count()).where(MonitoringRule.org_id == org_id)).one()
    if rule_count >= FREE_RULE_LIMIT:
        require_premium(session, org_id, "rule_limit_reached")
    if rule_count >= MAX_RULE_COUNT:
        raise ConflictError(
            "too_many_rules", f"An organization has at most {MAX_RULE_COUNT} rules."
        )
    rule = MonitoringRule(org_id=org_id, **_build_values(request))
    session.add(rule)
    return _apply_rule(session, ai, rule)


def update_rule(
    session: Session, ai: AiService, org_id: UUID, rule_id: UUID, request: RuleRequest
) -> RuleResponse:
    rule = _lock_rule(session, org_id, rule_id)
    for field, value in _build_values(request).items():
        setattr(rule, field, value)
    return _apply_rule(session, ai, rule)


def delete_rule(session: Session, ai: AiService, org_id: UUID, rule_id: UUID) -> None:
    rule = _lock_rule(session, org_id, rule_id)
    # The other rules first take over the matches that they also make.
    rule.active = False
    _apply_rule(session, ai, rule)
    session.execute(delete(Match).where(Match.rule_id == rule_id, Match.state == MatchState.NEW))
    session.delete(rule)


def _lock_rule(session: Session, org_id: UUID, rule_id: UUID) -> MonitoringRule:
    lock_organization_matches(session, org_id)
    rule = session.scalar(
        select(MonitoringRule).where(MonitoringRule.id == rule_id, MonitoringRule.org_id == org_id)
    )
    if rule is None:
        raise NotFoundError("rule", rule_id)
    return rule


def _apply_rule(session: Session, ai: AiService, rule: MonitoringRule) -> RuleResponse:
    session.flush()
    rescore_organization(session, ai, rule.org_id, changed_rule=rule)
    is_running = session.scalars(
        select(build_running_condition()).where(MonitoringRule.id == rule.id)
    ).one()
    return _build_response(rule, is_running)


def _build_response(rule: MonitoringRule, is_running: bool) -> RuleResponse:
    response = RuleResponse.model_validate(rule)
    response.is_paused = rule.active and not is_running
    return response


def _build_values(request: RuleRequest) -> dict[str, Any]:
    return request.model_dump() | {"name": request.name or _derive_name(request)}


def _derive_name(request: RuleRequest) -> str:
    labels = [
        *(list_alternatives(keyword)[0].text.strip('"“”') for keyword in request.keywords),
        *(get_cnae_name(code) for code in request.cnae_codes),
        ", ".join(request.ufs + [get_municipality(code).name for code in request.municipalities]),
    ]
    name = next(filter(None, labels), "Brasil")
    return shorten_text(name[0].upper() + name[1:], MAX_DERIVED_NAME_LENGTH)
