"""The condition of a search's text, split into what the index answers and what needs a document.

A notice's items make its document large, and reading documents is what makes a search slow. GIN
would read one for every candidate of a phrase, or of two words that only the items have.
"""

import re
from dataclasses import dataclass
from functools import cache

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import TSQUERY

from certame.notices.models import Notice
from certame.notices.search_vector import (
    MISSING_PAIRS_LEXEME,
    MISSING_WORDS_LEXEME,
    NAME_PREFIX,
    OBJECT_PREFIX,
)
from certame.search.interpretation import Interpretation
from certame.search.tsqueries import ABSENT_LEXEME, Precision, TsqueryFormatter, join_all

EXACT, SUPERSET, SUBSET = (
    TsqueryFormatter((OBJECT_PREFIX, NAME_PREFIX), precision)
    for precision in (Precision.EXACT, Precision.SUPERSET, Precision.SUBSET)
)
POSITION_OPERATOR_PATTERN = re.compile("<[-0]>")
# The subquery whose rows are checked.
CANDIDATES_NAME = "candidates"
CANDIDATE_ID = literal_column(f"{CANDIDATES_NAME}.id", Text)
CHECKED_NOTICES = Notice.__table__.alias("checked_notices")
# The parts are null unless the document was too large.
CHECKED_DOCUMENTS = func.array_append(
    CHECKED_NOTICES.c.search_parts, CHECKED_NOTICES.c.search_vector
)

Tsquery = str | BindParameter[str]


@dataclass(frozen=True)
class TextCondition:
    """Each field is a tsquery."""

    required: str
    excluded: str | None
    # Every match satisfies the first, and only matches satisfy the second.
    superset: str
    subset: str

    @property
    def needs_positions(self) -> bool:
        return bool(POSITION_OPERATOR_PATTERN.search(f"{self.required} {self.excluded}"))

    def build_check(self, notice_id: ColumnElement[str]) -> ColumnElement[bool]:
        """Return the exact condition for a notice of the superset. It reads the document."""
        return _build_check(notice_id, self.required, self.excluded, self.needs_positions)

    def get_candidate_check(self) -> ColumnElement[bool]:
        """Return that condition for CANDIDATE_ID, with `required` and `excluded` as parameters."""
        return _get_candidate_check(bool(self.excluded), self.needs_positions)


def build_text_condition(interpretation: Interpretation) -> TextCondition:
    if interpretation.is_empty:
        return TextCondition(ABSENT_LEXEME, None, ABSENT_LEXEME, ABSENT_LEXEME)
    alternatives, exclusions = interpretation.alternatives, interpretation.exclusions
    superset = f"{SUPERSET.format_required(alternatives)} | {MISSING_WORDS_LEXEME}"
    subset = SUBSET.format_required(alternatives)
    if not exclusions:
        return TextCondition(EXACT.format_required(alternatives), None, superset, subset)
    is_oversized = f"{MISSING_PAIRS_LEXEME} | {MISSING_WORDS_LEXEME}"
    return TextCondition(
        required=EXACT.format_required(alternatives),
        excluded=EXACT.format_any(exclusions),
        superset=join_all([superset, f"!({SUBSET.format_any(exclusions)})"]),
        subset=join_all([subset, f"!({SUPERSET.format_any(exclusions)} | {is_oversized})"]),
    )


def build_tsquery_condition(tsquery: Tsquery) -> ColumnElement[bool]:
    return Notice.search_vector.bool_op("@@")(cast(tsquery, TSQUERY))


@cache
def _get_candidate_check(has_exclusions: bool, needs_positions: bool) -> ColumnElement[bool]:
    excluded = bindparam("excluded", type_=TSQUERY) if has_exclusions else None
    required = bindparam("required", type_=TSQUERY)
    return _build_check(CANDIDATE_ID, required, excluded, needs_positions)


def _build_check(
    notice_id: ColumnElement[str],
    required: Tsquery,
    excluded: Tsquery | None,
    needs_positions: bool,
) -> ColumnElement[bool]:
    is_match = _match_any_document(required)
    if excluded is not None:
        is_match &= ~_match_any_document(excluded)
    if not needs_positions:
        # The superset is then exact, unless the document overflowed.
        is_match = CHECKED_NOTICES.c.search_parts.is_(None) | is_match
    return select(is_match).where(CHECKED_NOTICES.c.id == notice_id).scalar_subquery()


def _match_any_document(tsquery: Tsquery) -> ColumnElement[bool]:
    return cast(tsquery, TSQUERY).bool_op("@@")(any_(CHECKED_DOCUMENTS))
