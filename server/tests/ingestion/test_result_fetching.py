from datetime import timedelta

import pytest
from httpx import Response
from sqlalchemy import delete, select

from certame.awards.models import ResultChange
from certame.ingestion.result_fetcher import fetch_results, queue_result_rechecks
from certame.notices.models import NoticeItem
from tests.factories import create_match, create_opportunity
from tests.portal_payloads import (
    build_control_number,
    build_pncp_item,
    build_pncp_notice,
    build_pncp_update,
    load_notice,
    store_payloads,
)
from tests.result_payloads import OTHER_SUPPLIER, build_pncp_result, list_awards

AWARDED_FIELDS = {
    "valorTotalHomologado": 20,
    "dataPublicacaoPncp": "2026-11-03T08:00:00",
    "dataEncerramentoProposta": "2026-11-18T09:00:00",
}
AWARDED_ITEM = build_pncp_item(temResultado=True, situacaoCompraItem=2)
CANCELLED_RESULT = build_pncp_result(situacaoCompraItemResultadoId=2)


@pytest.fixture
def read_results(services, session, pncp_connector):
    def run_jobs():
        session.commit()
        queue_result_rechecks(services.session_factory)
        fetch_results(services.session_factory, pncp_connector)

    return run_jobs


@pytest.fixture
def run_worker(fetch_details, read_results):
    def run_jobs():
        fetch_details()
        read_results()

    return run_jobs


@pytest.fixture(autouse=True)
def awarded_notice(session, pncp):
    """A notice that is first seen long after its deadline, with one awarded item."""
    store_payloads(session, build_pncp_notice(**AWARDED_FIELDS))
    pncp.subresources["itens"] = [AWARDED_ITEM]
    pncp.results[1, 1] = [build_pncp_result()]


def list_prices(session):
    return [award.unit_price for award in list_awards(session)]


def test_only_items_with_a_result_are_requested_by_their_own_numbers(session, pncp, run_worker):
    pncp.subresources["itens"] = [
        AWARDED_ITEM | {"numeroItem": 5204117},
        build_pncp_item(2, temResultado=False, situacaoCompraItem=2),
        build_pncp_item(3, situacaoCompraItem=4),
    ]
    pncp.results[1, 5204117] = [build_pncp_result(5204117)]

    run_worker()

    assert pncp.list_requested_results() == [(1, 5204117)]
    assert [award.item_number for award in list_awards(session)] == [5204117]


def test_item_that_states_no_status_is_requested_once_its_tender_is_over(session, pncp, run_worker):
    store_payloads(session, build_pncp_notice(2))
    pncp.subresources["itens"] = [build_pncp_item()]

    run_worker()

    assert pncp.list_requested_results() == [(1, 1)]


def test_boarded_come_first_then_matched_then_the_rest(session, pncp, owner, run_worker):
    store_payloads(session, *(build_pncp_notice(number, **AWARDED_FIELDS) for number in (2, 3)))
    create_match(session, owner.org_id, build_control_number(2))
    create_opportunity(session, owner.org_id, build_control_number(3))

    run_worker()

    assert pncp.list_requested_results() == [(3, 1), (2, 1), (1, 1)]


def test_new_notice_stops_the_results_after_the_current_request(
    session, pncp, fetch_details, read_results
):
    pncp.subresources["itens"] = [AWARDED_ITEM, AWARDED_ITEM | {"numeroItem": 2}]
    fetch_details()

    def publish_notice(request, sequence, number):
        store_payloads(session, build_pncp_notice(2))
        return pncp.list_results(request, sequence, number)

    pncp.result_route.side_effect = publish_notice
    read_results()

    assert pncp.result_route.call_count == 1


@pytest.mark.parametrize(("minute_count", "expected_prices"), [(59, []), (60, [2])])
def test_boarded_results_wait_for_new_notices_an_hour_at_most(
    session, owner, clock, fetch_details, read_results, minute_count, expected_prices
):
    create_opportunity(session, owner.org_id, build_control_number())
    fetch_details()
    store_payloads(session, build_pncp_notice(2))

    clock.shift(timedelta(minutes=minute_count))
    read_results()

    assert list_prices(session) == expected_prices


