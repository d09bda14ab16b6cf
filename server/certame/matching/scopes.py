"""The sets of notices that rules are matched against."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, FromClause, column, insert, select, table, text
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.notices.models import OPEN_STATUSES, Notice
from certame.notices.search_facets import get_day_number
from certame.notices.service import build_open_condition

OPEN_FACETS = [f"status:{status}" for status in OPEN_STATUSES]
CREATE_BATCH_TABLE_SQL = """
    DROP TABLE IF EXISTS pg_temp.batch_documents;
    CREATE TEMPORARY TABLE batch_documents (id text, search_vector tsvector) ON COMMIT DROP
"""


@dataclass(frozen=True)
class NoticeScope:
    condition: ColumnElement[bool]
    # The `id` and `search_vector` of at least those notices, behind a GIN index.
    documents: FromClause


def build_open_scope() -> NoticeScope:
    return _build_facet_scope(OPEN_FACETS, build_open_condition())


def build_recent_scope(start: datetime) -> NoticeScope:
    """Return the notices published since `start` that are open or had a proposal period."""
    day_numbers = range(get_day_number(start), get_day_number(get_now()) + 1)
    has_proposal_period = Notice.is_listed & (Notice.proposal_deadline > Notice.published_at)
    return _build_facet_scope(
        [f"published_at:{day_number}" for day_number in day_numbers],
        (Notice.published_at >= start) & (build_open_condition() | has_proposal_period),
    )


def create_batch_scope(session: Session, notice_ids: Collection[str]) -> NoticeScope:
    """Return a scope of the given notices, valid until the next call or the commit.

    The batch gets an index of its own, so that looking up every keyword of every rule costs the
    same however many notices are stored.
    """
    condition = build_any_condition(Notice.id, notice_ids)
    documents = table("batch_documents", column("id"), column("search_vector"))
    session.execute(text(CREATE_BATCH_TABLE_SQL))
    session.execute(
        insert(documents).from_select(
            ["id", "search_vector"], select(Notice.id, Notice.search_vector).where(condition)
        )
    )
    session.execute(text("CREATE INDEX ON batch_documents USING gin (search_vector)"))
    return NoticeScope(condition, documents)


def _build_facet_scope(facets: list[str], condition: ColumnElement[bool]) -> NoticeScope:
    has_facet = Notice.search_facets.overlap(facets)
    documents = select(Notice.id, Notice.search_vector).where(has_facet).subquery()
    return NoticeScope(has_facet & condition, documents)
