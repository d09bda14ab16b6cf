"""Turns a supplier's spreadsheet into catalog items and errors by row."""

import html
import re
from dataclasses import dataclass, field

from pydantic import ValidationError

from certame.catalog.costs import find_decimal_separator, parse_cost
from certame.catalog.files import CATALOG_FILE
from certame.catalog.headers import has_letters
from certame.catalog.models import MAX_DESCRIPTION_LENGTH, MAX_ITEM_COUNT, MAX_NAME_LENGTH
from certame.catalog.product_lists import ProductList, find_product_list
from certame.catalog.product_rows import split_rows
from certame.catalog.schemas import (
    CatalogItemRequest,
    ImportColumn,
    ImportErrorCode,
    ImportOptions,
    ImportRow,
    ImportRowError,
    ImportSheet,
)
from certame.core.errors import InvalidInputError
from certame.core.formatting import shorten_text
from certame.reference.cnae import get_cnae_name
from certame.spreadsheets.reading import build_row_count_error, read_tables
from certame.spreadsheets.tables import Row

MAX_REPORTED_VALUE_LENGTH = 60
SAMPLE_VALUE_COUNT = 3
HTML_TAG_PATTERN = re.compile(r"</?(p|br|b|i|u|em|strong|span|div|ul|ol|li|h\d)\b[^<>]*>", re.I)
ERROR_CODES = {
    "name": ImportErrorCode.NAME_TOO_LONG,
    "unit": ImportErrorCode.UNIT_TOO_LONG,
    "cnae": ImportErrorCode.INVALID_CNAE,
    "brand": ImportErrorCode.BRAND_TOO_LONG,
    "code": ImportErrorCode.CODE_TOO_LONG,
}


@dataclass
class ParsedFile:
    items: list[CatalogItemRequest] = field(default_factory=list)
    errors: list[ImportRowError] = field(default_factory=list)
    skipped_rows: list[ImportRow] = field(default_factory=list)
    sheets: list[ImportSheet] = field(default_factory=list)
    # By label, which the sheets of a file usually share.
    columns: dict[str, ImportColumn] = field(default_factory=dict)


def parse_catalog_file(content: bytes, options: ImportOptions) -> ParsedFile:
    tables = [table for table in read_tables(content, CATALOG_FILE) if table.rows]
    product_lists = [find_product_list(table, options) for table in tables]
    if not any(product_lists):
        raise InvalidInputError("catalog_header_missing", "No column of the file holds names.")
    default_indexes = _list_default_sheet_indexes(product_lists)
    included_indexes = options.sheet_indexes or default_indexes
    parsed_file = ParsedFile()
    for index, (table, product_list) in enumerate(zip(tables, product_lists, strict=True)):
        sheet = _parse_sheet(table.name, product_list) if product_list else ParsedFile()
        is_included = product_list is not None and index in included_indexes
        parsed_file.sheets.append(
            ImportSheet(name=table.name, item_count=len(sheet.items), is_included=is_included)
        )
        if is_included:
            _add_sheet(parsed_file, sheet)
    if len(parsed_file.items) > MAX_ITEM_COUNT:
        raise build_row_count_error(CATALOG_FILE)
    return parsed_file


def _list_default_sheet_indexes(product_lists: list[ProductList | None]) -> list[int]:
    """Leave out a cover, instructions or a list of clients, when other sheets list products."""
    lists_by_index = {index: entry for index, entry in enumerate(product_lists) if entry}
    labeled_indexes = [
        index
        for index, product_list in lists_by_index.items()
        if product_list.has_known_header and not product_list.lists_contacts
    ]
    return labeled_indexes or list(lists_by_index)


def _add_sheet(parsed_file: ParsedFile, sheet: ParsedFile) -> None:
    parsed_file.items += sheet.items
    parsed_file.errors += sheet.errors
    parsed_file.skipped_rows += sheet.skipped_rows
    for label, column in sheet.columns.items():
        known_column = parsed_file.columns.setdefault(label, column)
        known_column.field = known_column.field or column.field


