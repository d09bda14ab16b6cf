"""Reads the past prices of the catalog codes that open notices ask for, from Compras.gov.br."""

from contextlib import suppress
from datetime import timedelta
from functools import partial

import structlog
from sqlalchemy import exists, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from certame.awards.store import store_prices
from certame.core.clock import get_now, get_today
from certame.ingestion.connectors.compras_gov import PAGE_FORMAT, PAGE_SIZE
from certame.ingestion.connectors.compras_gov_results import parse_price
from certame.ingestion.connectors.parsing import parse_valid_records
from certame.ingestion.detail_queue import build_boarded_condition, build_ever_matched_condition
from certame.ingestion.errors import PortalError, RequestDeferredError
from certame.ingestion.models import PriceResearchFetch
from certame.ingestion.portal_client import PortalClient
from certame.notices.models import LIVE_STATUSES, Notice, NoticeItem

MATERIAL_PATH = "/modulo-pesquisa-preco/1_consultarMaterial"
SERVICE_PATH = "/modulo-pesquisa-preco/3_consultarServico"
RESEARCH_PERIOD = timedelta(days=365)
REFRESH_INTERVAL = timedelta(days=30)
RETRY_INTERVAL = timedelta(hours=1)
BATCH_SIZE = 100
# A generic service code has tens of thousands of prices, which are not comparable.
MAX_PAGE_COUNT = 4

logger = structlog.get_logger()


def research_prices(session_factory: sessionmaker[Session], client: PortalClient) -> None:
    """Read until every code is current, or the API is needed or fails."""
    with suppress(RequestDeferredError):
        while True:
            with session_factory() as session:
                codes = _list_due_codes(session)
            if not codes or not all(_research_code(session_factory, client, *key) for key in codes):
                return


def _list_due_codes(session: Session) -> list[tuple[str, bool]]:
    """Return codes of boarded tenders, or else of matched ones, or else of any open one."""
    is_service = func.coalesce(NoticeItem.is_service, False)
    is_current = exists().where(
        PriceResearchFetch.catalog_code == NoticeItem.catalog_code,
        PriceResearchFetch.is_service == is_service,
        PriceResearchFetch.due_at > get_now(),
    )
    for condition in (build_boarded_condition(), build_ever_matched_condition(), true()):
        statement = (
            select(NoticeItem.catalog_code, is_service)
            .join(Notice)
            .where(Notice.status.in_(LIVE_STATUSES), condition)
            .where(NoticeItem.catalog_code.is_not(None), ~NoticeItem.is_cancelled, ~is_current)
            .distinct()
            .limit(BATCH_SIZE)
        )
        if codes := [(str(code), flag) for code, flag in session.execute(statement)]:
            return codes
    return []


def _research_code(
    session_factory: sessionmaker[Session], client: PortalClient, code: str, is_service: bool
) -> bool:
    """Store the prices of `code`, and return False after a failure."""
    try:
        entries = _fetch_entries(client, code, is_service)
        records = parse_valid_records(entries, partial(parse_price, is_service=is_service))
        with session_factory.begin() as session:
            store_prices(session, records)
            _postpone_code(session, code, is_service, REFRESH_INTERVAL)
    except RequestDeferredError:
        raise
    # The code would otherwise stay first in the order, and no other would be read.
    except Exception as error:
        is_unexpected = not isinstance(error, PortalError)
        logger.warning(
            "price_research_failed", catalog_code=code, reason=str(error), exc_info=is_unexpected
        )
        with session_factory.begin() as session:
            _postpone_code(session, code, is_service, RETRY_INTERVAL)
        return False
    return True


def _postpone_code(session: Session, code: str, is_service: bool, interval: timedelta) -> None:
    values = {"due_at": get_now() + interval}
    session.execute(
        insert(PriceResearchFetch)
        .values(catalog_code=code, is_service=is_service, **values)
        .on_conflict_do_update(index_elements=["catalog_code", "is_service"], set_=values)
    )


def _fetch_entries(client: PortalClient, code: str, is_service: bool) -> list[object]:
    filters = (
        {"codigoItemCatalogo": code}
        if is_service
        else {"tipo": "codigoItemCatalogo", "codigo": code}
    )
    entries: list[object] = []
    for page_number in range(1, MAX_PAGE_COUNT + 1):
        payload = client.fetch_json(
            SERVICE_PATH if is_service else MATERIAL_PATH,
            **filters,
            # The portal applies these dates only when both are sent.
            dataCompraInicio=(get_today() - RESEARCH_PERIOD).isoformat(),
            dataCompraFim=get_today().isoformat(),
            pagina=page_number,
            tamanhoPagina=PAGE_SIZE,
        )
        page = PAGE_FORMAT.read_page(payload)
        entries += page.entries
        if page_number >= page.page_count:
            break
    return entries
