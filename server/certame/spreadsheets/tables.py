"""A sheet or a CSV file as rows of text cells."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice

XLSX_SIGNATURE = b"PK\x03\x04"
MAX_COLUMN_COUNT = 80
# Spreadsheets also save the empty rows that have formatting.
MAX_SCANNED_ROW_COUNT = 65_536
# A header is among this many first rows that are not blank.
MAX_HEADER_ROW_COUNT = 50
BLANK_PATTERN = re.compile(r"[\s\x00-\x1f\x7f\u200b\ufeff]+")
FORMULA_ERROR_PATTERN = re.compile(r"#(N/[AD]|REF!|DIV/0!|VALUE!|VALOR!|NAME\?|NOME\?)|NULL")


@dataclass(frozen=True, slots=True)
class Row:
    # As the spreadsheet numbers it.
    number: int
    # Without the trailing empty cells.
    cells: list[str]

    def get_cell(self, column_index: int | None) -> str:
        if column_index is None or column_index >= len(self.cells):
            return ""
        return self.cells[column_index]

    def list_filled_cells(self) -> list[str]:
        return [cell for cell in self.cells if cell]


@dataclass(frozen=True)
class Table:
    # Empty for a CSV file.
    name: str
    rows: list[Row]
    # None for a sheet.
    delimiter: str | None = None


def iterate_rows(
    records: Iterable[Iterable[object]], *, keeps_errors: bool = False
) -> Iterator[Row]:
    """Yield the records that are not blank."""
    for number, record in enumerate(islice(records, MAX_SCANNED_ROW_COUNT), start=1):
        cells = [convert_cell(value) for value in islice(record, MAX_COLUMN_COUNT)]
        if not keeps_errors:
            cells = ["" if FORMULA_ERROR_PATTERN.fullmatch(cell) else cell for cell in cells]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield Row(number, cells)


def convert_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, float):
        # As a Brazilian spreadsheet shows it: 1,234 is then never a thousand, nor 12.0 a code.
        return f"{value:.6f}".rstrip("0").removesuffix(".").replace(".", ",")
    return BLANK_PATTERN.sub(" ", str(value)).strip()
