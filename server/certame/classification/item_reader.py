"""Reads one item's description, which starts with its name.

The specification that follows only chooses among the meanings of that name.
"""

from collections import Counter
from collections.abc import Sequence
from functools import lru_cache
from itertools import chain

from certame.classification.item_lexicon import load_item_lexicon
from certame.classification.item_names import remove_item_prefix
from certame.classification.lexicon import load_lexicon
from certame.classification.meanings import Meaning
from certame.classification.parser import parse_subjects
from certame.classification.spelling import correct_tokens
from certame.classification.subjects import Confidence
from certame.classification.taxonomy import Sector
from certame.classification.tokenizer import Token, tokenize_text

MAX_TEXT_LENGTH = 200
# How many words after the name can hold a qualifier such as "odontológico".
MAX_QUALIFIER_DISTANCE = 2
# How many words can precede the action of a description that is worded as an object.
MAX_ACTION_INDEX = 3


def read_item(description: str) -> Meaning:
    """Return what an item or a catalog entry can be, from its description alone."""
    return _read_text(remove_item_prefix(description)[:MAX_TEXT_LENGTH])


@lru_cache(maxsize=50_000)
def _read_text(text: str) -> Meaning:
    lexicon = load_item_lexicon()
    tokens = tokenize_text(text)
    while tokens:
        meaning, end = lexicon.names.match_phrase(tokens, 0)
        is_wrapper, wrapper_end = lexicon.wrappers.match_phrase(tokens, 0)
        if is_wrapper and (meaning is None or wrapper_end >= end):
            tokens = tokens[wrapper_end:]
        elif meaning:
            return _apply_cues(meaning, tokens[end:])
        elif _is_worded_as_object(tokens):
            return _parse_description(text)
        else:
            return _read_unknown_name(tokens)
    return Meaning()


def _apply_cues(meaning: Meaning, following_tokens: Sequence[Token]) -> Meaning:
    qualified_sectors = load_item_lexicon().qualified_sectors
    for sector in _find_qualifiers(following_tokens):
        if meaning.sectors and meaning.sectors[0] in qualified_sectors[sector]:
            return Meaning(meaning.phrase, (sector,))
    if meaning.alternatives:
        for sector in _rank_cued_sectors(following_tokens):
            if sector in meaning.candidates:
                return Meaning(meaning.phrase, (sector,))
    if not meaning.sectors and (qualifiers := _find_qualifiers(following_tokens)):
        return Meaning(meaning.phrase, (qualifiers[0],))
    return meaning


def _read_unknown_name(tokens: Sequence[Token]) -> Meaning:
    # A drug is known by the ending of its name.
    term, _ = load_lexicon().match_term(tokens, 0)
    if term and term.sectors:
        return Meaning(term.phrase, term.sectors)
    if qualifiers := _find_qualifiers(tokens[1:]):
        return Meaning(sectors=(qualifiers[0],))
    # A correction can turn one valid word into another, so the rest of the list must confirm it.
    corrected, _ = load_item_lexicon().names.match_phrase(correct_tokens(tokens), 0)
    cued_sectors = tuple(_rank_cued_sectors(tokens))
    return Meaning(alternatives=corrected.candidates if corrected else cued_sectors)


def _find_qualifiers(following_tokens: Sequence[Token]) -> list[Sector]:
    qualifiers = load_item_lexicon().qualifiers
    return list(chain(*qualifiers.find_values(following_tokens[:MAX_QUALIFIER_DISTANCE])))


def _rank_cued_sectors(tokens: Sequence[Token]) -> list[Sector]:
    counts = Counter(chain(*load_item_lexicon().cues.find_values(tokens)))
    return [sector for sector, _ in counts.most_common()]


def _is_worded_as_object(tokens: Sequence[Token]) -> bool:
    """Whether `tokens` start as "locação de gerador" or "material para pintura" do."""
    lexicon = load_lexicon()
    first, *others = (lexicon.get_word_term(token.key) for token in tokens[: MAX_ACTION_INDEX + 1])
    if first and first.marker:
        return any(term and term.action for term in others)
    return bool(first and (first.action or first.head or first.is_step))


def _parse_description(text: str) -> Meaning:
    subjects = parse_subjects(text, is_single_subject=True)
    if subjects.confidence is Confidence.PHRASE:
        return Meaning(subjects.mentions[0].phrase, subjects.sectors)
    return Meaning(alternatives=subjects.sectors)
