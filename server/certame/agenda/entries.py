"""One statement for each source of agenda entries. All of them select the same columns."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    BindParameter,
    ColumnElement,
    DateTime,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    case,
    cast,
    column,
    func,
    literal,
    null,
    select,
    values,
)

from certame.agenda.schemas import AgendaKind
from certame.board.challenge_deadlines import CHALLENGE_DEADLINE
from certame.board.models import HAS_OPEN_STATUS, OPEN_STAGES, Opportunity, Stage
from certame.board.task_models import IS_TASK_ACTIVE, Task
from certame.core.clock import BRASILIA_TIMEZONE
from certame.core.database import NOW, build_row_filter
from certame.notices.models import OPEN_STATUSES, Notice, NoticeStatus
from certame.notices.service import build_proposal_period_condition
from certame.vault.models import Document
from certame.vault.queries import build_superseded_condition

Entries = Select[*tuple[Any, ...]]

ORG_IDS: BindParameter[list[UUID]] = bindparam("org_ids", expanding=True)
NO_SEQUENCE = literal(0, BigInteger)


def select_deadlines() -> Entries:
    deadlines = (
        values(column("kind", Text), column("due_at", DateTime(timezone=True)), name="deadlines")
        .data(
            [
                (AgendaKind.PROPOSAL_DEADLINE.value, Notice.proposal_deadline),
                (AgendaKind.CHALLENGE_DEADLINE.value, CHALLENGE_DEADLINE),
            ]
        )
        .lateral()
    )
    return (
        _select_card_entries(deadlines.c.kind, deadlines.c.due_at)
        .join(deadlines, deadlines.c.due_at > NOW)
        .where(
            Opportunity.stage.in_(OPEN_STAGES),
            HAS_OPEN_STATUS,
            build_row_filter(build_proposal_period_condition()),
        )
    )


def select_started_sessions() -> Entries:
    """The session starts at the proposal deadline, and stays listed for the rest of that day."""
    kind = literal(AgendaKind.PROPOSAL_DEADLINE.value)
    return _select_card_entries(kind, Notice.proposal_deadline).where(
        Opportunity.stage == Stage.SUBMITTED,
        Notice.status.in_((*OPEN_STATUSES, NoticeStatus.CLOSED)),
        build_row_filter(Notice.proposal_deadline.between(bindparam("start_of_today"), NOW)),
    )


def select_contract_ends() -> Entries:
    kind = case(
        (Notice.is_price_registration, AgendaKind.REGISTER_END.value),
        else_=AgendaKind.CONTRACT_END.value,
    )
    return _select_card_entries(kind, _get_start_of_day(Opportunity.contract_end_date)).where(
        Opportunity.stage == Stage.AWARDED, Opportunity.contract_end_date >= bindparam("today")
    )


def select_tasks() -> Entries:
    return (
        select(
            literal(AgendaKind.TASK.value),
            Task.due_at,
            Task.sequence,
            Task.id,
            Task.org_id,
            Task.opportunity_id,
        )
        .join_from(Task, Opportunity)
        .where(Task.org_id.in_(ORG_IDS), Task.due_at >= bindparam("first_due_at"), IS_TASK_ACTIVE)
    )


def select_expiries() -> Entries:
    return select(
        literal(AgendaKind.DOCUMENT_EXPIRY.value),
        _get_start_of_day(Document.expires_at),
        NO_SEQUENCE,
        Document.id,
        Document.org_id,
        null(),
    ).where(
        Document.org_id.in_(ORG_IDS),
        Document.sort_date.between(bindparam("first_expiry_date"), bindparam("last_expiry_date")),
        ~build_superseded_condition(),
    )


def _select_card_entries(kind: ColumnElement[str], due_at: SQLColumnExpression[Any]) -> Entries:
    return (
        select(
            kind.label("kind"),
            due_at.label("due_at"),
            NO_SEQUENCE.label("sequence"),
            Opportunity.id.label("target_id"),
            Opportunity.org_id,
            Opportunity.id.label("opportunity_id"),
        )
        .join_from(Opportunity, Opportunity.notice)
        .where(Opportunity.org_id.in_(ORG_IDS))
    )


def _get_start_of_day(day: SQLColumnExpression[Any]) -> ColumnElement[datetime]:
    return func.timezone(BRASILIA_TIMEZONE.key, cast(day, DateTime))
