"""Finds the passages of a tender's documents that share the most with a question."""

import textwrap
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certame.chat.ranking import rank_texts
from certame.notices.models import Notice
from certame.summaries.clauses import split_page
from certame.summaries.models import FileRole, SummaryStatus, TenderPage
from certame.summaries.outdated_clauses import has_outdated_text, normalize_page_text
from certame.summaries.schemas import PageReference, TenderSummaryResponse

PASSAGE_LENGTH = 600


@dataclass(frozen=True)
class Passage:
    page: PageReference
    # One clause a line.
    text: str
    is_amendment: bool
    # A later file changes one of its clauses.
    is_outdated: bool = False


def find_passages(
    session: Session, notice: Notice, summary: TenderSummaryResponse, question: str, limit: int
) -> list[Passage]:
    # While a summary is pending, the stored pages can be those of a file that was removed.
    if summary.status is SummaryStatus.PENDING:
        return []
    pages = session.scalars(
        select(TenderPage)
        .where(TenderPage.tender_id == notice.tender_id)
        # Among equal scores, an amendment comes before the text that it changes.
        .order_by(
            TenderPage.role != FileRole.AMENDMENT,
            func.jsonb_array_length(TenderPage.outdated_ranges) > 0,
            TenderPage.index,
        )
    )
    passages = [(page, text) for page in pages for text in _split_passages(page.text)]
    indexes = rank_texts(question, [text for _, text in passages], limit)
    return [_build_passage(*passages[index]) for index in indexes]


def _build_passage(page: TenderPage, text: str) -> Passage:
    normalized_text = normalize_page_text(text)
    start = normalize_page_text(page.text).find(normalized_text)
    return Passage(
        page=PageReference.model_validate(page),
        text=text,
        is_amendment=page.role is FileRole.AMENDMENT,
        is_outdated=start >= 0 and has_outdated_text(page, start, start + len(normalized_text)),
    )


def _split_passages(page_text: str) -> list[str]:
    """Join consecutive clauses into passages of at most PASSAGE_LENGTH characters."""
    passages: list[str] = []
    for clause_text in split_page(page_text):
        if passages and len(passages[-1]) + len(clause_text) < PASSAGE_LENGTH:
            passages[-1] += f"\n{clause_text}"
        else:
            passages += textwrap.wrap(clause_text, PASSAGE_LENGTH)
    return passages
