"""The names under which analysts look for a buyer: its own, the variants and the acronyms."""

import re
import tomllib
from collections.abc import Iterator
from functools import cache, lru_cache
from pathlib import Path

from certame.core.text import STOP_WORDS, fold_accents, fold_words
from certame.reference.states import STATE_NAMES

DATA_PATH = Path(__file__).parent / "data" / "buyer_names.toml"
# Portals and analysts call a city government by any of these names.
MUNICIPALITY_NAMES = ("prefeitura municipal", "prefeitura", "municipio")
MUNICIPALITY_PATTERN = re.compile(r"^(prefeitura( municipal)?|municipio)\b")
ABBREVIATION_PATTERN = re.compile(r"\b([a-z]+)\.")
# "Univ." is an adjective after "Hosp.".
UNIVERSITY_HOSPITAL_NAMES = ("hospital universidade", "hospital universitario")
# A legal name can end in its acronym or its state: "Universidade Federal de Alfenas - UNIFAL-MG".
NAME_SUFFIX_PATTERN = re.compile(r" [-–] |/")
OMITTED_OPENING_PATTERN = re.compile(r"^fundacao (?=universidade|instituto)")
# "Para" is the state in a name.
IGNORED_WORDS = STOP_WORDS - {"para"}
INITIALS_PATTERN = re.compile(r"[a-z]{3,7}")
# Initials such as "sal" or "mesa" would pass for a product.
PRONOUNCEABLE_PATTERN = re.compile(r"[^aeiou][aeiou][^aeiou]|([^aeiou]{1,2}[aeiou])+s?")
INITIALS_OPENINGS = (
    *("agencia", "centro", "comissao", "companhia", "conselho", "departamento", "empresa"),
    *("fundacao", "hospital", "industria", "instituto", "secretaria", "superior", "supremo"),
    *("tribunal", "universidade"),
)


@lru_cache(maxsize=50_000)
def list_name_variants(name: str) -> frozenset[str]:
    """Return `name` without accents, as written and with its abbreviations expanded."""
    names = {fold_accents(name), _expand_abbreviations(name)}
    return frozenset(
        MUNICIPALITY_PATTERN.sub(government_name, variant)
        for variant in names
        for government_name in MUNICIPALITY_NAMES
    )


@lru_cache(maxsize=50_000)
def list_acronyms(name: str, uf: str | None) -> frozenset[str]:
    """Return the acronyms of `name`. One with two parts comes both spaced and joined: tj sp."""
    acronyms = {*_iterate_listed_acronyms(name, uf), *_iterate_initials(name)}
    return frozenset(acronyms | {acronym.replace(" ", "") for acronym in acronyms})


def _iterate_listed_acronyms(name: str, uf: str | None) -> Iterator[str]:
    words = _remove_stop_words(_expand_abbreviations(name))
    for pattern, template in _compile_acronym_rules(uf):
        if match := pattern.search(words):
            yield from (acronym.strip() for acronym in match.expand(template).split(","))


def _iterate_initials(name: str) -> Iterator[str]:
    words = _remove_stop_words(NAME_SUFFIX_PATTERN.split(name)[0])
    words = OMITTED_OPENING_PATTERN.sub("", words)
    initials = "".join(word[0] for word in words.split())
    if (
        words.startswith(INITIALS_OPENINGS)
        and INITIALS_PATTERN.fullmatch(initials)
        and not PRONOUNCEABLE_PATTERN.fullmatch(initials)
    ):
        yield initials


def _expand_abbreviations(name: str) -> str:
    expansions = _load_tables()["abbreviations"]
    expanded_name = ABBREVIATION_PATTERN.sub(
        lambda match: f"{expansions.get(match[1], match[1])} ", fold_accents(name)
    )
    return " ".join(expanded_name.split()).replace(*UNIVERSITY_HOSPITAL_NAMES)


def _remove_stop_words(text: str) -> str:
    return " ".join(word for word in fold_words(text).split() if word not in IGNORED_WORDS)


@cache
def _compile_acronym_rules(uf: str | None) -> list[tuple[re.Pattern[str], str]]:
    state = _remove_stop_words(STATE_NAMES.get(uf or "", "brasil"))
    return [
        (
            re.compile(pattern.replace("{state}", state)),
            template.replace("{uf}", (uf or "").lower()),
        )
        for pattern, template in _load_tables()["acronyms"].items()
    ]


@cache
def _load_tables() -> dict[str, dict[str, str]]:
    return tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))
