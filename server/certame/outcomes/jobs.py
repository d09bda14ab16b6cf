from functools import partial

from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.outcomes.alerts import process_result_changes


def create_jobs(services: Services) -> list[Job]:
    run = partial(process_batches, services.session_factory, process_result_changes)
    return [Job("alert_outcomes", 5, run)]
