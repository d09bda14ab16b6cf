"""Creates alerts and their push deliveries."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from operator import itemgetter
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Text, cast, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.accounts.models import AuthSession
from certame.alerts.drafts import AlertDraft
from certame.alerts.models import Alert, Device, DisabledAlertKind, PushDelivery
from certame.core.bulk_insert import build_bulk_insert
from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.organizations.models import Member, MemberStatus, Organization

MAX_PUSH_AGE = timedelta(hours=24)


@dataclass(frozen=True)
class Recipient:
    user_id: UUID
    disabled_kinds: Collection[str]

    def accepts_draft(self, draft: AlertDraft) -> bool:
        is_addressed = draft.user_ids is None or self.user_id in draft.user_ids
        return is_addressed and draft.kind not in self.disabled_kinds


def create_alerts(
    session: Session, drafts: Sequence[AlertDraft], *, is_backlog: bool = False
) -> int:
    """Give each eligible member one alert per draft, and return the number of new alerts.

    The push deliveries are written in the same transaction. Any number of drafts takes three
    statements.
    """
    if not drafts:
        return 0
    now = get_now()
    recipients_by_org_id = _load_recipients(session, {draft.org_id for draft in drafts})
    rows = [
        _build_row(draft, recipient, now)
        for draft in drafts
        for recipient in recipients_by_org_id[draft.org_id]
        if recipient.accepts_draft(draft)
    ]
    alert_ids = _insert_alerts(session, rows)
    if alert_ids:
        _insert_deliveries(session, alert_ids, is_backlog=is_backlog)
    return len(alert_ids)


def _load_recipients(session: Session, org_ids: set[UUID]) -> dict[UUID, list[Recipient]]:
    disabled_kinds = (
        select(func.array_agg(cast(DisabledAlertKind.kind, Text)))
        .where(DisabledAlertKind.user_id == Member.user_id)
        .scalar_subquery()
    )
    rows = session.execute(
        select(Member.org_id, Member.user_id, disabled_kinds)
        .join(Organization, Organization.id == Member.org_id)
        .where(
            ~Organization.is_suspended,
            build_any_condition(Member.org_id, org_ids),
            Member.status == MemberStatus.ACTIVE,
        )
        # Omits a member who is being removed, which would otherwise violate the foreign key.
        .with_for_update(read=True, key_share=True, of=Member)
    )
    recipients_by_org_id = defaultdict(list)
    for org_id, user_id, kinds in rows:
        recipients_by_org_id[org_id].append(Recipient(user_id, kinds or ()))
    return recipients_by_org_id


def _build_row(draft: AlertDraft, recipient: Recipient, now: datetime) -> dict[str, Any]:
    max_push_time = now + MAX_PUSH_AGE
    return {
        "id": uuid4(),
        "user_id": recipient.user_id,
        "org_id": draft.org_id,
        "kind": draft.kind,
        "target_id": draft.target_id,
        "opportunity_id": draft.opportunity_id,
        "content": draft.content.model_dump(exclude_defaults=True),
        "actor_id": draft.actor_id,
        "deduplication_key": draft.deduplication_key,
        "read": draft.is_silent,
        "created_at": now,
        "push_expires_at": min(draft.expires_at or max_push_time, max_push_time),
    }


def _insert_alerts(session: Session, rows: list[dict[str, Any]]) -> list[UUID]:
    # Two transactions that insert the same keys in the same order cannot deadlock.
    rows.sort(key=itemgetter("deduplication_key", "org_id", "user_id"))
    statement = build_bulk_insert(Alert, rows).on_conflict_do_nothing()
    return list(session.scalars(statement.returning(Alert.id)))


def _insert_deliveries(session: Session, alert_ids: list[UUID], *, is_backlog: bool) -> None:
    deliveries = (
        select(Device.auth_session_id, Alert.id, Alert.created_at, literal(is_backlog))
        .join(AuthSession, AuthSession.id == Device.auth_session_id)
        .join(Alert, Alert.user_id == AuthSession.user_id)
        .where(build_any_condition(Alert.id, alert_ids), ~Alert.read)
        # Skips a device that is signing out, which would otherwise violate the foreign key.
        .with_for_update(read=True, key_share=True, of=Device)
    )
    column_names = ["device_id", "alert_id", "next_attempt_at", "is_backlog"]
    session.execute(insert(PushDelivery).from_select(column_names, deliveries))
