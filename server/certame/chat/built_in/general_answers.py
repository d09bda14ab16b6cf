"""Answers a question that has no tender attached: the board, the Feed, the vault or a search."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from certame.chat import retrieval
from certame.chat.built_in.notice_details import describe_deadline, describe_status, describe_value
from certame.chat.built_in.topics import (
    Topic,
    is_about_one_tender,
    is_search,
    parse_general_question,
)
from certame.chat.built_in.vault_answers import write_vault
from certame.chat.built_in.writer import AnswerWriter, Markdown
from certame.chat.mentions import split_states
from certame.core.clock import get_now
from certame.core.formatting import shorten_text
from certame.core.text import fold_words
from certame.notices.models import Notice
from certame.search.schemas import SearchOrder

MAX_AGENCY_LENGTH = 50


def write_general_answer(session: Session, writer: AnswerWriter, org_id: UUID, text: str) -> None:
    ufs, words = split_states(fold_words(text))
    question = parse_general_question(words)
    if Topic.DOCUMENTS in question.topics and not is_search(text):
        write_vault(session, writer, org_id, text)
    elif is_about_one_tender(text):
        writer.add_text("help.choose_tender")
    elif (question.other_words or ufs) and (is_search(text) or not question.topics):
        order = SearchOrder.DEADLINE if Topic.DEADLINES in question.topics else SearchOrder.NEWEST
        write_search_results(session, writer, " ".join(question.other_words), ufs, order)
    elif Topic.DEADLINES in question.topics:
        _write_board(session, writer, org_id)
    elif question.topics or is_search(text):
        _write_best_matches(session, writer, org_id)
    else:
        writer.add_text("help.general")


def write_search_results(
    session: Session,
    writer: AnswerWriter,
    query: str,
    ufs: Sequence[str] = (),
    order: SearchOrder = SearchOrder.NEWEST,
) -> None:
    notices = retrieval.find_open_notices(session, query, uf=ufs, order=order)
    terms = ", ".join(filter(None, [query, *ufs]))
    writer.add_text("search.results" if notices else "search.empty", query=terms)
    for notice in notices:
        _write_notice(writer, notice)


def _write_board(session: Session, writer: AnswerWriter, org_id: UUID) -> None:
    page = retrieval.fetch_upcoming_cards(session, org_id)
    writer.add_text("board.deadlines" if page.items else "board.empty")
    for card in page.items:
        notice = card.notice
        proposals = describe_deadline(writer, notice.proposal_deadline)
        details = [writer.format_text("board.proposals", text=proposals)]
        if notice.challenge_deadline and notice.challenge_deadline > get_now():
            is_estimated = notice.is_challenge_deadline_estimated
            text = describe_deadline(writer, notice.challenge_deadline, is_estimated=is_estimated)
            details.append(writer.format_text("board.challenge", text=text))
        if card.pending_document_count:
            details.append(writer.format_text("board.pending", count=card.pending_document_count))
        details += describe_status(writer, notice)
        writer.add_entry(notice.title, details, retrieval.cite_notice(notice))
    if page.next_cursor:
        writer.add_text("board.more")


def _write_best_matches(session: Session, writer: AnswerWriter, org_id: UUID) -> None:
    matches = retrieval.list_best_matches(session, org_id)
    writer.add_text("feed.best" if matches else "feed.empty")
    for match in matches:
        _write_notice(writer, match.notice, writer.format_text("feed.score", score=match.score))


def _write_notice(writer: AnswerWriter, notice: Notice, *first_details: Markdown) -> None:
    details = [
        *first_details,
        writer.format_text("formats.plain", text=shorten_text(notice.agency, MAX_AGENCY_LENGTH)),
        describe_value(writer, notice),
        describe_deadline(writer, notice.proposal_deadline),
    ]
    writer.add_entry(notice.title, details, retrieval.cite_notice(notice))
