from datetime import date
from pathlib import Path

from certame.core.services import Services


def import_notices(services: Services, path: Path) -> None:
    raise NotImplementedError


def sync_portal(services: Services, portal: str, start_date: date, end_date: date) -> None:
    raise NotImplementedError
