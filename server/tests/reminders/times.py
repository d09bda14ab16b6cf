from datetime import datetime


def parse_time(local_time):
    """Return the instant of `local_time`, an ISO 8601 time in Brasília."""
    return datetime.fromisoformat(f"{local_time}-03:00")
