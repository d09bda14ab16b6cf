from datetime import timedelta

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from certame.billing import choices, service
from certame.billing.purchases import claim_purchase, update_subscription
from certame.billing.schemas import (
    AppStoreNotificationRequest,
    BillingResponse,
    CoverageRequest,
    EntitlementResponse,
    GooglePlayNotificationRequest,
    PurchaseIntentRequest,
    PurchaseRequest,
)
from certame.billing.verifier import verify_notification, verify_receipt
from certame.core.dependencies import AppServices, DatabaseSession, run_without_connection
from certame.core.ports.purchases import Store, StoreClient
from certame.core.rate_limits import RateLimit, count_attempt
from certame.organizations.access import Owner, Reader

PURCHASE_LIMIT = RateLimit("purchase", max_attempt_count=60, window=timedelta(hours=1))

router = APIRouter(tags=["billing"])


@router.get("/entitlement")
def get_entitlement(member: Reader, session: DatabaseSession) -> EntitlementResponse:
    return service.get_entitlement(session, member.org_id)


@router.get("/billing")
def get_billing(member: Owner, session: DatabaseSession) -> BillingResponse:
    return service.get_billing(session, org_id=member.org_id, user_id=member.user_id)


@router.put("/billing/coverage")
def choose_covered_organizations(
    body: CoverageRequest, member: Owner, session: DatabaseSession
) -> BillingResponse:
    """Move the caller's plan. Below its limit, it also covers their oldest other organizations."""
    choices.choose_covered_organizations(session, member.user_id, body.org_ids)
    return get_billing(member, session)


@router.put("/billing/purchase-intent")
def save_purchase_intent(
    body: PurchaseIntentRequest, member: Owner, session: DatabaseSession
) -> BillingResponse:
    """Name the organization of a purchase, before the store's purchase flow starts."""
    choices.save_purchase_intent(session, member.user_id, body)
    return get_billing(member, session)


@router.delete("/billing/pending-purchase")
def dismiss_pending_purchase(member: Owner, session: DatabaseSession) -> BillingResponse:
    choices.dismiss_pending_purchase(session, member.user_id)
    return get_billing(member, session)


@router.post("/billing/purchases")
async def submit_purchase(
    body: PurchaseRequest,
    member: Owner,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
) -> BillingResponse:
    """Verify a new or restored purchase with its store. Repeating the request is harmless."""
    await run_in_threadpool(count_attempt, session, PURCHASE_LIMIT, member.user_id)
    client = services.purchase_verifier.get_client(body.store)
    report = await run_without_connection(
        request, session, lambda: verify_receipt(client, body.receipt)
    )
    await run_in_threadpool(
        claim_purchase, session, report, user_id=member.user_id, org_id=member.org_id
    )
    return await run_in_threadpool(get_billing, member, session)


@router.post("/billing/notifications/app-store", status_code=204)
async def receive_app_store_notification(
    body: AppStoreNotificationRequest,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
) -> None:
    client = services.purchase_verifier.get_client(Store.APP_STORE)
    await _apply_notification(request, session, client, body.signed_payload)


@router.post("/billing/notifications/google-play", status_code=204)
async def receive_google_play_notification(
    body: GooglePlayNotificationRequest,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
) -> None:
    client = services.purchase_verifier.get_client(Store.GOOGLE_PLAY)
    await _apply_notification(request, session, client, body.message.data)


async def _apply_notification(
    request: Request, session: Session, client: StoreClient, payload: str
) -> None:
    authorization = request.headers.get("Authorization")
    report = await run_without_connection(
        request, session, lambda: verify_notification(client, payload, authorization)
    )
    if report is not None:
        await run_in_threadpool(update_subscription, session, report)
