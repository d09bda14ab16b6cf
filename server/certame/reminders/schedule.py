from datetime import datetime, time

from certame.core.clock import BRASILIA_TIMEZONE

DAILY_SEND_TIME = time(8)


def is_before_daily_send_time(now: datetime) -> bool:
    """Return whether the reminders that are due on a date must still wait."""
    return now.astimezone(BRASILIA_TIMEZONE).time() < DAILY_SEND_TIME
