"""Reads one item's description, which starts with its name.

The specification that follows only chooses among the meanings of that name.
"""

import re
from collections import Counter
from collections.abc import Sequence
from functools import lru_cache
from itertools import chain, islice, takewhile

from certame.classification.item_lexicon import load_item_lexicon
from certame.classification.item_names import remove_item_prefix
from certame.classification.lexicon import load_lexicon
from certame.classification.meanings import Meaning
from certame.classification.parser import parse_subjects
from certame.classification.spelling import correct_tokens
from certame.classification.subjects import Confidence
from certame.classification.taxonomy import Sector
from certame.classification.tokenizer import Link, Token, tokenize_text

MAX_TEXT_LENGTH = 200
# How many words after the name can hold a qualifier such as "odontológico".
MAX_QUALIFIER_DISTANCE = 2
MAX_MODIFIER_COUNT = 3
# The weight of cues that overrides the usual sector of a name.
MIN_CUE_WEIGHT = 2
# How many words can precede the action of a description that is worded as an object.
MAX_ACTION_INDEX = 3
MACHINE_KEYS = ("aparelho", "maquina")
# A title or a fragment, such as "Os três patinhos", does not start with a product.
SENTENCE_PATTERN = re.compile(r"(?:[oa]s?|uma?|d[eoa])\s", re.IGNORECASE)


def read_item(description: str) -> Meaning:
    """Return what an item or a catalog entry can be, from its description alone."""
    return _read_text(remove_item_prefix(description)[:MAX_TEXT_LENGTH])


@lru_cache(maxsize=50_000)
def _read_text(text: str) -> Meaning:
    lexicon = load_item_lexicon()
    tokens = tokenize_text(text)
    if SENTENCE_PATTERN.match(text) and not _is_worded_as_object(tokens):
        return Meaning()
    while tokens:
        meaning, end = lexicon.names.match_phrase(tokens, 0)
        is_wrapper, wrapper_end = lexicon.wrappers.match_phrase(tokens, 0)
        if is_wrapper and (meaning is None or wrapper_end >= end):
            tokens = tokens[wrapper_end:]
        elif meaning:
            return _apply_cues(meaning, tokens[end:])
        elif tokens[0].key in MACHINE_KEYS:
            return _read_machine_name(tokens[1:])
        elif _is_worded_as_object(tokens):
            return _parse_description(text)
        else:
            return _read_unknown_name(tokens)
    return Meaning()


def _apply_cues(meaning: Meaning, following_tokens: Sequence[Token]) -> Meaning:
    lexicon = load_item_lexicon()
    qualifiers = _find_qualifiers(following_tokens)
    for sector in qualifiers:
        if meaning.sectors and meaning.sectors[0] in lexicon.qualified_sectors[sector]:
            return Meaning(meaning.phrase, (sector,))
    is_polysemous = meaning.phrase in lexicon.polysemous_names
    if not (meaning.alternatives or is_polysemous):
        return meaning
    meaning = meaning._replace(modifiers=_list_modifiers(following_tokens))
    weights = _weigh_cues(following_tokens)
    best = max(meaning.candidates, key=weights.__getitem__)
    if weights[best] >= MIN_CUE_WEIGHT:
        return meaning._replace(sectors=(best,), alternatives=())
    if meaning.sectors:
        is_doubtful = is_polysemous and not weights[meaning.sectors[0]]
        return meaning._replace(is_weak=is_doubtful and _has_foreign_modifier(meaning))
    if weights[best]:
        return meaning._replace(sectors=(best,), alternatives=(), is_weak=True)
    return Meaning(meaning.phrase, (qualifiers[0],)) if qualifiers else meaning


def _has_foreign_modifier(meaning: Meaning) -> bool:
    """Whether the word after the name is in no phrase of the name's sector."""
    sectors_by_word = load_item_lexicon().sectors_by_word
    sector, words = meaning.sectors[0], meaning.modifiers[:1]
    return any(sector not in sectors_by_word.get(word, ()) for word in words)


def _read_machine_name(tokens: Sequence[Token]) -> Meaning:
    """Read what follows "máquina" or "aparelho": a durable product, or else what it works on."""
    meaning, _ = load_item_lexicon().names.match_phrase(tokens, 0)
    if meaning and meaning.sectors and "maintain" in meaning.sectors[0].redirects:
        return meaning
    return Meaning(alternatives=tuple(_weigh_cues(tokens)))


def _read_unknown_name(tokens: Sequence[Token]) -> Meaning:
    # A drug is known by the ending of its name.
    term, _ = load_lexicon().match_term(tokens, 0)
    if term and term.sectors:
        return Meaning(term.phrase, term.sectors)
    if qualifiers := _find_qualifiers(tokens[1:]):
        return Meaning(sectors=(qualifiers[0],))
    # A correction can turn one valid word into another, so the rest of the list must confirm it.
    corrected, _ = load_item_lexicon().names.match_phrase(correct_tokens(tokens), 0)
    cued_sectors = tuple(_weigh_cues(tokens))
    return Meaning(alternatives=corrected.candidates if corrected else cued_sectors)


def _find_qualifiers(following_tokens: Sequence[Token]) -> list[Sector]:
    qualifiers = load_item_lexicon().qualifiers
    return list(chain(*qualifiers.find_values(following_tokens[:MAX_QUALIFIER_DISTANCE])))


def _list_modifiers(following_tokens: Sequence[Token]) -> tuple[str, ...]:
    tokens = takewhile(lambda token: token.link is not Link.WITH, following_tokens)
    return tuple(token.key for token in islice(tokens, MAX_MODIFIER_COUNT))


def _weigh_cues(following_tokens: Sequence[Token]) -> Counter[Sector]:
    """Return how many cues each sector has. One that is next to the name counts twice."""
    cues = load_item_lexicon().cues
    near_cues = cues.find_values(following_tokens[:MAX_MODIFIER_COUNT])
    return Counter(chain(*cues.find_values(following_tokens), *near_cues))


def _is_worded_as_object(tokens: Sequence[Token]) -> bool:
    """Whether `tokens` start as "locação de gerador" or "material para pintura" do."""
    lexicon = load_lexicon()
    terms = [lexicon.get_word_term(token.key) for token in tokens[: MAX_ACTION_INDEX + 1]]
    first = terms[0] if terms else None
    if first and first.marker:
        return any(term and term.action for term in terms)
    return bool(first and (first.action or first.head or first.is_step))


def _parse_description(text: str) -> Meaning:
    subjects = parse_subjects(text, is_single_subject=True)
    if subjects.confidence is Confidence.PHRASE:
        return Meaning(subjects.mentions[0].phrase, subjects.sectors)
    return Meaning(alternatives=subjects.sectors)
