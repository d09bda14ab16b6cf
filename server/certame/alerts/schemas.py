from datetime import datetime
from uuid import UUID

from pydantic import Field

from certame.alerts.models import AlertKind
from certame.core.ports.push import DevicePlatform
from certame.core.schemas import RequestModel, ResponseModel


class AlertResponse(ResponseModel):
    id: UUID
    user_id: UUID
    org_id: UUID
    kind: AlertKind
    target_id: str
    opportunity_id: UUID | None
    attachment_id: str | None = Field(description="The file of the notice that the alert opens.")
    title: str = Field(description="`headline` and `organization_name`.")
    body: str = Field(description="`subject` and `details`.")
    headline: str
    organization_name: str
    subject: str = Field(description="The title of the notice or the document.")
    details: str
    read: bool
    created_at: datetime


class UnreadAlertCount(ResponseModel):
    count: int = Field(description="At most 100.")


class AlertPreferences(ResponseModel):
    disabled_kinds: list[AlertKind]
    is_push_available: bool = Field(description="False on a server that has no push gateway.")


class AlertPreferenceRequest(RequestModel):
    is_enabled: bool


class DeviceRequest(RequestModel):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$")
    platform: DevicePlatform
