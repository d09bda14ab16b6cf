"""Dates a request that waited on an offline phone, whose clock can be wrong."""

from datetime import datetime

from pydantic import Field

from certame.core.clock import get_now
from certame.core.schemas import InstantInput, RequestModel


class QueuedRequest(RequestModel):
    acted_at: InstantInput | None = Field(
        default=None, description="When the user acted, by the client's clock."
    )
    sent_at: InstantInput | None = Field(
        default=None, description="When this request was sent, by the client's clock."
    )

    def get_action_time(self) -> datetime:
        """Return `acted_at` on the server's clock, and never in the future."""
        now = get_now()
        if self.acted_at is None:
            return now
        queue_duration = (self.sent_at or now) - self.acted_at
        return min(now, now - queue_duration)
