import pytest

from tests.price_sheets.sheet_requests import add_item_card


@pytest.fixture
def card(client, session, owner):
    """A card with the reference's three items, and no match."""
    return add_item_card(client, session, owner)
