"""Reads the rows of a sheet's file as typed values."""

import re
from dataclasses import dataclass, field
from decimal import Decimal

from certame.core.errors import InvalidInputError
from certame.core.formatting import shorten_text
from certame.price_sheets.files.columns import (
    BID_FIELDS,
    IMPORTED_FIELDS,
    PERCENT_FIELDS,
    TEXT_FIELDS,
    Header,
    find_header,
    rate_header,
)
from certame.price_sheets.files.schemas import RowError, RowErrorCode, RowLocation
from certame.price_sheets.models import MAX_LINE_COUNT
from certame.spreadsheets.amounts import (
    find_evident_separators,
    list_fitting_separators,
    parse_amount,
)
from certame.spreadsheets.reading import FileKind, build_row_count_error, read_tables
from certame.spreadsheets.tables import FORMULA_ERROR_PATTERN, Row, Table

SHEET_FILE = FileKind("sheet", MAX_LINE_COUNT, rate_header, is_strict=True)
MAX_REPORTED_VALUE_LENGTH = 60
ITEM_NUMBER_PATTERN = re.compile(r"(?:item )?(\d{1,9})(?:[.,]0{0,2}|[º°)])?", re.IGNORECASE)
NUMBER_PATTERN = re.compile(r"'?(?:R\$)? ?([\d.,]{1,30}|\d{1,3}(?: \d{3})+[\d.,]{0,9}) ?(R\$|%)?")
TOTAL_PATTERN = re.compile(r"(valor |sub-? ?)?(total|totais|soma)\b", re.IGNORECASE)
# How people and accounting formats write "no value".
EMPTY_PATTERN = re.compile(r"(R\$)? ?[-–—]*|n/?[acd]|sigiloso|n[aã]o cotado", re.IGNORECASE)
# A price of zero marks an item that is not offered, and an estimate of zero a hidden one.
NONZERO_FIELDS = ("quantity", "estimated_unit_price", "unit_price")

CellValue = Decimal | str | None


class InvalidRowError(Exception):
    def __init__(self, code: RowErrorCode, field: str | None = None, value: object = "") -> None:
        super().__init__(code)
        self.code, self.field, self.value = code, field, value

    def build_row_error(self, location: RowLocation) -> RowError:
        value = shorten_text(str(self.value), MAX_REPORTED_VALUE_LENGTH)
        return RowError(**dict(location), code=self.code, field=self.field, value=value)


@dataclass(frozen=True)
class FileRow:
    location: RowLocation
    item_number: int
    control: str
    # Of the columns that the file has.
    values: dict[str, CellValue]


@dataclass
class ParsedFile:
    rows: list[FileRow] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    ignored_headings: list[str] = field(default_factory=list)


def parse_sheet_file(content: bytes) -> ParsedFile:
    tables = read_tables(content, SHEET_FILE)
    headed_tables = [(table, header) for table in tables if (header := find_header(table.rows))]
    if not headed_tables:
        detail = "No row of the file has the headings of an item number and of a price."
        raise InvalidInputError("sheet_header_missing", detail)
    parsed_file = ParsedFile()
    for table, header in headed_tables:
        _parse_table(table, header, table.name if len(headed_tables) > 1 else "", parsed_file)
        parsed_file.ignored_headings += header.list_ignored_headings()
    if len(parsed_file.rows) > MAX_LINE_COUNT:
        raise build_row_count_error(SHEET_FILE)
    return parsed_file


def _parse_table(table: Table, header: Header, sheet_name: str, parsed_file: ParsedFile) -> None:
    fields = [
        name
        for name in (*IMPORTED_FIELDS, "item_number", "control")
        if name in header.indexes_by_field
    ]
    indexes = {name: header.get_index(name) for name in fields}
    rows = [
        row
        for row in table.rows
        if row.number > header.row.number and row.cells != header.row.cells
    ]
    separators = find_evident_separators(
        match[1]
        for row in rows
        for name in IMPORTED_FIELDS
        if name not in TEXT_FIELDS
        and (match := NUMBER_PATTERN.fullmatch(row.get_cell(indexes.get(name))))
    )
    if table.delimiter is None:
        # The numeric cells of a workbook are read with a decimal comma.
        separators.add(",")
    for row in rows:
        location = RowLocation(sheet_name=sheet_name, row_number=row.number)
        cells = {name: row.get_cell(index) for name, index in indexes.items()}
        try:
            if (item_number := _parse_item_number(cells)) is None:
                continue
            _check_width(table, header, row)
            values = {
                name: _parse_cell(name, cells[name], separators, is_csv=bool(table.delimiter))
                for name in IMPORTED_FIELDS
                if name in cells
            }
        except InvalidRowError as error:
            parsed_file.errors.append(error.build_row_error(location))
        else:
            parsed_file.rows.append(
                FileRow(location, item_number, cells.get("control", ""), values)
            )


def _parse_item_number(cells: dict[str, str]) -> int | None:
    """Return None for a heading, a total or a note."""
    cell = cells["item_number"]
    if match := ITEM_NUMBER_PATTERN.fullmatch(cell):
        return int(match[1])
    has_number = any(
        NUMBER_PATTERN.fullmatch(cells.get(name, "")) for name in BID_FIELDS - set(TEXT_FIELDS)
    )
    is_total = any(map(TOTAL_PATTERN.match, [cell, cells.get("description", "")]))
    if not has_number or is_total:
        return None
    if cell:
        raise InvalidRowError(RowErrorCode.INVALID_ITEM_NUMBER, "item_number", cell)
    raise InvalidRowError(RowErrorCode.MISSING_ITEM_NUMBER, value=cells.get("description", ""))


def _check_width(table: Table, header: Header, row: Row) -> None:
    """An unquoted comma, as in 9,05, shifts the later cells of a comma-separated row."""
    if table.delimiter == "," and len(row.cells) > len(header.row.cells):
        raise InvalidRowError(RowErrorCode.EXTRA_CELLS, value=row.cells[-1])


def _parse_cell(name: str, cell: str, separators: set[str], *, is_csv: bool) -> CellValue:
    if cell.startswith("#") and FORMULA_ERROR_PATTERN.fullmatch(cell):
        raise InvalidRowError(RowErrorCode.FORMULA_ERROR, name, cell)
    if name in TEXT_FIELDS:
        return cell or None
    if EMPTY_PATTERN.fullmatch(cell):
        return None
    match = NUMBER_PATTERN.fullmatch(cell)
    digits = match[1].replace(" ", "") if match else ""
    has_wrong_symbol = ("R$" if name in PERCENT_FIELDS else "%") in cell
    if not list_fitting_separators(digits) or has_wrong_symbol:
        raise InvalidRowError(RowErrorCode.INVALID_NUMBER, name, cell)
    if _is_ambiguous(name, digits, separators, is_csv=is_csv):
        raise InvalidRowError(RowErrorCode.AMBIGUOUS_NUMBER, name, cell)
    number = parse_amount(digits, "." if separators == {"."} else ",")
    return None if not number and name in NONZERO_FIELDS else number


def _is_ambiguous(name: str, digits: str, separators: set[str], *, is_csv: bool) -> bool:
    """A price can have three decimals, so 5.899 needs the file's other numbers to decide it."""
    if len(list_fitting_separators(digits)) == 1 or digits.isdigit():
        return False
    if is_csv and separators:
        return len(separators) > 1
    return "." in digits and (name != "quantity" or "." in separators)
