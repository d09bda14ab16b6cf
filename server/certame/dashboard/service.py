from uuid import UUID

from sqlalchemy.orm import Session

from certame.board.models import STAGES_BEFORE_SUBMISSION, Opportunity, Stage
from certame.board.queries import fetch_card_page
from certame.board.schemas import OpportunityResponse
from certame.core.database import build_any_condition
from certame.core.pagination import DEFAULT_PAGE_SIZE, Page
from certame.dashboard.card_states import sum_awarded_value
from certame.dashboard.deadlines import HAS_UPCOMING_DEADLINE, fetch_upcoming_deadlines
from certame.dashboard.figures import compute_figures
from certame.dashboard.loss_reasons import group_losses
from certame.dashboard.period_cards import load_period_cards
from certame.dashboard.periods import Period
from certame.dashboard.schemas import DashboardFigure, DashboardResponse


def build_dashboard(session: Session, org_id: UUID, period: Period) -> DashboardResponse:
    return DashboardResponse(
        **dict(compute_figures(session, load_period_cards(session, org_id, period))),
        previous_awarded_value=sum_awarded_value(session, org_id, period.previous),
        upcoming_deadlines=fetch_upcoming_deadlines(session, org_id),
    )


def fetch_figure_cards(
    session: Session,
    org_id: UUID,
    period: Period,
    figure: DashboardFigure | Stage,
    *,
    reason_key: str | None,
    cursor: str | None,
) -> Page[OpportunityResponse]:
    """Return the cards that `figure` counts in `period`, each in its current state."""
    if figure is DashboardFigure.DEADLINES:
        condition = HAS_UPCOMING_DEADLINE
    else:
        cards = load_period_cards(session, org_id, period).select_cards(figure)
        if reason_key and figure is Stage.LOST:
            cards = group_losses(cards).get(reason_key, [])
        condition = build_any_condition(Opportunity.id, [card.id for card in cards])
    return fetch_card_page(
        session,
        org_id,
        condition,
        is_by_deadline=figure in (DashboardFigure.DEADLINES, *STAGES_BEFORE_SUBMISSION),
        cursor=cursor,
        limit=DEFAULT_PAGE_SIZE,
    )
