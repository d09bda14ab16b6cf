"""The queue of the items whose results are to be read from PNCP."""

from collections.abc import Mapping
from datetime import timedelta
from enum import IntEnum

from sqlalchemy import select, true, update
from sqlalchemy.orm import Session

from certame.awards.store import SALE_MODALITY_CODES
from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.core.leases import Lease
from certame.ingestion.detail_queue import (
    LEASE_DURATIONS,
    build_boarded_condition,
    build_ever_matched_condition,
)
from certame.ingestion.models import ResultFetch
from certame.ingestion.records import ItemState
from certame.notices.models import LIVE_STATUSES, Notice

LEASE = Lease(ResultFetch.due_at, LEASE_DURATIONS, ResultFetch.attempt_count)
BOARDED_RECHECK_INTERVAL = timedelta(days=1)
# On a slow day the queue of new notices is never empty, and a team waits for its outcome.
MAX_BOARDED_DEFERRAL = timedelta(hours=1)


class Priority(IntEnum):
    """A recheck follows a change of the notice, since a result can change without its item."""

    MATCHED = 0
    MATCHED_RECHECK = 1
    OTHER = 2
    OTHER_RECHECK = 3


def enqueue_result_fetches(
    session: Session, notice: Notice, item_states: Mapping[int, ItemState]
) -> None:
    """Queue the items that can have a result which was not read in this version of `notice`."""
    if not item_states or notice.modality_code in SALE_MODALITY_CODES:
        return
    statement = select(ResultFetch).filter_by(notice_id=notice.id).with_for_update()
    fetches = {fetch.item_number: fetch for fetch in session.scalars(statement)}
    is_over = notice.status not in LIVE_STATUSES
    for number, state in item_states.items():
        can_have_result = is_over if state.has_result is None else state.has_result
        if number not in fetches and can_have_result:
            fetches[number] = ResultFetch(notice_id=notice.id, item_number=number)
    if not fetches:
        return

    is_matched = session.scalar(
        select(build_ever_matched_condition()).where(Notice.id == notice.id)
    )
    for number in fetches.keys() & item_states.keys():
        fetch, state = fetches[number], item_states[number]
        if fetch.item_version != state.version:
            fetch.priority = Priority.MATCHED if is_matched else Priority.OTHER
        elif fetch.notice_version == notice.source_updated_at:
            continue
        elif fetch.due_at is None:
            fetch.priority = Priority.MATCHED_RECHECK if is_matched else Priority.OTHER_RECHECK
        fetch.item_version, fetch.notice_version = state.version, notice.source_updated_at
        fetch.is_result_expected = bool(state.has_result)
        fetch.due_at = min(fetch.due_at or get_now(), get_now())
        fetch.attempt_count = 0
        session.add(fetch)


def schedule_result_rechecks(session: Session) -> None:
    """Queue the results of the boarded tenders again, in case no update time showed a change."""
    now = get_now()
    session.execute(
        update(ResultFetch)
        .where(ResultFetch.notice_id.in_(select(Notice.id).where(build_boarded_condition())))
        .where(ResultFetch.due_at.is_(None))
        .where(ResultFetch.completed_at <= now - BOARDED_RECHECK_INTERVAL)
        .values(due_at=now, priority=Priority.OTHER_RECHECK)
    )


def claim_result_fetch(session: Session, *, is_deferred: bool) -> ResultFetch | None:
    """Lease one item: of a boarded tender, or else of a matched one, or else of any other.

    With `is_deferred`, lease only an item of a boarded tender that is overdue.
    """
    now = get_now()
    boarded_ids = select(Notice.id).where(build_boarded_condition())
    # As an array, the few boarded notices are looked up instead of the whole queue being scanned.
    is_boarded = build_any_condition(ResultFetch.notice_id, boarded_ids)
    is_overdue = ResultFetch.due_at <= now - MAX_BOARDED_DEFERRAL
    for condition in [is_boarded & is_overdue] if is_deferred else [is_boarded, true()]:
        statement = (
            select(ResultFetch)
            .where(ResultFetch.due_at <= now, condition)
            .order_by(ResultFetch.priority, ResultFetch.due_at)
            .limit(1)
        )
        if rows := LEASE.acquire(session, statement):
            fetch: ResultFetch = rows[0][0]
            return fetch
    return None


def complete_result_fetch(session: Session, fetch: ResultFetch, *, has_answer: bool) -> None:
    """End the lease of `fetch`, unless the item changed and was queued again meanwhile."""
    session.execute(
        update(ResultFetch)
        .filter_by(notice_id=fetch.notice_id, item_number=fetch.item_number, due_at=fetch.due_at)
        .values(due_at=None, attempt_count=0, completed_at=get_now())
        .values(has_answer=has_answer or fetch.has_answer)
    )
