"""Which cards each figure counts. A figure and its list of cards use the same condition."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from certame.board.models import (
    FINAL_STAGES,
    HAS_OPEN_STATUS,
    OPEN_STAGES,
    STAGES_BEFORE_SUBMISSION,
    Opportunity,
    Stage,
)
from certame.core.database import NOW, build_row_filter
from certame.dashboard.schemas import DashboardFigure
from certame.matching.models import Match
from certame.notices.models import Notice

# The notices whose proposal deadline is ahead and not suspended.
HAS_COUNTDOWN = HAS_OPEN_STATUS & build_row_filter(Notice.proposal_deadline > NOW)


def build_period_condition(starts_at: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Match the period's cards: those still open, and those that closed within it."""
    return Opportunity.stage.in_(OPEN_STAGES) | (Opportunity.stage_changed_at >= starts_at)


def build_figure_condition(org_id: UUID, figure: DashboardFigure | Stage) -> ColumnElement[bool]:
    match figure:
        case DashboardFigure.WIN_RATE:
            return Opportunity.stage.in_(FINAL_STAGES)
        case DashboardFigure.PRICE_REGISTRATION:
            is_price_registration = Opportunity.notice.has(is_price_registration=True)
            return (Opportunity.stage == Stage.AWARDED) & is_price_registration
        case DashboardFigure.AVERAGE_SCORE:
            scored_ids = select(Match.tender_id).where(Match.org_id == org_id)
            return Opportunity.tender_id.in_(scored_ids)
        case DashboardFigure.DEADLINES:
            # The statement joins the notices, because it sorts by their deadline.
            return Opportunity.stage.in_(STAGES_BEFORE_SUBMISSION) & HAS_COUNTDOWN
        case stage:
            return Opportunity.stage == stage
