"""Decides what one row of a file changes, without undoing what was done in the app since."""

import re
from collections.abc import Collection
from dataclasses import dataclass, field
from decimal import ROUND_HALF_UP, Decimal

from pydantic import ValidationError

from certame.core.decimals import count_decimals
from certame.core.text import normalize_tokens
from certame.price_sheets.defaults import are_rates_valid
from certame.price_sheets.files.control import compute_digest, format_value, read_control
from certame.price_sheets.files.parsing import CellValue, FileRow, InvalidRowError
from certame.price_sheets.files.schemas import RowErrorCode
from certame.price_sheets.models import PriceLine
from certame.price_sheets.pricing import MAX_DECIMALS, choose_decimals, round_to
from certame.price_sheets.schemas import LineFields, PortalItem
from certame.price_sheets.sheets import Sheet

LOT_PREFIX_PATTERN = re.compile(r"^(?:(?:lote|lot|grupo) ?)?0*(?=\d+$)", re.IGNORECASE)
ALTERNATIVES = ("unit_price", "discount_percent")
# Two spellings of a word share this many letters, also when one is abbreviated.
STEM_LENGTH = 4

Values = dict[str, CellValue | bool]


@dataclass
class RowPlan:
    row: FileRow
    changes: Values = field(default_factory=dict)
    # The file's values that would replace an edit made in the app.
    conflicts: Values = field(default_factory=dict)
    rounded_fields: set[str] = field(default_factory=set)
    is_outdated: bool = False


def compare_row(
    sheet: Sheet, line: PriceLine, row: FileRow, imported_fields: Collection[str]
) -> RowPlan:
    """`imported_fields` were last set by this user's earlier import, which the file supersedes."""
    digests = read_control(sheet.card.id, row.item_number, row.control)
    plan = RowPlan(row)
    values = row.values if digests else _select_foreign_values(sheet, line, row)
    for name, file_value in values.items():
        current_value = getattr(line, name)
        if format_value(file_value) == format_value(current_value):
            continue
        if digests and name not in imported_fields and compute_digest(file_value) == digests[name]:
            plan.is_outdated = True
            continue
        value = _round_value(sheet, line, name, file_value)
        if value == current_value:
            continue
        if value != file_value and isinstance(value, Decimal):
            plan.rounded_fields.add(name)
        # A price replaces a discount, and the reverse.
        is_conflict = any(
            _was_edited_in_app(line, replaced_name, digests, imported_fields)
            for replaced_name in (ALTERNATIVES if name in ALTERNATIVES else [name])
        )
        (plan.conflicts if is_conflict else plan.changes)[name] = value
    if line.is_removed and "is_removed" in line.typed_fields and (plan.changes or plan.conflicts):
        plan.conflicts |= plan.changes | {"is_removed": False}
        plan.changes = {}
    _check_values(line, plan.changes)
    _check_values(line, plan.changes | plan.conflicts)
    return plan


def _select_foreign_values(sheet: Sheet, line: PriceLine, row: FileRow) -> dict[str, CellValue]:
    """In a row that the app did not export, a blank clears nothing and the portal's item stays."""
    values = {name: value for name, value in row.values.items() if value is not None}
    description = values.get("description")
    if not line.description:
        if not description:
            raise InvalidRowError(RowErrorCode.UNKNOWN_ITEM, "item_number", row.item_number)
        return dict(values)
    if description and _list_stems(str(description)).isdisjoint(_list_stems(line.description)):
        raise InvalidRowError(RowErrorCode.DESCRIPTION_MISMATCH, "description", description)
    has_item = row.item_number in sheet.items
    return {
        name: value
        for name, value in values.items()
        if not (has_item and name in PortalItem.model_fields and getattr(line, name))
    }


def _list_stems(text: str) -> set[str]:
    tokens = normalize_tokens(text)
    words = [token for token in tokens if token.isalpha()]
    return {word[:STEM_LENGTH] for word in words or tokens} or {text}


def _was_edited_in_app(
    line: PriceLine, name: str, digests: dict[str, str] | None, imported_fields: Collection[str]
) -> bool:
    if name in imported_fields:
        return False
    if digests:
        return compute_digest(getattr(line, name)) != digests[name]
    return name in line.typed_fields and getattr(line, name) not in (None, "")


def _round_value(sheet: Sheet, line: PriceLine, name: str, value: CellValue) -> CellValue:
    """Round the result of a formula as a spreadsheet shows it."""
    if name == "lot" and isinstance(value, str):
        return LOT_PREFIX_PATTERN.sub("", value)
    if not isinstance(value, Decimal):
        return value
    decimals = MAX_DECIMALS
    limit = sheet.row.price_decimals
    if name == "unit_price" and count_decimals(value) > (limit or MAX_DECIMALS):
        decimals = choose_decimals(limit, [line.estimated_unit_price, line.unit_price])
    return round_to(value, decimals, ROUND_HALF_UP) if count_decimals(value) > decimals else value


def _check_values(line: PriceLine, values: Values) -> None:
    if not values:
        return
    try:
        fields = LineFields.model_validate(values)
    except ValidationError as error:
        name = str(error.errors()[0]["loc"][0])
        is_text = isinstance(values[name], str)
        code = RowErrorCode.TEXT_TOO_LONG if is_text else RowErrorCode.OUT_OF_RANGE
        raise InvalidRowError(code, name, _format_cell(values[name])) from error
    if "description" in values and not fields.description:
        raise InvalidRowError(RowErrorCode.DESCRIPTION_REQUIRED, "description")
    tax = fields.tax_percent if "tax_percent" in values else line.tax_percent
    margin = fields.margin_percent if "margin_percent" in values else line.margin_percent
    if not are_rates_valid(tax, margin):
        raise InvalidRowError(RowErrorCode.RATES_TOO_HIGH)
    if fields.unit_price is not None and fields.discount_percent is not None:
        raise InvalidRowError(RowErrorCode.PRICE_AND_DISCOUNT)


def _format_cell(value: object) -> str:
    return f"{value:f}".replace(".", ",") if isinstance(value, Decimal) else str(value)
