from certame.core.services import Services
from dev.seed.accounts import SeedAccounts


def seed_billing(services: Services, accounts: SeedAccounts) -> None: ...
