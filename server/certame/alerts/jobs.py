from functools import partial

from certame.alerts.deliveries import remove_expired_deliveries, send_due_pushes
from certame.alerts.inbox import remove_old_alerts
from certame.core.jobs import Job, process_batches
from certame.core.services import Services


def create_jobs(services: Services) -> list[Job]:
    return [
        Job("send_pushes", 1, partial(send_due_pushes, services.session_factory, services.push)),
        Job("remove_old_alerts", 3600, partial(remove_old_rows, services)),
    ]


def remove_old_rows(services: Services) -> None:
    with services.session_factory.begin() as session:
        remove_expired_deliveries(session)
    process_batches(services.session_factory, remove_old_alerts)
