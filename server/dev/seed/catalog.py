from certame.core.services import Services
from dev.seed.accounts import SeedAccounts


def seed_catalog(services: Services, accounts: SeedAccounts) -> None: ...
