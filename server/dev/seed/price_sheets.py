"""The edits of the seeded price sheets: drafts, submitted bids and their results."""

from decimal import Decimal
from random import Random

from sqlalchemy.orm import Session

from certame.board.models import Opportunity
from certame.core.services import Services
from certame.price_sheets.models import LineResult, PricingDefaults
from certame.price_sheets.portal import load_tender_items
from certame.price_sheets.schemas import NumberedLineEdit, SettingsEdit, SheetEdit
from dev.seed.accounts import SeedAccounts

BRANDS = ("Boreal", "Clarim", "Solar")
# Percentages of the agency's estimate.
COST_RANGE, FREIGHT_RANGE = (55, 68), (2, 4)
DRAFT_PRICE_RANGE, FINAL_PRICE_RANGE = (90, 98), (82, 92)
# In a tender that is won, others win one item in this many.
LOST_ITEM_STEP = 4


def seed_pricing_defaults(services: Services, accounts: SeedAccounts) -> None:
    with services.session_factory.begin() as session:
        session.add_all(
            PricingDefaults(org_id=organization.id, tax_percent=8, margin_percent=15)
            for organization in [accounts.company, *accounts.list_clients()]
        )


def build_item_draft(session: Session, card: Opportunity) -> SheetEdit:
    """Return a sheet that is disputed by item, and whose last line has no price."""
    lines = _price_items(session, card, DRAFT_PRICE_RANGE)
    lines[-1].unit_price = None
    return SheetEdit(lines=lines)


def build_lot_draft(session: Session, card: Opportunity) -> SheetEdit:
    lines = _price_items(session, card, DRAFT_PRICE_RANGE)
    for index, line in enumerate(lines):
        line.lot = "1" if index < len(lines) / 2 else "2"
    return SheetEdit(settings=SettingsEdit(price_decimals=2), lines=lines)


def build_bid(session: Session, card: Opportunity) -> SheetEdit:
    return SheetEdit(lines=_price_items(session, card, FINAL_PRICE_RANGE))


def build_award(session: Session, card: Opportunity) -> SheetEdit:
    lines = [
        NumberedLineEdit(
            item_number=number, result=LineResult.WON if is_won_item(number) else LineResult.LOST
        )
        for number in load_tender_items(session, card)
    ]
    return SheetEdit(lines=lines)


def is_won_item(item_number: int) -> bool:
    return item_number % LOST_ITEM_STEP > 0


def _price_items(
    session: Session, card: Opportunity, price_range: tuple[int, int]
) -> list[NumberedLineEdit]:
    random = Random(card.notice.object)

    def draw_share(estimate: Decimal, percent_range: tuple[int, int]) -> Decimal:
        return round(estimate * random.randint(*percent_range) / 100, 2)

    return [
        NumberedLineEdit(
            item_number=number,
            brand="" if item.values.unit == "Serviço" else random.choice(BRANDS),
            unit_cost=draw_share(estimate, COST_RANGE),
            unit_freight=draw_share(estimate, FREIGHT_RANGE),
            unit_price=draw_share(estimate, price_range),
        )
        for number, item in load_tender_items(session, card).items()
        if (estimate := item.values.estimated_unit_price)
    ]
