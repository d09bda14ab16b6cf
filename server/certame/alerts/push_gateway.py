"""PushService over the HTTP API of a Gorush gateway."""

import re
from collections.abc import Sequence
from typing import Any

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from certame.core.ports.push import DevicePlatform, PushMessage, PushOutcome, PushService
from certame.core.settings import APPLICATION_ID, Settings

ANDROID_CHANNEL_ID = "alerts"
MAX_BATCH_SIZE = 100
TIMEOUT_SECONDS = 10
PLATFORM_FIELDS: dict[DevicePlatform, dict[str, Any]] = {
    DevicePlatform.IOS: {"platform": 1, "topic": APPLICATION_ID, "sound": "default"},
    # On Android, `topic` would broadcast the message.
    DevicePlatform.ANDROID: {
        "platform": 2,
        "android": {"notification": {"channel_id": ANDROID_CHANNEL_ID}},
    },
}
# The reasons of APNs, and the code and the messages with which FCM reports a dead token.
INVALID_TOKEN_PATTERN = re.compile(
    r"Unregistered|ExpiredToken|BadDeviceToken|Not.?Registered"
    r"|Requested entity was not found|not a valid FCM registration token",
    re.IGNORECASE,
)

logger = structlog.get_logger()


class GatewayLogEntry(BaseModel):
    type: str
    notif_id: str = ""
    error: str = ""


class GatewayResponse(BaseModel):
    success: str
    logs: list[GatewayLogEntry] | None = None


class GatewayPushService:
    def __init__(self, base_url: str, bearer_token: str | None = None) -> None:
        headers = {"Authorization": f"Bearer {bearer_token}"} if bearer_token else {}
        self._client = httpx.Client(base_url=base_url, headers=headers, timeout=TIMEOUT_SECONDS)

    def send(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        outcomes: list[PushOutcome] = []
        try:
            for start in range(0, len(messages), MAX_BATCH_SIZE):
                outcomes += self._send_batch(messages[start : start + MAX_BATCH_SIZE])
        except httpx.HTTPStatusError as error:
            logger.warning("push_gateway_refused", status_code=error.response.status_code)
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("push_gateway_failed", error_type=type(error).__name__)
        return outcomes + [PushOutcome.FAILED] * (len(messages) - len(outcomes))

    def _send_batch(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        # The gateway masks tokens in its reply, so a failure is identified by `notif_id`.
        notifications = [_build_notification(str(i), message) for i, message in enumerate(messages)]
        response = self._client.post("/api/push", json={"notifications": notifications})
        response.raise_for_status()
        entries = GatewayResponse.model_validate_json(response.content).logs or []
        errors = {entry.notif_id: entry.error for entry in entries if entry.type == "failed-push"}
        if errors:
            # A network error quotes the APNs URL, which ends in the device token.
            redacted_errors = {
                errors[str(index)].replace(message.token, "<token>")
                for index, message in enumerate(messages)
                if str(index) in errors
            }
            logger.warning("pushes_failed", count=len(errors), errors=sorted(redacted_errors))
        return [_get_outcome(errors.get(str(index))) for index in range(len(messages))]


class NullPushService:
    """Discards every message. Without a gateway, alerts reach the inbox only."""

    def send(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        return [PushOutcome.ACCEPTED] * len(messages)


def create_push_service(settings: Settings) -> PushService:
    if settings.push_gateway_url is None:
        return NullPushService()
    token = settings.push_gateway_token
    return GatewayPushService(
        settings.push_gateway_url, token.get_secret_value() if token else None
    )


def _build_notification(notification_id: str, message: PushMessage) -> dict[str, Any]:
    return {
        "notif_id": notification_id,
        "tokens": [message.token],
        "title": message.title,
        "message": message.body,
        "data": dict(message.data),
        "priority": "high",
        **PLATFORM_FIELDS[message.platform],
    }


def _get_outcome(error: str | None) -> PushOutcome:
    if error is None:
        return PushOutcome.ACCEPTED
    return PushOutcome.INVALID_TOKEN if INVALID_TOKEN_PATTERN.search(error) else PushOutcome.FAILED
