from datetime import datetime

from certame.billing.models import Tier
from certame.core.schemas import ResponseModel


class EntitlementResponse(ResponseModel):
    tier: Tier
    expires_at: datetime | None
    is_premium: bool
