"""Answers from the stored data when no model is configured."""

from sqlalchemy.orm import Session

from certame.chat.built_in.general_answers import write_general_answer, write_search_results
from certame.chat.built_in.price_answers import write_item_prices, write_product_prices
from certame.chat.built_in.tender_answers import TenderAnswer
from certame.chat.built_in.vault_answers import write_documents
from certame.chat.built_in.writer import AnswerWriter
from certame.chat.price_questions import (
    is_price_question,
    retrieve_item_prices,
    retrieve_product_prices,
)
from certame.chat.retrieval import References
from certame.chat.schemas import Answer
from certame.organizations.access import Membership


def build_answer(
    session: Session, member: Membership, question: str, references: References
) -> Answer:
    writer = AnswerWriter(member.language)
    write_documents(writer, references.documents)
    is_about_prices = is_price_question(question, references)
    if is_about_prices and references.notice:
        prices = retrieve_item_prices(session, member.org_id, references.notice, question)
        write_item_prices(writer, prices)
    elif is_about_prices:
        write_product_prices(writer, retrieve_product_prices(session, question, references))
    elif references.notice:
        TenderAnswer(session, writer, member.org_id, references.notice, question).write_answer()
    elif references.catalog_items:
        write_search_results(session, writer, references.build_catalog_query())
    elif not references.documents:
        write_general_answer(session, writer, member.org_id, question)
    writer.add_text("notes.built_in")
    return Answer(writer.text, writer.citations)
