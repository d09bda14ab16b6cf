"""What the synchronization needs from a portal."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Protocol

from sqlalchemy import ColumnElement

from certame.ingestion.connectors.pages import RecordPage
from certame.ingestion.models import FetchKind, ListKind
from certame.ingestion.records import NoticeDetails
from certame.notices.models import Notice

Fetcher = Callable[[Notice], NoticeDetails]


@dataclass(frozen=True)
class ListQuery:
    """Both dates are inclusive, and `modality_code` is the portal's own."""

    kind: ListKind
    modality_code: int
    start_date: date
    end_date: date


@dataclass(frozen=True)
class RelativeWindow:
    """A list's date range, in days from today."""

    kind: ListKind
    start_offset: int
    end_offset: int

    def build_query(self, modality_code: int, today: date) -> ListQuery:
        start_date = today + timedelta(days=self.start_offset)
        end_date = today + timedelta(days=self.end_offset)
        return ListQuery(self.kind, modality_code, start_date, end_date)


@dataclass(frozen=True)
class SyncSchedule:
    poll_interval: timedelta
    # None for a portal that lists notices by update time, which is polled from a cursor.
    poll: RelativeWindow | None
    first_load: tuple[RelativeWindow, ...]
    nightly: RelativeWindow


class Connector(Protocol):
    name: str
    schedule: SyncSchedule

    def list_modality_codes(self) -> list[int]: ...

    def fetch_page(self, query: ListQuery, page_number: int) -> RecordPage: ...

    def build_notice_condition(self) -> ColumnElement[bool]:
        """Return the SQL condition for the notices that the fetchers can read."""

    def get_fetchers(self) -> dict[FetchKind, Fetcher]:
        """Return the function for DETAILS and, if the portal has a separate API for it, RECORD."""
