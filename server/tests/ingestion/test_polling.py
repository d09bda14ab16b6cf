from datetime import date, timedelta
from itertools import repeat

import pytest
from httpx import Response
from sqlalchemy import select

from certame.ingestion.models import PollCursor, PortalState, SyncWindow
from certame.ingestion.polling import poll_portal
from tests.portal_payloads import (
    NOW,
    build_pncp_notice,
    build_pncp_update,
    list_notices,
    load_notice,
)


@pytest.fixture
def poll_pncp(services, pncp_connector):
    return lambda: poll_portal(services.session_factory, pncp_connector)


def build_notices(sequences):
    """Return notices updated one minute apart, from 06:00."""
    return [
        build_pncp_notice(
            index, dataAtualizacaoGlobal=f"2027-01-11T0{6 + index // 60}:{index % 60:02d}"
        )
        for index in sequences
    ]


def test_poll_requests_every_known_modality(pncp, poll_pncp):
    poll_pncp()

    queries = [call.request.url.params for call in pncp.list_route.calls]
    assert [int(query["codigoModalidadeContratacao"]) for query in queries] == list(range(1, 21))


def test_modality_added_by_pncp_is_polled_and_stored(session, pncp, poll_pncp):
    pncp.modality_route.respond(json=[{"id": 21, "nome": "Compra expressa"}])
    pncp.notices = [build_pncp_notice(modalidadeId=21, modalidadeNome="Compra expressa")]

    poll_pncp()

    assert load_notice(session).modality == "Compra expressa"


def test_unavailable_modality_table_does_not_stop_the_poll(session, pncp, poll_pncp):
    pncp.modality_route.respond(503)
    pncp.notices = [build_pncp_notice()]

    poll_pncp()

    assert len(list_notices(session)) == 1


def test_poll_reads_backwards_only_as_far_as_the_cursor(session, pncp, poll_pncp):
    pncp.notices = build_notices(range(1, 121))
    poll_pncp()
    pncp.notices += build_notices(range(121, 181))
    pncp.list_route.reset()

    poll_pncp()

    assert pncp.list_requested_pages() == [1, 4, 3]
    assert len(list_notices(session)) == 130


def test_cursor_uses_latest_record_timestamp(session, pncp, poll_pncp, clock):
    pncp.notices = [build_pncp_notice(1, dataAtualizacaoGlobal="2027-01-11T18:00:00")]
    clock.shift(timedelta(hours=13))
    poll_pncp()
    pncp.notices.append(build_pncp_notice(2, dataAtualizacaoGlobal="2027-01-11T19:00:00"))
    clock.shift(timedelta(hours=1))

    poll_pncp()

    assert len(list_notices(session)) == 2


def test_timestamp_in_the_future_does_not_advance_the_cursor(session, pncp, poll_pncp):
    pncp.notices = [build_pncp_notice(999, dataAtualizacaoGlobal="2027-01-11T23:00:00")]
    poll_pncp()
    pncp.notices += build_notices(range(1, 121))

    poll_pncp()

    assert len(list_notices(session)) == 121


@pytest.mark.parametrize(
    "failure", [Response(200, html="<html></html>"), Response(200, json={"erro": 1}), Response(400)]
)
def test_failed_page_is_read_by_the_next_poll(session, pncp, poll_pncp, failure):
    poll_pncp()
    pncp.notices = build_notices(range(1, 121))
    pncp.override_page(2, repeat(failure))
    poll_pncp()
    assert len(list_notices(session)) == 70
    pncp.override_page(2, [])

    poll_pncp()

    assert len(list_notices(session)) == 120


def test_failed_modality_does_not_stop_the_others(session, pncp, poll_pncp):
    pncp.notices = [build_pncp_notice(modalidadeId=8)]
    pncp.override_page(1, repeat(Response(400)))

    poll_pncp()

    assert len(list_notices(session)) == 1


def test_failed_poll_does_not_count_as_a_read(session, pncp, poll_pncp, clock):
    poll_pncp()
    clock.shift(timedelta(minutes=5))
    pncp.override_page(1, repeat(Response(503)))

    poll_pncp()

    assert session.get(PortalState, "pncp").last_read_at == NOW


