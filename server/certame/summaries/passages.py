"""Locates a finding in the document: the passage to show and its pages."""

from bisect import bisect_left

from certame.summaries.findings import DocumentDemand, Finding
from certame.summaries.search_text import build_search_text

# A longer clause is cut to about this length, but never within the words that state the fact.
PASSAGE_LENGTH = 600
# Exceeds the error of _estimate_text_offset, which is at most a duration and two item markers.
MIN_CONTEXT_LENGTH = 80


def build_passage(finding: Finding | DocumentDemand) -> str:
    text = finding.clause.text
    if len(text) <= PASSAGE_LENGTH:
        return text
    start, end = (_estimate_text_offset(text, offset) for offset in finding.span)
    context_length = max(MIN_CONTEXT_LENGTH, (PASSAGE_LENGTH - (end - start)) // 2)
    start, end = max(0, start - context_length), end + context_length
    passage = text[start:end]
    if start > 0:
        passage = f"…{passage.split(' ', 1)[-1]}"
    if end < len(text):
        passage = f"{passage.rsplit(' ', 1)[0]}…"
    return passage


def list_page_indexes(finding: Finding | DocumentDemand) -> list[int]:
    """Return the indexes of the one or two pages that hold the words of `finding`."""
    clause = finding.clause
    start, end = finding.span
    page_indexes = []
    if start < clause.page_break_offset:
        page_indexes.append(clause.page_index)
    if end > clause.page_break_offset:
        page_indexes.append(clause.page_index + 1)
    return page_indexes


def _estimate_text_offset(text: str, search_offset: int) -> int:
    """Return the length of the prefix of `text` whose search text has length `search_offset`."""
    return bisect_left(
        range(len(text)), search_offset, key=lambda length: len(build_search_text(text[:length]))
    )
