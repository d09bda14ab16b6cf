"""The JSON form of a notice's product index, which is stored when it is classified.

Parsing a notice takes up to milliseconds, and saving a rule compares thousands of them.
"""

import json
from collections import defaultdict
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from functools import lru_cache
from operator import attrgetter

import structlog
from sqlalchemy import case, select
from sqlalchemy.orm import Session

from certame.classification.classifier import get_classification_version
from certame.classification.item_index import ItemText
from certame.classification.products import ProductIndex, index_notice
from certame.classification.subjects import Confidence, Subjects
from certame.classification.taxonomy import load_sectors
from certame.core.database import build_any_condition
from certame.core.ports.ai import NoticeText
from certame.notices.models import Notice, NoticeItem

INDEX_CACHE_SIZE = 4096

logger = structlog.get_logger()


@dataclass(frozen=True)
class LazyItems:
    """The items of a notice, queried only by a similarity that iterates over them."""

    session: Session
    notice_id: str

    def __iter__(self) -> Iterator[tuple[int, str]]:
        items = load_item_texts(self.session, [self.notice_id])[self.notice_id]
        return ((item.number, item.description) for item in items)


@dataclass(frozen=True, kw_only=True)
class IndexedNoticeText(NoticeText):
    # `Notice.product_index`, which the built-in similarity reads instead of parsing the text.
    product_index: str


def load_notice_texts(session: Session, notice_ids: Collection[str]) -> dict[str, NoticeText]:
    """Return the text of each notice, with its product index if that is current."""
    is_current = Notice.classification_version == get_classification_version()
    product_index = case((is_current, Notice.product_index)).label("product_index")
    rows = session.execute(
        select(Notice.id, Notice.object, Notice.item_count, product_index).where(
            build_any_condition(Notice.id, notice_ids)
        )
    ).all()
    unindexed_ids = [row.id for row in rows if row.item_count and row.product_index is None]
    items_by_id = load_item_texts(session, unindexed_ids)
    texts: dict[str, NoticeText] = {}
    for notice_id, object_text, _, stored_index in rows:
        if stored_index:
            lazy_items = LazyItems(session, notice_id)
            texts[notice_id] = IndexedNoticeText(
                object_text, lazy_items, product_index=stored_index
            )
        else:
            items = tuple((item.number, item.description) for item in items_by_id[notice_id])
            texts[notice_id] = NoticeText(object_text, items)
    return texts


def load_item_texts(session: Session, notice_ids: list[str]) -> dict[str, list[ItemText]]:
    """Return the items of each notice that are not cancelled, by number."""
    rows = session.execute(
        select(NoticeItem.notice_id, *(getattr(NoticeItem, name) for name in ItemText._fields))
        .where(build_any_condition(NoticeItem.notice_id, notice_ids), ~NoticeItem.is_cancelled)
        .order_by(NoticeItem.number)
    )
    items_by_id = defaultdict(list)
    for notice_id, *values in rows:
        items_by_id[notice_id].append(ItemText(*values))
    return items_by_id


def serialize_product_index(notice: NoticeText) -> str | None:
    """Return the value of `Notice.product_index`."""
    try:
        index = index_notice(notice)
    except Exception:
        # One failing text must not block its batch.
        logger.exception("product_indexing_failed")
        return None
    values = (
        (index.subjects.sectors, index.subjects.confidence, index.subjects.is_typical),
        list(index.object_keys),
        list(index.item_numbers_by_key.items()),
        index.item_count,
    )
    # A sector is written as its id.
    return json.dumps(values, default=attrgetter("id"), separators=(",", ":"))


def load_product_index(notice: NoticeText) -> ProductIndex:
    if isinstance(notice, IndexedNoticeText):
        return _parse_index(notice.product_index)
    return _compute_index(notice)


@lru_cache(maxsize=INDEX_CACHE_SIZE)
def _compute_index(notice: NoticeText) -> ProductIndex:
    return index_notice(notice)


@lru_cache(maxsize=INDEX_CACHE_SIZE)
def _parse_index(content: str) -> ProductIndex:
    subject_values, object_keys, item_entries, item_count = json.loads(content)
    sector_ids, confidence, is_typical = subject_values
    sectors_by_id = load_sectors()
    sectors = tuple(sectors_by_id[sector_id] for sector_id in sector_ids)
    return ProductIndex(
        Subjects(sectors, Confidence(confidence), is_typical=is_typical),
        frozenset((sectors_by_id.get(sector_id), text) for sector_id, text in object_keys),
        {
            (sectors_by_id.get(sector_id), text): numbers
            for (sector_id, text), numbers in item_entries
        },
        item_count,
    )
