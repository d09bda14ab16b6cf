"""Compras.gov.br open data: a late copy of part of PNCP, which stays up when PNCP is down."""

from collections.abc import Callable
from datetime import timedelta
from http import HTTPStatus

import structlog
from sqlalchemy import ColumnElement

from certame.core.services import Services
from certame.ingestion.connectors.compras_gov_records import parse_item_version, parse_notice
from certame.ingestion.connectors.compras_gov_results import parse_item_result
from certame.ingestion.connectors.interface import Fetcher, ListQuery, RelativeWindow, SyncSchedule
from certame.ingestion.connectors.pages import PageFormat, RecordPage
from certame.ingestion.connectors.parsing import parse_valid_records
from certame.ingestion.errors import PortalError, PortalUnavailableError
from certame.ingestion.models import FetchKind, ListKind
from certame.ingestion.portal_client import PortalClient
from certame.ingestion.records import NoticeDetails
from certame.notices.models import ItemOutcome, Notice

LIST_PATH = "/modulo-contratacoes/1_consultarContratacoes_PNCP_14133"
ITEMS_PATH = "/modulo-contratacoes/2.1_consultarItensContratacoes_PNCP_14133_Id"
RESULTS_PATH = "/modulo-contratacoes/3.1_consultarResultadoItensContratacoes_PNCP_14133_Id"
PAGE_SIZE = 500
PAGE_FORMAT = PageFormat(
    "resultado", "numeroControlePNCP", "totalRegistros", "totalPaginas", PAGE_SIZE
)
# Concorrência, pregão, dispensa and inexigibilidade. These codes are not PNCP's.
MODALITY_CODES = [3, 5, 6, 7]

logger = structlog.get_logger()


def create_client(
    services: Services, check_request: Callable[[], None] | None = None
) -> PortalClient:
    settings = services.settings
    return PortalClient(
        services,
        api_name="compras_gov",
        base_url=settings.compras_gov_base_url,
        request_interval_seconds=settings.compras_gov_request_interval_seconds,
        retry_delay_seconds=settings.compras_gov_retry_delay_seconds,
        # The server reports some of its own faults as 400.
        transient_statuses=[HTTPStatus.BAD_REQUEST],
        check_request=check_request,
    )


def fetch_notice_page(client: PortalClient, query: ListQuery, page_number: int) -> object:
    return client.fetch_json(
        LIST_PATH,
        dataPublicacaoPncpInicial=query.start_date.isoformat(),
        # The final date is exclusive.
        dataPublicacaoPncpFinal=(query.end_date + timedelta(days=1)).isoformat(),
        codigoModalidade=query.modality_code,
        pagina=page_number,
        tamanhoPagina=PAGE_SIZE,
    )


def fetch_purchase_entries(client: PortalClient, path: str, purchase_id: str) -> list[object]:
    """Read one of the routes that list all the records of one purchase, with no paging."""
    payload = client.fetch_json(path, tipo="numeroControlePNCPCompra", codigo=purchase_id)
    return PAGE_FORMAT.read_page(payload).entries


class ComprasGovConnector:
    name = "compras_gov"
    # Notices appear here up to a month after their publication.
    schedule = SyncSchedule(
        poll_interval=timedelta(minutes=15),
        poll=RelativeWindow(ListKind.PUBLISHED, -2, 0),
        first_load=(RelativeWindow(ListKind.PUBLISHED, -35, -3),),
        nightly=RelativeWindow(ListKind.PUBLISHED, -35, -3),
    )

    def __init__(self, services: Services) -> None:
        self._client = create_client(services)

    def list_modality_codes(self) -> list[int]:
        return MODALITY_CODES

    def fetch_page(self, query: ListQuery, page_number: int) -> RecordPage:
        payload = fetch_notice_page(self._client, query, page_number)
        return PAGE_FORMAT.parse_page(payload, parse_notice)

    def build_notice_condition(self) -> ColumnElement[bool]:
        return Notice.source == self.name

    def get_fetchers(self) -> dict[FetchKind, Fetcher]:
        return {FetchKind.DETAILS: self.fetch_details}

    def fetch_details(self, notice: Notice) -> NoticeDetails:
        if notice.source != self.name:
            # PNCP has supplied the notice since it was queued, and its items are more current.
            return NoticeDetails()
        entries = fetch_purchase_entries(self._client, ITEMS_PATH, notice.id)
        versions = sorted(
            parse_valid_records(entries, parse_item_version), key=lambda pair: pair[0]
        )
        items = list({item.number: item for _, item in versions}.values())
        if not any(item.outcome is ItemOutcome.AWARDED for item in items):
            return NoticeDetails(items=items)
        try:
            entries = fetch_purchase_entries(self._client, RESULTS_PATH, notice.id)
        except PortalError as error:
            logger.warning("results_not_read", notice_id=notice.id, reason=str(error))
            return NoticeDetails(items=items, is_partial=isinstance(error, PortalUnavailableError))
        return NoticeDetails(items=items, results=parse_valid_records(entries, parse_item_result))
