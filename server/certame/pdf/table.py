"""A table of plain text that continues over pages, in time proportional to its length.

ReportLab's own table copies all the remaining rows at each page break.
"""

from collections import deque
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from typing import Literal, NamedTuple

from reportlab.platypus import Flowable

from certame.pdf.styles import FILL_COLOR, RULE_COLOR, TEXT_COLOR
from certame.pdf.typeface import BOLD_FONT, REGULAR_FONT, measure_text, wrap_text

FONT_SIZE = 7.5
LINE_HEIGHT = 10
PADDING = 3.5
# A row with more lines is divided between pages. A shorter one moves whole to the next page.
MAX_UNDIVIDED_LINE_COUNT = 12
# The share of a table that the columns with a `max_width` can take together.
MAX_FITTED_SHARE = 0.85

Alignment = Literal["left", "center", "right"]
ALIGNMENT_FACTORS: dict[Alignment, float] = {"left": 0, "center": 0.5, "right": 1}


class Column(NamedTuple):
    heading: str
    alignment: Alignment = "left"
    # A column is as wide as its text, up to this. The one with None takes the remaining width.
    max_width: float | None = 90


class RowKind(Enum):
    BODY = auto()
    HEADING = auto()
    # One cell across the table, above the rows that it names.
    SECTION = auto()
    # One cell across the table, below the rows that it sums.
    TOTAL = auto()


class Row(NamedTuple):
    texts: Sequence[str]
    kind: RowKind = RowKind.BODY


class Cell(NamedTuple):
    lines: list[str]
    width: float
    alignment: Alignment


@dataclass(frozen=True)
class WrappedRow:
    cells: list[Cell]
    kind: RowKind

    @property
    def line_count(self) -> int:
        return max(len(cell.lines) for cell in self.cells)

    @property
    def height(self) -> float:
        return self.line_count * LINE_HEIGHT + 2 * PADDING

    def select_lines(self, lines: slice) -> "WrappedRow":
        return replace(self, cells=[cell._replace(lines=cell.lines[lines]) for cell in self.cells])


class TextTable(Flowable):  # type: ignore[misc]
    def __init__(self, heading: WrappedRow, rows: deque[WrappedRow]) -> None:
        super().__init__()
        self.heading = heading
        self.rows = rows

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.height = self.heading.height
        for row in self.rows:
            self.height += row.height
            if self.height > available_height:
                break
        return available_width, self.height

    def split(self, _available_width: float, available_height: float) -> list["TextTable"]:
        free_height = available_height - self.heading.height
        page_rows: deque[WrappedRow] = deque()
        while self.rows and self.rows[0].height <= free_height:
            page_rows.append(self.rows.popleft())
            free_height -= page_rows[-1].height
        line_count = int((free_height - 2 * PADDING) // LINE_HEIGHT)
        if self.rows and self.rows[0].line_count > MAX_UNDIVIDED_LINE_COUNT and line_count > 2:
            page_rows.append(self.rows[0].select_lines(slice(line_count)))
            self.rows[0] = self.rows[0].select_lines(slice(line_count, None))
        elif page_rows and page_rows[-1].kind is RowKind.SECTION:
            self.rows.appendleft(page_rows.pop())
        if not page_rows:
            return []
        return [TextTable(self.heading, rows) for rows in (page_rows, self.rows) if rows]

    def draw(self) -> None:
        self.canv.setLineWidth(0.4)
        self.canv.setStrokeColor(RULE_COLOR)
        top = self.height
        for row in (self.heading, *self.rows):
            self._draw_row(row, top)
            top -= row.height

    def _draw_row(self, row: WrappedRow, top: float) -> None:
        font_name, height = _get_font_name(row.kind), row.height
        is_filled = row.kind in (RowKind.HEADING, RowKind.SECTION)
        text = self.canv.beginText()
        text.setFont(font_name, FONT_SIZE, LINE_HEIGHT)
        text.setFillColor(TEXT_COLOR)
        self.canv.setFillColor(FILL_COLOR)
        left = 0.0
        for cell in row.cells:
            self.canv.rect(left, top - height, cell.width, height, fill=is_filled)
            baseline = top - PADDING - FONT_SIZE
            text.setTextOrigin(left + PADDING, baseline)
            for line in cell.lines:
                if factor := ALIGNMENT_FACTORS[cell.alignment]:
                    slack = cell.width - 2 * PADDING - measure_text(line, font_name, FONT_SIZE)
                    text.setTextOrigin(left + PADDING + factor * slack, baseline)
                text.textLine(line)
                baseline -= LINE_HEIGHT
            left += cell.width
        self.canv.drawText(text)


def create_table(columns: Sequence[Column], rows: Sequence[Row], width: float) -> TextTable:
    """Return a table `width` wide, whose headings repeat on each page."""
    body_rows = [row.texts for row in rows if row.kind is RowKind.BODY]
    widths = [
        _fit_column(column, (texts[index] for texts in body_rows))
        for index, column in enumerate(columns)
    ]
    scale = min(width * MAX_FITTED_SHARE / sum(widths), 1)
    widths = [scale * column_width or width - scale * sum(widths) for column_width in widths]
    column_layouts = list(zip(widths, (column.alignment for column in columns), strict=True))
    layouts: dict[RowKind, list[tuple[float, Alignment]]] = {
        RowKind.BODY: column_layouts,
        RowKind.HEADING: column_layouts,
        RowKind.SECTION: [(width, "left")],
        RowKind.TOTAL: [(width, "right")],
    }
    heading = Row([column.heading for column in columns], RowKind.HEADING)
    wrapped_rows = deque(_wrap_row(row, layouts[row.kind]) for row in (heading, *rows))
    return TextTable(wrapped_rows.popleft(), wrapped_rows)


def _fit_column(column: Column, texts: Iterable[str]) -> float:
    if column.max_width is None:
        return 0
    widths = [measure_text(word, BOLD_FONT, FONT_SIZE) for word in column.heading.split(" ")]
    for text in set(texts):
        widths += [measure_text(line, REGULAR_FONT, FONT_SIZE) for line in text.split("\n")]
    return min(max(widths) + 2 * PADDING + 1, column.max_width)


def _wrap_row(row: Row, layouts: list[tuple[float, Alignment]]) -> WrappedRow:
    font_name = _get_font_name(row.kind)
    cells = [
        Cell(wrap_text(text, font_name, FONT_SIZE, width - 2 * PADDING), width, alignment)
        for text, (width, alignment) in zip(row.texts, layouts, strict=True)
    ]
    return WrappedRow(cells, row.kind)


def _get_font_name(kind: RowKind) -> str:
    return REGULAR_FONT if kind is RowKind.BODY else BOLD_FONT
