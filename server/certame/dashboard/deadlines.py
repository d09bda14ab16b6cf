"""The deadlines ahead, which depend on no period."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, func, select
from sqlalchemy.orm import Session

from certame.board.challenge_deadlines import CHALLENGE_DEADLINE, IS_CHALLENGE_DEADLINE_ESTIMATED
from certame.board.models import HAS_OPEN_STATUS, STAGES_BEFORE_SUBMISSION, Opportunity
from certame.core.database import NOW, build_row_filter
from certame.dashboard.schemas import UpcomingDeadline
from certame.notices.models import Notice

UPCOMING_DEADLINE_COUNT = 5

# For a statement that joins the notices.
HAS_UPCOMING_DEADLINE: ColumnElement[bool] = (
    Opportunity.stage.in_(STAGES_BEFORE_SUBMISSION)
    & HAS_OPEN_STATUS
    & build_row_filter(Notice.proposal_deadline > NOW)
)
NEXT_CHALLENGE_DEADLINE = case((CHALLENGE_DEADLINE > NOW, CHALLENGE_DEADLINE))
NEAREST_CARD_IDS = (
    select(Opportunity.id)
    .join(Opportunity.notice)
    .where(Opportunity.org_id == bindparam("org_id"), HAS_UPCOMING_DEADLINE)
    .order_by(func.least(NEXT_CHALLENGE_DEADLINE, Notice.proposal_deadline), Opportunity.id)
    .limit(UPCOMING_DEADLINE_COUNT)
    .correlate(None)
)
DEADLINE_STATEMENT = (
    select(
        Opportunity.id,
        Notice.title,
        Notice.municipality,
        Notice.proposal_deadline,
        NEXT_CHALLENGE_DEADLINE.label("challenge_deadline"),
        IS_CHALLENGE_DEADLINE_ESTIMATED.label("is_challenge_deadline_estimated"),
    )
    .join(Opportunity.notice)
    .where(Opportunity.id.in_(NEAREST_CARD_IDS))
)


def fetch_upcoming_deadlines(session: Session, org_id: UUID) -> list[UpcomingDeadline]:
    deadlines = [
        UpcomingDeadline(
            opportunity_id=row.id,
            kind=kind,
            at=at,
            is_estimated=kind == "challenge" and row.is_challenge_deadline_estimated,
            title=row.title,
            municipality=row.municipality,
        )
        for row in session.execute(DEADLINE_STATEMENT, {"org_id": org_id})
        for kind, at in (("challenge", row.challenge_deadline), ("proposal", row.proposal_deadline))
        if at is not None
    ]
    return sorted(deadlines, key=lambda deadline: deadline.at)[:UPCOMING_DEADLINE_COUNT]
