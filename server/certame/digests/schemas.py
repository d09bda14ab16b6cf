from enum import StrEnum

from certame.core.schemas import RequestModel, ResponseModel


class DigestPreference(ResponseModel):
    is_enabled: bool


class DigestPreferenceRequest(RequestModel):
    is_enabled: bool


class AppScreen(StrEnum):
    """The first segment of a `certame://` link."""

    NOTICE = "notices"
    OPPORTUNITY = "opportunities"
    DOCUMENT = "documents"
    FEED = "feed"
    AGENDA = "agenda"
    ALERTS = "alerts"
