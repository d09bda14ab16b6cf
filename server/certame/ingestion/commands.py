"""The import-notices, import-results and sync-portal commands."""

from collections.abc import Iterator
from datetime import date, timedelta
from functools import partial
from pathlib import Path

import typer
from sqlalchemy import text

from certame.classification.service import classify_pending_notices
from certame.core.clock import get_now, get_today
from certame.core.jobs import process_batches
from certame.core.services import Services
from certame.ingestion.connectors.factory import CONNECTOR_FACTORIES
from certame.ingestion.connectors.interface import Connector, ListQuery
from certame.ingestion.errors import (
    IncompleteListError,
    PortalError,
    PortalUnavailableError,
    RecordFileError,
)
from certame.ingestion.import_batches import iterate_batches
from certame.ingestion.item_import import iterate_item_batches, merge_items
from certame.ingestion.list_reader import build_window, iterate_pages
from certame.ingestion.models import ListKind
from certame.ingestion.progress import Progress
from certame.ingestion.record_file import iterate_records, parse_item_line
from certame.ingestion.records import ItemRecord, NoticeRecord
from certame.ingestion.result_import import import_result_file
from certame.ingestion.service import lock_portal_state
from certame.ingestion.store import store_records
from certame.matching.locks import wait_for_running_batches
from certame.matching.service import match_pending_notices

MIN_ANALYZED_CHANGE_COUNT = 1000
SYNC_WINDOW_DAY_COUNT = 7
# A mistyped year would otherwise send requests for days. PNCP opened in 2021.
EARLIEST_SYNC_DATE = date(2021, 1, 1)
MAX_SYNC_LOOKAHEAD = timedelta(days=730)
# Each of these rounds includes the HTTP client's own retries.
MAX_PAGE_ROUND_COUNT = 4


def import_notices(
    services: Services, path: Path, items_path: Path | None = None, results_path: Path | None = None
) -> None:
    progress = Progress()
    errors = _import_records(services, path, progress)
    progress.report_counts()
    if items_path:
        errors += _import_items(services, items_path)
    if results_path:
        errors += import_result_file(services.session_factory, results_path, path, items_path)
    _finish_command(services, progress.changed_count, errors)


def import_results(
    services: Services, path: Path, notices_path: Path | None, items_path: Path | None
) -> None:
    exit_on_errors(import_result_file(services.session_factory, path, notices_path, items_path))


def _import_records(services: Services, path: Path, progress: Progress) -> list[str]:
    """Store the notices of `path`, and return the errors that make the import fail."""
    try:
        for batch in iterate_batches(path):
            for message in batch.line_errors:
                progress.report_skip(message)
            notices = batch.notices_by_record
            with services.session_factory.begin() as session:
                changed_count = store_records(session, notices, notices.__getitem__)
            progress.add_counts(batch.record_count, changed_count)
    except RecordFileError as error:
        return [str(error)]
    if not progress.read_count:
        return [f"{path} has no valid record; expected one PNCP record a line, as JSON."]
    return []


def _import_items(services: Services, path: Path) -> list[str]:
    """Store the items of `path`, and return the errors that make the import fail."""
    progress = Progress("items")
    errors = []

    def iterate_items() -> Iterator[tuple[str, ItemRecord]]:
        try:
            yield from iterate_records(path, parse_item_line, progress.report_skip)
        except RecordFileError as error:
            errors.append(str(error))

    for batch in iterate_item_batches(iterate_items()):
        with services.session_factory.begin() as session:
            changed_counts = merge_items(session, batch)
        for notice_id, items in batch.items():
            if notice_id in changed_counts:
                progress.add_counts(len(items), changed_counts[notice_id])
            else:
                progress.report_skip(f"Items of {notice_id} skipped: no such notice", len(items))
    progress.report_counts()
    if not progress.read_count and not errors:
        errors.append(
            f"{path} has no valid item of a stored notice; expected one PNCP item a line, as JSON, "
            "with its numeroControlePNCP."
        )
    return errors


