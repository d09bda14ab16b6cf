"""The full-text document of a notice, in PostgreSQL's tsvector input syntax.

It holds a lexeme for each word and for each pair of adjacent words, and marks their field with a
prefix instead of a weight. A GIN index stores neither positions nor weights, so this lets it answer
words and two-word phrases, and rank them, without reading any document.

In the object and the names, a position is the index of the word. In the items it is the index of
the item, so that a query can require two words to be in the same one.
"""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from itertools import pairwise

from certame.core.text import STOP_WORDS, WORD_PATTERN, fold_accents, normalize_word
from certame.notices.models import Notice
from certame.notices.search_codes import list_notice_keys
from certame.notices.search_names import MUNICIPALITY_PATTERN, list_acronyms, list_name_variants
from certame.reference.states import STATE_NAMES

# A change to one of these requires `index_notice`.
INDEXED_COLUMNS = frozenset(
    {"object", "agency", "agency_cnpj", "unit_name", "unit_code", "municipality", "uf"}
    | {"number", "process_number", "modality", "origin_url"}
)

OBJECT_PREFIX = ""
# The agency, the buying unit, their acronyms, the municipality and the modality.
NAME_PREFIX = "@"
ITEM_PREFIX = "#"
# What the notice is about, for the relevance order.
SUBJECT_PREFIX = "^"
# A whole number, code, link, municipality or state.
KEY_PREFIX = "%"
# A word, as written, that the notice has only in the name of its municipality or state.
PLACE_WORD_PREFIX = "~"
# In every document. A query made only of exclusions would otherwise scan the whole index.
UNIVERSAL_LEXEME = "_"
# In a document that lacks some pairs, or even some words. Notice.search_parts has them all.
MISSING_PAIRS_LEXEME = "_pairs"
MISSING_WORDS_LEXEME = "_words"

# PostgreSQL's largest position, and the number of positions that it keeps for one lexeme.
ITEM_POSITION_COUNT = 16_383
MAX_LEXEME_POSITION_COUNT = 255
# PostgreSQL refuses a document over 1 MB.
MAX_DOCUMENT_BYTES = 1_000_000
LEXEME_OVERHEAD_BYTES = 8
POSITION_BYTES = 2
MAX_SUBJECT_WORD_COUNT = 8

# The first part of a compound that would otherwise be dropped as a stop word.
COMPOUND_PREFIX_PATTERN = re.compile(
    r"\b(no(?=.break)|para(?=.brisa|.choque|.lama|-raio|.raios)"
    r"|e(?=-mail|-book|-social|-cpf|-cnpj)|a(?=-[345]\b))[- ]",
    re.IGNORECASE,
)
# What follows says where or for whom, or specifies the product.
SUBJECT_END_PATTERN = re.compile(r" (?:para|n[ao]s?|aos?|às?|em|com|tipo|destinad\w+) ", re.I)

PLAIN_NUMBER_PATTERN = re.compile(r"[0-9]+/[0-9]{4}")
# A name of one word can also be a product, as Vassouras is. After these tokens it is the place.
PLACE_INTRODUCTIONS = ("municipio", "municipal", "prefeitura", "cidade", "estado")

PositionsByLexeme = dict[str, set[int]]


def split_words(text: str) -> list[str]:
    """Return the searchable words of `text` in lowercase and without accents, plurals intact."""
    words = WORD_PATTERN.findall(fold_accents(COMPOUND_PREFIX_PATTERN.sub(r"\1", text)))
    return [word for word in words if word not in STOP_WORDS]


def split_tokens(text: str) -> list[str]:
    return list(map(normalize_word, split_words(text)))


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


def build_municipality_key(words: Iterable[str]) -> str:
    return "_".join(words)


def list_key_lexemes(notice: Notice) -> set[str]:
    municipality_key = build_municipality_key(split_words(notice.municipality or ""))
    keys = {*list_notice_keys(notice), municipality_key, notice.uf}
    return {KEY_PREFIX + key for key in keys if key}


def list_buyer_names(notice: Notice) -> list[str]:
    return [name for name in (notice.agency, notice.unit_name) if name]


def index_notice(notice: Notice, item_descriptions: Sequence[str]) -> None:
    """Set the search columns of `notice` from its fields and from its items, in their order."""
    items = list(map(split_tokens, item_descriptions))
    heading = _collect_heading_lexemes(notice, items)
    notice.search_vector, is_whole = _format_document(heading, items)
    notice.search_parts = None if is_whole else list(_iterate_parts(heading, items))


def build_object_vector(object_text: str) -> str:
    """Return the document of an object alone, for a record that is not a notice."""
    tokens = split_tokens(object_text)
    positions: PositionsByLexeme = defaultdict(set, {token: set() for token in tokens})
    _add_pair_positions(positions, OBJECT_PREFIX, tokens)
    return _format_document(positions, [])[0]


def _add_pair_positions(positions: PositionsByLexeme, prefix: str, tokens: list[str]) -> None:
    for position, pair in enumerate(pairwise(tokens), start=1):
        positions[prefix + build_pair_lexeme(*pair)].add(position)


