from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field, computed_field

from certame.chat.markdown import TextBlock, parse_blocks
from certame.chat.models import ChatRole
from certame.core.schemas import NoticeId, RequestModel, ResponseModel
from certame.summaries.schemas import PageReference

MAX_QUESTION_LENGTH = 1000
MAX_REFERENCE_COUNT = 5


class QuestionRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    text: str = Field(min_length=1, max_length=MAX_QUESTION_LENGTH, pattern=r"^[^\x00]*$")
    notice_id: NoticeId | None = None
    catalog_item_ids: list[UUID] = Field(default=[], max_length=MAX_REFERENCE_COUNT)
    document_ids: list[UUID] = Field(default=[], max_length=MAX_REFERENCE_COUNT)


class Citation(ResponseModel):
    """Something that the app can open: a notice, a page of its documents, a document or prices."""

    title: str
    notice_id: str | None = None
    page: PageReference | None = None
    document_id: UUID | None = None
    # The likely price of this item of `notice_id`.
    item_number: int | None = None
    # The price search for this text.
    price_query: str | None = None


@dataclass(frozen=True)
class Answer:
    # Markdown.
    text: str
    citations: list[Citation]


class ChatMessageResponse(ResponseModel):
    id: UUID
    org_id: UUID
    user_id: UUID
    role: ChatRole
    text: str
    cited_notice_ids: list[str]
    citations: list[Citation]
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def blocks(self) -> list[TextBlock]:
        """The parsed Markdown of an answer. A question is plain text and has none."""
        return parse_blocks(self.text) if self.role is ChatRole.AGENT else []


class ChatExchange(ResponseModel):
    question: ChatMessageResponse
    answer: ChatMessageResponse


class ChatConsentState(RequestModel):
    is_granted: bool


class ChatConsentResponse(ResponseModel):
    is_granted: bool
    # No model is configured: the server quotes its own data, sends nothing and needs no consent.
    is_built_in: bool
