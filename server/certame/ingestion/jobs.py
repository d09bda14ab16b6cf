from functools import partial

from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.ingestion.connectors.factory import CONNECTOR_FACTORIES
from certame.ingestion.detail_fetcher import fetch_queued_details, queue_due_rechecks
from certame.ingestion.rederivation import rederive_pending_notices
from certame.ingestion.store import close_expired_notices, join_stored_duplicates
from certame.ingestion.synchronization import synchronize_portal


def create_jobs(services: Services) -> list[Job]:
    sessions = services.session_factory
    jobs = [
        Job("close_notices", 60, partial(process_batches, sessions, close_expired_notices)),
        Job("join_duplicates", 24 * 3600, partial(join_stored_duplicates, services)),
        Job("reindex_notices", 60, partial(process_batches, sessions, rederive_pending_notices)),
    ]
    # Each portal has its own jobs, and so its own threads: an outage delays no other portal.
    for portal in services.settings.enabled_portals:
        connector = CONNECTOR_FACTORIES[portal](services)
        jobs += [
            Job(f"synchronize_{portal}", 10, partial(synchronize_portal, services, connector)),
            Job(f"queue_{portal}_rechecks", 600, partial(queue_due_rechecks, sessions, connector)),
        ]
        for kind in connector.get_fetchers():
            fetch_queued = partial(fetch_queued_details, sessions, connector, kind)
            jobs.append(Job(f"fetch_{portal}_{kind}", 5, fetch_queued))
    return jobs
