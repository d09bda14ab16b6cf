from functools import partial

import structlog
from sqlalchemy import func, select

from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.matching.rescore import run_requested_rescore
from certame.matching.rule_keys import index_outdated_rules
from certame.matching.service import match_backlog, match_recent_notices
from certame.matching.store import expire_matches
from certame.matching.views import expire_views
from certame.organizations.models import Organization

RESCORE_BATCH_SIZE = 20

logger = structlog.get_logger()


def create_jobs(services: Services) -> list[Job]:
    sessions = services.session_factory
    match_batch = partial(match_backlog, ai=services.ai, session_factory=sessions)
    return [
        Job("index_rules", 60, partial(process_batches, sessions, index_outdated_rules)),
        Job("match_notices", 1, partial(match_notices, services)),
        Job("match_backlog", 1, partial(process_batches, sessions, match_batch)),
        Job("rescore_organizations", 2, partial(rescore_organizations, services)),
        Job("expire_matches", 24 * 3600, partial(expire_all_matches, services)),
    ]


def match_notices(services: Services) -> None:
    process_batches(services.session_factory, partial(match_recent_notices, ai=services.ai))


def rescore_organizations(services: Services) -> None:
    with services.session_factory() as session:
        org_ids = session.scalars(
            select(Organization.id)
            .where(Organization.is_rescore_pending)
            # A user who changed a rule is waiting. The random order keeps workers apart.
            .order_by(Organization.rule_change_sequence.is_(None), func.random())
            .limit(RESCORE_BATCH_SIZE)
        ).all()
    for org_id in org_ids:
        try:
            with services.session_factory() as session:
                run_requested_rescore(session, services.ai, org_id)
        # One organization's failure must not stop the others. Its request stays pending.
        except Exception:
            logger.exception("rescore_failed", org_id=str(org_id))


def expire_all_matches(services: Services) -> None:
    with services.session_factory.begin() as session:
        expire_matches(session)
        expire_views(session)
