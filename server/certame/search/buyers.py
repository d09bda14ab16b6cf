"""Looks up the agencies and buying units that the filters offer."""

from collections import Counter

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.core.text import normalize_word
from certame.notices.models import Notice
from certame.notices.search_names import list_acronyms, list_name_variants
from certame.notices.search_vector import NAME_PREFIX, split_tokens, split_words
from certame.search.interpretation import interpret_text
from certame.search.scan import begin_search
from certame.search.schemas import Buyer, SpellingChanges
from certame.search.text_condition import build_tsquery_condition
from certame.search.tsqueries import Operand, Precision, TsqueryFormatter, join_all, join_any

MAX_BUYER_COUNT = 30
# An agency and its most active unit.
MIN_OPTION_COUNT = 2
# The buyers are those of this many matching notices. A more precise text finds the others.
SAMPLE_SIZE = 3000
MIN_PREFIX_LENGTH = 3
FORMATTER = TsqueryFormatter((NAME_PREFIX,), Precision.SUPERSET)


def find_buyers(session: Session, text: str) -> list[Buyer]:
    """Return the buyers that `text` names, those with most notices first. It can be half-typed."""
    operands = interpret_text(text, SpellingChanges()).operands
    if not operands:
        return []
    conditions = [_format_operand(operand, operand is operands[-1]) for operand in operands]
    conditions += [f"!{lexeme}" for operand in operands for lexeme in operand.excluded_lexemes]
    sample = (
        select(Notice.agency_cnpj, Notice.agency, Notice.unit_name, Notice.municipality, Notice.uf)
        .where(build_tsquery_condition(join_all(conditions)), Notice.agency_cnpj.is_not(None))
        .limit(SAMPLE_SIZE)
        .subquery()
    )
    notice_count = func.count().label("notice_count")
    connection = session.connection()
    begin_search(connection)
    rows = connection.execute(
        select(sample, notice_count).group_by(*sample.c).order_by(notice_count.desc(), *sample.c)
    )
    units_by_cnpj: dict[str, list[Buyer]] = {}
    counts: Counter[str] = Counter()
    for row in rows.all():
        units_by_cnpj.setdefault(row.agency_cnpj, []).append(Buyer.model_validate(row))
        counts[row.agency_cnpj] += row.notice_count
    cnpjs = [cnpj for cnpj, _ in counts.most_common(MAX_BUYER_COUNT // MIN_OPTION_COUNT)]
    # An agency that has the words in its own name comes before one that only has a unit with them.
    cnpjs.sort(key=lambda cnpj: not _names_agency(text, units_by_cnpj[cnpj][0]))
    # The agencies share the list, so that the units of the first do not displace the others.
    option_count = MAX_BUYER_COUNT // max(len(cnpjs), 1)
    return [buyer for cnpj in cnpjs for buyer in _list_options(units_by_cnpj[cnpj])[:option_count]]


def _format_operand(operand: Operand, is_last: bool) -> str:
    tsqueries = [*FORMATTER.list_in_fields(operand.spellings), *operand.key_lexemes]
    token = operand.spellings[0][0]
    if is_last and token.isalpha() and len(token) >= MIN_PREFIX_LENGTH:
        tsqueries.append(f"{NAME_PREFIX}{token}:*")
    return join_any(tsqueries)


def _names_agency(text: str, buyer: Buyer) -> bool:
    names = list_name_variants(buyer.agency) | list_acronyms(buyer.agency, buyer.uf)
    tokens = split_tokens(" ".join(names))
    return all(
        any(token.startswith(normalize_word(word)) for token in tokens)
        for word in split_words(text)
    )


def _list_options(units: list[Buyer]) -> list[Buyer]:
    """Return the whole agency, and then its most active units under their own names."""
    places = {(unit.municipality, unit.uf) for unit in units}
    unknown_place = {} if len(places) == 1 else {"municipality": None, "uf": None}
    agency = units[0].model_copy(update={"unit_name": None, **unknown_place})
    units_by_name: dict[str | None, Buyer] = {None: agency}
    for unit in units:
        units_by_name.setdefault(unit.unit_name, unit)
    return list(units_by_name.values())
