"""Applies an edit of a sheet, which can arrive late or more than once."""

from collections import Counter
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from certame.board.field_changes import Action
from certame.board.service import get_opportunity
from certame.core.clock import get_now
from certame.core.edits import EditRequest, find_changes
from certame.core.errors import ConflictError, InvalidInputError, NotFoundError
from certame.price_sheets.card_values import set_awarded_value, set_bid_value
from certame.price_sheets.changes import set_values
from certame.price_sheets.line_edits import ALTERNATIVE_FIELDS, apply_line_changes
from certame.price_sheets.models import MAX_LINE_COUNT, LotBid, PriceLine, SheetAction
from certame.price_sheets.reading import describe_sheet
from certame.price_sheets.schemas import (
    LineValues,
    LotFields,
    LotValues,
    NumberedLineEdit,
    SheetEdit,
    SheetFieldConflict,
    SheetResponse,
    SheetSettings,
    SheetUpdate,
)
from certame.price_sheets.sheets import Sheet, build_lines, open_sheet

RESULT_FIELDS = {"result", "awarded_quantity", "awarded_unit_price"}
# The largest value that a card takes.
MAX_TOTAL = 10**15


def edit_sheet(
    session: Session, org_id: UUID, user_id: UUID, opportunity_id: UUID, edit: SheetEdit
) -> SheetUpdate:
    card = get_opportunity(session, org_id, opportunity_id, for_update=True)
    return apply_edit(session, open_sheet(session, card), user_id, edit)


def apply_edit(session: Session, sheet: Sheet, user_id: UUID, edit: SheetEdit) -> SheetUpdate:
    """The caller holds the lock on the card, and rolls back if this raises."""
    numbers = {line.item_number for line in edit.lines}
    is_whole = edit.settings is not None or not sheet.is_started
    # The lines that stay in a lot are adjusted again when another one leaves it.
    lots = {lot.name for lot in edit.lots} | _get_lots(sheet, numbers)
    is_repeated = exists().where(
        SheetAction.opportunity_id == sheet.card.id, SheetAction.id == edit.id
    )
    if session.scalar(select(is_repeated)):
        response = describe_sheet(session, sheet, numbers)
    else:
        response = _store_edit(session, sheet, edit, Action(edit.id, user_id, get_now()))
    lots |= _get_lots(sheet, numbers)
    response.lines = [
        line
        for line in response.lines
        if is_whole or line.item_number in numbers or line.lot in lots
    ]
    card = sheet.card
    return SheetUpdate(**dict(response), bid_value=card.bid_value, awarded_value=card.awarded_value)


def _get_lots(sheet: Sheet, numbers: set[int]) -> set[str]:
    return set(filter(None, (sheet.lines[number].lot for number in numbers & sheet.lines.keys())))


def _store_edit(session: Session, sheet: Sheet, edit: SheetEdit, action: Action) -> SheetResponse:
    _check_unique_targets(edit)
    awarded_value = sheet.card.awarded_value
    is_award_from_sheet = (
        awarded_value and awarded_value == describe_sheet(session, sheet).totals.awarded_total
    )
    _add_missing_lines(session, sheet, edit.lines)
    for lot in edit.lots:
        sheet.lot_bids.setdefault(lot.name, LotBid(opportunity_id=sheet.card.id, name=lot.name))
    _check_conflicts(sheet, edit)
    session.add(sheet.row)
    session.flush()
    sheet.is_started = True
    session.add_all([*sheet.lines.values(), *sheet.lot_bids.values()])
    session.add(SheetAction(opportunity_id=sheet.card.id, id=action.id))

    if edit.settings:
        set_values(session, sheet.row, _get_changes(edit.settings), action)
    line_changes = {line.item_number: _get_changes(line) for line in edit.lines}
    changed_fields = apply_line_changes(session, sheet, line_changes, action)
    for lot in edit.lots:
        _apply_lot_changes(session, sheet.lot_bids[lot.name], _get_changes(lot), action)

    response = describe_sheet(session, sheet, line_changes)
    _check_limits(response)
    set_bid_value(session, sheet.card, response.totals.total, action)
    # A value that a member typed on the card stays until a result changes.
    if changed_fields & RESULT_FIELDS or is_award_from_sheet:
        set_awarded_value(session, sheet.card, response.totals.awarded_total, action)
    return response


