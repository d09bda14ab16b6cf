"""An organization's challenge deadline: the date on its card, or else the notice's."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.core.clock import get_brasilia_date
from certame.core.errors import InvalidInputError
from certame.notices.models import Notice

# Both need Opportunity joined to its notice.
CHALLENGE_DEADLINE = func.coalesce(Opportunity.challenge_deadline, Notice.challenge_deadline)
IS_CHALLENGE_DEADLINE_ESTIMATED = (
    Opportunity.challenge_deadline.is_(None) & Notice.is_challenge_deadline_estimated
)


def build_user_fields(user_deadline: datetime | None) -> dict[str, Any]:
    """Return the fields of NoticeSummary that `user_deadline` overrides."""
    if user_deadline is None:
        return {}
    return {
        "challenge_deadline": user_deadline,
        "is_challenge_deadline_estimated": False,
        "challenge_deadline_source": "user",
    }


def load_challenge_fields(session: Session, org_id: UUID, notice: Notice) -> dict[str, Any]:
    """Return the challenge fields of NoticeSummary as the organization sees them."""
    user_deadline = session.scalar(
        select(Opportunity.challenge_deadline).filter_by(org_id=org_id, tender_id=notice.tender_id)
    )
    return build_user_fields(user_deadline) or {
        "challenge_deadline": notice.challenge_deadline,
        "is_challenge_deadline_estimated": notice.is_challenge_deadline_estimated,
        "challenge_deadline_source": notice.challenge_deadline_source,
    }


def check_challenge_deadline(deadline: datetime, notice: Notice) -> None:
    if notice.proposal_deadline and deadline > notice.proposal_deadline:
        raise InvalidInputError(
            "challenge_after_proposals",
            f"challenge_deadline is after the proposal deadline {notice.proposal_deadline}.",
        )
    if get_brasilia_date(deadline) < get_brasilia_date(notice.published_at):
        raise InvalidInputError(
            "challenge_before_publication",
            f"challenge_deadline is before the publication on {notice.published_at}.",
        )
