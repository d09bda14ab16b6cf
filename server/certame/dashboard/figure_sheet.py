"""The spreadsheet's sheet of figures, each beside its value in the previous period."""

from decimal import Decimal
from itertools import zip_longest

from xlsxwriter import Workbook

from certame.accounts.models import Language
from certame.dashboard.figure_rows import (
    PERCENT_UNITS,
    FigureRow,
    Unit,
    format_period,
    list_figure_rows,
    list_reason_rows,
    list_stage_rows,
)
from certame.dashboard.periods import Period
from certame.dashboard.schemas import PeriodFigures
from certame.dashboard.texts import load_texts
from certame.spreadsheets.workbook import HEADING_STYLE, MONEY_FORMAT, TEXT_FORMAT, escape_text

NUMBER_FORMATS = {
    Unit.COUNT: "#,##0",
    Unit.MONEY: MONEY_FORMAT,
    Unit.PERCENT: "0.0%",
    Unit.WHOLE_PERCENT: "0%",
}
SECTION_STYLE = {"bold": True, "bg_color": "#E6EEF7"}
LABEL_WIDTH = 40
VALUE_WIDTH = 28


def add_figure_sheet(
    workbook: Workbook,
    period: Period,
    figures: PeriodFigures,
    previous_figures: PeriodFigures,
    language: Language,
) -> None:
    texts = load_texts(language)
    sheet = workbook.add_worksheet(texts["headings"]["figure_sheet"])
    label_format = workbook.add_format({"num_format": TEXT_FORMAT, "text_wrap": True})
    section_format = workbook.add_format(SECTION_STYLE)
    formats = {unit: workbook.add_format({"num_format": NUMBER_FORMATS[unit]}) for unit in Unit}
    sheet.set_column(0, 0, LABEL_WIDTH, label_format)
    sheet.set_column(1, 2, VALUE_WIDTH)
    sheet.freeze_panes(1, 0)
    sheet.fit_to_pages(1, 0)
    sheet.write_string(0, 0, texts["headings"]["figure"], workbook.add_format(HEADING_STYLE))
    period_names = [format_period(entry, language) for entry in (period, period.previous)]
    sheet.write_row(0, 1, period_names, workbook.add_format(HEADING_STYLE | {"align": "right"}))

    sections = _list_sections(figures, language)
    if figures.loss_reasons:
        sections["loss_reasons"] = list_reason_rows(figures, language)
    previous_sections = _list_sections(previous_figures, language)
    row_index = 0
    for name, rows in sections.items():
        row_index += 1
        sheet.write_row(row_index, 0, [texts["sections"][name], None, None], section_format)
        for row, previous_row in zip_longest(rows, previous_sections.get(name, [])):
            row_index += 1
            sheet.write_string(row_index, 0, escape_text(row.label))
            values = [_convert_value(row), _convert_value(previous_row)]
            sheet.write_row(row_index, 1, values, formats[row.unit])


def _list_sections(figures: PeriodFigures, language: Language) -> dict[str, list[FigureRow]]:
    sections = list_figure_rows(figures, language)
    rows_by_section = {name: list(rows.values()) for name, rows in sections.items()}
    return rows_by_section | {"stages": list_stage_rows(figures, language)}


def _convert_value(row: FigureRow | None) -> Decimal | None:
    if row is None or row.value is None:
        return None
    return Decimal(row.value) / (100 if row.unit in PERCENT_UNITS else 1)
