"""Finds the clauses that a later file of the tender changes, and locates them in their pages."""

import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from certame.core.text import fold_accents, fold_words
from certame.summaries.amendments import CITED_NUMBER_PATTERN, CurrentFacts, is_within_clause
from certame.summaries.clauses import Clause
from certame.summaries.corrections import MARKER_PATTERN, is_whole_removal
from certame.summaries.facts import CLAUSE_NUMBER_PATTERN
from certame.summaries.models import FileRole, TenderPage
from certame.summaries.revisions import Revision

# A shorter quotation, such as "30 dias", also occurs in unrelated clauses.
MIN_QUOTED_WORD_COUNT = 4
# A clause can continue on the next page, so only its start is looked up.
LOCATED_PREFIX_LENGTH = 60


@dataclass(frozen=True)
class OutdatedClauses:
    # No part of these is in force.
    removed: set[Clause]
    # An errata changes these, perhaps only in part.
    amended: set[Clause]


def find_outdated_clauses(current: CurrentFacts, pages: Sequence[TenderPage]) -> OutdatedClauses:
    outdated = OutdatedClauses(removed=set(), amended=set())
    earlier_clauses: list[Clause] = []
    for revision in current.revisions:
        if revision.is_errata:
            outdated.removed.update(_find_removed_clauses(revision, earlier_clauses))
            outdated.amended.update(_find_amended_clauses(revision, earlier_clauses))
        elif revision.has_edital:
            edital_clauses = [
                clause
                for clause in earlier_clauses
                if pages[clause.page_index].role is FileRole.EDITAL
            ]
            # A much shorter file only announces the edital.
            if 2 * len(revision.clauses) >= len(edital_clauses):
                outdated.removed.update(edital_clauses)
        earlier_clauses = [clause for clause in earlier_clauses if clause not in outdated.removed]
        earlier_clauses += revision.clauses
    outdated.amended.update(
        clause
        for amendment in current.amendments.values()
        for clause in earlier_clauses
        if clause.page_index in amendment.previous.page_indexes
        and amendment.previous.passage.strip("…") in clause.text
    )
    return outdated


def mark_outdated_text(pages: Sequence[TenderPage], outdated: OutdatedClauses) -> None:
    """Set `outdated_ranges` of each of `pages`."""
    texts = [normalize_page_text(page.text) for page in pages]
    ranges: list[list[list[int]]] = [[] for _ in pages]
    for clause in outdated.removed | outdated.amended:
        clause_text = normalize_page_text(clause.text)
        start = texts[clause.page_index].find(clause_text[:LOCATED_PREFIX_LENGTH])
        if start >= 0:
            ranges[clause.page_index].append([start, start + len(clause_text)])
    for page, page_ranges in zip(pages, ranges, strict=True):
        page.outdated_ranges = sorted(page_ranges)


def normalize_page_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", text).split())


def has_outdated_text(page: TenderPage, start: int, end: int) -> bool:
    """`start` and `end` are offsets in `normalize_page_text(page.text)`."""
    return any(start < last and first < end for first, last in page.outdated_ranges)


def _find_removed_clauses(errata: Revision, clauses: Sequence[Clause]) -> Iterator[Clause]:
    for removal in filter(is_whole_removal, errata.old_clauses):
        for number in CITED_NUMBER_PATTERN.findall(removal.search_text):
            cited_clauses = _select_numbered_clauses(clauses, number)
            # The edital and its annexes repeat clause numbers.
            if len(set(map(_get_clause_number, cited_clauses))) == len(cited_clauses):
                yield from cited_clauses


def _find_amended_clauses(errata: Revision, clauses: Sequence[Clause]) -> Iterator[Clause]:
    corrections = [
        clause for clause in errata.clauses if MARKER_PATTERN.search(fold_accents(clause.text))
    ]
    for correction in (*errata.old_clauses, *corrections):
        for number in CITED_NUMBER_PATTERN.findall(correction.text):
            yield from _select_numbered_clauses(clauses, number)
    quotations = [fold_words(clause.search_text) for clause in errata.old_clauses]
    phrases = [text for text in quotations if len(text.split()) >= MIN_QUOTED_WORD_COUNT]
    for clause in clauses:
        words = fold_words(clause.search_text)
        if any(phrase in words for phrase in phrases):
            yield clause


def _select_numbered_clauses(clauses: Sequence[Clause], number: str) -> list[Clause]:
    """Return the clauses that have `number`, and their subclauses."""
    return [clause for clause in clauses if is_within_clause(_get_clause_number(clause), number)]


def _get_clause_number(clause: Clause) -> str:
    match = CLAUSE_NUMBER_PATTERN.match(clause.text)
    return match[0] if match else ""
