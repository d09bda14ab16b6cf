"""Joins the sheets of two cards that are merged."""

from typing import Any

from pydantic_core import to_jsonable_python
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from certame.board.field_changes import create_action
from certame.board.models import Opportunity
from certame.core.text import fold_words
from certame.price_sheets.changes import set_values
from certame.price_sheets.defaults import are_rates_valid
from certame.price_sheets.line_edits import ALTERNATIVE_FIELDS
from certame.price_sheets.models import LotBid, PriceLine, PriceSheet, SheetAction, SheetChange
from certame.price_sheets.schemas import LotFields, SheetSettings

RATE_FIELDS = ("tax_percent", "margin_percent")


def merge_sheets(session: Session, card: Opportunity, kept_card: Opportunity) -> None:
    """Where both sheets have a typed value, the kept card's stays and the line shows the other."""
    sheet = session.get(PriceSheet, card.id)
    if sheet is None:
        return
    if session.get(PriceSheet, kept_card.id) is None:
        settings = SheetSettings.model_validate(sheet)
        session.add(PriceSheet(opportunity_id=kept_card.id, **dict(settings)))
    kept_lines = {
        line.item_number: line
        for line in session.scalars(select(PriceLine).filter_by(opportunity_id=kept_card.id))
    }
    for line in session.scalars(select(PriceLine).filter_by(opportunity_id=card.id)).all():
        kept_line = kept_lines.setdefault(line.item_number, line)
        if kept_line is line:
            line.opportunity_id = kept_card.id
        elif not line.is_removed:
            _merge_line(session, line, kept_line)
    for bid in session.scalars(select(LotBid).filter_by(opportunity_id=card.id)).all():
        kept_bid = session.get(LotBid, (kept_card.id, bid.name))
        if kept_bid is None:
            bid.opportunity_id = kept_card.id
        else:
            _merge_lot_bid(bid, kept_bid, [line for _, line in sorted(kept_lines.items())])
    session.execute(
        update(SheetChange).filter_by(opportunity_id=card.id).values(opportunity_id=kept_card.id)
    )
    kept_action_ids = select(SheetAction.id).filter_by(opportunity_id=kept_card.id)
    session.execute(
        update(SheetAction)
        .where(SheetAction.opportunity_id == card.id, SheetAction.id.not_in(kept_action_ids))
        .values(opportunity_id=kept_card.id)
    )


def _merge_line(session: Session, line: PriceLine, kept_line: PriceLine) -> None:
    values = {
        name: value
        for name in line.typed_fields
        if (value := getattr(line, name)) not in (None, "", getattr(kept_line, name))
    }
    if not values:
        return
    # Two portals can number the same items differently.
    is_same_item = fold_words(line.description) == fold_words(kept_line.description)
    taken_values: dict[str, Any] = {
        name: value
        for name, value in values.items()
        if is_same_item and {name, ALTERNATIVE_FIELDS.get(name)}.isdisjoint(kept_line.typed_fields)
    }
    if not are_rates_valid(
        *(taken_values.get(name, getattr(kept_line, name)) for name in RATE_FIELDS)
    ):
        taken_values = {name: taken_values[name] for name in taken_values.keys() - RATE_FIELDS}
    other_values = {name: value for name, value in values.items() if name not in taken_values}
    other_values.pop("is_removed", None)
    if not is_same_item:
        other_values["description"] = line.description
    set_values(session, kept_line, taken_values | {"is_removed": False}, create_action(None))
    kept_line.typed_fields = sorted({*kept_line.typed_fields, *taken_values})
    _add_merged_values(kept_line, other_values)


def _merge_lot_bid(bid: LotBid, kept_bid: LotBid, lines: list[PriceLine]) -> None:
    values = {name: getattr(bid, name) for name in LotFields.model_fields}
    if kept_bid.final_total is None and kept_bid.final_discount_percent is None:
        kept_bid.final_total = bid.final_total
        kept_bid.final_discount_percent = bid.final_discount_percent
    elif line := next((line for line in lines if line.lot == bid.name), None):
        other_values = {
            name: value
            for name, value in values.items()
            if value not in (None, getattr(kept_bid, name))
        }
        _add_merged_values(line, other_values)


def _add_merged_values(line: PriceLine, values: dict[str, Any]) -> None:
    line.merged_values = ((line.merged_values or {}) | to_jsonable_python(values)) or None
