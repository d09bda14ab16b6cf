"""PNCP's lists of contracts and price registers. Neither can be filtered by end date."""

from collections.abc import Callable, Sequence
from dataclasses import replace
from datetime import date

from certame.awards.contract_store import store_contracts
from certame.core.services import Services
from certame.ingestion.connectors import pncp
from certame.ingestion.connectors.pages import EntryPage
from certame.ingestion.connectors.parsing import parse_valid_records
from certame.ingestion.connectors.pncp_contracts import parse_contract, parse_price_register
from certame.ingestion.models import ListKind

PAGE_FORMAT = replace(pncp.PAGE_FORMAT, page_size=500)
PATHS = {
    ListKind.CONTRACTS: "/contratos/atualizacao",
    ListKind.PRICE_REGISTERS: "/atas/atualizacao",
}
PARSERS = {ListKind.CONTRACTS: parse_contract, ListKind.PRICE_REGISTERS: parse_price_register}


class PncpContractLists:
    portal = "pncp"
    kinds: Sequence[ListKind] = tuple(PATHS)
    # A price register lasts a year, and can be extended by another.
    first_load_day_count = 730
    nightly_day_count = 1

    def __init__(self, services: Services, check_request: Callable[[], None] | None = None) -> None:
        self._session_factory = services.session_factory
        self._client = pncp.create_query_client(services, check_request)

    def fetch_page(self, kind: ListKind, day: date, page_number: int) -> EntryPage:
        payload = self._client.fetch_json(
            PATHS[kind],
            dataInicial=f"{day:%Y%m%d}",
            dataFinal=f"{day:%Y%m%d}",
            pagina=page_number,
            tamanhoPagina=PAGE_FORMAT.page_size,
        )
        return PAGE_FORMAT.read_page(payload)

    def store_page(self, kind: ListKind, day: date, page: EntryPage) -> int:
        records = parse_valid_records(page.entries, PARSERS[kind])
        with self._session_factory.begin() as session:
            return store_contracts(session, filter(None, records))
