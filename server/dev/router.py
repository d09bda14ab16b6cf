"""Routes through which end-to-end tests act as the portals, the worker and the stores."""

from threading import Lock
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Body
from fastapi.encoders import jsonable_encoder

from certame.billing.models import Entitlement, Tier
from certame.core.dependencies import AppServices, DatabaseSession
from certame.core.services import Services
from certame.organizations.service import request_rescore
from certame.worker import create_all_jobs
from dev.fixtures.loader import publish_records
from dev.fixtures.results import publish_results

router = APIRouter(prefix="/dev")
# With two runs at once, one could return while the other still held its rows.
job_run_lock = Lock()


def run_jobs_once(services: Services) -> None:
    with job_run_lock:
        for job in create_all_jobs(services):
            job.run()


@router.post("/notices")
def publish_notices(
    records: Annotated[list[dict[str, Any]], Body(embed=True)], services: AppServices
) -> None:
    publish_records(services, records)


@router.post("/results")
def replace_results(
    notice_id: Annotated[str, Body()],
    records: Annotated[list[dict[str, Any]], Body()],
    session: DatabaseSession,
) -> None:
    publish_results(session, notice_id, records)


@router.post("/run-jobs")
def run_jobs(services: AppServices) -> None:
    run_jobs_once(services)


@router.get("/pushes")
def list_pushes(services: AppServices) -> list[dict[str, Any]]:
    return jsonable_encoder(services.push.sent_messages)


@router.post("/entitlement")
def set_entitlement(
    org_id: Annotated[UUID, Body()], tier: Annotated[Tier, Body()], session: DatabaseSession
) -> None:
    session.merge(Entitlement(org_id=org_id, tier=tier, expires_at=None))
    request_rescore(session, org_id)
