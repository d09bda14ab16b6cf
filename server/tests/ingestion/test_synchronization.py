from dataclasses import replace
from datetime import timedelta
from itertools import repeat

import pytest
from httpx import Response
from sqlalchemy import select

from certame.ingestion.jobs import create_jobs
from certame.ingestion.models import SyncWindow
from certame.ingestion.synchronization import synchronize_portal
from tests.portal_payloads import build_pcp_notice, build_pncp_notice, list_notices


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
