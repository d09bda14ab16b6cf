from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Literal, Protocol


class AiUnavailableError(Exception):
    """The service is not configured, timed out, failed or gave a malformed reply."""


@dataclass(frozen=True)
class CatalogEntry:
    name: str
    description: str = ""
    cnae: str | None = None


@dataclass(frozen=True)
class NoticeText:
    object: str
    # Pairs of item number and description.
    items: Iterable[tuple[int, str]] = ()


@dataclass(frozen=True)
class Similarity:
    """How well a catalog fits a notice, from 0 to 1, with the evidence."""

    value: float
    catalog_item_names: tuple[str, ...] = ()
    notice_item_numbers: tuple[int, ...] = ()


@dataclass(frozen=True)
class PromptMessage:
    role: Literal["system", "user", "assistant"]
    content: str


@dataclass(frozen=True)
class ChatReply:
    text: str
    cited_ids: tuple[str, ...]
    is_truncated: bool = False


class AiService(Protocol):
    """Both methods raise AiUnavailableError when they cannot answer."""

    def similarity(
        self, catalog_items: tuple[CatalogEntry, ...], notice: NoticeText
    ) -> Similarity: ...

    def chat(self, messages: Sequence[PromptMessage]) -> ChatReply: ...