def test_invalid_record_does_not_discard_its_page(session, pncp, poll_pncp):
    pncp.notices = [build_pncp_notice(1, valorTotalEstimado="n/a"), build_pncp_update(2)]

    poll_pncp()

    assert [notice.number for notice in list_notices(session)] == ["2/2027"]


def test_status_reports_the_last_read_and_the_lag(client, owner, pncp, poll_pncp, clock):
    pncp.notices = [build_pncp_notice()]
    poll_pncp()
    clock.shift(timedelta(minutes=4))

    status = client.get("/portals/status", headers=owner.headers).json()

    assert status["last_read_at"] == "2027-01-11T15:00:00Z"
    assert status["portals"] == [
        {
            "portal": "pncp",
            "last_read_at": "2027-01-11T15:00:00Z",
            "newest_record_at": "2027-01-11T11:00:00Z",
            "lag_seconds": 240,
            "is_delayed": False,
        }
    ]


def test_portal_that_was_never_read_is_delayed(client, owner):
    status = client.get("/portals/status", headers=owner.headers).json()

    assert (status["last_read_at"], status["is_delayed"]) == (None, True)


def build_repeated_page(notices, page_number):
    page = notices[(page_number - 1) * 50 : page_number * 50]
    return Response(200, json={"data": page, "totalRegistros": 200, "totalPaginas": 4})


PAGING_FAULTS = [
    pytest.param(3, Response(204), id="204-mid-list"),
    pytest.param(4, Response(204), id="204-on-last-page"),
    pytest.param(3, build_repeated_page(build_notices(range(1, 201)), 4), id="later-page-repeated"),
    pytest.param(3, build_repeated_page(build_notices(range(1, 201)), 2), id="next-page-repeated"),
    pytest.param(3, build_repeated_page([], 3), id="empty-page"),
]


@pytest.mark.parametrize(("page_number", "response"), PAGING_FAULTS)
def test_poll_reads_again_after_a_paging_fault(session, pncp, poll_pncp, page_number, response):
    poll_pncp()
    pncp.notices = build_notices(range(1, 201))
    pncp.override_page(page_number, [response])

    poll_pncp()

    assert len(list_notices(session)) == 200


@pytest.mark.parametrize(("page_number", "response"), PAGING_FAULTS)
def test_lasting_paging_fault_fails_the_poll_and_holds_the_cursor(
    session, pncp, poll_pncp, clock, page_number, response
):
    poll_pncp()
    clock.shift(timedelta(minutes=4))
    pncp.notices = build_notices(range(1, 201))
    pncp.override_page(page_number, repeat(response))

    poll_pncp()

    assert session.get(PollCursor, ("pncp", 6)).updated_at == NOW - timedelta(days=2)
    assert session.get(PortalState, "pncp").last_read_at == NOW


def test_repeated_first_page_does_not_end_the_poll_early(session, pncp, poll_pncp):
    pncp.notices = build_notices(range(1, 51))
    poll_pncp()
    pncp.notices = build_notices(range(1, 201))
    pncp.override_page(3, [build_repeated_page(pncp.notices, 1)])

    poll_pncp()

    assert len(list_notices(session)) == 200


def test_older_page_sent_for_another_does_not_end_the_poll_early(session, pncp, poll_pncp):
    pncp.notices = build_notices(range(1, 71))
    poll_pncp()
    pncp.notices = build_notices(range(1, 201))
    older_page = build_repeated_page(pncp.notices, 2).json() | {"numeroPagina": 2}
    pncp.override_page(3, [Response(200, json=older_page)])

    poll_pncp()

    assert len(list_notices(session)) == 200


def test_empty_answer_after_downtime_is_confirmed(session, pncp, poll_pncp, clock):
    poll_pncp()
    pncp.notices = [build_pncp_notice()]
    clock.shift(timedelta(days=5))
    pncp.override_page(1, [Response(204)])

    poll_pncp()

    assert len(list_notices(session)) == 1


def test_list_that_stays_incomplete_is_left_to_a_background_read(session, pncp, poll_pncp, clock):
    poll_pncp()
    pncp.notices = build_notices(range(1, 121))
    pncp.override_page(2, repeat(Response(204)))
    poll_pncp()
    clock.shift(timedelta(hours=6))

    poll_pncp()

    assert session.get(PollCursor, ("pncp", 6)).updated_at == NOW
    assert session.scalars(select(SyncWindow.start_date)).all() == [date(2027, 1, 9)]
