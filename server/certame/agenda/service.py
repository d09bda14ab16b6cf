"""The coming deadlines and expiring documents of all the organizations of a user."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Row,
    Select,
    Text,
    cast,
    false,
    func,
    literal,
    null,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.orm import Session

from certame.agenda.schemas import AgendaEntry, AgendaKind
from certame.board.models import STAGES_BEFORE_SUBMISSION, Opportunity
from certame.core.clock import BRASILIA_TIMEZONE, get_brasilia_date, get_now, get_today
from certame.core.pagination import Page, decode_cursor, encode_cursor
from certame.notices.models import Notice
from certame.notices.service import build_open_condition
from certame.organizations.models import Member, MemberStatus, Organization
from certame.vault.models import Document
from certame.vault.queries import build_superseded_condition

PAGE_SIZE = 40
DOCUMENT_HORIZON = timedelta(days=30)


def list_agenda(session: Session, user_id: UUID, cursor: str | None) -> Page[AgendaEntry]:
    organizations = session.execute(
        select(Organization.id, Organization.legal_name)
        .join(Member)
        .where(Member.user_id == user_id, Member.status == MemberStatus.ACTIVE)
    )
    names_by_org_id = {org_id: legal_name for org_id, legal_name in organizations}  # noqa: C416
    org_ids = list(names_by_org_id)
    entries = union_all(
        _select_deadlines(org_ids, AgendaKind.PROPOSAL_DEADLINE),
        _select_deadlines(org_ids, AgendaKind.CHALLENGE_DEADLINE),
        _select_expiries(org_ids),
    ).subquery()
    sort_columns = (entries.c.due_at, entries.c.kind, entries.c.target_id)
    statement = select(entries).order_by(*sort_columns).limit(PAGE_SIZE + 1)
    if cursor:
        last_key = decode_cursor(cursor, (datetime, str, UUID))
        statement = statement.where(tuple_(*sort_columns) > last_key)

    rows = session.execute(statement).all()
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        next_cursor = encode_cursor([last_row.due_at, last_row.kind, last_row.target_id])
    items = [_build_entry(row, names_by_org_id[row.org_id]) for row in rows[:PAGE_SIZE]]
    return Page(items=items, next_cursor=next_cursor)


def _select_deadlines(org_ids: list[UUID], kind: AgendaKind) -> Select[*tuple[Any, ...]]:
    is_challenge = kind == AgendaKind.CHALLENGE_DEADLINE
    due_at = Notice.challenge_deadline if is_challenge else Notice.proposal_deadline
    has_time = ~Notice.is_challenge_deadline_estimated if is_challenge else true()
    return (
        select(
            literal(kind.value).label("kind"),
            Opportunity.id.label("target_id"),
            Opportunity.org_id,
            Notice.title,
            Notice.agency,
            due_at.label("due_at"),
            has_time.label("has_time"),
        )
        .join(Notice, Notice.id == Opportunity.notice_id)
        .where(
            Opportunity.org_id.in_(org_ids),
            Opportunity.stage.in_(STAGES_BEFORE_SUBMISSION),
            build_open_condition(),
            due_at > get_now(),
        )
    )


def _select_expiries(org_ids: list[UUID]) -> Select[*tuple[Any, ...]]:
    today = get_today()
    return select(
        literal(AgendaKind.DOCUMENT_EXPIRY.value),
        Document.id,
        Document.org_id,
        Document.title,
        cast(null(), Text),
        func.timezone(BRASILIA_TIMEZONE.key, cast(Document.expires_at, DateTime)),
        false(),
    ).where(
        Document.org_id.in_(org_ids),
        Document.expires_at.between(today - DOCUMENT_HORIZON, today + DOCUMENT_HORIZON),
        ~build_superseded_condition(),
    )


def _build_entry(row: Row[*tuple[Any, ...]], legal_name: str) -> AgendaEntry:
    is_document = row.kind == AgendaKind.DOCUMENT_EXPIRY
    return AgendaEntry(
        id=f"{row.kind}:{row.target_id}",
        kind=row.kind,
        org_id=row.org_id,
        legal_name=legal_name,
        title=row.title,
        agency=row.agency,
        due_date=get_brasilia_date(row.due_at),
        due_at=row.due_at if row.has_time else None,
        opportunity_id=None if is_document else row.target_id,
        document_id=row.target_id if is_document else None,
    )
