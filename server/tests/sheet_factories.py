from decimal import Decimal

from certame.price_sheets.models import BidCriterion, PriceLine, PriceSheet
from tests.factories import save_row


def create_sheet(session, opportunity_id, **values):
    defaults = {"criterion": BidCriterion.LOWEST_PRICE, "is_engineering": False}
    return save_row(session, PriceSheet(opportunity_id=opportunity_id, **defaults | values))


def create_line(session, opportunity_id, item_number, **values):
    """Store a line without an edit, so the card's `bid_value` is unchanged."""
    if session.get(PriceSheet, opportunity_id) is None:
        create_sheet(session, opportunity_id)
    defaults = {
        "is_removed": False,
        "typed_fields": [],
        "description": "Papel toalha",
        "unit": "Pacote",
        "quantity": Decimal(100),
        "brand": "",
        "model": "",
        "unit_price": Decimal("10.00"),
    }
    line = PriceLine(opportunity_id=opportunity_id, item_number=item_number, **defaults | values)
    return save_row(session, line)
