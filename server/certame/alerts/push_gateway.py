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
# The gateway replies once the platform has answered every notification, and goes on sending after
# a timeout. The read timeout ends before the first retry of a delivery is due.
TIMEOUT = httpx.Timeout(10, read=55)
# The reasons of APNs, and the code and the messages with which FCM reports an invalid token.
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
    # The number of notifications that the gateway accepted.
    counts: int | None = None
    logs: list[GatewayLogEntry] | None = None


class GatewayPushService:
    def __init__(
        self, base_url: str, bearer_token: str | None = None, *, is_apns_sandbox: bool = False
    ) -> None:
        headers = {"Authorization": f"Bearer {bearer_token}"} if bearer_token else {}
        self._client = httpx.Client(base_url=base_url, headers=headers, timeout=TIMEOUT)
        self._apns_environment = "development" if is_apns_sandbox else "production"

    def send(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        # Each platform has its own requests. The gateway drops a disabled platform's messages with
        # no log entry, and `counts`, which can include an iOS one twice, does not say which.
        outcomes_by_platform = {
            platform: iter(
                self._send_batches(
                    [message for message in messages if message.platform == platform]
                )
            )
            for platform in DevicePlatform
        }
        return [next(outcomes_by_platform[message.platform]) for message in messages]

    def _send_batches(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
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
        notifications = [
            {"notif_id": str(index), **self._build_notification(message)}
            for index, message in enumerate(messages)
        ]
        response = self._client.post("/api/push", json={"notifications": notifications})
        response.raise_for_status()
        reply = GatewayResponse.model_validate_json(response.content)
        if reply.counts is not None and reply.counts < len(messages):
            logger.error("pushes_dropped", platform=messages[0].platform, count=len(messages))
            return [PushOutcome.FAILED] * len(messages)
        entries = reply.logs or []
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

    def _build_notification(self, message: PushMessage) -> dict[str, Any]:
        fields = {
            "tokens": [message.token],
            "title": message.title,
            "message": message.body,
            "data": dict(message.data),
            "priority": "high",
        }
        if message.platform == DevicePlatform.IOS:
            return fields | {
                "platform": 1,
                "topic": APPLICATION_ID,
                "sound": "default",
                "collapse_id": message.collapse_id,
                self._apns_environment: True,
            }
        # For FCM, `topic` would broadcast the message, and only `android.priority` is forwarded.
        notification = {"channel_id": ANDROID_CHANNEL_ID, "tag": message.collapse_id}
        android = {"priority": "high", "notification": notification}
        return fields | {"platform": 2, "android": android}


class NullPushService:
    """Discards every message. Without a gateway, alerts reach the inbox only."""

    def send(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        return [PushOutcome.ACCEPTED] * len(messages)


def create_push_service(settings: Settings) -> PushService:
    if settings.push_gateway_url is None:
        return NullPushService()
    token = settings.push_gateway_token
    return GatewayPushService(
        settings.push_gateway_url,
        token.get_secret_value() if token else None,
        is_apns_sandbox=settings.push_apns_sandbox,
    )


def _get_outcome(error: str | None) -> PushOutcome:
    if error is None:
        return PushOutcome.ACCEPTED
    return PushOutcome.INVALID_TOKEN if INVALID_TOKEN_PATTERN.search(error) else PushOutcome.FAILED
