from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Protocol


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str
    headers: Mapping[str, str] = field(default_factory=dict)


class Mailer(Protocol):
    def send(self, email: Email) -> None:
        """Deliver `email` or raise MailDeliveryError."""
