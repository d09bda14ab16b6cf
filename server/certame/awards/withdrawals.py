"""Remembers the results that are no longer winners, so that no older copy can restore one."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import replace
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import Session

from certame.awards.duplicates import add_duplicate_key
from certame.awards.models import SUMMARY_RESULT_NUMBER, Award, AwardSource, WithdrawnResult
from certame.awards.records import ItemKey, ItemResults, ResultRecord
from certame.awards.rows import AwardRow, build_row
from certame.core.bulk_insert import build_bulk_insert
from certame.core.database import build_any_condition, build_key_condition


class Withdrawal(NamedTuple):
    """Each field has the name of its WithdrawnResult column."""

    source_updated_at: datetime
    supplier_cnpj: str | None
    duplicate_key: int | None


# The withdrawn results of one item, by their number.
Withdrawals = dict[int, Withdrawal]


def load_withdrawals(
    session: Session, condition: ColumnElement[bool]
) -> dict[ItemKey, Withdrawals]:
    withdrawals_by_item: dict[ItemKey, Withdrawals] = {}
    for row in session.execute(select(*WithdrawnResult.__table__.c).where(condition)):
        withdrawals = withdrawals_by_item.setdefault((row.purchase_id, row.item_number), {})
        withdrawals[row.result_number] = Withdrawal(
            row.source_updated_at, row.supplier_cnpj, row.duplicate_key
        )
    return withdrawals_by_item


def drop_withdrawn_versions(
    source: AwardSource, entry: ItemResults, withdrawals: Withdrawals
) -> ItemResults:
    """A complete entry is the portal's current answer, and is returned unchanged."""
    if entry.is_complete or not withdrawals:
        return entry
    results = [
        result for result in entry.results if not _is_withdrawn(source, entry, result, withdrawals)
    ]
    return replace(entry, results=results)


def drop_withdrawn_prices(session: Session, rows: Sequence[AwardRow]) -> list[AwardRow]:
    """Return the rows of price research that are not a withdrawn result."""
    keys = {row["duplicate_key"] for row in rows}
    statement = select(WithdrawnResult.duplicate_key, WithdrawnResult.supplier_cnpj).where(
        build_any_condition(WithdrawnResult.duplicate_key, keys),
        WithdrawnResult.supplier_cnpj.is_not(None),
    )
    withdrawn_keys = set(map(tuple, session.execute(statement)))
    return [
        row for row in rows if (row["duplicate_key"], row["supplier_cnpj"]) not in withdrawn_keys
    ]


def find_withdrawals(
    source: AwardSource,
    entry: ItemResults,
    stored_rows: Sequence[AwardRow],
    winners: Sequence[AwardRow],
) -> Withdrawals:
    """Return the results that `entry` cancels, and the stored ones that it deletes by omission."""
    stored_by_number = {row["result_number"]: row for row in stored_rows}
    versions = []
    for result in entry.results:
        if result.number and result.updated_at and not result.can_win():
            stored_key = stored_by_number.get(result.number, {}).get("duplicate_key")
            key = _compute_duplicate_key(source, entry, result) or stored_key
            cnpj = result.supplier.supplier_cnpj
            versions.append((result.number, Withdrawal(result.updated_at, cnpj, key)))
    if entry.is_complete:
        listed_numbers = {result.number for result in entry.results}
        versions += [
            (number, Withdrawal(*(row[name] for name in Withdrawal._fields)))
            for number, row in stored_by_number.items()
            if number and row["source_updated_at"] and number not in listed_numbers
        ]
    winner_numbers = {row["result_number"] for row in winners}
    # The latest version of a number overwrites the others.
    versions.sort(key=lambda version: version[1].source_updated_at)
    return {number: withdrawal for number, withdrawal in versions if number not in winner_numbers}


def store_withdrawals(session: Session, withdrawals_by_item: Mapping[ItemKey, Withdrawals]) -> None:
    """Store them, and delete the rows of price research that state one."""
    rows = [
        {"purchase_id": purchase_id, "item_number": item_number, "result_number": result_number}
        | withdrawal._asdict()
        for (purchase_id, item_number), withdrawals in withdrawals_by_item.items()
        for result_number, withdrawal in withdrawals.items()
    ]
    if not rows:
        return
    statement = build_bulk_insert(WithdrawnResult, rows)
    new = statement.excluded
    upsert = statement.on_conflict_do_update(
        index_elements=["purchase_id", "item_number", "result_number"],
        set_={
            "source_updated_at": func.greatest(
                WithdrawnResult.source_updated_at, new.source_updated_at
            ),
            "supplier_cnpj": func.coalesce(new.supplier_cnpj, WithdrawnResult.supplier_cnpj),
            "duplicate_key": func.coalesce(new.duplicate_key, WithdrawnResult.duplicate_key),
        },
    )
    session.execute(upsert)
    _delete_researched_prices(session, rows)


def _delete_researched_prices(session: Session, withdrawn_rows: Iterable[AwardRow]) -> None:
    keys = [(row["duplicate_key"], row["supplier_cnpj"]) for row in withdrawn_rows]
    is_withdrawn = build_key_condition((Award.duplicate_key, Award.supplier_cnpj), keys)
    session.execute(delete(Award).where(is_withdrawn, Award.source == AwardSource.PRICE_RESEARCH))


def _compute_duplicate_key(
    source: AwardSource, entry: ItemResults, result: ResultRecord
) -> int | None:
    row = build_row(source, entry.purchase, entry.item, replace(result, is_active=True))
    return add_duplicate_key(row)["duplicate_key"] if row else None


def _is_withdrawn(
    source: AwardSource, entry: ItemResults, result: ResultRecord, withdrawals: Withdrawals
) -> bool:
    if result.number == SUMMARY_RESULT_NUMBER:
        cnpj = result.supplier.supplier_cnpj
        keys = [each.duplicate_key for each in withdrawals.values() if each.supplier_cnpj == cnpj]
        if cnpj:
            return bool(keys)
        # Only the quantity and the price tell apart two suppliers without a CNPJ.
        key = _compute_duplicate_key(source, entry, result)
        return key is not None and key in keys
    withdrawal = withdrawals.get(result.number) if result.number else None
    if not (withdrawal and result.updated_at and result.can_win()):
        return False
    return result.updated_at <= withdrawal.source_updated_at
