from decimal import Decimal

import pytest
from sqlalchemy import update

from certame.board.models import Stage
from certame.notices.models import NoticeItem
from dev.fixtures.results import publish_results
from tests.factories import create_opportunity
from tests.notice_factories import create_notice


@pytest.fixture
def notice(session):
    """Three items, each of 100 units estimated at R$ 12."""
    notice = create_notice(session, ["Papel toalha", "Detergente", "Pneu"])
    session.execute(update(NoticeItem).values(quantity=100, unit_value=12, total_value=1200))
    session.commit()
    return notice


@pytest.fixture
def card(session, owner, notice):
    return create_opportunity(
        session, owner.org_id, notice.id, stage=Stage.SUBMITTED, bid_value=Decimal("3000.00")
    )


@pytest.fixture
def publish_item_results(session, notice):
    def publish_item_results(*results):
        publish_results(session, notice.id, list(results))
        session.commit()

    return publish_item_results
