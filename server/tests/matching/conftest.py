import pytest
from sqlalchemy import select

from certame.alerts.models import Alert
from certame.matching.jobs import create_jobs
from tests.notice_factories import create_notice


@pytest.fixture
def add_notice(session):
    """Store a notice that is classified as cleaning products and awaits matching."""

    def add_notice(**values):
        classification = {"cnae_codes": ["4649408"], "classification_version": "test"}
        return create_notice(session, **classification | values)

    return add_notice


@pytest.fixture
def run_matching(services, session):
    def run_matching():
        session.commit()
        for job in create_jobs(services):
            job.run()
        session.expire_all()

    return run_matching


@pytest.fixture
def post_rule(client, owner):
    return lambda **body: client.post("/rules", json=body, headers=owner.headers)


@pytest.fixture
def fetch_feed(client, owner):
    def fetch_feed(**params):
        return client.get("/matches", params=params, headers=owner.headers).json()["items"]

    return fetch_feed


@pytest.fixture
def fetch_scores(fetch_feed):
    return lambda **params: {match["notice_id"]: match["score"] for match in fetch_feed(**params)}


@pytest.fixture
def list_alerted_ids(session):
    return lambda: session.scalars(select(Alert.target_id).order_by(Alert.target_id)).all()
