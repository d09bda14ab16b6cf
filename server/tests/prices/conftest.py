from datetime import datetime

import pytest

from tests.factories import grant_premium


@pytest.fixture(autouse=True)
def start_at_noon(time_machine):
    """The date cannot change between two calls of `get_today`."""
    time_machine.move_to(datetime.fromisoformat("2027-01-11T12:00-03:00"), tick=True)


@pytest.fixture
def get_json(client, session, owner):
    """Return a function that reads a route as an Owner who has premium."""
    grant_premium(session, owner.org_id)

    def get_json(path, **parameters):
        response = client.get(path, params=parameters, headers=owner.headers)
        return response.raise_for_status().json()

    return get_json


@pytest.fixture
def get_price(get_json):
    return lambda item: get_json(f"/notices/{item.notice_id}/items/{item.number}/price")


@pytest.fixture
def get_listed_price(get_json):
    def get_listed_price(item):
        return get_json(f"/notices/{item.notice_id}/prices", item_numbers=item.number)["items"][0]

    return get_listed_price
