"""The results of the seeded tenders, which agree with the cards that bid on them."""

from datetime import timedelta
from decimal import Decimal
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.board.models import Opportunity, Stage
from certame.core.clock import get_brasilia_date, get_today
from certame.core.services import Services
from certame.notices.models import Notice, NoticeItem, NoticeStatus
from certame.organizations.models import Organization
from certame.price_sheets.models import PriceLine
from dev.fixtures.records import SECTORS
from dev.fixtures.results import publish_results
from dev.seed.accounts import SeedAccounts
from dev.seed.price_sheets import is_won_item
from dev.seed.suppliers import SUPPLIERS_BY_SECTOR, SeedSupplier, choose_supplier

SECTOR_BY_OBJECT = {
    object_text: sector for sector in SUPPLIERS_BY_SECTOR for object_text in SECTORS[sector]["past"]
}
# Of the estimate, for an item that no seeded card priced.
USUAL_PRICE_SHARE = Decimal("0.9")


def seed_results(services: Services, accounts: SeedAccounts) -> None:
    """The company's submitted bid is partly won and the food client's is lost, both unconfirmed."""
    unconfirmed_org_ids = [accounts.company.id, accounts.food_client.id]
    is_unconfirmed = Opportunity.org_id.in_(unconfirmed_org_ids) & (
        Opportunity.stage == Stage.SUBMITTED
    )
    with services.session_factory.begin() as session:
        rows = session.execute(
            select(Notice, Opportunity)
            .outerjoin(Opportunity, Opportunity.tender_id == Notice.tender_id)
            .where(Notice.object.in_(SECTOR_BY_OBJECT))
            .where((Notice.status == NoticeStatus.AWARDED) | is_unconfirmed)
            .order_by(Notice.id)
        ).all()
        for notice, card in rows:
            is_won = card is not None and (
                card.stage is Stage.AWARDED
                or (card.stage is Stage.SUBMITTED and card.org_id == accounts.company.id)
            )
            _award_items(session, notice, card, is_won=is_won)
            notice.has_result, notice.status = True, NoticeStatus.AWARDED


def _award_items(
    session: Session, notice: Notice, card: Opportunity | None, *, is_won: bool
) -> None:
    random = Random(notice.id)
    items = session.scalars(
        select(NoticeItem).filter_by(notice_id=notice.id).order_by(NoticeItem.number)
    ).all()
    lines = session.scalars(select(PriceLine).filter_by(opportunity_id=card.id)) if card else []
    bid_prices = {line.item_number: line.unit_price for line in lines}
    competitors = [choose_supplier(random, SECTOR_BY_OBJECT[notice.object]) for _ in range(2)]
    result_date = min(get_brasilia_date(notice.proposal_deadline) + timedelta(days=2), get_today())
    records = []
    for item in items:
        price = bid_prices.get(item.number) or item.unit_value * USUAL_PRICE_SHARE
        if is_won and is_won_item(item.number):
            winner = _build_own_supplier(session, card)
        else:
            winner, price = random.choice(competitors), price * random.randint(90, 98) / 100
        fields = {"valorUnitarioHomologado": f"{price:.2f}", "dataResultado": str(result_date)}
        records.append({"numeroItem": item.number} | winner.build_fields() | fields)
    publish_results(session, notice.id, records)


def _build_own_supplier(session: Session, card: Opportunity) -> SeedSupplier:
    organization = session.get_one(Organization, card.org_id)
    return SeedSupplier(organization.legal_name, organization.cnpj, usual_discount=0)
