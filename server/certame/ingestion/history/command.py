"""The sync-results command."""

from datetime import date

import typer
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from certame.core.clock import get_today
from certame.core.locks import try_advisory_lock
from certame.core.services import Services
from certame.ingestion.commands import MAX_PAGE_ROUND_COUNT, check_date_range, exit_on_errors
from certame.ingestion.errors import IncompleteListError, PortalError, PortalUnavailableError
from certame.ingestion.history.compras_gov_lists import ComprasGovResultLists
from certame.ingestion.history.reader import HistoryLists, build_day_windows, store_next_page
from certame.ingestion.list_reader import advance_window
from certame.ingestion.models import ListKind, SyncWindow
from certame.ingestion.progress import Progress

QUEUE_NAME = "compras_gov_sync"
# The items come first: their awards then describe the results of this day and of later ones.
LIST_KINDS = (ListKind.AWARDED_ITEMS, ListKind.RESULTS)


def sync_results(services: Services, portal: str, start_date: date, end_date: date) -> None:
    if portal.lower().replace("-", "_") != ComprasGovResultLists.portal:
        raise typer.BadParameter(
            f"Portal {portal!r} has no list of results; expected compras_gov. "
            "The worker reads PNCP's results for the stored notices."
        )
    check_date_range(start_date, end_date)
    with try_advisory_lock(services.engine, QUEUE_NAME) as lock_connection:
        if lock_connection is None:
            exit_on_errors(["Another sync-results is running; wait for it to end."])
        with services.session_factory() as session:
            lists = ComprasGovResultLists(services)
            exit_on_errors(_read_days(session, lists, start_date, min(end_date, get_today())))


def _read_days(
    session: Session, lists: HistoryLists, start_date: date, end_date: date
) -> list[str]:
    """Read the days that an interrupted run has not read, and return the errors."""
    is_in_range = (SyncWindow.portal == QUEUE_NAME) & SyncWindow.start_date.between(
        start_date, end_date
    )
    stored_windows = {
        (window.kind, window.start_date): window
        for window in session.scalars(select(SyncWindow).where(is_in_range))
    }
    day_count = (end_date - start_date).days + 1
    action = "Resuming" if stored_windows else "Reading"
    typer.echo(f"{action} the results of {lists.portal} from {start_date} to {end_date}")
    progress = Progress()
    for new_window in build_day_windows(QUEUE_NAME, LIST_KINDS, start_date, end_date):
        window = stored_windows.get((new_window.kind, new_window.start_date), new_window)
        if window.is_complete:
            continue
        try:
            _read_window(session, lists, window, progress)
        except PortalError as error:
            progress.report_counts()
            return [f"{error}\nThe sync stopped at {window.start_date}; repeat it to resume."]
        if window.kind is LIST_KINDS[-1]:
            day_number = (window.start_date - start_date).days + 1
            typer.echo(f"{window.start_date} is stored: day {day_number} of {day_count}")
    session.execute(delete(SyncWindow).where(is_in_range))
    session.commit()
    progress.report_counts()
    return []


def _read_window(
    session: Session, lists: HistoryLists, window: SyncWindow, progress: Progress
) -> None:
    """Read `window` to its end, committing its position after each page."""
    session.add(window)
    failed_round_count = 0
    while not window.is_complete:
        session.commit()
        try:
            page, changed_count = store_next_page(lists, window)
            progress.add_counts(len(page.entries), changed_count)
            failed_round_count = 0
            window.is_complete = advance_window(window, page)
        except IncompleteListError as error:
            # This portal's paging always loses a few rows, which the other list mostly supplies.
            typer.echo(f"Warning: {error}", err=True)
            window.is_complete = True
        except PortalUnavailableError as error:
            failed_round_count += 1
            if failed_round_count == MAX_PAGE_ROUND_COUNT:
                raise
            typer.echo(f"Retrying: {error}", err=True)
    window.seen_ids = []
    session.commit()