def sync_portal(services: Services, portal: str, start_date: date, end_date: date) -> None:
    create_connector = CONNECTOR_FACTORIES.get(portal.lower().replace("-", "_"))
    if create_connector is None:
        raise typer.BadParameter(
            f"Portal {portal!r} is not one of {', '.join(CONNECTOR_FACTORIES)}."
        )
    check_date_range(start_date, end_date)

    connector = create_connector(services)
    progress = Progress()
    errors = []
    typer.echo(f"Reading {connector.name} from {start_date} to {end_date}")
    for query in _iterate_queries(connector, start_date, end_date):
        try:
            _store_list(services, connector, query, progress)
        except PortalError as error:
            errors.append(f"{error}\nThe sync is incomplete; repeat it --from {query.start_date}.")
            if not isinstance(error, IncompleteListError):
                break
    if not errors and start_date <= get_today() <= end_date:
        with services.session_factory.begin() as session:
            lock_portal_state(session, connector.name).last_read_at = get_now()
    progress.report_counts()
    _finish_command(services, progress.changed_count, errors)


def check_date_range(start_date: date, end_date: date) -> None:
    if start_date > end_date:
        raise typer.BadParameter(f"--from {start_date} is after --to {end_date}.")
    if start_date < EARLIEST_SYNC_DATE or end_date > get_today() + MAX_SYNC_LOOKAHEAD:
        raise typer.BadParameter(
            f"--from {start_date} and --to {end_date} must be between {EARLIEST_SYNC_DATE} and "
            f"{get_today() + MAX_SYNC_LOOKAHEAD}."
        )


def _iterate_queries(connector: Connector, start_date: date, end_date: date) -> Iterator[ListQuery]:
    for offset in range(0, (end_date - start_date).days + 1, SYNC_WINDOW_DAY_COUNT):
        window_start = start_date + timedelta(days=offset)
        window_end = min(window_start + timedelta(days=SYNC_WINDOW_DAY_COUNT - 1), end_date)
        for modality_code in connector.list_modality_codes():
            yield ListQuery(ListKind.PUBLISHED, modality_code, window_start, window_end)


def _store_list(
    services: Services, connector: Connector, query: ListQuery, progress: Progress
) -> None:
    window = build_window(connector.name, query)
    stored_records: set[NoticeRecord] = set()
    failed_round_count = 0
    while True:
        try:
            for page in iterate_pages(connector, window):
                failed_round_count = 0
                records = [record for record in page.records if record not in stored_records]
                with services.session_factory.begin() as session:
                    progress.add_counts(len(records), store_records(session, records))
                stored_records.update(records)
            break
        except PortalUnavailableError as error:
            failed_round_count += 1
            if failed_round_count == MAX_PAGE_ROUND_COUNT:
                raise
            typer.echo(f"Retrying: {error}", err=True)
    progress.skipped_count += len(window.seen_ids) - len({record.id for record in stored_records})


def _finish_command(services: Services, changed_count: int, errors: list[str]) -> None:
    """Match what was stored, then exit with status 1 if there are `errors`."""
    if changed_count >= MIN_ANALYZED_CHANGE_COUNT:
        # Until autovacuum ran, queries would be planned for the table as it was before the load.
        with services.session_factory.begin() as session:
            session.execute(text("ANALYZE notices, notice_items"))
    process_batches(services.session_factory, classify_pending_notices)
    match_batch = partial(match_pending_notices, ai=services.ai)
    notice_count = process_batches(services.session_factory, match_batch)
    with services.session_factory.begin() as session:
        # A worker can have claimed some of the notices.
        wait_for_running_batches(session)
    typer.echo(f"{notice_count} notices compared with the monitoring rules")
    exit_on_errors(errors)


def exit_on_errors(errors: list[str]) -> None:
    if errors:
        typer.echo("\n".join(f"Error: {error}" for error in dict.fromkeys(errors)), err=True)
        raise typer.Exit(1)
