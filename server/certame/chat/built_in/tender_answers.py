"""Answers a question about the attached tender."""

from uuid import UUID

from sqlalchemy.orm import Session

from certame.board.challenge_deadlines import load_challenge_fields
from certame.chat.built_in.checklist_answers import write_checklist
from certame.chat.built_in.item_answers import write_items, write_matched_items, write_named_items
from certame.chat.built_in.notice_details import describe_deadline, describe_status, describe_value
from certame.chat.built_in.topics import AnyTopic, Topic, parse_notice_question
from certame.chat.built_in.writer import AnswerWriter, Markdown
from certame.chat.passages import Passage, find_passages
from certame.chat.ranking import rank_texts
from certame.chat.retrieval import cite_notice
from certame.core.formatting import shorten_text
from certame.notices.models import Notice
from certame.summaries.findings import FactField
from certame.summaries.models import FileRole, SummaryStatus
from certame.summaries.schemas import FactAmendment, PageReference, TenderFact
from certame.summaries.service import get_summary

PASSAGE_COUNT = 2
MAX_QUOTE_LENGTH = 400


class TenderAnswer:
    def __init__(
        self, session: Session, writer: AnswerWriter, org_id: UUID, notice: Notice, text: str
    ) -> None:
        self._session = session
        self._writer = writer
        self._org_id = org_id
        self._notice = notice
        self._question = parse_notice_question(text)
        self._summary = get_summary(session, notice.id)
        self._amendments = {amendment.field: amendment for amendment in self._summary.amendments}
        self._challenge = load_challenge_fields(session, org_id, notice)
        # Whether the answer depends on the tender's documents, and so must say what was not read.
        self._uses_documents = False

    def write_answer(self) -> None:
        topics = self._question.topics
        for topic in topics:
            self._write_topic(topic)
        # "Prazo de instalação" and "valor da taxa" are about neither the deadline nor the value.
        is_generic = set(topics) <= {Topic.DEADLINES, Topic.VALUE, Topic.CLAUSE}
        if is_generic and self._question.other_words:
            self._write_search_results()
        elif not self._writer.text:
            self._writer.add_text("help.tender")
        if self._uses_documents:
            self._write_coverage()

    def _write_topic(self, topic: AnyTopic) -> None:
        session, writer, notice = self._session, self._writer, self._notice
        match topic:
            case FactField.CHALLENGE_BUSINESS_DAYS:
                self._write_challenge_deadline()
                self._write_fact(topic)
            case FactField():
                self._write_fact(topic)
            case Topic.ADVICE:
                writer.add_text("tender.no_advice")
                self._write_overview()
            case Topic.OVERVIEW:
                self._write_overview()
            case Topic.DEADLINES:
                self._write_deadlines()
            case Topic.VALUE if Topic.ITEMS not in self._question.topics:
                self._write_field("value", describe_value(writer, notice))
            case Topic.SMALL_BUSINESS:
                benefit = notice.small_business_benefit or "unknown"
                self._write_field("small_business", writer.format_text(f"benefits.{benefit}"))
            case Topic.DOCUMENTS:
                write_checklist(session, writer, self._org_id, notice, self._summary)
                self._uses_documents = True
            case Topic.MY_ITEMS:
                write_matched_items(session, writer, self._org_id, notice)
            case Topic.ITEMS if Topic.MY_ITEMS not in self._question.topics:
                write_items(session, writer, notice, self._question)

    def _write_field(self, name: str, *details: Markdown) -> None:
        label = self._writer.format_text(f"fields.{name}")
        self._writer.add_entry(label, list(details), cite_notice(self._notice))

    def _write_overview(self) -> None:
        writer, notice = self._writer, self._notice
        writer.add_text(
            "tender.overview",
            modality=notice.modality,
            agency=notice.agency,
            object=shorten_text(notice.object, MAX_QUOTE_LENGTH),
        )
        self._write_field("value", describe_value(writer, notice))
        self._write_deadlines()
        for fact in self._summary.facts:
            if fact.value and fact.field is not FactField.CHALLENGE_BUSINESS_DAYS:
                self._write_fact_value(fact)
        for field in sorted(self._amendments.keys() - {fact.field for fact in self._summary.facts}):
            self._write_unread_amendment(self._amendments[field])
        self._uses_documents = True

    def _write_deadlines(self) -> None:
        writer, notice = self._writer, self._notice
        deadline = describe_deadline(writer, notice.proposal_deadline)
        self._write_field("proposals", deadline, *describe_status(writer, notice))
        if self._challenge["challenge_deadline"]:
            self._write_challenge_deadline()

    def _write_challenge_deadline(self) -> None:
        deadline = describe_deadline(
            self._writer,
            self._challenge["challenge_deadline"],
            is_estimated=self._challenge["is_challenge_deadline_estimated"],
        )
        self._write_field("challenge", deadline)

    def _write_fact(self, field: FactField) -> None:
        self._uses_documents = True
        if fact := next((fact for fact in self._summary.facts if fact.field is field), None):
            self._write_fact_value(fact)
            self._write_quote(fact.passage, fact.pages[0])
            return
        if field in self._amendments:
            self._write_unread_amendment(self._amendments[field])
            return
        key = "facts.not_found" if self._summary.is_edital_read else "facts.not_checked"
        self._write_field(field, self._writer.format_text(key))
        self._write_passages()

    def _write_unread_amendment(self, amendment: FactAmendment) -> None:
        self._write_field(amendment.field, self._writer.format_text("facts.unread_amendment"))
        self._write_quote(amendment.passage, amendment.page, "tender.amendment_quote")

    def _write_fact_value(self, fact: TenderFact) -> None:
        if isinstance(fact.value, bool):
            key = "facts.required" if fact.value else "facts.not_required"
        else:
            unit = "business_day" if fact.is_business_days else "day"
            key = f"facts.{unit}" if fact.value == 1 else f"facts.{unit}s"
        details = [self._writer.format_text(key, count=fact.value)]
        amendment = self._amendments.get(fact.field)
        if amendment:
            details.append(self._writer.format_text("facts.amended"))
        if fact.pages[0].is_ocr:
            details.append(self._writer.format_text("facts.ocr"))
        label = self._writer.format_text(f"fields.{fact.field}")
        self._writer.add_entry(label, details, cite_notice(self._notice, fact.pages[0]))
        if amendment:
            self._writer.add_citation(cite_notice(self._notice, amendment.previous.pages[0]))

    def _write_search_results(self) -> None:
        is_item_question = Topic.CLAUSE not in self._question.topics
        if is_item_question:
            write_named_items(self._session, self._writer, self._notice, self._question)
        self._write_passages()
        if not self._writer.text:
            self._uses_documents = True
            is_read = self._summary.is_edital_read
            self._writer.add_text("tender.no_passage" if is_read else "tender.cannot_answer")

    def _write_passages(self) -> None:
        text = self._question.text
        passages = find_passages(self._session, self._notice, self._summary, text, PASSAGE_COUNT)
        if passages:
            self._uses_documents = True
            self._writer.add_text("tender.passages")
        for passage in passages:
            clauses = passage.text.split("\n")
            [best_index] = rank_texts(text, clauses, limit=1)
            quote = " ".join(clauses[best_index:])
            self._write_quote(quote, passage.page, _choose_quote_key(passage))
        roles = {file.role for file in self._summary.files or []}
        if passages and (self._amendments or FileRole.AMENDMENT in roles):
            self._writer.add_text("tender.has_amendment")

    def _write_quote(self, text: str, page: PageReference, key: str = "tender.quote") -> None:
        self._writer.add_text(key, cite_notice(self._notice, page), text=text, page=page.page)

    def _write_coverage(self) -> None:
        summary = self._summary
        if summary.status is not SummaryStatus.READY:
            self._writer.add_text(f"coverage.{summary.status}")
        elif summary.is_partial or not summary.is_edital_read:
            self._writer.add_text("coverage.partial")


def _choose_quote_key(passage: Passage) -> str:
    if passage.is_outdated:
        return "tender.outdated_quote"
    return "tender.amendment_quote" if passage.is_amendment else "tender.quote"
