"""Previews or applies a sheet's file. Rows with errors are left out."""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from certame.board.service import get_opportunity
from certame.core.errors import ConflictError
from certame.core.formatting import shorten_text
from certame.price_sheets.changes import normalize_value
from certame.price_sheets.editing import apply_edit
from certame.price_sheets.files.comparison import RowPlan, Values, compare_row
from certame.price_sheets.files.parsing import FileRow, InvalidRowError, parse_sheet_file
from certame.price_sheets.files.schemas import (
    RowChange,
    RowError,
    RowErrorCode,
    SheetImportOptions,
    SheetImportResponse,
    ValueChange,
)
from certame.price_sheets.models import PriceLine, SheetChange
from certame.price_sheets.reading import describe_sheet
from certame.price_sheets.schemas import NumberedLineEdit, SheetEdit, SheetResponse
from certame.price_sheets.sheets import Sheet, build_lines, open_sheet

MAX_LISTED_ROW_COUNT = 50
MAX_LISTED_TEXT_LENGTH = 120


def import_sheet_file(
    session: Session,
    org_id: UUID,
    user_id: UUID,
    opportunity_id: UUID,
    content: bytes,
    options: SheetImportOptions,
) -> SheetImportResponse:
    get_opportunity(session, org_id, opportunity_id)
    # The card is locked only after the slow part.
    parsed_file = parse_sheet_file(content)
    sheet = open_sheet(session, get_opportunity(session, org_id, opportunity_id, for_update=True))
    current = describe_sheet(session, sheet)
    if options.overwritten_revision not in (None, current.revision):
        raise ConflictError("sheet_changed", f"The sheet is now at revision {current.revision}.")

    rows, repetition_errors = _remove_repeated_rows(parsed_file.rows)
    new_numbers = {row.item_number for row in rows} - sheet.lines.keys()
    lines = sheet.lines | build_lines(session, sheet, new_numbers)
    plans, comparison_errors = _compare_rows(session, sheet, lines, rows, user_id)
    conflicts = [
        _describe_values(plan, lines[plan.row.item_number], plan.conflicts)
        for plan in plans
        if plan.conflicts
    ]
    if options.overwritten_revision is not None:
        for plan in plans:
            plan.changes |= plan.conflicts
    changed_plans = [plan for plan in plans if plan.changes]
    changes = [
        _describe_values(plan, lines[plan.row.item_number], plan.changes) for plan in changed_plans
    ]

    result = current
    if changes:
        result = _apply_plans(
            session, sheet, user_id, changed_plans, current.revision, is_preview=options.is_preview
        )
    warnings = {line.item_number: line.warnings for line in result.lines}
    for change in changes:
        change.is_added = change.item_number in new_numbers
        change.warnings = warnings[change.item_number]
    errors = parsed_file.errors + repetition_errors + comparison_errors
    errors.sort(key=lambda error: (error.sheet_name, error.row_number))
    return SheetImportResponse(
        revision=current.revision,
        current_total=current.totals.total,
        new_total=result.totals.total,
        changed_row_count=len(changes),
        unchanged_row_count=sum(not (plan.changes or plan.conflicts) for plan in plans),
        warning_row_count=sum(bool(change.warnings) for change in changes),
        conflict_count=len(conflicts),
        outdated_row_count=sum(plan.is_outdated for plan in plans),
        error_count=len(errors),
        first_changes=sorted(changes, key=lambda row: not row.warnings)[:MAX_LISTED_ROW_COUNT],
        first_conflicts=conflicts[:MAX_LISTED_ROW_COUNT],
        first_errors=errors[:MAX_LISTED_ROW_COUNT],
        ignored_headings=list(dict.fromkeys(parsed_file.ignored_headings))[:MAX_LISTED_ROW_COUNT],
    )


def _remove_repeated_rows(rows: list[FileRow]) -> tuple[list[FileRow], list[RowError]]:
    """Keep one of equal rows. Of an item whose rows differ, none can be chosen."""
    rows_by_number = defaultdict(list)
    for row in rows:
        rows_by_number[row.item_number].append(row)
    unique_rows, errors = [], []
    for number, item_rows in rows_by_number.items():
        if all(row.values == item_rows[0].values for row in item_rows):
            unique_rows.append(item_rows[0])
        else:
            error = InvalidRowError(RowErrorCode.REPEATED_ITEM, "item_number", number)
            errors += [error.build_row_error(row.location) for row in item_rows]
    return unique_rows, errors


def _compare_rows(
    session: Session, sheet: Sheet, lines: dict[int, PriceLine], rows: list[FileRow], user_id: UUID
) -> tuple[list[RowPlan], list[RowError]]:
    imported_fields = _load_imported_fields(session, sheet.card.id, user_id)
    plans, errors = [], []
    for row in rows:
        number = row.item_number
        try:
            plans.append(compare_row(sheet, lines[number], row, imported_fields[number]))
        except InvalidRowError as error:
            errors.append(error.build_row_error(row.location))
    return plans, errors


def _load_imported_fields(
    session: Session, opportunity_id: UUID, user_id: UUID
) -> dict[int | None, set[str]]:
    """Return the fields of each item whose latest change is an import by `user_id`."""
    changes = session.execute(
        select(SheetChange.item_number, SheetChange.new_values)
        .add_columns(SheetChange.is_import & (SheetChange.by_user == user_id))
        .where(SheetChange.opportunity_id == opportunity_id)
        .order_by(SheetChange.revision)
    )
    fields: dict[int | None, set[str]] = defaultdict(set)
    for number, values, is_own_import in changes:
        if is_own_import:
            fields[number].update(values)
        else:
            fields[number].difference_update(values)
    return fields


def _apply_plans(
    session: Session,
    sheet: Sheet,
    user_id: UUID,
    plans: list[RowPlan],
    revision: int,
    *,
    is_preview: bool,
) -> SheetResponse:
    edits = [NumberedLineEdit(item_number=plan.row.item_number, **plan.changes) for plan in plans]
    # A preview runs the same code, so that its totals and warnings are those of the import.
    with session.begin_nested() as savepoint:
        result = apply_edit(session, sheet, user_id, SheetEdit(lines=edits))
        new_changes = update(SheetChange).filter_by(opportunity_id=sheet.card.id)
        session.execute(
            new_changes.where(SheetChange.revision > revision).values(is_import=True),
            execution_options={"synchronize_session": False},
        )
        if is_preview:
            savepoint.rollback()
    return result


def _describe_values(plan: RowPlan, line: PriceLine, values: Values) -> RowChange:
    description = line.description or str(plan.row.values.get("description"))
    return RowChange(
        **dict(plan.row.location),
        item_number=line.item_number,
        description=shorten_text(description, MAX_LISTED_TEXT_LENGTH),
        values=[
            ValueChange(
                field=name,
                current_value=_format_value(name, getattr(line, name)),
                file_value=_format_value(name, value),
                is_rounded=name in plan.rounded_fields,
            )
            for name, value in values.items()
        ],
    )


def _format_value(name: str, value: object) -> str | None:
    if isinstance(value, Decimal):
        return f"{normalize_value(name, value):f}"
    if isinstance(value, bool):
        return str(value).lower()
    return shorten_text(str(value), MAX_LISTED_TEXT_LENGTH) if value else None
