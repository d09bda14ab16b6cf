"""What every connector produces. None means that the portal did not state the field."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from certame.awards.records import ItemKey, ResultRecord
from certame.core.settings import PortalName
from certame.notices.models import ItemOutcome, SmallBusinessBenefit, SourceStatus
from certame.notices.schemas import Attachment

NON_COLUMN_FIELDS = frozenset(
    {"clearable_columns", "is_versioned", "is_object_truncated", "original_source"}
)


@dataclass(frozen=True, kw_only=True)
class NoticeRecord:
    """Each field outside NON_COLUMN_FIELDS has the name of the Notice column that it fills."""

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
    unit_name: str | None = None
    unit_code: str | None = None
    process_number: str | None = None
    uf: str | None = None
    municipality: str | None = None
    municipality_code: str | None = None
    modality: str | None = None
    modality_code: int | None = None
    estimated_value: Decimal | None = None
    proposal_start: datetime | None = None
    proposal_deadline: datetime | None = None
    small_business_benefit: SmallBusinessBenefit | None = None
    is_price_registration: bool | None = None
    is_direct_award: bool | None = None
    is_state_company: bool | None = None
    has_result: bool | None = None
    # For these columns, None means that the portal states no value, and clears the stored one.
    clearable_columns: frozenset[str] = frozenset()
    # Whether `source_updated_at` moves with every change of the notice.
    is_versioned: bool = False
    is_object_truncated: bool = False
    # The portal whose fuller record this one copies, under the same id.
    original_source: PortalName | None = None

    def get_version_time(self) -> datetime:
        return self.source_updated_at or self.published_at

    def get_stated_values(self) -> dict[str, Any]:
        """Return the values by column name, with None for the cleared ones."""
        return {
            name: value
            for name, value in vars(self).items()
            if name not in NON_COLUMN_FIELDS
            and (value is not None or name in self.clearable_columns)
        }


@dataclass(frozen=True)
class ItemRecord:
    number: int
    description: str
    quantity: Decimal | None = None
    unit: str | None = None
    unit_value: Decimal | None = None
    total_value: Decimal | None = None
    small_business_benefit: SmallBusinessBenefit | None = None
    is_cancelled: bool = False
    catalog_code: str | None = None
    is_service: bool | None = None
    is_highest_discount: bool = False
    lot_number: int | None = None
    outcome: ItemOutcome | None = None


@dataclass(frozen=True)
class ItemState:
    """What tells whether PNCP is to be asked for an item's results."""

    # Changes with the item.
    version: str
    has_result: bool | None


@dataclass(frozen=True, kw_only=True)
class NoticeDetails:
    """What the per-notice endpoints of a portal add to its lists."""

    record: NoticeRecord | None = None
    is_withdrawn: bool = False
    # The portal has no items or files for the notice, which may have been deleted.
    is_not_found: bool = False
    # The portal failed after the first part, so the fetch is to be repeated.
    is_partial: bool = False
    items: list[ItemRecord] | None = None
    # By item number, from a portal that takes one more request for each item's results.
    item_states: dict[int, ItemState] | None = None
    # From a portal that lists the results of the whole notice.
    results: list[tuple[ItemKey, ResultRecord]] | None = None
    attachments: list[Attachment] | None = None
    # The titles of the documents that are a challenge or a ruling on one.
    challenge_titles: list[str] | None = None
    challenge_deadline: datetime | None = None
