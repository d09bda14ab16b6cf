import pytest

from certame.catalog import service
from tests.factories import create_catalog_item


@pytest.fixture
def fetch_names(client, owner):
    def fetch_names(query=""):
        page = client.get("/catalog", params={"q": query}, headers=owner.headers).json()
        return [item["name"] for item in page["items"]]

    return fetch_names


def test_item_is_created_with_a_masked_cnae(client, owner):
    body = {"name": " Papel A4 ", "unit": "resma", "cnae": "4761-0/03"}

    item = client.post("/catalog", json=body, headers=owner.headers).json()

    assert item == {
        "id": item["id"],
        "org_id": str(owner.org_id),
        "name": "Papel A4",
        "description": "",
        "unit": "resma",
        "cnae": "4761003",
        "cnae_name": "Comércio varejista de artigos de papelaria",
        "cost": None,
        "brand": "",
        "code": "",
    }


def test_items_are_sorted_without_case_or_accents(session, owner, other_owner, fetch_names):
    for name in ("Vassoura", "Água sanitária", "balde"):
        create_catalog_item(session, owner.org_id, name=name)
    create_catalog_item(session, other_owner.org_id, name="Pneu")

    assert fetch_names() == ["Água sanitária", "balde", "Vassoura"]


@pytest.mark.parametrize("query", ["higienico", "PAPÉIS", "pap hig", "folha dupla"])
def test_search_covers_name_and_description(session, owner, fetch_names, query):
    create_catalog_item(session, owner.org_id, name="Papel higiênico", description="Folha dupla")
    create_catalog_item(session, owner.org_id, name="Vassoura")

    assert fetch_names(query) == ["Papel higiênico"]


def test_edited_item_is_found_by_its_new_name(client, session, owner, fetch_names):
    item = create_catalog_item(session, owner.org_id, name="Vassoura")

    client.put(f"/catalog/{item.id}", json={"name": "Rodo"}, headers=owner.headers)

    assert (fetch_names("rodo"), fetch_names("vassoura")) == (["Rodo"], [])


def test_item_count_is_limited(client, session, owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_ITEM_COUNT", 1)
    create_catalog_item(session, owner.org_id)

    response = client.post("/catalog", json={"name": "Rodo"}, headers=owner.headers)

    assert response.json()["code"] == "catalog_full"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_item_of_another_organization_is_not_found(client, session, owner, other_owner, method):
    path = f"/catalog/{create_catalog_item(session, other_owner.org_id).id}"

    response = client.request(method, path, json={"name": "Rodo"}, headers=owner.headers)

    assert response.status_code == 404
