from functools import partial

from certame.awards.contract_store import locate_all_registers
from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.ingestion.connectors import compras_gov
from certame.ingestion.connectors.factory import CONNECTOR_FACTORIES
from certame.ingestion.connectors.pncp import PncpConnector
from certame.ingestion.detail_fetcher import fetch_queued_details, queue_due_rechecks
from certame.ingestion.history.compras_gov_lists import ComprasGovResultLists
from certame.ingestion.history.deferral import defer_to_new_notices, defer_to_polls
from certame.ingestion.history.pncp_lists import PncpContractLists
from certame.ingestion.history.price_research import research_prices
from certame.ingestion.history.reader import read_history
from certame.ingestion.rederivation import rederive_pending_notices
from certame.ingestion.result_fetcher import fetch_results, queue_result_rechecks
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
    return jobs + _create_result_jobs(services)


def _create_result_jobs(services: Services) -> list[Job]:
    """Return the jobs that use what polls and new notices leave of each API's rate limit."""
    sessions = services.session_factory
    jobs = [Job("locate_price_registers", 24 * 3600, partial(locate_all_registers, sessions))]
    if "pncp" in services.settings.enabled_portals:
        contracts = PncpContractLists(services, partial(defer_to_polls, sessions, "pncp"))
        jobs += [
            Job("fetch_pncp_results", 5, partial(fetch_results, sessions, PncpConnector(services))),
            Job("queue_pncp_result_rechecks", 600, partial(queue_result_rechecks, sessions)),
            Job("read_pncp_contracts", 10, partial(read_history, services, contracts)),
        ]
    if "compras_gov" in services.settings.enabled_portals:
        check_request = partial(defer_to_new_notices, sessions, "compras_gov")
        results = ComprasGovResultLists(services, check_request)
        client = compras_gov.create_client(services, check_request)
        jobs += [
            Job("read_compras_gov_results", 10, partial(read_history, services, results)),
            Job("research_compras_gov_prices", 300, partial(research_prices, sessions, client)),
        ]
    return jobs
