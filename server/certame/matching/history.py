"""Deletes and merges matches without changing how many tenders matched on a past day."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, bindparam, delete, except_, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from certame.core.clock import get_start_of_day, get_today
from certame.matching.models import DeletedMatch, Match

RECORDED_COLUMNS = (Match.org_id, Match.tender_id, Match.created_at)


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
    _record_matches(session, delete(Match).where(*conditions).returning(*RECORDED_COLUMNS).cte())


def merge_match_history(session: Session, merged_tender_id: str, kept_tender_id: str) -> None:
    """Keep the past counts of both tenders, and let no match of the kept one count again."""
    tender_ids = [merged_tender_id, kept_tender_id]
    _record_matches(session, select(*RECORDED_COLUMNS).where(Match.tender_id.in_(tender_ids)).cte())
    kept_org_ids = select(aliased(DeletedMatch).org_id).filter_by(tender_id=kept_tender_id)
    session.execute(
        update(DeletedMatch)
        .where(DeletedMatch.tender_id == merged_tender_id, DeletedMatch.org_id.not_in(kept_org_ids))
        .values(tender_id=kept_tender_id)
    )


def count_matched_tenders(
    session: Session, org_id: UUID, starts_at: datetime, ends_at: datetime
) -> int:
    """Count the tenders that first matched from `starts_at` until before `ends_at`."""
    parameters = {"org_id": org_id, "starts_at": starts_at, "ends_at": ends_at}
    return int(session.execute(COUNT_STATEMENT, parameters).scalar_one())


def _record_matches(session: Session, matches: FromClause) -> None:
    """A match made today leaves no record, so that trying out a rule does not inflate the count."""
    past_matches = select(matches).where(matches.c.created_at < get_start_of_day(get_today()))
    session.execute(
        insert(DeletedMatch).from_select(matches.c.keys(), past_matches).on_conflict_do_nothing()
    )
