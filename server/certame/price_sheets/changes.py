"""The only function that changes a sheet's stored values, and the record that it keeps."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from pydantic_core import to_jsonable_python
from sqlalchemy.orm import Session

from certame.board.field_changes import Action
from certame.price_sheets.models import LotBid, PriceLine, PriceSheet, SheetChange
from certame.price_sheets.pricing import normalize_number

PRICE_FIELDS = frozenset(
    {"unit_price", "discount_percent", "final_unit_price", "final_discount_percent"}
)


def set_values(
    session: Session,
    row: PriceSheet | PriceLine | LotBid,
    values: Mapping[str, Any],
    action: Action,
) -> dict[str, Any]:
    """Return the values that differed. The caller holds the lock on the card."""
    new_values = {
        name: normalize_value(name, value)
        for name, value in values.items()
        if value != getattr(row, name)
    }
    if not new_values:
        return {}
    session.add(
        SheetChange(
            opportunity_id=row.opportunity_id,
            item_number=row.item_number if isinstance(row, PriceLine) else None,
            lot=row.name if isinstance(row, LotBid) else None,
            old_values=to_jsonable_python({name: getattr(row, name) for name in new_values}),
            new_values=to_jsonable_python(new_values),
            by_user=action.user_id,
            at=action.at,
        )
    )
    for name, value in new_values.items():
        setattr(row, name, value)
    if isinstance(row, PriceLine) and PRICE_FIELDS & new_values.keys():
        row.priced_at = action.at
    return new_values


def normalize_value(name: str, value: object) -> object:
    if not isinstance(value, Decimal):
        return value
    is_money = not name.endswith(("quantity", "percent"))
    return normalize_number(abs(value), min_decimals=2 if is_money else 0)
