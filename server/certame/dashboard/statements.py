"""The dashboard's statements. They take `org_id`, `starts_at` and `previous_starts_at`."""

from sqlalchemy import Date, DateTime, and_, bindparam, case, cast, func, select

from certame.board.challenge_deadlines import CHALLENGE_DEADLINE, IS_CHALLENGE_DEADLINE_ESTIMATED
from certame.board.models import STAGES_BEFORE_SUBMISSION, Opportunity, Stage
from certame.board.queries import MATCH_SCORE
from certame.core.clock import BRASILIA_TIMEZONE
from certame.core.database import NOW
from certame.dashboard.conditions import HAS_COUNTDOWN, build_period_condition
from certame.notices.models import Notice

UPCOMING_DEADLINE_COUNT = 5

STARTS_AT = bindparam("starts_at", type_=DateTime(timezone=True))
IS_OWN_CARD = Opportunity.org_id == bindparam("org_id")
IS_IN_PERIOD = build_period_condition(STARTS_AT)
IS_PREVIOUS_WIN = and_(
    Opportunity.stage == Stage.AWARDED,
    Opportunity.stage_changed_at >= bindparam("previous_starts_at"),
    Opportunity.stage_changed_at < STARTS_AT,
)
WIN_DAY = cast(func.timezone(BRASILIA_TIMEZONE.key, Opportunity.stage_changed_at), Date)
WON_VALUE = func.sum(Opportunity.awarded_value)
NEXT_CHALLENGE_DEADLINE = case((CHALLENGE_DEADLINE > NOW, CHALLENGE_DEADLINE))

STAGE_STATEMENT = (
    select(
        Opportunity.stage,
        func.count().filter(IS_IN_PERIOD).label("card_count"),
        WON_VALUE.filter(IS_PREVIOUS_WIN).label("previous_value"),
    )
    .where(IS_OWN_CARD)
    .group_by(Opportunity.stage)
)
AVERAGE_SCORE_STATEMENT = (
    select(func.avg(MATCH_SCORE)).select_from(Opportunity).where(IS_OWN_CARD, IS_IN_PERIOD)
)
DAILY_VALUE_STATEMENT = (
    select(
        WIN_DAY.label("day"),
        WON_VALUE.label("value"),
        WON_VALUE.filter(Notice.is_price_registration).label("registered"),
    )
    .join(Opportunity.notice)
    .where(
        IS_OWN_CARD, Opportunity.stage == Stage.AWARDED, Opportunity.stage_changed_at >= STARTS_AT
    )
    .group_by("day")
    .order_by("day")
)
NEAREST_CARD_IDS = (
    select(Opportunity.id)
    .join(Opportunity.notice)
    .where(IS_OWN_CARD, Opportunity.stage.in_(STAGES_BEFORE_SUBMISSION), HAS_COUNTDOWN)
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
