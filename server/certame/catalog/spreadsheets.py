"""Reads a CSV or XLSX file as tables of text cells."""

import csv
import io
import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import islice
from zipfile import ZipFile

import charset_normalizer
import filetype
import openpyxl

from certame.core.errors import TooLargeError, UnsupportedMediaTypeError

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 30 * 1024 * 1024
# Spreadsheets also save the empty rows and columns that have formatting.
MAX_SCANNED_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 60
MAX_SHEET_COUNT = 5
DELIMITERS = ";,\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
BLANK_PATTERN = re.compile(r"[\s\x00-\x1f\x7f\u200b\ufeff]+")


@dataclass
class Table:
    rows: list[list[str]] = field(default_factory=list)
    # Whether reading stopped at a misplaced quote, in the row after the last of `rows`.
    has_quoting_error: bool = False


def read_tables(content: bytes) -> list[Table]:
    """Return one table per sheet of an XLSX file, or per possible delimiter of a CSV file."""
    if len(content) > MAX_FILE_BYTES:
        raise _build_size_error()
    return _read_sheets(content) if content.startswith(b"PK\x03\x04") else _read_csv(content)


def _read_sheets(content: bytes) -> list[Table]:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise _build_size_error()
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        return [
            _build_table(
                sheet.iter_rows(
                    max_row=MAX_SCANNED_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True
                )
            )
            for sheet in workbook.worksheets[:MAX_SHEET_COUNT]
        ]
    except TooLargeError:
        raise
    # For a damaged file, openpyxl passes on whatever zipfile, zlib or the XML parser raises.
    except Exception as error:
        raise _build_type_error() from error


def _read_csv(content: bytes) -> list[Table]:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if decoded is None or filetype.is_document(content) or filetype.is_archive(content):
        raise _build_type_error()
    return [_read_delimited_text(str(decoded), delimiter) for delimiter in DELIMITERS]


def _read_delimited_text(text: str, delimiter: str) -> Table:
    # Without strict, an unclosed quote would silently merge the following rows into one cell.
    lines = io.StringIO(text, newline="")
    return _build_table(csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True))


def _build_table(rows: Iterable[Iterable[object]]) -> Table:
    table = Table()
    try:
        for row in islice(rows, MAX_SCANNED_ROW_COUNT):
            table.rows.append([_convert_cell(cell) for cell in islice(row, MAX_COLUMN_COUNT)])
    except csv.Error:
        table.has_quoting_error = True
    return table


def _convert_cell(value: object) -> str:
    return "" if value is None else BLANK_PATTERN.sub(" ", str(value)).strip()


def _build_size_error() -> TooLargeError:
    return TooLargeError(
        "catalog_file_too_large",
        f"The file exceeds {MAX_FILE_BYTES} bytes, or {MAX_UNCOMPRESSED_BYTES} uncompressed.",
    )


def _build_type_error() -> UnsupportedMediaTypeError:
    return UnsupportedMediaTypeError("catalog_file_unreadable", "The file is not CSV or XLSX.")
