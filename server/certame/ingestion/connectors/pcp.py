"""Portal de Compras Públicas: a private portal that has challenges, and tenders that PNCP lacks."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy import ColumnElement

from certame.core.services import Services
from certame.ingestion.connectors import pcp_records
from certame.ingestion.connectors.fields import FieldReader
from certame.ingestion.connectors.interface import Fetcher, ListQuery, RelativeWindow, SyncSchedule
from certame.ingestion.connectors.pages import (
    PageFormat,
    RecordPage,
    iterate_entries,
    require_array,
)
from certame.ingestion.connectors.parsing import parse_valid_records
from certame.ingestion.models import FetchKind, ListKind
from certame.ingestion.portal_client import PortalClient
from certame.ingestion.records import ItemRecord, NoticeDetails
from certame.notices.models import Notice

PAGE_SIZE = 50
PAGE_FORMAT = PageFormat("result", "codigoLicitacao", "total", "pageCount", PAGE_SIZE)
# The only known date filter selects by the day of the bidding session.
SESSION_DATE_FILTER = 1
# The list has no modality filter.
ALL_MODALITIES_CODE = 0


class PcpConnector:
    name = "pcp"
    schedule = SyncSchedule(
        poll_interval=timedelta(minutes=10),
        poll=RelativeWindow(ListKind.DEADLINE, 0, 90),
        first_load=(RelativeWindow(ListKind.DEADLINE, 91, 365),),
        nightly=RelativeWindow(ListKind.DEADLINE, -7, 365),
    )

    def __init__(self, services: Services) -> None:
        self._client = PortalClient(
            services,
            api_name=self.name,
            base_url=f"{services.settings.pcp_base_url}/v2/licitacao",
            request_interval_seconds=services.settings.pcp_request_interval_seconds,
            retry_delay_seconds=services.settings.pcp_retry_delay_seconds,
        )

    def list_modality_codes(self) -> list[int]:
        return [ALL_MODALITIES_CODE]

    def fetch_page(self, query: ListQuery, page_number: int) -> RecordPage:
        payload = self._client.fetch_json(
            "/processos",
            tipoData=SESSION_DATE_FILTER,
            dataInicial=query.start_date.isoformat(),
            dataFinal=query.end_date.isoformat(),
            pagina=page_number,
            limitePagina=PAGE_SIZE,
        )
        return PAGE_FORMAT.parse_page(payload, pcp_records.parse_notice)

    def build_notice_condition(self) -> ColumnElement[bool]:
        return Notice.pcp_id.is_not(None)

    def get_fetchers(self) -> dict[FetchKind, Fetcher]:
        return {FetchKind.DETAILS: self.fetch_details}

    def fetch_details(self, notice: Notice) -> NoticeDetails:
        payload = self._client.fetch_json(f"/{notice.pcp_id}/documentos/processo")
        documents = parse_valid_records(require_array(payload), pcp_records.parse_document)
        challenge_titles = [file.title for file, is_challenge in documents if is_challenge]
        if notice.source != self.name:
            # PNCP's record of the same tender lacks only the challenges.
            return NoticeDetails(challenge_titles=challenge_titles)

        path = (notice.source_url or "").removeprefix(pcp_records.PROCESS_URL_PREFIX)
        fields = FieldReader(self._client.fetch_json(path))
        items = self._fetch_items(notice)
        return NoticeDetails(
            record=pcp_records.parse_detail(fields, notice, items),
            items=items,
            attachments=[file for file, _ in documents if file.url],
            challenge_titles=challenge_titles,
            challenge_deadline=fields.read_instant("dataHoraLimiteImpugnacoes"),
        )

    def _fetch_items(self, notice: Notice) -> list[ItemRecord]:
        has_lots = False

        def fetch_entries(page_number: int) -> tuple[list[object], bool]:
            nonlocal has_lots
            payload = self._client.fetch_json(f"/{notice.pcp_id}/itens", pagina=page_number)
            fields = FieldReader(payload or {})
            has_lots = bool(fields.read_boolean("isLote"))
            page = fields.read_object("lotes" if has_lots else "itens")
            entries = page.read_list("result") or []
            return entries, page_number < (page.read_integer("pageCount") or 0)

        entries = list(iterate_entries(fetch_entries))
        if has_lots:
            lots = enumerate(entries, start=1)
            items = [item for number, lot in lots for item in pcp_records.parse_lot(lot, number)]
        else:
            items = parse_valid_records(entries, pcp_records.parse_item)
        if len({item.number for item in items}) == len(items):
            return items
        # Each lot can number its items from 1.
        return [replace(item, number=number) for number, item in enumerate(items, start=1)]
