from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from certame.accounts.authentication import CurrentUser
from certame.chat import consent, service
from certame.chat.schemas import (
    ChatConsentResponse,
    ChatConsentState,
    ChatExchange,
    ChatMessageResponse,
    QuestionRequest,
)
from certame.core.dependencies import AppServices, DatabaseSession, run_without_connection
from certame.core.errors import UnavailableError
from certame.core.pagination import Cursor, Page
from certame.core.ports.ai import AiUnavailableError
from certame.organizations.access import Editor

router = APIRouter(tags=["chat"])


@router.get("/chat/consent")
def get_chat_consent(
    user: CurrentUser, session: DatabaseSession, services: AppServices
) -> ChatConsentResponse:
    return ChatConsentResponse(
        is_granted=consent.has_consent(session, user.id),
        is_built_in=services.settings.ai_base_url is None,
    )


@router.put("/chat/consent")
def set_chat_consent(
    body: ChatConsentState, user: CurrentUser, session: DatabaseSession, services: AppServices
) -> ChatConsentResponse:
    consent.set_consent(session, user.id, body.is_granted)
    return get_chat_consent(user, session, services)


@router.get("/chat/messages")
def list_chat_messages(
    member: Editor, session: DatabaseSession, cursor: Cursor = None
) -> Page[ChatMessageResponse]:
    return service.list_messages(session, member, cursor)


@router.delete("/chat/messages", status_code=204)
def clear_conversation(member: Editor, session: DatabaseSession) -> None:
    service.clear_conversation(session, member)


@router.post("/chat/messages")
async def ask_question(
    body: QuestionRequest,
    member: Editor,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
) -> ChatExchange:
    if exchange := await run_in_threadpool(service.find_exchange, session, member, body.id):
        return exchange
    settings = services.settings
    if settings.ai_base_url is None:
        return await run_in_threadpool(service.answer_from_data, session, settings, member, body)
    prepared = await run_in_threadpool(service.prepare_question, session, settings, member, body)
    try:
        reply = await run_without_connection(
            request, session, lambda: services.ai.chat(prepared.prompt.messages)
        )
    except AiUnavailableError as error:
        await run_in_threadpool(service.refund_question, session, settings, member)
        raise UnavailableError("ai_unavailable", str(error)) from error
    return await run_in_threadpool(service.store_reply, session, member, prepared, reply)
