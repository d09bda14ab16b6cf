"""The conversation of one user in one organization. A question is stored with its answer."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.orm import Session

from certame.billing.gates import require_premium
from certame.chat.built_in.answers import build_answer
from certame.chat.consent import has_consent
from certame.chat.context import retrieve_sources
from certame.chat.models import ChatMessage, ChatRole
from certame.chat.prompt import MAX_HISTORY_MESSAGE_COUNT, Prompt, build_prompt
from certame.chat.retrieval import load_references
from certame.chat.schemas import (
    Answer,
    ChatExchange,
    ChatMessageResponse,
    Citation,
    QuestionRequest,
)
from certame.chat.texts import get_text
from certame.core.clock import get_today
from certame.core.errors import ConflictError
from certame.core.locks import acquire_advisory_lock
from certame.core.pagination import Page, fetch_page
from certame.core.ports.ai import ChatReply
from certame.core.rate_limits import RateLimit, count_attempt, refund_attempt
from certame.core.settings import Settings
from certame.organizations.access import Membership


@dataclass(frozen=True)
class PreparedQuestion:
    request: QuestionRequest
    references: list[Citation]
    prompt: Prompt


def list_messages(
    session: Session, member: Membership, cursor: str | None
) -> Page[ChatMessageResponse]:
    """Return the conversation, newest message first."""
    return fetch_page(
        session,
        select(ChatMessage).where(_build_conversation_condition(member)),
        sort_columns=[ChatMessage.sequence],
        cursor=cursor,
        create_item=ChatMessageResponse.model_validate,
    )


def clear_conversation(session: Session, member: Membership) -> None:
    session.execute(delete(ChatMessage).where(_build_conversation_condition(member)))


def find_exchange(session: Session, member: Membership, question_id: UUID) -> ChatExchange | None:
    answer = session.scalar(
        select(ChatMessage).where(
            _build_conversation_condition(member), ChatMessage.question_id == question_id
        )
    )
    return _build_exchange(session.get_one(ChatMessage, question_id), answer) if answer else None


def answer_from_data(
    session: Session, settings: Settings, member: Membership, request: QuestionRequest
) -> ChatExchange:
    """Answer without a model. Nothing leaves the server, so no consent is needed."""
    require_premium(session, member.org_id)
    references = load_references(session, member.org_id, request)
    count_attempt(session, _build_daily_limit(settings), (member.org_id, get_today()))
    answer = build_answer(session, member, request.text, references)
    return _store_exchange(session, member, request, references.list_citations(), answer)


def prepare_question(
    session: Session, settings: Settings, member: Membership, request: QuestionRequest
) -> PreparedQuestion:
    require_premium(session, member.org_id)
    if not has_consent(session, member.user_id):
        raise ConflictError("consent_required", f"User {member.user_id} has not granted consent.")
    references = load_references(session, member.org_id, request)
    sources = retrieve_sources(session, member.org_id, request.text, references)
    count_attempt(session, _build_daily_limit(settings), (member.org_id, get_today()))
    recent_messages = session.scalars(
        select(ChatMessage)
        .where(_build_conversation_condition(member))
        .order_by(ChatMessage.sequence.desc())
        .limit(MAX_HISTORY_MESSAGE_COUNT)
    ).all()
    prompt = build_prompt(request.text, sources, recent_messages[::-1], member.language)
    return PreparedQuestion(request, references.list_citations(), prompt)


def refund_question(session: Session, settings: Settings, member: Membership) -> None:
    """Exclude an unanswered question from the daily limit. Commits, because the request fails."""
    refund_attempt(session, _build_daily_limit(settings), (member.org_id, get_today()))
    session.commit()


def store_reply(
    session: Session, member: Membership, prepared: PreparedQuestion, reply: ChatReply
) -> ChatExchange:
    citations = filter(None, map(prepared.prompt.citations_by_id.get, reply.cited_ids))
    text = reply.text
    if reply.is_truncated:
        text += f"…\n\n{get_text(member.language, 'notes.truncated')}"
    answer = Answer(text, list(citations))
    return _store_exchange(session, member, prepared.request, prepared.references, answer)


def _store_exchange(
    session: Session,
    member: Membership,
    request: QuestionRequest,
    references: list[Citation],
    answer: Answer,
) -> ChatExchange:
    """Store the exchange, or return the one that a resend of the question stored meanwhile."""
    acquire_advisory_lock(session, f"chat:{request.id}")
    if exchange := find_exchange(session, member, request.id):
        return exchange

    question_message = _build_message(member, ChatRole.USER, request.text, references)
    question_message.id = request.id
    session.add(question_message)
    session.flush()
    answer_message = _build_message(member, ChatRole.AGENT, answer.text, answer.citations)
    answer_message.question_id = request.id
    session.add(answer_message)
    session.flush()
    return _build_exchange(question_message, answer_message)


def _build_message(
    member: Membership, role: ChatRole, text: str, citations: list[Citation]
) -> ChatMessage:
    unique_citations = {citation.model_dump_json(): citation for citation in citations}.values()
    notice_ids = [citation.notice_id for citation in citations if citation.notice_id]
    return ChatMessage(
        org_id=member.org_id,
        user_id=member.user_id,
        role=role,
        text=text,
        cited_notice_ids=list(dict.fromkeys(notice_ids)),
        citations=[citation.model_dump(mode="json") for citation in unique_citations],
    )


def _build_exchange(question: ChatMessage, answer: ChatMessage) -> ChatExchange:
    return ChatExchange.model_validate({"question": question, "answer": answer})


def _build_conversation_condition(member: Membership) -> ColumnElement[bool]:
    return and_(ChatMessage.org_id == member.org_id, ChatMessage.user_id == member.user_id)


def _build_daily_limit(settings: Settings) -> RateLimit:
    max_count = settings.ai_daily_question_limit
    return RateLimit("chat_question", max_count, timedelta(days=1), "chat_limit_reached")
