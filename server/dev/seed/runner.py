from sqlalchemy import select

from certame.accounts.models import User
from certame.core.services import Services
from dev.router import run_jobs_once
from dev.seed.accounts import seed_accounts
from dev.seed.annotations import seed_annotations
from dev.seed.billing import seed_billing
from dev.seed.board import seed_board
from dev.seed.catalog import seed_catalog
from dev.seed.history import seed_history
from dev.seed.matching import seed_matching, seed_past_matches
from dev.seed.notices import seed_notices
from dev.seed.price_sheets import seed_pricing_defaults
from dev.seed.profile import seed_profile
from dev.seed.results import seed_results
from dev.seed.tasks import seed_tasks
from dev.seed.vault import seed_vault


def seed_once(services: Services) -> None:
    """Fill a database that has no users with the sample companies and their work."""
    with services.session_factory.begin() as session:
        if session.scalar(select(User.id).limit(1)):
            return
        accounts = seed_accounts(session)
    seed_billing(services, accounts)
    seed_profile(services, accounts)
    seed_catalog(services, accounts)
    # The rules exist before the notices, so that the first matches raise alerts.
    seed_matching(services, accounts)
    seed_notices(services)
    seed_vault(services, accounts)
    run_jobs_once(services)
    seed_past_matches(services)
    seed_pricing_defaults(services, accounts)
    seed_board(services, accounts)
    seed_history(services)
    seed_results(services, accounts)
    seed_tasks(services, accounts)
    seed_annotations(services, accounts)
    run_jobs_once(services)
