"""Applies a portal's record to a notice in memory."""

from datetime import datetime

from certame.classification.classifier import classify_notice, get_classification_version
from certame.classification.stored_products import serialize_product_index
from certame.core.clock import get_now
from certame.core.ports.ai import NoticeText
from certame.ingestion.grouping import generate_tender_id
from certame.ingestion.records import NoticeRecord
from certame.notices.deadlines import derive_challenge_deadline
from certame.notices.duplicates import SOURCE_RANKS, build_duplicate_key
from certame.notices.modalities import UNKNOWN_MODALITY_LABEL
from certame.notices.models import LIVE_STATUSES, Notice, SourceStatus
from certame.notices.portals import PNCP_NAME
from certame.notices.search_vector import index_notice
from certame.notices.statuses import derive_status
from certame.notices.titles import derive_title


def build_notice(record: NoticeRecord) -> Notice:
    """Return a new notice, alone in its tender and not yet listed."""
    now = get_now()
    defaults = {
        "portal": PNCP_NAME,
        "object": "",
        "agency": "",
        "modality": UNKNOWN_MODALITY_LABEL,
        "source_status": SourceStatus.PUBLISHED,
        "challenge_count": 0,
    }
    notice = Notice(
        **defaults | _get_stated_values(record, now),
        # Classifying now saves the classification job from rewriting the row and its indexes.
        **vars(classify_notice(record.object or "")),
        classification_version=get_classification_version(),
        tender_id=generate_tender_id(),
        is_listed=False,
        fetched_at=now,
    )
    derive_fields(notice, now)
    index_notice(notice, ())
    if notice.status in LIVE_STATUSES:
        notice.product_index = serialize_product_index(NoticeText(notice.object))
    return notice


def find_changes(notice: Notice, record: NoticeRecord, now: datetime) -> dict[str, object]:
    """Return the column values that `record` changes. A superseded record changes none."""
    if _is_superseded(record, notice, now):
        return {}
    values = _get_stated_values(record, now)
    if is_stored_version(notice, record, now):
        # A copy of the stored version only fills gaps.
        return {
            name: value for name, value in values.items() if value and not getattr(notice, name)
        }
    if record.is_object_truncated and notice.object.startswith((record.object or "").rstrip(". ")):
        values.pop("object", None)
    return {name: value for name, value in values.items() if value != getattr(notice, name)}


def is_stored_version(notice: Notice, record: NoticeRecord, now: datetime) -> bool:
    version = (record.source, record.source_updated_at)
    is_trusted = record.is_versioned and record.get_version_time() <= now
    return is_trusted and version == (notice.source, notice.source_updated_at)


def is_older_version(time: datetime | None, other_time: datetime | None, now: datetime) -> bool:
    """An absent time, or one in the future, says nothing about the order of two versions."""
    return time is not None and other_time is not None and time < other_time <= now


def derive_fields(notice: Notice, now: datetime) -> None:
    notice.title = (
        derive_title(notice.object, notice.municipality)
        or f"{notice.modality} {notice.number or notice.id}"
    )
    notice.status = derive_status(notice, now)
    notice.duplicate_key = build_duplicate_key(notice)
    derive_challenge_deadline(notice)


def _get_stated_values(record: NoticeRecord, now: datetime) -> dict[str, object]:
    values = record.get_stated_values()
    # Once the clock had passed it, a stored future time would supersede the changes made meanwhile.
    if record.source_updated_at and record.source_updated_at > now:
        del values["source_updated_at"]
    return values


def _is_superseded(record: NoticeRecord, notice: Notice, now: datetime) -> bool:
    if record.source != notice.source:
        return SOURCE_RANKS[record.source] < SOURCE_RANKS[notice.source]
    return is_older_version(record.source_updated_at, notice.source_updated_at, now)
