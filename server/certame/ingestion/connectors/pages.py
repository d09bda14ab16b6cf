"""Reads the paged responses of the portals."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from hashlib import blake2b

from certame.ingestion.connectors.fields import FieldReader
from certame.ingestion.connectors.parsing import parse_valid_records
from certame.ingestion.errors import InvalidRecordError, PortalUnavailableError
from certame.ingestion.records import NoticeRecord

MAX_DETAIL_PAGE_COUNT = 500


@dataclass(frozen=True)
class RecordPage:
    records: list[NoticeRecord]
    # The portal's ids of the entries that are not valid records.
    invalid_ids: list[str]
    total_count: int
    page_count: int
    page_size: int

    def list_entry_ids(self) -> list[str]:
        return [record.id for record in self.records] + self.invalid_ids


@dataclass(frozen=True)
class EntryPage:
    """A page of a list of anything but notices, not yet parsed."""

    entries: list[object]
    total_count: int
    page_count: int
    page_size: int

    def list_entry_ids(self) -> list[str]:
        """Return a digest of each entry, since a list can hold several versions under one id."""
        return [blake2b(ascii(entry).encode(), digest_size=8).hexdigest() for entry in self.entries]


@dataclass(frozen=True)
class PageFormat:
    """The field names of a portal's list response, and how many entries a full page has."""

    entries: str
    entry_id: str
    total_count: str
    page_count: str
    page_size: int

    def read_entries(self, payload: object) -> tuple[list[object], int, int]:
        """Return the entries, the total count and the page count. A None payload is empty."""
        if payload is None:
            return [], 0, 0
        try:
            fields = FieldReader(payload)
            entries = fields.read_list(self.entries)
            if entries is None:
                raise fields.create_error(self.entries, "an array")
            total_count = fields.require_integer(self.total_count)
            return entries, total_count, fields.require_integer(self.page_count)
        except InvalidRecordError as error:
            raise PortalUnavailableError(f"The list response is malformed: {error}") from error

    def read_page(self, payload: object) -> EntryPage:
        return EntryPage(*self.read_entries(payload), self.page_size)

    def parse_page(
        self, payload: object, parse_record: Callable[[object], NoticeRecord]
    ) -> RecordPage:
        entries, total_count, page_count = self.read_entries(payload)
        records, invalid_ids = [], []
        for entry in entries:
            if valid_records := parse_valid_records([entry], parse_record):
                records += valid_records
            else:
                entry_id = entry.get(self.entry_id) if isinstance(entry, dict) else None
                invalid_ids.append(ascii(entry_id or entry))
        return RecordPage(records, invalid_ids, total_count, page_count, self.page_size)


def iterate_entries(fetch_entries: Callable[[int], tuple[list[object], bool]]) -> Iterator[object]:
    """Yield the entries of every page. `fetch_entries` also returns whether more pages follow."""
    for page_number in range(1, MAX_DETAIL_PAGE_COUNT + 1):
        entries, has_next_page = fetch_entries(page_number)
        yield from entries
        if not has_next_page:
            return
    raise PortalUnavailableError(f"The list has more than {MAX_DETAIL_PAGE_COUNT} pages.")


def require_array(payload: object) -> list[object]:
    if payload is not None and not isinstance(payload, list):
        raise PortalUnavailableError(f"Expected a JSON array, got {type(payload).__name__}.")
    return payload or []
