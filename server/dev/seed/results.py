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
from dev.fixtures.records import SECTORS
from dev.fixtures.results import publish_results
from dev.seed.accounts import SeedAccounts
from dev.seed.suppliers import SUPPLIERS_BY_SECTOR, SeedSupplier, choose_supplier

SECTOR_BY_OBJECT = {
    object_text: sector for sector in SUPPLIERS_BY_SECTOR for object_text in SECTORS[sector]["past"]
}
# In the tender that awaits the company's confirmation, others win one item in this many.
LOST_ITEM_STEP = 4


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
    value = card and (card.awarded_value or card.bid_value)
    bid_discount = float(1 - value / notice.estimated_value) if value else 0.1
    rivals = [choose_supplier(random, SECTOR_BY_OBJECT[notice.object]) for _ in range(2)]
    result_date = min(get_brasilia_date(notice.proposal_deadline) + timedelta(days=2), get_today())
    records, won_total = [], Decimal(0)
    for item in items:
        is_own = is_won and (card.stage is Stage.AWARDED or item.number % LOST_ITEM_STEP > 0)
        winner = _build_own_supplier(session, card) if is_own else random.choice(rivals)
        discount = bid_discount + (0 if is_own else random.uniform(0.02, 0.12))
        price = Decimal(f"{float(item.unit_value) * (1 - discount):.2f}")
        won_total += round(item.quantity * price, 2) if is_own else 0
        fields = {"valorUnitarioHomologado": str(price), "dataResultado": str(result_date)}
        records.append({"numeroItem": item.number} | winner.build_fields() | fields)
    publish_results(session, notice.id, records)
    if card and card.awarded_value:
        card.awarded_value = won_total


def _build_own_supplier(session: Session, card: Opportunity) -> SeedSupplier:
    organization = session.get_one(Organization, card.org_id)
    return SeedSupplier(organization.legal_name, organization.cnpj, usual_discount=0)
