"""The report's charts."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from itertools import accumulate

from reportlab.graphics.charts.lineplots import LinePlot
from reportlab.graphics.shapes import Drawing, Rect, String
from reportlab.lib.colors import HexColor

from certame.accounts.dates import format_date
from certame.accounts.models import Language
from certame.core.formatting import format_number
from certame.dashboard.figure_rows import FigureRow
from certame.dashboard.schemas import PeriodFigures
from certame.pdf.styles import FILL_COLOR, MUTED_COLOR, TEXT_COLOR
from certame.pdf.typeface import BOLD_FONT, REGULAR_FONT, measure_text, wrap_text

CHART_COLOR = HexColor("#1A508C")
AREA_COLOR = HexColor("#1A508C1F", hasAlpha=True)
FONT_SIZE = 8
AXIS_FONT_SIZE = 7
BAR_HEIGHT = 6
BAR_ROW_HEIGHT = 23
COUNT_WIDTH = 45
PLOT_HEIGHT = 105
PLOT_MARGIN = 24
DATE_LABEL_COUNT = 5


def draw_bars(rows: Sequence[FigureRow], width: float) -> Drawing:
    """Return one bar for each row, under its label and its count."""
    drawing = Drawing(width, len(rows) * BAR_ROW_HEIGHT)
    counts = [int(row.value or 0) for row in rows]
    for index, (row, count) in enumerate(zip(rows, counts, strict=True)):
        bottom = drawing.height - (index + 1) * BAR_ROW_HEIGHT + 3
        baseline = bottom + BAR_HEIGHT + 3
        lines = wrap_text(row.label, REGULAR_FONT, FONT_SIZE, width - COUNT_WIDTH)
        label = "".join(lines[:1]) + ("…" if len(lines) > 1 else "")
        count_text = format_number(Decimal(count), 0)
        style = {"fontSize": FONT_SIZE, "fillColor": TEXT_COLOR}
        drawing.add(String(0, baseline, label, fontName=REGULAR_FONT, **style))
        drawing.add(
            String(width, baseline, count_text, fontName=BOLD_FONT, textAnchor="end", **style)
        )
        drawing.add(_draw_bar(bottom, width, FILL_COLOR))
        if count:
            bar_width = max(width * count / max(counts), BAR_HEIGHT)
            drawing.add(_draw_bar(bottom, bar_width, CHART_COLOR))
    return drawing


def draw_cumulative_value(figures: PeriodFigures, language: Language, width: float) -> Drawing:
    """Return a step chart of the value won so far. `figures` has an awarded value."""
    last_index = (figures.last_day - figures.first_day).days
    indexes = [(entry.day - figures.first_day).days for entry in figures.daily_awarded_values]
    totals = [0.0, *accumulate(float(entry.value) for entry in figures.daily_awarded_values)]
    # Each total holds from its day to the next win, and the last one to the end of the last day.
    steps = zip([0, *indexes], [*indexes, last_index + 1], totals, strict=True)

    plot = LinePlot()
    plot.data = [[(index, total) for start, end, total in steps for index in (start, end)]]
    plot.x = measure_text(_format_axis_value(totals[-1] * 10), REGULAR_FONT, AXIS_FONT_SIZE) + 6
    plot.y, plot.width, plot.height = PLOT_MARGIN / 2 + 4, width - plot.x, PLOT_HEIGHT
    line = plot.lines[0]
    line.strokeColor, line.strokeWidth = CHART_COLOR, 1.5
    line.inFill, line.fillColor = True, AREA_COLOR
    for axis in (plot.xValueAxis, plot.yValueAxis):
        axis.valueMin, axis.visibleAxis, axis.visibleTicks = 0, False, False
        axis.labels.fontName, axis.labels.fontSize = REGULAR_FONT, AXIS_FONT_SIZE
        axis.labels.fillColor = MUTED_COLOR
    value_axis, day_axis = plot.yValueAxis, plot.xValueAxis
    value_axis.labelTextFormat, value_axis.maximumTicks = _format_axis_value, 5
    value_axis.visibleGrid, value_axis.gridStrokeColor = True, FILL_COLOR
    value_axis.rangeRound = "ceiling"
    day_axis.valueMax = last_index + 1
    day_axis.valueSteps = sorted(
        {(last_index + 1) * step // DATE_LABEL_COUNT for step in range(DATE_LABEL_COUNT)}
    )
    day_axis.labelTextFormat = lambda index: format_date(
        figures.first_day + timedelta(days=index), language, has_year=True
    )
    return Drawing(width, PLOT_HEIGHT + PLOT_MARGIN, plot)


def _draw_bar(bottom: float, width: float, color: HexColor) -> Rect:
    radius = BAR_HEIGHT / 2
    return Rect(0, bottom, width, BAR_HEIGHT, radius, radius, fillColor=color, strokeColor=None)


def _format_axis_value(value: float) -> str:
    return f"R$ {format_number(Decimal(value), 0)}"
