"""Reads the text of a search: its words, and the numbers, places and synonyms that they stand for.

The result depends on its arguments alone, so a saved search is always read as it first was.
"""

import re
from collections.abc import Callable, Collection, Iterator, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple, TypeVar

from certame.classification.synonyms import find_synonyms
from certame.core.text import fold_accents
from certame.notices.search_codes import list_code_keys
from certame.notices.search_vector import KEY_PREFIX, PLACE_WORD_PREFIX, split_words
from certame.reference.states import STATE_NAMES
from certame.search.places import (
    Words,
    find_place_key,
    has_city_named_after_para,
    list_other_spellings,
)
from certame.search.query import Chunk, Term, build_term, list_spellings, split_query
from certame.search.schemas import SpellingChanges
from certame.search.spelling import is_trade_word
from certame.search.tsqueries import Operand

MAX_NAME_WORD_COUNT = 6
# Digits alone, a number with its year, or a long code. A measure such as 500mg is none.
CODE_PATTERN = re.compile(r"^[\W\d]+$|\d[^\d\s]*[/.-](20)?2\d\b|(\d\D*){6}")
NUMBER_WITH_YEAR_PATTERN = re.compile(r"\d[/.-](20)?2\d\b")
# How some portals write a number: "(12284) | 46-0/2026" and "78 | Processo 215/2026".
ANNOTATED_NUMBER_PATTERN = re.compile(
    r"(?:[(\[]\d+[)\]] (?:\| )?(\d+)(?:-\w)?|(\d+) \| Processo [^/]*)(?=/\d{4})", re.IGNORECASE
)
# A letter that the index drops as an article or a conjunction, where it is neither: "tipo A".
CLASS_LETTER_PATTERN = re.compile(
    r"\b(?:tipo|classe|categoria|grupo|vitamina|hepatite) ([aeo])\b(?!-)", re.IGNORECASE
)
# Before a code, these say what it is, and the notice need not have them.
CODE_LABELS = frozenset(
    {"n", "nr", "nro", "num", "numero", "codigo", "cod", "cnpj", "uasg", "ug", "unidade", "orgao"}
    | {"edital", "aviso", "licitacao", "compra", "contratacao", "direta", "id", "srp", "rp"}
    | {"processo", "proc", "administrativo", "licitatorio", "sei", "eletronica"}
)
# These name the modality, which the notice must have.
MODALITY_WORDS = frozenset({"pregao", "eletronico", "presencial", "dispensa", "concorrencia"})
# Agencies abbreviate the modality in hundreds of ways: "PE 12/2026", "CCE 12/2026", "RPPE 12/2026".
NUMBER_LABEL_PATTERN = re.compile(r"[cdilr]|[cdilpr][cdeilprsv]{1,3}|preg|conc|concorr|disp|inex")

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class Interpretation:
    alternatives: list[list[Operand]] = field(default_factory=list)
    exclusions: list[Term] = field(default_factory=list)
    # As they are shown.
    synonyms: list[str] = field(default_factory=list)
    ignored_words: list[str] = field(default_factory=list)

    @property
    def is_empty(self) -> bool:
        return not self.alternatives and not self.exclusions

    @property
    def operands(self) -> list[Operand]:
        return [operand for operands in self.alternatives for operand in operands]


class TypedTerm(NamedTuple):
    chunk: Chunk
    # After any correction.
    words: Words
    operand: Operand


def interpret_text(
    text: str, changes: SpellingChanges, excluded_synonyms: Collection[str] = ()
) -> Interpretation:
    text = ANNOTATED_NUMBER_PATTERN.sub(lambda match: match[1] or match[2], text)
    chunk_lists, excluded_chunks = split_query(text)
    excluded_terms = {build_term(split_words(synonym)) for synonym in excluded_synonyms}
    alternatives = []
    synonyms: list[str] = []
    for chunks in chunk_lists:
        if typed_terms := _build_typed_terms(chunks, changes):
            _add_codes(typed_terms)
            _add_places(typed_terms)
            synonyms += _add_synonyms(typed_terms, excluded_terms)
            alternatives.append([typed_term.operand for typed_term in typed_terms])
    exclusions = [build_term(split_words(chunk.text)) for chunk in excluded_chunks]
    return Interpretation(
        alternatives,
        exclusions=list(filter(None, exclusions)),
        synonyms=list(dict.fromkeys(synonyms)),
        ignored_words=[
            *(
                chunk.text
                for chunks in (*chunk_lists, excluded_chunks)
                for chunk in chunks
                if _is_unsearchable(chunk.text)
            ),
            *CLASS_LETTER_PATTERN.findall(text),
        ],
    )


