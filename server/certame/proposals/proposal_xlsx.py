"""The proposal as one printable sheet. It has no formula, which could contradict the words."""

from decimal import Decimal
from functools import cache
from io import BytesIO
from math import ceil
from typing import Any

from PIL import Image
from xlsxwriter import Workbook

from certame.core.formatting import join_present
from certame.pdf.typeface import REGULAR_FONT, wrap_text
from certame.proposals.columns import ItemColumn, select_columns
from certame.proposals.content import ItemGroup, Proposal
from certame.proposals.items import ProposalItem, sum_totals
from certame.proposals.parties import Field, list_bidder_fields
from certame.spreadsheets.workbook import TEXT_FORMAT, escape_text

A4_PAPER = 9
FONT_SIZE = 10
LINE_HEIGHT = 13
ROW_PADDING = 4
MAX_ROW_HEIGHT = 409
POINTS_PER_CHARACTER = 5.25
LOGO_HEIGHT_PIXELS = 64
POINTS_PER_PIXEL = 0.75
BASE_STYLE = {"font_name": "Arial", "font_size": FONT_SIZE, "text_wrap": True, "valign": "top"}
CELL_STYLE = {"border": 1, "border_color": "#C4CAD3"}
HEADING_STYLE = CELL_STYLE | {"bold": True, "bg_color": "#EEF1F5"}


def write_proposal_xlsx(proposal: Proposal) -> bytes:
    bidder = proposal.bidder
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        title = join_present(" – ", proposal.title, proposal.tender_name)
        workbook.set_properties({"title": title, "author": bidder.name if bidder else ""})
        writer = SheetWriter(workbook, select_columns(proposal.items))
        if bidder and bidder.profile.logo:
            writer.write_logo(bidder.profile.logo)
        writer.write_line(proposal.title.upper(), bold=True, align="center")
        writer.write_section("", proposal.tender_fields)
        if bidder:
            writer.write_section("Proponente", list_bidder_fields(bidder))
        writer.write_table(proposal.groups)
        writer.write_totals(proposal.totals, sum_totals(proposal.items))
        writer.write_section("Condições", proposal.terms)
        writer.write_line(proposal.statement)
        writer.write_line(f"\n{proposal.place_and_date}", align="right")
        if bidder:
            writer.write_line("\n".join(["\n", "_" * 45, *bidder.signature_lines]), align="center")
    return output.getvalue()


class SheetWriter:
    """Appends rows to a sheet whose columns are those of the items."""

    def __init__(self, workbook: Workbook, columns: list[ItemColumn]) -> None:
        self._columns = columns
        self._row_index = 0
        self._get_format = cache(lambda **style: workbook.add_format(BASE_STYLE | style))
        self._sheet = workbook.add_worksheet("Proposta")
        self._sheet.hide_gridlines(2)
        self._sheet.set_paper(A4_PAPER)
        self._sheet.set_landscape()
        self._sheet.fit_to_pages(1, 0)
        self._sheet.set_footer("&RPágina &P de &N")
        for index, column in enumerate(columns):
            self._sheet.set_column(index, index, column.xlsx_width)

    def write_logo(self, logo: bytes) -> None:
        scale = LOGO_HEIGHT_PIXELS / Image.open(BytesIO(logo)).height
        options = {"image_data": BytesIO(logo), "x_scale": scale, "y_scale": scale}
        self._sheet.set_row(self._row_index, LOGO_HEIGHT_PIXELS * POINTS_PER_PIXEL + LINE_HEIGHT)
        self._sheet.insert_image(self._row_index, 0, "logo.jpg", options)
        self._row_index += 1

    def write_line(self, text: str, amount: Decimal | None = None, **style: Any) -> None:
        """Write `text` across the sheet, and `amount`, if there is one, in the last column."""
        columns = self._columns if amount is None else self._columns[:-1]
        width = sum(column.xlsx_width for column in columns)
        row_count = self._set_height(_measure_height(text, width))
        self._merge_cells(0, row_count, len(columns), style)
        self._write_text(0, text, **style)
        if amount is not None:
            self._write_number(len(columns), amount, 2, **style)
        self._row_index += row_count

    def write_section(self, heading: str, fields: list[Field]) -> None:
        self._row_index += 1
        if heading:
            self.write_line(heading, bold=True)
        for label, text in fields:
            self.write_line(f"{label}: {text}")

    def write_table(self, groups: list[ItemGroup]) -> None:
        self._row_index += 1
        for index, column in enumerate(self._columns):
            self._write_text(index, column.heading, align=column.alignment, **HEADING_STYLE)
        self._set_height(2 * LINE_HEIGHT + ROW_PADDING)
        self._sheet.repeat_rows(self._row_index)
        self._row_index += 1
        for group in groups:
            if group.heading:
                self.write_line(group.heading, None, **HEADING_STYLE)
            for item in group.items:
                self._write_item(item)
            self.write_totals(group.totals, sum_totals(group.items))

    def write_totals(self, totals: list[Field], total: Decimal | None) -> None:
        for field in totals:
            amount = total if field is totals[-1] else None
            text = f"{field.label}: {field.text}"
            self.write_line(text, amount, bold=True, align="right", **CELL_STYLE)

    def _write_item(self, item: ProposalItem) -> None:
        cells = [(column, column.get_value(item)) for column in self._columns]
        row_count = self._set_height(
            max(
                _measure_height(value, column.xlsx_width)
                for column, value in cells
                if isinstance(value, str)
            )
        )
        for index, (column, value) in enumerate(cells):
            style = CELL_STYLE | {"align": column.alignment}
            self._merge_cells(index, row_count, 1, style)
            if isinstance(value, Decimal):
                self._write_number(index, value, column.count_decimals(value), **style)
            elif isinstance(value, int):
                self._sheet.write_number(self._row_index, index, value, self._get_format(**style))
            else:
                self._write_text(index, value or "", **style)
        self._row_index += row_count

    def _set_height(self, height: float) -> int:
        """Spread `height` over as few rows as can have it, and return their count."""
        row_count = ceil(height / MAX_ROW_HEIGHT)
        for offset in range(row_count):
            self._sheet.set_row(self._row_index + offset, height / row_count)
        return row_count

    def _merge_cells(
        self, column_index: int, row_count: int, column_count: int, style: dict[str, Any]
    ) -> None:
        if row_count * column_count > 1:
            last_cell = (self._row_index + row_count - 1, column_index + column_count - 1)
            cell_format = self._get_format(**style)
            self._sheet.merge_range(self._row_index, column_index, *last_cell, "", cell_format)

    def _write_text(self, column_index: int, text: str, **style: Any) -> None:
        # Excel shows a cell of over 255 characters in the text format as a row of #.
        number_format = TEXT_FORMAT if len(text) <= 255 else "General"
        text_format = self._get_format(num_format=number_format, **style)
        self._sheet.write_string(self._row_index, column_index, escape_text(text), text_format)

    def _write_number(
        self, column_index: int, value: Decimal, decimal_count: int, **style: Any
    ) -> None:
        pattern = f"#,##0.{'0' * decimal_count}".rstrip(".")
        number_format = self._get_format(num_format=pattern, **style)
        self._sheet.write_number(self._row_index, column_index, value, number_format)


def _measure_height(text: str, column_width: int) -> float:
    """Most viewers do not fit a row to its text. The PDF's font is a little wider than Arial."""
    max_width = column_width * POINTS_PER_CHARACTER
    line_count = sum(
        len(wrap_text(line, REGULAR_FONT, FONT_SIZE, max_width)) or 1 for line in text.split("\n")
    )
    return line_count * LINE_HEIGHT + ROW_PADDING
