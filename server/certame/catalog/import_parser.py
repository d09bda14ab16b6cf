"""Turns a supplier's spreadsheet into catalog items and errors by row."""

import re
from dataclasses import dataclass

from pydantic import ValidationError

from certame.catalog.models import MAX_NAME_LENGTH
from certame.catalog.schemas import CatalogItemRequest, ImportErrorCode, ImportRowError
from certame.catalog.spreadsheets import Table, read_tables
from certame.core.errors import InvalidInputError
from certame.core.formatting import shorten_text
from certame.core.text import normalize_text
from certame.reference.cnae import get_cnae_name

MAX_ROW_COUNT = 5000
MAX_HEADER_ROW_NUMBER = 20
MAX_REPORTED_VALUE_LENGTH = 60
SUBJECT = "(produto|servico|material|mercadoria|item|product)"
# Patterns of the normalized header of each field, in order of preference.
HEADER_PATTERNS = {
    "name": (f"(nome|name)( {SUBJECT})*", f"{SUBJECT}( {SUBJECT}| name)?"),
    "description": (
        f"(descricao|description)( {SUBJECT}| detalhado| completa)*",
        "especificacao.*",
    ),
    "unit": ("(unidade|unid|und|un|unit)( medida| fornecimento)?",),
    "cnae": ("(codigo |cod )?cnae( principal)?",),
}
ERROR_CODES = {
    "name": ImportErrorCode.NAME_TOO_LONG,
    "description": ImportErrorCode.DESCRIPTION_TOO_LONG,
    "unit": ImportErrorCode.UNIT_TOO_LONG,
    "cnae": ImportErrorCode.INVALID_CNAE,
}


@dataclass(frozen=True)
class Header:
    table: Table
    row_index: int
    column_indexes: dict[str, int]


def parse_catalog_file(content: bytes) -> tuple[list[CatalogItemRequest], list[ImportRowError]]:
    header = _find_header(read_tables(content))
    rows = header.table.rows
    if header.table.has_quoting_error:
        raise InvalidInputError("catalog_invalid_quote", f"Row {len(rows) + 1} has a stray quote.")
    row_indexes = [
        index
        for index in range(header.row_index + 1, len(rows))
        if any(rows[index]) and rows[index] != rows[header.row_index]
    ]
    if len(row_indexes) > MAX_ROW_COUNT:
        raise InvalidInputError("catalog_too_many_rows", f"The file has over {MAX_ROW_COUNT} rows.")
    results = [_parse_row(header, index) for index in row_indexes]
    return (
        [result for result in results if isinstance(result, CatalogItemRequest)],
        [result for result in results if isinstance(result, ImportRowError)],
    )


def _find_header(tables: list[Table]) -> Header:
    """Return the row that names the most fields. On a tie, the rows above it are titles."""
    headers = [
        Header(table, row_index, column_indexes)
        for table in tables
        for row_index in reversed(range(min(len(table.rows), MAX_HEADER_ROW_NUMBER)))
        if (column_indexes := _find_columns(table, row_index)).keys() & {"name", "description"}
    ]
    if not headers:
        raise InvalidInputError(
            "catalog_header_missing",
            f"None of the first {MAX_HEADER_ROW_NUMBER} rows has a Nome or Descrição column.",
        )
    return max(headers, key=lambda header: len(header.column_indexes))


def _find_columns(table: Table, row_index: int) -> dict[str, int]:
    labels = [normalize_text(cell) for cell in table.rows[row_index]]
    column_indexes: dict[str, int] = {}
    for field, patterns in HEADER_PATTERNS.items():
        for pattern in patterns:
            for index, label in enumerate(labels):
                is_numbering = label == "item" and not _has_words(
                    table.rows[row_index + 1 :], index
                )
                if re.fullmatch(pattern, label) and not is_numbering:
                    column_indexes.setdefault(field, index)
    return column_indexes


def _has_words(rows: list[list[str]], column_index: int) -> bool:
    first_value = next(filter(None, (_get_cell(row, column_index) for row in rows)), "")
    return any(character.isalpha() for character in first_value)


def _get_cell(row: list[str], column_index: int) -> str:
    return row[column_index] if column_index < len(row) else ""


def _parse_row(header: Header, row_index: int) -> CatalogItemRequest | ImportRowError:
    def build_error(code: ImportErrorCode, value: str) -> ImportRowError:
        return ImportRowError(
            row_number=row_index + 1, code=code, value=value[:MAX_REPORTED_VALUE_LENGTH]
        )

    row = header.table.rows[row_index]
    row_text = " ".join(filter(None, row))
    # An unquoted delimiter inside a cell shifts the later cells into the wrong columns.
    if any(row[len(header.table.rows[header.row_index]) :]):
        return build_error(ImportErrorCode.EXTRA_CELLS, row_text)
    values = {field: _get_cell(row, index) for field, index in header.column_indexes.items()}
    if "name" not in values:
        values |= _derive_name(values["description"])
    if not values["name"]:
        return build_error(ImportErrorCode.MISSING_NAME, row_text)
    try:
        return CatalogItemRequest.model_validate(
            values | {"cnae": _restore_cnae_code(values.get("cnae", ""))}
        )
    except ValidationError as error:
        field = str(error.errors()[0]["loc"][0])
        return build_error(ERROR_CODES[field], values[field])


def _derive_name(description: str) -> dict[str, str]:
    name = shorten_text(description, MAX_NAME_LENGTH)
    return {"name": name, "description": "" if name == description else description}


def _restore_cnae_code(cell: str) -> str | None:
    """Undo what a spreadsheet does to a code that it takes for a number."""
    code = re.sub(r"(?<=\d{6})[.,]0+$", "", cell.strip("'-"))
    return f"0{code}" if get_cnae_name(f"0{code}") else code or None
