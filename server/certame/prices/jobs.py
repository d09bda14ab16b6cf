from functools import partial

from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.prices.indexing import index_awards


def create_jobs(services: Services) -> list[Job]:
    return [
        Job("index_awards", 5, partial(process_batches, services.session_factory, index_awards))
    ]
