"""Reads one phrase that an owner typed: the name of a shop, a product or a service."""

import re
from difflib import get_close_matches
from functools import cache, lru_cache

from certame.classification.item_lexicon import load_item_lexicon
from certame.classification.item_reader import read_item
from certame.classification.lexicon import load_lexicon
from certame.classification.meanings import Meaning
from certame.classification.parser import parse_phrase
from certame.classification.phrase_table import build_phrase_key
from certame.classification.subjects import Confidence
from certame.classification.tokenizer import tokenize_text
from certame.classification.trade_lexicon import index_trade_words, load_trade_names

MIN_CORRECTED_LENGTH = 5
MIN_SPELLING_SIMILARITY = 0.82
WORD_PATTERN = re.compile(r"[^\W\d_]+")


@lru_cache(maxsize=50_000)
def read_typed_phrase(phrase: str) -> Meaning:
    """Return the trades that one correctly spelled `phrase` can name."""
    tokens = tokenize_text(phrase)
    if not tokens:
        return Meaning()
    subjects = parse_phrase(phrase)
    named, end = load_trade_names().match_phrase(tokens, 0)
    if named and end == len(tokens):
        # Beside "portaria", "limpeza" is the service and not the products.
        hinted = subjects.sectors if subjects.confidence is Confidence.HINT else ()
        return Meaning(phrase, named, tuple(sector for sector in hinted if sector not in named))
    is_certain = subjects.confidence is Confidence.PHRASE
    if is_certain and load_lexicon().is_generic_word(tokens[0].key):
        return Meaning(phrase, subjects.sectors)
    meaning = read_item(phrase)
    if meaning.sectors:
        return meaning
    if named or (is_certain and not meaning.phrase):
        return Meaning(phrase, named or subjects.sectors)
    # Of the many meanings of "cabo", an owner has in mind the one that is a typical product.
    typical = index_trade_words().get(build_phrase_key(meaning.phrase or phrase), ())
    default = typical if len(typical) == 1 else ()
    others = dict.fromkeys(s for s in typical + meaning.alternatives if s not in default)
    return Meaning(meaning.phrase, default, tuple(others))


def is_known_phrase(phrase: str) -> bool:
    key = build_phrase_key(phrase)
    return key in load_trade_names().values or key in load_item_lexicon().names.values


def correct_spelling(phrase: str) -> str:
    """Return `phrase` with each unknown word replaced by the key of a similar known one."""
    return WORD_PATTERN.sub(lambda word: _correct_word(word[0]), phrase)


@lru_cache(maxsize=10_000)
def _correct_word(word: str) -> str:
    key = "".join(build_phrase_key(word))
    trade_words, all_words = _load_vocabularies()
    if len(key) < MIN_CORRECTED_LENGTH or key in all_words:
        return word
    for vocabulary in (trade_words, all_words):
        # The first letter is rarely the mistyped one, but a silent h is often left out.
        candidates = [known for known in vocabulary if known.startswith((key[0], f"h{key[0]}"))]
        if matches := get_close_matches(key, candidates, cutoff=MIN_SPELLING_SIMILARITY):
            return max(matches, key=is_known_phrase)
    return word


@cache
def _load_vocabularies() -> tuple[set[str], set[str]]:
    """Return the words of the trades' names, and all the known words."""
    trade_words: set[str] = set().union(*load_trade_names().values)
    item_words = load_item_lexicon().sectors_by_word
    return trade_words, trade_words.union(item_words, load_lexicon().vocabulary)
