"""Compras.gov.br's lists of awarded items and of results.

An item names one winner but no buyer, and a result has neither description nor buyer. What the
database lacks comes from the day's list of purchases, or else from one request for the purchase.
"""

from collections.abc import Callable, Iterable, Sequence
from datetime import date, timedelta
from functools import lru_cache, partial

import structlog

from certame.awards.records import AwardedItem, Buyer, ItemKey, Purchase, ResultRecord
from certame.core.services import Services
from certame.ingestion.connectors import compras_gov
from certame.ingestion.connectors.compras_gov import PAGE_FORMAT, PAGE_SIZE, fetch_purchase_entries
from certame.ingestion.connectors.compras_gov_results import (
    ItemSummary,
    parse_item_result,
    parse_item_summary,
    parse_purchase,
)
from certame.ingestion.connectors.interface import ListQuery
from certame.ingestion.connectors.pages import EntryPage, iterate_entries
from certame.ingestion.connectors.parsing import parse_valid_records
from certame.ingestion.connectors.pncp_records import split_control_number
from certame.ingestion.errors import PortalRequestError
from certame.ingestion.models import ListKind
from certame.ingestion.result_context import load_awarded_items, load_purchases
from certame.ingestion.result_store import store_copied_results

PURCHASE_PATH = "/modulo-contratacoes/1.1_consultarContratacoes_PNCP_14133_Id"
ITEM_LIST_PATH = "/modulo-contratacoes/2_consultarItensContratacoes_PNCP_14133"
RESULT_LIST_PATH = "/modulo-contratacoes/3_consultarResultadoItensContratacoes_PNCP_14133"

logger = structlog.get_logger()


class ComprasGovResultLists:
    portal = "compras_gov"
    kinds: Sequence[ListKind] = (ListKind.RESULTS,)
    # Records appear here up to a month late.
    first_load_day_count = 35
    nightly_day_count = 35

    def __init__(self, services: Services, check_request: Callable[[], None] | None = None) -> None:
        self._session_factory = services.session_factory
        self._client = compras_gov.create_client(services, check_request)
        self._get_day_purchases = lru_cache(maxsize=1)(self._fetch_day_purchases)

    def fetch_page(self, kind: ListKind, day: date, page_number: int) -> EntryPage:
        fetch_json = partial(self._client.fetch_json, pagina=page_number, tamanhoPagina=PAGE_SIZE)
        if kind is ListKind.RESULTS:
            # The final date is inclusive on this route, and exclusive on the other.
            payload = fetch_json(
                RESULT_LIST_PATH,
                dataResultadoPncpInicial=day.isoformat(),
                dataResultadoPncpFinal=day.isoformat(),
            )
        else:
            payload = fetch_json(
                ITEM_LIST_PATH,
                dataInclusaoPncpInicial=day.isoformat(),
                dataInclusaoPncpFinal=(day + timedelta(days=1)).isoformat(),
                temResultado="true",
            )
        return PAGE_FORMAT.read_page(payload)

    def store_page(self, kind: ListKind, day: date, page: EntryPage) -> int:
        if kind is ListKind.RESULTS:
            return self._store_results(parse_valid_records(page.entries, parse_item_result), {}, {})
        summaries = _parse_latest_summaries(page.entries)
        results = [(summary.key, summary.result) for summary in summaries if summary.result]
        items = {summary.key: summary.item for summary in summaries}
        return self._store_results(results, self._get_day_purchases(day), items)

    def _store_results(
        self,
        results: list[tuple[ItemKey, ResultRecord]],
        purchases: dict[str, Purchase],
        items: dict[ItemKey, AwardedItem],
    ) -> int:
        """Store each purchase that needs a request on its own, so that a failure repeats none."""
        keys = {key for key, result in results if result.can_win()}
        with self._session_factory.begin() as session:
            purchases = purchases | load_purchases(session, {key[0] for key in keys} - {*purchases})
            items = items | load_awarded_items(session, keys - {*items})
            unknown_ids = {key[0] for key in keys if key[0] not in purchases or key not in items}
            known_results = [pair for pair in results if pair[0][0] not in unknown_ids]
            changed_count = store_copied_results(session, known_results, purchases, items)
        for purchase_id in sorted(unknown_ids):
            if purchase_id not in purchases:
                purchases[purchase_id] = self._fetch_purchase(purchase_id)
            own_keys = {key for key in keys if key[0] == purchase_id}
            if own_keys - {*items}:
                items |= self._fetch_items(purchase_id)
            for _, number in sorted(own_keys - {*items}):
                record = f"result of item {number} of {purchase_id}"
                logger.warning("record_skipped", reason="the item is not published", record=record)
            own_results = [pair for pair in results if pair[0][0] == purchase_id]
            with self._session_factory.begin() as session:
                changed_count += store_copied_results(session, own_results, purchases, items)
        return changed_count

    def _fetch_day_purchases(self, day: date) -> dict[str, Purchase]:
        def fetch_entries(query: ListQuery, page_number: int) -> tuple[list[object], bool]:
            payload = compras_gov.fetch_notice_page(self._client, query, page_number)
            page = PAGE_FORMAT.read_page(payload)
            return page.entries, page_number < page.page_count

        queries = [
            ListQuery(ListKind.PUBLISHED, code, day, day) for code in compras_gov.MODALITY_CODES
        ]
        entries = (
            entry for each in queries for entry in iterate_entries(partial(fetch_entries, each))
        )
        try:
            return {str(each.id): each for each in parse_valid_records(entries, parse_purchase)}
        except PortalRequestError as error:
            logger.warning("purchases_not_listed", day=str(day), reason=str(error))
            return {}

    def _fetch_purchase(self, purchase_id: str) -> Purchase:
        """If the portal lacks the purchase, its control number still has the buyer's CNPJ."""
        entries = self._fetch_entries(PURCHASE_PATH, purchase_id)
        purchases = {each.id: each for each in parse_valid_records(entries, parse_purchase)}
        cnpj, _, _ = split_control_number(purchase_id)
        return purchases.get(purchase_id) or Purchase(id=purchase_id, buyer=Buyer(buyer_cnpj=cnpj))

    def _fetch_items(self, purchase_id: str) -> dict[ItemKey, AwardedItem]:
        entries = self._fetch_entries(compras_gov.ITEMS_PATH, purchase_id)
        return {summary.key: summary.item for summary in _parse_latest_summaries(entries)}

    def _fetch_entries(self, path: str, purchase_id: str) -> list[object]:
        try:
            return fetch_purchase_entries(self._client, path, purchase_id)
        except PortalRequestError as error:
            logger.warning("purchase_not_read", purchase_id=purchase_id, reason=str(error))
            return []


def _parse_latest_summaries(entries: Iterable[object]) -> list[ItemSummary]:
    summaries = parse_valid_records(entries, parse_item_summary)
    summaries.sort(key=lambda summary: summary.version)
    return list({summary.key: summary for summary in summaries}.values())
