from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from certame.core.schemas import Money, ResponseModel
from certame.notices.models import ChallengeSource, NoticeStatus, SmallBusinessBenefit

ModalityCode = Annotated[int, Field(ge=1, le=999)]


class Attachment(ResponseModel):
    """One entry of Notice.attachments."""

    id: str
    title: str
    # The portal's label for the kind of document, such as Edital.
    type: str | None
    url: str | None
    published_at: datetime | None


class NoticeSummary(ResponseModel):
    """What a list shows of a notice."""

    id: str
    portal: str
    number: str | None
    title: str
    agency: str
    unit_name: str | None
    uf: str | None
    municipality: str | None
    modality: str
    modality_code: int | None
    estimated_value: Money | None
    is_price_registration: bool
    small_business_benefit: SmallBusinessBenefit | None
    status: NoticeStatus
    published_at: datetime
    proposal_start: datetime | None
    proposal_deadline: datetime | None
    challenge_deadline: datetime | None
    is_challenge_deadline_estimated: bool
    # "user" appears only on a card and in the detail of a notice.
    challenge_deadline_source: ChallengeSource | Literal["user"]
