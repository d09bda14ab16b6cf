"""Reads an XLSX, XLS or CSV file as tables."""

import io
import re
from collections import Counter
from collections.abc import Callable, Iterable, Iterator
from itertools import islice
from typing import Any, NamedTuple
from zipfile import ZipFile

import charset_normalizer
import filetype
import openpyxl
import xlrd

from certame.core.errors import (
    DomainError,
    InvalidInputError,
    TooLargeError,
    UnsupportedMediaTypeError,
)
from certame.spreadsheets.delimited_text import iterate_records
from certame.spreadsheets.tables import (
    MAX_COLUMN_COUNT,
    MAX_HEADER_ROW_COUNT,
    Row,
    Table,
    convert_cell,
    iterate_rows,
)

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024
# Spreadsheets also save the empty rows that have formatting.
MAX_SCANNED_ROW_COUNT = 65_536
MAX_SHEET_COUNT = 100
XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ";\t|,"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Some systems export HTML or XML under the extension .xls.
MARKUP_PATTERN = re.compile(r"\s*(<[!?a-z]|[\[{]\s*[{\"\\])", re.IGNORECASE)
# A quoted or escaped percent sign is only a label: it does not scale the number.
FORMAT_LITERAL_PATTERN = re.compile(r'"[^"]*"|\\.')
FORMULA_ERROR = "#N/A"

Sheet = tuple[str, Iterable[Iterable[object]]]


class FileKind(NamedTuple):
    error_prefix: str
    max_row_count: int
    # Returns how good the header among the first rows is, and its width. None if there is none.
    rate_header: Callable[[list[Row]], tuple[int, int] | None]
    # Percentages then read as "8%", and a formula that has no value as an error, not as blank.
    is_strict: bool = False


def read_tables(content: bytes, kind: FileKind) -> list[Table]:
    """Return one table per visible sheet, or the one table of a CSV file."""
    if len(content) > MAX_FILE_BYTES:
        raise _build_size_error(kind)
    if not content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE)):
        return [_read_csv(content, kind)]
    iterate_sheets = _iterate_xlsx if content.startswith(XLSX_SIGNATURE) else _iterate_xls
    try:
        return _read_sheets(iterate_sheets(content, kind), kind)
    except DomainError:
        raise
    # For a damaged file, both libraries pass on whatever their decoders raise.
    except Exception as error:
        raise _build_type_error(kind) from error


def build_row_count_error(kind: FileKind) -> InvalidInputError:
    return InvalidInputError(
        f"{kind.error_prefix}_too_many_rows", f"The file has over {kind.max_row_count} rows."
    )


def _read_sheets(sheets: Iterator[Sheet], kind: FileKind) -> list[Table]:
    tables: list[Table] = []
    row_count = 0
    for name, records in sheets:
        if len(tables) == MAX_SHEET_COUNT:
            detail = f"The file has over {MAX_SHEET_COUNT} sheets."
            raise InvalidInputError(f"{kind.error_prefix}_too_many_sheets", detail)
        tables.append(Table(name, _read_rows(records, kind, row_count)))
        row_count += len(tables[-1].rows)
    return tables


def _read_rows(records: Iterable[Iterable[object]], kind: FileKind, row_count: int) -> list[Row]:
    """`row_count` is that of the earlier sheets."""
    # It leaves room for headings and for sheets that hold something else.
    remaining_count = 2 * kind.max_row_count - row_count
    filled_rows = iterate_rows(islice(records, MAX_SCANNED_ROW_COUNT), keeps_errors=kind.is_strict)
    rows = list(islice(filled_rows, remaining_count + 1))
    if len(rows) > remaining_count:
        raise build_row_count_error(kind)
    return rows


