from collections.abc import Callable, Sequence

from certame.core.ports.ai import (
    AiUnavailableError,
    CatalogEntry,
    ChatReply,
    NoticeText,
    PromptMessage,
    Similarity,
)
from dev.fakes.similarity import compute_shared_word_similarity

SimilarityFunction = Callable[[tuple[CatalogEntry, ...], NoticeText], Similarity]


class FakeAiService:
    """A deterministic AiService that records its prompts and can be made unavailable."""

    def __init__(
        self, compute_similarity: SimilarityFunction = compute_shared_word_similarity
    ) -> None:
        self.compute_similarity = compute_similarity
        self.is_available = True
        self.reply = ChatReply("Sim.", ("S1",))
        self.prompts: list[Sequence[PromptMessage]] = []

    def similarity(self, catalog_items: tuple[CatalogEntry, ...], notice: NoticeText) -> Similarity:
        self._check_availability()
        return self.compute_similarity(catalog_items, notice)

    def chat(self, messages: Sequence[PromptMessage]) -> ChatReply:
        self._check_availability()
        self.prompts.append(messages)
        return self.reply

    def _check_availability(self) -> None:
        if not self.is_available:
            raise AiUnavailableError("is_available is False.")
