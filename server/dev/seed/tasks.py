"""Tasks and a contract's end date on the sample company's cards."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.board.models import Opportunity, Stage
from certame.core.clock import get_start_of_day, get_today
from certame.core.services import Services
from certame.notices.models import Notice
from certame.tasks.schemas import TaskFields
from certame.tasks.service import add_task
from dev.seed.accounts import SeedAccounts

# The card's stage, the title, the number of days from today, and whether the task is done. The
# analyst and the owner are assigned in turn.
TASKS = (
    (Stage.PREPARING, "Pedir cotação ao fabricante", -2, True),
    (Stage.PREPARING, "Cotar o frete até o almoxarifado", -1, False),
    (Stage.PREPARING, "Separar as fichas técnicas", 2, False),
    (Stage.SUBMITTED, "Entregar amostra", 3, False),
    (Stage.AWARDED, "Assinar contrato ou ata", 5, False),
)
DUE_HOUR = 18
CONTRACT_DURATION = timedelta(days=365)


def seed_tasks(services: Services, accounts: SeedAccounts) -> None:
    org_id = accounts.company.id
    with services.session_factory.begin() as session:
        for index, (stage, title, day_count, is_done) in enumerate(TASKS):
            user = (accounts.analyst, accounts.owner)[index % 2]
            fields = TaskFields(
                title=title,
                assignee_id=user.id,
                due_at=get_start_of_day(get_today()) + timedelta(days=day_count, hours=DUE_HOUR),
                reminder_minutes=60,
                is_done=is_done,
            )
            add_task(session, org_id, user.id, _get_card(session, accounts, stage).id, fields)
        won_card = _get_card(session, accounts, Stage.AWARDED)
        won_card.contract_end_date = get_today() + CONTRACT_DURATION


def _get_card(session: Session, accounts: SeedAccounts, stage: Stage) -> Opportunity:
    """Return the latest won card, or the card of another `stage` with the first deadline."""
    deadline = Notice.proposal_deadline
    return session.scalars(
        select(Opportunity)
        .join(Opportunity.notice)
        .where(Opportunity.org_id == accounts.company.id, Opportunity.stage == stage)
        .order_by(deadline.desc() if stage is Stage.AWARDED else deadline, Notice.id)
        .limit(1)
    ).one()
