"""Adds to each found notice the evidence of its match: highlights and a snippet."""

from collections.abc import Sequence
from typing import Any, cast

from sqlalchemy import Row
from sqlalchemy.orm import Session

from certame.core.json_rows import list_schema_columns
from certame.notices.models import Notice
from certame.notices.search_vector import list_key_lexemes
from certame.search.highlights import Highlighter
from certame.search.interpretation import Interpretation
from certame.search.schemas import SearchResult, SearchSnippet
from certame.search.snippets import build_snippet, fetch_candidate_items

RESULT_COLUMNS = list_schema_columns(Notice, SearchResult)
RESULT_NAMES = [str(column.key) for column in RESULT_COLUMNS]
# The others serve to explain the match.
ROW_COLUMNS = (
    *RESULT_COLUMNS,
    *(Notice.process_number, Notice.origin_url, Notice.unit_code, Notice.item_count),
)

# Has ROW_COLUMNS.
NoticeRow = Row[*tuple[Any, ...]]


class ResultBuilder:
    """Keeps, as the snippet, the passage that adds most terms to those of the title and names."""

    def __init__(
        self,
        notice: NoticeRow,
        interpretation: Interpretation,
        highlighter: Highlighter,
    ) -> None:
        self.notice = notice
        self._alternatives = interpretation.alternatives
        self._highlighter = highlighter
        self._title = highlighter.find_highlights(notice.title)
        self._agency, self._unit, self._municipality, modality = map(
            highlighter.find_name_highlights,
            (notice.agency, notice.unit_name, notice.municipality, notice.modality),
        )
        keyed_operands = [operand for operand in interpretation.operands if operand.key_lexemes]
        # The row has every column that the keys derive from.
        key_lexemes = list_key_lexemes(cast(Notice, notice)) if keyed_operands else set()
        self._heading_operands = {
            *self._title.found_operands,
            *self._agency.found_operands,
            *self._unit.found_operands,
            *self._municipality.found_operands,
            *modality.found_operands,
            *(operand for operand in keyed_operands if key_lexemes & set(operand.key_lexemes)),
        }
        self.shown_operands = self._heading_operands
        self._snippet: SearchSnippet | None = None

    @property
    def is_match_shown(self) -> bool:
        return not self._alternatives or any(
            map(self.shown_operands.issuperset, self._alternatives)
        )

    def add_passage(self, text: str, item_number: int | None) -> None:
        if self.is_match_shown:
            return
        highlights = self._highlighter.find_highlights(text)
        shown_operands = self._heading_operands | highlights.found_operands
        if len(shown_operands) > len(self.shown_operands):
            new_operands = highlights.found_operands - self._heading_operands
            offset = min(highlights.offsets_by_operand[operand] for operand in new_operands)
            self.shown_operands = shown_operands
            self._snippet = build_snippet(text, highlights.ranges, offset, item_number)

    def build_result(self) -> SearchResult:
        return SearchResult(
            **dict(zip(RESULT_NAMES, self.notice, strict=False)),
            title_highlights=self._title.ranges,
            agency_highlights=self._agency.ranges,
            unit_highlights=self._unit.ranges,
            municipality_highlights=self._municipality.ranges,
            snippet=self._snippet,
        )


def build_results(
    session: Session, notices: Sequence[NoticeRow], interpretation: Interpretation
) -> list[SearchResult]:
    highlighter = Highlighter(interpretation.operands)
    builders = {notice.id: ResultBuilder(notice, interpretation, highlighter) for notice in notices}
    for builder in builders.values():
        builder.add_passage(builder.notice.object, item_number=None)
    shown_operands_by_id = {
        notice_id: builder.shown_operands
        for notice_id, builder in builders.items()
        if builder.notice.item_count and not builder.is_match_shown
    }
    if shown_operands_by_id:
        for notice_id, number, description in fetch_candidate_items(
            session.connection(), interpretation.operands, shown_operands_by_id
        ):
            builders[notice_id].add_passage(description, number)
    return [builder.build_result() for builder in builders.values()]
