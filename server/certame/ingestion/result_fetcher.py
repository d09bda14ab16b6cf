"""Reads the queued results from PNCP, one item a request."""

import structlog
from sqlalchemy.orm import Session, sessionmaker

from certame.awards.models import AwardSource
from certame.awards.records import ItemResults
from certame.awards.store import store_results
from certame.ingestion.connectors.parsing import parse_valid_records
from certame.ingestion.connectors.pncp import PncpConnector
from certame.ingestion.connectors.pncp_results import parse_result
from certame.ingestion.detail_fetcher import MAX_REFUSED_ATTEMPT_COUNT
from certame.ingestion.detail_queue import has_urgent_fetches
from certame.ingestion.errors import PortalRequestError, PortalUnavailableError
from certame.ingestion.models import ResultFetch
from certame.ingestion.result_context import build_awarded_item, build_purchase
from certame.ingestion.result_queue import (
    claim_result_fetch,
    complete_result_fetch,
    schedule_result_rechecks,
)
from certame.notices.models import Notice, NoticeItem

logger = structlog.get_logger()


def fetch_results(session_factory: sessionmaker[Session], connector: PncpConnector) -> None:
    """Read until the queue is empty, PNCP is down, or an open notice waits for its items."""
    while True:
        with session_factory.begin() as session:
            is_deferred = has_urgent_fetches(session, connector.name)
            fetch = claim_result_fetch(session, is_deferred=is_deferred)
            if fetch is None:
                return
            notice = session.get_one(Notice, fetch.notice_id)
        with structlog.contextvars.bound_contextvars(
            notice_id=fetch.notice_id, item_number=fetch.item_number
        ):
            try:
                _run_fetch(session_factory, connector, fetch, notice)
            except PortalUnavailableError as error:
                logger.warning("result_fetch_failed", reason=str(error))
                return
            except Exception:
                logger.exception("result_fetch_failed")


def queue_result_rechecks(session_factory: sessionmaker[Session]) -> None:
    with session_factory.begin() as session:
        schedule_result_rechecks(session)


def _run_fetch(
    session_factory: sessionmaker[Session],
    connector: PncpConnector,
    fetch: ResultFetch,
    notice: Notice,
) -> None:
    """After a refusal or an unexpected empty answer, the lease's end brings another attempt."""
    try:
        payloads = connector.fetch_results(notice, fetch.item_number)
        is_conclusive = bool(payloads) or not fetch.is_result_expected
    except PortalRequestError as error:
        logger.warning("result_fetch_failed", reason=str(error))
        payloads, is_conclusive = [], False
    with session_factory.begin() as session:
        item = session.get(NoticeItem, (notice.id, fetch.item_number))
        if item and is_conclusive:
            store_item_results(session, notice, item, payloads)
        if is_conclusive or fetch.attempt_count >= MAX_REFUSED_ATTEMPT_COUNT:
            complete_result_fetch(session, fetch, has_answer=bool(payloads))


def store_item_results(
    session: Session, notice: Notice, item: NoticeItem, payloads: list[object]
) -> None:
    """Replace the item's awards. If a payload is invalid, delete none for being absent."""
    results = parse_valid_records(payloads, parse_result)
    is_complete = len(results) == len(payloads)
    entry = ItemResults(build_purchase(notice), build_awarded_item(item), results, is_complete)
    store_results(session, AwardSource.PNCP, [entry])
