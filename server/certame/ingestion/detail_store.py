"""Stores the items, files and challenges of notices. Storing them again changes nothing."""

import re
from collections.abc import Mapping
from datetime import datetime
from itertools import chain

from sqlalchemy.orm import Session

from certame.core.text import fold_accents
from certame.ingestion.change_set import NoticeChangeSet, build_any_condition
from certame.ingestion.indexing import reindex_notices
from certame.ingestion.items import load_items, replace_items, summarize_benefit
from certame.ingestion.records import ItemRecord, NoticeDetails
from certame.ingestion.store import store_records
from certame.notices.models import Notice, NoticeEvent, NoticeEventType, SourceStatus
from certame.notices.statuses import derive_status

RULING_PATTERN = re.compile("resp|julga|decis|parecer|analise|despacho")


def store_details(session: Session, details_by_notice: Mapping[str, NoticeDetails]) -> None:
    records = [details.record for details in details_by_notice.values() if details.record]
    store_records(session, records)

    change_set = NoticeChangeSet(session)
    notices = change_set.load_notices(build_any_condition(Notice.id, details_by_notice))
    tenders = change_set.load_tenders()
    stored_items = load_items(session, notices)
    changed_items = {}
    for notice in notices.values():
        details = details_by_notice[notice.id]
        items = _sort_distinct_items(details.items or [])
        if items and items != stored_items[notice.id]:
            changed_items[notice.id] = items
            _apply_items(notice, items)
        elif details.items is not None and notice.item_count is None:
            notice.item_count = 0
        if details.attachments:
            notice.attachments = [file.model_dump(mode="json") for file in details.attachments]
        if details.is_withdrawn:
            _withdraw_notice(notice, change_set.now)
        # A challenge concerns the tender, whichever of its records reports it.
        for member in tenders[notice.tender_id]:
            _apply_challenges(change_set, member, details)
    reindex_notices(session, {notices[key]: items for key, items in changed_items.items()})

    for notice in filter(session.is_modified, chain.from_iterable(tenders.values())):
        notice.fetched_at = change_set.now
        notice.status = derive_status(notice, change_set.now)
        change_set.add_derived_events(notice, change_set.now)
    change_set.save()
    replace_items(session, changed_items)


def _sort_distinct_items(items: list[ItemRecord]) -> list[ItemRecord]:
    items_by_number = {item.number: item for item in items}
    return [items_by_number[number] for number in sorted(items_by_number)]


def _apply_items(notice: Notice, items: list[ItemRecord]) -> None:
    notice.item_count = len(items)
    notice.small_business_benefit = summarize_benefit(items)
    notice.classification_version = None
    notice.is_match_pending = True


def _apply_challenges(change_set: NoticeChangeSet, notice: Notice, details: NoticeDetails) -> None:
    if details.challenge_deadline:
        notice.challenge_deadline = details.challenge_deadline
        notice.is_challenge_deadline_estimated = False
    titles = details.challenge_titles or []
    # A ruling is no new challenge, but it can be the only evidence of one.
    challenge_titles = [
        title for title in titles if not RULING_PATTERN.search(fold_accents(title))
    ] or titles[:1]
    if len(challenge_titles) <= notice.challenge_count:
        return
    notice.challenge_count = len(challenge_titles)
    title = challenge_titles[-1]
    publication_times = {file.title: file.published_at for file in details.attachments or []}
    at = min(publication_times.get(title) or change_set.now, change_set.now)
    change_set.add_event(
        NoticeEvent(notice_id=notice.id, type=NoticeEventType.CHALLENGE, detail=title, at=at)
    )


def _withdraw_notice(notice: Notice, now: datetime) -> None:
    if notice.source_status is not SourceStatus.WITHDRAWN:
        notice.source_status = SourceStatus.WITHDRAWN
        # A list that still holds the notice is then older, and cannot bring it back.
        notice.source_updated_at = now
