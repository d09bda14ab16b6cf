"""The background worker: a scheduler that calls the jobs of every feature."""

import logging
import signal

import structlog
from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy.exc import OperationalError

from certame.accounts import jobs as accounts_jobs
from certame.alerts import jobs as alerts_jobs
from certame.billing import jobs as billing_jobs
from certame.classification import jobs as classification_jobs
from certame.core.clock import get_now
from certame.core.jobs import Job
from certame.core.metrics import JOB_FAILURES
from certame.core.services import Services
from certame.digests import jobs as digests_jobs
from certame.idempotency import jobs as idempotency_jobs
from certame.ingestion import jobs as ingestion_jobs
from certame.manual_cards import jobs as manual_cards_jobs
from certame.market import jobs as market_jobs
from certame.matching import jobs as matching_jobs
from certame.notice_events import jobs as notice_events_jobs
from certame.operations import jobs as operations_jobs
from certame.organizations import jobs as organizations_jobs
from certame.outcomes import jobs as outcomes_jobs
from certame.prices import jobs as prices_jobs
from certame.reminders import jobs as reminders_jobs
from certame.summaries import jobs as summaries_jobs
from certame.vault import jobs as vault_jobs
from certame.worker_memory import create_release_job, limit_malloc_arenas

# In pipeline order: the output of a job is the input of a later one.
JOB_FACTORIES = (
    ingestion_jobs.create_jobs,
    manual_cards_jobs.create_jobs,
    classification_jobs.create_jobs,
    billing_jobs.create_jobs,
    matching_jobs.create_jobs,
    notice_events_jobs.create_jobs,
    reminders_jobs.create_jobs,
    outcomes_jobs.create_jobs,
    alerts_jobs.create_jobs,
    prices_jobs.create_jobs,
    summaries_jobs.create_jobs,
    market_jobs.create_jobs,
    vault_jobs.create_jobs,
    accounts_jobs.create_jobs,
    organizations_jobs.create_jobs,
    digests_jobs.create_jobs,
    idempotency_jobs.create_jobs,
    operations_jobs.create_jobs,
)

logger = structlog.get_logger()


def create_all_jobs(services: Services) -> list[Job]:
    return [job for create_jobs in JOB_FACTORIES for job in create_jobs(services)]


def run_job(job: Job) -> None:
    with structlog.contextvars.bound_contextvars(job=job.name):
        try:
            with JOB_FAILURES.labels(job.name).count_exceptions():
                job.run()
        except OperationalError as error:
            # During an outage every job fails at every interval, so tracebacks would fill the log.
            logger.error("job_failed", reason=str(error.orig).partition("\n")[0])
        except Exception:
            logger.exception("job_failed")


def run_scheduler(jobs: list[Job]) -> None:
    """Run `jobs` until the process is stopped. Each has a thread, so none delays another."""
    # The scheduler warns whenever a job outlasts its interval, which is normal under load.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    # Every job is safe to interrupt, so Ctrl-C ends the process without waiting for its threads.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    limit_malloc_arenas()
    jobs = [*jobs, create_release_job()]
    scheduler = BlockingScheduler(
        executors={"default": ThreadPoolExecutor(len(jobs))},
        job_defaults={"coalesce": True, "misfire_grace_time": None},
        timezone="UTC",
    )
    for job in jobs:
        scheduler.add_job(
            run_job, "interval", [job], seconds=job.interval_seconds, next_run_time=get_now()
        )
    logger.info("worker_started", jobs=[job.name for job in jobs])
    scheduler.start()
