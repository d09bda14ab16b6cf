from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from certame.billing.models import Tier
from certame.core.ports.purchases import Plan, Store, SubscriptionState
from certame.core.schemas import RequestModel, ResponseModel

# A JWS, a purchase token or base64 data: printable ASCII without spaces.
StorePayload = Annotated[str, Field(max_length=60_000, pattern=r"^[!-~]+$")]


class EntitlementResponse(ResponseModel):
    org_id: UUID
    tier: Tier
    expires_at: datetime | None
    is_premium: bool


class SubscriptionResponse(ResponseModel):
    store: Store
    plan: Plan
    state: SubscriptionState
    expires_at: datetime
    will_renew: bool
    covers_organization: bool
    covered_organization_count: int
    organization_limit: int


class BillingResponse(ResponseModel):
    entitlement: EntitlementResponse
    subscription: SubscriptionResponse | None = Field(description="The caller's own.")


class PurchaseRequest(RequestModel):
    store: Store
    receipt: StorePayload


class AppStoreNotificationRequest(RequestModel):
    signed_payload: StorePayload = Field(alias="signedPayload")


class PubSubMessage(RequestModel):
    data: StorePayload


class GooglePlayNotificationRequest(RequestModel):
    message: PubSubMessage
