from pydantic import Field

from certame.core.schemas import NoticeId, RequestModel

MAX_TENDER_COUNT = 30
MAX_MESSAGE_LENGTH = 500


class ShortlistRequest(RequestModel):
    notice_ids: list[NoticeId] = Field(
        min_length=1, max_length=MAX_TENDER_COUNT, description="In the order of the document."
    )
    message: str = Field(default="", max_length=MAX_MESSAGE_LENGTH)
