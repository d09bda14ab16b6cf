"""Subscribes the company's Owner and the consultant through the fake store."""

from certame.billing.purchases import claim_purchase
from certame.core.ports.purchases import Plan, Store
from certame.core.services import Services
from dev.fakes.purchases import create_paid_receipt
from dev.seed.accounts import SeedAccounts


def seed_billing(services: Services, accounts: SeedAccounts) -> None:
    client = services.purchase_verifier.get_client(Store.GOOGLE_PLAY)
    purchases = (
        (accounts.owner, accounts.company, Plan.PROFESSIONAL),
        (accounts.consultant, accounts.computer_client, Plan.CONSULTANCY),
    )
    with services.session_factory.begin() as session:
        for buyer, organization, plan in purchases:
            report = client.fetch_subscription(create_paid_receipt(plan, buyer.id))
            claim_purchase(session, report, user_id=buyer.id, org_id=organization.id)
