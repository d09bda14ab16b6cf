from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from certame.billing.coverage import ORGANIZATION_LIMITS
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


class OrganizationName(ResponseModel):
    id: UUID
    legal_name: str


class Payer(ResponseModel):
    user_id: UUID
    name: str


class PendingPurchase(ResponseModel):
    plan: Plan
    organization: OrganizationName


class SubscriptionResponse(ResponseModel):
    store: Store
    plan: Plan
    state: SubscriptionState
    expires_at: datetime
    will_renew: bool
    covers_organization: bool
    covered_organization_count: int
    covered_organizations: list[OrganizationName]
    organization_limit: int


class BillingResponse(ResponseModel):
    entitlement: EntitlementResponse
    subscription: SubscriptionResponse | None = Field(description="The caller's own.")
    pending_purchase: PendingPurchase | None = Field(
        description="The caller's own, in any organization."
    )
    payers: list[Payer] = Field(description="The Owners whose plans cover this organization.")
    sole_payer_id: UUID | None = Field(
        description="The Owner without whom this organization would be on the free tier."
    )


class PurchaseIntentRequest(RequestModel):
    plan: Plan
    org_id: UUID
    is_pending: bool = Field(default=False, description="The store has deferred the payment.")


class CoverageRequest(RequestModel):
    org_ids: list[UUID] = Field(min_length=1, max_length=max(ORGANIZATION_LIMITS.values()))


class PurchaseRequest(RequestModel):
    store: Store
    receipt: StorePayload


class AppStoreNotificationRequest(RequestModel):
    signed_payload: StorePayload = Field(alias="signedPayload")


class PubSubMessage(RequestModel):
    data: StorePayload


class GooglePlayNotificationRequest(RequestModel):
    message: PubSubMessage
