"""Distinguishes the rows of products from headings, totals and notes."""

import re
from statistics import median

from certame.catalog.columns import Column
from certame.catalog.headers import (
    MIN_CERTAIN_RATING,
    classify_label,
    has_letters,
    is_number,
    rate_header,
)
from certame.core.text import fold_accents
from certame.spreadsheets.tables import Row

TOTAL_WORD = r"(d[aeo]s?|geral|global|estimado|final|r\$|lote|grupo|itens|produtos|registros)"
# Whole cells, without accents. "Total Flex 5W30" and "Grupo gerador" are products.
NON_PRODUCT_PATTERN = re.compile(
    rf"((valor|preco|custo) )?((sub-? ?)?tota(l|is)|soma)(( {TOTAL_WORD}(?!\w)|:| ?=).*|[\W\d]*)"
    r"|(lote|grupo|categoria|secao|obs\.?|observac\w+|validade|prazo|condic\w+|emitido)"
    r"( d?[aeo]m? [\w ]{1,30})? ?:.*"
)
HEADING_PATTERN = re.compile(
    r"(lote|grupo|anexo|pagina) (n\W?o?\W? ?)?(\d+|[ivx]+|unico)( ?[-–:.(].*| de \d+)?"
)


def split_rows(rows: list[Row], columns: dict[str, Column]) -> tuple[list[Row], list[Row]]:
    """Return the rows that are meant as products, valid or not, and the other rows with text."""
    rows = [row for row in rows if any(map(has_letters, row.cells))]
    if not rows:
        return [], []
    name_index = columns["name"].index
    unit_index = columns["unit"].index if "unit" in columns else None
    has_full_rows = median(len(row.list_filled_cells()) for row in rows) >= 3
    has_uppercase_names = median(row.get_cell(name_index).isupper() for row in rows) > 0
    # Where products have a number, a code or a price, a name that stands alone heads a section.
    has_numbers = median(_has_number(row) for row in rows) > 0

    def is_product(row: Row) -> bool:
        name = row.get_cell(name_index)
        first_text = next(filter(has_letters, row.cells))
        text = fold_accents(name if has_letters(name) else first_text)
        if NON_PRODUCT_PATTERN.fullmatch(text) or _is_header(row, columns["name"]):
            return False
        # With a unit, "Lote 1 - Papel higiênico" is a product that names its lot.
        if HEADING_PATTERN.fullmatch(text) and row.get_cell(unit_index) in ("", first_text):
            return False
        # A label and its value, such as "Valor do dólar:" and "5,10".
        if first_text.endswith(":") and len(row.list_filled_cells()) <= 2:
            return False
        # A cell that is merged across the table can be exported into each of its columns.
        if len(set(row.list_filled_cells())) > 1:
            return True
        if not name:
            return bool(row.get_cell(unit_index))
        is_emphasized = name.isupper() and not has_uppercase_names
        return not (has_numbers and (has_full_rows or is_emphasized))

    product_rows: list[Row] = []
    other_rows: list[Row] = []
    for row in rows:
        (product_rows if is_product(row) else other_rows).append(row)
    return product_rows, other_rows


def _is_header(row: Row, name_column: Column) -> bool:
    """Return whether `row` repeats the header, continues it, or heads another block."""
    name = row.get_cell(name_column.index)
    cells = row.list_filled_cells()
    is_second_line = not name and len(cells) > 1 and all(map(classify_label, cells))
    is_other_header = rate_header(row) >= MIN_CERTAIN_RATING
    return not _has_number(row) and (name == name_column.label or is_second_line or is_other_header)


def _has_number(row: Row) -> bool:
    return any(map(is_number, row.cells))
