"""The deadlines, tasks and end dates of all the organizations of a user."""

from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, case, func, select, tuple_, union_all
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.agenda import entries
from certame.agenda.schemas import AgendaEntry, AgendaKind
from certame.board.challenge_deadlines import IS_CHALLENGE_DEADLINE_ESTIMATED
from certame.board.models import Opportunity
from certame.board.task_models import Task
from certame.core.clock import get_brasilia_date, get_start_of_day, get_today
from certame.core.pagination import MAX_PAGE_SIZE, Page, decode_cursor, encode_cursor
from certame.notices.models import Notice
from certame.organizations.access import load_organization_names
from certame.vault.models import Document

PAGE_SIZE = 40
# How long an expired document or an overdue task stays, and how early a document appears.
HORIZON = timedelta(days=30)
TODAY_EXPIRY_HORIZON = timedelta(days=7)
NO_END = datetime.max.replace(tzinfo=UTC)
FIRST_SORT_KEY = {
    "due_at": datetime(1900, 1, 1, tzinfo=UTC),
    "kind": "",
    "sequence": 0,
    "target_id": UUID(int=0),
}
TIMED_KINDS = (AgendaKind.PROPOSAL_DEADLINE.value, AgendaKind.TASK.value)


def list_agenda(
    session: Session, user_id: UUID, cursor: str | None, limit: int = PAGE_SIZE
) -> Page[AgendaEntry]:
    return _list_entries(session, user_id, cursor, limit, NO_END, HORIZON)


def list_today(
    session: Session, user_id: UUID, cursor: str | None, limit: int = MAX_PAGE_SIZE
) -> Page[AgendaEntry]:
    """List what is due today or overdue, and the documents that expire within a week."""
    end_of_today = get_start_of_day(get_today() + timedelta(days=1))
    return _list_entries(session, user_id, cursor, limit, end_of_today, TODAY_EXPIRY_HORIZON)


def list_coming_entries(
    session: Session, user_id: UUID, period: timedelta, limit: int
) -> list[AgendaEntry]:
    """List what is overdue, or due by the end of the day that is `period` from today."""
    due_before = get_start_of_day(get_today() + period + timedelta(days=1))
    return _list_entries(session, user_id, None, limit, due_before, period).items


def _list_entries(
    session: Session,
    user_id: UUID,
    cursor: str | None,
    limit: int,
    due_before: datetime,
    expiry_horizon: timedelta,
) -> Page[AgendaEntry]:
    """`expiry_horizon` bounds the documents, and `due_before` the other entries."""
    names_by_org_id = load_organization_names(session, user_id)
    last_key = tuple(FIRST_SORT_KEY.values())
    if cursor:
        last_key = decode_cursor(cursor, tuple(map(type, last_key)))
    today = get_today()
    parameters = {
        "org_ids": list(names_by_org_id),
        "today": today,
        "start_of_today": get_start_of_day(today),
        "first_due_at": get_start_of_day(today - HORIZON),
        "first_expiry_date": today - HORIZON,
        "last_expiry_date": today + expiry_horizon,
        "due_before": due_before,
        **{f"last_{name}": value for name, value in zip(FIRST_SORT_KEY, last_key, strict=True)},
    }
    rows = session.execute(_select_page(limit), parameters).all()
    next_cursor = None
    if len(rows) > limit:
        next_cursor = encode_cursor([getattr(rows[limit - 1], name) for name in FIRST_SORT_KEY])
    items = [_build_entry(row, names_by_org_id[row.org_id]) for row in rows[:limit]]
    return Page(items=items, next_cursor=next_cursor)


@cache
def _select_page(limit: int) -> Select[*tuple[Any, ...]]:
    """Sort the entries by their indexed columns, and read the texts of one page only."""
    all_entries = union_all(
        entries.select_deadlines(),
        entries.select_started_sessions(),
        entries.select_contract_ends(),
        entries.select_tasks(),
        entries.select_expiries(),
    ).subquery()
    sort_columns = [all_entries.c[name] for name in FIRST_SORT_KEY]
    last_key = (bindparam(f"last_{column.name}", type_=column.type) for column in sort_columns)
    is_expiry = all_entries.c.kind == AgendaKind.DOCUMENT_EXPIRY.value
    page = (
        select(all_entries)
        .where(tuple_(*sort_columns) > tuple_(*last_key))
        .where(is_expiry | (all_entries.c.due_at < bindparam("due_before")))
        .order_by(*sort_columns)
        .limit(limit + 1)
        .subquery()
    )
    has_time = case(
        (page.c.kind == AgendaKind.CHALLENGE_DEADLINE.value, ~IS_CHALLENGE_DEADLINE_ESTIMATED),
        else_=page.c.kind.in_(TIMED_KINDS),
    )
    return (
        select(
            page,
            func.coalesce(Notice.title, Document.title).label("title"),
            Notice.agency,
            Notice.unit_name,
            Opportunity.stage,
            Document.id.label("document_id"),
            Task.id.label("task_id"),
            Task.title.label("task_title"),
            User.name.label("assignee_name"),
            has_time.label("has_time"),
        )
        .outerjoin_from(page, Opportunity, Opportunity.id == page.c.opportunity_id)
        .outerjoin(Opportunity.notice)
        .outerjoin(Document, Document.id == page.c.target_id)
        .outerjoin(Task, Task.id == page.c.target_id)
        .outerjoin(User, User.id == Task.assignee_id)
        .order_by(*(page.c[name] for name in FIRST_SORT_KEY))
    )


def _build_entry(row: Row[*tuple[Any, ...]], legal_name: str) -> AgendaEntry:
    derived_fields = {
        "id": f"{row.kind}:{row.target_id}",
        "legal_name": legal_name,
        "due_date": get_brasilia_date(row.due_at),
        "due_at": row.due_at if row.has_time else None,
    }
    return AgendaEntry.model_validate(row._asdict() | derived_fields)
