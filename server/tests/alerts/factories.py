from dataclasses import replace

from sqlalchemy import select

from certame.alerts.drafts import build_new_match_draft
from certame.alerts.inbox import describe_alert
from certame.alerts.models import Alert, Device
from certame.alerts.service import create_alerts
from tests.factories import save_row


def build_draft(org_id, number=1, **values):
    draft = build_new_match_draft(
        org_id=org_id,
        notice_id=f"notice-{number}",
        tender_id=f"tender-{number}",
        notice_title="Materiais de limpeza",
        agency="Município de Botucatu",
        score=85,
    )
    return replace(draft, **values)


def store_alerts(session, org_id, numbers=(1,), **values):
    alert_count = create_alerts(
        session, [build_draft(org_id, number, **values) for number in numbers]
    )
    session.commit()
    return alert_count


def read_alerts(session):
    """Return the alerts of every user, as their inboxes show them."""
    session.flush()
    statement = select(Alert).execution_options(populate_existing=True)
    return [describe_alert(alert) for alert in session.scalars(statement)]


def create_device(session, actor, token="device-token"):
    return save_row(
        session, Device(auth_session_id=actor.auth_session_id, token=token, platform="android")
    )
