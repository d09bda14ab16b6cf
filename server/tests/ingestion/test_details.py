from dataclasses import replace
from datetime import timedelta

import pytest
from httpx import Response
from sqlalchemy import func, select, update

from certame.ingestion.detail_queue import claim_fetches, complete_fetch
from certame.ingestion.jobs import create_jobs
from certame.notices.models import Notice, NoticeItem
from tests.factories import create_match, create_opportunity
from tests.portal_payloads import (
    build_control_number,
    build_pncp_file,
    build_pncp_item,
    build_pncp_notice,
    build_pncp_update,
    list_change_events,
    load_notice,
    store_payloads,
)


@pytest.fixture(autouse=True)
def stored_notice(session, pncp):
    pncp.notices = [build_pncp_notice()]
    store_payloads(session, *pncp.notices)


@pytest.mark.parametrize("item_count", [0, 153, 500, 1001])
def test_items_are_read_across_pages(session, pncp, fetch_details, item_count):
    pncp.subresources["itens"] = [build_pncp_item(number + 1) for number in range(item_count)]

    fetch_details()

    assert session.scalar(select(func.count()).select_from(NoticeItem)) == item_count
    assert load_notice(session).item_count == item_count


@pytest.mark.parametrize(
    ("codes", "expected"),
    [((1, 1), "exclusive"), ((1, 4), "partial"), ((3, 4), "partial"), ((4, 5), None)],
)
def test_small_business_benefit_summarizes_the_items(session, pncp, fetch_details, codes, expected):
    pncp.subresources["itens"] = [
        build_pncp_item(number, tipoBeneficio=code) for number, code in enumerate(codes, 1)
    ]

    fetch_details()

    assert load_notice(session).small_business_benefit == expected


def test_items_stay_searchable_after_the_object_changes(
    session, client, owner, pncp, fetch_details
):
    pncp.subresources["itens"] = [build_pncp_item()]
    fetch_details()

    store_payloads(session, build_pncp_update(objetoCompra="Saneantes"))

    response = client.get("/notices", params={"q": "detergente"}, headers=owner.headers)
    assert [notice["title"] for notice in response.json()["items"]] == ["Saneantes"]


@pytest.mark.parametrize(
    ("description", "expected"), [("Detergente neutro", False), ("Cera", True)]
)
def test_only_changed_items_repeat_matching(session, pncp, fetch_details, description, expected):
    pncp.subresources["itens"] = [build_pncp_item()]
    fetch_details()
    session.execute(update(Notice).values(is_match_pending=False))
    pncp.subresources["itens"] = [build_pncp_item(descricao=description)]
    store_payloads(session, build_pncp_update())

    fetch_details()

    assert load_notice(session).is_match_pending is expected


def test_global_timestamp_triggers_attachment_refresh(session, pncp, fetch_details):
    fetch_details()
    pncp.subresources["arquivos"] = [build_pncp_file(titulo="Edital retificado")]
    store_payloads(session, build_pncp_update())

    fetch_details()

    assert [file["title"] for file in load_notice(session).attachments] == ["Edital retificado"]


def test_ruling_is_no_second_challenge(session, pncp, fetch_details):
    pncp.subresources["arquivos"] = [build_pncp_file(1, titulo="IMPUGNAÇÃO Alfa")]
    fetch_details()
    pncp.subresources["arquivos"].append(build_pncp_file(2, titulo="Resposta à impugnação Alfa"))
    store_payloads(session, build_pncp_update())

    fetch_details()

    [event] = [event for event in list_change_events(session) if event.type == "challenge"]
    assert (event.detail, event.is_processed) == ("IMPUGNAÇÃO Alfa", False)
    assert load_notice(session).status == "challenged"


def test_410_marks_notice_withdrawn(session, pncp, fetch_details):
    pncp.subresource_route.mock(return_value=Response(404))
    pncp.detail_route.mock(return_value=Response(410))

    fetch_details()
    store_payloads(session, build_pncp_notice())

    assert [event.detail for event in list_change_events(session)] == ["withdrawn"]
    assert (load_notice(session).status, pncp.detail_route.call_count) == ("revoked", 1)


