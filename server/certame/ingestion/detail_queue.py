"""The queue of notices whose items, files or record are to be read."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, literal, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, undefer

from certame.board.models import OPEN_STAGES, Opportunity
from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.core.leases import Lease
from certame.ingestion.models import DetailFetch, FetchKind
from certame.matching.models import Match
from certame.notices.locks import lock_notice_writes
from certame.notices.models import LIVE_STATUSES, DetailRequest, Notice, NoticeStatus

CLAIM_BATCH_SIZE = 10
# A lease doubles with each attempt, and so is also the backoff after a failure.
LEASE_DURATIONS = [timedelta(minutes=5) * 2**attempt_count for attempt_count in range(9)]
LEASE = Lease(DetailFetch.due_at, LEASE_DURATIONS, DetailFetch.attempt_count)
# A fetch that is still leased after this long has probably failed.
MAX_BATCH_DURATION = timedelta(minutes=1)
BOARDED_RECHECK_INTERVAL = timedelta(hours=1)
MATCHED_RECHECK_INTERVAL = timedelta(days=1)
# A deleted notice never gets items, and is requested each time that it is opened.
MIN_REQUESTED_FETCH_INTERVAL = timedelta(hours=1)


def enqueue_fetches(
    session: Session, portal: str, kind: FetchKind, notice_ids: Collection[str]
) -> None:
    _enqueue_notices(session, portal, kind, build_any_condition(Notice.id, notice_ids))


def schedule_rechecks(
    session: Session, portal: str, kind: FetchKind, is_on_portal: ColumnElement[bool]
) -> None:
    """Queue the boarded and the matched notices again, because no list reports a deleted one."""
    lock_notice_writes(session)
    for condition, interval in (
        (
            build_boarded_condition() & (Notice.status != NoticeStatus.REVOKED),
            BOARDED_RECHECK_INTERVAL,
        ),
        (_build_matched_condition(), MATCHED_RECHECK_INTERVAL),
    ):
        is_due = is_on_portal & condition & ~_build_current_condition(portal, kind, interval)
        _enqueue_notices(session, portal, kind, is_due, is_recheck=True)


def claim_fetches(
    session: Session, portal: str, kind: FetchKind = FetchKind.DETAILS
) -> list[tuple[DetailFetch, Notice]]:
    """Lease a batch: opened notices first, then boarded, matched and other live ones.

    Rechecks and ended notices come last, those with a match first.
    """
    requested_ids = session.scalars(select(DetailRequest.notice_id)).all()
    is_requested = build_any_condition(Notice.id, requested_ids)
    if kind is FetchKind.DETAILS:
        is_current = _build_current_condition(portal, kind, MIN_REQUESTED_FETCH_INTERVAL)
        needs_queueing = is_requested & (Notice.source == portal) & ~is_current
        _enqueue_notices(session, portal, kind, needs_queueing)

    now = get_now()
    longest_due, newest = DetailFetch.due_at.asc(), Notice.published_at.desc()
    # The first three take half of a batch at most, so they cannot starve the newest notices.
    priorities = (
        (is_requested, longest_due, CLAIM_BATCH_SIZE // 2),
        (build_boarded_condition(), longest_due, CLAIM_BATCH_SIZE // 2),
        (_build_matched_condition() & ~DetailFetch.is_recheck, newest, CLAIM_BATCH_SIZE // 2),
        (Notice.status.in_(LIVE_STATUSES) & ~DetailFetch.is_recheck, newest, CLAIM_BATCH_SIZE),
        (build_ever_matched_condition(), longest_due, CLAIM_BATCH_SIZE),
        (true(), longest_due, CLAIM_BATCH_SIZE),
    )
    claims: list[tuple[DetailFetch, Notice]] = []
    for condition, order, max_claim_count in priorities:
        if len(claims) == CLAIM_BATCH_SIZE:
            break
        statement = (
            select(DetailFetch, Notice)
            .join(Notice)
            .options(undefer(Notice.attachments))
            .where(DetailFetch.portal == portal, DetailFetch.kind == kind)
            .where(DetailFetch.due_at <= now, condition)
            .order_by(order)
            .limit(max_claim_count - len(claims))
        )
        claims += ((fetch, notice) for fetch, notice in LEASE.acquire(session, statement))
    return claims


def has_urgent_fetches(session: Session, portal: str) -> bool:
    """Return whether the items of a new or changed open notice are waiting or being read."""
    now = get_now()
    lease_end = now + LEASE_DURATIONS[0]
    is_being_read = (DetailFetch.attempt_count == 1) & DetailFetch.due_at.between(
        lease_end - MAX_BATCH_DURATION, lease_end
    )
    is_urgent = exists().where(
        DetailFetch.notice_id == Notice.id,
        DetailFetch.portal == portal,
        DetailFetch.kind == FetchKind.DETAILS,
        ~DetailFetch.is_recheck,
        (DetailFetch.due_at <= now) | is_being_read,
        Notice.status.in_(LIVE_STATUSES),
    )
    return bool(session.scalar(select(is_urgent)))


def complete_fetch(session: Session, fetch: DetailFetch) -> None:
    """End the lease of `fetch`, unless the notice changed and was queued again meanwhile."""
    session.execute(
        update(DetailFetch)
        .filter_by(notice_id=fetch.notice_id, portal=fetch.portal, kind=fetch.kind)
        .filter_by(due_at=fetch.due_at)
        .values(due_at=None, is_recheck=False, attempt_count=0, completed_at=get_now())
    )
    if fetch.kind is FetchKind.DETAILS:
        session.execute(delete(DetailRequest).filter_by(notice_id=fetch.notice_id))


def _enqueue_notices(
    session: Session,
    portal: str,
    kind: FetchKind,
    condition: ColumnElement[bool],
    *,
    is_recheck: bool = False,
) -> None:
    values = {"due_at": get_now(), "is_recheck": is_recheck, "attempt_count": 0}
    key_columns = (Notice.id, literal(portal), literal(kind, DetailFetch.kind.type))
    rows = select(*key_columns, *map(literal, values.values())).where(condition)
    session.execute(
        insert(DetailFetch)
        .from_select(["notice_id", "portal", "kind", *values], rows)
        .on_conflict_do_update(index_elements=["notice_id", "portal", "kind"], set_=values)
    )


def _build_current_condition(
    portal: str, kind: FetchKind, interval: timedelta
) -> ColumnElement[bool]:
    """Match the notices whose fetch is pending, or was completed within `interval`."""
    return exists().where(
        DetailFetch.notice_id == Notice.id,
        DetailFetch.portal == portal,
        DetailFetch.kind == kind,
        DetailFetch.due_at.is_not(None) | (DetailFetch.completed_at > get_now() - interval),
    )


def build_boarded_condition() -> ColumnElement[bool]:
    is_open = Opportunity.stage.in_(OPEN_STAGES)
    return Notice.tender_id.in_(select(Opportunity.tender_id).where(is_open))


def _build_matched_condition() -> ColumnElement[bool]:
    return Notice.is_listed & Notice.status.in_(LIVE_STATUSES) & build_ever_matched_condition()


def build_ever_matched_condition() -> ColumnElement[bool]:
    return Notice.tender_id.in_(select(Match.tender_id))
