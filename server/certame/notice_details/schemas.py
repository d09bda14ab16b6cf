from datetime import datetime
from uuid import UUID

from pydantic import Field

from certame.core.schemas import Money, ResponseModel
from certame.notices.models import ItemOutcome, NoticeEventType, NoticeStatus, SmallBusinessBenefit
from certame.notices.schemas import Attachment, NoticeSummary


class NoticeEventResponse(ResponseModel):
    id: UUID
    notice_id: str
    type: NoticeEventType
    detail: str
    # A file of the notice `notice_id`.
    attachment_id: str | None
    previous_status: NoticeStatus | None
    new_status: NoticeStatus | None
    previous_deadline: datetime | None
    new_deadline: datetime | None
    at: datetime


class DuplicateNotice(ResponseModel):
    """Another record of the same tender."""

    id: str
    portal: str
    status: NoticeStatus
    source_url: str | None


class NoticeAttachment(Attachment):
    # False when the file is only linked: the app opens `url` in the browser.
    is_downloadable: bool


class NoticeDetail(NoticeSummary):
    object: str
    agency_cnpj: str | None
    unit_code: str | None
    process_number: str | None
    source_url: str | None
    origin_url: str | None
    # Null until the items and attachments are fetched.
    item_count: int | None
    fetched_at: datetime
    is_manual: bool
    attachments: list[NoticeAttachment]
    # Oldest first.
    events: list[NoticeEventResponse]
    duplicates: list[DuplicateNotice]


class ItemWinner(ResponseModel):
    """Both `supplier_cnpj` and `supplier_name` are null for a natural person."""

    supplier_cnpj: str | None
    supplier_name: str | None
    quantity: Money
    unit_price: Money
    discount_rate: float | None = Field(description="From the estimate, as a fraction.")
    brand: str | None


class NoticeItemResponse(ResponseModel):
    number: int
    description: str
    quantity: Money | None
    unit: str | None
    unit_value: Money | None
    total_value: Money | None
    small_business_benefit: SmallBusinessBenefit | None
    is_cancelled: bool
    outcome: ItemOutcome | None
    winners: list[ItemWinner] = []
