"""A set of notices in memory, indexed by code, word, item and region."""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from certame.classification.item_index import ItemIndex
from certame.matching.models import Rule
from certame.notices.models import SmallBusinessBenefit


class NoticeFacts(NamedTuple):
    id: str
    object: str
    cnae_codes: list[str]
    secondary_cnae_codes: list[str]
    sectors: list[str]
    item_index: str | None
    uf: str | None
    municipality_code: str | None
    estimated_value: Decimal | None
    modality_code: int | None
    portal: str
    small_business_benefit: SmallBusinessBenefit | None
    is_price_registration: bool


class NoticeIndex:
    def __init__(
        self,
        notices: list[NoticeFacts],
        ids_by_tsquery: dict[str, set[str]],
        item_keys: set[str],
        ids_by_search_rule: dict[Rule, set[str]],
    ) -> None:
        self.notices = {notice.id: notice for notice in notices}
        self.ids = set(self.notices)
        self.ids_by_search_rule = {rule: ids & self.ids for rule, ids in ids_by_search_rule.items()}
        self.ids_by_tsquery = defaultdict(
            set, {tsquery: ids & self.ids for tsquery, ids in ids_by_tsquery.items()}
        )
        self.ids_by_code: dict[str, set[str]] = defaultdict(set)
        self.ids_by_secondary_code: dict[str, set[str]] = defaultdict(set)
        # The key is a state or a municipality code.
        self.ids_by_region: dict[str | None, set[str]] = defaultdict(set)
        self.items: dict[str, ItemIndex] = {}
        self._ids_by_item_key: dict[str, set[str]] = defaultdict(set)
        for notice in notices:
            for code in notice.cnae_codes:
                self.ids_by_code[code].add(notice.id)
            for code in notice.secondary_cnae_codes:
                self.ids_by_secondary_code[code].add(notice.id)
            self.ids_by_region[notice.uf].add(notice.id)
            self.ids_by_region[notice.municipality_code].add(notice.id)
            if notice.item_index:
                self.items[notice.id] = ItemIndex(notice.item_index, item_keys)
                for key in self.items[notice.id].postings:
                    self._ids_by_item_key[key].add(notice.id)

    def find_item_keys(self, keys: Iterable[str]) -> set[str]:
        """Return the ids of the notices whose item index has any of `keys`."""
        return set().union(*[self._ids_by_item_key.get(key, ()) for key in keys])
