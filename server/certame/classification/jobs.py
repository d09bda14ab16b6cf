from functools import partial

from certame.classification.service import (
    classify_pending_notices,
    reclassify_ended_notices,
    reclassify_live_notices,
)
from certame.core.jobs import Job, process_batches
from certame.core.services import Services


def create_jobs(services: Services) -> list[Job]:
    classify_notices = partial(process_batches, services.session_factory, classify_pending_notices)
    return [
        Job("classify_notices", 1, classify_notices),
        Job("reclassify_notices", 60, partial(reclassify_notices, services)),
    ]


def reclassify_notices(services: Services) -> None:
    """Apply a changed taxonomy, first to the notices that a Feed can show."""
    process_batches(services.session_factory, reclassify_live_notices)
    process_batches(services.session_factory, reclassify_ended_notices)
