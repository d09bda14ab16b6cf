"""Finds and cuts the passage that explains why a notice is among the results."""

from collections.abc import Sequence

from sqlalchemy import ARRAY, ColumnElement, Text, and_, func, literal, or_, select, true
from sqlalchemy.orm import Session

from certame.notices.models import NoticeItem
from certame.search.query import Term, list_spellings
from certame.search.schemas import SearchSnippet, TextRange

LEADING_CONTEXT_LENGTH = 16
MAX_SNIPPET_LENGTH = 120
MAX_CANDIDATE_ITEM_COUNT = 3

# The written endings that the normalizer reduces to each ending of a token: papel, papéis.
WRITTEN_ENDINGS = {
    "ao": "aos?|aes|oes",
    "l": "l|is",
    "m": "m|ns?",
    "o": "os?|as?",
    "i": "is?|il|eis",
    "": "e?s?",
}
# A database with the C locale folds the case of ASCII letters only.
ACCENT_CLASSES = str.maketrans(
    {
        "a": "[aáàâãÁÀÂÃ]",
        "c": "[cçÇ]",
        "e": "[eéêÉÊ]",
        "i": "[iíÍ]",
        "o": "[oóôõÓÔÕ]",
        "u": "[uúüÚÜ]",
    }
)


def build_snippet(
    text: str, ranges: list[TextRange], offset: int, item_number: int | None
) -> SearchSnippet:
    """Return the whole words of `text` around the range that contains `offset`."""
    main_range = next(text_range for text_range in ranges if text_range.end > offset)
    start = max(main_range.start - LEADING_CONTEXT_LENGTH, 0)
    if start > 0:
        start = text.find(" ", start - 1, main_range.start) + 1 or main_range.start
    end = len(text)
    if end > start + MAX_SNIPPET_LENGTH:
        end = max(text.rfind(" ", start, start + MAX_SNIPPET_LENGTH), main_range.end)
    prefix = "…" if start > 0 else ""
    suffix = "…" if end < len(text) else ""
    shift = len(prefix) - start
    highlights = [
        TextRange(start=max(text_range.start, start) + shift, end=min(text_range.end, end) + shift)
        for text_range in ranges
        if text_range.start < end and text_range.end > start
    ]
    passage = prefix + text[start:end].replace("\n", " ") + suffix
    return SearchSnippet(item_number=item_number, text=passage, highlights=highlights)


def fetch_candidate_items(
    session: Session, notice_ids_by_terms: dict[tuple[Term, ...], list[str]]
) -> Sequence[tuple[str, int, str]]:
    """Return `(notice_id, number, description)` of each notice's first items with the terms.

    A notice can have thousands of items, so the database selects the candidates with patterns that
    accept more than the normalizer does. The caller verifies them.
    """
    conditions = [
        and_(
            NoticeItem.notice_id.in_(notice_ids), *map(_build_term_condition, list_spellings(terms))
        )
        for terms, notice_ids in notice_ids_by_terms.items()
    ]
    notice_ids = sorted(set().union(*notice_ids_by_terms.values()))
    notices = func.unnest(literal(notice_ids, ARRAY(Text))).table_valued("id").render_derived()
    items = (
        select(NoticeItem.notice_id, NoticeItem.number, NoticeItem.description)
        .where(NoticeItem.notice_id == notices.c.id, or_(*conditions))
        .order_by(NoticeItem.number)
        .limit(MAX_CANDIDATE_ITEM_COUNT)
        .lateral()
    )
    statement = select(items.c.notice_id, items.c.number, items.c.description)
    return session.execute(statement.select_from(notices).join(items, true())).all()


def _build_term_condition(spellings: list[Term]) -> ColumnElement[bool]:
    # Up to 8 characters cover the punctuation and stop words between two words of a phrase.
    pattern = "|".join(".{0,8}".join(map(_build_word_pattern, term)) for term in spellings)
    return NoticeItem.description.regexp_match(f"(^|[^a-z])({pattern})([^a-z]|$)", "i")


def _build_word_pattern(token: str) -> str:
    ending = next(ending for ending in WRITTEN_ENDINGS if token.endswith(ending))
    # The word may be written in two parts: micro-ondas.
    stem_pattern = "[- ]?".join(token.removesuffix(ending))
    return f"{stem_pattern}({WRITTEN_ENDINGS[ending]})".translate(ACCENT_CLASSES)
