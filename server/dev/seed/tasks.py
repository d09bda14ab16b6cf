"""Tasks and a contract's end date on the sample companies' cards."""

from datetime import timedelta
from itertools import cycle
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.board.models import Opportunity, Stage
from certame.core.clock import get_start_of_day, get_today
from certame.core.services import Services
from certame.notices.models import Notice
from certame.organizations.models import Organization
from certame.tasks.schemas import TaskFields
from certame.tasks.service import add_task
from dev.seed.accounts import SeedAccounts


class SampleTask(NamedTuple):
    stage: Stage
    title: str
    days_from_today: int
    is_done: bool = False


# The analyst and the owner are assigned in turn.
COMPANY_TASKS = (
    SampleTask(Stage.PREPARING, "Pedir cotação ao fabricante", -2, is_done=True),
    SampleTask(Stage.PREPARING, "Cotar o frete até o almoxarifado", -1),
    SampleTask(Stage.PREPARING, "Separar as fichas técnicas", 2),
    SampleTask(Stage.SUBMITTED, "Entregar amostra", 3),
    SampleTask(Stage.AWARDED, "Assinar contrato ou ata", 5),
)
# One for each client.
CLIENT_TASKS = (
    SampleTask(Stage.PREPARING, "Confirmar o preço com o distribuidor", 0),
    SampleTask(Stage.ANALYSIS, "Pedir os laudos ao fornecedor", 0),
    SampleTask(Stage.PREPARING, "Agendar a visita técnica", -1),
)
DUE_HOUR = 18
CONTRACT_DURATION = timedelta(days=365)


def seed_tasks(services: Services, accounts: SeedAccounts) -> None:
    with services.session_factory.begin() as session:
        for task, user in zip(COMPANY_TASKS, cycle([accounts.analyst, accounts.owner])):
            _add_sample(session, accounts.company, user, task)
        for client, task in zip(accounts.list_clients(), CLIENT_TASKS, strict=True):
            _add_sample(session, client, accounts.consultant, task)
        won_card = _get_card(session, accounts.company, Stage.AWARDED)
        won_card.contract_end_date = get_today() + CONTRACT_DURATION


def _add_sample(session: Session, organization: Organization, user: User, task: SampleTask) -> None:
    fields = TaskFields(
        title=task.title,
        assignee_id=user.id,
        due_at=get_start_of_day(get_today()) + timedelta(days=task.days_from_today, hours=DUE_HOUR),
        reminder_minutes=60,
        is_done=task.is_done,
    )
    card = _get_card(session, organization, task.stage)
    add_task(session, organization.id, user.id, card.id, fields)


def _get_card(session: Session, organization: Organization, stage: Stage) -> Opportunity:
    """Return the latest won card, or the card of another `stage` with the first deadline."""
    deadline = Notice.proposal_deadline
    return session.scalars(
        select(Opportunity)
        .join(Opportunity.notice)
        .where(Opportunity.org_id == organization.id, Opportunity.stage == stage)
        .order_by(deadline.desc() if stage is Stage.AWARDED else deadline, Notice.id)
        .limit(1)
    ).one()
