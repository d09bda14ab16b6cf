from datetime import timedelta
from decimal import Decimal

import pytest

from certame.awards.models import ContractKind
from certame.core.clock import get_today
from certame.market import lead_matching
from tests.award_factories import create_award, create_contract
from tests.factories import create_rule
from tests.notice_factories import create_notice

PATH = "/expiring-contracts"
PURCHASE_ID = "46634101000115-1-000900/2026"
OTHER_SUPPLIER = {"supplier_cnpj": "45723174000110", "supplier_name": "Brilho Total Ltda"}
REGISTER = {
    "kind": ContractKind.PRICE_REGISTER,
    "purchase_id": PURCHASE_ID,
    "value": None,
    "supplier_cnpj": None,
    "supplier_name": None,
}


@pytest.fixture
def rule(session, owner):
    return create_rule(
        session,
        owner.org_id,
        cnae_codes=["4649408"],
        keywords=["material de limpeza ou detergente"],
        excluded_keywords=["automotiva"],
        ufs=["SP"],
    )


def get_day(offset):
    return get_today() + timedelta(days=offset)


def list_numbers(page):
    return [lead["number"] for lead in page["items"]]


def test_contract_has_its_holder_and_value(session, rule, fetch_json):
    contract = create_contract(session)

    [lead] = fetch_json(PATH)["items"]

    assert (lead["title"], lead["rule_name"]) == ("Materiais de limpeza", "Limpeza")
    assert (lead["value"], lead["source_url"]) == ("120000.00", contract.source_url)
    assert lead["holders"] == [
        {"cnpj": "11444777000161", "name": "Limpa Bem Comércio Ltda", "value": "120000.00"}
    ]


@pytest.mark.parametrize(
    "values",
    [
        {"object": "Aquisição de pneus"},
        {"object": "Prestação de serviços de limpeza urbana"},
        {"object": "Material de limpeza automotiva"},
        {"object": None},
        {"uf": "MG", "municipality_code": "3170206"},
        {"kind": ContractKind.COMMITMENT},
        {"is_cancelled": True},
    ],
    ids=str,
)
def test_contract_that_is_no_lead_is_left_out(session, rule, fetch_json, values):
    create_contract(session, **values)

    assert fetch_json(PATH)["items"] == []


def test_only_long_contracts_that_end_within_six_months_are_listed(session, rule, fetch_json):
    for offset in (184, 183, 0, -1):
        create_contract(session, number=str(offset), end_date=get_day(offset))
    create_contract(session, start_date=get_day(-10), end_date=get_day(20))

    assert list_numbers(fetch_json(PATH)) == ["0", "183"]


def test_extended_contract_leaves_the_list(session, rule, fetch_json):
    contract = create_contract(session)
    assert len(fetch_json(PATH)["items"]) == 1
    session.refresh(contract)

    contract.end_date, contract.is_index_pending = get_day(400), True

    assert fetch_json(PATH)["items"] == []


def test_keyword_of_no_trade_is_found_in_the_object(session, owner, fetch_json):
    create_rule(session, owner.org_id, keywords=["Zyntrax"])
    create_contract(session, number="1", object="Fornecimento de Zyntrax")
    create_contract(session, number="2")

    assert list_numbers(fetch_json(PATH)) == ["1"]


def test_radius_limits_the_region(session, owner, fetch_json):
    create_rule(
        session, owner.org_id, cnae_codes=["4649408"], origin_municipality="3525300", radius_km=100
    )
    create_contract(session, number="Botucatu")
    create_contract(session, number="Santos", municipality_code="3548500")

    assert list_numbers(fetch_json(PATH)) == ["Botucatu"]


def test_registers_of_a_purchase_are_one_lead_held_by_its_winners(session, rule, fetch_json):
    create_award(session, purchase_id=PURCHASE_ID, item_number=1)
    create_award(
        session, purchase_id=PURCHASE_ID, item_number=2, quantity=Decimal(300), **OTHER_SUPPLIER
    )
    create_contract(session, **REGISTER)
    create_contract(session, **REGISTER)

    [lead] = fetch_json(PATH)["items"]

    assert (lead["kind"], lead["contract_count"], lead["value"]) == ("price_register", 2, "800.00")
    assert [holder["value"] for holder in lead["holders"]] == ["600.00", "200.00"]


def test_register_without_awards_has_no_holder_or_value(session, rule, fetch_json):
    create_contract(session, **REGISTER)

    [lead] = fetch_json(PATH)["items"]

    assert (lead["holders"], lead["value"]) == ([], None)


def test_register_without_an_object_takes_that_of_its_notice(session, rule, fetch_json):
    create_notice(session, id=PURCHASE_ID)
    create_contract(session, **REGISTER, object=None)

    assert fetch_json(PATH)["items"][0]["object"] == "Aquisição de materiais de limpeza"


def test_kind_filters_the_list(session, rule, fetch_json):
    create_contract(session, number="contract")
    create_contract(session, number="register", **REGISTER)

    assert list_numbers(fetch_json(PATH, kind="price_register")) == ["register"]


def test_pages_list_each_purchase_once(session, rule, fetch_json, monkeypatch):
    monkeypatch.setattr(lead_matching, "CHUNK_SIZE", 2)
    for offset, purchase_id in enumerate(["a", "b", "a", None, "b", "c", "a"]):
        create_contract(
            session, number=str(offset), purchase_id=purchase_id, end_date=get_day(offset + 1)
        )

    first_page = fetch_json(PATH, limit=2)
    second_page = fetch_json(PATH, limit=2, cursor=first_page["next_cursor"])

    assert (list_numbers(first_page), list_numbers(second_page)) == (["0", "1"], ["3", "5"])
    assert first_page["items"][0]["value"] == "360000.00"
    assert second_page["next_cursor"] is None


def test_rule_without_a_trade_finds_nothing(session, owner, fetch_json):
    create_rule(session, owner.org_id, ufs=["SP"])
    create_contract(session)

    assert fetch_json(PATH) == {"items": [], "next_cursor": None, "has_trade": False}
