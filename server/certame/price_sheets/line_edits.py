"""Applies the edits of lines, with the defaults and the rules that tie their fields."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from certame.board.field_changes import Action
from certame.core.decimals import count_decimals
from certame.core.errors import InvalidInputError, NotFoundError
from certame.price_sheets.changes import set_values
from certame.price_sheets.defaults import (
    Product,
    are_rates_valid,
    build_default_values,
    check_rates,
    load_products,
)
from certame.price_sheets.models import LineResult, PriceLine
from certame.price_sheets.schemas import LineFields
from certame.price_sheets.sheets import Sheet

# Setting a key clears its value.
ALTERNATIVE_FIELDS = {
    "unit_price": "discount_percent",
    "discount_percent": "unit_price",
    "final_unit_price": "final_discount_percent",
    "final_discount_percent": "final_unit_price",
}
EDITABLE_FIELDS = frozenset(LineFields.model_fields)
LIMITED_FIELDS = ("unit_price", "final_unit_price")


def apply_line_changes(
    session: Session, sheet: Sheet, changes_by_number: Mapping[int, dict[str, Any]], action: Action
) -> set[str]:
    """Return the names of the fields that changed in any line."""
    product_ids = {changes.get("catalog_item_id") for changes in changes_by_number.values()}
    products = load_products(session, sheet.card, list(filter(None, product_ids)))
    changed_fields: set[str] = set()
    for number, changes in changes_by_number.items():
        line = sheet.lines[number]
        values = _collect_values(sheet, line, changes, products)
        new_values = set_values(session, line, values, action)
        line.typed_fields = sorted({*line.typed_fields, *(changes.keys() & EDITABLE_FIELDS)})
        _check_line(sheet, line, new_values)
        changed_fields.update(new_values)
    return changed_fields


def _collect_values(
    sheet: Sheet, line: PriceLine, changes: dict[str, Any], products: Mapping[UUID, Product]
) -> dict[str, Any]:
    typed_values = {name: value for name, value in changes.items() if name in EDITABLE_FIELDS}
    values: dict[str, Any] = {"is_removed": False}
    if changes.get("accepts_portal_change") and (item := sheet.items.get(line.item_number)):
        values |= _list_portal_values(line, dict(item.values), item.values.model_dump(mode="json"))
    if changes.get("dismisses_merged_values"):
        values["merged_values"] = None
    if changes.get("catalog_item_id", line.catalog_item_id) != line.catalog_item_id:
        values |= _list_product_values(sheet, line, changes, products)
    for name, alternative in ALTERNATIVE_FIELDS.items():
        if typed_values.get(name) is not None:
            values[alternative] = None
    if typed_values.get("result", LineResult.WON) != LineResult.WON:
        values |= {"awarded_quantity": None, "awarded_unit_price": None}
    return values | typed_values


def _list_portal_values(
    line: PriceLine, item_values: dict[str, Any], copied_item: dict[str, Any]
) -> dict[str, Any]:
    """Return only the fields that the portal changed, so that a user's other edits are kept."""
    old_item = line.copied_item or {}
    return {"copied_item": copied_item} | {
        name: value
        for name, value in item_values.items()
        if copied_item[name] != old_item.get(name)
    }


def _list_product_values(
    sheet: Sheet, line: PriceLine, changes: dict[str, Any], products: Mapping[UUID, Product]
) -> dict[str, Any]:
    """Return the new product's defaults, for the fields that are empty or were never typed."""
    product_id = changes["catalog_item_id"]
    if product_id and product_id not in products:
        raise NotFoundError("catalog_item", product_id)
    unit = changes.get("unit", line.unit)
    defaults = build_default_values(products.get(product_id), unit, sheet.defaults)
    values = {
        name: value
        for name, value in defaults.items()
        if name not in line.typed_fields or getattr(line, name) in (None, "")
    }
    # A default rate must not make a typed one invalid.
    merged_values = {"tax_percent": line.tax_percent, "margin_percent": line.margin_percent}
    merged_values |= values | changes
    if not are_rates_valid(merged_values["tax_percent"], merged_values["margin_percent"]):
        return {name: value for name, value in values.items() if not name.endswith("percent")}
    return values


def _check_line(sheet: Sheet, line: PriceLine, new_values: Mapping[str, Any]) -> None:
    number = line.item_number
    if not line.description:
        detail = f"Item {number} has no description."
        raise InvalidInputError("description_required", detail, item_number=number)
    check_rates(line.tax_percent, line.margin_percent, item_number=number)
    for name, alternative in ALTERNATIVE_FIELDS.items():
        if getattr(line, name) is not None and getattr(line, alternative) is not None:
            detail = f"Item {number} takes either {name} or {alternative}."
            raise InvalidInputError("price_and_discount", detail, item_number=number)
    limit = sheet.row.price_decimals
    for name in LIMITED_FIELDS:
        if limit and new_values.get(name) and count_decimals(new_values[name]) > limit:
            detail = f"{name} {new_values[name]} of item {number} has over {limit} decimal places."
            raise InvalidInputError("too_many_decimals", detail, item_number=number, limit=limit)
