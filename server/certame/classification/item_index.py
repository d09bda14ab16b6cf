"""The inverted index of a notice's items, which classification stores for matching.

A preview meets hundreds of thousands of items, too many to read as rows. The index maps each
sector and each leading word to the positions of the items that have it.
"""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from decimal import Decimal
from typing import NamedTuple

import structlog
from pydantic_core import from_json, to_json

from certame.classification.item_names import remove_item_prefix
from certame.classification.items import ItemClass, classify_items
from certame.notices.search_vector import build_pair_lexeme, split_tokens

# Each key is one of these prefixes and a sector id or a normalized word.
SECTOR_PREFIX = "@"
# The first word of the name, of an item with a sector and of one without.
HEAD_PREFIX = "^"
UNCLASSIFIED_HEAD_PREFIX = "?"
NAME_PREFIX = "="
# A word soon after the name, which can be the variety: "Fruta, tipo: banana".
DETAIL_PREFIX = "~"
# The keys that the database indexes, to find the notices that a rule could match.
LOOKUP_PREFIXES = (SECTOR_PREFIX, HEAD_PREFIX, UNCLASSIFIED_HEAD_PREFIX)

MAX_DETAIL_LENGTH = 80

logger = structlog.get_logger()


class ItemText(NamedTuple):
    number: int
    description: str
    total_value: Decimal | None


class ItemIndex(NamedTuple):
    positions_by_key: dict[str, list[int]]
    numbers: list[int]
    # 0 for an unknown value.
    cents: list[int]

    def list_numbers(self, positions: set[int]) -> tuple[int, ...]:
        return tuple([self.numbers[position] for position in sorted(positions)])

    def sum_values(self, positions: set[int]) -> Decimal | None:
        """Return the total of the items at `positions`, or None if any has no value."""
        cents = [self.cents[position] for position in positions]
        return Decimal(sum(cents)).scaleb(-2) if cents and all(cents) else None


def build_item_columns(object_text: str, items: Sequence[ItemText]) -> dict[str, object]:
    """Return the values of `Notice.item_index` and `Notice.item_keys`."""
    try:
        index = _build_index(object_text, items)
    except Exception:
        # One failing text must not block its batch.
        logger.exception("item_indexing_failed")
        index = None
    return {
        "item_index": index and to_json(index).decode(),
        "item_keys": index and [k for k in index.positions_by_key if k.startswith(LOOKUP_PREFIXES)],
    }


def parse_item_index(content: str) -> ItemIndex:
    return ItemIndex(*from_json(content))


def _build_index(object_text: str, items: Sequence[ItemText]) -> ItemIndex | None:
    """Index the items that a supplier can bid on, which a contractor's inputs are not."""
    index = ItemIndex(defaultdict(list), [], [])
    item_classes = classify_items(object_text, [item.description for item in items])
    for item, item_class in zip(items, item_classes, strict=True):
        if item_class.is_input:
            continue
        for key in dict.fromkeys(_iterate_keys(item.description, item_class)):
            index.positions_by_key[key].append(len(index.numbers))
        index.numbers.append(item.number)
        index.cents.append(int(Decimal(item.total_value or 0).scaleb(2)))
    return index if index.numbers else None


def _iterate_keys(description: str, item: ItemClass) -> Iterator[str]:
    name_words = split_tokens(item.name)
    # "Micro-ondas" is also found as "microondas".
    joined_words = [build_pair_lexeme(*name_words[:2])] if len(name_words) > 1 else []
    head_prefix = HEAD_PREFIX if item.sectors else UNCLASSIFIED_HEAD_PREFIX
    yield from (SECTOR_PREFIX + sector.id for sector in item.sectors)
    yield from (head_prefix + word for word in name_words[:1] + joined_words)
    yield from (NAME_PREFIX + word for word in name_words + joined_words)
    for word in split_tokens(remove_item_prefix(description)[:MAX_DETAIL_LENGTH]):
        if word not in name_words:
            yield DETAIL_PREFIX + word
