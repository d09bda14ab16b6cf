"""The constraints that a correct request can violate, because a simultaneous one committed first.

A violation of any other constraint is a bug. It gives a 500, which the app retries.
"""

from typing import cast

import psycopg
from sqlalchemy.exc import IntegrityError

from certame.core.errors import ConflictError, DomainError, NotFoundError

CONFLICT_CODES = {
    "uq_users_email": "email_taken",
    "uq_members_user_id_org_id": "already_member",
    "uq_devices_token": "conflict",
    # The client chooses a move's id, and can repeat one of another card.
    "pk_stage_logs": "conflict",
}
# A foreign key on this column fails when the organization is deleted during the request.
ORGANIZATION_KEY_SUFFIX = "_org_id"


def convert_violation(error: IntegrityError) -> DomainError | None:
    """Return the error that the client gets for an expected violation, otherwise None."""
    name = cast(psycopg.Error, error.orig).diag.constraint_name or ""
    if name in CONFLICT_CODES:
        return ConflictError(CONFLICT_CODES[name], f"A concurrent request violated {name}.")
    if name.startswith("fk_") and name.endswith(ORGANIZATION_KEY_SUFFIX):
        return NotFoundError("organization", "X-Organization-Id")
    return None
