"""Reads an answer to "O que você vende?": shop names, products, services and typing errors."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from difflib import get_close_matches
from functools import cache, lru_cache
from itertools import groupby
from operator import itemgetter
from typing import NamedTuple

from certame.classification.item_lexicon import load_item_lexicon
from certame.classification.item_reader import read_item
from certame.classification.lexicon import load_lexicon
from certame.classification.meanings import Meaning, choose_sectors, count_support
from certame.classification.parser import parse_subjects
from certame.classification.phrase_table import build_phrase_key
from certame.classification.subjects import Confidence
from certame.classification.taxonomy import Sector, expand_phrases, load_grammar
from certame.classification.tokenizer import tokenize_text
from certame.classification.trade_lexicon import load_trade_names
from certame.core.text import fold_accents, normalize_word

MAX_TEXT_LENGTH = 3000
MAX_PART_COUNT = 60
MIN_CORRECTED_LENGTH = 5
MIN_SPELLING_SIMILARITY = 0.82
# Words without separators are a list, as in "pneu bateria óleo", only if there are this many.
MIN_UNSEPARATED_COUNT = 3

PART_SEPARATOR_PATTERN = re.compile(r"[,;\n+|()]|\.\s|(?<!\b[cp])/|\s-\s|\sou\s|\s(?=-\w)", re.I)
CONJUNCTION_PATTERN = re.compile(r"\s+(?:e|&)\s+", re.IGNORECASE)
NEGATION_PATTERN = re.compile(r"-|(?:exceto|menos|mas|n[aã]o|sem)\s", re.IGNORECASE)
WORD_PATTERN = re.compile(r"[^\W\d_]+")


class TypedText(NamedTuple):
    sectors: tuple[Sector, ...]
    # The typed phrases that are worth searching for as they are.
    words: tuple[str, ...]
    unknown_words: tuple[str, ...]


class Reading(NamedTuple):
    text: str
    meaning: Meaning
    is_searchable: bool = True


def read_typed_text(text: str) -> TypedText:
    parts = PART_SEPARATOR_PATTERN.split(text[:MAX_TEXT_LENGTH].replace('"', " "))
    parts = [" ".join(part.strip(" .!?").split()) for part in parts if tokenize_text(part)]
    readings = [reading for part in parts[:MAX_PART_COUNT] for reading in _read_part(part)]
    readings += [Reading(part, Meaning()) for part in parts[MAX_PART_COUNT:]]
    support = count_support([reading.meaning for reading in readings])
    # Ambiguous words also support each other: "fios e cabos".
    shared = Counter(sector for reading in readings for sector in reading.meaning.candidates)
    sectors: list[Sector] = []
    for _, meaning, _ in readings:
        sectors += choose_sectors(meaning, support, min_support=1) or choose_sectors(
            meaning, shared, min_support=1
        )
    return TypedText(
        sectors=tuple(dict.fromkeys(sectors)),
        words=tuple(reading.text for reading in readings if reading.is_searchable),
        unknown_words=tuple(text for text, meaning, _ in readings if not meaning.candidates),
    )


@lru_cache(maxsize=50_000)
def read_typed_phrase(phrase: str) -> Meaning:
    """Return the trades that one correctly spelled `phrase` can name."""
    tokens = tokenize_text(phrase)
    if not tokens:
        return Meaning()
    sectors, end = load_trade_names().match_phrase(tokens, 0)
    if sectors and end == len(tokens):
        return Meaning(phrase, sectors)
    subjects = parse_subjects(phrase)
    is_certain = subjects.confidence is Confidence.PHRASE
    if is_certain and load_lexicon().is_generic_word(tokens[0].key):
        return Meaning(phrase, subjects.sectors)
    meaning = read_item(phrase)
    if sectors and end >= len(meaning.phrase.split()) and not meaning.sectors:
        return Meaning(phrase, sectors)
    if meaning.candidates:
        return meaning
    return Meaning(phrase, subjects.sectors if is_certain else ())


def _read_part(part: str) -> Iterator[Reading]:
    if NEGATION_PATTERN.match(part):
        yield Reading(part, Meaning(), is_searchable=False)
        return
    part = _remove_introduction(part)
    if _is_known_phrase(part) or not CONJUNCTION_PATTERN.search(part):
        yield from _read_member(part)
        return
    first, *others = CONJUNCTION_PATTERN.split(part)
    meaning = read_typed_phrase(_correct_spelling(part))
    if _starts_with_generic_word(_correct_spelling(first)) and meaning.sectors:
        # "Manutenção de geladeira e fogão" has one action for the whole list.
        yield Reading(part, meaning, is_searchable=False)
        others = [member for member in others if _is_separate_member(member, first)]
    else:
        others = [first, *others]
    for member in others:
        yield from _read_member(_remove_introduction(member))


def _read_member(member: str) -> Iterator[Reading]:
    if not tokenize_text(member):
        return
    corrected = _correct_spelling(member)
    if _is_unseparated_list(corrected):
        for word in member.split():
            yield from _read_member(word)
        return
    meaning = read_typed_phrase(corrected)
    if meaning.candidates:
        is_trade_name = build_phrase_key(corrected) in load_trade_names().values
        yield Reading(member, meaning, is_searchable=corrected == member and not is_trade_name)
    else:
        yield Reading(member, read_typed_phrase(member))


def _is_unseparated_list(phrase: str) -> bool:
    words = phrase.split()
    is_list = len(words) >= MIN_UNSEPARATED_COUNT and all(map(_is_known_phrase, words))
    return is_list and len(read_item(phrase).phrase.split()) == 1


def _is_separate_member(member: str, first_member: str) -> bool:
    """Whether `member` is no complement of `first_member`, as in "material elétrico e tintas"."""
    first_sectors = read_typed_phrase(first_member).sectors
    is_goods_list = bool(first_sectors) and first_sectors[0].kind == "goods"
    return is_goods_list and not read_typed_phrase(f"material de {member}").sectors


def _is_known_phrase(phrase: str) -> bool:
    key = build_phrase_key(phrase)
    return key in load_trade_names().values or key in load_item_lexicon().names.values


def _starts_with_generic_word(phrase: str) -> bool:
    return any(map(load_lexicon().is_generic_word, build_phrase_key(phrase)[:1]))


def _remove_introduction(phrase: str) -> str:
    """Return `phrase` without "vendo", "trabalho com" or "loja de"."""
    words = phrase.split()
    while len(words) > 1 and _get_word_key(words[0]) in _load_introduction_keys():
        if _is_known_phrase(" ".join(words)) and tokenize_text(words[0]):
            break
        words.pop(0)
    return " ".join(words)


def _correct_spelling(phrase: str) -> str:
    return WORD_PATTERN.sub(lambda word: _correct_word(word[0]), phrase)


@lru_cache(maxsize=10_000)
def _correct_word(word: str) -> str:
    key = _get_word_key(word)
    vocabulary = _load_vocabulary().get(key[:1], [])
    if len(key) < MIN_CORRECTED_LENGTH or key in vocabulary or not tokenize_text(word):
        return word
    return next(iter(get_close_matches(key, vocabulary, 1, MIN_SPELLING_SIMILARITY)), word)


def _get_word_key(word: str) -> str:
    return normalize_word(fold_accents(word))


@cache
def _load_introduction_keys() -> frozenset[str]:
    return frozenset(map(_get_word_key, expand_phrases(load_grammar()["introductions"])))


@cache
def _load_vocabulary() -> dict[str, Sequence[str]]:
    """Return the known words by their first letter, which is rarely the mistyped one."""
    keys = [*load_trade_names().values, *load_item_lexicon().names.values]
    words = load_lexicon().vocabulary.union(*keys)
    return {letter: list(group) for letter, group in groupby(sorted(words), key=itemgetter(0))}
