"""The columns of a sheet's file, and the other headings that people give them."""

import re
from dataclasses import dataclass
from typing import NamedTuple

from certame.core.errors import InvalidInputError
from certame.core.text import STOP_WORDS, fold_words
from certame.spreadsheets.tables import MAX_HEADER_ROW_COUNT, Row
from certame.spreadsheets.workbook import TEXT_FORMAT

# Without a thousands separator, so that a CSV saved from the file has no ambiguous number.
PRICE_FORMAT = "0.00##"
MAX_HEADING_LENGTH = 80
PRICE = "(preco|valor|vlr?|v|p|prc)"
UNIT = "(unitario|unit|un|und|unidade|u)"
OFFERED = "(venda|proposto|ofertado|proposta)"
ESTIMATED = "(estimado|estimativa|referencia|ref|maximo|max|orcado)"


class Column(NamedTuple):
    field: str
    portuguese_heading: str
    english_heading: str
    width: int
    number_format: str = PRICE_FORMAT
    # The other headings, in the form that `_normalize_heading` gives them.
    pattern: str | None = None


COLUMNS = (
    Column("item_number", "Item", "Item", 8, "0", r"(n|no|num|numero) item|item (n|no|number)"),
    Column("lot", "Lote", "Lot", 8, TEXT_FORMAT, r"((n|no|numero) )?(lote|grupo)|lote grupo"),
    Column(
        "description",
        "Descrição",
        "Description",
        60,
        TEXT_FORMAT,
        r"(descricao|especificacao|especificacoes|discriminacao)( \w+)?|produto|objeto",
    ),
    Column("unit", "Unidade", "Unit", 12, TEXT_FORMAT, r"(un|und|unid|unidade)( medida)?"),
    Column("quantity", "Quantidade", "Quantity", 14, "General", r"qtde?|qtdade|qde|quant|qty"),
    Column(
        "estimated_unit_price",
        "Valor estimado",
        "Estimate",
        17,
        pattern=rf"({PRICE} )?({UNIT} )?{ESTIMATED}( {UNIT})?",
    ),
    Column("brand", "Marca", "Brand", 16, TEXT_FORMAT, r"marca (fabricante|modelo|ofertada)"),
    Column("model", "Modelo", "Model", 16, TEXT_FORMAT, r"modelo versao"),
    Column("unit_cost", "Custo", "Cost", 11, pattern=rf"({PRICE} )?custo( {UNIT})?|unit cost"),
    Column("unit_freight", "Frete", "Freight", 11, pattern=rf"frete {UNIT}|unit freight"),
    Column("tax_percent", "Impostos (%)", "Tax (%)", 15, "General", r"(imposto|tributo)s?|tax"),
    Column("margin_percent", "Margem (%)", "Margin (%)", 14, "General", r"margem( lucro)?|margin"),
    Column("minimum_price", "Preço mínimo", "Minimum price", 16),
    Column("discount_percent", "Desconto (%)", "Discount (%)", 15, "General", r"desconto|discount"),
    Column(
        "unit_price",
        "Preço unitário",
        "Unit price",
        16,
        pattern=rf"{PRICE}( {UNIT})?( {OFFERED})?( {UNIT})?|unitario|price",
    ),
    Column("total", "Total", "Total", 16, "0.00"),
    Column("control", "Controle", "Control", 10, TEXT_FORMAT),
)
TEXT_FIELDS = ("lot", "description", "unit", "brand", "model")
PERCENT_FIELDS = ("tax_percent", "margin_percent", "discount_percent")
# What a file can change.
IMPORTED_FIELDS = tuple(
    column.field
    for column in COLUMNS
    if column.field not in ("item_number", "minimum_price", "total", "control")
)
# A header needs one of these, beside the item's number.
BID_FIELDS = {"brand", "model", "unit_cost", "unit_price", "discount_percent", "lot"}


@dataclass(frozen=True)
class Header:
    row: Row
    # More than one index means that the field's column is ambiguous.
    indexes_by_field: dict[str, list[int]]

    def get_index(self, field: str) -> int | None:
        indexes = self.indexes_by_field.get(field, [])
        if len(indexes) > 1:
            headings = [self.row.cells[index] for index in indexes]
            detail = f"Columns {headings} can each hold {field}."
            raise InvalidInputError(
                "sheet_ambiguous_columns",
                detail,
                first_heading=headings[0],
                second_heading=headings[1],
            )
        return indexes[0] if indexes else None

    def list_ignored_headings(self) -> list[str]:
        used_indexes = {index for indexes in self.indexes_by_field.values() for index in indexes}
        return [
            cell[:MAX_HEADING_LENGTH]
            for index, cell in enumerate(self.row.cells)
            if cell and index not in used_indexes
        ]


def find_header(rows: list[Row]) -> Header | None:
    headers = (Header(row, _map_columns(row)) for row in rows[:MAX_HEADER_ROW_COUNT])
    for header in headers:
        if "item_number" in header.indexes_by_field and BID_FIELDS & header.indexes_by_field.keys():
            return header
    return None


def rate_header(rows: list[Row]) -> tuple[int, int] | None:
    header = find_header(rows)
    return (len(header.indexes_by_field), len(header.row.cells)) if header else None


def _map_columns(row: Row) -> dict[str, list[int]]:
    """A heading of the exported file takes precedence over the others of its field."""
    indexes_by_field = {}
    for column in COLUMNS:
        own_headings = map(_normalize_heading, (column.portuguese_heading, column.english_heading))
        # "Frete (%)" and "Margem (R$)" are other quantities than the fields of those names.
        wrong_symbol = "R$" if column.field in PERCENT_FIELDS else "%"
        headings = {
            index: _normalize_heading(cell)
            for index, cell in enumerate(row.cells)
            if wrong_symbol not in cell
        }
        for pattern in filter(None, ["|".join(own_headings), column.pattern]):
            if indexes := [
                index for index, text in headings.items() if re.fullmatch(pattern, text)
            ]:
                indexes_by_field[column.field] = indexes
                break
    return indexes_by_field


def _normalize_heading(text: str) -> str:
    words = fold_words(text[:MAX_HEADING_LENGTH].replace("R$", " ")).split()
    return " ".join(word for word in words if word not in STOP_WORDS or word == "no")
