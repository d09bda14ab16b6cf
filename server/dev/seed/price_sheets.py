"""Two price sheets of the company: one disputed by item and partly priced, and one by lot."""

from decimal import Decimal
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager

from certame.board.models import Opportunity, Stage
from certame.core.services import Services
from certame.notices.models import Notice
from certame.price_sheets.editing import edit_sheet
from certame.price_sheets.models import PricingDefaults
from certame.price_sheets.portal import load_tender_items
from certame.price_sheets.schemas import NumberedLineEdit, SettingsEdit, SheetEdit
from dev.seed.accounts import SeedAccounts

BRANDS = ("Alvorada", "Boreal", "Clarim")
UNPRICED_ITEM_COUNT = 2


def seed_price_sheets(services: Services, accounts: SeedAccounts) -> None:
    org_id, user_id = accounts.company.id, accounts.analyst.id
    with services.session_factory.begin() as session:
        session.add(PricingDefaults(org_id=org_id, tax_percent=8, margin_percent=15))
        cards = session.scalars(
            select(Opportunity)
            .join(Opportunity.notice)
            .options(contains_eager(Opportunity.notice))
            .where(Opportunity.org_id == org_id, Opportunity.stage == Stage.PREPARING)
            .order_by(Notice.proposal_deadline, Notice.id)
        ).all()
        for card, build_edit in zip(cards, [_build_item_edit, _build_lot_edit], strict=False):
            edit_sheet(session, org_id, user_id, card.id, build_edit(_price_items(session, card)))


def _build_item_edit(lines: list[NumberedLineEdit]) -> SheetEdit:
    for line in lines[-UNPRICED_ITEM_COUNT:]:
        line.unit_price = None
    return SheetEdit(lines=lines)


def _build_lot_edit(lines: list[NumberedLineEdit]) -> SheetEdit:
    for index, line in enumerate(lines):
        line.lot = "1" if index < len(lines) / 2 else "2"
    return SheetEdit(settings=SettingsEdit(price_decimals=2), lines=lines)


def _price_items(session: Session, card: Opportunity) -> list[NumberedLineEdit]:
    random = Random(card.notice.object)

    def draw_share(estimate: Decimal, min_percent: int, max_percent: int) -> Decimal:
        return round(estimate * random.randint(min_percent, max_percent) / 100, 2)

    return [
        NumberedLineEdit(
            item_number=number,
            brand=random.choice(BRANDS),
            unit_cost=draw_share(estimate, 55, 68),
            unit_freight=draw_share(estimate, 2, 4),
            unit_price=draw_share(estimate, 90, 98),
        )
        for number, item in load_tender_items(session, card).items()
        if (estimate := item.values.estimated_unit_price)
    ]
