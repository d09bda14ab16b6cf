import pytest

from tests.factories import create_match


@pytest.fixture
def fetch_numbers(client, session, owner, add_notice):
    notice = add_notice(item_descriptions=["Pão francês", "Arroz", "Pão de forma", "Bolo"])
    evidence = {"has_cnae_hit": True, "notice_item_numbers": [1, 4]}
    create_match(session, owner.org_id, notice.id, evidence=evidence)

    def fetch_numbers(actor, **params):
        path = f"/notices/{notice.id}/matched-items"
        items = client.get(path, params=params, headers=actor.headers).json()["items"]
        return [item["number"] for item in items]

    return fetch_numbers


def test_only_the_items_of_the_match_are_listed(owner, fetch_numbers):
    assert fetch_numbers(owner) == [1, 4]


def test_search_stays_within_the_matched_items(owner, fetch_numbers):
    assert fetch_numbers(owner, q="pao") == [1]


def test_organization_without_a_match_has_no_matched_items(other_owner, fetch_numbers):
    assert fetch_numbers(other_owner) == []
