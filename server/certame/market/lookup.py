"""Finds suppliers and buyers by name, by CNPJ, or by trade and state."""

import re
from collections.abc import Collection, Mapping, Sequence
from typing import Any

from sqlalchemy import cast, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from certame.core.cnpj import get_cnpj_root, normalize_cnpj
from certame.market.models import Party, PartyKind
from certame.notices.search_names import list_acronyms, list_name_variants
from certame.reference.lookup import build_lookup_terms, build_lookup_text
from certame.search.tsqueries import join_all, join_any

SECTOR_PREFIX = "^"
STATE_PREFIX = "%"
CNPJ_PREFIX = "#"
# A whole CNPJ or its beginning, with or without the mask. It has a digit, which few names do.
PARTIAL_CNPJ_PATTERN = re.compile(r"(?=.*\d)[0-9A-Z]{4,14}")
MAX_NAME_LENGTH = 300
MIN_PREFIX_LENGTH = 3


def build_party_vector(
    party: Mapping[str, Any], sector_ids: Collection[str], ufs: Collection[str]
) -> str:
    """Return Party.search_vector for the column values in `party`, in tsvector input syntax."""
    name = (party["name"] or "")[:MAX_NAME_LENGTH]
    names = {name}
    if party["kind"] is PartyKind.BUYER:
        names |= list_name_variants(name) | list_acronyms(name, party["uf"]) | {party["uf"] or ""}
    lexemes = {
        *build_lookup_text(" ".join(names)).split(),
        *(SECTOR_PREFIX + sector_id for sector_id in sector_ids),
        *(STATE_PREFIX + uf for uf in ufs),
    }
    if party["cnpj"]:
        lexemes.add(CNPJ_PREFIX + party["cnpj"])
    return " ".join(lexemes)


def search_parties(session: Session, kind: PartyKind, query: str, limit: int) -> Sequence[Party]:
    """Return the parties that the half-typed `query` names, those with most purchases first."""
    word_conditions = [
        join_any([_format_prefix(prefix.strip()), word.strip()])
        for prefix, word in build_lookup_terms(query)
    ]
    if not word_conditions:
        return []
    conditions = [join_all(word_conditions)]
    if PARTIAL_CNPJ_PATTERN.fullmatch(cnpj := normalize_cnpj(query)):
        prefix = get_cnpj_root(cnpj) if kind is PartyKind.SUPPLIER else cnpj
        conditions.append(f"{CNPJ_PREFIX}{prefix}:*")
    parties = _find_parties(session, kind, join_any(conditions), limit)
    *first_words, last_word = query.split()
    if not parties and len(last_word) < MIN_PREFIX_LENGTH:
        return search_parties(session, kind, " ".join(first_words), limit)
    return parties


def list_leading_parties(
    session: Session, kind: PartyKind, sector_ids: Collection[str], ufs: Collection[str], limit: int
) -> Sequence[Party]:
    """Return the parties with most purchases in one of the trades and one of the states, if any."""
    conditions = [
        join_any([prefix + value for value in sorted(values)])
        for prefix, values in ((SECTOR_PREFIX, sector_ids), (STATE_PREFIX, ufs))
        if values
    ]
    return _find_parties(session, kind, join_all(conditions) if conditions else None, limit)


def _format_prefix(word: str) -> str:
    # A shorter prefix would read a large part of the index.
    return f"{word}:*" if len(word) >= MIN_PREFIX_LENGTH else word


def _find_parties(
    session: Session, kind: PartyKind, tsquery: str | None, limit: int
) -> Sequence[Party]:
    statement = select(Party).where(Party.kind == kind, Party.cnpj.is_not(None))
    if tsquery:
        statement = statement.where(Party.search_vector.bool_op("@@")(cast(tsquery, TSQUERY)))
    ordering = (Party.purchase_count.desc(), Party.key.desc())
    return session.scalars(statement.order_by(*ordering).limit(limit)).all()
