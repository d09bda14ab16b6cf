"""Recognizes the names of municipalities and states among the words of a query."""

from collections import defaultdict
from functools import cache

from certame.core.text import fold_words, normalize_word
from certame.notices.search_vector import build_municipality_key, split_words
from certame.reference.states import STATE_NAMES
from certame.reference.tables import read_table

Words = tuple[str, ...]


def find_place_key(words: Words) -> str | None:
    """Return the key of the municipality or state with that whole name."""
    return _load_keys().get(words)


def is_place_word(word: str) -> bool:
    return word in _load_spellings().get(normalize_word(word), ())


def list_other_spellings(word: str) -> list[str]:
    """Return the words of places that differ from `word` and have its token: campina(s)."""
    return sorted(_load_spellings().get(normalize_word(word), set()) - {word})


def has_city_named_after_para(text: str) -> bool:
    """Whether "Pará" is part of a city's name, which can be in another state: Pará de Minas."""
    return any(name in fold_words(text) for name in _load_names_with_para())


@cache
def _load_names_with_para() -> list[str]:
    names = (row["name"] for row in read_table("municipalities.tsv"))
    return [fold_words(name) for name in names if "Pará" in name.split()]


@cache
def _load_keys() -> dict[Words, str]:
    names = (tuple(split_words(row["name"])) for row in read_table("municipalities.tsv"))
    municipality_keys = {words: build_municipality_key(words) for words in names}
    state_keys = {tuple(split_words(name)): uf for uf, name in STATE_NAMES.items()}
    # These two names mean the capital. Others mean the state, and not a small town: Tocantins/MG.
    return municipality_keys | {
        words: uf for words, uf in state_keys.items() if uf not in ("SP", "RJ")
    }


@cache
def _load_spellings() -> dict[str, set[str]]:
    words_by_token = defaultdict(set)
    for words in _load_keys():
        for word in words:
            words_by_token[normalize_word(word)].add(word)
    return dict(words_by_token)