@pytest.mark.parametrize("status", [404, 503])
def test_failed_fetch_changes_nothing_and_is_repeated(session, pncp, fetch_details, clock, status):
    pncp.subresources["itens"] = [build_pncp_item()]
    pncp.subresource_route.mock(return_value=Response(status))
    fetch_details()
    notice = load_notice(session)
    assert (notice.status, notice.item_count) == ("open", None)
    pncp.subresource_route.mock(side_effect=pncp.list_subresource)
    clock.shift(timedelta(minutes=5))

    fetch_details()

    assert load_notice(session).item_count == 1


def test_boarded_then_matched_notices_are_fetched_first(session, owner):
    store_payloads(session, *map(build_pncp_notice, range(2, 31)))
    create_match(session, owner.org_id, build_control_number(20))
    create_opportunity(session, owner.org_id, build_control_number(30))

    claims = claim_fetches(session, "pncp")

    assert [notice.number for _, notice in claims[:2]] == ["30/2027", "20/2027"]


def test_claim_of_a_killed_worker_expires(session, clock):
    assert [len(claim_fetches(session, "pncp")) for _ in range(2)] == [1, 0]

    clock.shift(timedelta(minutes=5))

    assert len(claim_fetches(session, "pncp")) == 1


def test_update_during_a_fetch_queues_another(session, clock):
    [(fetch, _)] = claim_fetches(session, "pncp")
    session.commit()
    session.expunge(fetch)
    store_payloads(session, build_pncp_update())

    complete_fetch(session, fetch)

    assert len(claim_fetches(session, "pncp")) == 1


@pytest.mark.parametrize(
    ("create_interest", "hour_count", "expected_status"),
    [
        (create_opportunity, 1, "suspended"),
        (create_match, 1, "open"),
        (create_match, 24, "suspended"),
    ],
)
def test_boarded_notices_are_rechecked_more_often_than_matched_ones(
    session, owner, pncp, fetch_details, clock, create_interest, hour_count, expected_status
):
    create_interest(session, owner.org_id, build_control_number())
    fetch_details()
    pncp.notices = [build_pncp_update(situacaoCompraId=4)]
    clock.shift(timedelta(hours=hour_count))

    fetch_details()

    assert load_notice(session).status == expected_status


def test_items_are_read_without_the_query_api(services, settings, session, owner, pncp, clock):
    settings = settings.model_copy(update={"enabled_portals": ["pncp"]})
    jobs = {job.name: job for job in create_jobs(replace(services, settings=settings))}
    create_opportunity(session, owner.org_id, build_control_number())
    session.commit()
    jobs["fetch_pncp_details"].run()
    clock.shift(timedelta(hours=1))
    jobs["queue_pncp_rechecks"].run()
    pncp.subresources["itens"] = [build_pncp_item()]

    jobs["fetch_pncp_details"].run()

    assert (load_notice(session).item_count, pncp.detail_route.call_count) == (1, 0)


def test_items_are_kept_when_the_files_fail(session, pncp, fetch_details, clock):
    responses = {"itens": Response(200, json=[build_pncp_item()]), "arquivos": Response(503)}
    pncp.subresource_route.side_effect = lambda request, sequence, name: responses[name]

    fetch_details()

    assert load_notice(session).item_count == 1
    clock.shift(timedelta(minutes=5))
    assert len(claim_fetches(session, "pncp")) == 1


def test_newest_notice_does_not_wait_behind_the_first_load(session, owner, clock):
    for sequence in range(2, 31):
        store_payloads(session, build_pncp_notice(sequence, dataPublicacaoPncp="2026-12-20T08:00"))
        create_match(session, owner.org_id, build_control_number(sequence))
    clock.shift(timedelta(minutes=1))
    store_payloads(session, build_pncp_notice(31, dataPublicacaoPncp="2027-01-11T11:00"))

    claims = claim_fetches(session, "pncp")

    assert claims[5][1].number == "31/2027"


def test_copy_that_fills_a_gap_queues_no_fetch(session, fetch_details):
    fetch_details()

    store_payloads(session, build_pncp_notice(processo="12/2027"))

    assert (load_notice(session).process_number, claim_fetches(session, "pncp")) == ("12/2027", [])


def test_notice_of_another_portal_is_not_rechecked_at_pncp(
    session, owner, pncp, fetch_details, clock
):
    fetch_details()
    load_notice(session).source = "bll"
    create_opportunity(session, owner.org_id, build_control_number())
    pncp.subresource_route.reset()
    clock.shift(timedelta(hours=1))

    fetch_details()

    assert (pncp.subresource_route.call_count, pncp.detail_route.call_count) == (0, 0)
