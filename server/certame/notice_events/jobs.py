from functools import partial

from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.notice_events.processing import process_notice_events


def create_jobs(services: Services) -> list[Job]:
    run = partial(process_batches, services.session_factory, process_notice_events)
    return [Job("process_notice_events", 2, run)]
