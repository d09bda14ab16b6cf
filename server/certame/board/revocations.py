"""Drops the cards of revoked tenders."""

from collections.abc import Collection

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from certame.board.field_changes import create_action
from certame.board.models import OPEN_STAGES, Opportunity, Stage, StageLogKind
from certame.board.stages import change_stage
from certame.notices.models import Notice, NoticeStatus

# A revoked notice is listed only when its tender has no other.
IS_REVOKED = Notice.is_listed & (Notice.status == NoticeStatus.REVOKED)


def is_tender_revoked(session: Session, tender_id: str) -> bool:
    return bool(session.scalar(select(exists().where(Notice.tender_id == tender_id, IS_REVOKED))))


def drop_revoked_opportunities(session: Session, tender_ids: Collection[str]) -> list[Opportunity]:
    """Drop and return the open cards of the revoked ones among `tender_ids`."""
    opportunities = session.scalars(
        select(Opportunity)
        .join(Opportunity.notice)
        .where(
            Opportunity.tender_id.in_(tender_ids), Opportunity.stage.in_(OPEN_STAGES), IS_REVOKED
        )
        .order_by(Opportunity.id)
        .with_for_update(of=Opportunity)
        .execution_options(populate_existing=True)
    ).all()
    for opportunity in opportunities:
        drop_opportunity(session, opportunity)
    session.flush()
    return list(opportunities)


def drop_opportunity(session: Session, opportunity: Opportunity) -> None:
    change_stage(session, opportunity, Stage.DROPPED, StageLogKind.SYSTEM, create_action(None))
