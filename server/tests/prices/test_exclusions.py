import pytest

from tests.factories import grant_premium
from tests.notice_factories import create_duplicate
from tests.prices.factories import create_item, store_awards
from tests.responses import get_error


@pytest.fixture
def item(session):
    return create_item(session)


@pytest.fixture
def award_ids(session):
    return [award.id for award in store_awards(session, ["2.40", "2.00", "2.00", "2.00"])]


@pytest.fixture
def send_exclusion(client, owner, get_json, item):
    def send_exclusion(method, award_id):
        path = f"/notices/{item.notice_id}/items/{item.number}/excluded-comparables/{award_id}"
        return client.request(method, path, headers=owner.headers)

    return send_exclusion


def test_exclusion_changes_the_prediction(item, award_ids, send_exclusion, get_listed_price):
    assert float(get_listed_price(item)["prediction"]["price"]) > 2

    response = send_exclusion("PUT", award_ids[0])

    assert response.json()["prediction"]["price"] == "2.00"
    assert get_listed_price(item)["prediction"] == response.json()["prediction"]


def test_excluded_comparable_stays_listed_with_no_weight(award_ids, send_exclusion):
    price = send_exclusion("PUT", award_ids[0]).json()

    excluded = [each for each in price["comparables"] if each["is_excluded"]]
    assert [(each["award_id"], each["weight"]) for each in excluded] == [(award_ids[0], 0)]
    assert price["comparable_count"] == 3


def test_repeated_exclusion_is_undone_once(item, award_ids, send_exclusion, get_price):
    original_price = get_price(item)
    send_exclusion("PUT", award_ids[0])
    send_exclusion("PUT", award_ids[0]).raise_for_status()

    assert send_exclusion("DELETE", award_ids[0]).json() == original_price


def test_excluding_most_comparables_removes_the_number(award_ids, send_exclusion):
    send_exclusion("PUT", award_ids[0])

    assert send_exclusion("PUT", award_ids[1]).json()["prediction"] is None


def test_exclusion_does_not_reach_another_organization(
    client, session, other_owner, item, award_ids, send_exclusion
):
    grant_premium(session, other_owner.org_id)
    send_exclusion("PUT", award_ids[0])

    response = client.get(f"/notices/{item.notice_id}/prices", headers=other_owner.headers)

    assert response.json()["items"][0]["comparable_count"] == 4


def test_exclusion_persists_when_the_listed_notice_changes(
    session, item, award_ids, send_exclusion, get_price
):
    send_exclusion("PUT", award_ids[0])

    listed_item = create_item(session, create_duplicate(session, item.notice_id, is_listed=True))

    assert get_price(listed_item)["comparable_count"] == 3


def test_unknown_award_cannot_be_excluded(send_exclusion):
    assert get_error(send_exclusion("PUT", 10**15)) == (404, "award_not_found")
