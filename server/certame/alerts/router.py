from uuid import UUID

from fastapi import APIRouter

from certame.accounts.authentication import AuthSessionId, CurrentUser
from certame.alerts import devices, inbox, preferences
from certame.alerts.models import AlertKind
from certame.alerts.push_gateway import NullPushService
from certame.alerts.schemas import (
    AlertPreferenceRequest,
    AlertPreferences,
    AlertResponse,
    DeviceRequest,
    UnreadAlertCount,
)
from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
def list_alerts(
    user: CurrentUser,
    session: DatabaseSession,
    is_unread_only: bool = False,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[AlertResponse]:
    return inbox.list_alerts(session, user.id, is_unread_only, cursor, limit)


@router.get("/alerts/unread-count")
def count_unread_alerts(user: CurrentUser, session: DatabaseSession) -> UnreadAlertCount:
    return UnreadAlertCount(count=inbox.count_unread_alerts(session, user.id))


@router.post("/alerts/read", status_code=204)
def mark_all_alerts_read(user: CurrentUser, session: DatabaseSession) -> None:
    inbox.mark_all_alerts_read(session, user.id)


@router.post("/alerts/{alert_id}/read", status_code=204)
def mark_alert_read(alert_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    inbox.mark_alert_read(session, user.id, alert_id)


@router.get("/alert-preferences")
def get_alert_preferences(
    user: CurrentUser, session: DatabaseSession, services: AppServices
) -> AlertPreferences:
    return AlertPreferences(
        disabled_kinds=preferences.list_disabled_kinds(session, user.id),
        is_push_available=not isinstance(services.push, NullPushService),
    )


@router.put("/alert-preferences/{kind}", status_code=204)
def set_alert_preference(
    kind: AlertKind, body: AlertPreferenceRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    preferences.set_kind_enabled(session, user.id, kind, body.is_enabled)


@router.put("/devices/current", status_code=204)
def register_device(
    body: DeviceRequest,
    auth_session_id: AuthSessionId,
    _user: CurrentUser,
    session: DatabaseSession,
) -> None:
    devices.register_device(session, auth_session_id, body)
