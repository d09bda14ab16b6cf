from collections.abc import Sequence

from certame.core.ports.push import PushMessage, PushOutcome


class FakePushService:
    """Records each attempt. A test sets `outcome` to simulate a failing gateway."""

    def __init__(self) -> None:
        self.outcome = PushOutcome.ACCEPTED
        self.attempt_count = 0
        self.sent_messages: list[PushMessage] = []

    def send(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        self.attempt_count += len(messages)
        if self.outcome is PushOutcome.ACCEPTED:
            self.sent_messages.extend(messages)
        return [self.outcome] * len(messages)
