"""Cards in every stage, with a year of results behind them."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import cycle
from random import Random
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.accounts.models import User
from certame.board.field_changes import Action
from certame.board.models import (
    OPEN_STAGES,
    Opportunity,
    Stage,
    StageLogKind,
)
from certame.board.revocations import drop_revoked_opportunities
from certame.board.stages import change_stage
from certame.core.clock import BRASILIA_TIMEZONE, get_now
from certame.core.services import Services
from certame.notices.models import Notice
from certame.organizations.models import Organization
from certame.vault.requirements import USUAL_REQUIREMENTS
from dev.fixtures.records import SECTORS
from dev.seed.accounts import SeedAccounts

# The stage of each open notice, by nearest deadline. None leaves the notice in the Feed.
COMPANY_OPEN_STAGES = (
    *(None, "preparing", "analysis", None, "preparing", None, "monitoring", "analysis"),
    *("monitoring", "submitted", None, "analysis", "analysis", "monitoring", None, "monitoring"),
)
CLIENT_OPEN_STAGES = ("preparing", None, "analysis", None, "monitoring")
# The stage of each past notice, latest first. The sequence repeats.
PAST_STAGES = ("awarded", "lost", "awarded", "awarded", "dropped", "awarded", "lost", "awarded")
STAGE_PATHS = {
    **{stage: OPEN_STAGES[: index + 1] for index, stage in enumerate(OPEN_STAGES)},
    Stage.AWARDED: (*OPEN_STAGES, Stage.AWARDED),
    Stage.LOST: (*OPEN_STAGES, Stage.LOST),
    Stage.DROPPED: (Stage.MONITORING, Stage.ANALYSIS, Stage.DROPPED),
}
REASONS = {
    Stage.LOST: ("Preço do concorrente", "Amostra reprovada", "Empate ficto com ME local"),
    Stage.DROPPED: ("Margem baixa", "Prazo de entrega muito curto"),
}
BASIC_REQUIREMENTS = ("articles_of_association", "federal", "cndt")


def seed_board(services: Services, accounts: SeedAccounts) -> None:
    consultancy = [accounts.consultant]
    boards = [
        (accounts.company, "cleaning", COMPANY_OPEN_STAGES, [accounts.analyst, accounts.owner]),
        (accounts.computer_client, "computers", CLIENT_OPEN_STAGES, consultancy),
        (accounts.food_client, "food", CLIENT_OPEN_STAGES, consultancy),
        (accounts.construction_client, "construction", CLIENT_OPEN_STAGES, consultancy),
    ]
    with services.session_factory.begin() as session:
        for organization, sector, open_stages, users in boards:
            open_notices = _fetch_notices(session, SECTORS[sector]["open"])
            *past_notices, latest_notice = _fetch_notices(session, SECTORS[sector]["past"])
            notice_stages = [
                *zip(open_notices, open_stages, strict=False),
                (latest_notice, "submitted"),
                *zip(reversed(past_notices), cycle(PAST_STAGES)),
            ]
            assignees = cycle(users)
            for notice, stage in notice_stages:
                if stage:
                    _add_card(session, organization, notice, Stage(stage), next(assignees))
            drop_revoked_opportunities(session, [notice.tender_id for notice in open_notices])


def _fetch_notices(session: Session, object_texts: list[str]) -> Sequence[Notice]:
    return session.scalars(
        select(Notice)
        .where(Notice.object.in_(object_texts), Notice.is_listed)
        .order_by(Notice.proposal_deadline, Notice.published_at.desc())
    ).all()


def _add_card(
    session: Session, organization: Organization, notice: Notice, stage: Stage, user: User
) -> None:
    random = Random(notice.id)
    path = STAGE_PATHS[stage]
    times = _get_stage_times(notice, path)
    opportunity = Opportunity(
        org_id=organization.id,
        tender_id=notice.tender_id,
        assignee_id=None if stage == Stage.MONITORING else user.id,
        required_doc_types=list(
            USUAL_REQUIREMENTS if notice.is_price_registration else BASIC_REQUIREMENTS
        ),
        created_at=times[0],
    )
    if Stage.SUBMITTED in path:
        opportunity.bid_value = _apply_discount(notice.estimated_value, random.randint(6, 14))
    if stage == Stage.AWARDED:
        opportunity.awarded_value = _apply_discount(opportunity.bid_value, random.randint(0, 8))
    session.add(opportunity)
    session.flush()
    for path_stage, at in zip(path, times, strict=True):
        kind = StageLogKind.CREATED if path_stage == Stage.MONITORING else StageLogKind.MOVED
        change_stage(session, opportunity, path_stage, kind, Action(uuid4(), user.id, at))
    opportunity.reason = random.choice(REASONS.get(stage, [None]))


def _get_stage_times(notice: Notice, path: Sequence[Stage]) -> list[datetime]:
    """Spread the stages over the notice's life, so that only a result follows the deadline."""
    start = notice.published_at
    step = (min(notice.proposal_deadline + timedelta(days=2), get_now()) - start) / 5
    office_times = [
        (start + step * number).astimezone(BRASILIA_TIMEZONE).replace(hour=7 + 2 * number)
        for number in range(1, len(path) + 1)
    ]
    return [min(max(at, start), get_now()) for at in office_times]


def _apply_discount(value: Decimal, percent: int) -> Decimal:
    return round(value * (100 - percent) / 100, 2)
