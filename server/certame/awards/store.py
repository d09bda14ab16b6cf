"""Stores results and researched prices. Storing them again changes nothing."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from sqlalchemy.orm import Session

from certame.awards.changes import mark_result_changes
from certame.awards.duplicates import (
    add_duplicate_key,
    add_research_values,
    find_duplicate,
    load_candidates,
)
from certame.awards.models import Award, AwardSource, WithdrawnResult
from certame.awards.records import ItemKey, ItemResults, PriceRecord
from certame.awards.rows import AwardRow, RowChanges, build_row, load_rows, lock_award_writes
from certame.awards.winners import select_winners
from certame.awards.withdrawals import (
    drop_withdrawn_prices,
    drop_withdrawn_versions,
    find_withdrawals,
    load_withdrawals,
    store_withdrawals,
)
from certame.core.database import build_key_condition

# A leilão sells the agency's goods to the highest bidder.
SALE_MODALITY_CODES = frozenset({1, 13})


def store_results(session: Session, source: AwardSource, entries: Sequence[ItemResults]) -> int:
    """Apply `entries`, each of a different item. Return how many awards changed or were deleted."""
    entries_by_key = {
        (entry.purchase.id, entry.item.number): entry
        for entry in entries
        if entry.purchase.id
        and entry.item.number is not None
        and entry.purchase.modality_code not in SALE_MODALITY_CODES
    }
    if not entries_by_key:
        return 0
    lock_award_writes(session)
    stored_rows = load_item_rows(session, entries_by_key)
    key_columns = (WithdrawnResult.purchase_id, WithdrawnResult.item_number)
    withdrawals = load_withdrawals(session, build_key_condition(key_columns, entries_by_key))
    new_withdrawals = {}
    changes = RowChanges()
    for key, entry in entries_by_key.items():
        entry = drop_withdrawn_versions(source, entry, withdrawals.get(key, {}))
        winners = select_winners(source, entry, stored_rows[key])
        new_withdrawals[key] = find_withdrawals(source, entry, stored_rows[key], winners)
        stored_by_id = {row["id"]: row for row in stored_rows[key]}
        for row in winners:
            if "id" not in row:
                changes.inserted.append(row)
            elif row != stored_by_id.pop(row["id"]):
                changes.updated.append(row)
        changes.deleted += stored_by_id.values()
    changed_rows = changes.list_rows()
    _replace_researched_prices(session, changes)
    changes.save(session)
    store_withdrawals(session, new_withdrawals)
    mark_result_changes(session, {row["purchase_id"] for row in changed_rows})
    return len(changed_rows)


def store_prices(session: Session, records: Iterable[PriceRecord]) -> int:
    """Add the awards that no route has supplied, complete the others, and return how many."""
    rows = [
        add_duplicate_key(row)
        for record in records
        if (
            row := build_row(
                AwardSource.PRICE_RESEARCH, record.purchase, record.item, record.result
            )
        )
    ]
    lock_award_writes(session)
    candidates = load_candidates(session, rows)
    changes = RowChanges()
    for row in rows:
        duplicate = find_duplicate(row, candidates[row["duplicate_key"]])
        if duplicate is None:
            candidates[row["duplicate_key"]].append(row)
            changes.inserted.append(row)
        elif (completed_row := add_research_values(duplicate, row)) != duplicate:
            duplicate.update(completed_row)
            if "id" in duplicate:
                changes.updated.append(duplicate)
    changes.inserted = drop_withdrawn_prices(session, changes.inserted)
    changes.save(session)
    return len(changes.list_rows())


def load_item_rows(session: Session, keys: Iterable[ItemKey]) -> dict[ItemKey, list[AwardRow]]:
    """Return the awards of each item. An item with none maps to an empty list."""
    rows_by_item = defaultdict(list)
    condition = build_key_condition((Award.purchase_id, Award.item_number), list(keys))
    for row in load_rows(session, condition):
        rows_by_item[row["purchase_id"], row["item_number"]].append(row)
    return rows_by_item


def _replace_researched_prices(session: Session, changes: RowChanges) -> None:
    """Make a new award replace the price-research row of the same award, and keep that id."""
    candidates = load_candidates(session, changes.inserted, is_research_only=True)
    new_rows, changes.inserted = changes.inserted, []
    for row in new_rows:
        if duplicate := find_duplicate(row, candidates[row["duplicate_key"]]):
            candidates[row["duplicate_key"]].remove(duplicate)
            changes.updated.append(add_research_values(row, duplicate) | {"id": duplicate["id"]})
        else:
            changes.inserted.append(row)
