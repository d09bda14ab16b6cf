"""Remembers the results that are no longer winners, so that an older file cannot restore one."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import datetime

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from certame.awards.models import WithdrawnResult
from certame.awards.records import ItemKey, ItemResults, ResultRecord
from certame.awards.rows import AwardRow
from certame.core.bulk_insert import build_bulk_insert

# The `source_updated_at` of each withdrawn result of one item, by its number.
Withdrawals = dict[int, datetime]


def load_withdrawals(
    session: Session, condition: ColumnElement[bool]
) -> dict[ItemKey, Withdrawals]:
    withdrawals_by_item: dict[ItemKey, Withdrawals] = {}
    for row in session.execute(select(*WithdrawnResult.__table__.c).where(condition)):
        withdrawals = withdrawals_by_item.setdefault((row.purchase_id, row.item_number), {})
        withdrawals[row.result_number] = row.source_updated_at
    return withdrawals_by_item


def drop_withdrawn_versions(entry: ItemResults, withdrawals: Withdrawals) -> ItemResults:
    """A complete entry is the portal's current answer, and is returned unchanged."""
    if entry.is_complete or not withdrawals:
        return entry
    results = [result for result in entry.results if not _is_withdrawn(result, withdrawals)]
    return replace(entry, results=results)


def find_withdrawals(
    entry: ItemResults, stored_rows: Sequence[AwardRow], winners: Sequence[AwardRow]
) -> Withdrawals:
    """Return the results that `entry` cancels, and the stored ones that it deletes by omission."""
    versions = [
        (result.number, result.updated_at) for result in entry.results if not result.can_win()
    ]
    if entry.is_complete:
        listed_numbers = {result.number for result in entry.results}
        versions += [
            (row["result_number"], row["source_updated_at"])
            for row in stored_rows
            if row["result_number"] not in listed_numbers
        ]
    winner_numbers = {row["result_number"] for row in winners}
    withdrawals: Withdrawals = {}
    for number, updated_at in versions:
        if number and updated_at and number not in winner_numbers:
            withdrawals[number] = max(updated_at, withdrawals.get(number, updated_at))
    return withdrawals


def store_withdrawals(session: Session, withdrawals_by_item: Mapping[ItemKey, Withdrawals]) -> None:
    rows = [
        {
            "purchase_id": purchase_id,
            "item_number": item_number,
            "result_number": result_number,
            "source_updated_at": updated_at,
        }
        for (purchase_id, item_number), withdrawals in withdrawals_by_item.items()
        for result_number, updated_at in withdrawals.items()
    ]
    if not rows:
        return
    statement = build_bulk_insert(WithdrawnResult, rows)
    latest = func.greatest(WithdrawnResult.source_updated_at, statement.excluded.source_updated_at)
    upsert = statement.on_conflict_do_update(
        index_elements=["purchase_id", "item_number", "result_number"],
        set_={"source_updated_at": latest},
    )
    session.execute(upsert)


def _is_withdrawn(result: ResultRecord, withdrawals: Withdrawals) -> bool:
    withdrawn_at = withdrawals.get(result.number) if result.number else None
    if not (withdrawn_at and result.updated_at and result.can_win()):
        return False
    return result.updated_at <= withdrawn_at
