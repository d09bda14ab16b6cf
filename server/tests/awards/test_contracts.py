from datetime import date

import pytest

from certame.awards.contract_store import locate_all_registers, store_contracts
from certame.ingestion.connectors.pncp_contracts import parse_contract, parse_price_register
from tests.portal_payloads import build_control_number, build_pncp_notice, store_payloads
from tests.result_payloads import (
    SUPPLIER_CNPJ,
    build_pncp_contract,
    build_pncp_price_register,
    list_contracts,
)


def store_contract(session, **fields):
    return store_contracts(session, [parse_contract(build_pncp_contract(**fields))])


def store_register(session, **fields):
    store_contracts(session, [parse_price_register(build_pncp_price_register(**fields))])
    session.commit()


def test_contract_has_its_holder_value_and_term(session):
    store_contract(session)

    [contract] = list_contracts(session)
    assert (contract.kind, contract.number, contract.value) == ("contract", "42/2026", 120000)
    assert (contract.supplier_cnpj, contract.uf) == (SUPPLIER_CNPJ, "SP")
    assert (contract.end_date, contract.purchase_id) == (date(2027, 3, 31), build_control_number())
    assert contract.source_url == "https://www.pncp.gov.br/app/contratos/11222333000181/2026/1"


def test_spending_commitment_has_its_own_kind():
    assert parse_contract(build_pncp_contract(tipoContrato={"id": 7})).kind == "commitment"


@pytest.mark.parametrize(
    "fields", [{"receita": True}, {"dataVigenciaFim": None}, {"dataVigenciaFim": "9999-12-31"}]
)
def test_revenue_or_endless_contract_is_not_a_record(fields):
    assert parse_contract(build_pncp_contract(**fields)) is None


def test_contract_that_ended_before_it_was_seen_is_not_stored(session):
    assert store_contract(session, dataVigenciaFim="2027-01-10") == 0


@pytest.mark.parametrize(
    ("updated_at", "end_date", "expected_date"),
    [
        ("2027-01-11T09:00:00", "2028-03-31", date(2028, 3, 31)),
        ("2027-01-11T09:00:00", "2027-01-05", date(2027, 1, 5)),
        ("2027-01-09T09:00:00", "2028-03-31", date(2027, 3, 31)),
    ],
    ids=["extended", "terminated", "older version"],
)
def test_newest_version_decides_the_end_date(session, updated_at, end_date, expected_date):
    store_contract(session)

    store_contract(session, dataAtualizacao=updated_at, dataVigenciaFim=end_date)

    assert list_contracts(session)[0].end_date == expected_date


def test_storing_a_contract_again_changes_nothing(session):
    store_contract(session)

    assert store_contract(session) == 0


def test_register_takes_the_location_of_its_purchase(session):
    store_payloads(session, build_pncp_notice())

    store_register(session)

    [register] = list_contracts(session)
    assert (register.kind, register.number, register.uf) == ("price_register", "9/2027", "SP")
    assert register.source_url == "https://www.pncp.gov.br/app/atas/11222333000181/2027/1/2"


def test_register_is_located_once_its_buying_unit_is_known(session, services):
    store_register(session)
    store_contract(session)
    session.commit()

    locate_all_registers(services.session_factory)

    assert [contract.municipality for contract in list_contracts(session)] == ["Botucatu"] * 2


def test_cancelled_register_is_marked(session):
    store_register(session)

    store_register(session, cancelado=True)

    assert list_contracts(session)[0].is_cancelled
