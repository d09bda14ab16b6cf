"""The full-text document of a notice, in PostgreSQL's tsvector input syntax.

It holds a lexeme for each word and for each pair of adjacent words, and marks their field with a
prefix instead of a weight. A GIN index stores neither positions nor weights, so this lets it answer
words and two-word phrases without reading any document.

In the object and the agency, a position is the index of the word. In the items it is the index of
the item, so that a query can require two words to be in the same one.
"""

import re
from collections import defaultdict
from collections.abc import Iterable
from itertools import pairwise

from certame.core.text import normalize_tokens

OBJECT_PREFIX = ""
AGENCY_PREFIX = "@"
ITEM_PREFIX = "#"
# In every document. A query made only of exclusions would otherwise scan the whole index.
UNIVERSAL_LEXEME = "_"

# PostgreSQL keeps 255 positions of a lexeme, so items that far apart share a position.
ITEM_POSITION_COUNT = 255
# PostgreSQL refuses a document over 1 MB.
MAX_DOCUMENT_BYTES = 1_000_000
LEXEME_OVERHEAD_BYTES = 8
POSITION_BYTES = 2

# The first part of a compound that would otherwise be dropped as a stop word.
COMPOUND_PREFIX_PATTERN = re.compile(
    r"\b(no(?=.break)|para(?=.brisa|.choque|.lama|-raio|.raios)"
    r"|e(?=-mail|-book|-social|-cpf|-cnpj)|a(?=-[345]\b))[- ]",
    re.IGNORECASE,
)
# Portals and analysts call a city government by any of these names.
MUNICIPALITY_NAMES = ("Prefeitura Municipal", "Prefeitura", "Município")
MUNICIPALITY_PATTERN = re.compile(r"^(prefeitura( municipal)?|munic[ií]pio)\b", re.IGNORECASE)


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
    words: dict[str, set[int]] = defaultdict(set, {UNIVERSAL_LEXEME: set()})
    pairs: dict[str, set[int]] = defaultdict(set)
    agency_names = {MUNICIPALITY_PATTERN.sub(name, agency) for name in MUNICIPALITY_NAMES}
    fields = [
        (OBJECT_PREFIX, object_text),
        *((AGENCY_PREFIX, name) for name in sorted(agency_names)),
    ]
    for prefix, text in fields:
        tokens = split_tokens(text)
        words.update((prefix + token, set()) for token in tokens)
        for position, pair in enumerate(pairwise(tokens), start=1):
            pairs[prefix + build_pair_lexeme(*pair)].add(position)
    for index, description in enumerate(item_descriptions):
        position = index % ITEM_POSITION_COUNT + 1
        tokens = split_tokens(description)
        for token in tokens:
            words[ITEM_PREFIX + token].add(position)
        for pair in pairwise(tokens):
            pairs[ITEM_PREFIX + build_pair_lexeme(*pair)].add(position)
    # Pairs come last, so an oversized document loses only the phrases of its last items.
    for lexeme, positions in pairs.items():
        words[lexeme] |= positions
    return _format_lexemes(words)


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
