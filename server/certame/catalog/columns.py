"""Chooses the column of each catalog field, by its label and its content."""

import re
from dataclasses import dataclass
from statistics import fmean

from openpyxl.utils import get_column_letter

from certame.catalog.headers import ColumnKind, classify_label, has_letters
from certame.catalog.schemas import ImportOptions
from certame.spreadsheets.tables import Row

SAMPLE_ROW_COUNT = 300
MAX_TYPICAL_NAME_LENGTH = 120
MAX_LABEL_LENGTH = 100
# How much a label favors its column as the name. The content's rating, from 0 to 1, multiplies it.
NAME_WEIGHTS = {
    ColumnKind.NAME: 3,
    ColumnKind.ITEM: 1.05,
    ColumnKind.DESCRIPTION: 1,
    ColumnKind.MATERIAL: 0.7,
    ColumnKind.SPECIFICATION: 0.45,
    None: 0.4,
    # A last resort, as in a list whose names are under Modelo or Referência.
    ColumnKind.OTHER: 0.05,
    ColumnKind.CODE: 0.05,
}
# The kinds that can fill each of the other fields, in order of preference.
FIELD_KINDS = {
    "description": (ColumnKind.SPECIFICATION, ColumnKind.DESCRIPTION),
    "unit": (ColumnKind.UNIT, ColumnKind.PACKAGING),
    "cnae": (ColumnKind.CNAE,),
    "cost": (ColumnKind.COST, ColumnKind.PRICE),
    "brand": (ColumnKind.BRAND, ColumnKind.MANUFACTURER),
    "code": (ColumnKind.CODE, ColumnKind.SECONDARY_CODE),
}
WORD_PATTERN = re.compile(r"(?<![\w/.@-])[^\W\d_]{2,}(?![\w@])")
LINK_PATTERN = re.compile(r"https?://|www\.|\.(jpe?g|png|webp)$", re.IGNORECASE)


@dataclass(frozen=True)
class Column:
    index: int
    # Unique in its table: the header's text, or the column's letter.
    label: str
    kind: ColumnKind | None
    # The filled cells of a sample of the rows.
    values: list[str]


def list_columns(header: Row | None, rows: list[Row]) -> list[Column]:
    """Return the columns that have values."""
    # Headings and notes fill one cell, usually in the column of line numbers.
    full_rows = [row for row in rows if len(row.list_filled_cells()) > 1] or rows
    sample = full_rows[:: len(full_rows) // SAMPLE_ROW_COUNT + 1]
    columns: list[Column] = []
    for index in range(max((len(row.cells) for row in rows), default=0)):
        text = header.get_cell(index) if header else ""
        letter = get_column_letter(index + 1)
        label = text[:MAX_LABEL_LENGTH].strip() or letter
        if any(column.label == label for column in columns):
            label = f"{label} ({letter})"
        # A column that few rows fill can be empty in the sample.
        values = _list_values(sample, index) or _list_values(full_rows, index)[:1]
        if values:
            columns.append(Column(index, label, classify_label(text), values))
    return columns


def choose_columns(columns: list[Column], options: ImportOptions) -> dict[str, Column]:
    """Return the column of each field, or nothing when no column holds names."""
    columns_by_label = {column.label: column for column in columns}
    name_column = columns_by_label.get(options.name_column or "") or _find_name_column(columns)
    if name_column is None:
        return {}
    chosen_columns = {"name": name_column}
    other_columns = [column for column in columns if column is not name_column]
    for field, kinds in FIELD_KINDS.items():
        candidates = [
            column
            for kind in kinds
            for column in other_columns
            if column.kind == kind and _has_content_of(field, column)
        ]
        if candidates:
            chosen_columns[field] = candidates[0]
    if options.cost_column in columns_by_label:
        chosen_columns["cost"] = columns_by_label[options.cost_column]
    if options.ignores_costs:
        chosen_columns.pop("cost", None)
    return chosen_columns


def _list_values(rows: list[Row], column_index: int) -> list[str]:
    return [cell for row in rows if (cell := row.get_cell(column_index))]


def _has_content_of(field: str, column: Column) -> bool:
    """A label can mislead: Origem do preço holds no amount, and Unit. can hold one."""
    if field == "cost":
        return any(map(str.isdigit, "".join(column.values)))
    return field not in ("description", "unit") or any(map(has_letters, column.values))


def _find_name_column(columns: list[Column]) -> Column | None:
    def rate_column(column: Column) -> float:
        # A category, a brand or a material repeats, and a column of remarks is mostly empty.
        distinct_share = len(set(column.values)) / len(column.values)
        filled_share = len(column.values) / max_value_count
        content_rating = fmean(map(_rate_name, column.values)) * distinct_share**0.5 * filled_share
        return float(NAME_WEIGHTS.get(column.kind, 0) * content_rating)

    max_value_count = max((len(column.values) for column in columns), default=0)
    best_column = max(columns, key=rate_column, default=None)
    return best_column if best_column and rate_column(best_column) > 0 else None


def _rate_name(cell: str) -> float:
    """Return how much `cell` reads like a product's name, from 0 to 1."""
    word_count = len(cell.split())
    is_code = word_count == 1 and any(map(str.isdigit, cell))
    if is_code or not WORD_PATTERN.search(cell) or LINK_PATTERN.search(cell[:200]):
        return 0
    if word_count == 1:
        return 0.8
    # A measure such as "500 mg" or a paragraph describes a product that another column names.
    return 0.6 if cell[0].isdigit() or len(cell) > MAX_TYPICAL_NAME_LENGTH else 1
