"""The values that a line starts with: from the catalog, the company and the previous bid."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.catalog.models import CatalogItem
from certame.core.edits import merge_edit
from certame.core.errors import InvalidInputError
from certame.price_sheets.changes import normalize_value
from certame.price_sheets.models import IS_BID_LINE, PriceLine, PricingDefaults
from certame.price_sheets.pricing import HUNDRED, normalize_number
from certame.price_sheets.schemas import (
    PricingDefaultsEdit,
    PricingDefaultsFields,
    PricingDefaultsResponse,
)
from certame.prices.units import parse_unit


@dataclass(frozen=True)
class Product:
    item: CatalogItem
    # Its most recently priced line on another card.
    last_line: PriceLine | None


def load_defaults(session: Session, org_id: UUID) -> PricingDefaultsResponse:
    row = session.get(PricingDefaults, org_id)
    return PricingDefaultsResponse.model_validate(row) if row else PricingDefaultsResponse()


def edit_defaults(session: Session, org_id: UUID, edit: PricingDefaultsEdit) -> None:
    session.execute(insert(PricingDefaults).values(org_id=org_id).on_conflict_do_nothing())
    row = session.get_one(PricingDefaults, org_id, with_for_update=True)
    fields = merge_edit(edit, PricingDefaultsResponse.model_validate(row), PricingDefaultsFields)
    check_rates(fields.tax_percent, fields.margin_percent)
    for name, value in fields:
        setattr(row, name, normalize_value(name, value))


def are_rates_valid(tax_percent: Decimal | None, margin_percent: Decimal | None) -> bool:
    return (tax_percent or 0) + (margin_percent or 0) < HUNDRED


def check_rates(tax_percent: Decimal | None, margin_percent: Decimal | None, **fields: int) -> None:
    if not are_rates_valid(tax_percent, margin_percent):
        detail = f"tax_percent {tax_percent} and margin_percent {margin_percent} reach 100."
        raise InvalidInputError("rates_too_high", detail, **fields)


def load_products(
    session: Session, card: Opportunity, ids: Collection[UUID]
) -> dict[UUID, Product]:
    """Return those of `ids` that the card's organization has."""
    if not ids:
        return {}
    last_lines = session.scalars(
        select(PriceLine)
        .ext(distinct_on(PriceLine.catalog_item_id))
        .where(PriceLine.catalog_item_id.in_(ids), PriceLine.opportunity_id != card.id, IS_BID_LINE)
        .order_by(PriceLine.catalog_item_id, PriceLine.priced_at.desc().nulls_last())
        .order_by(PriceLine.item_number, PriceLine.opportunity_id)
    )
    lines_by_id = {line.catalog_item_id: line for line in last_lines}
    items = session.scalars(
        select(CatalogItem).where(CatalogItem.org_id == card.org_id, CatalogItem.id.in_(ids))
    )
    return {item.id: Product(item, lines_by_id.get(item.id)) for item in items}


def build_default_values(
    product: Product | None, unit: str, defaults: PricingDefaultsResponse
) -> dict[str, Any]:
    """Return the defaults of a line that sells `product` by `unit`. Its price is never one."""
    values: dict[str, Any] = {
        "brand": "",
        "model": "",
        "unit_cost": None,
        "unit_freight": None,
        "last_unit_price": None,
        **dict(defaults),
    }
    if product is None:
        return values
    if last_line := product.last_line:
        values |= {"brand": last_line.brand, "model": last_line.model}
        if values["tax_percent"] is None:
            values["tax_percent"] = last_line.tax_percent
        if last_line.margin_percent is not None:
            values["margin_percent"] = last_line.margin_percent
        if _is_same_unit(last_line.unit, unit):
            values["unit_cost"] = last_line.unit_cost
            values["unit_freight"] = last_line.unit_freight
            values["last_unit_price"] = last_line.final_unit_price or last_line.unit_price
    if product.item.brand and product.item.brand != values["brand"]:
        values |= {"brand": product.item.brand, "model": "" if values["brand"] else values["model"]}
    if product.item.cost is not None and _is_same_unit(product.item.unit, unit):
        values["unit_cost"] = normalize_number(product.item.cost)
    if not are_rates_valid(values["tax_percent"], values["margin_percent"]):
        values["margin_percent"] = None
    return values


def _is_same_unit(first: str, second: str) -> bool:
    """The cost of a box is not the cost of a piece. An unstated unit fits any."""
    return not first or not second or parse_unit(first) == parse_unit(second)
