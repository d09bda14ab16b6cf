"""Records which tenders of the Feed each user has seen."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    Uuid,
    bindparam,
    delete,
    exists,
    literal,
    select,
    tuple_,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.matching.models import Match, MatchView
from certame.matching.store import RETENTION_PERIOD
from certame.notices.models import Tender
from certame.organizations.access import Membership

# Of one user, the latest first. PostgreSQL hashes a subquery only if it fits in work_mem.
MAX_VIEW_COUNT = 500_000


def build_absence_condition(keys: Select[UUID, str]) -> ColumnElement[bool]:
    """Match those whose organization and tender are not among `keys`.

    NOT IN builds one hash table. With stale statistics, NOT EXISTS rereads `keys` for each match.
    """
    return tuple_(Match.org_id, Match.tender_id).not_in(keys)


def build_unseen_condition(
    user_id: UUID | BindParameter[UUID],
    visit_id: UUID | BindParameter[UUID] | None,
    *view_conditions: ColumnElement[bool],
) -> ColumnElement[bool]:
    """A match stays unseen during the visit that showed it, so that the list does not shift."""
    is_other_visit = (MatchView.visit_id == type_coerce(visit_id, Uuid)).is_not(True)
    return build_absence_condition(
        select(MatchView.org_id, MatchView.tender_id)
        .where(MatchView.user_id == user_id, is_other_visit, *view_conditions)
        .order_by(MatchView.seen_at.desc())
        .limit(MAX_VIEW_COUNT)
    )


IS_UNSEEN = build_unseen_condition(
    bindparam("user_id"), bindparam("visit_id"), MatchView.org_id == bindparam("org_id")
)


def mark_seen(
    session: Session, membership: Membership, match_ids: list[UUID], visit_id: UUID | None
) -> None:
    """Ignore an id that the organization does not have, since a rescore can have deleted it."""
    condition = (Match.org_id == membership.org_id) & Match.id.in_(match_ids)
    _insert_views(session, membership.user_id, condition, visit_id)


def mark_all_seen(
    session: Session, user_id: UUID, org_ids: Collection[UUID], listed_at: datetime
) -> None:
    """Leave unseen the matches that arrived after the user's list was read."""
    condition = Match.org_id.in_(org_ids) & Match.is_open & (Match.created_at <= listed_at)
    _insert_views(session, user_id, condition, None)


def expire_views(session: Session) -> None:
    """Delete the views of past matches. The delay lets a rule be turned off and on again."""
    has_match = exists().where(
        Match.org_id == MatchView.org_id, Match.tender_id == MatchView.tender_id
    )
    is_old = MatchView.seen_at < get_now() - RETENTION_PERIOD
    session.execute(
        delete(MatchView).where(is_old, ~has_match),
        execution_options={"synchronize_session": False},
    )


def _insert_views(
    session: Session, user_id: UUID, condition: ColumnElement[bool], visit_id: UUID | None
) -> None:
    values = {
        "org_id": Match.org_id,
        "user_id": literal(user_id, Uuid),
        "tender_id": Match.tender_id,
        "visit_id": literal(visit_id, Uuid),
    }
    rows = (
        select(*values.values())
        .join_from(Match, Tender)
        .where(condition)
        # The order keeps two requests of one user from deadlocking.
        .order_by(Match.org_id, Match.tender_id)
        # A tender that is being merged into another is left unseen.
        .with_for_update(of=Tender, read=True, key_share=True, skip_locked=True)
    )
    session.execute(
        insert(MatchView)
        .from_select(list(values), rows)
        .on_conflict_do_update(
            index_elements=MatchView.__table__.primary_key,
            set_={"visit_id": None, "seen_at": get_now()},
            # A second view, outside the visit of the first, ends the mark at once.
            where=MatchView.visit_id.is_not(None) & MatchView.visit_id.is_distinct_from(visit_id),
        )
    )
