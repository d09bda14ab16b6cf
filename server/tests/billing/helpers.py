from certame.accounts.models import User
from certame.billing.jobs import create_jobs
from tests.factories import create_actor


def submit_purchase(client, actor, purchase):
    return client.post("/billing/purchases", json=purchase, headers=actor.headers)


def get_tier(client, actor):
    return client.get("/entitlement", headers=actor.headers).json()["tier"]


def get_subscription(client, actor):
    return client.get("/billing", headers=actor.headers).json()["subscription"]


def add_organization(session, actor, **values):
    """Return `actor`'s user as a member of a new organization."""
    return create_actor(session, actor.settings, user=session.get(User, actor.user_id), **values)


def run_billing_jobs(services):
    for job in create_jobs(services):
        job.run()
