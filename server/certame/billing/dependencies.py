from typing import Annotated

from fastapi import Depends

from certame.billing.gates import require_premium
from certame.core.dependencies import DatabaseSession
from certame.organizations.access import Editor, Membership, Reader


def require_premium_reader(membership: Reader, session: DatabaseSession) -> Membership:
    require_premium(session, membership.org_id)
    return membership


def require_premium_editor(membership: Editor, session: DatabaseSession) -> Membership:
    require_premium(session, membership.org_id)
    return membership


# Any member of an organization that has a trial or a subscription.
PremiumReader = Annotated[Membership, Depends(require_premium_reader)]
PremiumEditor = Annotated[Membership, Depends(require_premium_editor)]
