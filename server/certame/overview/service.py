"""The new matches of all the organizations of a user."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select, tuple_
from sqlalchemy.orm import Session, selectinload

from certame.accounts.models import User
from certame.board.models import Opportunity
from certame.core.errors import NotFoundError
from certame.core.pagination import fetch_page
from certame.matching.feed import IS_BEFORE_DEADLINE, build_match_fields
from certame.matching.feed_orders import SCORE_SORT_COLUMNS, load_origins_by_org_id
from certame.matching.feed_schemas import MatchFields
from certame.matching.models import Match, MatchState, MatchView
from certame.matching.views import MAX_VIEW_COUNT, mark_all_seen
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
    origins = load_origins_by_org_id(session, listed_org_ids)
    page = fetch_page(
        session,
        select(Match)
        .where(_build_feed_condition(listed_org_ids), Match.created_at <= visit.as_of)
        .where(_build_unseen_condition(user.id, visit))
        .options(selectinload(Match.notice)),
        sort_columns=SCORE_SORT_COLUMNS,
        cursor=cursor,
        create_item=lambda match: build_match_fields(match, user.language, origins[match.org_id]),
        limit=limit,
    )
    counts = None if cursor else _load_counts(session, user.id, org_ids, visit)
    return OverviewPage(
        items=page.items, next_cursor=page.next_cursor, as_of=visit.as_of, counts=counts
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
        .where(_build_feed_condition(list(names_by_org_id)))
        .where(Match.created_at > since, Match.created_at <= until)
        .subquery()
    )
    rows = session.execute(
        select(Match, ranked.c.match_count)
        .join(ranked, ranked.c.id == Match.id)
        .where(ranked.c.rank <= limit)
        .order_by(ranked.c.rank)
        .options(selectinload(Match.notice))
    ).all()
    counts = {match.org_id: match_count for match, match_count in rows}
    origins = load_origins_by_org_id(session, list(counts))
    matches = [build_match_fields(match, user.language, origins[match.org_id]) for match, _ in rows]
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
        .where(_build_feed_condition(org_ids), _build_unseen_condition(user_id, visit))
        .group_by(Match.org_id)
    )
    counts = {row.org_id: OverviewCount.model_validate(row) for row in rows}
    return [
        counts.get(org_id) or OverviewCount(org_id=org_id, match_count=0, later_count=0)
        for org_id in org_ids
    ]


def _build_feed_condition(org_ids: Collection[UUID]) -> ColumnElement[bool]:
    # NOT IN builds one hash table, as in `build_feed_conditions`.
    cards = select(Opportunity.org_id, Opportunity.tender_id).where(Opportunity.org_id.in_(org_ids))
    is_not_pursued = tuple_(Match.org_id, Match.tender_id).not_in(cards)
    is_new = Match.state == MatchState.NEW
    return Match.org_id.in_(org_ids) & is_new & is_not_pursued & IS_BEFORE_DEADLINE


def _build_unseen_condition(user_id: UUID, visit: Visit) -> ColumnElement[bool]:
    # NOT IN builds one hash table, as in IS_UNSEEN.
    views = select(MatchView.org_id, MatchView.tender_id).filter_by(user_id=user_id)
    if visit.feed_visit_id:
        views = views.where(MatchView.visit_id.is_distinct_from(visit.feed_visit_id))
    views = views.order_by(MatchView.seen_at.desc()).limit(MAX_VIEW_COUNT)
    key = tuple_(Match.org_id, Match.tender_id)
    return case(
        # A later match is not in the list, so any view of it counts.
        (Match.created_at > visit.as_of, key.not_in(views)),
        else_=key.not_in(views.where(MatchView.seen_at < visit.as_of)),
    )
