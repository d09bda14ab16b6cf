"""Writes a sheet as an XLSX file, whose minimum prices and totals are live formulas."""

from decimal import Decimal
from io import BytesIO
from typing import Any

from xlsxwriter import Workbook
from xlsxwriter.utility import xl_col_to_name

from certame.accounts.models import Language
from certame.price_sheets.files.columns import COLUMNS, TEXT_FIELDS, Column
from certame.price_sheets.files.control import build_control
from certame.price_sheets.models import BidCriterion
from certame.price_sheets.pricing import MAX_DECIMALS, choose_decimals
from certame.price_sheets.schemas import SheetLine, SheetResponse
from certame.spreadsheets.tables import convert_cell
from certame.spreadsheets.workbook import HEADING_STYLE, escape_text

SHEET_NAMES = {Language.PORTUGUESE: "Preços", Language.ENGLISH: "Prices"}
FILE_NAMES = {Language.PORTUGUESE: "planilha-de-precos.xlsx", Language.ENGLISH: "price-sheet.xlsx"}
FIELD_STYLES: dict[str, dict[str, object]] = {
    "description": {"text_wrap": True},
    "unit_price": {"bg_color": "#FFF4D6"},
    "discount_percent": {"bg_color": "#FFF4D6"},
    "minimum_price": {"bg_color": "#E6EEF7"},
    "total": {"bg_color": "#E6EEF7"},
}
# The inner ROUND removes the error of binary floats, which the outer function would enlarge.
MINIMUM_PRICE_FORMULA = (
    '=IF({unit_cost}="","",IFERROR(ROUNDUP(ROUND(({unit_cost}+{unit_freight})'
    '/(1-({tax_percent}+{margin_percent})/100),8),{decimals}),""))'
)
PRICE_TOTAL_FORMULA = 'IF({unit_price}="","",TRUNC(ROUND({quantity}*{unit_price},6),2))'
DISCOUNT_TOTAL_FORMULA = (
    'IF({discount_percent}="",{price_total},TRUNC(ROUND({quantity}*TRUNC(ROUND('
    "{estimated_unit_price}*(1-{discount_percent}/100),8),{limit}),6),2))"
)


def write_sheet_file(sheet: SheetResponse, language: Language) -> bytes:
    lines = [line for line in sheet.lines if not line.is_cancelled]
    has_discounts = sheet.settings.criterion == BidCriterion.HIGHEST_DISCOUNT or any(
        line.discount_percent is not None for line in lines
    )
    columns = [column for column in COLUMNS if has_discounts or column.field != "discount_percent"]
    letters = {column.field: xl_col_to_name(index) for index, column in enumerate(columns)}
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        worksheet = workbook.add_worksheet(SHEET_NAMES[language])
        formats = _write_header(workbook, worksheet, columns, language)
        for row_index, line in enumerate(lines, start=1):
            cells = {field: f"{letter}{row_index + 1}" for field, letter in letters.items()}
            formulas = _build_formulas(line, cells, sheet.settings.price_decimals)
            values = dict(line) | {
                "total": line.initial_total,
                "control": build_control(sheet.opportunity_id, line),
            }
            for index, column in enumerate(columns):
                field = column.field
                _write_cell(
                    worksheet,
                    (row_index, index),
                    values[field],
                    formulas.get(field),
                    formats[field],
                )
        total_row = len(lines) + 3
        total_format = workbook.add_format({"bold": True, "num_format": "#,##0.00"})
        worksheet.write_string(f"{letters['description']}{total_row}", "Total", total_format)
        worksheet.write_formula(
            f"{letters['total']}{total_row}",
            f"=SUM({letters['total']}2:{letters['total']}{total_row - 1})",
            total_format,
            sheet.totals.initial_total,
        )
        worksheet.autofilter(0, 0, len(lines), len(columns) - 1)
    return output.getvalue()


def _write_header(
    workbook: Workbook, worksheet: Any, columns: list[Column], language: Language
) -> dict[str, object]:
    """Return the format of each field's cells."""
    heading_format = workbook.add_format(HEADING_STYLE)
    formats = {}
    for index, column in enumerate(columns):
        style = {"num_format": column.number_format, "valign": "top"}
        options = {"hidden": column.field == "control"}
        worksheet.set_column(index, index, column.width, workbook.add_format(style), options)
        formats[column.field] = workbook.add_format(style | FIELD_STYLES.get(column.field, {}))
        is_english = language == Language.ENGLISH
        heading = column.english_heading if is_english else column.portuguese_heading
        worksheet.write_string(0, index, heading, heading_format)
    worksheet.freeze_panes(1, 3)
    text_letters = [
        xl_col_to_name(index) for index, column in enumerate(columns) if column.field in TEXT_FIELDS
    ]
    text_ranges = " ".join(f"{letter}1:{letter}1048576" for letter in text_letters)
    worksheet.ignore_errors({"number_stored_as_text": text_ranges})
    worksheet.set_landscape()
    worksheet.fit_to_pages(1, 0)
    return formats


def _build_formulas(line: SheetLine, cells: dict[str, str], limit: int | None) -> dict[str, str]:
    decimals = choose_decimals(limit, [line.estimated_unit_price, line.unit_price])
    total = PRICE_TOTAL_FORMULA.format(**cells)
    if "discount_percent" in cells:
        total = DISCOUNT_TOTAL_FORMULA.format(
            **cells, price_total=total, limit=limit or MAX_DECIMALS
        )
    return {
        "minimum_price": MINIMUM_PRICE_FORMULA.format(**cells, decimals=decimals),
        "total": f"={total}",
    }


def _write_cell(
    worksheet: Any, position: tuple[int, int], value: object, formula: str | None, style: object
) -> None:
    if formula:
        # Viewers that do not calculate show the stored value.
        worksheet.write_formula(*position, formula, style, "" if value is None else value)
    elif isinstance(value, int | Decimal):
        worksheet.write_number(*position, value, style)
    elif value:
        worksheet.write_string(*position, escape_text(convert_cell(value)), style)
    else:
        worksheet.write_blank(*position, None, style)