def _collect_heading_lexemes(notice: Notice, items: list[list[str]]) -> PositionsByLexeme:
    """Return the lexemes of everything but the items."""
    buyer_names = list_buyer_names(notice)
    acronyms = {acronym for name in buyer_names for acronym in list_acronyms(name, notice.uf)}
    names = {variant for name in buyer_names for variant in list_name_variants(name)}
    if notice.number and not PLAIN_NUMBER_PATTERN.fullmatch(notice.number):
        # It is typed as several words, which no key stands for: "273 AB 1/2026".
        names.add(notice.number)
    object_tokens = split_tokens(notice.object)
    name_tokens = [split_tokens(name) for name in (*names, *acronyms, notice.municipality or "")]
    # The modality's other words count only beside its first: "ponto eletrônico" is no pregão.
    modality_tokens = split_tokens(notice.modality)
    modality_pairs = [build_pair_lexeme(*pair) for pair in pairwise(modality_tokens[:2])]
    modality_lexemes = modality_tokens[:1] + modality_pairs
    subject_lexemes = [
        *split_tokens(SUBJECT_END_PATTERN.split(notice.title)[0])[:MAX_SUBJECT_WORD_COUNT],
        *(token for acronym in acronyms for token in split_tokens(acronym)),
        *(split_tokens(name)[0] for name in names if MUNICIPALITY_PATTERN.match(name)),
        *modality_lexemes,
    ]
    place_words = _iterate_place_words(notice, name_tokens, [object_tokens, *items])
    lexemes = [
        UNIVERSAL_LEXEME,
        *object_tokens,
        *(NAME_PREFIX + token for tokens in name_tokens for token in tokens),
        *(NAME_PREFIX + lexeme for lexeme in modality_lexemes),
        *(SUBJECT_PREFIX + lexeme for lexeme in subject_lexemes),
        *(PLACE_WORD_PREFIX + word for word in place_words),
        *list_key_lexemes(notice),
    ]
    positions: PositionsByLexeme = defaultdict(set, {lexeme: set() for lexeme in lexemes})
    fields = [(OBJECT_PREFIX, object_tokens), *((NAME_PREFIX, tokens) for tokens in name_tokens)]
    for prefix, tokens in fields:
        _add_pair_positions(positions, prefix, tokens)
    return positions


def _iterate_place_words(
    notice: Notice, names: list[list[str]], descriptions: list[list[str]]
) -> Iterator[str]:
    """Yield the words of the notice's place whose token occurs, and only in that place's name."""
    places = [notice.municipality or "", STATE_NAMES.get(notice.uf or "", "")]
    name_text, description_text = (
        f" {' | '.join(map(' '.join, texts))} " for texts in (names, descriptions)
    )
    whole_text = name_text + description_text
    for place in (" ".join(split_tokens(place)) for place in places):
        name_text = name_text.replace(f" {place} ", " | ")
        mentions = [place] if " " in place else [f"{word} {place}" for word in PLACE_INTRODUCTIONS]
        for mention in mentions:
            description_text = description_text.replace(f" {mention} ", " | ")
    other_text = name_text + description_text
    tokens_by_word = {word: normalize_word(word) for word in split_words(" ".join(places))}
    for word, token in tokens_by_word.items():
        has_one_spelling = list(tokens_by_word.values()).count(token) == 1
        if has_one_spelling and f" {token} " in whole_text and f" {token} " not in other_text:
            yield word


def _iterate_parts(heading: PositionsByLexeme, items: list[list[str]]) -> Iterator[str]:
    """Yield documents that fit and together have every item, each item at its usual position."""
    ranges = [
        range(start, min(start + MAX_LEXEME_POSITION_COUNT, len(items)))
        for start in range(0, len(items), MAX_LEXEME_POSITION_COUNT)
    ]
    while ranges:
        indexes = ranges.pop(0)
        document, is_whole = _format_document(heading, items, indexes)
        if is_whole or len(indexes) == 1:
            yield document
        else:
            ranges[:0] = indexes[: len(indexes) // 2], indexes[len(indexes) // 2 :]


def _format_document(
    heading: PositionsByLexeme, items: list[list[str]], indexes: range | None = None
) -> tuple[str, bool]:
    """Return the document of the items at `indexes`, and whether every position fits in it."""
    words: PositionsByLexeme = defaultdict(set, heading)
    pairs: PositionsByLexeme = defaultdict(set)
    for index in indexes or range(len(items)):
        position = index % ITEM_POSITION_COUNT + 1
        for token in items[index]:
            words[ITEM_PREFIX + token].add(position)
        for pair in pairwise(items[index]):
            pairs[ITEM_PREFIX + build_pair_lexeme(*pair)].add(position)
    # Pairs come last, so an oversized document loses them first.
    word_count = len(words)
    for lexeme, positions in pairs.items():
        words[lexeme] |= positions
    entries: list[str] = []
    byte_count = 0
    for lexeme, positions in words.items():
        kept_positions = sorted(positions)[:MAX_LEXEME_POSITION_COUNT]
        byte_count += len(lexeme) + LEXEME_OVERHEAD_BYTES + POSITION_BYTES * len(kept_positions)
        if byte_count > MAX_DOCUMENT_BYTES:
            marker = MISSING_WORDS_LEXEME if len(entries) < word_count else MISSING_PAIRS_LEXEME
            return " ".join([*entries, marker]), False
        position_list = ",".join(map(str, kept_positions))
        entries.append(f"{lexeme}:{position_list}" if positions else lexeme)
    return " ".join(entries), max(map(len, words.values()), default=0) <= MAX_LEXEME_POSITION_COUNT
