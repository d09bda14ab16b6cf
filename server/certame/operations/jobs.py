from functools import partial

from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.operations.retention import prune_old_tenders


def create_jobs(services: Services) -> list[Job]:
    prune_batch = partial(prune_old_tenders, day_count=services.settings.item_retention_days)
    prune_tenders = partial(process_batches, services.session_factory, prune_batch)
    return [Job("prune_old_tenders", 24 * 3600, prune_tenders)]