def _iterate_xlsx(content: bytes, kind: FileKind) -> Iterator[Sheet]:
    with ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise _build_size_error(kind)
    sheets = _list_xlsx_sheets(content, data_only=True)
    if not kind.is_strict:
        yield from ((sheet.title, sheet.iter_rows(values_only=True)) for sheet in sheets)
        return
    # openpyxl gives either a cell's formula or its value.
    for sheet, formula_sheet in zip(
        sheets, _list_xlsx_sheets(content, data_only=False), strict=True
    ):
        rows = sheet.iter_rows(), formula_sheet.iter_rows(values_only=True)
        yield sheet.title, (map(_read_xlsx_cell, *row) for row in zip(*rows, strict=True))


def _list_xlsx_sheets(content: bytes, *, data_only: bool) -> list[Any]:
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=data_only)
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    for sheet in sheets:
        # Some programs write a wrong size, which would cut the sheet short.
        sheet.reset_dimensions()
    return sheets


def _read_xlsx_cell(cell: Any, formula: object) -> object:
    if cell.value is None:
        # A formula whose result is an empty text has the type "str".
        return FORMULA_ERROR if formula and cell.data_type == "n" else None
    return _apply_percent_format(cell.value, cell.number_format)


def _apply_percent_format(value: object, number_format: str) -> object:
    is_percent = "%" in number_format and "%" in FORMAT_LITERAL_PATTERN.sub("", number_format)
    if is_percent and isinstance(value, int | float):
        return f"{convert_cell(value * 100.0)}%"
    return value


def _iterate_xls(content: bytes, kind: FileKind) -> Iterator[Sheet]:
    workbook = xlrd.open_workbook(
        file_contents=content,
        ragged_rows=True,
        formatting_info=kind.is_strict,
        logfile=io.StringIO(),
    )

    def read_cell(cell: xlrd.sheet.Cell) -> object:
        # The value of an error cell is its numeric code, and that of a date is a count of days.
        if cell.ctype == xlrd.XL_CELL_ERROR:
            return FORMULA_ERROR
        if not kind.is_strict:
            return cell.value
        if cell.ctype == xlrd.XL_CELL_DATE:
            return xlrd.xldate_as_datetime(cell.value, workbook.datemode)
        cell_format = workbook.format_map[workbook.xf_list[cell.xf_index].format_key]
        return _apply_percent_format(cell.value, cell_format.format_str or "")

    for sheet in workbook.sheets():
        if not sheet.visibility:
            yield (
                sheet.name,
                (map(read_cell, cells[:MAX_COLUMN_COUNT]) for cells in sheet.get_rows()),
            )


def _read_csv(content: bytes, kind: FileKind) -> Table:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    is_binary = filetype.is_archive(content) or filetype.is_image(content)
    if decoded is None or is_binary or MARKUP_PATTERN.match(str(decoded)):
        raise _build_type_error(kind)
    text = str(decoded)
    delimiter = max(DELIMITERS, key=lambda delimiter: _rate_delimiter(text, delimiter, kind))
    return Table("", _read_rows(iterate_records(text, delimiter), kind, 0), delimiter)


def _rate_delimiter(text: str, delimiter: str, kind: FileKind) -> tuple[int, int]:
    """Prefer the delimiter that gives the best header, or else the most rows of one width."""
    records = islice(iterate_records(text, delimiter), MAX_SCANNED_ROW_COUNT)
    rows = list(islice(iterate_rows(records), MAX_HEADER_ROW_COUNT))
    if rating := kind.rate_header(rows):
        return rating
    widths = Counter(len(row.cells) for row in rows if len(row.cells) > 1)
    # In a list of bare names, a comma is part of a name.
    is_split = widths.total() > 0.8 * len(rows)
    return 0, max(widths.values()) if is_split else 0


def _build_size_error(kind: FileKind) -> TooLargeError:
    return TooLargeError(
        f"{kind.error_prefix}_file_too_large",
        f"The file exceeds {MAX_FILE_BYTES} bytes, or {MAX_UNCOMPRESSED_BYTES} uncompressed.",
    )


def _build_type_error(kind: FileKind) -> UnsupportedMediaTypeError:
    return UnsupportedMediaTypeError(
        f"{kind.error_prefix}_file_unreadable", "The file is not XLSX, XLS or CSV."
    )
