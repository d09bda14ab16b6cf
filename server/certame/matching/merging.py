from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.matching.history import merge_match_history
from certame.matching.models import Match, MatchState
from certame.matching.store import copy_notice_data


def merge_matches(session: Session, merged_tender_id: str, kept_tender_id: str) -> None:
    """Leave each organization one match of the two tenders. A dismissal of either one holds.

    The caller has locked the notices of both, which keeps out every other writer of their matches.
    """
    matches = session.scalars(
        select(Match)
        .where(Match.tender_id.in_([merged_tender_id, kept_tender_id]))
        .order_by(Match.tender_id != kept_tender_id)
        .with_for_update()
    ).all()
    merge_match_history(session, merged_tender_id, kept_tender_id)
    matches_by_org_id: dict[UUID, Match] = {}
    for match in matches:
        kept_match = matches_by_org_id.setdefault(match.org_id, match)
        kept_match.tender_id = kept_tender_id
        kept_match.created_at = min(kept_match.created_at, match.created_at)
        kept_match.has_reached_alert_threshold |= match.has_reached_alert_threshold
        if match.state is MatchState.DISMISSED:
            kept_match.state = MatchState.DISMISSED
        if match is not kept_match:
            session.delete(match)
    session.flush()
    copy_notice_data(session, [kept_tender_id])
