"""Decides whether two records are one tender, and which record of a tender is listed."""

import hashlib
from collections.abc import Collection, Iterable

from certame.core.clock import get_brasilia_date
from certame.core.text import normalize_text
from certame.notices.models import LIVE_STATUSES, Notice, NoticeStatus
from certame.notices.portals import PNCP_NAME

# PNCP is the official record, and has the most fields.
SOURCE_RANKS = {"pncp": 2, "compras_gov": 1, "pcp": 0}
# Agencies enter R$ 0.01 or R$ 1.00 for a tender that has no price.
MAX_PLACEHOLDER_VALUE = 1


def build_duplicate_key(notice: Notice) -> int | None:
    """Return a 64-bit hash of the agency, the object and the day of the deadline."""
    if not notice.agency_cnpj or not notice.object:
        return None
    day = get_brasilia_date(notice.proposal_deadline or notice.published_at)
    content = f"{notice.agency_cnpj} {day} {normalize_text(notice.object)}"
    return int.from_bytes(hashlib.blake2b(content.encode(), digest_size=8).digest(), signed=True)


def is_same_tender(first: Notice, second: Notice) -> bool:
    if first.pcp_id and first.pcp_id == second.pcp_id and first.source != second.source:
        return True
    if first.duplicate_key is None or first.duplicate_key != second.duplicate_key:
        return False
    # The units of a federal agency share its CNPJ, and each numbers its own tenders.
    has_same_number = (
        first.number is not None
        and first.number == second.number
        and first.municipality_code == second.municipality_code
    )
    has_same_value = (
        first.estimated_value is not None
        and second.estimated_value is not None
        and first.estimated_value > MAX_PLACEHOLDER_VALUE
        and round(first.estimated_value, 2) == round(second.estimated_value, 2)
    )
    if first.proposal_deadline is None:
        # An agency awards several contracts of one object and price on the same day.
        return has_same_number and has_same_value
    return has_same_number or has_same_value


def select_listed_notice(group: Iterable[Notice], updated_ids: Collection[str]) -> Notice:
    """Return the record to show. `updated_ids` are the records that have just had an event."""
    return max(
        group,
        key=lambda notice: (
            notice.status in LIVE_STATUSES,
            # Among revoked records the last one is listed, so that its event raises the alert.
            -1 if notice.status is NoticeStatus.REVOKED else SOURCE_RANKS[notice.source],
            notice.id in updated_ids,
            notice.is_listed,
            notice.estimated_value is not None,
            notice.portal != PNCP_NAME,
            notice.id,
        ),
    )
