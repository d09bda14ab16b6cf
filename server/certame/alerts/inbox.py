"""A user's alerts, from all of their organizations."""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from certame.alerts.models import Alert
from certame.alerts.schemas import AlertResponse
from certame.alerts.texts import format_alert
from certame.core.clock import get_now
from certame.core.errors import NotFoundError
from certame.core.pagination import Page, fetch_page

# The badge shows 99+ from here on, so counting further is wasted work.
MAX_UNREAD_COUNT = 100
RETENTION_PERIOD = timedelta(days=365)
REMOVAL_BATCH_SIZE = 5000


def list_alerts(
    session: Session, user_id: UUID, is_unread_only: bool, cursor: str | None, limit: int
) -> Page[AlertResponse]:
    statement = select(Alert).where(Alert.user_id == user_id)
    return fetch_page(
        session,
        statement.where(~Alert.read) if is_unread_only else statement,
        sort_columns=[Alert.created_at, Alert.id],
        cursor=cursor,
        create_item=describe_alert,
        limit=limit,
    )


def describe_alert(alert: Alert) -> AlertResponse:
    text = format_alert(alert)
    return AlertResponse(
        id=alert.id,
        user_id=alert.user_id,
        org_id=alert.org_id,
        kind=alert.kind,
        target_id=alert.target_id,
        opportunity_id=alert.opportunity_id,
        attachment_id=alert.content.get("attachment_id"),
        title=text.title,
        body=text.body,
        read=alert.read,
        created_at=alert.created_at,
        **asdict(text),
    )


def count_unread_alerts(session: Session, user_id: UUID) -> int:
    unread = select(Alert.id).where(Alert.user_id == user_id, ~Alert.read).limit(MAX_UNREAD_COUNT)
    return session.execute(select(func.count()).select_from(unread.subquery())).scalar_one()


def mark_alert_read(session: Session, user_id: UUID, alert_id: UUID) -> None:
    statement = update(Alert).filter_by(id=alert_id, user_id=user_id).values(read=True)
    if session.scalar(statement.returning(Alert.id)) is None:
        raise NotFoundError("alert", alert_id)


def mark_all_alerts_read(session: Session, user_id: UUID) -> None:
    session.execute(update(Alert).where(Alert.user_id == user_id, ~Alert.read).values(read=True))


def remove_old_alerts(session: Session) -> int:
    old_ids = (
        select(Alert.id)
        .where(Alert.created_at < get_now() - RETENTION_PERIOD)
        .limit(REMOVAL_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    statement = delete(Alert).where(Alert.id.in_(old_ids)).returning(Alert.id)
    return len(session.scalars(statement).all())
