"""Imports a file of results, researched prices, contracts and price registers, in any mix."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import closing
from itertools import islice
from pathlib import Path
from typing import TypeVar

from sqlalchemy import text
from sqlalchemy.orm import Session, sessionmaker

from certame.awards.contract_store import store_contracts
from certame.awards.models import AwardSource
from certame.awards.records import ContractRecord, ItemKey, ItemResults, PriceRecord, ResultRecord
from certame.awards.rows import find_result_date
from certame.awards.store import store_prices, store_results
from certame.ingestion.connectors.compras_gov_results import parse_price
from certame.ingestion.connectors.pncp_contracts import parse_contract, parse_price_register
from certame.ingestion.connectors.pncp_results import parse_item_result, parse_purchase
from certame.ingestion.errors import RecordFileError
from certame.ingestion.progress import Progress
from certame.ingestion.record_file import decode_line, iterate_records, parse_item_line
from certame.ingestion.result_context import build_awarded_item, load_awarded_items, load_purchases
from certame.ingestion.result_spool import ResultSpool, SpooledItem

RecordT = TypeVar("RecordT")
FileRecord = tuple[ItemKey, ResultRecord] | PriceRecord | ContractRecord | None

BATCH_SIZE = 2000
# A field that only one kind of record has. Any other line is read as a result.
PARSERS_BY_FIELD: dict[str, Callable[[object], FileRecord]] = {
    "precoUnitario": parse_price,
    "vigenciaFim": parse_price_register,
    "anoContrato": parse_contract,
    "dataVigenciaFim": parse_contract,
}


def import_result_file(
    session_factory: sessionmaker[Session],
    path: Path,
    notices_path: Path | None = None,
    items_path: Path | None = None,
) -> list[str]:
    """Store the records of `path`, printing the progress. Return the errors that make it fail.

    A result takes its purchase and item from the other two files, or else from the database.
    """
    with closing(ResultSpool()) as spool:
        result_import = ResultImport(session_factory, spool)
        result_import.read_records(path)
        if spool.result_count:
            result_import.read_context(notices_path, items_path)
            result_import.store_spooled_results()
    result_import.progress.report_counts()
    if not result_import.progress.read_count and not result_import.errors:
        return [
            f"{path} has no usable record; expected one PNCP result of a known item, contract or "
            "price register, or one price of Compras.gov.br, a line, as JSON."
        ]
    return result_import.errors


class ResultImport:
    def __init__(self, session_factory: sessionmaker[Session], spool: ResultSpool) -> None:
        self._session_factory = session_factory
        self._spool = spool
        self._analyzed_count = 0
        self.progress = Progress("results")
        self.errors: list[str] = []

    def read_records(self, path: Path) -> None:
        """Store the prices and contracts of `path`, and spool its results."""
        for batch in _split_batches(self._iterate_file(path, _parse_line, is_main_file=True)):
            prices, contracts = [], []
            for record in batch:
                if isinstance(record, tuple):
                    self._spool.add_result(*record)
                elif isinstance(record, PriceRecord):
                    prices.append(record)
                elif record:
                    contracts.append(record)
            with self._session_factory.begin() as session:
                changed_count = store_prices(session, prices) if prices else 0
                changed_count += store_contracts(session, contracts) if contracts else 0
            self._add_counts(len(prices) + len(contracts) + batch.count(None), changed_count)

    def read_context(self, notices_path: Path | None, items_path: Path | None) -> None:
        if notices_path:
            self._spool.add_purchases(
                self._iterate_file(notices_path, lambda line: parse_purchase(decode_line(line)))
            )
        if items_path:
            items = self._iterate_file(items_path, parse_item_line)
            self._spool.add_items((key, build_awarded_item(item)) for key, item in items)

    def store_spooled_results(self) -> None:
        for batch in _split_batches(self._spool.iterate_items()):
            with self._session_factory.begin() as session:
                entries = self._build_entries(session, batch)
                changed_count = store_results(session, AwardSource.PNCP, entries)
            self._add_counts(sum(len(entry.results) for entry in entries), changed_count)

    def _build_entries(self, session: Session, batch: list[SpooledItem]) -> list[ItemResults]:
        purchases = load_purchases(session, {each.key[0] for each in batch if not each.purchase})
        items = load_awarded_items(session, [each.key for each in batch if not each.item])
        entries = []
        for spooled in batch:
            purchase_id, number = spooled.key
            purchase = spooled.purchase or purchases.get(purchase_id)
            item = spooled.item or items.get(spooled.key)
            if not (purchase and item):
                reason = f"no such {'item' if purchase else 'notice'}"
            elif not any(find_result_date(purchase, result) for result in spooled.results):
                reason = "neither they nor the notice have a date between 2000 and today"
            else:
                entries.append(ItemResults(purchase, item, spooled.results))
                continue
            message = f"Results of item {number} of {purchase_id} skipped: {reason}"
            self.progress.report_skip(message, len(spooled.results))
        return entries

    def _iterate_file(
        self, path: Path, parse_record: Callable[[bytes], RecordT], *, is_main_file: bool = False
    ) -> Iterator[RecordT]:
        # An invalid notice or item is reported with the results that lack it.
        report_skip = self.progress.report_skip if is_main_file else lambda _message: None
        try:
            yield from iterate_records(path, parse_record, report_skip)
        except RecordFileError as error:
            self.errors.append(str(error))

    def _add_counts(self, read_count: int, changed_count: int) -> None:
        self.progress.add_counts(read_count, changed_count)
        # A lookup planned for the tables as they were before the load would scan all their rows.
        if self.progress.changed_count > max(2 * self._analyzed_count, BATCH_SIZE):
            self._analyzed_count = self.progress.changed_count
            with self._session_factory.begin() as session:
                session.execute(text("ANALYZE awards, contracts, withdrawn_results"))


def _parse_line(line: bytes) -> FileRecord:
    payload = decode_line(line)
    for name, parse_record in PARSERS_BY_FIELD.items():
        if isinstance(payload, dict) and name in payload:
            return parse_record(payload)
    return parse_item_result(payload)


def _split_batches(records: Iterable[RecordT]) -> Iterator[list[RecordT]]:
    iterator = iter(records)
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch
