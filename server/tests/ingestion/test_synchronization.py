from dataclasses import replace
from datetime import timedelta
from itertools import repeat

import pytest
from httpx import Response
from sqlalchemy import select

from certame.core.clock import BRASILIA_TIMEZONE, get_now
from certame.ingestion.jobs import create_jobs
from certame.ingestion.models import SyncWindow
from certame.ingestion.synchronization import synchronize_portal
from tests.portal_payloads import (
    build_control_number,
    build_pcp_notice,
    build_pncp_notice,
    list_notices,
)


def build_old_open_notices(count):
    return [
        build_pncp_notice(index, dataAtualizacaoGlobal="2026-12-20T08:00:00")
        for index in range(1, count + 1)
    ]


def test_first_load_stores_the_open_notices(services, session, pncp, pncp_connector):
    pncp.notices = build_old_open_notices(120)

    synchronize_portal(services, pncp_connector)

    assert len(list_notices(session)) == 120
    assert session.scalars(select(SyncWindow)).all() == []


def publish_during_first_load(pncp, clock, **fields):
    """Publish one auction before each request for the open ones, and return the requested pages."""
    page_numbers = []

    def handle_request(request, endpoint):
        if (endpoint, request.url.params["codigoModalidadeContratacao"]) == ("proposta", "6"):
            page_numbers.append(int(request.url.params["pagina"]))
            clock.shift(timedelta(seconds=1))
            published_at = get_now().astimezone(BRASILIA_TIMEZONE).isoformat()
            sequence = len(pncp.notices) + 1
            pncp.notices.append(
                build_pncp_notice(sequence, dataPublicacaoPncp=published_at, **fields)
            )
        return pncp.list_notices(request, endpoint)

    pncp.list_route.side_effect = handle_request
    return page_numbers


def test_first_load_of_a_growing_list_takes_one_pass(services, pncp, pncp_connector, clock):
    pncp.notices = build_old_open_notices(199)
    page_numbers = publish_during_first_load(pncp, clock)

    synchronize_portal(services, pncp_connector)

    assert page_numbers == [1, 4, 3, 2, 1]


def test_first_load_keeps_the_notices_that_new_ones_push_to_a_later_page(
    services, session, pncp, pncp_connector, clock
):
    pncp.notices = build_old_open_notices(120)
    publish_during_first_load(pncp, clock, dataEncerramentoProposta="2027-01-20T09:00:00")

    synchronize_portal(services, pncp_connector)

    stored_ids = {notice.id for notice in list_notices(session)}
    assert stored_ids >= set(map(build_control_number, range(1, 121)))


def test_first_load_confirms_an_empty_list(services, session, pncp, pncp_connector):
    pncp.notices = build_old_open_notices(3)
    # The poll sends the first request.
    pncp.override_page(1, [Response(204)] * 2)

    synchronize_portal(services, pncp_connector)

    assert len(list_notices(session)) == 3


def test_poll_interrupts_the_first_load_when_due(services, pncp, pncp_connector, clock):
    pncp.notices = build_old_open_notices(120)
    auction_endpoints = []

    def respond_slowly(request, endpoint):
        if request.url.params["codigoModalidadeContratacao"] == "6":
            auction_endpoints.append(endpoint)
            clock.shift(timedelta(minutes=2 if endpoint == "proposta" else 0))
        return pncp.list_notices(request, endpoint)

    pncp.list_route.side_effect = respond_slowly

    synchronize_portal(services, pncp_connector)

    assert "proposta proposta atualizacao proposta proposta" in " ".join(auction_endpoints)


def test_nothing_is_requested_until_the_next_poll_is_due(services, pncp, pncp_connector, clock):
    synchronize_portal(services, pncp_connector)
    pncp.list_route.reset()
    clock.shift(timedelta(minutes=3))

    synchronize_portal(services, pncp_connector)

    assert pncp.list_route.call_count == 0


def test_rate_limited_window_resumes_at_its_page(services, session, pncp, pncp_connector, clock):
    pncp.notices = build_old_open_notices(120)
    pncp.override_page(2, repeat(Response(429)))
    synchronize_portal(services, pncp_connector)
    pncp.override_page(2, [])
    pncp.list_route.reset()
    clock.shift(timedelta(minutes=2))

    synchronize_portal(services, pncp_connector)

    assert pncp.list_requested_pages() == [2, 1]
    assert len(list_notices(session)) == 120


def test_first_load_resumes_after_a_crash(services, session, pncp, pncp_connector):
    pncp.notices = build_old_open_notices(120)

    def crash_on_second_page(request, endpoint):
        if request.url.params["pagina"] == "2":
            raise SystemExit
        return pncp.list_notices(request, endpoint)

    pncp.list_route.side_effect = crash_on_second_page
    with pytest.raises(SystemExit):
        synchronize_portal(services, pncp_connector)
    pncp.list_route.side_effect = pncp.list_notices

    synchronize_portal(services, pncp_connector)

    assert len(list_notices(session)) == 120


def test_nightly_read_finds_a_notice_behind_the_cursor(
    services, session, pncp, pncp_connector, clock
):
    pncp.notices = [build_pncp_notice(1)]
    synchronize_portal(services, pncp_connector)
    pncp.notices.append(build_pncp_notice(2, dataAtualizacaoGlobal="2027-01-10T08:00:00"))
    clock.shift(timedelta(hours=12))
    synchronize_portal(services, pncp_connector)
    assert len(list_notices(session)) == 1
    clock.shift(timedelta(hours=1))

    synchronize_portal(services, pncp_connector)

    assert len(list_notices(session)) == 2


def test_second_worker_skips_a_portal_that_is_being_read(services, pncp, pncp_connector):
    request_counts = []

    def run_second_worker(request):
        synchronize_portal(services, pncp_connector)
        request_counts.append(pncp.list_route.call_count)
        return Response(204)

    pncp.modality_route.side_effect = run_second_worker

    synchronize_portal(services, pncp_connector)

    assert request_counts == [0]


def test_hanging_portal_does_not_delay_another(services, settings, session, pncp, respx_mock):
    both_portals = settings.model_copy(update={"enabled_portals": ["pncp", "pcp"]})
    jobs = {job.name: job for job in create_jobs(replace(services, settings=both_portals))}
    page = {"result": [build_pcp_notice()], "total": 1, "pageCount": 1}
    respx_mock.get(path="/v2/licitacao/processos").respond(json=page)
    stored_ids = []

    def read_pcp_before_responding(request):
        jobs["synchronize_pcp"].run()
        stored_ids.extend(notice.id for notice in list_notices(session))
        return Response(204)

    pncp.modality_route.side_effect = read_pcp_before_responding

    jobs["synchronize_pncp"].run()

    assert stored_ids == ["pcp-530001"]
