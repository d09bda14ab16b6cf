from certame.core.services import Services
from dev.seed.accounts import SeedAccounts


def seed_vault(services: Services, accounts: SeedAccounts) -> None: ...
