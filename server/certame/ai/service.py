from collections.abc import Sequence

from certame.ai.chat_client import request_chat_reply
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
        self._settings = settings

    def similarity(self, catalog_items: tuple[CatalogEntry, ...], notice: NoticeText) -> Similarity:
        return compute_similarity(catalog_items, notice)

    def chat(self, messages: Sequence[PromptMessage]) -> ChatReply:
        return request_chat_reply(self._settings, messages)
