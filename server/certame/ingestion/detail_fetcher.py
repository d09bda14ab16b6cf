"""Reads the items, files and challenges of the queued notices."""

import structlog
from sqlalchemy.orm import Session, sessionmaker

from certame.ingestion.connectors.interface import Connector
from certame.ingestion.detail_queue import claim_fetches, complete_fetch, schedule_rechecks
from certame.ingestion.detail_store import store_details
from certame.ingestion.errors import InvalidRecordError, PortalError, PortalUnavailableError
from certame.ingestion.models import DetailFetch
from certame.notices.models import Notice

# A fetch that the portal refuses this many times waits for the notice's next update or recheck.
MAX_REFUSED_ATTEMPT_COUNT = 5

logger = structlog.get_logger()


def fetch_queued_details(session_factory: sessionmaker[Session], connector: Connector) -> None:
    while True:
        with session_factory.begin() as session:
            claims = claim_fetches(session, connector.name)
        if not claims:
            return
        for fetch, notice in claims:
            try:
                _fetch_notice_details(session_factory, connector, fetch, notice)
            # The rest of the batch would otherwise be retried behind this notice every time.
            except Exception:
                logger.exception("detail_fetch_failed", notice_id=notice.id)


def queue_due_rechecks(session_factory: sessionmaker[Session], connector: Connector) -> None:
    with session_factory.begin() as session:
        schedule_rechecks(session, connector.name, connector.build_notice_condition())


def _fetch_notice_details(
    session_factory: sessionmaker[Session], connector: Connector, fetch: DetailFetch, notice: Notice
) -> None:
    details = None
    try:
        details = connector.fetch_details(notice, is_recheck=fetch.is_recheck)
    except (PortalError, InvalidRecordError) as error:
        logger.warning("detail_fetch_failed", notice_id=notice.id, reason=str(error))
        if isinstance(error, PortalUnavailableError):
            return
    with session_factory.begin() as session:
        if details:
            store_details(session, {notice.id: details})
        is_complete = details is not None and not details.is_partial
        if is_complete or fetch.attempt_count >= MAX_REFUSED_ATTEMPT_COUNT:
            complete_fetch(session, fetch)
