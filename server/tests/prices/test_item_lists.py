from decimal import Decimal

import pytest
from sqlalchemy import delete, select

from certame.awards.models import Award
from certame.prices.indexing import index_awards
from certame.prices.jobs import price_followed_notices
from certame.prices.models import StoredPrediction
from tests.factories import create_match, create_opportunity, grant_premium
from tests.notice_factories import create_notice
from tests.prices.factories import DETERGENT, create_item, store_awards
from tests.responses import get_error


def list_numbers(page):
    return [price["item_number"] for price in page["items"]]


def list_stored_counts(session):
    return [price["comparable_count"] for price in session.scalars(select(StoredPrediction.price))]


@pytest.mark.parametrize(
    "route",
    [
        "GET /prices?q=papel",
        "GET /prices/summary?q=papel",
        "GET /prices/coverage",
        "GET /notices/any/prices",
        "GET /notices/any/items/1/price",
        "PUT /notices/any/items/1/excluded-comparables/1",
        "DELETE /notices/any/items/1/excluded-comparables/1",
    ],
)
def test_prices_need_premium(client, owner, route):
    response = client.request(*route.split(), headers=owner.headers)

    assert get_error(response) == (402, "premium_required")


def test_items_come_in_pages_of_twenty(session, get_json):
    path = f"/notices/{create_notice(session, [DETERGENT] * 22).id}/prices"

    first_page = get_json(path)

    assert list_numbers(first_page) == list(range(1, 21))
    assert list_numbers(get_json(path, cursor=first_page["next_cursor"])) == [21, 22]


def test_unknown_item_numbers_are_ignored(session, get_json):
    path = f"/notices/{create_notice(session, [DETERGENT] * 3).id}/prices"

    assert list_numbers(get_json(path, item_numbers=[9, 3, 1])) == [1, 3]


def test_listed_price_follows_a_growing_history(session, get_listed_price):
    item = create_item(session)
    assert get_listed_price(item)["prediction"] is None

    store_awards(session, ["2.00"] * 4)

    assert get_listed_price(item)["prediction"]["price"] == "2.00"


def test_listed_price_follows_a_changed_item(session, get_listed_price):
    store_awards(session, ["2.00"] * 4)
    item = create_item(session)
    get_listed_price(item)

    item.description = "Pneu radial aro 15"
    session.commit()

    assert get_listed_price(item)["comparable_count"] == 0


def test_corrected_award_is_indexed_again(session, get_price):
    (award,) = store_awards(session, ["20.00"])
    award.unit_price, award.is_index_pending = Decimal("2.00"), True
    session.flush()
    index_awards(session)
    session.commit()

    comparables = get_price(create_item(session))["comparables"]

    assert [each["adjusted_price"] for each in comparables] == ["2.00"]


def test_opening_an_item_drops_a_cancelled_award_from_its_listed_price(
    session, get_price, get_listed_price
):
    awards = store_awards(session, ["2.00"] * 4)
    item = create_item(session)
    get_listed_price(item)
    session.execute(delete(Award).filter_by(id=awards[0].id))
    session.commit()

    get_price(item)

    assert get_listed_price(item)["comparable_count"] == 3


@pytest.mark.parametrize("follow_notice", [create_match, create_opportunity])
def test_worker_prices_followed_items(services, session, owner, follow_notice):
    grant_premium(session, owner.org_id)
    follow_notice(session, owner.org_id, create_item(session).notice_id)
    store_awards(session, ["2.00"] * 2)

    price_followed_notices(services.session_factory)

    assert list_stored_counts(session) == [2]


def test_worker_refreshes_a_price_when_the_history_grows(services, session, owner):
    grant_premium(session, owner.org_id)
    create_match(session, owner.org_id, create_item(session).notice_id)
    store_awards(session, ["2.00"] * 2)
    price_followed_notices(services.session_factory)

    store_awards(session, ["2.00"] * 2)
    price_followed_notices(services.session_factory)

    assert list_stored_counts(session) == [4]


def test_worker_prices_nothing_for_the_free_tier(services, session, owner):
    create_opportunity(session, owner.org_id, create_item(session).notice_id)
    store_awards(session, ["2.00"])

    price_followed_notices(services.session_factory)

    assert list_stored_counts(session) == []
