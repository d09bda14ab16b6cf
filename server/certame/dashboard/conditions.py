"""Which cards each figure counts. A figure and its list of cards use the same condition."""

from sqlalchemy import ColumnElement, and_, exists, literal

from certame.board.models import (
    FINAL_STAGES,
    OPEN_STAGES,
    STAGES_BEFORE_SUBMISSION,
    Opportunity,
    Stage,
)
from certame.core.clock import get_now
from certame.dashboard.periods import PeriodBounds
from certame.dashboard.schemas import DashboardFigure
from certame.matching.models import Match, MatchState
from certame.notices.models import OPEN_STATUSES, Notice


def build_period_condition(bounds: PeriodBounds) -> ColumnElement[bool]:
    """Match the period's cards: those still open, and those that closed within it."""
    return Opportunity.stage.in_(OPEN_STAGES) | (Opportunity.stage_changed_at >= bounds.starts_at)


def build_countdown_condition() -> ColumnElement[bool]:
    """Match the notices whose proposal deadline is ahead and not suspended."""
    return and_(
        Notice.status.in_(OPEN_STATUSES),
        Notice.proposal_deadline > get_now(),
    )


def build_scored_match_condition() -> ColumnElement[bool]:
    """Join a card to its match, unless the notice was boarded without a rule matching it."""
    return and_(
        Match.org_id == Opportunity.org_id,
        Match.notice_id == Opportunity.notice_id,
        # A prepared statement uses the partial index only if the state is a literal.
        Match.state == literal(MatchState.PURSUED, Match.state.type, literal_execute=True),
        Match.score > 0,
    )


def build_figure_condition(figure: DashboardFigure | Stage) -> ColumnElement[bool]:
    match figure:
        case DashboardFigure.WIN_RATE:
            return Opportunity.stage.in_(FINAL_STAGES)
        case DashboardFigure.PRICE_REGISTRATION:
            is_price_registration = Opportunity.notice.has(is_price_registration=True)
            return (Opportunity.stage == Stage.AWARDED) & is_price_registration
        case DashboardFigure.AVERAGE_SCORE:
            return exists().where(build_scored_match_condition())
        case DashboardFigure.DEADLINES:
            # The statement joins the notices, because it sorts by their deadline.
            return Opportunity.stage.in_(STAGES_BEFORE_SUBMISSION) & build_countdown_condition()
        case stage:
            return Opportunity.stage == stage
