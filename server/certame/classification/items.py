"""Classifies items by the name that starts their description.

The rest of a description only chooses among the meanings of that name, and so do the other items.
"""

from collections import Counter
from collections.abc import Mapping, Sequence
from functools import lru_cache
from itertools import chain
from typing import NamedTuple

from certame.classification.item_lexicon import Meaning, load_item_lexicon
from certame.classification.item_names import extract_item_name, remove_item_prefix
from certame.classification.lexicon import load_lexicon
from certame.classification.parser import MAX_OBJECT_LENGTH, parse_subjects
from certame.classification.spelling import correct_tokens
from certame.classification.subjects import Confidence, Subjects
from certame.classification.taxonomy import Sector
from certame.classification.tokenizer import Token, tokenize_text

MAX_CUE_LENGTH = 200
# How many words after the name a qualifier such as "odontológico" can be.
MAX_QUALIFIER_DISTANCE = 2
# The object counts as this many items of each of its sectors.
OBJECT_WEIGHT = 3
# An ambiguous name needs this many items of one of its sectors, and this share of the list.
MIN_SUPPORT_COUNT = 2
MIN_SUPPORT_SHARE = 0.1


class ItemClass(NamedTuple):
    name: str
    # Empty for an unknown item and for an input.
    sectors: tuple[Sector, ...]
    # The contractor of a work or a service buys the item, so it is no product of the tender.
    is_input: bool


def classify_items(object_text: str, descriptions: Sequence[str]) -> list[ItemClass]:
    """Return the class of each item of one notice, in the order of `descriptions`."""
    subjects = parse_subjects(object_text[:MAX_OBJECT_LENGTH])
    meanings = [read_item(description) for description in descriptions]
    support = count_support(meanings)
    for sector in subjects.sectors if subjects.confidence >= Confidence.HINT else ():
        support[sector] += OBJECT_WEIGHT
    min_support = max(MIN_SUPPORT_COUNT, MIN_SUPPORT_SHARE * max(support.values(), default=0))
    items = []
    for description, meaning in zip(descriptions, meanings, strict=True):
        sectors = choose_sectors(meaning, support, min_support)
        is_input = _is_input(sectors, subjects)
        sectors = () if is_input else _fit_to_object(sectors, subjects)
        items.append(ItemClass(extract_item_name(description), sectors, is_input))
    return items


def count_support(meanings: Sequence[Meaning]) -> Counter[Sector]:
    """Return how many of `meanings` have each sector, and no alternative to it."""
    return Counter(
        sector for meaning in meanings if not meaning.alternatives for sector in meaning.sectors
    )


def choose_sectors(
    meaning: Meaning, support: Mapping[Sector, int], min_support: float
) -> tuple[Sector, ...]:
    """Return the best supported candidate of `meaning`, or else its default sectors."""
    if not meaning.alternatives:
        return meaning.sectors
    best = max(meaning.candidates, key=lambda sector: support.get(sector, 0))
    is_supported = support.get(best, 0) >= min_support
    return (best,) if is_supported and best not in meaning.sectors else meaning.sectors


def read_item(description: str) -> Meaning:
    """Return what an item or a catalog entry can be, from its description alone."""
    return _read_text(remove_item_prefix(description)[:MAX_CUE_LENGTH])


@lru_cache(maxsize=50_000)
def _read_text(text: str) -> Meaning:
    tokens = tokenize_text(text)
    return (
        _read_name(text, tokens)
        or _read_name(text, correct_tokens(tokens[:MAX_QUALIFIER_DISTANCE]))
        or Meaning()
    )


def _read_name(text: str, tokens: Sequence[Token]) -> Meaning | None:
    lexicon = load_item_lexicon()
    start = 0
    while start < len(tokens):
        meaning, end = lexicon.names.match_phrase(tokens, start)
        is_wrapper, wrapper_end = lexicon.wrappers.match_phrase(tokens, start)
        if is_wrapper and (meaning is None or wrapper_end > end):
            start = wrapper_end
        elif meaning:
            return _apply_cues(meaning, tokens[end:])
        elif load_lexicon().is_generic_word(tokens[start].key):
            # "Locação de gerador" and "material para pintura" read as objects do.
            return _parse_description(text)
        else:
            return _read_unknown_name(tokens[start:])
    return None


def _apply_cues(meaning: Meaning, following_tokens: Sequence[Token]) -> Meaning:
    qualified = _find_qualifier(following_tokens) if meaning.candidates[0].kind == "goods" else []
    if qualified and qualified[0].domain not in {sector.domain for sector in meaning.sectors}:
        return Meaning(meaning.phrase, (qualified[0],))
    if meaning.alternatives:
        cued = chain.from_iterable(load_item_lexicon().cues.find_values(following_tokens))
        for sector, _ in Counter(cued).most_common():
            if sector in meaning.candidates:
                return Meaning(meaning.phrase, (sector,))
    return meaning


def _find_qualifier(following_tokens: Sequence[Token]) -> list[Sector]:
    values = load_item_lexicon().qualifiers.find_values(following_tokens[:MAX_QUALIFIER_DISTANCE])
    return values[0] if values else []


def _read_unknown_name(tokens: Sequence[Token]) -> Meaning | None:
    if sectors := _find_qualifier(tokens[1:]):
        return Meaning(tokens[0].key, (sectors[0],))
    # The name of a drug is known by its ending.
    term, _ = load_lexicon().match_term(tokens, 0)
    return Meaning(term.phrase, term.sectors) if term and term.sectors else None


def _parse_description(text: str) -> Meaning | None:
    subjects = parse_subjects(text, is_single_subject=True)
    if subjects.confidence is Confidence.PHRASE:
        return Meaning(subjects.mentions[0].phrase, subjects.sectors)
    return Meaning("", (), subjects.sectors) if subjects.confidence is Confidence.HINT else None


def _is_input(sectors: tuple[Sector, ...], subjects: Subjects) -> bool:
    kinds = {sector.kind for sector in subjects.sectors}
    if not kinds or "goods" in kinds or not set(sectors).isdisjoint(subjects.sectors):
        return False
    is_goods = not sectors or sectors[0].kind == "goods"
    return "works" in kinds or (is_goods and bool(subjects.mentions))


def _fit_to_object(sectors: tuple[Sector, ...], subjects: Subjects) -> tuple[Sector, ...]:
    """Return what an item of `sectors` is in its notice: a vet's "dipirona" is veterinary."""
    if not (sectors and subjects.sectors) or sectors[0] in subjects.sectors:
        return sectors
    first = subjects.sectors[0]
    is_absorbed = sectors[0] in load_item_lexicon().absorbed_sectors.get(first, ())
    return (first,) if is_absorbed else tuple(sectors[0].follow_complement(first)) or sectors
