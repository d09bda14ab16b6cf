from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.alerts.drafts import build_new_match_draft
from certame.alerts.service import create_alerts
from certame.core.database import build_any_condition
from certame.matching.candidates import Candidate
from certame.notices.agencies import format_buyer
from certame.notices.models import Notice


def create_match_alerts(
    session: Session, candidates: Collection[Candidate], *, is_backlog: bool = False
) -> None:
    is_alerted = build_any_condition(Notice.id, {candidate.notice_id for candidate in candidates})
    notices = {notice.id: notice for notice in session.scalars(select(Notice).where(is_alerted))}
    drafts = [
        build_new_match_draft(
            org_id=candidate.rule.org_id,
            notice_id=candidate.notice_id,
            tender_id=notices[candidate.notice_id].tender_id,
            notice_title=notices[candidate.notice_id].title,
            agency=format_buyer(notices[candidate.notice_id]),
            score=candidate.score,
        )
        for candidate in candidates
    ]
    create_alerts(session, drafts, is_backlog=is_backlog)
