from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from functools import partial

from sqlalchemy import Select, delete, func, select
from sqlalchemy.orm import Session, sessionmaker

from certame.billing.gates import select_premium_org_ids
from certame.board.models import Opportunity
from certame.core.clock import get_now, get_today
from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.matching.models import Match, MatchState
from certame.notices.models import Notice, NoticeItem
from certame.notices.service import build_open_condition
from certame.prices.calibration import calibrate_ranges
from certame.prices.coverage import measure_coverage
from certame.prices.history import create_history, load_history_state
from certame.prices.indexing import index_awards
from certame.prices.models import PriceHistory, StoredPrediction
from certame.prices.stored_predictions import (
    IS_FRESH,
    REQUEST_FRESHNESS,
    WORKER_FRESHNESS,
    build_freshness_limits,
    load_prices,
)

MEASUREMENT_MAX_AGE = timedelta(days=1)
MEASUREMENT_MAX_GROWTH = 0.05
# Later items are priced when somebody opens them.
BOARDED_ITEM_COUNT = 300
MATCHED_ITEM_COUNT = 40
MAX_NOTICE_COUNT_PER_RUN = 100


def create_jobs(services: Services) -> list[Job]:
    session_factory = services.session_factory
    return [
        Job("index_awards", 5, partial(process_batches, session_factory, index_awards)),
        Job("measure_price_history", 60, partial(measure_history, session_factory)),
        Job("price_items", 60, partial(price_followed_notices, session_factory)),
    ]


def measure_history(session_factory: sessionmaker[Session]) -> None:
    """Calibrate the ranges and measure the coverage, once a day or when the history has grown."""
    # An empty history is measured too, or each request for its coverage would count the tenders.
    with session_factory.begin() as session:
        create_history(session)
    with session_factory.begin() as session:
        history = session.scalars(select(PriceHistory)).one()
        if _is_measured(history):
            return
        calibration = calibrate_ranges(session, get_today() + timedelta(days=1))
        coverage = measure_coverage(session)
        expired_at = get_now() - REQUEST_FRESHNESS.max_age
        session.execute(delete(StoredPrediction).where(StoredPrediction.computed_at < expired_at))
        history.calibration = asdict(calibration)
        history.coverage = coverage.model_dump(mode="json")
        history.measured_revision = history.revision
        history.measured_at = get_now()


def price_followed_notices(session_factory: sessionmaker[Session]) -> None:
    """Price the items that premium organizations are likely to open, before they do."""
    org_ids = select_premium_org_ids()
    cards = select(Opportunity.tender_id).where(Opportunity.org_id.in_(org_ids))
    matches = select(Match.tender_id).where(
        Match.org_id.in_(org_ids), Match.is_open, Match.state == MatchState.NEW
    )
    for tender_ids, item_count in ((cards, BOARDED_ITEM_COUNT), (matches, MATCHED_ITEM_COUNT)):
        with session_factory() as session:
            notice_ids = _list_unpriced_notice_ids(session, tender_ids, item_count)
        for notice_id in notice_ids:
            with session_factory.begin() as session:
                _price_first_items(session, notice_id, item_count)


def _is_measured(history: PriceHistory) -> bool:
    return (
        history.measured_at is not None
        and history.measured_at > get_now() - MEASUREMENT_MAX_AGE
        and history.revision <= (history.measured_revision or 0) * (1 + MEASUREMENT_MAX_GROWTH)
    )


def _list_unpriced_notice_ids(
    session: Session, tender_ids: Select[str], item_count: int
) -> Sequence[str]:
    history = load_history_state(session)
    if history.revision == 0:
        return []
    fresh_count = select(func.count()).where(StoredPrediction.notice_id == Notice.id, IS_FRESH)
    statement = (
        select(Notice.id)
        .where(
            build_open_condition(),
            Notice.tender_id.in_(tender_ids),
            Notice.item_count > 0,
            fresh_count.scalar_subquery() < func.least(Notice.item_count, item_count),
        )
        .order_by(Notice.published_at.desc(), Notice.id)
        .limit(MAX_NOTICE_COUNT_PER_RUN)
    )
    return session.scalars(statement, build_freshness_limits(history, WORKER_FRESHNESS)).all()


def _price_first_items(session: Session, notice_id: str, item_count: int) -> None:
    if notice := session.get(Notice, notice_id):
        items = select(NoticeItem).filter_by(notice_id=notice_id).order_by(NoticeItem.number)
        load_prices(
            session, notice, session.scalars(items.limit(item_count)).all(), WORKER_FRESHNESS
        )
