"""The columns of a proposal's table. One that no item fills is left out."""

from collections.abc import Callable
from decimal import Decimal
from operator import attrgetter
from typing import NamedTuple

from certame.core.decimals import count_decimals
from certame.core.formatting import join_present
from certame.pdf.table import Alignment
from certame.proposals.items import ProposalItem

CellValue = str | int | Decimal | None


class ItemColumn(NamedTuple):
    heading: str
    get_value: Callable[[ProposalItem], CellValue]
    alignment: Alignment
    # In points. None takes the remaining width.
    max_pdf_width: float | None
    # In characters.
    xlsx_width: int
    min_decimal_count: int = 0

    def count_decimals(self, value: Decimal) -> int:
        return max(count_decimals(value), self.min_decimal_count)


def _format_brand(item: ProposalItem) -> str:
    return join_present(" / ", item.brand, item.model)


COLUMNS = (
    ItemColumn("Item", attrgetter("number"), "center", 42, 8),
    ItemColumn("Descrição", attrgetter("description"), "left", None, 64),
    ItemColumn("Marca / modelo", _format_brand, "left", 70, 20),
    ItemColumn("Unid.", attrgetter("unit"), "center", 62, 14),
    ItemColumn("Qtd.", attrgetter("quantity"), "right", 54, 12),
    ItemColumn("Preço de referência (R$)", attrgetter("reference_price"), "right", 64, 16, 2),
    ItemColumn("Desconto (%)", attrgetter("discount_percent"), "right", 46, 11, 2),
    ItemColumn("Preço unitário (R$)", attrgetter("unit_price"), "right", 66, 16, 2),
    ItemColumn("Valor total (R$)", attrgetter("total"), "right", 76, 18, 2),
)


def select_columns(items: list[ProposalItem]) -> list[ItemColumn]:
    return [
        column
        for column in COLUMNS
        if column.max_pdf_width is None
        or any(column.get_value(item) not in (None, "") for item in items)
    ]
