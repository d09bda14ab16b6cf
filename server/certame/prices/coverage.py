"""How much of the market the history covers."""

from datetime import timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from certame.awards.models import Award
from certame.core.clock import get_now
from certame.notices.models import Notice, NoticeStatus
from certame.prices.models import PriceHistory
from certame.prices.schemas import PriceCoverage

COVERAGE_PERIOD = timedelta(days=365)
ENDED_STATUSES = (NoticeStatus.CLOSED, NoticeStatus.AWARDED)


def load_coverage(session: Session) -> PriceCoverage:
    """Return the worker's last measurement, or measure now if it has made none."""
    stored_values = session.scalar(select(PriceHistory.coverage))
    return PriceCoverage(**stored_values) if stored_values else measure_coverage(session)


def measure_coverage(session: Session) -> PriceCoverage:
    states = session.execute(
        select(
            Award.uf,
            func.count().label("award_count"),
            func.min(Award.result_date).label("first_date"),
            func.max(Award.result_date).label("last_date"),
        ).group_by(Award.uf)
    ).all()
    ended_tenders = select(func.count()).where(
        Notice.is_listed,
        Notice.status.in_(ENDED_STATUSES),
        Notice.proposal_deadline.between(get_now() - COVERAGE_PERIOD, get_now()),
    )
    ended_count = session.execute(ended_tenders).scalar_one()
    has_award = exists().where(Award.purchase_id == Notice.id)
    covered_count = session.execute(ended_tenders.where(has_award)).scalar_one()
    return PriceCoverage(
        award_count=sum(state.award_count for state in states),
        first_awarded_on=min((state.first_date for state in states), default=None),
        last_awarded_on=max((state.last_date for state in states), default=None),
        uf_count=sum(state.uf is not None for state in states),
        ended_tender_count=ended_count,
        covered_tender_count=covered_count,
        covered_share=round(covered_count / ended_count, 4) if ended_count else None,
    )
