import pytest

from tests.responses import get_error


def create_organization(client, actor, cnpj):
    body = {"legal_name": "Bitávia Ltda", "cnpj": cnpj, "size": "micro"}
    return client.post("/organizations", json=body, headers=actor.headers)


@pytest.mark.parametrize(
    ("typed_cnpj", "expected_cnpj"),
    [
        ("11.222.333/0001-81", "11222333000181"),
        (" 00000000000191 ", "00000000000191"),
        ("12.abc.345/01de-35", "12ABC34501DE35"),
        ("A0000000000709", "A0000000000709"),
        ("A0000000000202", "A0000000000202"),
    ],
)
def test_valid_cnpj_is_stored_without_its_mask(client, owner, typed_cnpj, expected_cnpj):
    assert create_organization(client, owner, typed_cnpj).json()["cnpj"] == expected_cnpj


@pytest.mark.parametrize("cnpj", ["11.222.333/0001-82", "00.000.000/E08G-13", "0" * 14, "112", ""])
def test_invalid_cnpj_is_rejected(client, owner, cnpj):
    response = create_organization(client, owner, cnpj)

    assert get_error(response) == (422, "invalid_cnpj")


def test_list_has_the_role_of_the_user_in_each_of_their_organizations(client, viewer, other_owner):
    create_organization(client, viewer, "11222333000181")

    items = client.get("/organizations", headers=viewer.headers).json()["items"]

    assert [(item["legal_name"], item["role"]) for item in items] == [
        ("Alvorada Higiene Ltda", "viewer"),
        ("Bitávia Ltda", "owner"),
    ]


def test_new_organization_is_on_the_free_tier(client, owner):
    org_id = create_organization(client, owner, "11222333000181").json()["id"]

    response = client.get("/entitlement", headers=owner.headers | {"X-Organization-Id": org_id})

    assert response.json()["tier"] == "free"


def test_owner_can_rename_the_organization(client, owner):
    body = {"legal_name": "Alvorada S.A.", "cnpj": "11222333000181", "size": "large"}

    client.put("/organization", json=body, headers=owner.headers)

    [item] = client.get("/organizations", headers=owner.headers).json()["items"]
    assert item["legal_name"] == "Alvorada S.A."
