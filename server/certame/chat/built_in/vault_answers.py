"""Answers about the vault's documents, apart from any tender."""

import re
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.chat.built_in.writer import AnswerWriter, Markdown
from certame.chat.ranking import rank_texts
from certame.chat.retrieval import cite_document, cite_notice, fetch_upcoming_cards
from certame.core.clock import get_today
from certame.vault.expiry import EXPIRY_WARNING_PERIOD, get_expiry_status
from certame.vault.models import Document
from certame.vault.queries import build_superseded_condition
from certame.vault.requirements import (
    USUAL_REQUIREMENTS,
    RequirementState,
    get_kind,
    get_requirement_state,
)
from certame.vault.schemas import DocumentResponse

DOCUMENT_COUNT = 8
# Many titles have these words, so they name no document in particular.
GENERIC_WORD_PATTERN = re.compile(r"\b(?:certi|doc|negativ|cnds?\b|empresa)\w*", re.IGNORECASE)


def write_vault(session: Session, writer: AnswerWriter, org_id: UUID, question: str) -> None:
    documents = session.scalars(
        select(Document)
        .where(Document.org_id == org_id, ~build_superseded_condition())
        .order_by(Document.sort_date, Document.id)
    ).all()
    if named_documents := _find_named_documents(writer, list(documents), question):
        write_documents(writer, named_documents)
        return

    today = get_today()
    if urgent_documents := [document for document in documents if _is_urgent(document, today)]:
        writer.add_text("vault.urgent")
        write_documents(writer, urgent_documents)
    elif documents:
        writer.add_text("vault.none_urgent", day_count=EXPIRY_WARNING_PERIOD.days)
        write_documents(writer, [document for document in documents[:1] if document.expires_at])
    kinds = set(map(get_kind, documents))
    if absent_kinds := [kind for kind in USUAL_REQUIREMENTS if kind not in kinds]:
        names = (writer.format_text(f"requirements.{kind}") for kind in absent_kinds)
        writer.add_text("vault.absent", names=", ".join(names))
    cards = fetch_upcoming_cards(session, org_id).items
    if pending_cards := [card for card in cards if card.pending_document_count]:
        writer.add_text("vault.pending_cards")
    for card in pending_cards:
        pending = writer.format_text("board.pending", count=card.pending_document_count)
        writer.add_entry(card.notice.title, [pending], cite_notice(card.notice))
    writer.add_text("vault.choose_tender")


def write_documents(writer: AnswerWriter, documents: list[Document]) -> None:
    for document in documents[:DOCUMENT_COUNT]:
        if document.expires_at:
            status = get_expiry_status(document.expires_at, get_today())
            expiry = writer.format_text(f"states.{status}", date=document.expires_at)
        else:
            expiry = writer.format_text("vault.undated", date=document.issued_at)
        details = [*describe_flags(writer, document), expiry]
        writer.add_entry(document.title, details, cite_document(document))
    if len(documents) > DOCUMENT_COUNT:
        writer.add_text("vault.more", count=len(documents) - DOCUMENT_COUNT)


def describe_flags(writer: AnswerWriter, document: Document | DocumentResponse) -> list[Markdown]:
    flags = {"vault.positive": document.is_positive, "vault.other_company": document.other_cnpj}
    return [writer.format_text(key) for key, is_set in flags.items() if is_set]


def _is_urgent(document: Document, today: date) -> bool:
    state = get_requirement_state(
        get_kind(document), document, None, today=today, deadline_date=None
    )
    return state is not RequirementState.VALID


def _find_named_documents(
    writer: AnswerWriter, documents: list[Document], question: str
) -> list[Document]:
    names = [
        f"{document.title} {writer.format_text(f'requirements.{get_kind(document)}')}"
        for document in documents
    ]
    indexes = rank_texts(GENERIC_WORD_PATTERN.sub("", question), names, len(names))
    return [documents[index] for index in indexes]
