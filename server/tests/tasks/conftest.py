import pytest

from tests.board_requests import add_card


@pytest.fixture
def card(client, session, owner):
    return add_card(client, session, owner)
