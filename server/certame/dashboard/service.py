from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import Date, case, cast, func, select
from sqlalchemy.orm import Session

from certame.board.models import STAGES_BEFORE_SUBMISSION, Opportunity, Stage
from certame.board.queries import MATCH_SCORE, fetch_card_page
from certame.board.schemas import OpportunityResponse
from certame.core.clock import BRASILIA_TIMEZONE, get_now
from certame.core.pagination import DEFAULT_PAGE_SIZE, Page
from certame.dashboard.conditions import (
    build_countdown_condition,
    build_figure_condition,
    build_period_condition,
)
from certame.dashboard.periods import DashboardPeriod, PeriodBounds, get_period_bounds
from certame.dashboard.schemas import (
    DailyAwardedValue,
    DashboardFigure,
    DashboardResponse,
    StageCount,
    UpcomingDeadline,
)
from certame.notices.models import Notice

UPCOMING_DEADLINE_COUNT = 5


def build_dashboard(session: Session, org_id: UUID, period: DashboardPeriod) -> DashboardResponse:
    bounds = get_period_bounds(period)
    in_period = (Opportunity.org_id == org_id) & build_period_condition(bounds)
    counts = dict.fromkeys(Stage, 0) | dict(
        session.execute(
            select(Opportunity.stage, func.count()).where(in_period).group_by(Opportunity.stage)
        ).all()
    )
    awarded_count, lost_count = counts[Stage.AWARDED], counts[Stage.LOST]
    decided_count = awarded_count + lost_count
    average_score = session.scalar(
        select(func.avg(MATCH_SCORE)).select_from(Opportunity).where(in_period)
    )
    daily_values, price_registration_value = _sum_awarded_values(session, org_id, bounds)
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
        previous_awarded_value=_sum_previous_awarded_value(session, org_id, bounds),
        price_registration_value=price_registration_value,
        daily_awarded_values=daily_values,
        average_score=None if average_score is None else _round_half_up(average_score),
        upcoming_deadlines=_fetch_upcoming_deadlines(session, org_id),
    )


def fetch_figure_cards(
    session: Session,
    org_id: UUID,
    period: DashboardPeriod,
    figure: DashboardFigure | Stage,
    cursor: str | None,
) -> Page[OpportunityResponse]:
    return fetch_card_page(
        session,
        org_id,
        build_period_condition(get_period_bounds(period)) & build_figure_condition(figure),
        is_by_deadline=figure in (DashboardFigure.DEADLINES, *STAGES_BEFORE_SUBMISSION),
        cursor=cursor,
        limit=DEFAULT_PAGE_SIZE,
    )


def _sum_awarded_values(
    session: Session, org_id: UUID, bounds: PeriodBounds
) -> tuple[list[DailyAwardedValue], Decimal]:
    """Return the value won on each day, and the part of the total that is price registration."""
    day = cast(func.timezone(BRASILIA_TIMEZONE.key, Opportunity.stage_changed_at), Date).label(
        "day"
    )
    value = func.sum(Opportunity.awarded_value)
    rows = session.execute(
        select(
            day,
            value.label("value"),
            value.filter(Notice.is_price_registration).label("registered"),
        )
        .join(Opportunity.notice)
        .where(
            Opportunity.org_id == org_id,
            Opportunity.stage == Stage.AWARDED,
            Opportunity.stage_changed_at >= bounds.starts_at,
        )
        .group_by(day)
        .order_by(day)
    ).all()
    price_registration_value = sum((row.registered or 0 for row in rows), Decimal(0))
    return [DailyAwardedValue.model_validate(row) for row in rows], price_registration_value


def _sum_previous_awarded_value(session: Session, org_id: UUID, bounds: PeriodBounds) -> Decimal:
    value = session.scalar(
        select(func.sum(Opportunity.awarded_value)).where(
            Opportunity.org_id == org_id,
            Opportunity.stage == Stage.AWARDED,
            Opportunity.stage_changed_at >= bounds.previous_starts_at,
            Opportunity.stage_changed_at < bounds.starts_at,
        )
    )
    return value or Decimal(0)


def _fetch_upcoming_deadlines(session: Session, org_id: UUID) -> list[UpcomingDeadline]:
    challenge_deadline = case((Notice.challenge_deadline > get_now(), Notice.challenge_deadline))
    rows = session.execute(
        select(
            Opportunity.id,
            Notice.title,
            Notice.municipality,
            Notice.proposal_deadline,
            challenge_deadline.label("challenge_deadline"),
            Notice.is_challenge_deadline_estimated,
        )
        .join(Opportunity.notice)
        .where(
            Opportunity.org_id == org_id,
            Opportunity.stage.in_(STAGES_BEFORE_SUBMISSION),
            build_countdown_condition(),
        )
        .order_by(func.least(challenge_deadline, Notice.proposal_deadline), Opportunity.id)
        .limit(UPCOMING_DEADLINE_COUNT)
    )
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
