from datetime import datetime

import pytest

from tests.board_requests import add_card, post_move

# 11 March has already begun in UTC.
NOW = datetime.fromisoformat("2027-03-10T22:00-03:00")


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def close_card(client, session, owner, time_machine):
    """Return a function that adds a card and moves it to `stage` at the instant `at`."""

    def close_card(stage, awarded_value=None, *, at=None, reason=None, **notice_values):
        time_machine.move_to(datetime.fromisoformat(at) if at else NOW, tick=False)
        card = add_card(client, session, owner, **notice_values)
        post_move(client, owner, card, stage, awarded_value=awarded_value, reason=reason)
        time_machine.move_to(NOW, tick=False)
        return card

    return close_card
