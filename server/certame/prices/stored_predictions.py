"""Keeps computed prices, so that a list of items costs one read."""

from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import Session

from certame.core.bulk_insert import build_bulk_insert
from certame.core.clock import get_brasilia_date, get_now, get_today
from certame.core.database import build_any_condition
from certame.notices.models import Notice, NoticeItem
from certame.prices.history import HistoryState, load_history_state
from certame.prices.models import StoredPrediction
from certame.prices.pricer import NoticePricer
from certame.prices.products import Scope, hash_values
from certame.prices.schemas import ItemPrice


class Freshness(NamedTuple):
    """A stored price is computed again at this age, or once the history grows by this share."""

    max_age: timedelta
    max_growth: float


REQUEST_FRESHNESS = Freshness(timedelta(days=7), 0.1)
# Stricter, so that the worker renews a price before a request has to.
WORKER_FRESHNESS = Freshness(timedelta(days=3), 0.05)

IS_FRESH = and_(
    StoredPrediction.history_revision >= bindparam("min_revision"),
    StoredPrediction.computed_at > bindparam("min_computed_at"),
)
SELECT_FRESH = select(
    StoredPrediction.item_number, StoredPrediction.item_hash, StoredPrediction.price
).where(
    StoredPrediction.notice_id == bindparam("notice_id"),
    build_any_condition(StoredPrediction.item_number, bindparam("item_numbers")),
    IS_FRESH,
)


def load_prices(
    session: Session,
    notice: Notice,
    items: Sequence[NoticeItem],
    freshness: Freshness = REQUEST_FRESHNESS,
) -> dict[int, ItemPrice]:
    """Return the price of each item by its number, computing and storing those not fresh."""
    history = load_history_state(session)
    hashes = {item.number: _hash_item(notice, item) for item in items}
    parameters = build_freshness_limits(history, freshness) | {
        "notice_id": notice.id,
        "item_numbers": list(hashes),
    }
    prices = {
        number: ItemPrice.model_validate(price)
        for number, item_hash, price in session.execute(SELECT_FRESH, parameters)
        if item_hash == hashes[number]
    }
    if stale_items := [item for item in items if item.number not in prices]:
        pricer = create_pricer(session, notice, history)
        pairs = [(item, pricer.price_item(item).price) for item in stale_items]
        store_prices(session, notice, history, pairs)
        prices |= {item.number: price for item, price in pairs}
    return prices


def build_freshness_limits(history: HistoryState, freshness: Freshness) -> dict[str, object]:
    return {
        "min_revision": history.revision - int(history.revision * freshness.max_growth),
        "min_computed_at": get_now() - freshness.max_age,
    }


def create_pricer(session: Session, notice: Notice, history: HistoryState) -> NoticePricer:
    notice_ids = session.scalars(select(Notice.id).filter_by(tender_id=notice.tender_id))
    scope = Scope(
        known_before=get_today() + timedelta(days=1),
        own_purchase_ids=tuple(notice_ids),
        published_on=get_brasilia_date(notice.published_at),
    )
    return NoticePricer(session, notice, scope, history.calibration)


def store_prices(
    session: Session,
    notice: Notice,
    history: HistoryState,
    pairs: list[tuple[NoticeItem, ItemPrice]],
) -> None:
    rows = [
        {
            "notice_id": notice.id,
            "item_number": item.number,
            "item_hash": _hash_item(notice, item),
            "price": price.model_dump(mode="json"),
            "history_revision": history.revision,
            "computed_at": get_now(),
        }
        # One order of locks, so that two writers cannot deadlock.
        for item, price in sorted(pairs, key=lambda pair: pair[0].number)
    ]
    statement = build_bulk_insert(StoredPrediction, rows)
    session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=[StoredPrediction.notice_id, StoredPrediction.item_number],
            set_={name: statement.excluded[name] for name in rows[0]},
        )
    )


def _hash_item(notice: Notice, item: NoticeItem) -> int:
    return hash_values(
        item.description,
        item.unit,
        item.catalog_code,
        item.is_service,
        item.is_cancelled,
        item.is_highest_discount,
        float(item.quantity or 0),
        float(item.unit_value or 0),
        notice.modality_code,
    )
