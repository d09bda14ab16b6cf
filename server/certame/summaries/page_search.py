"""Finds words in the pages that a summary read, whatever their case, accents and number."""

import re
from functools import cache

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.core.text import STOP_WORDS, fold_accents, normalize_word
from certame.notices.tenders import get_listed_notice
from certame.search.schemas import TextRange
from certame.summaries.models import SummaryStatus, TenderPage, TenderSummary
from certame.summaries.outdated_clauses import has_outdated_text, normalize_page_text
from certame.summaries.schemas import PageHit, PageReference, PageSearchResponse

MAX_QUERY_LENGTH = 100
MAX_HIT_COUNT = 50
# All the words must be within this many characters.
MAX_SPAN_LENGTH = 160
CONTEXT_LENGTH = 60
MIN_PREFIX_LENGTH = 3
# "9.4.1" and "14.133" are one token each.
TOKEN_PATTERN = re.compile(r"[a-z]+|\d+(?:[.,]\d+)*")
THOUSANDS_PATTERN = re.compile(r"\.(?=\d{3})")


def search_pages(session: Session, notice_id: str, query: str) -> PageSearchResponse:
    """Return one hit for each page, in the order of the files."""
    notice = get_listed_notice(session, notice_id)
    tokens = TOKEN_PATTERN.findall(fold_accents(query))
    terms = list(dict.fromkeys(token for token in tokens if token not in STOP_WORDS)) or tokens
    pages = session.scalars(
        select(TenderPage)
        .join(TenderSummary, TenderSummary.tender_id == TenderPage.tender_id)
        # While a summary is pending, the stored pages can be those of a file that was removed.
        .where(TenderPage.tender_id == notice.tender_id)
        .where(TenderSummary.status != SummaryStatus.PENDING)
        .order_by(TenderPage.index)
    )
    hits = [hit for page in pages if terms and (hit := _search_page(page, terms))]
    return PageSearchResponse(notice_id=notice.id, hits=hits[:MAX_HIT_COUNT], page_count=len(hits))


def _search_page(page: TenderPage, terms: list[str]) -> PageHit | None:
    text = normalize_page_text(page.text)
    folded_text = text.translate({ord(letter): _fold_letter(letter) for letter in set(text)})
    words = set(TOKEN_PATTERN.findall(folded_text))
    words_by_term = []
    for term in terms:
        term_words = _select_matching_words(words, term)
        if not term_words:
            return None
        words_by_term.append(term_words)
    matching_words = set().union(*words_by_term)
    matches = [match for match in TOKEN_PATTERN.finditer(folded_text) if match[0] in matching_words]
    span = _find_shortest_span(matches, words_by_term)
    return _build_hit(page, text, span, matches) if span else None


@cache
def _fold_letter(letter: str) -> str:
    """Return exactly one character, so that offsets in the folded text are those of the page."""
    return fold_accents(letter)[:1] or " "


def _select_matching_words(words: set[str], term: str) -> set[str]:
    if term[0].isdigit():
        # "14133" finds "14.133", and "9.4" finds its subclauses.
        return {
            word
            for word in words
            if term in (word, THOUSANDS_PATTERN.sub("", word)) or word.startswith(f"{term}.")
        }
    key = normalize_word(term)
    is_prefix = len(term) >= MIN_PREFIX_LENGTH
    return {
        word
        for word in words
        if normalize_word(word) == key or (is_prefix and word.startswith(term))
    }


def _find_shortest_span(
    matches: list[re.Match[str]], words_by_term: list[set[str]]
) -> tuple[int, int] | None:
    last_starts: dict[int, int] = {}
    spans = []
    for match in matches:
        for term_index, term_words in enumerate(words_by_term):
            if match[0] in term_words:
                last_starts[term_index] = match.start()
        start = min(last_starts.values())
        if len(last_starts) == len(words_by_term) and match.end() - start <= MAX_SPAN_LENGTH:
            spans.append((start, match.end()))
    return min(spans, key=lambda span: span[1] - span[0], default=None)


def _build_hit(
    page: TenderPage, text: str, span: tuple[int, int], matches: list[re.Match[str]]
) -> PageHit:
    start, end = max(0, span[0] - CONTEXT_LENGTH), span[1] + CONTEXT_LENGTH
    prefix, suffix = "…" if start else "", "…" if end < len(text) else ""
    # Cut between words.
    if prefix:
        start = max(start, text.find(" ", start, span[0]) + 1)
    if suffix:
        end = max(span[1], text.rfind(" ", span[1], end))
    offset = len(prefix) - start
    return PageHit(
        page=PageReference.model_validate(page),
        text=f"{prefix}{text[start:end]}{suffix}",
        highlights=[
            TextRange(start=match.start() + offset, end=match.end() + offset)
            for match in matches
            if start <= match.start() and match.end() <= end
        ],
        is_outdated=has_outdated_text(page, *span),
    )
