"""Joins the results of an import with their purchases and items, whatever the lines' order."""

import pickle
import sqlite3
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import groupby

from certame.awards.records import AwardedItem, ItemKey, Purchase, ResultRecord

SCHEMA = """
CREATE TABLE results (purchase_id TEXT, number INTEGER, record BLOB);
CREATE TABLE items (purchase_id TEXT, number INTEGER, record BLOB);
CREATE TABLE purchases (purchase_id TEXT, record BLOB);
"""
# They are built after the inserts, which is faster than maintaining them.
INDEXES = """
CREATE INDEX items_by_key ON items (purchase_id, number);
CREATE INDEX purchases_by_id ON purchases (purchase_id);
"""
# Of the lines with one key, the last is the current version.
JOINED_RESULTS = """
SELECT purchase_id, number, record,
    (SELECT record FROM purchases WHERE purchase_id = results.purchase_id ORDER BY rowid DESC),
    (SELECT record FROM items WHERE purchase_id = results.purchase_id AND number = results.number
     ORDER BY rowid DESC)
FROM (SELECT *, rowid AS line FROM results ORDER BY purchase_id, number, line LIMIT -1) AS results
"""


@dataclass
class SpooledItem:
    key: ItemKey
    results: list[ResultRecord]
    # None if the files do not have it.
    purchase: Purchase | None
    item: AwardedItem | None


class ResultSpool:
    """A temporary SQLite database on disk, so that an import of any size needs little memory."""

    def __init__(self) -> None:
        self._database = sqlite3.connect("")
        self._database.executescript(SCHEMA)
        self.result_count = 0

    def add_result(self, key: ItemKey, result: ResultRecord) -> None:
        self._database.execute("INSERT INTO results VALUES (?, ?, ?)", (*key, pickle.dumps(result)))
        self.result_count += 1

    def add_purchases(self, purchases: Iterable[Purchase]) -> None:
        rows = ((purchase.id, pickle.dumps(purchase)) for purchase in purchases)
        self._database.executemany("INSERT INTO purchases VALUES (?, ?)", rows)

    def add_items(self, items: Iterable[tuple[str, AwardedItem]]) -> None:
        rows = ((purchase_id, item.number, pickle.dumps(item)) for purchase_id, item in items)
        self._database.executemany("INSERT INTO items VALUES (?, ?, ?)", rows)

    def iterate_items(self) -> Iterator[SpooledItem]:
        self._database.executescript(INDEXES)
        rows = self._database.execute(JOINED_RESULTS)
        for key, group in groupby(rows, key=lambda row: row[:2]):
            item_rows = list(group)
            purchase, item = (blob and pickle.loads(blob) for blob in item_rows[0][3:])
            yield SpooledItem(key, [pickle.loads(row[2]) for row in item_rows], purchase, item)

    def close(self) -> None:
        self._database.close()
