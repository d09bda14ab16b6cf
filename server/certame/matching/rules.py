"""Creates, changes and deletes monitoring rules. Each change updates the Feed before it returns."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.billing.gates import FREE_RULE_LIMIT, require_premium
from certame.core.edits import merge_edit
from certame.core.errors import ConflictError, NotFoundError
from certame.core.ports.ai import AiService
from certame.matching.drafts import is_incomplete, list_rule_trades
from certame.matching.history import delete_matches
from certame.matching.locks import lock_organization_matches
from certame.matching.models import IS_UNTRIAGED, Match, MonitoringRule
from certame.matching.rescore import rescore_changed_rule
from certame.matching.rule_keys import store_rule_keys
from certame.matching.rule_names import derive_name, has_automatic_name
from certame.matching.rule_terms import get_rule_terms
from certame.matching.running_rules import build_running_condition
from certame.matching.saved_searches import build_rule_values, get_saved_search, has_own_terms
from certame.matching.schemas import RuleEdit, RuleRequest, RuleResponse

MAX_RULE_COUNT = 50
# A replacement that omits both of these keeps their values.
DISTANCE_FIELDS = {"origin_municipality", "radius_km"}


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
    rule = MonitoringRule(org_id=org_id, **build_rule_values(session, request))
    rule.name = request.name or derive_name(rule)
    session.add(rule)
    return _apply_rule(session, ai, rule)


def update_rule(
    session: Session, ai: AiService, org_id: UUID, rule_id: UUID, request: RuleRequest
) -> RuleResponse:
    rule = _lock_rule(session, org_id, rule_id)
    keeps_automatic_name = request.name == rule.name and has_automatic_name(rule)
    omitted_fields = DISTANCE_FIELDS if DISTANCE_FIELDS.isdisjoint(request.model_fields_set) else ()
    for field, value in build_rule_values(session, request, omitted_fields).items():
        setattr(rule, field, value)
    if rule.search and has_own_terms(rule):
        rule.search = None
    if keeps_automatic_name or not request.name:
        rule.name = derive_name(rule)
    return _apply_rule(session, ai, rule)


def edit_rule(
    session: Session, ai: AiService, org_id: UUID, rule_id: UUID, edit: RuleEdit
) -> RuleResponse:
    current = _describe_rule(session, _lock_rule(session, org_id, rule_id))
    request = merge_edit(edit, current, RuleRequest)
    if "search" not in edit.model_fields_set:
        # Saving the search again would override the edit, and read its spelling anew.
        request.search = None
    return update_rule(session, ai, org_id, rule_id, request)


def delete_rule(session: Session, ai: AiService, org_id: UUID, rule_id: UUID) -> None:
    rule = _lock_rule(session, org_id, rule_id)
    # The other rules first take over the matches that they also make.
    rule.active = False
    _apply_rule(session, ai, rule)
    # Waits for a batch that is storing matches of the rule.
    session.refresh(rule, with_for_update=True)
    delete_matches(session, Match.rule_id == rule_id, IS_UNTRIAGED)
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
    store_rule_keys(session, [rule])
    rescore_changed_rule(session, ai, rule)
    return _describe_rule(session, rule)


def _describe_rule(session: Session, rule: MonitoringRule) -> RuleResponse:
    is_running = session.scalars(
        select(build_running_condition()).where(MonitoringRule.id == rule.id)
    ).one()
    return _build_response(rule, is_running)


def _build_response(rule: MonitoringRule, is_running: bool) -> RuleResponse:
    response = RuleResponse.model_validate(rule)
    response.is_paused = rule.active and not is_running
    response.has_automatic_name = has_automatic_name(rule)
    if rule.search:
        response.agency_name = get_saved_search(rule).agency_name
    else:
        terms = get_rule_terms(rule)
        response.trade_ids = [trade.id for trade in list_rule_trades(terms)]
        response.is_incomplete = is_incomplete(terms)
    return response
