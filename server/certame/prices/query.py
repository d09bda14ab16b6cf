"""Turns the text of a price search into the terms that find awards."""

import re
from collections.abc import Iterator
from itertools import islice, product
from typing import NamedTuple

from sqlalchemy import ColumnElement, exists, false, select
from sqlalchemy.orm import Session

from certame.awards.models import Award
from certame.core.database import build_any_condition
from certame.core.text import fold_accents, normalize_word
from certame.prices.models import PriceObservation, PriceTerm
from certame.prices.products import build_catalog_key
from certame.prices.terms import extract_terms, is_number, mark_first_word, split_terms
from certame.search.spelling import MAX_WORD_LENGTH, list_misspellings

MAX_TERM_COUNT = 8
MAX_ATTEMPT_COUNT = 6
MAX_REPLACEMENT_COUNT = 2
MIN_PREFIX_LENGTH = 3
MIN_CORRECTED_LENGTH = 4
# A word in this many awards is spelled as awards spell it.
MIN_COMMON_AWARD_COUNT = 50
# A word that awards use is replaced only by one that is this many times as frequent.
MIN_FREQUENCY_RATIO = 30
MIN_PRODUCT_AWARD_COUNT = 3
CATALOG_CODE_PATTERN = re.compile(r"(?:catmat|catser|br|cod[a-z]*)?\W*(\d{3,9})")
SPELLING_PATTERN = re.compile(r"\d+(?:[.,]\d+)*|\w+")


class PriceQuery(NamedTuple):
    condition: ColumnElement[bool]
    # The words that are searched, when they are not the typed ones.
    corrected_text: str | None = None


def resolve_query(session: Session, text: str) -> PriceQuery:
    """Correct mistyped and half-typed words, and then drop last words until an award matches."""
    folded_text = re.sub(r"(?<=\d)\.(?=\d{3})", "", fold_accents(text))
    if match := CATALOG_CODE_PATTERN.fullmatch(folded_text):
        keys = [build_catalog_key(match[1], is_service) for is_service in (False, True)]
        return PriceQuery(PriceObservation.catalog_key.in_(keys))
    typed_terms = extract_terms(text)
    for terms in _iterate_attempts(session, typed_terms[:MAX_TERM_COUNT]):
        has_terms = PriceObservation.search_terms.contains(terms)
        is_product = PriceObservation.search_terms.overlap(list(map(mark_first_word, terms)))
        for condition in (has_terms & is_product, has_terms):
            if session.scalar(select(exists().where(condition))):
                is_changed = terms != typed_terms
                return PriceQuery(
                    condition, _restore_spelling(session, terms, text) if is_changed else None
                )
    return PriceQuery(false())


def _iterate_attempts(session: Session, terms: list[str]) -> Iterator[list[str]]:
    statement = select(PriceTerm.term, PriceTerm.award_count)
    counts = dict(
        session.execute(statement.where(build_any_condition(PriceTerm.term, terms))).all()
    )
    option_lists = [_list_options(session, term, counts.get(term, 0)) for term in terms]
    first_word_options = next((each for each in option_lists if not any(map(is_number, each))), [])
    # Without the first word, the others would find another product.
    if not first_word_options:
        return
    option_lists = list(filter(None, option_lists))
    yield from map(list, islice(product(*option_lists), MAX_ATTEMPT_COUNT))
    for count in range(len(option_lists) - 1, option_lists.index(first_word_options), -1):
        yield [options[0] for options in option_lists[:count]]


def _list_options(session: Session, term: str, award_count: int) -> list[str]:
    """Return the terms that `term` may stand for, likeliest first. An unknown word has none."""
    if not term.isalpha() or len(term) < MIN_PREFIX_LENGTH or award_count >= MIN_COMMON_AWARD_COUNT:
        return [term]
    # "{" follows every letter.
    condition = (PriceTerm.term >= term) & (PriceTerm.term < term + "{")
    if MIN_CORRECTED_LENGTH <= len(term) <= MAX_WORD_LENGTH:
        neighbors = set(map(normalize_word.__wrapped__, list_misspellings(term)))
        condition |= build_any_condition(PriceTerm.term, neighbors)
    replacements = session.scalars(
        select(PriceTerm.term)
        .where(condition, PriceTerm.award_count > award_count * MIN_FREQUENCY_RATIO)
        .order_by(PriceTerm.award_count.desc(), PriceTerm.term)
        .limit(MAX_REPLACEMENT_COUNT)
    ).all()
    if not award_count:
        return list(replacements)
    # Awards have typing errors and abbreviations too, but few start with one.
    is_product = PriceObservation.search_terms.contains([mark_first_word(term)])
    products = select(PriceObservation.award_id).where(is_product).limit(MIN_PRODUCT_AWARD_COUNT)
    if replacements and len(session.scalars(products).all()) < MIN_PRODUCT_AWARD_COUNT:
        return [*replacements, term]
    return [term, *replacements]


def _restore_spelling(session: Session, terms: list[str], typed_text: str) -> str:
    """Return `terms`, which are comparison keys, as the user or an award wrote them."""
    award_id = select(PriceObservation.award_id).where(
        PriceObservation.search_terms.contains(terms)
    )
    description = session.scalar(
        select(Award.description).where(Award.id == award_id.limit(1).scalar_subquery())
    )
    spellings = {
        " ".join(split_terms(fold_accents(word))): word
        for word in SPELLING_PATTERN.findall(f"{typed_text} {description}".lower())
    }
    return " ".join(spellings.get(term, term) for term in terms)
