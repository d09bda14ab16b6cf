from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from certame.board.models import STAGES_BEFORE_SUBMISSION, Stage
from certame.board.queries import fetch_card_page
from certame.board.schemas import OpportunityResponse
from certame.core.pagination import DEFAULT_PAGE_SIZE, Page
from certame.dashboard.conditions import build_figure_condition, build_period_condition
from certame.dashboard.periods import DashboardPeriod, get_period_bounds
from certame.dashboard.schemas import (
    DailyAwardedValue,
    DashboardFigure,
    DashboardResponse,
    StageCount,
    UpcomingDeadline,
)
from certame.dashboard.statements import (
    AVERAGE_SCORE_STATEMENT,
    DAILY_VALUE_STATEMENT,
    DEADLINE_STATEMENT,
    STAGE_STATEMENT,
    UPCOMING_DEADLINE_COUNT,
)

Parameters = dict[str, object]


def build_dashboard(session: Session, org_id: UUID, period: DashboardPeriod) -> DashboardResponse:
    bounds = get_period_bounds(period)
    parameters: Parameters = {
        "org_id": org_id,
        "starts_at": bounds.starts_at,
        "previous_starts_at": bounds.previous_starts_at,
    }
    counts, previous_awarded_value = _summarize_stages(session, parameters)
    awarded_count, lost_count = counts[Stage.AWARDED], counts[Stage.LOST]
    decided_count = awarded_count + lost_count
    average_score = session.scalar(AVERAGE_SCORE_STATEMENT, parameters)
    daily_values, price_registration_value = _sum_awarded_values(session, parameters)
    return DashboardResponse(
        first_day=bounds.first_day,
        last_day=bounds.last_day,
        stage_counts=[StageCount(stage=stage, count=count) for stage, count in counts.items()],
        awarded_count=awarded_count,
        lost_count=lost_count,
        win_rate=_round_half_up(Decimal(100 * awarded_count) / decided_count)
        if decided_count
        else None,
        awarded_value=sum((entry.value for entry in daily_values), Decimal(0)),
        previous_awarded_value=previous_awarded_value,
        price_registration_value=price_registration_value,
        daily_awarded_values=daily_values,
        average_score=None if average_score is None else _round_half_up(average_score),
        upcoming_deadlines=_fetch_upcoming_deadlines(session, parameters),
    )


def fetch_figure_cards(
    session: Session,
    org_id: UUID,
    period: DashboardPeriod,
    figure: DashboardFigure | Stage,
    cursor: str | None,
) -> Page[OpportunityResponse]:
    is_in_period = build_period_condition(get_period_bounds(period).starts_at)
    return fetch_card_page(
        session,
        org_id,
        is_in_period & build_figure_condition(org_id, figure),
        is_by_deadline=figure in (DashboardFigure.DEADLINES, *STAGES_BEFORE_SUBMISSION),
        cursor=cursor,
        limit=DEFAULT_PAGE_SIZE,
    )


def _sum_awarded_values(
    session: Session, parameters: Parameters
) -> tuple[list[DailyAwardedValue], Decimal]:
    """Return the value won on each day, and the part of the total that is price registration."""
    rows = session.execute(DAILY_VALUE_STATEMENT, parameters).all()
    price_registration_value = sum((Decimal(row.registered or 0) for row in rows), Decimal(0))
    return [DailyAwardedValue.model_validate(row) for row in rows], price_registration_value


def _summarize_stages(session: Session, parameters: Parameters) -> tuple[dict[Stage, int], Decimal]:
    """Return the period's card count for each stage, and the value won in the previous period."""
    rows = session.execute(STAGE_STATEMENT, parameters).all()
    counts = dict.fromkeys(Stage, 0) | {row.stage: row.card_count for row in rows}
    return counts, Decimal(sum(row.previous_value or 0 for row in rows))


def _fetch_upcoming_deadlines(session: Session, parameters: Parameters) -> list[UpcomingDeadline]:
    rows = session.execute(DEADLINE_STATEMENT, parameters)
    deadlines = [
        UpcomingDeadline(
            opportunity_id=row.id,
            kind=kind,
            at=at,
            is_estimated=kind == "challenge" and row.is_challenge_deadline_estimated,
            title=row.title,
            municipality=row.municipality,
        )
        for row in rows
        for kind, at in (("challenge", row.challenge_deadline), ("proposal", row.proposal_deadline))
        if at is not None
    ]
    return sorted(deadlines, key=lambda deadline: deadline.at)[:UPCOMING_DEADLINE_COUNT]


def _round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))
