from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import Date, and_, case, cast, func, select
from sqlalchemy.orm import Session

from certame.board.models import STAGES_BEFORE_SUBMISSION, Opportunity, Stage
from certame.board.queries import fetch_card_page
from certame.board.schemas import OpportunityResponse
from certame.core.clock import BRASILIA_TIMEZONE, get_now
from certame.core.pagination import DEFAULT_PAGE_SIZE, Page
from certame.dashboard.conditions import (
    build_countdown_condition,
    build_figure_condition,
    build_period_condition,
    build_scored_match_condition,
)
from certame.dashboard.periods import DashboardPeriod, PeriodBounds, get_period_bounds
from certame.dashboard.schemas import (
    DailyAwardedValue,
    DashboardFigure,
    DashboardResponse,
    StageCount,
    UpcomingDeadline,
)
from certame.matching.models import Match
from certame.notices.models import Notice

UPCOMING_DEADLINE_COUNT = 5


def build_dashboard(session: Session, org_id: UUID, period: DashboardPeriod) -> DashboardResponse:
    bounds = get_period_bounds(period)
    in_period = (Opportunity.org_id == org_id) & build_period_condition(bounds)
    counts, previous_awarded_value = _summarize_stages(session, org_id, bounds)
    awarded_count, lost_count = counts[Stage.AWARDED], counts[Stage.LOST]
    decided_count = awarded_count + lost_count
    average_score = session.scalar(
        select(func.avg(Match.score))
        .join(Opportunity, build_scored_match_condition())
        .where(in_period)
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
        previous_awarded_value=previous_awarded_value,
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
    price_registration_value = sum((Decimal(row.registered or 0) for row in rows), Decimal(0))
    return [DailyAwardedValue.model_validate(row) for row in rows], price_registration_value


def _summarize_stages(
    session: Session, org_id: UUID, bounds: PeriodBounds
) -> tuple[dict[Stage, int], Decimal]:
    """Return the period's card count for each stage, and the value won in the previous period."""
    is_previous_win = and_(
        Opportunity.stage == Stage.AWARDED,
        Opportunity.stage_changed_at >= bounds.previous_starts_at,
        Opportunity.stage_changed_at < bounds.starts_at,
    )
    rows = session.execute(
        select(
            Opportunity.stage,
            func.count().filter(build_period_condition(bounds)).label("card_count"),
            func.sum(Opportunity.awarded_value).filter(is_previous_win).label("previous_value"),
        )
        .where(Opportunity.org_id == org_id)
        .group_by(Opportunity.stage)
    ).all()
    counts = dict.fromkeys(Stage, 0) | {row.stage: row.card_count for row in rows}
    return counts, Decimal(sum(row.previous_value or 0 for row in rows))


def _fetch_upcoming_deadlines(session: Session, org_id: UUID) -> list[UpcomingDeadline]:
    challenge_deadline = case((Notice.challenge_deadline > get_now(), Notice.challenge_deadline))
    nearest_card_ids = (
        select(Opportunity.id)
        .join(Opportunity.notice)
        .where(
            Opportunity.org_id == org_id,
            Opportunity.stage.in_(STAGES_BEFORE_SUBMISSION),
            build_countdown_condition(),
        )
        .order_by(func.least(challenge_deadline, Notice.proposal_deadline), Opportunity.id)
        .limit(UPCOMING_DEADLINE_COUNT)
        .correlate(None)
    )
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
        .where(Opportunity.id.in_(nearest_card_ids))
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
