import pytest
from sqlalchemy import select, update

from certame.alerts.models import Alert
from certame.classification.item_index import ItemText, build_item_columns
from certame.classification.service import classify_pending_notices
from certame.matching.jobs import create_jobs
from certame.notices.models import Notice, NoticeItem
from tests.factories import create_rule
from tests.notice_factories import create_notice


@pytest.fixture
def add_notice(session):
    """Store a notice that is classified as cleaning products and awaits matching."""

    def add_notice(item_descriptions=(), **values):
        items = [ItemText(*entry, None) for entry in enumerate(item_descriptions, start=1)]
        values |= build_item_columns(values.get("object", ""), items)
        classification = {"cnae_codes": ["4649408"], "classification_version": "test"}
        return create_notice(session, item_descriptions, **classification | values)

    return add_notice


@pytest.fixture
def classify_notices(session):
    def classify_notices():
        session.execute(update(Notice).values(classification_version=None))
        classify_pending_notices(session)
        session.commit()

    return classify_notices


@pytest.fixture
def add_tender(session, classify_notices):
    """Store a notice and classify it as the worker does. `items` can map to their values."""

    def add_tender(notice_id, object_text, items=(), **values):
        create_notice(session, list(items), id=notice_id, object=object_text, **values)
        for description, value in items.items() if isinstance(items, dict) else ():
            item = update(NoticeItem).filter_by(notice_id=notice_id, description=description)
            session.execute(item.values(total_value=value))
        classify_notices()

    return add_tender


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


@pytest.fixture(params=["new_notices", "saved_rule"])
def score_rule(request, session, owner, run_matching, post_rule, fetch_scores):
    """Score the stored notices as the worker does, and again as saving a rule does."""

    def score_rule(**values):
        if request.param == "new_notices":
            create_rule(session, owner.org_id, **values)
            run_matching()
        else:
            post_rule(**values).raise_for_status()
        return fetch_scores()

    return score_rule


@pytest.fixture
def list_alerted_ids(session):
    return lambda: session.scalars(select(Alert.target_id).order_by(Alert.target_id)).all()
