"""Portal Nacional de Contratações Públicas, to which every agency must publish."""

from collections.abc import Callable
from dataclasses import replace
from datetime import date, timedelta
from http import HTTPStatus

import structlog
from sqlalchemy import ColumnElement

from certame.core.clock import get_today
from certame.core.services import Services
from certame.ingestion.connectors.fields import FieldReader
from certame.ingestion.connectors.interface import Fetcher, ListQuery, RelativeWindow, SyncSchedule
from certame.ingestion.connectors.pages import (
    PageFormat,
    RecordPage,
    iterate_entries,
    require_array,
)
from certame.ingestion.connectors.parsing import parse_valid_records
from certame.ingestion.connectors.pncp_records import (
    parse_details,
    parse_notice,
    split_control_number,
)
from certame.ingestion.errors import PortalError, PortalRequestError, PortalUnavailableError
from certame.ingestion.models import FetchKind, ListKind
from certame.ingestion.portal_client import PortalClient
from certame.ingestion.records import NoticeDetails
from certame.notices.modalities import MODALITY_LABELS
from certame.notices.models import Notice

LIST_PATHS = {
    ListKind.PUBLISHED: "/contratacoes/publicacao",
    ListKind.UPDATED: "/contratacoes/atualizacao",
    ListKind.DEADLINE: "/contratacoes/proposta",
}
# The manual allows 500 notices a page, but the API refuses more than 50.
PAGE_SIZE = 50
PAGE_FORMAT = PageFormat("data", "numeroControlePNCP", "totalRegistros", "totalPaginas", PAGE_SIZE)
ITEM_PAGE_SIZE = 500
# The integration API tolerates 1.1 seconds between requests, where the query API needs 3.
INTEGRATION_INTERVAL_RATIO = 1.1 / 3
# The portals whose notices have the ids of PNCP.
CONTROL_NUMBER_SOURCES = ("pncp", "compras_gov")

logger = structlog.get_logger()


def create_query_client(
    services: Services, check_request: Callable[[], None] | None = None
) -> PortalClient:
    settings = services.settings
    return PortalClient(
        services,
        api_name="pncp_query",
        base_url=f"{settings.pncp_base_url}/api/consulta/v1",
        request_interval_seconds=settings.pncp_request_interval_seconds,
        retry_delay_seconds=settings.pncp_retry_delay_seconds,
        check_request=check_request,
    )


class PncpConnector:
    name = "pncp"
    schedule = SyncSchedule(
        poll_interval=timedelta(minutes=4),
        poll=None,
        # The update list adds the recent notices whose proposal period has not started.
        first_load=(
            RelativeWindow(ListKind.DEADLINE, 0, 365),
            RelativeWindow(ListKind.UPDATED, -2, 0),
        ),
        nightly=RelativeWindow(ListKind.UPDATED, -2, -1),
    )

    def __init__(self, services: Services) -> None:
        settings = services.settings
        interval_seconds = settings.pncp_request_interval_seconds
        self._query_client = create_query_client(services)
        self._integration_client = PortalClient(
            services,
            api_name="pncp_integration",
            base_url=f"{settings.pncp_base_url}/api/pncp/v1",
            request_interval_seconds=interval_seconds * INTEGRATION_INTERVAL_RATIO,
            retry_delay_seconds=settings.pncp_retry_delay_seconds,
        )
        self._modality_codes = set(MODALITY_LABELS)
        self._modalities_read_on: date | None = None

    def list_modality_codes(self) -> list[int]:
        """Return the known codes, and any that PNCP has added. Its table is read once a day."""
        if self._modalities_read_on != get_today():
            self._modalities_read_on = get_today()
            try:
                payload = self._integration_client.fetch_json("/modalidades", statusAtivo="true")
                self._modality_codes.update(
                    parse_valid_records(
                        require_array(payload), lambda row: FieldReader(row).require_integer("id")
                    )
                )
            except PortalError as error:
                logger.warning("modalities_not_read", reason=str(error))
        return sorted(self._modality_codes)

    def fetch_page(self, query: ListQuery, page_number: int) -> RecordPage:
        dates = {"dataFinal": f"{query.end_date:%Y%m%d}"}
        if query.kind is not ListKind.DEADLINE:
            dates["dataInicial"] = f"{query.start_date:%Y%m%d}"
        payload = self._query_client.fetch_json(
            LIST_PATHS[query.kind],
            **dates,
            codigoModalidadeContratacao=query.modality_code,
            pagina=page_number,
            tamanhoPagina=PAGE_SIZE,
        )
        page = PAGE_FORMAT.parse_page(payload, parse_notice)
        if isinstance(payload, dict) and payload.get("numeroPagina", page_number) != page_number:
            # The entries of another page could end a poll before it reaches the cursor.
            return replace(page, records=[], invalid_ids=[])
        return page

    def build_notice_condition(self) -> ColumnElement[bool]:
        return Notice.source.in_(CONTROL_NUMBER_SOURCES)

    def get_fetchers(self) -> dict[FetchKind, Fetcher]:
        return {FetchKind.DETAILS: self.fetch_details, FetchKind.RECORD: self.fetch_record}

    def fetch_details(self, notice: Notice) -> NoticeDetails:
        path = _build_notice_path(notice)
        items = self._fetch_array(f"{path}/itens", ITEM_PAGE_SIZE)
        try:
            files = self._fetch_array(f"{path}/arquivos", PAGE_SIZE)
            if files == [] and notice.attachments:
                # An empty answer sent by mistake would make every file seem new at the next fetch.
                files = self._fetch_array(f"{path}/arquivos", PAGE_SIZE)
        except PortalUnavailableError as error:
            logger.warning("files_not_read", notice_id=notice.id, reason=str(error))
            return replace(parse_details(items, None), is_partial=True)
        # A 404 comes for a deleted notice and, at times, for an existing one.
        return replace(parse_details(items, files), is_not_found=items is None or files is None)

    def fetch_record(self, notice: Notice) -> NoticeDetails:
        try:
            payload = self._query_client.fetch_json(_build_notice_path(notice))
            return NoticeDetails(record=parse_notice(payload))
        except PortalRequestError as error:
            if error.status_code == HTTPStatus.GONE:
                return NoticeDetails(is_withdrawn=True)
            raise

    def fetch_results(self, notice: Notice, item_number: int) -> list[object]:
        path = f"{_build_notice_path(notice)}/itens/{item_number}/resultados"
        return require_array(self._integration_client.fetch_json(path))

    def _fetch_array(self, path: str, page_size: int) -> list[object] | None:
        """Return the entries of every page, or None after a 404."""

        def fetch_entries(page_number: int) -> tuple[list[object], bool]:
            client = self._integration_client
            payload = client.fetch_json(path, pagina=page_number, tamanhoPagina=page_size)
            entries = require_array(payload)
            return entries, len(entries) == page_size

        try:
            return list(iterate_entries(fetch_entries))
        except PortalRequestError as error:
            if error.status_code == HTTPStatus.NOT_FOUND:
                return None
            raise


def _build_notice_path(notice: Notice) -> str:
    cnpj, year, sequence = split_control_number(notice.id)
    return f"/orgaos/{cnpj}/compras/{year}/{sequence}"
