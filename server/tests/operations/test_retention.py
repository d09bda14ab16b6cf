from datetime import timedelta

import pytest
from sqlalchemy import func, select

from certame.core.clock import get_now
from certame.notices.models import DetailRequest, NoticeItem, NoticeStatus
from certame.operations.retention import prune_old_tenders
from certame.summaries.models import TenderSummary
from tests.award_factories import create_award
from tests.factories import create_opportunity, save_row
from tests.notice_factories import create_duplicate, create_notice

RETENTION_DAY_COUNT = 365


@pytest.fixture
def create_old_notice(session):
    def create_old_notice(**values):
        past = get_now() - timedelta(days=400)
        defaults = {"published_at": past, "fetched_at": past, "status": NoticeStatus.CLOSED}
        return create_notice(session, ["Vassoura de piaçava"], **defaults | values)

    return create_old_notice


@pytest.fixture
def count_kept_items(session):
    def count_kept_items():
        prune_old_tenders(session, RETENTION_DAY_COUNT)
        return session.scalar(select(func.count()).select_from(NoticeItem))

    return count_kept_items


def test_unused_tender_loses_its_items_and_summary(session, create_old_notice, count_kept_items):
    save_row(session, TenderSummary(tender_id=create_old_notice().tender_id))

    assert count_kept_items() == 0
    assert session.scalars(select(TenderSummary)).all() == []


def test_pruned_notice_is_still_found_by_its_object(client, session, owner, create_old_notice):
    create_old_notice()
    prune_old_tenders(session, RETENTION_DAY_COUNT)

    pages = [client.get(f"/notices?q={q}", headers=owner.headers) for q in ("limpeza", "piaçava")]

    assert [len(page.json()["items"]) for page in pages] == [1, 0]


def test_opening_a_pruned_notice_requests_its_items(client, session, owner, create_old_notice):
    notice_id = create_old_notice().id
    prune_old_tenders(session, RETENTION_DAY_COUNT)

    client.get(f"/notices/{notice_id}", headers=owner.headers)

    assert session.scalars(select(DetailRequest.notice_id)).all() == [notice_id]


@pytest.mark.parametrize("values", [{"has_result": True}, {"status": "suspended"}], ids=str)
def test_awarded_or_live_tender_is_kept(create_old_notice, count_kept_items, values):
    create_old_notice(**values)

    assert count_kept_items() == 1


def test_history_that_was_just_imported_is_kept(create_old_notice, count_kept_items):
    create_old_notice(fetched_at=get_now())

    assert count_kept_items() == 1


def test_boarded_tender_is_kept(session, owner, create_old_notice, count_kept_items):
    create_opportunity(session, owner.org_id, create_old_notice().id)

    assert count_kept_items() == 1


def test_tender_with_an_award_under_another_record_is_kept(
    session, create_old_notice, count_kept_items
):
    notice = create_old_notice()
    duplicate = create_duplicate(session, notice.id, fetched_at=notice.fetched_at, status="closed")
    create_award(session, purchase_id=duplicate.id)

    assert count_kept_items() == 1
