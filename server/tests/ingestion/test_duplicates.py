import pytest
from sqlalchemy import select

from certame.alerts.models import Alert
from certame.matching.service import match_pending_notices
from certame.notice_events.processing import process_notice_events
from certame.notices.models import Tender
from tests.alerts.factories import read_alerts
from tests.board_requests import post_card
from tests.factories import create_opportunity, create_rule
from tests.portal_payloads import (
    build_control_number,
    build_pncp_notice,
    build_pncp_update,
    list_change_events,
    list_notices,
    store_payloads,
)


def list_visibility(session):
    return [notice.is_listed for notice in list_notices(session)]


@pytest.fixture
def duplicated_tender(session):
    """Two records with one number, of which the first is listed."""
    store_payloads(session, build_pncp_notice(1))
    store_payloads(session, build_pncp_notice(2, numeroCompra="1"))


@pytest.mark.parametrize(
    "fields",
    [
        {"numeroCompra": "PE 0001/2027", "valorTotalEstimado": 0},
        {"valorTotalEstimado": 1000, "dataEncerramentoProposta": "2027-01-27T08:50:00"},
        {"valorTotalEstimado": 1000, "objetoCompra": "[BLL] - AQUISICAO DE MATERIAL DE LIMPEZA."},
    ],
)
def test_second_record_with_equal_number_or_value_is_not_listed(session, fields):
    store_payloads(session, build_pncp_notice(1))
    store_payloads(session, build_pncp_notice(2, **fields))

    assert list_visibility(session) == [True, False]


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"numeroCompra": "1", "objetoCompra": "Aquisição de pneus"},
        {"numeroCompra": "1", "dataEncerramentoProposta": "2027-01-28T09:00:00"},
        {"numeroCompra": "1", "numeroControlePNCP": "12ABC34501DE35-1-000001/2027"},
        {"numeroCompra": "1", "unidadeOrgao": {"codigoIbge": "3550308"}},
    ],
)
def test_similar_tenders_are_both_listed(session, fields):
    store_payloads(session, build_pncp_notice(1), build_pncp_notice(2, **fields))

    assert list_visibility(session) == [True, True]


@pytest.mark.parametrize("value", [0, 0.01])
def test_placeholder_values_do_not_count_as_equal(session, value):
    store_payloads(
        session, *(build_pncp_notice(index, valorTotalEstimado=value) for index in (1, 2))
    )

    assert list_visibility(session) == [True, True]


def test_duplicate_publications_create_one_alert(session, services, owner):
    create_rule(session, owner.org_id, keywords=["material de limpeza"])

    for sequence in (1, 2):
        store_payloads(session, build_pncp_notice(sequence, numeroCompra="1"))
        match_pending_notices(session, services.ai)

    assert session.scalars(select(Alert.kind)).all() == ["new_match"]


def test_live_record_silently_replaces_a_revoked_one(session, owner, duplicated_tender):
    opportunity = create_opportunity(session, owner.org_id, build_control_number(1))

    store_payloads(session, build_pncp_update(1, situacaoCompraId=2))

    assert list_visibility(session) == [False, True]
    assert session.get(Tender, opportunity.tender_id).notice_id == build_control_number(2)
    assert [event.is_processed for event in list_change_events(session)] == [True]


def test_revocation_of_the_last_live_record_awaits_its_alert(session, duplicated_tender):
    for sequence in (1, 2):
        store_payloads(session, build_pncp_update(sequence, numeroCompra="1", situacaoCompraId=2))

    assert [event.is_processed for event in list_change_events(session)] == [True, False]


@pytest.mark.parametrize(
    "fields", [{"situacaoCompraId": 4}, {"dataEncerramentoProposta": "2027-02-03T09:00:00"}]
)
def test_change_in_both_records_awaits_one_alert(session, duplicated_tender, fields):
    for sequence in (2, 1):
        store_payloads(session, build_pncp_update(sequence, numeroCompra="1", **fields))

    assert [event.is_processed for event in list_change_events(session)] == [True, False]


def test_third_record_joins_two_groups(session):
    store_payloads(session, build_pncp_notice(1), build_pncp_notice(2))

    store_payloads(session, build_pncp_notice(3, numeroCompra="1", valorTotalEstimado=2000))

    assert len({notice.tender_id for notice in list_notices(session)}) == 1
    assert sum(list_visibility(session)) == 1


def test_followed_tender_that_is_annulled_and_published_again_alerts_its_return(
    client, session, owner
):
    store_payloads(session, build_pncp_notice(1))
    post_card(client, owner, build_control_number(1))
    store_payloads(session, build_pncp_update(1, situacaoCompraId=3))
    process_notice_events(session)

    store_payloads(session, build_pncp_notice(2, numeroCompra="1"))
    process_notice_events(session)

    assert {alert.target_id: alert.title for alert in read_alerts(session)} == {
        build_control_number(1): "Licitação anulada · Alvorada Higiene Ltda",
        build_control_number(2): "Licitação retomada · Alvorada Higiene Ltda",
    }


def test_card_follows_a_revoked_tender_that_is_published_again(session, owner):
    store_payloads(session, build_pncp_notice(1, situacaoCompraId=3))
    card = create_opportunity(session, owner.org_id, build_control_number(1))

    store_payloads(session, build_pncp_notice(2, numeroCompra="1"))

    assert session.get(Tender, card.tender_id).notice_id == build_control_number(2)


def test_unfollowed_tender_that_is_published_again_has_no_change_event(session):
    store_payloads(session, build_pncp_notice(1, situacaoCompraId=3))
    store_payloads(session, build_pncp_notice(2, numeroCompra="1"))

    assert list_change_events(session) == []
