"""Sends the pushes that are due.

A claim counts the attempt and schedules the next one before anything is sent. No lock is held while
the gateway answers, and a killed worker's pushes are retried like failed ones.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    and_,
    delete,
    exists,
    select,
    update,
)
from sqlalchemy.orm import Session, sessionmaker

from certame.alerts.models import Alert, AlertKind, Device, PushDelivery
from certame.alerts.push_messages import DueAlert, build_push_message, group_alerts
from certame.core.clock import get_now
from certame.core.database import build_key_condition
from certame.core.leases import Lease
from certame.core.metrics import PUSHES
from certame.core.ports.push import PushOutcome, PushService
from certame.notices.models import Notice
from certame.notices.service import build_recently_stored_condition

DEVICE_BATCH_SIZE = 100
RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=15))
LEASE = Lease(PushDelivery.next_attempt_at, [*RETRY_DELAYS, None], PushDelivery.attempt_count)
# While new notices are being matched, a new match waits this long for others to share its push.
MAX_GROUPING_DELAY = timedelta(seconds=5)
MAX_BACKLOG_GROUPING_DELAY = timedelta(minutes=1)


def send_due_pushes(session_factory: sessionmaker[Session], push: PushService) -> None:
    while True:
        with session_factory.begin() as session:
            now = get_now()
            device_ids = _lock_due_devices(session, now, is_backlog=False)
            device_ids = device_ids or _lock_due_devices(session, now, is_backlog=True)
            if not device_ids:
                return
            alerts_by_device_id = _claim_deliveries(session, device_ids, now)
        groups = [
            group for alerts in alerts_by_device_id.values() for group in group_alerts(alerts)
        ]
        outcomes = push.send([build_push_message(group) for group in groups])
        with session_factory.begin() as session:
            _record_outcomes(session, groups, outcomes)


def remove_expired_deliveries(session: Session) -> None:
    """Delete the deliveries that used up their attempts or are no longer relevant."""
    session.execute(
        delete(PushDelivery).where(
            PushDelivery.next_attempt_at.is_(None),
            PushDelivery.alert_id == Alert.id,
            Alert.push_expires_at <= get_now(),
        )
    )


def _lock_due_devices(session: Session, now: datetime, *, is_backlog: bool) -> Sequence[UUID]:
    """Lock whole devices, so that two workers never split the alerts of one shared push."""
    due_device_ids = select(PushDelivery.device_id).where(
        PushDelivery.next_attempt_at <= now, PushDelivery.is_backlog == is_backlog
    )
    is_recent = build_recently_stored_condition()
    is_being_matched = Notice.is_match_pending & (~is_recent if is_backlog else is_recent)
    if session.scalar(select(exists().where(is_being_matched))):
        max_delay = MAX_BACKLOG_GROUPING_DELAY if is_backlog else MAX_GROUPING_DELAY
        due_device_ids = due_device_ids.join(Alert).where(
            (Alert.kind != AlertKind.NEW_MATCH) | (Alert.created_at <= now - max_delay)
        )
    return session.scalars(
        select(Device.auth_session_id)
        .where(Device.auth_session_id.in_(due_device_ids))
        .limit(DEVICE_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()


def _claim_deliveries(
    session: Session, device_ids: Sequence[UUID], now: datetime
) -> dict[UUID, list[DueAlert]]:
    claimed = (
        update(PushDelivery)
        .where(
            PushDelivery.device_id.in_(device_ids),
            PushDelivery.next_attempt_at <= now,
            PushDelivery.alert_id == Alert.id,
        )
        .values(LEASE.build_values(can_retry=_build_relevance_condition(now)))
        .returning(PushDelivery.device_id, PushDelivery.alert_id)
        .cte()
    )
    rows = session.execute(
        select(Device, Alert)
        .join(claimed, claimed.c.device_id == Device.auth_session_id)
        .join(Alert, Alert.id == claimed.c.alert_id)
        .where(_build_relevance_condition(now))
        .order_by(Alert.created_at, Alert.id)
    )
    alerts_by_device_id = defaultdict(list)
    for device, alert in rows:
        alerts_by_device_id[device.auth_session_id].append(DueAlert(device, alert))
    return alerts_by_device_id


def _build_relevance_condition(now: datetime) -> ColumnElement[bool]:
    return and_(~Alert.read, Alert.push_expires_at > now)


def _record_outcomes(
    session: Session, groups: list[list[DueAlert]], outcomes: list[PushOutcome]
) -> None:
    sent_alerts: list[DueAlert] = []
    invalid_tokens = set()
    for group, outcome in zip(groups, outcomes, strict=True):
        PUSHES.labels(outcome).inc()
        if outcome is PushOutcome.ACCEPTED:
            sent_alerts += group
        elif outcome is PushOutcome.INVALID_TOKEN:
            invalid_tokens.add(group[0].device.token)
    sent_keys = [(due.device.auth_session_id, due.alert.id) for due in sent_alerts]
    is_sent = build_key_condition((PushDelivery.device_id, PushDelivery.alert_id), sent_keys)
    session.execute(delete(Device).where(Device.token.in_(invalid_tokens)))
    session.execute(delete(PushDelivery).where(is_sent))
