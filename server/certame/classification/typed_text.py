"""Splits an answer to "O que você vende?" into phrases, and reads each beside the others."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from functools import cache
from itertools import chain
from typing import NamedTuple

from certame.classification.frame import ACTION_REDIRECTS
from certame.classification.item_reader import read_item
from certame.classification.lexicon import load_lexicon
from certame.classification.meanings import Meaning, choose_sectors, count_support
from certame.classification.phrase_table import build_phrase_key
from certame.classification.taxonomy import Sector, expand_phrases, load_grammar
from certame.classification.trade_lexicon import load_trade_names
from certame.classification.typed_phrases import (
    correct_spelling,
    is_known_phrase,
    read_typed_phrase,
)
from certame.core.text import fold_words

# Each correction compares a word with hundreds of others.
MAX_CORRECTED_PART_COUNT = 60
# Words without separators are a list, as in "pneu bateria óleo", only if there are this many.
MIN_UNSEPARATED_COUNT = 3

# The period of an abbreviation and the slash of "p/" separate nothing.
PART_SEPARATOR_PATTERN = re.compile(
    r"[,;\n+|()]|(?<=\w{6})\.\s|(?<!\b[cp])/|\s-\s|\sou\s"
    r"|\s(?=-\w|(?:exceto|menos|n[aã]o fa[cç]o|n[aã]o vendo)\s)",
    re.IGNORECASE,
)
CONJUNCTION_PATTERN = re.compile(r"\s+(?:e|&)\s+", re.IGNORECASE)
NEGATION_PATTERN = re.compile(r"^(?:-|(?:mas )?(?:exceto|menos|n[aã]o|sem)\s)", re.IGNORECASE)
SALE_PATTERN = re.compile(r"\b(?:vendas?|vendo|vendemos|com[eé]rcio) e\s", re.IGNORECASE)


class TypedText(NamedTuple):
    sectors: tuple[Sector, ...]
    # The typed phrases that are worth searching for as they are.
    words: tuple[str, ...]
    unknown_words: tuple[str, ...]
    excluded_words: tuple[str, ...]


class Reading(NamedTuple):
    text: str
    meaning: Meaning
    is_searchable: bool = True
    # The action of a phrase that names nothing else, such as "instalação".
    action: str | None = None


def split_typed_text(text: str) -> list[str]:
    parts = PART_SEPARATOR_PATTERN.split(text.replace('"', " "))
    return [" ".join(part.strip(" .!?").split()) for part in parts if fold_words(part)]


def read_typed_parts(all_parts: Sequence[str]) -> TypedText:
    negations = [part for part in all_parts if NEGATION_PATTERN.match(part)]
    parts = [part for part in all_parts if part not in negations]
    readings = list(chain.from_iterable(map(_read_part, parts[:MAX_CORRECTED_PART_COUNT])))
    readings += (
        Reading(part, read_typed_phrase(part)) for part in parts[MAX_CORRECTED_PART_COUNT:]
    )
    sector_lists = _choose_sector_lists([reading.meaning for reading in readings])
    named = list(chain.from_iterable(sector_lists))
    sector_lists = [
        _apply_action(reading.action, named) if reading.action else sectors
        for reading, sectors in zip(readings, sector_lists, strict=True)
    ]
    return TypedText(
        sectors=tuple(dict.fromkeys(chain.from_iterable(sector_lists))),
        words=tuple(reading.text for reading in readings if reading.is_searchable),
        unknown_words=tuple(
            reading.text
            for reading, sectors in zip(readings, sector_lists, strict=True)
            if not sectors
        ),
        excluded_words=tuple(
            _remove_introduction(NEGATION_PATTERN.sub("", part)) for part in negations
        ),
    )


def _choose_sector_lists(meanings: Sequence[Meaning]) -> list[tuple[Sector, ...]]:
    """Return the sectors of each meaning. "Luva" alone has none: it belongs to several trades."""
    support = count_support(meanings)
    # Ambiguous words also support each other: "fios e cabos".
    shared_support = Counter(sector for meaning in meanings for sector in meaning.candidates)
    return [
        choose_sectors(meaning, support, min_support=1)
        or choose_sectors(meaning, shared_support, min_support=min(len(meaning.candidates), 2))
        for meaning in meanings
    ]


def _apply_action(action: str, sectors: Sequence[Sector]) -> tuple[Sector, ...]:
    """Return the trades that install, repair or rent the goods of `sectors`."""
    redirects = ACTION_REDIRECTS.get(action, (action,))
    return tuple(
        target for sector in sectors for target in sector.follow_redirect(*redirects) or [sector]
    )


def _read_part(part: str) -> Iterator[Reading]:
    phrase = _remove_introduction(part)
    if SALE_PATTERN.search(part):
        # "Venda e manutenção de computadores" names the goods as well as the service.
        yield from _read_member(phrase.partition(" de ")[2])
    first, *others = [phrase] if is_known_phrase(phrase) else CONJUNCTION_PATTERN.split(phrase)
    meaning = read_typed_phrase(correct_spelling(phrase))
    if others and meaning.sectors and _starts_with_generic_word(correct_spelling(first)):
        # "Manutenção de geladeira e fogão" has one action for the whole list.
        yield Reading(phrase, meaning, is_searchable=False)
        others = [member for member in others if _is_separate_member(member, first)]
    else:
        yield from _read_member(first)
    for member in others:
        # "Carne bovina e suína" leaves out the second noun.
        completed = f"{first.partition(' ')[0]} {member}"
        is_elliptic = is_known_phrase(completed) and not is_known_phrase(member)
        yield from _read_member(completed if is_elliptic else _remove_introduction(member))


def _read_member(member: str) -> Iterator[Reading]:
    corrected = correct_spelling(member)
    key = build_phrase_key(corrected)
    is_trade_name = key in load_trade_names().values
    term = load_lexicon().get_word_term(key[0]) if len(key) == 1 and not is_trade_name else None
    if term and term.action:
        yield Reading(member, Meaning(), is_searchable=False, action=term.action)
    elif _is_unseparated_list(corrected):
        yield from chain.from_iterable(map(_read_member, member.split()))
    elif (meaning := read_typed_phrase(corrected)).candidates:
        yield Reading(member, meaning, is_searchable=corrected == member and not is_trade_name)
    elif fold_words(member):
        yield Reading(member, Meaning(), is_searchable=bool(key))


def _is_unseparated_list(phrase: str) -> bool:
    words = phrase.split()
    is_list = len(words) >= MIN_UNSEPARATED_COUNT and all(map(is_known_phrase, words))
    return is_list and " " not in read_item(phrase).phrase


def _is_separate_member(member: str, first_member: str) -> bool:
    """Whether `member` is no complement of `first_member`, as in "material elétrico e tintas"."""
    first_sectors = read_typed_phrase(correct_spelling(first_member)).sectors
    if not first_sectors:
        return False
    if first_sectors[0].kind == "goods":
        return not is_known_phrase(f"material de {member}")
    return not any(sector.kind == "goods" for sector in read_typed_phrase(member).candidates)


def _starts_with_generic_word(phrase: str) -> bool:
    return any(map(load_lexicon().is_generic_word, build_phrase_key(phrase)[:1]))


def _remove_introduction(phrase: str) -> str:
    """Return `phrase` without "vendo", "trabalho com" or "loja de"."""
    words = phrase.split()
    while len(words) > 1 and fold_words(words[0]) in _load_introductions():
        if build_phrase_key(words[0]) and is_known_phrase(" ".join(words)):
            break
        words.pop(0)
    return " ".join(words)


@cache
def _load_introductions() -> frozenset[str]:
    return frozenset(map(fold_words, expand_phrases(load_grammar()["introductions"])))
