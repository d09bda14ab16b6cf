"""Answers from the stored data when no model is configured."""

from sqlalchemy.orm import Session

from certame.chat.built_in.general_answers import write_general_answer, write_search_results
from certame.chat.built_in.tender_answers import TenderAnswer
from certame.chat.built_in.vault_answers import write_documents
from certame.chat.built_in.writer import AnswerWriter
from certame.chat.retrieval import References
from certame.chat.schemas import Answer
from certame.organizations.access import Membership


def build_answer(
    session: Session, member: Membership, question: str, references: References
) -> Answer:
    writer = AnswerWriter(member.language)
    write_documents(writer, references.documents)
    if references.notice:
        TenderAnswer(session, writer, member.org_id, references.notice, question).write_answer()
    elif references.catalog_items:
        write_search_results(session, writer, references.build_catalog_query())
    elif not references.documents:
        write_general_answer(session, writer, member.org_id, question)
    writer.add_text("notes.built_in")
    return Answer(writer.text, writer.citations)