def _is_unsearchable(text: str) -> bool:
    """Whether `text` is neither a word nor punctuation, as an emoji or another script is."""
    folded_text = fold_accents(text)
    return not re.search("[a-z0-9]", folded_text) and not folded_text.isascii()


def _build_typed_terms(chunks: list[Chunk], changes: SpellingChanges) -> list[TypedTerm]:
    text = " ".join(chunk.text for chunk in chunks)
    typed_terms = []
    for chunk in chunks:
        # The state's name would be dropped as a preposition.
        if chunk.text.lower() == "pará" and not has_city_named_after_para(text):
            typed_terms.append(
                TypedTerm(chunk, ("para",), Operand([], key_lexemes=[f"{KEY_PREFIX}PA"]))
            )
        for words in chunk.list_word_groups():
            operand = Operand([])
            if not chunk.is_quoted:
                other_words = changes.completions.get(words[0], [])
                if correction := changes.corrections.get(words[0]):
                    other_words, words = list(words), tuple(split_words(correction))
                operand.spellings = [build_term(split_words(word)) for word in other_words]
            typed_terms.append(TypedTerm(chunk, words, operand))
    terms = [build_term(typed_term.words) for typed_term in typed_terms]
    for typed_term, spellings in zip(typed_terms, list_spellings(terms), strict=True):
        typed_term.operand.spellings[:0] = spellings
    return typed_terms


def _add_codes(typed_terms: list[TypedTerm]) -> None:
    for index, (chunk, _, operand) in enumerate(typed_terms):
        if not CODE_PATTERN.search(chunk.text):
            continue
        lexemes = [KEY_PREFIX + key for key in sorted(list_code_keys(chunk.text))]
        operand.key_lexemes += lexemes
        has_year = NUMBER_WITH_YEAR_PATTERN.search(chunk.text)
        for _, (word, *_), previous_operand in reversed(typed_terms[:index]):
            if word in CODE_LABELS or (has_year and NUMBER_LABEL_PATTERN.fullmatch(word)):
                previous_operand.key_lexemes += lexemes
            elif word not in MODALITY_WORDS:
                break


def _add_places(typed_terms: list[TypedTerm]) -> None:
    for _, words, operand in typed_terms:
        operand.excluded_lexemes += [
            PLACE_WORD_PREFIX + other for word in words for other in list_other_spellings(word)
        ]
    for span, key in _iterate_spans(typed_terms, find_place_key):
        phrase = build_term([word for typed_term in span for word in typed_term.words])
        # The words of a place's name count only together, unless it can be a product: Cabo Verde.
        is_whole = len(span) > 1 and not is_trade_word(span[0].words[0])
        for typed_term in span:
            typed_term.operand.key_lexemes.append(KEY_PREFIX + key)
            if is_whole:
                typed_term.operand.spellings = [phrase]
    if uf := _find_final_uf(typed_terms):
        typed_terms[-1].operand.key_lexemes.append(KEY_PREFIX + uf)


def _find_final_uf(typed_terms: list[TypedTerm]) -> str | None:
    """Return the state of `pneus MG` and `Betim/MG`, but not of `500 mg` or `mesa com pé`."""
    uf = re.split(r"[/(-]", typed_terms[-1].chunk.text.upper().rstrip(").,"))[-1]
    follows_word = len(typed_terms) > 1 and typed_terms[-2].words[-1].isalpha()
    return uf if uf in STATE_NAMES and follows_word else None


def _add_synonyms(typed_terms: list[TypedTerm], excluded_terms: set[Term]) -> Iterator[str]:
    """Add the synonyms of each unquoted word or phrase to its operands, and yield them."""
    for span, synonyms in _iterate_spans(typed_terms, lambda words: find_synonyms(" ".join(words))):
        if any(typed_term.chunk.is_quoted for typed_term in span):
            continue
        tokens = {token for typed_term in span for token in build_term(typed_term.words)}
        for synonym in synonyms:
            term = build_term(split_words(synonym))
            # A synonym that has the typed words would add no result.
            if term not in excluded_terms and not tokens.issubset(term):
                for typed_term in span:
                    typed_term.operand.synonyms.append(term)
                yield synonym


def _iterate_spans(
    typed_terms: Sequence[TypedTerm], find_value: Callable[[Words], ValueT | None]
) -> Iterator[tuple[Sequence[TypedTerm], ValueT]]:
    """Yield the longest runs of terms, from the left, for whose words there is a value."""
    start = 0
    while start < len(typed_terms):
        for end in range(min(start + MAX_NAME_WORD_COUNT, len(typed_terms)), start, -1):
            span = typed_terms[start:end]
            if value := find_value(tuple(word for term in span for word in term.words)):
                yield span, value
                break
        start = end
