from datetime import date, timedelta
from enum import StrEnum
from functools import lru_cache

EXPIRY_WARNING_PERIOD = timedelta(days=30)


class ExpiryStatus(StrEnum):
    VALID = "valid"
    EXPIRING_SOON = "expiring_soon"
    EXPIRED = "expired"


@lru_cache(maxsize=1)
def get_expiry_ranges(today: date) -> dict[ExpiryStatus, tuple[date, date]]:
    """Return the first and last expiry date of each status. The expiry day is still valid."""
    last_warning_date = today + EXPIRY_WARNING_PERIOD
    return {
        ExpiryStatus.EXPIRED: (date.min, today - timedelta(days=1)),
        ExpiryStatus.EXPIRING_SOON: (today, last_warning_date),
        ExpiryStatus.VALID: (last_warning_date + timedelta(days=1), date.max),
    }


def get_expiry_status(expires_at: date | None, today: date) -> ExpiryStatus:
    return next(
        status
        for status, (first_date, last_date) in get_expiry_ranges(today).items()
        if first_date <= (expires_at or date.max) <= last_date
    )
