from datetime import datetime, time

from certame.core.clock import BRASILIA_TIMEZONE

MORNING_TIME = time(8)


def is_before_morning(now: datetime) -> bool:
    """Return whether the reminders that are due on a date must still wait."""
    return now.astimezone(BRASILIA_TIMEZONE).time() < MORNING_TIME
