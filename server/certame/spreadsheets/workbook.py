"""Writes rows as a sheet of an XLSX file, in which text always stays text."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from io import BytesIO
from typing import Any, NamedTuple

from sqlalchemy import SQLColumnExpression
from xlsxwriter import Workbook

from certame.accounts.models import Language
from certame.core.clock import BRASILIA_TIMEZONE

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
BOOLEAN_LABELS = {
    Language.PORTUGUESE: {True: "Sim", False: "Não"},
    Language.ENGLISH: {True: "Yes", False: "No"},
}
HEADING_STYLE = {"bold": True, "font_color": "white", "bg_color": "#1A508C"}
MONEY_FORMAT = '"R$" #,##0.00'
INSTANT_FORMAT = "dd/mm/yyyy hh:mm"
# A cell in this format stays text even after the user edits it.
TEXT_FORMAT = "@"


class ExportColumn(NamedTuple):
    portuguese_heading: str
    english_heading: str
    expression: SQLColumnExpression[Any]
    width: int
    number_format: str = TEXT_FORMAT
    # The text of each value of an enum column, by language.
    labels: Mapping[Language, Mapping[Any, str]] | None = None


def write_workbook(
    sheet_name: str,
    columns: Sequence[ExportColumn],
    rows: Sequence[Sequence[object]],
    language: Language,
) -> bytes:
    output = BytesIO()
    with create_workbook(output) as workbook:
        add_table_sheet(workbook, sheet_name, columns, rows, language)
    return output.getvalue()


def create_workbook(output: BytesIO) -> Workbook:
    return Workbook(output, {"in_memory": True, "remove_timezone": True})


def add_table_sheet(
    workbook: Workbook,
    sheet_name: str,
    columns: Sequence[ExportColumn],
    rows: Sequence[Sequence[object]],
    language: Language,
) -> None:
    sheet = workbook.add_worksheet(sheet_name)
    heading_format = workbook.add_format(HEADING_STYLE)
    for column_index, column in enumerate(columns):
        cell_format = workbook.add_format({"num_format": column.number_format})
        sheet.set_column(column_index, column_index, column.width, cell_format)
        is_english = language == Language.ENGLISH
        heading = column.english_heading if is_english else column.portuguese_heading
        sheet.write_string(0, column_index, heading, heading_format)
    for row_index, row in enumerate(rows, start=1):
        for column_index, value in enumerate(row):
            cell_value = _convert_value(value, columns[column_index], language)
            # `write` would turn text such as "=1+1" or "{=A1}" into a formula.
            write_cell = sheet.write_string if isinstance(cell_value, str) else sheet.write
            write_cell(row_index, column_index, cell_value)
    sheet.freeze_panes(1, 0)
    sheet.autofilter(0, 0, len(rows), len(columns) - 1)


def escape_text(text: str) -> str:
    """XlsxWriter takes a string inside <r> and </r> for markup, and writes it unescaped."""
    return f"{text} " if text.startswith("<r>") and text.endswith("</r>") else text


def _convert_value(value: object, column: ExportColumn, language: Language) -> object:
    match value:
        case StrEnum() if column.labels:
            return column.labels[language][value]
        case bool():
            return BOOLEAN_LABELS[language][value]
        case datetime():
            return value.astimezone(BRASILIA_TIMEZONE)
        case str():
            return escape_text(value)
        case _:
            return value