def _check_unique_targets(edit: SheetEdit) -> None:
    counts = Counter([line.item_number for line in edit.lines] + [lot.name for lot in edit.lots])
    for target, count in counts.items():
        if count > 1:
            raise InvalidInputError("repeated_line", f"Item or lot {target!r} is edited twice.")


def _add_missing_lines(session: Session, sheet: Sheet, edits: list[NumberedLineEdit]) -> None:
    new_edits = [edit for edit in edits if edit.item_number not in sheet.lines]
    for edit in new_edits:
        if edit.item_number not in sheet.items and not edit.description:
            raise NotFoundError("item", edit.item_number)
    new_lines = build_lines(session, sheet, [edit.item_number for edit in new_edits])
    for line in new_lines.values():
        # The edit then records the addition.
        line.is_removed = True
    sheet.lines |= new_lines


def _get_changes(edit: EditRequest) -> dict[str, Any]:
    return edit.model_dump(exclude_unset=True, exclude={"previous"})


def _check_conflicts(sheet: Sheet, edit: SheetEdit) -> None:
    conflicts: list[SheetFieldConflict] = []
    if edit.settings:
        conflicts += _find_conflicts(edit.settings, SheetSettings.model_validate(sheet.row))
    for line in edit.lines:
        if line.previous:
            conflicts += _find_line_conflicts(line, sheet.lines[line.item_number])
    for lot in edit.lots:
        bid = LotValues.model_validate(sheet.lot_bids[lot.name])
        conflicts += _find_conflicts(lot, bid, lot=lot.name)
    if conflicts:
        names = ", ".join(sorted({conflict.field for conflict in conflicts}))
        raise ConflictError(
            "edit_conflict", f"Another request changed {names}.", conflicts=conflicts
        )


def _find_line_conflicts(edit: NumberedLineEdit, line: PriceLine) -> list[SheetFieldConflict]:
    number = line.item_number
    # Setting a price clears the discount, and the reverse.
    cleared_values = {
        alternative: None
        for name, alternative in ALTERNATIVE_FIELDS.items()
        if getattr(edit, name) is not None and alternative not in edit.model_fields_set
    }
    edit = edit.model_copy(update=cleared_values)
    conflicts = _find_conflicts(edit, LineValues.model_validate(line), item_number=number)
    if line.is_removed and "is_removed" not in edit.model_fields_set:
        conflicts.append(
            SheetFieldConflict(
                field="is_removed", current_value=True, requested_value=False, item_number=number
            )
        )
    # A phone that added the line offline has not seen its defaults.
    return [conflict for conflict in conflicts if conflict.field in line.typed_fields]


def _find_conflicts(
    edit: EditRequest, current: BaseModel, **target: Any
) -> list[SheetFieldConflict]:
    _, conflicts = find_changes(edit, current)
    return [SheetFieldConflict(**dict(conflict), **target) for conflict in conflicts]


def _apply_lot_changes(
    session: Session, bid: LotBid, changes: dict[str, Any], action: Action
) -> None:
    values = {name: value for name, value in changes.items() if name in LotFields.model_fields}
    stated_count = sum(value is not None for value in values.values())
    if stated_count > 1:
        detail = f"Lot {bid.name!r} takes either final_total or final_discount_percent."
        raise InvalidInputError("price_and_discount", detail, lot=bid.name)
    cleared_values = dict.fromkeys(LotFields.model_fields) if stated_count else {}
    set_values(session, bid, cleared_values | values, action)


def _check_limits(sheet: SheetResponse) -> None:
    totals = sheet.totals
    if totals.line_count > MAX_LINE_COUNT:
        detail = f"A sheet has at most {MAX_LINE_COUNT} lines, not {totals.line_count}."
        raise InvalidInputError("too_many_lines", detail, limit=MAX_LINE_COUNT)
    if max(totals.initial_total, totals.total, totals.awarded_total) >= MAX_TOTAL:
        raise InvalidInputError("total_too_large", f"A sheet's total must be below {MAX_TOTAL}.")