def _parse_sheet(sheet_name: str, product_list: ProductList) -> ParsedFile:
    columns_by_field = product_list.columns_by_field
    product_rows, other_rows = split_rows(product_list.rows, columns_by_field)
    fields_by_label = {column.label: field for field, column in columns_by_field.items()}
    sheet = ParsedFile(skipped_rows=[_describe_row(sheet_name, row) for row in other_rows])
    for column in product_list.columns:
        cells = (row.get_cell(column.index)[:MAX_REPORTED_VALUE_LENGTH] for row in product_rows)
        sheet.columns[column.label] = ImportColumn(
            label=column.label,
            field=fields_by_label.get(column.label),
            sample_values=[cell for cell in dict.fromkeys(cells) if cell][:SAMPLE_VALUE_COUNT],
        )
    cost_index = columns_by_field["cost"].index if "cost" in columns_by_field else None
    decimal_separator = find_decimal_separator(row.get_cell(cost_index) for row in product_rows)
    for row in product_rows:
        try:
            sheet.items.append(_parse_item(row, product_list, decimal_separator))
        except InvalidRowError as error:
            description = _describe_row(sheet_name, row, error.value)
            sheet.errors.append(ImportRowError(**dict(description), code=error.code))
    return sheet


def _describe_row(sheet_name: str, row: Row, value: str | None = None) -> ImportRow:
    text = value or " ".join(row.list_filled_cells())
    return ImportRow(
        sheet_name=sheet_name, row_number=row.number, value=text[:MAX_REPORTED_VALUE_LENGTH]
    )


class InvalidRowError(Exception):
    def __init__(self, code: ImportErrorCode, value: str | None = None) -> None:
        self.code = code
        self.value = value


def _parse_item(row: Row, product_list: ProductList, decimal_separator: str) -> CatalogItemRequest:
    if product_list.max_cell_count and len(row.cells) > product_list.max_cell_count:
        raise InvalidRowError(ImportErrorCode.EXTRA_CELLS)
    cells = {
        field: row.get_cell(column.index) for field, column in product_list.columns_by_field.items()
    }
    if not has_letters(cells["name"]):
        raise InvalidRowError(ImportErrorCode.MISSING_NAME)
    try:
        cost = parse_cost(cells.get("cost", ""), decimal_separator)
    except ValueError:
        raise InvalidRowError(ImportErrorCode.INVALID_COST, cells["cost"]) from None
    values = {
        **cells,
        **_fit_texts(cells["name"], cells.get("description", "")),
        "cnae": _restore_cnae_code(cells.get("cnae", "")),
        "cost": cost,
    }
    try:
        return CatalogItemRequest.model_validate(values)
    except ValidationError as error:
        invalid_field = str(error.errors()[0]["loc"][0])
        raise InvalidRowError(ERROR_CODES[invalid_field], cells[invalid_field]) from None


def _fit_texts(name: str, description: str) -> dict[str, str]:
    """Shorten a long name, whose whole text then opens the description."""
    name, description = _remove_html(name), _remove_html(description)
    if description == name:
        description = ""
    if len(name) > MAX_NAME_LENGTH and " " in name[:MAX_NAME_LENGTH]:
        description = f"{name} {description}".strip()
        name = shorten_text(name, MAX_NAME_LENGTH)
    if len(description) > MAX_DESCRIPTION_LENGTH:
        description = description[: MAX_DESCRIPTION_LENGTH - 1] + "…"
    return {"name": name, "description": description}


def _remove_html(text: str) -> str:
    """Online stores export their descriptions as HTML."""
    if not HTML_TAG_PATTERN.search(text):
        return text
    return " ".join(html.unescape(HTML_TAG_PATTERN.sub(" ", text)).split())


def _restore_cnae_code(cell: str) -> str | None:
    """Undo what a spreadsheet does to a code that it takes for a number."""
    code = re.sub(r"(?<=\d{6})[.,]0+$", "", cell.strip("'-"))
    return f"0{code}" if get_cnae_name(f"0{code}") else code or None
