from uuid import UUID

from fastapi import APIRouter

from certame.accounts.expensive_requests import EXPENSIVE
from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.edits import EDIT_RESPONSES
from certame.core.pagination import Page
from certame.matching import drafts, preview, rules
from certame.matching.schemas import (
    RuleDraft,
    RuleDraftRequest,
    RuleEdit,
    RulePreview,
    RuleRequest,
    RuleResponse,
    RuleSuggestions,
    RuleTermsRequest,
    Trade,
)
from certame.organizations.access import Editor, Reader

router = APIRouter(tags=["matching"])


@router.get("/rules")
def list_rules(membership: Reader, session: DatabaseSession) -> Page[RuleResponse]:
    return Page(items=rules.list_rules(session, membership.org_id), next_cursor=None)


@router.post("/rules", status_code=201, dependencies=EXPENSIVE)
def create_rule(
    request: RuleRequest, membership: Editor, session: DatabaseSession, services: AppServices
) -> RuleResponse:
    return rules.create_rule(session, services.ai, membership.org_id, request)


@router.post("/rules/draft")
def draft_rule(request: RuleDraftRequest, membership: Editor) -> RuleDraft:
    return drafts.draft_rule(request, membership.language)


@router.get("/trades")
def list_trades(membership: Reader) -> Page[Trade]:
    return Page(items=drafts.describe_trades(membership.language), next_cursor=None)


@router.post("/rules/preview", dependencies=EXPENSIVE)
def preview_rule(
    request: RuleRequest, membership: Editor, session: DatabaseSession, services: AppServices
) -> RulePreview:
    return preview.preview_rule(session, services.ai, membership.org_id, request)


@router.post("/rules/suggestions")
def suggest_rule_terms(request: RuleTermsRequest, _membership: Editor) -> RuleSuggestions:
    return preview.suggest_terms(request)


@router.put("/rules/{rule_id}", dependencies=EXPENSIVE)
def update_rule(
    rule_id: UUID,
    request: RuleRequest,
    membership: Editor,
    session: DatabaseSession,
    services: AppServices,
) -> RuleResponse:
    return rules.update_rule(session, services.ai, membership.org_id, rule_id, request)


@router.patch("/rules/{rule_id}", responses=EDIT_RESPONSES, dependencies=EXPENSIVE)
def edit_rule(
    rule_id: UUID,
    request: RuleEdit,
    membership: Editor,
    session: DatabaseSession,
    services: AppServices,
) -> RuleResponse:
    return rules.edit_rule(session, services.ai, membership.org_id, rule_id, request)


@router.delete("/rules/{rule_id}", status_code=204, dependencies=EXPENSIVE)
def delete_rule(
    rule_id: UUID, membership: Editor, session: DatabaseSession, services: AppServices
) -> None:
    rules.delete_rule(session, services.ai, membership.org_id, rule_id)
