from certame.accounts.schemas import Password
from certame.core.schemas import RequestModel, ShortText


class OrganizationDeletionRequest(RequestModel):
    legal_name: ShortText


class AccountDeletionRequest(RequestModel):
    # Required unless the account has no password.
    password: Password = ""
