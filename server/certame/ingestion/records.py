"""What every connector produces. None means that the portal did not state the field."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from certame.core.settings import PortalName
from certame.notices.models import SmallBusinessBenefit, SourceStatus
from certame.notices.schemas import Attachment


@dataclass(frozen=True, kw_only=True)
class NoticeRecord:
    """Each field has the name of the Notice column that it fills."""

    id: str
    source: PortalName
    published_at: datetime
    source_updated_at: datetime | None = None
    source_status: SourceStatus | None = None
    source_url: str | None = None
    origin_url: str | None = None
    portal: str | None = None
    pcp_id: int | None = None
    number: str | None = None
    object: str | None = None
    agency: str | None = None
    agency_cnpj: str | None = None
    uf: str | None = None
    municipality: str | None = None
    municipality_code: str | None = None
    modality: str | None = None
    modality_code: int | None = None
    estimated_value: Decimal | None = None
    proposal_deadline: datetime | None = None
    small_business_benefit: SmallBusinessBenefit | None = None
    is_price_registration: bool | None = None
    is_direct_award: bool | None = None
    is_state_company: bool | None = None
    has_result: bool | None = None

    def get_version_time(self) -> datetime:
        return self.source_updated_at or self.published_at


@dataclass(frozen=True)
class ItemRecord:
    number: int
    description: str
    quantity: Decimal | None = None
    unit: str | None = None
    unit_value: Decimal | None = None
    total_value: Decimal | None = None
    small_business_benefit: SmallBusinessBenefit | None = None


@dataclass(frozen=True, kw_only=True)
class NoticeDetails:
    """What the per-notice endpoints of a portal add to its lists."""

    record: NoticeRecord | None = None
    is_withdrawn: bool = False
    # Part of the details could not be read, so the fetch is to be repeated.
    is_partial: bool = False
    items: list[ItemRecord] | None = None
    attachments: list[Attachment] | None = None
    # The titles of the documents that are a challenge or a ruling on one.
    challenge_titles: list[str] | None = None
    challenge_deadline: datetime | None = None
