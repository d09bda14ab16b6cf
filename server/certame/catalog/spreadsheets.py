"""Reads an XLSX, XLS or CSV file as tables."""

import io
import re
from collections import Counter
from collections.abc import Iterable, Iterator
from itertools import islice
from zipfile import ZipFile

import charset_normalizer
import filetype
import openpyxl
import xlrd

from certame.catalog.delimited_text import iterate_records
from certame.catalog.headers import MAX_HEADER_ROW_COUNT, find_header, rate_header
from certame.catalog.models import MAX_ITEM_COUNT
from certame.catalog.tables import MAX_COLUMN_COUNT, Row, Table, iterate_rows
from certame.core.errors import (
    DomainError,
    InvalidInputError,
    TooLargeError,
    UnsupportedMediaTypeError,
)

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024
# In all sheets. It leaves room for headings and for sheets that hold no products.
MAX_FILLED_ROW_COUNT = 2 * MAX_ITEM_COUNT
# Spreadsheets also save the empty rows that have formatting.
MAX_SCANNED_ROW_COUNT = 65_536
MAX_SHEET_COUNT = 100
XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ";\t|,"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Some systems export HTML or XML under the extension .xls.
MARKUP_PATTERN = re.compile(r"\s*(<[!?a-z]|[\[{]\s*[{\"\\])", re.IGNORECASE)

Sheet = tuple[str, Iterable[Iterable[object]]]


def read_tables(content: bytes) -> list[Table]:
    """Return one table per visible sheet, or the one table of a CSV file."""
    if len(content) > MAX_FILE_BYTES:
        raise _build_size_error()
    if not content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE)):
        return [_read_csv(content)]
    iterate_sheets = _iterate_xlsx if content.startswith(XLSX_SIGNATURE) else _iterate_xls
    try:
        return _read_sheets(iterate_sheets(content))
    except DomainError:
        raise
    # For a damaged file, both libraries pass on whatever their decoders raise.
    except Exception as error:
        raise _build_type_error() from error


def build_row_count_error() -> InvalidInputError:
    return InvalidInputError("catalog_too_many_rows", f"The file has over {MAX_ITEM_COUNT} rows.")


def _read_sheets(sheets: Iterator[Sheet]) -> list[Table]:
    tables: list[Table] = []
    remaining_row_count = MAX_FILLED_ROW_COUNT
    for name, records in sheets:
        if len(tables) == MAX_SHEET_COUNT:
            raise InvalidInputError(
                "catalog_too_many_sheets", f"The file has over {MAX_SHEET_COUNT} sheets."
            )
        tables.append(Table(name, _read_rows(records, remaining_row_count)))
        remaining_row_count -= len(tables[-1].rows)
    return tables


def _read_rows(records: Iterable[Iterable[object]], max_row_count: int) -> list[Row]:
    rows = list(islice(iterate_rows(islice(records, MAX_SCANNED_ROW_COUNT)), max_row_count + 1))
    if len(rows) > max_row_count:
        raise build_row_count_error()
    return rows


def _iterate_xlsx(content: bytes) -> Iterator[Sheet]:
    with ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise _build_size_error()
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    for sheet in workbook.worksheets:
        if sheet.sheet_state == "visible":
            # Some programs write a wrong size, which would cut the sheet short.
            sheet.reset_dimensions()
            yield sheet.title, sheet.iter_rows(values_only=True)


def _iterate_xls(content: bytes) -> Iterator[Sheet]:
    workbook = xlrd.open_workbook(file_contents=content, ragged_rows=True, logfile=io.StringIO())
    for sheet in workbook.sheets():
        if not sheet.visibility:
            yield sheet.name, map(_list_xls_values, sheet.get_rows())


def _list_xls_values(cells: list[xlrd.sheet.Cell]) -> list[object]:
    # The value of an error cell is its numeric code.
    return [
        None if cell.ctype == xlrd.XL_CELL_ERROR else cell.value
        for cell in cells[:MAX_COLUMN_COUNT]
    ]


def _read_csv(content: bytes) -> Table:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    is_binary = filetype.is_archive(content) or filetype.is_image(content)
    if decoded is None or is_binary or MARKUP_PATTERN.match(str(decoded)):
        raise _build_type_error()
    text = str(decoded)
    delimiter = max(DELIMITERS, key=lambda delimiter: _rate_delimiter(text, delimiter))
    return Table("", _read_rows(iterate_records(text, delimiter), MAX_FILLED_ROW_COUNT), delimiter)


def _rate_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Prefer the delimiter that gives the best header, or else the most rows of one width."""
    records = islice(iterate_records(text, delimiter), MAX_SCANNED_ROW_COUNT)
    rows = list(islice(iterate_rows(records), MAX_HEADER_ROW_COUNT))
    if header := find_header(rows):
        return rate_header(header), len(header.cells)
    widths = Counter(len(row.cells) for row in rows if len(row.cells) > 1)
    # In a list of bare names, a comma is part of a name.
    is_split = widths.total() > 0.8 * len(rows)
    return 0, max(widths.values()) if is_split else 0


def _build_size_error() -> TooLargeError:
    return TooLargeError(
        "catalog_file_too_large",
        f"The file exceeds {MAX_FILE_BYTES} bytes, or {MAX_UNCOMPRESSED_BYTES} uncompressed.",
    )


def _build_type_error() -> UnsupportedMediaTypeError:
    return UnsupportedMediaTypeError("catalog_file_unreadable", "The file is not XLSX, XLS or CSV.")
