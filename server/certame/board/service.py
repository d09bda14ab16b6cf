"""Adds, finds, edits and removes cards."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, selectinload

from certame.annotations.models import Annotation
from certame.board.challenge_deadlines import check_challenge_deadline
from certame.board.conflicts import withdraw_conflicts
from certame.board.field_changes import create_action, set_field
from certame.board.models import (
    FINAL_STAGES,
    STAGES_WITH_REASON,
    CardField,
    FieldChange,
    MergedOpportunity,
    Opportunity,
    Stage,
    StageLog,
    StageLogKind,
)
from certame.board.queries import load_card
from certame.board.revocations import is_tender_revoked
from certame.board.schemas import OpportunityUpdate
from certame.board.stages import NoticeRevokedError, change_stage, check_required_values
from certame.board.task_models import Task
from certame.core.edits import resolve_changes
from certame.core.errors import ConflictError, InvalidInputError, NotFoundError
from certame.notices.models import Notice
from certame.notices.private import check_notice_access, delete_private_notice
from certame.notices.tenders import lock_tender, select_tender_id
from certame.organizations.models import Member, MemberStatus
from certame.price_sheets.models import PriceSheet
from certame.proposals.models import BundleDownload, DeclarationConfirmation, ProposalTerms
from certame.shares.models import Share
from certame.vault.requirements import USUAL_REQUIREMENTS

WORK_MODELS = (PriceSheet, ProposalTerms, DeclarationConfirmation, BundleDownload)


def get_opportunity(
    session: Session, org_id: UUID, opportunity_id: UUID, *, for_update: bool = False
) -> Opportunity:
    statement = (
        select(Opportunity)
        .options(selectinload(Opportunity.notice))
        .where(Opportunity.org_id == org_id, Opportunity.id == opportunity_id)
    )
    if for_update:
        statement = statement.with_for_update().execution_options(populate_existing=True)
    opportunity = session.scalar(statement)
    if opportunity is None:
        raise NotFoundError("opportunity", opportunity_id)
    return opportunity


def find_notice_opportunity(session: Session, org_id: UUID, notice_id: str) -> Opportunity | None:
    """Return the organization's card for the tender of `notice_id`."""
    return session.scalar(
        select(Opportunity).filter_by(org_id=org_id, tender_id=select_tender_id(notice_id))
    )


def add_opportunity(
    session: Session, org_id: UUID, user_id: UUID, notice_id: str
) -> tuple[Opportunity, bool]:
    """Return the tender's card, and whether this call created it."""
    check_notice_access(session, org_id, notice_id)
    tender_id = lock_tender(session, notice_id)
    opportunity = session.scalar(
        insert(Opportunity)
        .values(org_id=org_id, tender_id=tender_id, required_doc_types=list(USUAL_REQUIREMENTS))
        .on_conflict_do_nothing(index_elements=["org_id", "tender_id"])
        .returning(Opportunity)
    )
    if opportunity is None:
        statement = select(Opportunity).filter_by(org_id=org_id, tender_id=tender_id)
        return session.scalars(statement).one(), False
    if is_tender_revoked(session, tender_id):
        raise NoticeRevokedError(notice_id)
    change_stage(
        session, opportunity, Stage.MONITORING, StageLogKind.CREATED, create_action(user_id)
    )
    return opportunity, True


def remove_opportunity(session: Session, org_id: UUID, user_id: UUID, opportunity_id: UUID) -> None:
    """Undo `add_opportunity`. A card with a move, bid work or a teammate's work is kept."""
    opportunity = get_opportunity(session, org_id, opportunity_id, for_update=True)
    has_moved = exists().where(
        StageLog.opportunity_id == opportunity_id, StageLog.kind != StageLogKind.CREATED
    )
    has_teammate_edit = exists().where(
        FieldChange.opportunity_id == opportunity_id, FieldChange.by_user.is_distinct_from(user_id)
    )
    has_work = or_(
        *(exists().where(model.opportunity_id == opportunity_id) for model in WORK_MODELS)
    )
    has_teammate_task = exists().where(
        Task.opportunity_id == opportunity_id,
        Task.created_by.is_distinct_from(user_id)
        | (Task.assignee_id != user_id)
        | (Task.completed_by != user_id),
    )
    was_merged = exists().where(MergedOpportunity.opportunity_id == opportunity_id)
    if session.scalar(
        select(has_moved | has_teammate_edit | has_teammate_task | has_work | was_merged)
    ):
        raise ConflictError(
            "opportunity_has_moves",
            f"Opportunity {opportunity_id} has a history and cannot be deleted.",
        )
    session.delete(opportunity)
    if opportunity.notice.is_manual:
        _remove_manual_notice(session, opportunity.notice)


def edit_opportunity(
    session: Session, org_id: UUID, user_id: UUID, opportunity_id: UUID, edit: OpportunityUpdate
) -> None:
    opportunity = get_opportunity(session, org_id, opportunity_id, for_update=True)
    changes = resolve_changes(edit, load_card(session, org_id, opportunity_id))
    if changes.get("assignee_id"):
        lock_assignee(session, org_id, changes["assignee_id"])
    if changes.get("reason") and opportunity.stage not in STAGES_WITH_REASON:
        raise InvalidInputError("reason_not_allowed", f"Stage {opportunity.stage} takes no reason.")
    if changes.get("challenge_deadline"):
        check_challenge_deadline(changes["challenge_deadline"], opportunity.notice)
    bid_value = changes.get("bid_value", opportunity.bid_value)
    if opportunity.is_bid_from_sheet and bid_value != opportunity.bid_value:
        raise ConflictError("bid_value_from_sheet", "bid_value is the total of the price sheet.")
    if changes.get("contract_end_date") and opportunity.stage != Stage.AWARDED:
        detail = f"Stage {opportunity.stage} takes no contract_end_date."
        raise InvalidInputError("contract_end_not_allowed", detail)
    had_bid_value = opportunity.bid_value is not None
    action = create_action(user_id)
    for field_name, value in changes.items():
        set_field(session, opportunity, CardField(field_name), value or None, action)
    check_required_values(opportunity.stage, opportunity.bid_value, opportunity.awarded_value)
    if had_bid_value and opportunity.stage in FINAL_STAGES:
        # Reopening can return the card to Submitted.
        check_required_values(Stage.SUBMITTED, opportunity.bid_value, opportunity.awarded_value)
    withdraw_conflicts(session, opportunity, action, is_stage_settled=False)


def _remove_manual_notice(session: Session, notice: Notice) -> None:
    """Delete the notice, which only its card leads to, unless that would lose a note or a share."""
    # An annotation or a share is inserted under a shared lock of this row.
    session.refresh(notice, with_for_update=True)
    has_note = exists().where(Annotation.tender_id == notice.tender_id, ~Annotation.is_deleted)
    was_shared = exists().where(Share.tender_id == notice.tender_id)
    if session.scalar(select(has_note | was_shared)):
        raise ConflictError(
            "opportunity_has_notes", f"Notice {notice.id} has annotations or was shared."
        )
    delete_private_notice(session, notice)


def lock_assignee(session: Session, org_id: UUID, user_id: UUID) -> None:
    """Raise unless `user_id` is an active member, and delay the member's removal until commit."""
    member = select(Member.id).filter_by(org_id=org_id, user_id=user_id, status=MemberStatus.ACTIVE)
    if not session.scalar(member.with_for_update(read=True, key_share=True)):
        raise NotFoundError("assignee", user_id)
