"""Answers which documents a tender needs, with the lines that its checklist shows."""

from uuid import UUID

from sqlalchemy.orm import Session

from certame.chat.built_in.vault_answers import describe_flags
from certame.chat.built_in.writer import AnswerWriter, Markdown
from certame.chat.retrieval import cite_document, cite_notice
from certame.checklists.schemas import ChecklistLine
from certame.checklists.service import list_tender_lines
from certame.notices.models import Notice
from certame.summaries.schemas import TenderSummaryResponse


def write_checklist(
    session: Session,
    writer: AnswerWriter,
    org_id: UUID,
    notice: Notice,
    summary: TenderSummaryResponse,
) -> None:
    lines = list_tender_lines(session, org_id, notice)
    pending_lines = [line for line in lines if line.is_pending]
    is_verified = bool(summary.required_documents) and summary.is_edital_read
    if pending_lines:
        writer.add_text("checklist.pending", count=len(pending_lines), total=len(lines))
    elif is_verified and lines and not summary.is_partial:
        writer.add_text("checklist.none_pending", cite_notice(notice), total=len(lines))
    else:
        writer.add_text("checklist.unverified", cite_notice(notice))

    for line in pending_lines:
        citation = cite_notice(notice, line.source.pages[0]) if line.source else None
        writer.add_entry(_get_name(writer, line), _describe_state(writer, line), citation)
        writer.add_citation(cite_document(line.document) if line.document else None)
    if names := [_get_name(writer, line) for line in lines if not line.is_pending]:
        writer.add_text("checklist.met", names=", ".join(names))

    listed_requirements = {line.requirement for line in lines}
    for required in summary.required_documents:
        if required.requirement not in listed_requirements:
            name = writer.format_text(f"requirements.{required.requirement}")
            writer.add_text("checklist.removed", cite_notice(notice, required.pages[0]), name=name)
    if not summary.required_documents:
        writer.add_text("checklist.usual_only", cite_notice(notice))


def _get_name(writer: AnswerWriter, line: ChecklistLine) -> str:
    return line.name or writer.format_text(f"requirements.{line.requirement}")


def _describe_state(writer: AnswerWriter, line: ChecklistLine) -> list[Markdown]:
    flags = describe_flags(writer, line.document) if line.document else []
    return flags or [writer.format_text(f"states.{line.state}", date=line.valid_until)]
