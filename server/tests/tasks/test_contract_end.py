from datetime import date

import pytest

from certame.awards.models import ContractKind
from tests.award_factories import create_contract
from tests.board_requests import patch_card, post_move, post_reopen
from tests.responses import get_error

OWN_BRANCH_CNPJ = "11222333000262"


@pytest.fixture
def won_card(client, owner, card):
    return post_move(client, owner, card, "awarded", awarded_value="9000").json()["opportunity"]


def list_offered_dates(client, actor, card):
    response = client.get(f"/opportunities/{card['id']}/contracts", headers=actor.headers)
    return [contract["end_date"] for contract in response.json()["items"]]


def test_won_card_takes_an_end_date_and_records_it(client, owner, won_card):
    card = patch_card(client, owner, won_card, contract_end_date="2100-01-31").json()

    assert card["contract_end_date"] == card["field_changes"][-1]["new_value"] == "2100-01-31"


def test_open_card_takes_no_end_date(client, owner, card):
    response = patch_card(client, owner, card, contract_end_date="2100-01-31")

    assert get_error(response) == (422, "contract_end_not_allowed")


def test_reopened_card_keeps_its_end_date(client, owner, won_card):
    patch_card(client, owner, won_card, contract_end_date="2100-01-31")

    assert post_reopen(client, owner, won_card).json()["contract_end_date"] == "2100-01-31"


def test_own_contract_and_price_register_are_offered(client, session, owner, won_card):
    values = {"purchase_id": won_card["notice_id"]}
    register = {"kind": ContractKind.PRICE_REGISTER, "supplier_cnpj": None}
    create_contract(session, **values, **register, end_date=date(2028, 1, 5))
    create_contract(session, **values, supplier_cnpj=OWN_BRANCH_CNPJ, end_date=date(2028, 3, 1))

    assert list_offered_dates(client, owner, won_card) == ["2028-03-01", "2028-01-05"]


@pytest.mark.parametrize(
    "values",
    [
        {"supplier_cnpj": "00000000000191"},
        {"is_cancelled": True},
        {"kind": ContractKind.COMMITMENT},
        {"purchase_id": "00000000000191-1-000001/2026"},
    ],
    ids=["another supplier", "cancelled", "commitment", "another purchase"],
)
def test_unrelated_contract_is_not_offered(client, session, owner, won_card, values):
    own_values = {"purchase_id": won_card["notice_id"], "supplier_cnpj": OWN_BRANCH_CNPJ}
    create_contract(session, **own_values | values)

    assert list_offered_dates(client, owner, won_card) == []
