import pytest

from tests.board_requests import get_card


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to("2027-01-11T13:00:00Z", tick=True)
    return time_machine


@pytest.fixture
def create_card(client, owner):
    """Return a function that creates a manual card and returns it as the board shows it."""

    def create_card(**values):
        body = {"title": "Pneus para a frota", "agency": "Santa Casa de Avaré"} | values
        created = client.post("/manual-cards", json=body, headers=owner.headers).json()
        return get_card(client, owner, created)

    return create_card
