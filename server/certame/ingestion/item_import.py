"""Stores the items of an import file, whose lines can be in any order."""

import pickle
import sqlite3
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from contextlib import closing

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.core.database import build_any_condition
from certame.ingestion.detail_store import store_details
from certame.ingestion.items import load_items
from certame.ingestion.records import ItemRecord, NoticeDetails
from certame.notices.locks import lock_notice_writes
from certame.notices.models import Notice

BATCH_ITEM_COUNT = 5000


def iterate_item_batches(
    items: Iterable[tuple[str, ItemRecord]],
) -> Iterator[dict[str, list[ItemRecord]]]:
    """Group (notice id, item) pairs by notice. One batch has all the items of its notices."""
    # An empty name opens a temporary database on disk, so the sort needs little memory.
    with closing(sqlite3.connect("")) as database:
        database.execute("CREATE TABLE items (notice_id TEXT, item BLOB)")
        rows = ((notice_id, pickle.dumps(item)) for notice_id, item in items)
        database.executemany("INSERT INTO items VALUES (?, ?)", rows)

        batch: dict[str, list[ItemRecord]] = defaultdict(list)
        item_count = 0
        for notice_id, item in database.execute("SELECT * FROM items ORDER BY notice_id, rowid"):
            if item_count >= BATCH_ITEM_COUNT and notice_id not in batch:
                yield batch
                batch, item_count = defaultdict(list), 0
            batch[notice_id].append(pickle.loads(item))
            item_count += 1
        if batch:
            yield batch


def merge_items(
    session: Session, items_by_notice: Mapping[str, list[ItemRecord]]
) -> dict[str, int]:
    """Add or replace items by number, and return how many changed for each stored notice.

    A file can hold part of a notice's items, so the others are kept.
    """
    lock_notice_writes(session)
    notice_ids = session.scalars(
        select(Notice.id).where(build_any_condition(Notice.id, items_by_notice))
    ).all()
    stored_items = load_items(session, notice_ids)
    changed_counts, details_by_notice = {}, {}
    for notice_id in notice_ids:
        items = {item.number: item for item in stored_items[notice_id] + items_by_notice[notice_id]}
        changed_counts[notice_id] = len({*items.values()} - {*stored_items[notice_id]})
        if changed_counts[notice_id]:
            details_by_notice[notice_id] = NoticeDetails(items=list(items.values()))
    store_details(session, details_by_notice)
    return changed_counts
