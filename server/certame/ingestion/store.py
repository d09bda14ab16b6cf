"""Stores batches of records. Storing a record again, or an older version, changes nothing."""

from collections import defaultdict
from collections.abc import Callable, Iterable

from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.core.services import Services
from certame.ingestion.change_set import NoticeChangeSet
from certame.ingestion.detail_queue import enqueue_fetches
from certame.ingestion.duplicate_lookup import build_unjoined_condition
from certame.ingestion.indexing import reindex_stored_notices
from certame.ingestion.merging import (
    build_notice,
    derive_fields,
    find_changes,
    is_older_version,
    is_stored_version,
)
from certame.ingestion.models import FetchKind
from certame.ingestion.records import NoticeRecord
from certame.notices.models import ChallengeSource, Notice
from certame.notices.search_vector import INDEXED_COLUMNS
from certame.notices.statuses import derive_status, find_expired_notice_ids
from certame.search.vocabulary import record_words

CLOSE_BATCH_SIZE = 500


def store_records(
    session: Session,
    records: Iterable[NoticeRecord],
    build_new_notice: Callable[[NoticeRecord], Notice] = build_notice,
) -> int:
    """Insert or update the notices of `records`, and return how many were new or changed.

    A caller that has built the notices in advance supplies them through `build_new_notice`.
    """
    records_by_id = _select_latest_records(records)
    if not records_by_id:
        return 0
    change_set = NoticeChangeSet(session)
    stored_notices = change_set.load_notices(build_any_condition(Notice.id, records_by_id))
    changed_notices, rewritten_notices, new_versions = [], [], []
    for record in records_by_id.values():
        notice = stored_notices.get(record.id)
        if notice is None:
            notice = build_new_notice(record)
            change_set.add_notice(notice)
            new_versions.append((record, notice))
            changed_notices.append(notice)
        elif changes := find_changes(notice, record, change_set.now):
            if not is_stored_version(notice, record, change_set.now):
                new_versions.append((record, notice))
            _update_notice(change_set, notice, changes)
            changed_notices.append(notice)
            if changes.keys() & INDEXED_COLUMNS:
                rewritten_notices.append(notice)

    reindex_stored_notices(session, rewritten_notices)
    record_words(
        session, {notice: () for notice in changed_notices if notice.id not in stored_notices}
    )
    change_set.save()
    _enqueue_details(session, new_versions)
    return len(changed_notices)


def close_expired_notices(session: Session) -> int:
    """Close one batch of the notices whose proposal period has ended, and return its size."""
    change_set = NoticeChangeSet(session)
    expired_ids = find_expired_notice_ids(session, change_set.now, CLOSE_BATCH_SIZE)
    notices = change_set.load_notices(build_any_condition(Notice.id, expired_ids))
    for notice in notices.values():
        notice.status = derive_status(notice, change_set.now)
        change_set.add_derived_events(notice, change_set.now)
    change_set.save()
    return len(notices)


def _select_latest_records(records: Iterable[NoticeRecord]) -> dict[str, NoticeRecord]:
    """Return the latest version of each notice. Where their times do not tell, the last one."""
    now = get_now()
    records_by_id: dict[str, NoticeRecord] = {}
    for record in records:
        previous = records_by_id.get(record.id, record)
        if not is_older_version(record.source_updated_at, previous.source_updated_at, now):
            records_by_id[record.id] = record
    return records_by_id


def join_stored_duplicates(services: Services) -> None:
    """Join the live duplicates that were stored under a stricter rule and have not changed."""
    with services.session_factory.begin() as session:
        change_set = NoticeChangeSet(session)
        change_set.save(set(change_set.load_notices(build_unjoined_condition()).values()))


def _update_notice(change_set: NoticeChangeSet, notice: Notice, changes: dict[str, object]) -> None:
    now = change_set.now
    for name, value in changes.items():
        setattr(notice, name, value)
    if "object" in changes:
        notice.classification_version = None
    if "proposal_deadline" in changes:
        # A challenge deadline that the portal or a document stated referred to the previous date.
        notice.challenge_deadline_source = ChallengeSource.ESTIMATE
        notice.document_challenge_deadline = None
    notice.fetched_at = now
    derive_fields(notice, now)
    change_set.add_derived_events(notice, min(notice.source_updated_at or now, now))


def _enqueue_details(session: Session, versions: list[tuple[NoticeRecord, Notice]]) -> None:
    """Queue ended notices too, last in the order: their items tell which results there are."""
    ids_by_queue = defaultdict(list)
    for record, notice in versions:
        ids_by_queue[record.source, FetchKind.DETAILS].append(notice.id)
        if record.original_source:
            for kind in FetchKind:
                ids_by_queue[record.original_source, kind].append(notice.id)
    for (portal, kind), notice_ids in ids_by_queue.items():
        enqueue_fetches(session, portal, kind, notice_ids)
