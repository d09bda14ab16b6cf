"""Adds to each found notice the evidence of its match: highlights and a snippet."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from certame.notices.models import Notice
from certame.notices.schemas import NoticeSummary
from certame.search.highlights import find_highlights
from certame.search.query import SearchQuery, Term
from certame.search.schemas import SearchResult, SearchSnippet
from certame.search.snippets import build_snippet, fetch_candidate_items


class ResultBuilder:
    """Keeps, as the snippet, the passage that adds most terms to the title's and the agency's."""

    def __init__(self, notice: Notice, query: SearchQuery) -> None:
        self.notice = notice
        self._query = query
        self._title = find_highlights(notice.title, query)
        self._agency = find_highlights(notice.agency, query)
        self._heading_terms = self._title.found_terms | self._agency.found_terms
        self._shown_terms = self._heading_terms
        self._snippet: SearchSnippet | None = None

    @property
    def is_match_shown(self) -> bool:
        alternatives = self._query.alternatives
        return not alternatives or any(map(self.shows_terms, alternatives))

    def shows_terms(self, terms: tuple[Term, ...]) -> bool:
        return self._shown_terms.issuperset(terms)

    def add_passage(self, text: str, item_number: int | None) -> None:
        if self.is_match_shown:
            return
        highlights = find_highlights(text, self._query)
        shown_terms = self._heading_terms | highlights.found_terms
        if len(shown_terms) > len(self._shown_terms):
            new_terms = highlights.found_terms - self._heading_terms
            offset = min(highlights.offsets_by_term[term] for term in new_terms)
            self._shown_terms = shown_terms
            self._snippet = build_snippet(text, highlights.ranges, offset, item_number)

    def build_result(self) -> SearchResult:
        return SearchResult(
            **dict(NoticeSummary.model_validate(self.notice)),
            object=self.notice.object,
            attachments=self.notice.attachments,
            fetched_at=self.notice.fetched_at,
            title_highlights=self._title.ranges,
            agency_highlights=self._agency.ranges,
            snippet=self._snippet,
        )


def build_results(
    session: Session, notices: Sequence[Notice], query: SearchQuery
) -> list[SearchResult]:
    builders = [ResultBuilder(notice, query) for notice in notices]
    for builder in builders:
        builder.add_passage(builder.notice.object, item_number=None)
    # One item with every term is the best evidence. Otherwise the terms are in different fields.
    _add_item_passages(session, builders, query.alternatives)
    single_terms = tuple((term,) for terms in query.alternatives for term in terms)
    if single_terms != query.alternatives:
        _add_item_passages(session, builders, single_terms)
    return [builder.build_result() for builder in builders]


def _add_item_passages(
    session: Session, builders: list[ResultBuilder], alternatives: Sequence[tuple[Term, ...]]
) -> None:
    builders_by_id = {
        builder.notice.id: builder
        for builder in builders
        if builder.notice.item_count and not builder.is_match_shown
    }
    if not builders_by_id:
        return
    notice_ids_by_terms = {
        terms: [
            notice_id
            for notice_id, builder in builders_by_id.items()
            if not builder.shows_terms(terms)
        ]
        for terms in alternatives
    }
    for notice_id, number, description in fetch_candidate_items(session, notice_ids_by_terms):
        builders_by_id[notice_id].add_passage(description, number)
