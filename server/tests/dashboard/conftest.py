from contextlib import contextmanager
from datetime import datetime

import pytest

from tests.board_requests import add_card, get_card, post_move
from tests.price_sheets.sheet_requests import add_item_card, price_items

# 11 March has already begun in UTC.
NOW = datetime.fromisoformat("2027-03-10T22:00-03:00")


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def set_clock(time_machine):
    """Return a context manager that sets the clock to a Brasília time, and then back to NOW."""

    @contextmanager
    def set_clock(local_time):
        time_machine.move_to(datetime.fromisoformat(f"{local_time}-03:00"), tick=False)
        yield
        time_machine.move_to(NOW, tick=False)

    return set_clock


@pytest.fixture
def move_card(client, owner, set_clock):
    """Return a function that moves a card at noon of `day`."""

    def move_card(card, day, stage, **values):
        with set_clock(f"{day}T12:00"):
            post_move(client, owner, get_card(client, owner, card), stage, **values)

    return move_card


@pytest.fixture
def january_card(client, session, owner, set_clock):
    with set_clock("2027-01-05T12:00"):
        return add_card(client, session, owner)


@pytest.fixture
def priced_card(client, session, owner):
    """Its lines are 100 at 10.00, 30 at 25.00 and 7 at 50.00."""
    card = add_item_card(client, session, owner, title="Material de limpeza")
    price_items(client, owner, card)
    return card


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
