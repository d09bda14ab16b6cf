"""How a catalog's file is read."""

from certame.catalog.headers import find_header, rate_header
from certame.catalog.models import MAX_ITEM_COUNT
from certame.spreadsheets.reading import FileKind
from certame.spreadsheets.tables import Row


def _rate_rows(rows: list[Row]) -> tuple[int, int] | None:
    header = find_header(rows)
    return (rate_header(header), len(header.cells)) if header else None


CATALOG_FILE = FileKind("catalog", MAX_ITEM_COUNT, _rate_rows)
