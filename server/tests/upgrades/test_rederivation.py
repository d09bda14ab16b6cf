"""Notices that were stored under the released rules for text, titles and deadlines."""

import pytest
from sqlalchemy import select, text

from certame.core.jobs import process_batches
from certame.ingestion.rederivation import rederive_pending_notices
from certame.notices.models import NoticeItem
from tests.portal_payloads import build_control_number, load_notice


@pytest.fixture
def upgrade_notice(request, engine, services):
    """Return a function that changes the released notice 4, upgrades and runs the job."""

    def upgrade_notice(statement):
        with engine.begin() as connection:
            connection.execute(text(statement), {"id": build_control_number(4)})
        request.getfixturevalue("owner")
        process_batches(services.session_factory, rederive_pending_notices)

    return upgrade_notice


def test_challenge_deadline_gains_the_municipal_holiday(session, upgrade_notice):
    upgrade_notice("UPDATE notices SET municipality_code = '3550308' WHERE id = :id")

    assert load_notice(session, 4).challenge_deadline.isoformat() == "2027-01-22T02:59:00+00:00"


def test_garbled_object_is_repaired_with_its_title(session, upgrade_notice):
    upgrade_notice("UPDATE notices SET object = 'AquisiÃ§Ã£o de cÃ¢maras de ar' WHERE id = :id")

    assert load_notice(session, 4).title == "Câmaras de ar"


def test_garbled_item_is_repaired(session, upgrade_notice):
    upgrade_notice(
        "INSERT INTO notice_items (notice_id, number, description) VALUES (:id, 1, 'CÃ¢mara de ar')"
    )

    statement = select(NoticeItem.description).filter_by(notice_id=build_control_number(4))
    assert session.scalars(statement).all() == ["Câmara de ar"]


def test_link_of_an_open_notice_moves_to_the_www_host(session, owner):
    assert load_notice(session, 6).source_url.startswith("https://www.pncp.gov.br/app/")
