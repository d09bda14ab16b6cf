"""Deletes matches without changing how many tenders matched on a past day."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, except_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.core.clock import get_start_of_day, get_today
from certame.matching.models import DeletedMatch, Match


def _build_period_condition(model: type[Match | DeletedMatch]) -> ColumnElement[bool]:
    return (
        (model.org_id == bindparam("org_id"))
        & (model.created_at >= bindparam("starts_at"))
        & (model.created_at < bindparam("ends_at"))
    )


# With NOT EXISTS, a prepared plan can compare each match with each deleted one.
FIRST_MATCHES = except_(
    select(Match.tender_id).where(_build_period_condition(Match)),
    select(DeletedMatch.tender_id).where(DeletedMatch.org_id == bindparam("org_id")),
)
STORED_COUNT = select(func.count()).select_from(FIRST_MATCHES.subquery())
DELETED_COUNT = select(func.count()).where(_build_period_condition(DeletedMatch))
COUNT_STATEMENT = select(STORED_COUNT.scalar_subquery() + DELETED_COUNT.scalar_subquery())


def delete_matches(session: Session, *conditions: ColumnElement[bool]) -> None:
    """A match made today leaves no record, so that trying out a rule does not inflate the count."""
    deleted = (
        delete(Match)
        .where(*conditions)
        .returning(Match.org_id, Match.tender_id, Match.created_at)
        .cte()
    )
    past_matches = select(deleted).where(deleted.c.created_at < get_start_of_day(get_today()))
    session.execute(
        insert(DeletedMatch).from_select(deleted.c.keys(), past_matches).on_conflict_do_nothing()
    )


def count_matched_tenders(
    session: Session, org_id: UUID, starts_at: datetime, ends_at: datetime
) -> int:
    """Count the tenders that first matched from `starts_at` until before `ends_at`."""
    parameters = {"org_id": org_id, "starts_at": starts_at, "ends_at": ends_at}
    return int(session.execute(COUNT_STATEMENT, parameters).scalar_one())
