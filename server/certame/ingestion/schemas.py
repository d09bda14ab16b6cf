from datetime import datetime

from certame.core.schemas import ResponseModel


class PortalReadStatus(ResponseModel):
    portal: str
    # The end of the last poll that fully succeeded.
    last_read_at: datetime | None
    # The latest update time that a poll has seen, which shows a portal's own delay.
    newest_record_at: datetime | None
    # Seconds since last_read_at.
    lag_seconds: int | None
    is_delayed: bool


class PortalsStatus(ResponseModel):
    # The oldest last_read_at of the portals that have been read.
    last_read_at: datetime | None
    is_delayed: bool
    portals: list[PortalReadStatus]
