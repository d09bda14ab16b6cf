"""Which records form a tender as they change, and which one its users see."""

import pytest

from certame.ingestion.store import join_stored_duplicates
from certame.notices.models import Notice
from tests.board_requests import get_card, post_card
from tests.portal_payloads import (
    LATER_UPDATE_TIME,
    build_control_number,
    build_pncp_notice,
    list_notices,
    store_payloads,
)

FIRST_ID, SECOND_ID = build_control_number(1), build_control_number(2)
FUND_NOTICE_ID = "11444777000161-1-000002/2027"
SUSPENSION = {"situacaoCompraId": 4, "dataEncerramentoProposta": "2027-02-10T09:00:00"}


def build_record(sequence, **fields):
    """Return a record that has the number and the value of every other one."""
    return build_pncp_notice(
        sequence, **{"numeroCompra": "45", "valorTotalEstimado": 50123.45} | fields
    )


def store_second_record(session, **fields):
    store_payloads(session, build_record(1))
    store_payloads(session, build_record(2, **fields))


def update_second_record(session, **fields):
    store_payloads(session, build_record(2, dataAtualizacaoGlobal=LATER_UPDATE_TIME, **fields))


def list_listed_ids(session):
    return [notice.id for notice in list_notices(session) if notice.is_listed]


@pytest.mark.parametrize(
    "fields",
    [
        {"objetoCompra": "Aquisição de material de limpeza, conforme as exigências do edital"},
        {"objetoCompra": "BENS", "numeroCompra": "PCE 45/2027"},
        {"numeroControlePNCP": FUND_NOTICE_ID},
        {"numeroControlePNCP": FUND_NOTICE_ID, "objetoCompra": "Materiais de limpeza diversos"},
    ],
)
def test_same_municipality_number_day_and_value_is_one_tender(session, fields):
    store_second_record(session, **fields)

    assert list_listed_ids(session) == [FIRST_ID]


@pytest.mark.parametrize(
    "fields",
    [
        {"numeroControlePNCP": FUND_NOTICE_ID, "objetoCompra": "Aquisição de pneus"},
        {"numeroControlePNCP": FUND_NOTICE_ID, "valorTotalEstimado": 50123.46},
        {"numeroControlePNCP": FUND_NOTICE_ID, "numeroCompra": "46"},
        {"objetoCompra": "BENS", "dataEncerramentoProposta": "2027-01-28T09:00:00"},
        {"objetoCompra": "BENS", "unidadeOrgao": {"codigoIbge": "3550308"}},
    ],
)
def test_one_more_difference_makes_two_tenders(session, fields):
    store_second_record(session, **fields)

    assert len(list_listed_ids(session)) == 2


def test_round_value_does_not_join_unrelated_objects(session):
    store_payloads(
        session,
        build_record(1, valorTotalEstimado=50000),
        build_record(2, valorTotalEstimado=50000, objetoCompra="Aquisição de pneus"),
    )

    assert list_listed_ids(session) == [FIRST_ID, SECOND_ID]


def test_worker_joins_the_duplicates_that_are_stored_apart(services, session):
    store_second_record(session, numeroControlePNCP=FUND_NOTICE_ID, numeroCompra="46")
    session.get(Notice, FUND_NOTICE_ID).number = "45/2027"
    session.commit()

    join_stored_duplicates(services)

    assert len(list_listed_ids(session)) == 1


def test_record_that_names_the_subject_is_listed_instead_of_a_vague_one(session):
    store_payloads(session, build_record(1, objetoCompra="BENS"))

    store_payloads(session, build_record(2))

    assert list_listed_ids(session) == [SECOND_ID]


@pytest.mark.parametrize(
    "fields",
    [
        {"numeroCompra": "46", "valorTotalEstimado": 7000},
        {"objetoCompra": "Aquisição de pneus", "valorTotalEstimado": 7000},
    ],
)
def test_records_split_when_they_stop_agreeing(session, fields):
    store_second_record(session)

    update_second_record(session, **fields)

    assert list_listed_ids(session) == [FIRST_ID, SECOND_ID]


@pytest.mark.parametrize("fields", [SUSPENSION, {"valorTotalEstimado": 7000}])
def test_record_that_is_only_ahead_of_its_duplicate_does_not_split(session, fields):
    store_second_record(session)

    update_second_record(session, **fields)

    assert len(list_listed_ids(session)) == 1


def test_card_stays_with_the_record_that_was_shown_before_a_split(client, session, owner):
    store_second_record(session)
    card = post_card(client, owner, SECOND_ID).json()

    update_second_record(session, numeroCompra="46", valorTotalEstimado=7000, **SUSPENSION)

    assert get_card(client, owner, card)["notice_id"] == FIRST_ID


def test_share_shows_the_suspension_of_the_duplicate(client, session, owner, analyst):
    store_second_record(session)
    body = {"to_users": [str(analyst.user_id)]}
    client.post(f"/notices/{FIRST_ID}/shares", json=body, headers=owner.headers)

    update_second_record(session, **SUSPENSION)

    notice = client.get("/shares", headers=analyst.headers).json()["items"][0]["notice"]
    assert (notice["status"], notice["proposal_deadline"][:10]) == ("suspended", "2027-02-10")


@pytest.mark.parametrize("notice_id", [FIRST_ID, SECOND_ID])
def test_id_of_any_record_opens_the_current_tender(client, session, owner, notice_id):
    store_second_record(session)
    update_second_record(session, **SUSPENSION)

    notice = client.get(f"/notices/{notice_id}", headers=owner.headers).json()

    assert (notice["id"], notice["status"]) == (SECOND_ID, "suspended")
