from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushOutcome(StrEnum):
    ACCEPTED = "accepted"
    # A later attempt may succeed.
    FAILED = "failed"
    # The platform will never accept the token again.
    INVALID_TOKEN = "invalid_token"


@dataclass(frozen=True)
class PushMessage:
    token: str
    platform: DevicePlatform
    title: str
    body: str
    data: Mapping[str, str]
    # The phone replaces a notification that has the same id, so a repeated push shows once.
    collapse_id: str


class PushService(Protocol):
    def send(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        """Return the outcome of each of `messages`, in order. A failure does not raise."""
