"""The new matches of all the organizations of a user."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, case, func, select
from sqlalchemy.orm import Session

from certame.accounts.models import Language, User
from certame.core.errors import NotFoundError
from certame.core.pagination import PageQuery
from certame.matching.feed import build_feed_conditions
from certame.matching.feed_orders import SCORE_SORT_COLUMNS, load_origins_by_org_id
from certame.matching.feed_rows import MATCH_ROWS, describe_match
from certame.matching.feed_schemas import MatchFields
from certame.matching.models import Match, MatchView
from certame.matching.views import build_unseen_condition, mark_all_seen
from certame.organizations.access import load_organization_names
from certame.overview.schemas import OverviewCount, OverviewCounts, OverviewPage


@dataclass(frozen=True)
class OrganizationMatches:
    org_id: UUID
    legal_name: str
    match_count: int
    best_matches: list[MatchFields]


@dataclass(frozen=True)
class Visit:
    """The views from `as_of` on do not count, nor do those of the Feed's visit in progress."""

    as_of: datetime
    feed_visit_id: UUID | None


def list_unseen_matches(
    session: Session, user: User, org_id: UUID | None, visit: Visit, cursor: str | None, limit: int
) -> OverviewPage:
    """List the matches that were unseen at `visit.as_of` and are still in a Feed.

    An `org_id` that the user cannot read gives no matches, and the counts of the others.
    """
    org_ids = list(load_organization_names(session, user.id))
    listed_org_ids = [other_id for other_id in org_ids if org_id in (None, other_id)]
    statement = select(Match.id).where(
        *build_feed_conditions(listed_org_ids),
        Match.created_at <= visit.as_of,
        _build_unseen_condition(user.id, visit),
    )
    query = PageQuery(statement, SCORE_SORT_COLUMNS, details=MATCH_ROWS.add_columns(Match.org_id))
    rows, next_cursor = query.fetch_rows(session, {}, cursor, limit)
    return OverviewPage(
        items=_build_matches(session, user.language, rows),
        next_cursor=next_cursor,
        as_of=visit.as_of,
        counts=None if cursor else _load_counts(session, user.id, org_ids, visit),
    )


def count_unseen_matches(session: Session, user_id: UUID, visit: Visit) -> OverviewCounts:
    org_ids = list(load_organization_names(session, user_id))
    return OverviewCounts(items=_load_counts(session, user_id, org_ids, visit))


def mark_matches_seen(
    session: Session, user_id: UUID, org_id: UUID | None, as_of: datetime
) -> None:
    org_ids = load_organization_names(session, user_id).keys()
    if org_id and org_id not in org_ids:
        raise NotFoundError("organization", org_id)
    mark_all_seen(session, user_id, [org_id] if org_id else list(org_ids), as_of)


def summarize_new_matches(
    session: Session, user: User, since: datetime, until: datetime, limit: int
) -> list[OrganizationMatches]:
    """Group the Feeds' matches created in (`since`, `until`], seen or not, by organization.

    The organizations that have one are sorted by name, each with its `limit` best matches.
    """
    names_by_org_id = load_organization_names(session, user.id)
    best_first = [column.desc() for column in SCORE_SORT_COLUMNS]
    ranked = (
        select(
            Match.id,
            func.row_number().over(partition_by=Match.org_id, order_by=best_first).label("rank"),
            func.count().over(partition_by=Match.org_id).label("match_count"),
        )
        .where(*build_feed_conditions(list(names_by_org_id)))
        .where(Match.created_at > since, Match.created_at <= until)
        .subquery()
    )
    rows = session.execute(
        MATCH_ROWS.add_columns(Match.org_id, ranked.c.match_count)
        .join(ranked, ranked.c.id == Match.id)
        .where(ranked.c.rank <= limit)
        .order_by(ranked.c.rank)
    ).all()
    counts = {row.org_id: row.match_count for row in rows}
    matches = _build_matches(session, user.language, rows)
    return [
        OrganizationMatches(
            org_id, name, counts[org_id], [match for match in matches if match.org_id == org_id]
        )
        for org_id, name in names_by_org_id.items()
        if org_id in counts
    ]


def _load_counts(
    session: Session, user_id: UUID, org_ids: Collection[UUID], visit: Visit
) -> list[OverviewCount]:
    is_later = Match.created_at > visit.as_of
    rows = session.execute(
        select(
            Match.org_id,
            func.count().filter(~is_later).label("match_count"),
            func.count().filter(is_later).label("later_count"),
        )
        .where(*build_feed_conditions(org_ids), _build_unseen_condition(user_id, visit))
        .group_by(Match.org_id)
    )
    counts = {row.org_id: OverviewCount.model_validate(row) for row in rows}
    return [
        counts.get(org_id) or OverviewCount(org_id=org_id, match_count=0, later_count=0)
        for org_id in org_ids
    ]


def _build_unseen_condition(user_id: UUID, visit: Visit) -> ColumnElement[bool]:
    return case(
        # A later match is not in the list, so any view of it counts.
        (Match.created_at > visit.as_of, build_unseen_condition(user_id, visit.feed_visit_id)),
        else_=build_unseen_condition(user_id, visit.feed_visit_id, MatchView.seen_at < visit.as_of),
    )


def _build_matches(
    session: Session, language: Language, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[MatchFields]:
    """`rows` are of MATCH_ROWS, with the `org_id`."""
    origins = load_origins_by_org_id(session, {row.org_id for row in rows})
    return [
        MatchFields(**describe_match(row.fields, language, origins[row.org_id])) for row in rows
    ]
