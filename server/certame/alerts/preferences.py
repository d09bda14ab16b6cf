from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.alerts.models import AlertKind, DisabledAlertKind


def list_disabled_kinds(session: Session, user_id: UUID) -> list[AlertKind]:
    statement = select(DisabledAlertKind.kind).filter_by(user_id=user_id)
    return list(session.scalars(statement.order_by(DisabledAlertKind.kind)))


def set_kind_enabled(session: Session, user_id: UUID, kind: AlertKind, is_enabled: bool) -> None:
    key = {"user_id": user_id, "kind": kind}
    if is_enabled:
        session.execute(delete(DisabledAlertKind).filter_by(**key))
    else:
        session.execute(insert(DisabledAlertKind).values(key).on_conflict_do_nothing())
