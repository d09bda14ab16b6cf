"""The match score: 40 for the CNAE, 30 for the keywords, 10 for the region, 20 for the catalog."""

from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache
from math import floor
from typing import NamedTuple

FEED_THRESHOLD = 50
ALERT_THRESHOLD = 70
# Without the catalog term, the other 80 points are scaled to 100.
RULE_TERMS_SCALE = 100 / 80
# Keeps a sum such as 49.5, which floats can store as 49.49999999999999, from rounding down.
ROUNDING_TOLERANCE = 1e-9


class Points(NamedTuple):
    cnae: float
    keywords: float
    region: float
    catalog: float


def compute_keyword_share(found_count: int, keyword_count: int) -> float:
    return found_count / keyword_count if keyword_count else 0


def compute_points(
    has_cnae_hit: bool, keyword_share: float, has_region_hit: bool, similarity: float | None
) -> Points:
    """Return the points of each term. `similarity` is None when the catalog is not compared."""
    scale = RULE_TERMS_SCALE if similarity is None else 1
    return Points(
        cnae=40 * has_cnae_hit * scale,
        keywords=30 * keyword_share * scale,
        region=10 * has_region_hit * scale,
        catalog=20 * (similarity or 0),
    )


@lru_cache(maxsize=10_000)
def compute_score(
    has_cnae_hit: bool, keyword_share: float, has_region_hit: bool, similarity: float | None
) -> int:
    """Return the score from 0 to 100, rounded half up."""
    points = compute_points(has_cnae_hit, keyword_share, has_region_hit, similarity)
    return floor(sum(points) + 0.5 + ROUNDING_TOLERANCE)


@dataclass(slots=True)
class Evidence:
    """What a rule and a catalog found in a notice. The score and the reasons derive from it."""

    has_cnae_hit: bool = False
    # The rule's code that was inferred for the notice. A hit can also come without one.
    cnae_code: str | None = None
    # The trade of the items that gave the code, when the object did not.
    item_sector_id: str | None = None
    found_keywords: tuple[str, ...] = ()
    keyword_count: int = 0
    # The one keyword is then what the search looks for, which the text need not have.
    is_saved_search: bool = False
    has_region: bool = False
    has_region_hit: bool = True
    similarity: float | None = None
    catalog_item_count: int = 0
    # The names of the first few of those items.
    catalog_item_names: tuple[str, ...] = ()
    # The notice's items that the rule matches, and their total if each has a value.
    notice_item_numbers: tuple[int, ...] = ()
    item_value: Decimal | None = None

    @property
    def rule_terms(self) -> tuple[bool, float, bool]:
        """The first three arguments of `compute_score`."""
        keyword_share = compute_keyword_share(len(self.found_keywords), self.keyword_count)
        return self.has_cnae_hit, keyword_share, self.has_region_hit
