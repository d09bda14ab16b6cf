"""Runs the queued fetches of one portal."""

import structlog
from sqlalchemy.orm import Session, sessionmaker

from certame.ingestion.connectors.interface import Connector
from certame.ingestion.detail_queue import (
    claim_fetches,
    complete_fetch,
    enqueue_fetches,
    schedule_rechecks,
)
from certame.ingestion.detail_store import store_details
from certame.ingestion.errors import InvalidRecordError, PortalError, PortalUnavailableError
from certame.ingestion.models import DetailFetch, FetchKind
from certame.ingestion.result_queue import enqueue_result_fetches
from certame.ingestion.result_store import store_copied_results
from certame.notices.models import Notice, SourceStatus

# A fetch that the portal refuses this many times waits for the notice's next update or recheck.
MAX_REFUSED_ATTEMPT_COUNT = 5

logger = structlog.get_logger()


def fetch_queued_details(
    session_factory: sessionmaker[Session],
    connector: Connector,
    kind: FetchKind = FetchKind.DETAILS,
) -> None:
    while True:
        with session_factory.begin() as session:
            claims = claim_fetches(session, connector.name, kind)
        if not claims:
            return
        for fetch, notice in claims:
            try:
                _run_fetch(session_factory, connector, fetch, notice)
            # The rest of the batch would otherwise be retried behind this notice every time.
            except Exception:
                logger.exception("detail_fetch_failed", notice_id=notice.id)


def queue_due_rechecks(session_factory: sessionmaker[Session], connector: Connector) -> None:
    with session_factory.begin() as session:
        for kind in connector.get_fetchers():
            schedule_rechecks(session, connector.name, kind, connector.build_notice_condition())


def _run_fetch(
    session_factory: sessionmaker[Session], connector: Connector, fetch: DetailFetch, notice: Notice
) -> None:
    details = None
    try:
        details = connector.get_fetchers()[fetch.kind](notice)
    except (PortalError, InvalidRecordError) as error:
        logger.warning("detail_fetch_failed", notice_id=notice.id, reason=str(error))
        if isinstance(error, PortalUnavailableError):
            return
    with session_factory.begin() as session:
        if details:
            store_details(session, {notice.id: details})
            enqueue_result_fetches(session, notice, details.item_states or {})
            store_copied_results(session, details.results or [])
        if details is None or details.is_not_found:
            is_withdrawn = notice.source_status is SourceStatus.WITHDRAWN
            if is_withdrawn or fetch.attempt_count >= MAX_REFUSED_ATTEMPT_COUNT:
                complete_fetch(session, fetch)
            elif details:
                enqueue_fetches(session, connector.name, FetchKind.RECORD, [notice.id])
        elif not details.is_partial:
            complete_fetch(session, fetch)
