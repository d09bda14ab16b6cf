"""The child process of `reading`, which parses an XLSX or XLS file.

It prints one JSON value a line: the name of each visible sheet, then its rows that are not blank.
"""

import io
import json
import re
import sys
from collections.abc import Iterable, Iterator
from itertools import islice
from pathlib import Path
from typing import Any
from zipfile import ZipFile

import openpyxl
import xlrd

from certame.spreadsheets.tables import (
    MAX_COLUMN_COUNT,
    XLSX_SIGNATURE,
    convert_cell,
    iterate_rows,
)

# A quoted or escaped percent sign is only a label: it does not scale the number.
FORMAT_LITERAL_PATTERN = re.compile(r'"[^"]*"|\\.')
# A cell without `r` takes its column from the previous cell, which must then stay.
EMPTY_CELL_PATTERN = re.compile(rb'<c r="[A-Z]+\d+" s="\d+"/>(?=<c r=|</row>)')
FORMULA_ERROR = "#N/A"

Sheet = tuple[str, Iterable[Iterable[object]]]


def iterate_lines(content: bytes, *, is_strict: bool) -> Iterator[str]:
    iterate_sheets = _iterate_xlsx if content.startswith(XLSX_SIGNATURE) else _iterate_xls
    for name, records in iterate_sheets(content, is_strict=is_strict):
        yield json.dumps(name)
        for row in iterate_rows(records, keeps_errors=is_strict):
            yield json.dumps([row.number, row.cells])


def _iterate_xlsx(content: bytes, *, is_strict: bool) -> Iterator[Sheet]:
    content = remove_empty_cells(content)
    sheets = _list_xlsx_sheets(content, data_only=True)
    if not is_strict:
        yield from ((sheet.title, sheet.iter_rows(values_only=True)) for sheet in sheets)
        return
    # openpyxl gives either a cell's formula or its value.
    for sheet, formula_sheet in zip(
        sheets, _list_xlsx_sheets(content, data_only=False), strict=True
    ):
        rows = sheet.iter_rows(), formula_sheet.iter_rows(values_only=True)
        yield sheet.title, (map(_read_xlsx_cell, *row) for row in zip(*rows, strict=True))


def remove_empty_cells(content: bytes) -> bytes:
    """A cell that has only a format takes openpyxl as long as one with a value."""
    output = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w") as target:
        for name in set(source.namelist()):
            target.writestr(name, EMPTY_CELL_PATTERN.sub(b"", source.read(name)))
    return output.getvalue()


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


def _iterate_xls(content: bytes, *, is_strict: bool) -> Iterator[Sheet]:
    workbook = xlrd.open_workbook(
        file_contents=content,
        ragged_rows=True,
        formatting_info=is_strict,
        logfile=io.StringIO(),
    )

    def read_cell(cell: xlrd.sheet.Cell) -> object:
        # The value of an error cell is its numeric code, and that of a date is a count of days.
        if cell.ctype == xlrd.XL_CELL_ERROR:
            return FORMULA_ERROR
        if not is_strict:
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


if __name__ == "__main__":
    path, max_line_count, mode = sys.argv[1:]
    lines = iterate_lines(Path(path).read_bytes(), is_strict=mode == "strict")
    sys.stdout.writelines(f"{line}\n" for line in islice(lines, int(max_line_count)))
