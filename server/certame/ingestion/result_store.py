"""Stores the results that Compras.gov.br copies from PNCP."""

from collections import defaultdict
from collections.abc import Iterable, Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.awards.models import AwardSource
from certame.awards.records import AwardedItem, ItemKey, ItemResults, Purchase, ResultRecord
from certame.awards.store import store_results
from certame.core.database import build_key_condition
from certame.ingestion.models import ResultFetch
from certame.ingestion.result_context import load_awarded_items, load_purchases


def store_copied_results(
    session: Session,
    results: Iterable[tuple[ItemKey, ResultRecord]],
    purchases: Mapping[str, Purchase] | None = None,
    items: Mapping[ItemKey, AwardedItem] | None = None,
) -> int:
    """Store the results whose purchase and item are given or stored. Return the changed count."""
    results_by_item = defaultdict(list)
    for key, result in results:
        results_by_item[key].append(result)
    if not results_by_item:
        return 0
    keys = results_by_item.keys() - _list_items_read_from_pncp(session, results_by_item)
    purchases, items = dict(purchases or {}), dict(items or {})
    purchases |= load_purchases(session, {purchase_id for purchase_id, _ in keys} - {*purchases})
    items |= load_awarded_items(session, keys - {*items})
    entries = [
        ItemResults(purchases[key[0]], items[key], results_by_item[key])
        for key in sorted(keys)
        if key[0] in purchases and key in items
    ]
    return store_results(session, AwardSource.COMPRAS_GOV, entries)


def _list_items_read_from_pncp(session: Session, keys: Iterable[ItemKey]) -> set[ItemKey]:
    """The late copy would restore a result that PNCP has since cancelled."""
    key_columns = (ResultFetch.notice_id, ResultFetch.item_number)
    statement = select(*key_columns).where(
        build_key_condition(key_columns, list(keys)), ResultFetch.has_answer
    )
    return {(notice_id, number) for notice_id, number in session.execute(statement)}
