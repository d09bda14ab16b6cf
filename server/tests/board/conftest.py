from datetime import UTC, datetime, timedelta

import pytest

from tests.board_requests import add_card

NOW = datetime(2027, 3, 10, 15, tzinfo=UTC)


@pytest.fixture
def card(client, session, owner):
    return add_card(client, session, owner)


@pytest.fixture
def old_card(client, session, owner, time_machine):
    """A card that was added two days before NOW, at which the clock then stands."""
    time_machine.move_to(NOW - timedelta(days=2), tick=False)
    card = add_card(client, session, owner)
    time_machine.move_to(NOW, tick=False)
    return card
