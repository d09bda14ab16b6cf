"""Cards in every stage, with a year of results behind them."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import cycle
from random import Random

import time_machine
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import set_committed_value

from certame.accounts.models import User
from certame.board.field_changes import create_action
from certame.board.models import (
    OPEN_STAGES,
    Opportunity,
    Stage,
    StageLogKind,
)
from certame.board.revocations import drop_revoked_opportunities
from certame.board.stages import change_stage
from certame.core.clock import BRASILIA_TIMEZONE, get_now, get_start_of_day, get_today
from certame.core.services import Services
from certame.notices.models import Notice
from certame.organizations.models import Organization
from certame.price_sheets.editing import edit_sheet
from certame.vault.requirements import USUAL_REQUIREMENTS
from dev.fixtures.records import SECTORS
from dev.seed.accounts import SeedAccounts
from dev.seed.price_sheets import build_award, build_bid, build_item_draft, build_lot_draft

# The stage of each open notice, by nearest deadline. None leaves the notice in the Feed.
COMPANY_OPEN_STAGES = (
    *(None, "preparing", "analysis", None, "preparing", None, "monitoring", "analysis"),
    *("monitoring", "submitted", None, "analysis", "analysis", "monitoring", None, "monitoring"),
)
CLIENT_OPEN_STAGES = ("preparing", None, "analysis", None, "monitoring")
# The stage of each past notice, latest first. The sequence repeats.
PAST_STAGES = ("awarded", "lost", "awarded", "dropped", "lost", "awarded", "lost", "awarded")
STAGE_PATHS = {
    **{stage: OPEN_STAGES[: index + 1] for index, stage in enumerate(OPEN_STAGES)},
    Stage.AWARDED: (*OPEN_STAGES, Stage.AWARDED),
    Stage.LOST: (*OPEN_STAGES, Stage.LOST),
    Stage.DROPPED: (Stage.MONITORING, Stage.ANALYSIS, Stage.DROPPED),
}
REASONS = {
    Stage.LOST: (*["Preço do concorrente"] * 3, "Inabilitação", "Proposta desclassificada"),
    Stage.DROPPED: ("Margem baixa", "Prazo de entrega muito curto"),
}
# The edit of the price sheet that precedes the move to a stage.
EDIT_BUILDERS = {Stage.SUBMITTED: build_bid, Stage.AWARDED: build_award}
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
            is_current = Notice.proposal_deadline >= get_start_of_day(get_today())
            open_notices = _fetch_notices(session, SECTORS[sector]["open"], is_current)
            *past_notices, latest_notice = _fetch_notices(session, SECTORS[sector]["past"])
            past_stages = list(zip(reversed(past_notices), cycle(PAST_STAGES)))
            # Oldest first, so that a sheet shows the prices of the previous bid.
            notice_stages = [
                *reversed(past_stages),
                (latest_notice, "submitted"),
                *zip(open_notices, open_stages, strict=False),
            ]
            assignees, draft_builders = cycle(users), cycle([build_item_draft, build_lot_draft])
            for notice, stage in notice_stages:
                if stage:
                    user = next(assignees)
                    card = _add_card(session, organization, notice, Stage(stage), user)
                    if card.stage is Stage.PREPARING:
                        edit = next(draft_builders)(session, card)
                        edit_sheet(session, card.org_id, user.id, card.id, edit)
            drop_revoked_opportunities(session, [notice.tender_id for notice in open_notices])


def _fetch_notices(
    session: Session, object_texts: list[str], *conditions: ColumnElement[bool]
) -> Sequence[Notice]:
    return session.scalars(
        select(Notice)
        .where(Notice.object.in_(object_texts), Notice.is_listed, *conditions)
        .order_by(Notice.proposal_deadline, Notice.published_at.desc())
    ).all()


def _add_card(
    session: Session, organization: Organization, notice: Notice, stage: Stage, user: User
) -> Opportunity:
    path = STAGE_PATHS[stage]
    times = _get_stage_times(notice, path)
    card = Opportunity(
        org_id=organization.id,
        tender_id=notice.tender_id,
        assignee_id=None if stage == Stage.MONITORING else user.id,
        required_doc_types=list(
            USUAL_REQUIREMENTS if notice.is_price_registration else BASIC_REQUIREMENTS
        ),
        created_at=times[0],
    )
    session.add(card)
    session.flush()
    set_committed_value(card, "notice", notice)
    for path_stage, at in zip(path, times, strict=True):
        with time_machine.travel(at.timestamp(), tick=False):
            _move_card(session, card, path_stage, user)
    return card


def _move_card(session: Session, card: Opportunity, stage: Stage, user: User) -> None:
    if build_edit := EDIT_BUILDERS.get(stage):
        edit_sheet(session, card.org_id, user.id, card.id, build_edit(session, card))
    kind = StageLogKind.CREATED if stage == Stage.MONITORING else StageLogKind.MOVED
    reason = Random(card.notice.object).choice(REASONS.get(stage, [None]))
    change_stage(session, card, stage, kind, create_action(user.id), reason)


def _get_stage_times(notice: Notice, path: Sequence[Stage]) -> list[datetime]:
    """Spread the stages over the notice's life, so that only a result follows the deadline."""
    start = notice.published_at
    step = (min(notice.proposal_deadline + timedelta(days=2), get_now()) - start) / 5
    office_times = [
        (start + step * number).astimezone(BRASILIA_TIMEZONE).replace(hour=7 + 2 * number)
        for number in range(1, len(path) + 1)
    ]
    return [min(max(at, start), get_now()) for at in office_times]
