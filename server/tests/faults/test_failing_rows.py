"""A row that makes a job raise must not block the rows that are processed with it."""

from dataclasses import replace

from sqlalchemy import select

from certame.ai.similarity import compute_similarity
from certame.ingestion.connectors.pncp import PncpConnector
from certame.ingestion.detail_fetcher import fetch_queued_details
from certame.ingestion.synchronization import synchronize_portal
from certame.matching.jobs import match_notices
from certame.matching.models import Match
from dev.fakes.ai import FakeAiService
from tests.factories import create_catalog_item, create_rule, grant_premium
from tests.faults.payloads import build_open_notices
from tests.notice_factories import create_notice
from tests.portal_payloads import (
    build_control_number,
    build_pncp_item,
    list_notices,
    store_payloads,
)


def compute_failing_similarity(catalog_items, notice):
    if catalog_items[0].name == "Defeito":
        raise IndexError
    return compute_similarity(catalog_items, notice)


class FailingConnector(PncpConnector):
    def fetch_details(self, notice):
        if notice.id == build_control_number(1):
            raise IndexError
        return super().fetch_details(notice)

    def fetch_page(self, query, page_number):
        if query.modality_code == 1:
            raise IndexError
        return super().fetch_page(query, page_number)


def test_catalog_that_fails_the_similarity_is_scored_by_the_rule_terms(
    services, session, owner, other_owner
):
    for actor, item_name in ((owner, "Defeito"), (other_owner, "Notebook")):
        grant_premium(session, actor.org_id)
        create_rule(session, actor.org_id, keywords=["material de limpeza", "rodo"])
        create_catalog_item(session, actor.org_id, name=item_name)
        create_catalog_item(session, actor.org_id, name="Detergente")
    create_notice(session, classification_version="test")

    match_notices(replace(services, ai=FakeAiService(compute_failing_similarity)))

    scores = dict(session.execute(select(Match.org_id, Match.score)).all())
    assert scores == {owner.org_id: 81, other_owner.org_id: 85}


def test_notice_whose_details_fail_does_not_block_its_batch(services, session, pncp):
    pncp.subresources["itens"] = [build_pncp_item()]
    for payload in build_open_notices(2):
        store_payloads(session, payload)

    fetch_queued_details(services.session_factory, FailingConnector(services))

    assert [notice.item_count for notice in list_notices(session)] == [None, 1]


def test_page_that_fails_does_not_block_the_other_lists(services, session, pncp):
    pncp.notices = build_open_notices(60)

    synchronize_portal(services, FailingConnector(services))

    assert len(list_notices(session)) == 60
