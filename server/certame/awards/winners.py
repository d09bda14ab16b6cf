"""Applies the results of one item to its stored awards."""

from dataclasses import replace
from datetime import UTC, datetime

import structlog

from certame.awards.duplicates import add_duplicate_key, add_research_values
from certame.awards.models import SUMMARY_RESULT_NUMBER, AwardSource
from certame.awards.records import ItemResults, ResultRecord
from certame.awards.rows import AwardRow, build_row

UNKNOWN_TIME = datetime.min.replace(tzinfo=UTC)

logger = structlog.get_logger()


def select_winners(
    source: AwardSource, entry: ItemResults, stored_rows: list[AwardRow]
) -> list[AwardRow]:
    """Return the item's awards after `entry`. One that replaces a stored row has its id."""
    if _is_superseded(source, entry, stored_rows):
        return stored_rows
    stored_by_number = {row["result_number"]: row for row in stored_rows}
    results = entry.results
    is_unnumbered = any(result.number is None for result in results)
    if is_unnumbered:
        results = [replace(result, number=index) for index, result in enumerate(results, start=1)]
    rows = {} if entry.is_complete or is_unnumbered else dict(stored_by_number)

    # A file or a response can hold several versions of a result.
    for result in sorted(results, key=lambda result: result.updated_at or UNKNOWN_TIME):
        previous = rows.get(result.number)
        if previous and _is_older(result, previous):
            continue
        summary = rows.get(SUMMARY_RESULT_NUMBER)
        if summary and _replaces_summary(result, summary):
            del rows[SUMMARY_RESULT_NUMBER]
        rows.pop(result.number, None)
        if row := build_row(source, entry.purchase, entry.item, result):
            rows[result.number] = add_duplicate_key(row)
        elif result.can_win():
            logger.warning(
                "record_skipped",
                reason="neither the result nor its purchase has a date between 2000 and today",
                record=f"result of item {entry.item.number} of {entry.purchase.id}",
            )
    winners = _keep_best_ranked([rows[number] for number in sorted(rows)])
    return _merge_with_stored_rows(winners, stored_by_number)


def _is_superseded(source: AwardSource, entry: ItemResults, stored_rows: list[AwardRow]) -> bool:
    """Compras.gov.br is a late copy of PNCP, and an item's summary says less than its results."""
    if source is not AwardSource.PNCP and any(
        row["source"] is AwardSource.PNCP for row in stored_rows
    ):
        return True
    is_summary = any(result.number == SUMMARY_RESULT_NUMBER for result in entry.results)
    return is_summary and any(row["result_number"] != SUMMARY_RESULT_NUMBER for row in stored_rows)


def _is_older(result: ResultRecord, row: AwardRow) -> bool:
    stored_time = row["source_updated_at"]
    return bool(result.updated_at and stored_time and result.updated_at < stored_time)


def _replaces_summary(result: ResultRecord, summary: AwardRow) -> bool:
    if result.can_win():
        return True
    return not result.is_active and result.supplier.supplier_cnpj == summary["supplier_cnpj"]


def _keep_best_ranked(rows: list[AwardRow]) -> list[AwardRow]:
    """Drop the reserve suppliers of a price register, and a result that was published twice."""
    best_rank = min((row["rank"] for row in rows if row["rank"]), default=None)
    distinct_rows: dict[tuple[object, ...], AwardRow] = {}
    for row in rows:
        if not row["rank"] or row["rank"] == best_rank:
            key = (row["supplier_cnpj"], row["supplier_name"], row["quantity"], row["unit_price"])
            distinct_rows.setdefault(key, row)
    return list(distinct_rows.values())


def _merge_with_stored_rows(
    winners: list[AwardRow], stored_by_number: dict[int, AwardRow]
) -> list[AwardRow]:
    """Keep the ids, which users' exclusions refer to, and what price research added."""
    unused_rows = dict(stored_by_number)
    rows = []
    for row in winners:
        stored = unused_rows.pop(row["result_number"], None)
        stored = stored or unused_rows.pop(SUMMARY_RESULT_NUMBER, None)
        if stored and stored["supplier_cnpj"] == row["supplier_cnpj"]:
            row = add_research_values(row, stored)
        rows.append(row | {"id": stored["id"]} if stored else row)
    return rows
