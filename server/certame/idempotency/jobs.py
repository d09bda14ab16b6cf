from sqlalchemy import delete

from certame.core.clock import get_now
from certame.core.jobs import Job
from certame.core.services import Services
from certame.idempotency.models import IdempotencyRecord


def delete_expired_records(services: Services) -> None:
    with services.session_factory.begin() as session:
        session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.expires_at <= get_now()))


def create_jobs(services: Services) -> list[Job]:
    return [Job("delete_idempotency_records", 3600, lambda: delete_expired_records(services))]
