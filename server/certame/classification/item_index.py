"""The inverted index of a notice's items, which classification stores for matching.

Saving a rule meets hundreds of thousands of items, too many to read as rows. The index maps each
sector and each leading word to the numbers of the items that have it. It is stored as four lines
of space-separated values, which split several times faster than JSON parses:

    @tires ^pneu =pneu ~radial
    1,2 1,2 1,2 2
    1 2
    450000 0

The lines are the keys, the item numbers of each key, all item numbers, and their totals in cents.
"""

import re
from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from decimal import Decimal
from typing import NamedTuple

import structlog

from certame.classification.item_names import remove_item_prefix
from certame.classification.items import ItemClass, classify_items
from certame.classification.parser import MAX_OBJECT_LENGTH, parse_subjects
from certame.classification.subjects import Confidence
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
# A name that is also written as one word: "micro-ondas", "moto serra".
COMPOUND_PATTERN = re.compile(r"\w+-\w|(?:micro|moto|auto|anti|multi|mini|semi)\s", re.IGNORECASE)

logger = structlog.get_logger()


class ItemText(NamedTuple):
    number: int
    description: str
    total_value: Decimal | None


class ItemIndex:
    """The entries of a stored index that have one of `keys`. Item numbers stay strings."""

    def __init__(self, content: str, keys: Collection[str]) -> None:
        key_line, posting_line, self._number_line, self._cent_line = content.split("\n")
        entries = zip(key_line.split(" "), posting_line.split(" "), strict=True)
        self.postings = {key: numbers for key, numbers in entries if key in keys}
        self._cents_by_number: dict[str, str] | None = None

    def find_any(self, keys: Iterable[str]) -> set[str]:
        """Return the numbers of the items that have any of `keys`."""
        numbers: set[str] = set()
        for key in keys:
            if posting := self.postings.get(key):
                numbers.update(posting.split(","))
        return numbers

    def sum_values(self, numbers: Iterable[str]) -> Decimal | None:
        """Return the total of the given items, or None if any has no value."""
        if self._cents_by_number is None:
            entries = zip(self._number_line.split(" "), self._cent_line.split(" "), strict=True)
            self._cents_by_number = dict(entries)
        cents = list(map(self._cents_by_number.__getitem__, numbers))
        return None if "0" in cents else Decimal(sum(map(int, cents))).scaleb(-2)


def build_item_columns(object_text: str, items: Sequence[ItemText]) -> dict[str, object]:
    """Return the values of `Notice.item_index` and `Notice.item_keys`."""
    try:
        numbers_by_key = _map_keys_to_numbers(object_text, items)
    except Exception:
        # One failing text must not block its batch.
        logger.exception("item_indexing_failed")
        numbers_by_key = {}
    if not numbers_by_key:
        return {"item_index": None, "item_keys": None}
    lines = (
        numbers_by_key,
        map(",".join, numbers_by_key.values()),
        (str(item.number) for item in items),
        (str(int((item.total_value or 0) * 100)) for item in items),
    )
    return {
        "item_index": "\n".join(map(" ".join, lines)),
        "item_keys": [key for key in numbers_by_key if key.startswith(LOOKUP_PREFIXES)],
    }


def _map_keys_to_numbers(object_text: str, items: Sequence[ItemText]) -> dict[str, list[str]]:
    """Index the items that a supplier can bid on, which a contractor's inputs are not."""
    numbers_by_key = defaultdict(list)
    item_classes = classify_items(object_text, [item.description for item in items])
    default_keys = _list_default_keys(object_text)
    for item, item_class in zip(items, item_classes, strict=True):
        if not item_class.is_input:
            keys = [SECTOR_PREFIX + sector.id for sector in item_class.sectors] or default_keys
            for key in dict.fromkeys([*keys, *_iterate_word_keys(item.description, item_class)]):
                numbers_by_key[key].append(str(item.number))
    return numbers_by_key


def _list_default_keys(object_text: str) -> list[str]:
    """Return the key of an unknown item: a title in a tender for books is a book."""
    sectors, confidence, *_ = parse_subjects(object_text[:MAX_OBJECT_LENGTH])
    has_one_trade = len(sectors) == 1 and confidence is Confidence.PHRASE
    return [SECTOR_PREFIX + sectors[0].id] if has_one_trade else []


def _iterate_word_keys(description: str, item: ItemClass) -> Iterator[str]:
    name_words = split_tokens(item.name)
    is_compound = len(name_words) > 1 and COMPOUND_PATTERN.match(item.name)
    joined_words = [build_pair_lexeme(*name_words[:2])] if is_compound else []
    head_prefix = HEAD_PREFIX if item.sectors else UNCLASSIFIED_HEAD_PREFIX
    yield from (head_prefix + word for word in name_words[:1] + joined_words)
    yield from (NAME_PREFIX + word for word in name_words + joined_words)
    for word in split_tokens(remove_item_prefix(description)[:MAX_DETAIL_LENGTH]):
        if word not in name_words:
            yield DETAIL_PREFIX + word
