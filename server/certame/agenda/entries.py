"""One statement for each source of agenda entries. All of them select the same columns."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    BindParameter,
    ColumnElement,
    DateTime,
    FromClause,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    case,
    cast,
    column,
    func,
    literal,
    literal_column,
    null,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import InstrumentedAttribute

from certame.agenda.schemas import AgendaKind
from certame.board.challenge_deadlines import CHALLENGE_DEADLINE
from certame.board.models import HAS_OPEN_STATUS, OPEN_STAGES, Opportunity, Stage
from certame.board.task_models import IS_TASK_ACTIVE, Task
from certame.core.clock import BRASILIA_TIMEZONE
from certame.core.database import NOW, build_row_filter
from certame.notices.models import IS_CURRENT_NOTICE, OPEN_STATUSES, Notice, NoticeStatus
from certame.notices.service import build_proposal_period_condition
from certame.vault.models import Document
from certame.vault.queries import build_superseded_condition

Entries = Select[*tuple[Any, ...]]

ORG_IDS: BindParameter[list[UUID]] = bindparam("org_ids", expanding=True)
NO_SEQUENCE = literal(0, BigInteger)


def select_deadlines() -> Entries:
    kinds = array([AgendaKind.PROPOSAL_DEADLINE.value, AgendaKind.CHALLENGE_DEADLINE.value])
    # SQLAlchemy would compile a statement with a VALUES list again for each request.
    deadlines = (
        func.unnest(cast(kinds, ARRAY(Text)), array([Notice.proposal_deadline, CHALLENGE_DEADLINE]))
        .table_valued(column("kind", Text), column("due_at", DateTime(timezone=True)))
        .render_derived()
    )
    return (
        _select_card_entries(deadlines.c.kind, deadlines.c.due_at)
        .join(Opportunity.notice)
        .join(deadlines, deadlines.c.due_at > NOW)
        .where(
            Opportunity.stage.in_(OPEN_STAGES),
            HAS_OPEN_STATUS,
            build_row_filter(build_proposal_period_condition()),
        )
    )


def select_started_sessions() -> Entries:
    """The session starts at the proposal deadline, and stays listed for the rest of that day."""
    notice = _select_card_notice(Notice.proposal_deadline, Notice.status)
    kind = literal(AgendaKind.PROPOSAL_DEADLINE.value)
    return (
        _select_card_entries(kind, notice.c.proposal_deadline)
        .join(notice, notice.c.status.in_((*OPEN_STATUSES, NoticeStatus.CLOSED)))
        .where(
            Opportunity.stage == Stage.SUBMITTED,
            notice.c.proposal_deadline.between(bindparam("start_of_today"), NOW),
        )
    )


def select_contract_ends() -> Entries:
    notice = _select_card_notice(Notice.is_price_registration)
    kind = case(
        (notice.c.is_price_registration, AgendaKind.REGISTER_END.value),
        else_=AgendaKind.CONTRACT_END.value,
    )
    return (
        _select_card_entries(kind, _get_start_of_day(Opportunity.contract_end_date))
        .join(notice, true())
        .where(
            Opportunity.stage == Stage.AWARDED, Opportunity.contract_end_date >= bindparam("today")
        )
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
        .select_from(Opportunity)
        .where(Opportunity.org_id.in_(ORG_IDS))
    )


def _select_card_notice(*columns: InstrumentedAttribute[Any]) -> FromClause:
    """The limit makes PostgreSQL look up each card's notice, where a join can read every notice."""
    return (
        select(*columns)
        .where(Notice.tender_id == Opportunity.tender_id, IS_CURRENT_NOTICE)
        .limit(literal_column("1"))
        .lateral()
    )


def _get_start_of_day(day: SQLColumnExpression[Any]) -> ColumnElement[datetime]:
    return func.timezone(BRASILIA_TIMEZONE.key, cast(day, DateTime))
