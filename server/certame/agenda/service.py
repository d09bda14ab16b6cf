"""The coming deadlines and expiring documents of all the organizations of a user."""

from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Row,
    Select,
    Text,
    bindparam,
    cast,
    column,
    func,
    literal,
    null,
    select,
    tuple_,
    union_all,
    values,
)
from sqlalchemy.orm import Session

from certame.agenda.schemas import AgendaEntry, AgendaKind
from certame.board.challenge_deadlines import CHALLENGE_DEADLINE, IS_CHALLENGE_DEADLINE_ESTIMATED
from certame.board.models import HAS_OPEN_STATUS, STAGES_BEFORE_SUBMISSION, Opportunity
from certame.core.clock import BRASILIA_TIMEZONE, get_brasilia_date, get_today
from certame.core.database import NOW, build_row_filter
from certame.core.pagination import Page, decode_cursor, encode_cursor
from certame.notices.models import Notice
from certame.notices.service import build_proposal_period_condition
from certame.organizations.models import Member, MemberStatus, Organization
from certame.vault.models import Document
from certame.vault.queries import build_superseded_condition

PAGE_SIZE = 40
DOCUMENT_HORIZON = timedelta(days=30)
FIRST_SORT_KEY = (datetime(1900, 1, 1, tzinfo=UTC), "", UUID(int=0))


def list_agenda(session: Session, user_id: UUID, cursor: str | None) -> Page[AgendaEntry]:
    organizations = session.execute(
        select(Organization.id, Organization.legal_name)
        .join(Member)
        .where(Member.user_id == user_id, Member.status == MemberStatus.ACTIVE)
    )
    names_by_org_id = {org_id: legal_name for org_id, legal_name in organizations}  # noqa: C416
    last_due_at, last_kind, last_target_id = (
        decode_cursor(cursor, (datetime, str, UUID)) if cursor else FIRST_SORT_KEY
    )
    parameters = {
        "org_ids": list(names_by_org_id),
        "first_expiry_date": get_today() - DOCUMENT_HORIZON,
        "last_expiry_date": get_today() + DOCUMENT_HORIZON,
        "last_due_at": last_due_at,
        "last_kind": last_kind,
        "last_target_id": last_target_id,
    }
    rows = session.execute(_select_page(), parameters).all()
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        next_cursor = encode_cursor([last_row.due_at, last_row.kind, last_row.target_id])
    items = [_build_entry(row, names_by_org_id[row.org_id]) for row in rows[:PAGE_SIZE]]
    return Page(items=items, next_cursor=next_cursor)


@cache
def _select_page() -> Select[*tuple[Any, ...]]:
    """Sort the entries by their indexed columns, and read the notices of one page only."""
    entries = union_all(_select_deadlines(), _select_expiries()).subquery()
    sort_columns = (entries.c.due_at, entries.c.kind, entries.c.target_id)
    last_key = (bindparam(f"last_{column.name}", type_=column.type) for column in sort_columns)
    page = (
        select(entries)
        .where(tuple_(*sort_columns) > tuple_(*last_key))
        .order_by(*sort_columns)
        .limit(PAGE_SIZE + 1)
        .subquery()
    )
    is_proposal = page.c.kind == AgendaKind.PROPOSAL_DEADLINE.value
    return (
        select(
            page,
            func.coalesce(Notice.title, page.c.document_title).label("title"),
            Notice.agency,
            Notice.unit_name,
            (is_proposal | ~IS_CHALLENGE_DEADLINE_ESTIMATED).label("has_time"),
        )
        .outerjoin_from(page, Notice, Notice.id == page.c.notice_id)
        .outerjoin_from(page, Opportunity, Opportunity.id == page.c.target_id)
        .order_by(page.c.due_at, page.c.kind, page.c.target_id)
    )


def _select_deadlines() -> Select[*tuple[Any, ...]]:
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
        select(
            deadlines.c.kind,
            deadlines.c.due_at,
            Opportunity.id.label("target_id"),
            Opportunity.org_id,
            Notice.id.label("notice_id"),
            cast(null(), Text).label("document_title"),
        )
        .join_from(Opportunity, Opportunity.notice)
        .join(deadlines, deadlines.c.due_at > NOW)
        .where(
            Opportunity.org_id.in_(bindparam("org_ids")),
            Opportunity.stage.in_(STAGES_BEFORE_SUBMISSION),
            HAS_OPEN_STATUS,
            build_row_filter(build_proposal_period_condition()),
        )
    )


def _select_expiries() -> Select[*tuple[Any, ...]]:
    return select(
        literal(AgendaKind.DOCUMENT_EXPIRY.value),
        func.timezone(BRASILIA_TIMEZONE.key, cast(Document.expires_at, DateTime)),
        Document.id,
        Document.org_id,
        null(),
        Document.title,
    ).where(
        Document.org_id.in_(bindparam("org_ids")),
        Document.sort_date.between(bindparam("first_expiry_date"), bindparam("last_expiry_date")),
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
        unit_name=row.unit_name,
        due_date=get_brasilia_date(row.due_at),
        due_at=row.due_at if row.has_time else None,
        opportunity_id=None if is_document else row.target_id,
        document_id=row.target_id if is_document else None,
    )
