"""Reads an XLSX, XLS or CSV file as tables."""

import io
import json
import re
import sys
from collections import Counter
from collections.abc import Callable
from itertools import islice
from typing import NamedTuple
from zipfile import ZipFile

import charset_normalizer
import filetype

from certame.core.errors import (
    InvalidInputError,
    TooLargeError,
    UnsupportedMediaTypeError,
)
from certame.core.programs import create_working_directory, run_limited_command
from certame.core.settings import SERVER_DIRECTORY
from certame.spreadsheets.delimited_text import iterate_records
from certame.spreadsheets.tables import (
    MAX_HEADER_ROW_COUNT,
    XLSX_SIGNATURE,
    Row,
    Table,
    iterate_rows,
)

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024
MAX_SHEET_COUNT = 100
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ";\t|,"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Some systems export HTML or XML under the extension .xls.
MARKUP_PATTERN = re.compile(r"\s*(<[!?a-z]|[\[{]\s*[{\"\\])", re.IGNORECASE)
CHILD_COMMAND = (
    *("env", f"PYTHONPATH={SERVER_DIRECTORY}"),
    *(sys.executable, "-m", "certame.spreadsheets.workbook_process"),
)
TIMEOUT_SECONDS = 60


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
    is_workbook = content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE))
    tables = _read_workbook(content, kind) if is_workbook else [_read_csv(content, kind)]
    if sum(len(table.rows) for table in tables) > _get_row_limit(kind):
        raise build_row_count_error(kind)
    return tables


def build_row_count_error(kind: FileKind) -> InvalidInputError:
    return InvalidInputError(
        f"{kind.error_prefix}_too_many_rows", f"The file has over {kind.max_row_count} rows."
    )


def _read_workbook(content: bytes, kind: FileKind) -> list[Table]:
    """Parsing takes up to seconds and has no bound on memory, so a child process does it."""
    if content.startswith(XLSX_SIGNATURE):
        _check_uncompressed_size(content, kind)
    max_line_count = MAX_SHEET_COUNT + _get_row_limit(kind) + 1
    with create_working_directory() as directory:
        (directory / "workbook").write_bytes(content)
        arguments = ["workbook", str(max_line_count), "strict" if kind.is_strict else "lenient"]
        result = run_limited_command(
            [*CHILD_COMMAND, *arguments], directory, TIMEOUT_SECONDS, MAX_UNCOMPRESSED_BYTES
        )
    if len(result.output) >= MAX_UNCOMPRESSED_BYTES:
        raise _build_size_error(kind)
    if not result.is_successful:
        raise _build_type_error(kind)
    tables: list[Table] = []
    for value in map(json.loads, io.BytesIO(result.output)):
        if isinstance(value, str):
            tables.append(Table(value, []))
        else:
            tables[-1].rows.append(Row(*value))
    if len(tables) > MAX_SHEET_COUNT:
        detail = f"The file has over {MAX_SHEET_COUNT} sheets."
        raise InvalidInputError(f"{kind.error_prefix}_too_many_sheets", detail)
    return tables


def _check_uncompressed_size(content: bytes, kind: FileKind) -> None:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            byte_count = sum(entry.file_size for entry in archive.infolist())
    # For a damaged file, zipfile passes on whatever its decoders raise.
    except Exception as error:
        raise _build_type_error(kind) from error
    if byte_count > MAX_UNCOMPRESSED_BYTES:
        raise _build_size_error(kind)


def _get_row_limit(kind: FileKind) -> int:
    """Leave room for headings, and for sheets that hold something else."""
    return 2 * kind.max_row_count


def _read_csv(content: bytes, kind: FileKind) -> Table:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    is_binary = filetype.is_archive(content) or filetype.is_image(content)
    if decoded is None or is_binary or MARKUP_PATTERN.match(str(decoded)):
        raise _build_type_error(kind)
    text = str(decoded)
    delimiter = max(DELIMITERS, key=lambda delimiter: _rate_delimiter(text, delimiter, kind))
    rows = iterate_rows(iterate_records(text, delimiter), keeps_errors=kind.is_strict)
    return Table("", list(islice(rows, _get_row_limit(kind) + 1)), delimiter)


def _rate_delimiter(text: str, delimiter: str, kind: FileKind) -> tuple[int, int]:
    """Prefer the delimiter that gives the best header, or else the most rows of one width."""
    rows = list(islice(iterate_rows(iterate_records(text, delimiter)), MAX_HEADER_ROW_COUNT))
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
