"""Keeps cards in step with their notices' duplicate groups."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.orm import Session, aliased, contains_eager

from certame.board.models import OPEN_STAGES, Opportunity, Stage, StageLogKind
from certame.board.stages import change_stage
from certame.core.clock import get_now
from certame.notices.groups import GROUP_RECORD, select_group_notice_ids
from certame.notices.models import Notice, NoticeStatus


def is_tender_revoked(session: Session, notice_id: str) -> bool:
    return bool(
        session.scalar(select(Notice.id).where(Notice.id == notice_id, _build_revoked_condition()))
    )


def follow_listed_notices(session: Session, notice_ids: Collection[str]) -> None:
    """Point the cards in the groups of `notice_ids` at each group's listed record.

    An organization that boarded two records before they were grouped keeps both cards, because
    each can hold its users' work. Only one of them follows.
    """
    listed, listed_card = aliased(Notice), aliased(Opportunity)
    rows = session.execute(
        select(Opportunity.id, Opportunity.org_id, listed.id)
        .join(Opportunity.notice)
        .join(listed, (listed.group_id == Notice.group_id) & listed.is_listed)
        .where(
            Opportunity.notice_id.in_(select_group_notice_ids(notice_ids)),
            ~Notice.is_listed,
            ~exists().where(
                listed_card.org_id == Opportunity.org_id, listed_card.notice_id == listed.id
            ),
        )
        .order_by(Opportunity.updated_at)
    )
    changes = {
        (org_id, listed_id): {"id": opportunity_id, "notice_id": listed_id}
        for opportunity_id, org_id, listed_id in rows
    }
    if changes:
        session.execute(update(Opportunity), list(changes.values()))


def drop_revoked_opportunities(session: Session, notice_ids: Collection[str]) -> list[Opportunity]:
    """Drop and return the open cards in the groups of `notice_ids` that have no live record."""
    follow_listed_notices(session, notice_ids)
    opportunities = session.scalars(
        select(Opportunity)
        .join(Opportunity.notice)
        .options(contains_eager(Opportunity.notice))
        .where(
            Opportunity.notice_id.in_(select_group_notice_ids(notice_ids)),
            Opportunity.stage.in_(OPEN_STAGES),
            _build_revoked_condition(),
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
    change_stage(
        session, opportunity, Stage.DROPPED, kind=StageLogKind.SYSTEM, user_id=None, at=get_now()
    )


def _build_revoked_condition() -> ColumnElement[bool]:
    return ~exists().where(
        GROUP_RECORD.group_id == Notice.group_id, GROUP_RECORD.status != NoticeStatus.REVOKED
    )
