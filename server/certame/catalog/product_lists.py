"""Finds the product list in each table of a file."""

from collections import Counter
from dataclasses import dataclass

from certame.catalog.columns import Column, choose_columns, list_columns
from certame.catalog.headers import NAME_KINDS, ColumnKind, classify_label, find_header, is_number
from certame.catalog.schemas import ImportOptions
from certame.spreadsheets.tables import Row, Table

PRODUCT_KINDS = {ColumnKind.UNIT, ColumnKind.COST, ColumnKind.PRICE, ColumnKind.DESCRIPTION}


@dataclass(frozen=True)
class ProductList:
    # The rows under the header.
    rows: list[Row]
    columns: list[Column]
    columns_by_field: dict[str, Column]
    # A longer row has a delimiter in an unquoted cell, which shifted its later cells.
    max_cell_count: int | None
    has_known_header: bool

    @property
    def lists_contacts(self) -> bool:
        kinds = {column.kind for column in self.columns}
        return ColumnKind.CONTACT in kinds and kinds.isdisjoint(PRODUCT_KINDS)


def find_product_list(table: Table, options: ImportOptions) -> ProductList | None:
    """Return None when no column of `table` holds names."""
    known_header = find_header(table.rows)
    header = known_header or _find_unknown_header(table.rows)
    rows = [row for row in table.rows if header is None or row.number > header.number]
    max_cell_count = _find_max_cell_count(table, header, rows) if header and rows else None
    if header:
        header, rows = _stack_repeated_columns(header, rows)
    columns = list_columns(header, rows)
    if columns_by_field := choose_columns(columns, options):
        return ProductList(rows, columns, columns_by_field, max_cell_count, bool(known_header))
    return None


def _find_unknown_header(rows: list[Row]) -> Row | None:
    """Return the first row of several cells, if it has no digits and the next rows have some."""
    wide_rows = [row for row in rows if len(row.list_filled_cells()) > 1][:4]
    has_numbers = [any(map(is_number, row.cells)) for row in wide_rows]
    if len(wide_rows) < 2 or any(map(str.isdigit, "".join(wide_rows[0].cells))):
        return None
    return wide_rows[0] if all(has_numbers[1:]) else None


def _find_max_cell_count(table: Table, header: Row, rows: list[Row]) -> int | None:
    if table.delimiter is None:
        return None
    [(usual_cell_count, _)] = Counter(len(row.cells) for row in rows).most_common(1)
    # With commas, an extra cell in most rows is the cents of an unquoted price.
    if table.delimiter == "," and usual_cell_count == len(header.cells) + 1:
        return len(header.cells)
    return max(len(header.cells), usual_cell_count)


def _stack_repeated_columns(header: Row, rows: list[Row]) -> tuple[Row, list[Row]]:
    """Turn lists that stand side by side, as in Produto, Preço, Produto, Preço, into one."""
    first_label = header.list_filled_cells()[0]
    starts = [index for index, label in enumerate(header.cells) if label == first_label]
    width = starts[1] - starts[0] if len(starts) > 1 else 0
    blocks = [Row(header.number, header.cells[start : start + width]) for start in starts]
    labels = blocks[0].list_filled_cells()
    has_names = not NAME_KINDS.isdisjoint(map(classify_label, labels))
    if width < 2 or not has_names or any(block.list_filled_cells() != labels for block in blocks):
        return header, rows
    return blocks[0], [
        Row(row.number, row.cells[start : start + width]) for start in starts for row in rows
    ]
