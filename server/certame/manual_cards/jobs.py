from functools import partial

from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.manual_cards.service import close_expired_notices


def create_jobs(services: Services) -> list[Job]:
    close_notices = partial(process_batches, services.session_factory, close_expired_notices)
    return [Job("close_manual_notices", 60, close_notices)]
