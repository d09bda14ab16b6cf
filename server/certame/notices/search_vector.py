"""The full-text document of a notice, in PostgreSQL's tsvector input syntax."""

from collections import defaultdict
from collections.abc import Iterable

from certame.core.text import normalize_tokens

OBJECT_WEIGHT = "A"
ITEM_WEIGHT = "B"
AGENCY_WEIGHT = "C"
MAX_POSITION = 16_383


def build_search_vector(object_text: str, agency: str, item_descriptions: Iterable[str]) -> str:
    fields = [(object_text, OBJECT_WEIGHT), (agency, AGENCY_WEIGHT)]
    fields += [(description, ITEM_WEIGHT) for description in item_descriptions]
    positions_by_token = defaultdict(list)
    position = 0
    for text, weight in fields:
        for token in normalize_tokens(text):
            position += 1
            positions_by_token[token].append(f"{min(position, MAX_POSITION)}{weight}")
        # The gap keeps a phrase from matching across two fields.
        position += 1
    return " ".join(
        f"{token}:{','.join(positions)}" for token, positions in positions_by_token.items()
    )
