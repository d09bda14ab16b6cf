"""Keeps one match per organization and tender when the tender's listed record changes."""

from sqlalchemy import ColumnElement, any_, literal, select
from sqlalchemy.orm import Session, aliased

from certame.matching.models import Match, MatchState
from certame.notices.models import Notice

STATES_BY_PRECEDENCE = [MatchState.NEW, MatchState.DISMISSED, MatchState.PURSUED]


def move_matches_to_listed_records(session: Session, condition: ColumnElement[bool]) -> set[str]:
    """Move the matches of unlisted notices, and return the ids of the notices that received them.

    `condition` selects the matches, and can refer to their notices.
    """
    listed_notice = aliased(Notice)
    rows = session.execute(
        select(Match, listed_notice.id)
        .join(Notice, Notice.id == Match.notice_id)
        .join(listed_notice, listed_notice.group_id == Notice.group_id)
        .where(condition, ~Notice.is_listed, listed_notice.is_listed)
    ).all()
    listed_ids = {listed_id for _, listed_id in rows}
    listed_matches = session.scalars(
        select(Match).where(Match.notice_id == any_(literal(list(listed_ids))))
    )
    matches_by_key = {(match.org_id, match.notice_id): match for match in listed_matches}
    for match, listed_id in rows:
        kept_match = matches_by_key.setdefault((match.org_id, listed_id), match)
        kept_match.notice_id = listed_id
        kept_match.state = max(kept_match.state, match.state, key=STATES_BY_PRECEDENCE.index)
        kept_match.has_reached_alert_threshold |= match.has_reached_alert_threshold
        if kept_match is not match:
            session.delete(match)
    session.flush()
    return listed_ids
