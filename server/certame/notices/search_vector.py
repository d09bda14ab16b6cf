"""The full-text document of a notice, in PostgreSQL's tsvector input syntax.

It holds a lexeme for each word and for each pair of adjacent words, and marks the agency's lexemes
with a prefix instead of a weight. A GIN index stores neither positions nor weights, so this lets it
answer words and two-word phrases without reading any document.
"""

import re
from collections.abc import Iterable
from itertools import pairwise

from certame.core.text import normalize_tokens

AGENCY_PREFIX = "@"
# In every document. A query made only of exclusions would otherwise scan the whole index.
UNIVERSAL_LEXEME = "_"

# PostgreSQL limits a document to 1 MB, a position to 16,383 and a lexeme to 255 positions. Items
# take turns in a few position ranges, so that thousands of them stay within the last two limits.
MAX_DOCUMENT_BYTES = 1_000_000
MAX_POSITION = 16_383
POSITION_RANGE_SIZE = 1000
ITEM_RANGE_COUNT = 15
LEXEME_OVERHEAD_BYTES = 8
POSITION_BYTES = 2

# The first part of a compound that would otherwise be dropped as a stop word.
COMPOUND_PREFIX_PATTERN = re.compile(
    r"\b(no(?=.break)|para(?=.brisa|.choque|.lama|-raio|.raios)"
    r"|e(?=-mail|-book|-social|-cpf|-cnpj))[- ]",
    re.IGNORECASE,
)


def split_tokens(text: str) -> list[str]:
    return normalize_tokens(COMPOUND_PREFIX_PATTERN.sub(r"\1", text))


def build_pair_lexeme(first: str, second: str) -> str:
    """Return the lexeme of two adjacent tokens.

    Where possible it equals the token of their joined spelling, so that micro-ondas and microondas
    find each other.
    """
    are_numbers = first[-1].isdigit() and second[0].isdigit()
    # "c/ alça" is not "calça".
    is_abbreviation = min(len(first), len(second)) == 1 and (first + second).isalpha()
    if are_numbers or is_abbreviation:
        return f"{first}_{second}"
    # Portuguese doubles r and s between vowels: moto-serra, motosserra.
    doubled_letter = second[0] if first[-1] in "aeiou" and second[0] in "rs" else ""
    return first + doubled_letter + (second.removesuffix("s") or second)


def build_search_vector(object_text: str, agency: str, item_descriptions: Iterable[str]) -> str:
    fields = [("", 0, object_text), (AGENCY_PREFIX, 0, agency)]
    fields += [
        ("", (1 + index % ITEM_RANGE_COUNT) * POSITION_RANGE_SIZE, description)
        for index, description in enumerate(item_descriptions)
    ]
    words: dict[str, set[int]] = {UNIVERSAL_LEXEME: set()}
    pairs: dict[str, set[int]] = {}
    for prefix, offset, text in fields:
        tokens = split_tokens(text)
        words.update((prefix + token, set()) for token in tokens)
        for position, pair in enumerate(pairwise(tokens), start=offset + 1):
            lexeme = prefix + build_pair_lexeme(*pair)
            pairs.setdefault(lexeme, set()).add(min(position, MAX_POSITION))
    # Words come first, so an oversized document loses only the phrases of its last items.
    return _format_lexemes(words | pairs)


def _format_lexemes(positions_by_lexeme: dict[str, set[int]]) -> str:
    entries = []
    byte_count = 0
    for lexeme, positions in positions_by_lexeme.items():
        byte_count += len(lexeme) + LEXEME_OVERHEAD_BYTES + POSITION_BYTES * len(positions)
        if byte_count > MAX_DOCUMENT_BYTES:
            break
        position_list = ",".join(map(str, sorted(positions)))
        entries.append(f"{lexeme}:{position_list}" if positions else lexeme)
    return " ".join(entries)
