from collections.abc import Sequence

from certame.ai.chat_client import ChatClient
from certame.ai.similarity import compute_similarity
from certame.core.ports.ai import (
    CatalogEntry,
    ChatReply,
    NoticeText,
    PromptMessage,
    Similarity,
)
from certame.core.settings import Settings


class ProductionAiService:
    def __init__(self, settings: Settings) -> None:
        self._chat_client = ChatClient(settings)

    def similarity(self, catalog_items: tuple[CatalogEntry, ...], notice: NoticeText) -> Similarity:
        return compute_similarity(catalog_items, notice)

    def chat(self, messages: Sequence[PromptMessage]) -> ChatReply:
        return self._chat_client.request_reply(messages)