def test_unchanged_notice_is_not_requested_again(session, pncp, owner, clock, run_worker):
    create_opportunity(session, owner.org_id, build_control_number())
    run_worker()

    clock.shift(timedelta(hours=2))
    run_worker()

    assert pncp.result_route.call_count == 1


def test_result_that_appears_later_is_read(session, pncp, run_worker):
    pncp.subresources["itens"] = [build_pncp_item(temResultado=False)]
    run_worker()

    pncp.subresources["itens"] = [AWARDED_ITEM]
    store_payloads(session, build_pncp_update(**AWARDED_FIELDS))
    run_worker()

    assert list_prices(session) == [2]


def test_result_that_changes_without_its_item_is_read_again(session, pncp, run_worker):
    run_worker()

    replacement = build_pncp_result(sequencialResultado=2, valorUnitarioHomologado=2.25)
    pncp.results[1, 1] = [CANCELLED_RESULT, replacement | OTHER_SUPPLIER]
    store_payloads(session, build_pncp_update(**AWARDED_FIELDS))
    run_worker()

    assert list_prices(session) == [2.25]


def test_removed_result_deletes_the_award(session, pncp, run_worker):
    run_worker()

    pncp.results.clear()
    pncp.subresources["itens"] = [build_pncp_item(temResultado=False)]
    store_payloads(session, build_pncp_update(**AWARDED_FIELDS))
    run_worker()

    assert list_prices(session) == []


def test_boarded_results_are_read_again_daily(session, pncp, owner, clock, run_worker):
    create_opportunity(session, owner.org_id, build_control_number())
    run_worker()

    pncp.results[1, 1] = [CANCELLED_RESULT]
    clock.shift(timedelta(days=1))
    run_worker()

    assert list_prices(session) == []


@pytest.mark.parametrize(
    "response",
    [Response(204), Response(404), Response(503), Response(200, text="<html>")],
    ids=["empty", "not found", "unavailable", "html"],
)
def test_fault_deletes_nothing_and_is_retried(session, pncp, clock, run_worker, response):
    run_worker()
    pncp.results[1, 1] = [build_pncp_result(valorUnitarioHomologado=1.5)]
    store_payloads(session, build_pncp_update(**AWARDED_FIELDS))

    pncp.result_route.side_effect = lambda request, sequence, number: response
    run_worker()
    prices_after_fault = list_prices(session)
    pncp.result_route.side_effect = pncp.list_results
    clock.shift(timedelta(minutes=5))
    run_worker()

    assert (prices_after_fault, list_prices(session)) == ([2], [1.5])


def test_result_that_never_comes_is_requested_five_times(pncp, clock, run_worker):
    pncp.results.clear()

    for _ in range(7):
        run_worker()
        clock.shift(timedelta(days=1))

    assert pncp.result_route.call_count == 5


def test_invalid_result_loses_no_other(session, pncp, run_worker):
    invalid_result = build_pncp_result(sequencialResultado=2, quantidadeHomologada="dez")
    pncp.results[1, 1] = ["text", invalid_result, build_pncp_result()]

    run_worker()

    assert list_prices(session) == [2]


def test_item_outcome_marks_the_notice_and_is_not_classified_again(session, pncp, fetch_details):
    pncp.subresources["itens"] = [build_pncp_item()]
    fetch_details()
    load_notice(session).classification_version = "current"
    session.execute(delete(ResultChange))

    pncp.subresources["itens"] = [build_pncp_item(situacaoCompraItem=5)]
    store_payloads(session, build_pncp_update(**AWARDED_FIELDS))
    fetch_details()

    assert session.scalar(select(NoticeItem.outcome)) == "failed"
    assert session.scalar(select(ResultChange.notice_id)) == build_control_number()
    assert load_notice(session).classification_version == "current"
