"""The JSON form of a notice's product index, which is stored when its items are classified.

Parsing the items takes milliseconds a notice, and saving a rule compares thousands of notices.
"""

import json
from functools import lru_cache
from operator import attrgetter

import structlog

from certame.classification.products import NoticeIndex, index_notice
from certame.classification.subjects import Confidence, Subjects
from certame.classification.taxonomy import load_sectors
from certame.core.ports.ai import NoticeText

logger = structlog.get_logger()


def serialize_product_index(notice: NoticeText) -> str | None:
    """Return the value of `Notice.product_index`. An object alone is quick to parse again."""
    if not notice.items:
        return None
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


def load_product_index(notice: NoticeText) -> NoticeIndex:
    return _parse_index(notice.product_index) if notice.product_index else index_notice(notice)


@lru_cache(maxsize=4096)
def _parse_index(content: str) -> NoticeIndex:
    subject_values, object_keys, item_entries, item_count = json.loads(content)
    sector_ids, confidence, is_typical = subject_values
    sectors_by_id = load_sectors()
    sectors = tuple(sectors_by_id[sector_id] for sector_id in sector_ids)
    return NoticeIndex(
        Subjects(sectors, Confidence(confidence), is_typical=is_typical),
        frozenset((sectors_by_id.get(sector_id), text) for sector_id, text in object_keys),
        {
            (sectors_by_id.get(sector_id), text): numbers
            for (sector_id, text), numbers in item_entries
        },
        item_count,
    )
