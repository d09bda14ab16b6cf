"""Stores the items, files and challenges of notices. Storing them again changes nothing."""

import re
from collections.abc import Mapping
from dataclasses import replace
from datetime import datetime
from itertools import chain

from sqlalchemy.orm import Session

from certame.awards.changes import mark_result_changes
from certame.core.database import build_any_condition
from certame.core.text import fold_accents
from certame.ingestion.change_set import NoticeChangeSet
from certame.ingestion.files import replace_files
from certame.ingestion.indexing import reindex_notices
from certame.ingestion.items import load_items, replace_items, summarize_benefit
from certame.ingestion.records import ItemRecord, NoticeDetails
from certame.ingestion.store import store_records
from certame.notices.models import (
    ChallengeSource,
    ItemOutcome,
    Notice,
    NoticeEvent,
    NoticeEventType,
    SourceStatus,
)
from certame.notices.statuses import derive_status
from certame.price_sheets.card_values import refresh_bid_values

RULING_PATTERN = re.compile("resp|julga|decis|parecer|analise|despacho")


def store_details(session: Session, details_by_notice: Mapping[str, NoticeDetails]) -> None:
    records = [details.record for details in details_by_notice.values() if details.record]
    store_records(session, records)

    change_set = NoticeChangeSet(session)
    notices = change_set.load_notices(build_any_condition(Notice.id, details_by_notice))
    tenders = change_set.load_tenders()
    stored_items = load_items(session, notices)
    changed_items, rewritten_items = {}, {}
    file_events = []
    for notice in notices.values():
        details = details_by_notice[notice.id]
        items = _keep_lot_numbers(
            _sort_distinct_items(details.items or []), stored_items[notice.id]
        )
        if items and items != stored_items[notice.id]:
            changed_items[notice.id] = items
            if _drop_outcomes(items) != _drop_outcomes(stored_items[notice.id]):
                rewritten_items[notice] = items
                _apply_items(notice, items)
        elif details.items is not None and notice.item_count is None:
            notice.item_count = 0
        if details.is_withdrawn:
            _withdraw_notice(notice, change_set.now)
        members = tenders[notice.tender_id]
        challenge_title = _apply_challenges(change_set, notice, members, details)
        if details.attachments is not None:
            events = replace_files(notice, details.attachments, members, change_set.now)
            # A new challenge has its own event.
            file_events += [event for event in events if event.detail != challenge_title]
    reindex_notices(session, rewritten_items)

    for notice in filter(session.is_modified, chain.from_iterable(tenders.values())):
        notice.fetched_at = change_set.now
        notice.status = derive_status(notice, change_set.now)
        change_set.add_derived_events(notice, change_set.now)
    change_set.save()
    session.add_all(file_events)
    replace_items(session, changed_items)
    refresh_bid_values(session, [notices[notice_id].tender_id for notice_id in changed_items])
    mark_result_changes(
        session,
        [
            notice_id
            for notice_id, items in changed_items.items()
            if _collect_outcomes(items) != _collect_outcomes(stored_items[notice_id])
        ],
    )


def _collect_outcomes(items: list[ItemRecord]) -> set[tuple[int, ItemOutcome | None]]:
    return {(item.number, item.outcome) for item in items if item.outcome or item.is_cancelled}


def _drop_outcomes(items: list[ItemRecord]) -> list[ItemRecord]:
    """An outcome changes neither the classification nor the matches."""
    return [replace(item, outcome=None) if item.outcome else item for item in items]


def _keep_lot_numbers(items: list[ItemRecord], stored_items: list[ItemRecord]) -> list[ItemRecord]:
    """PNCP's item lacks the lot that Compras.gov.br stated for it."""
    lot_numbers = {item.number: item.lot_number for item in stored_items if item.lot_number}
    return [
        replace(item, lot_number=item.lot_number or lot_numbers[item.number])
        if item.number in lot_numbers
        else item
        for item in items
    ]


def _sort_distinct_items(items: list[ItemRecord]) -> list[ItemRecord]:
    items_by_number = {item.number: item for item in items}
    return [items_by_number[number] for number in sorted(items_by_number)]


def _apply_items(notice: Notice, items: list[ItemRecord]) -> None:
    notice.item_count = len(items)
    notice.small_business_benefit = summarize_benefit(items)
    notice.classification_version = None
    notice.is_match_pending = True


def _apply_challenges(
    change_set: NoticeChangeSet, notice: Notice, members: list[Notice], details: NoticeDetails
) -> str | None:
    """Apply the challenges that `notice` reports to its whole tender. Return a new one's title."""
    titles = details.challenge_titles or []
    # A ruling is no new challenge, but it can be the only evidence of one.
    challenge_titles = [
        title for title in titles if not RULING_PATTERN.search(fold_accents(title))
    ] or titles[:1]
    new_title = None
    for member in members:
        if details.challenge_deadline:
            member.challenge_deadline = details.challenge_deadline
            member.is_challenge_deadline_estimated = False
            member.challenge_deadline_source = ChallengeSource.PORTAL
        if len(challenge_titles) > member.challenge_count:
            member.challenge_count = len(challenge_titles)
            new_title = challenge_titles[-1]
            file = {file.title: file for file in details.attachments or []}.get(new_title)
            event = NoticeEvent(
                notice_id=member.id,
                type=NoticeEventType.CHALLENGE,
                detail=new_title,
                attachment_id=file.id if file and member is notice else None,
                at=min((file and file.published_at) or change_set.now, change_set.now),
            )
            change_set.add_event(event)
    return new_title


def _withdraw_notice(notice: Notice, now: datetime) -> None:
    if notice.source_status is not SourceStatus.WITHDRAWN:
        notice.source_status = SourceStatus.WITHDRAWN
        # A list that still holds the notice is then older, and cannot restore it.
        notice.source_updated_at = now
